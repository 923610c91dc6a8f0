import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Collection } from '@bikeskilog/core/api';
import type { Db } from '../db/connect';
import { notFound } from '../http/errors';
import { Account, couldBeId } from './account';
import { TABLES, type NewRow, type Row, type Synced } from './collections';
import { changes, users } from './tables';

/** Ends a write whose record the user has deleted, perhaps on another phone. */
export class Deleted extends Error {
  constructor(
    readonly id: string,
    readonly revision: number,
  ) {
    super('The record was deleted');
  }
}

/** An account inside a transaction. What its methods change reaches the user's phones through the feed. */
export class AccountWrite extends Account {
  private readonly changed = new Map<string, { collection: Collection; id: string; deleted: boolean }>();

  private readonly firstRevision: number;

  constructor(
    tx: Db,
    userId: string,
    private readonly storedRevision: number,
  ) {
    super(tx, userId);
    // Skipping ahead to the clock keeps new revisions past every phone's cursor after an older backup is restored.
    this.firstRevision = Math.max(storedRevision, Date.now());
  }

  /** The account's revision once the changes so far are committed. */
  get revision(): number {
    return this.changed.size === 0 ? this.storedRevision : this.firstRevision + this.changed.size;
  }

  /** Puts records in the feed. Only a change made without the methods below needs this. */
  announce(collection: Collection, ids: readonly string[], deleted = false): void {
    for (const id of ids) this.changed.set(`${collection}/${id}`, { collection, id, deleted });
  }

  async wasDeleted(collection: Synced, id: string): Promise<boolean> {
    if (!couldBeId(id)) return false;
    const [change] = await this.list(changes, eq(changes.collection, collection), eq(changes.id, id));
    return change?.deleted ?? false;
  }

  /** The record that a write changes or adds to. Throws `Deleted` if it is gone, and 404 if it was never the user's. */
  async target<C extends Synced>(collection: C, id: string, field?: string): Promise<Row<C>> {
    const row = await this.earlier(collection, id);
    if (!row) throw notFound(field);
    return row;
  }

  /** What an earlier try of the same create stored, if anything. Throws `Deleted` if that has since been deleted. */
  async earlier<C extends Synced>(collection: C, id: string): Promise<Row<C> | undefined> {
    const row = await this.find(TABLES[collection], id);
    if (!row && (await this.wasDeleted(collection, id))) throw new Deleted(id, this.storedRevision);
    return row;
  }

  /** An id that is taken can only be another user's, since callers ask `earlier` first, so it answers 404. */
  async insert<C extends Synced>(collection: C, ...rows: NewRow<C>[]): Promise<Row<C>[]> {
    if (rows.length === 0) return [];
    const table = TABLES[collection];
    const stored = await this.db
      .insert(table as PgTable)
      .values(rows.map((row) => ({ ...row, userId: this.userId })))
      .onConflictDoNothing({ target: table.id })
      .returning();
    if (stored.length < rows.length) throw notFound('id');
    return this.announced(collection, stored as Row<C>[]);
  }

  /** Changes the record with this id, or every one that a condition matches. */
  async update<C extends Synced>(collection: C, which: string | SQL, fields: Partial<NewRow<C>>): Promise<Row<C>[]> {
    const table: PgTable = TABLES[collection];
    const where = this.matching(collection, which);
    if (Object.values(fields).every((value) => value === undefined)) return this.list(TABLES[collection], where);
    const stored = await this.db.update(table).set(fields).where(where).returning();
    return this.announced(collection, stored as Row<C>[]);
  }

  async remove<C extends Synced>(collection: C, which: string | SQL): Promise<Row<C>[]> {
    const table: PgTable = TABLES[collection];
    const removed = await this.db.delete(table).where(this.matching(collection, which)).returning();
    return this.announced(collection, removed as Row<C>[], true);
  }

  private matching(collection: Synced, which: string | SQL): SQL {
    const table = TABLES[collection];
    return this.owns(table, typeof which === 'string' ? eq(table.id, which) : which);
  }

  private announced<R extends { id: string }>(collection: Synced, rows: R[], deleted = false): R[] {
    this.announce(
      collection,
      rows.map((row) => row.id),
      deleted,
    );
    return rows;
  }

  /** Gives each changed record a revision of its own, so that the feed can end a page anywhere. */
  async recordChanges(): Promise<void> {
    if (this.changed.size === 0) return;
    const rows = [...this.changed.values()].map((change, at) => ({ ...change, revision: this.firstRevision + at + 1 }));
    await this.db.execute(sql`
      with bumped as (update ${users} set revision = ${this.revision} where id = ${this.userId})
      insert into ${changes} (user_id, collection, id, revision, deleted)
      select ${this.userId}, * from json_to_recordset(${JSON.stringify(rows)}::json)
        as given(collection text, id text, revision bigint, deleted boolean)
      on conflict (user_id, collection, id) do update set revision = excluded.revision, deleted = excluded.deleted`);
  }
}

/**
 * Runs one change to an account. The lock on the user's row makes writes take turns, so revisions become visible in
 * order and a phone that has read up to one has missed nothing before it.
 */
export function writeAccount<T>(db: Db, userId: string, change: (account: AccountWrite) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ revision: users.revision })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw notFound();
    const account = new AccountWrite(tx, userId, user.revision);
    const result = await change(account);
    await account.recordChanges();
    return result;
  });
}
