import { doublePrecision, index, json, pgTable, text } from 'drizzle-orm/pg-core';
import type { Route } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';

export const routes = pgTable(
  'routes',
  {
    ...ownedColumns(),
    name: text().notNull(),
    polyline: text().notNull(),
    elevations: json().$type<Route['elevations']>(),
    distanceM: doublePrecision().notNull(),
    climbM: doublePrecision(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
