import { bigint, boolean, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { Collection, Units } from '@bikeskilog/core/api';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  units: text().$type<Units>().notNull(),
  defaultBikeId: text(),
  defaultSkisId: text(),
  defaultSnowboardId: text(),
  createdAt: instant().notNull(),
  /** The number of the account's latest change. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

/** A row with this column goes when its user does. */
export const ownerColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const ownedColumns = () => ({ id: text().primaryKey(), userId: ownerColumn() });

/** The latest change of each record. A deleted record's row stays, so that its id is never revived. */
export const changes = pgTable(
  'changes',
  {
    userId: ownerColumn(),
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.id] }),
    uniqueIndex().on(table.userId, table.revision),
  ],
);
