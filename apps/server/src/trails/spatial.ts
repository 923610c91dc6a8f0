import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { decodePolyline, type LatLon } from '@bikeskilog/core/geo';
import { mergeBoxes, type SearchBox } from '@bikeskilog/core/trails';
import { oneOf, type Account } from '../account/account';
import type { Row } from '../account/collections';
import type { Db } from '../db/connect';
import { rideBounds, trails } from './tables';

const formatBox = ({ west, south, east, north }: SearchBox) => `(${west},${south}),(${east},${north})`;
const toPoint = ({ lon, lat }: LatLon): [number, number] => [lon, lat];

/** Returns the indexed columns of a trail with this `polyline`. */
export function getEndpointColumns(polyline: string) {
  const line = decodePolyline(polyline);
  return { startPoint: toPoint(line[0]), endPoint: toPoint(line[line.length - 1]) };
}

/** Matches the shared trails and the private trails of `account`. */
export const isTrailVisibleTo = (account: Account): SQL => or(isNull(trails.userId), account.owns(trails))!;

/** Stores the bounds of `ride`, and returns the visible trails that start and end inside its `boxes`. */
export function indexRideAndFindTrails(account: Account, ride: Row<'activities'>, boxes: SearchBox[]) {
  const { db, userId } = account;
  const bounds = formatBox(boxes.reduce(mergeBoxes));
  const insertBounds = db
    .insert(rideBounds)
    .values({ trackId: ride.trackRef!, activityId: ride.id, userId, bounds })
    .onConflictDoNothing();
  const anyBox = sql`any(${sql.param(boxes.map(formatBox))}::text[]::box[])`;
  return db
    .with(db.$with('stored_bounds').as(insertBounds))
    .select({ id: trails.id, polyline: trails.polyline })
    .from(trails)
    .where(
      and(sql`${trails.startPoint} <@ ${anyBox}`, sql`${trails.endPoint} <@ ${anyBox}`, isTrailVisibleTo(account)),
    );
}

/** Selects the rides whose bounds contain both endpoints of one of `trailIds` that is visible to their owner. */
export function selectRidesAroundTrails(db: Db, trailIds: string[]) {
  return db
    .select({ activityId: rideBounds.activityId })
    .from(trails)
    .innerJoin(rideBounds, sql`${rideBounds.bounds} @> box(${trails.startPoint}, ${trails.endPoint})`)
    .where(and(oneOf(trails.id, trailIds), or(isNull(trails.userId), eq(trails.userId, rideBounds.userId))));
}
