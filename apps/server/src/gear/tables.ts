import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { GearType, Part, Suspension } from '@bikeskilog/core/api';
import { ownedColumns } from '../account/tables';
import { instant } from '../db/columns';

export const gear = pgTable(
  'gear',
  {
    ...ownedColumns(),
    type: text().$type<GearType>().notNull(),
    name: text().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    year: integer(),
    suspension: text().$type<Suspension>(),
    retired: boolean().notNull(),
    startingHours: doublePrecision().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A row with this column goes when its gear does. */
export const gearColumn = () =>
  text()
    .notNull()
    .references(() => gear.id, { onDelete: 'cascade' });

export const parts = pgTable(
  'parts',
  {
    ...ownedColumns(),
    gearId: gearColumn(),
    kind: text().$type<Part['kind']>().notNull(),
    name: text(),
    intervalHours: doublePrecision().notNull(),
    wearsOn: text().$type<Part['wearsOn']>().notNull(),
    startingHours: doublePrecision().notNull(),
    fittedAt: instant(),
    enabled: boolean().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.gearId)],
);
