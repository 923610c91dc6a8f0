import { boolean, customType, doublePrecision, index, integer, pgTable, point, text } from 'drizzle-orm/pg-core';
import { ownedColumns, ownerColumn, users } from '../account/tables';
import { activities, tracks } from '../activities/tables';
import { instant } from '../db/columns';

/** Built-in geometric types hold longitude as x and latitude as y. GiST indexes them without an extension. */
const box = customType<{ data: string }>({ dataType: () => 'box' });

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
    activityId: text()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    startAt: instant().notNull(),
    elapsedSec: integer().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.trailId, table.userId), index().on(table.activityId)],
);

/** The bounding box of each outdoor ride's track, so that a new trail is matched only against rides around it. */
export const rideBounds = pgTable(
  'ride_bounds',
  {
    trackId: text()
      .primaryKey()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    activityId: text().notNull(),
    userId: ownerColumn(),
    bounds: box().notNull(),
  },
  (table) => [index().on(table.userId), index().using('gist', table.bounds)],
);
