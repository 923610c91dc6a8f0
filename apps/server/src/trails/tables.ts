import { boolean, customType, doublePrecision, index, integer, pgTable, point, text } from 'drizzle-orm/pg-core';
import { ownedColumns, ownerColumn, users } from '../account/tables';
import { activities } from '../activities/tables';
import { instant } from '../db/columns';

/** Built-in geometric types hold longitude as x and latitude as y. GiST indexes them without an extension. */
const box = customType<{ data: string }>({ dataType: () => 'box' });

const activityColumn = () =>
  text()
    .notNull()
    .references(() => activities.id, { onDelete: 'cascade' });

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
    /** The id of the GeoJSON feature that a shared trail was loaded from, if it had one. */
    featureId: text(),
    startPoint: point().notNull(),
    endPoint: point().notNull(),
  },
  (table) => [index().on(table.userId), index().using('gist', table.startPoint)],
);

export const trailEfforts = pgTable(
  'trail_efforts',
  {
    ...ownedColumns(),
    trailId: text()
      .notNull()
      .references(() => trails.id, { onDelete: 'cascade' }),
    activityId: activityColumn(),
    startAt: instant().notNull(),
    elapsedSec: integer().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.trailId, table.userId), index().on(table.activityId)],
);

/** The bounding box of each outdoor ride, so that a new trail is matched only against the rides around it. */
export const rideBounds = pgTable(
  'ride_bounds',
  { activityId: activityColumn().primaryKey(), userId: ownerColumn(), bounds: box().notNull() },
  (table) => [index().on(table.userId), index().using('gist', table.bounds)],
);
