import { randomUUID } from 'node:crypto';
import { and, eq, isNull, notExists, or, sql } from 'drizzle-orm';
import { decodePolyline, distanceM } from '@bikeskilog/core/geo';
import { oneOf } from '../account/account';
import type { Row } from '../account/collections';
import { writeAccount } from '../account/write';
import type { Db } from '../db/connect';
import type { SharedTrailInput } from './geojson';
import { enqueueTrailMatching } from './jobs';
import { getEndpointColumns } from './spatial';
import { rideBounds, trailEfforts, trails } from './tables';

const INSERT_BATCH_SIZE = 1000;
const MAX_START_SHIFT_M = 1000;

export interface LoadResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const getStart = ({ polyline }: { polyline: string }) => decodePolyline(polyline)[0];
const getFeatureKey = ({ featureId, name }: SharedTrailInput) => JSON.stringify([featureId, name]);

/**
 * Returns the stored version of each of `inputs`: the trail with the same geometry, or else a nearby one with the same
 * feature id and name. The feature id alone is not enough, because GIS tools number the features of every file from 1.
 */
async function findStoredVersions(db: Db, inputs: SharedTrailInput[]): Promise<(Row<'trails'> | undefined)[]> {
  const polylines = new Set(inputs.map((input) => input.polyline));
  const featureIds = inputs.flatMap((input) => input.featureId ?? []);
  const isRelated = or(oneOf(trails.polyline, [...polylines]), oneOf(trails.featureId, featureIds));
  const rows = await db
    .select()
    .from(trails)
    .where(and(isNull(trails.userId), isRelated));

  const rowsByPolyline = new Map(rows.map((row) => [row.polyline, row]));
  const unclaimedRows = new Map<string, Row<'trails'>[]>();
  for (const row of rows.filter(({ polyline }) => !polylines.has(polyline))) {
    unclaimedRows.set(getFeatureKey(row), [...(unclaimedRows.get(getFeatureKey(row)) ?? []), row]);
  }
  function claimRow(input: SharedTrailInput) {
    const candidates = unclaimedRows.get(getFeatureKey(input)) ?? [];
    const index = candidates.findIndex((row) => distanceM(getStart(row), getStart(input)) <= MAX_START_SHIFT_M);
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  }
  return inputs.map((input) => rowsByPolyline.get(input.polyline) ?? claimRow(input));
}

/** Adds or updates shared trails in one transaction, and schedules their matching against past rides. */
export function loadSharedTrails(db: Db, inputs: SharedTrailInput[]): Promise<LoadResult> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('shared trails'))`);
    const storedVersions = await findStoredVersions(tx, inputs);
    const changedRows = inputs.flatMap((input, index) => {
      const stored = storedVersions[index];
      if (stored?.polyline === input.polyline && getFeatureKey(stored) === getFeatureKey(input)) return [];
      return { ...input, ...getEndpointColumns(input.polyline), id: stored?.id ?? randomUUID(), shared: true };
    });

    for (let offset = 0; offset < changedRows.length; offset += INSERT_BATCH_SIZE) {
      const batch = changedRows.slice(offset, offset + INSERT_BATCH_SIZE);
      await tx
        .insert(trails)
        .values(batch)
        .onConflictDoUpdate({
          target: trails.id,
          set: {
            name: sql`excluded.name`,
            featureId: sql`excluded.feature_id`,
            polyline: sql`excluded.polyline`,
            lengthM: sql`excluded.length_m`,
            startPoint: sql`excluded.start_point`,
            endPoint: sql`excluded.end_point`,
          },
        });
      const trailIds = batch.map((row) => row.id);
      await enqueueTrailMatching(tx, trailIds);
    }
    // A concurrent ride either commits first, so that the job finds it, or waits here and then finds the new trails.
    await tx.execute(sql`lock table ${rideBounds} in share mode`);

    const addedCount = storedVersions.filter((stored) => !stored).length;
    return {
      addedCount,
      updatedCount: changedRows.length - addedCount,
      unchangedCount: inputs.length - changedRows.length,
    };
  });
}

/** Deletes the stored versions of `inputs`, and returns their number. Loading them again restores the efforts. */
export async function removeSharedTrails(db: Db, inputs: SharedTrailInput[]): Promise<number> {
  const trailIds = (await findStoredVersions(db, inputs)).flatMap((stored) => stored?.id ?? []);
  const isOnRemovedTrail = oneOf(trailEfforts.trailId, trailIds);
  const hasNoEfforts = notExists(db.select().from(trailEfforts).where(eq(trailEfforts.trailId, trails.id)));

  // A cascading delete would bypass the change feed. The loop repeats if a ride is timed on a trail in the meantime.
  while ((await db.$count(trails, oneOf(trails.id, trailIds))) > 0) {
    const owners = await db.selectDistinct({ userId: trailEfforts.userId }).from(trailEfforts).where(isOnRemovedTrail);
    for (const { userId } of owners) {
      await writeAccount(db, userId, async (account) => {
        const removedEfforts = await account.remove('trailEfforts', isOnRemovedTrail);
        const riddenTrailIds = removedEfforts.map((effort) => effort.trailId);
        account.announce('trails', riddenTrailIds, true);
      });
    }
    await db.delete(trails).where(and(oneOf(trails.id, trailIds), hasNoEfforts));
  }
  return trailIds.length;
}
