import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';

export const routes = pgTable(
  'routes',
  {
    ...ownedColumns(),
    name: text().notNull(),
    polyline: text().notNull(),
    distanceM: doublePrecision().notNull(),
    climbM: doublePrecision(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
