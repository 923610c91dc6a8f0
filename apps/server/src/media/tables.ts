import { index, pgTable } from 'drizzle-orm/pg-core';
import { ownedColumns } from '../account/tables';
import { bytes, instant } from '../db/columns';

export const photos = pgTable(
  'photos',
  { ...ownedColumns(), jpeg: bytes().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
