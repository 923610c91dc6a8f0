import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedColumns, users } from '../account/tables';
import { activities } from '../activities/tables';
import { instant } from '../db/columns';

export const trails = pgTable(
  'trails',
  {
    id: text().primaryKey(),
    /** Null for a shared trail. */
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    polyline: text().notNull(),
    lengthM: doublePrecision().notNull(),
    shared: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const trailEfforts = pgTable(
  'trail_efforts',
  {
    ...ownedColumns(),
    trailId: text()
      .notNull()
      .references(() => trails.id, { onDelete: 'cascade' }),
    activityId: text()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    startAt: instant().notNull(),
    elapsedSec: integer().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.trailId), index().on(table.activityId)],
);
