import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { profileRecord, type Profile } from '@bikeskilog/core/api';
import type { Db } from '../db/connect';
import { notFound } from '../http/errors';
import { users } from './tables';

type OwnedTable = PgTable & { userId: PgColumn };
type KeyedTable = OwnedTable & { id: PgColumn };

/** Matches any number of values with one query parameter. */
export const oneOf = (column: PgColumn, values: readonly string[]): SQL => sql`${column} = any(${sql.param(values)})`;

/** Text from an address that cannot be an id never reaches the database. */
export const couldBeId = (text: string): boolean => /^[\w.-]{1,80}$/.test(text);

/** One user's rows. This is the one place where queries are scoped to their user. */
export class Account {
  constructor(
    readonly db: Db,
    readonly userId: string,
  ) {}

  /** The `where` of any query that the methods here do not cover. */
  owns(table: OwnedTable, ...conditions: (SQL | undefined)[]): SQL {
    return and(eq(table.userId, this.userId), ...conditions)!;
  }

  async list<T extends OwnedTable>(table: T, ...conditions: (SQL | undefined)[]): Promise<T['$inferSelect'][]> {
    return this.db
      .select()
      .from(table as PgTable)
      .where(this.owns(table, ...conditions));
  }

  async find<T extends KeyedTable>(table: T, id: string): Promise<T['$inferSelect'] | undefined> {
    return couldBeId(id) ? (await this.list(table, eq(table.id, id)))[0] : undefined;
  }

  /** Answers 404, naming `field` when the id came in a body. */
  async get<T extends KeyedTable>(table: T, id: string, field?: string): Promise<T['$inferSelect']> {
    const row = await this.find(table, id);
    if (!row) throw notFound(field);
    return row;
  }

  async profile(): Promise<Profile> {
    const [user] = await this.db.select().from(users).where(eq(users.id, this.userId));
    if (!user) throw notFound();
    return profileRecord.parse(user);
  }
}
