import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/tables';
import { instant } from '../db/columns';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerColumn(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
