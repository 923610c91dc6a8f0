import { randomUUID } from 'node:crypto';
import { and, eq, inArray, or } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import { trailRecord, type Trail, type TrailInput, type TrailPatch } from '@bikeskilog/core/api';
import { decodeTrack } from '@bikeskilog/core/track';
import { extractTrailGeometry, findTrailEfforts, isTimedOnTrails } from '@bikeskilog/core/trails';
import { couldBeId, type Account } from '../account/account';
import type { AccountWrite } from '../account/write';
import { getActivity } from '../activities/edit';
import { tracks } from '../activities/tables';
import { HttpError, notFound } from '../http/errors';
import { enqueueTrailMatching } from './jobs';
import { getEndpointColumns, isTrailVisibleTo } from './spatial';
import { trailEfforts, trails } from './tables';

async function findTrail(account: Account, id: string): Promise<Trail | undefined> {
  if (!couldBeId(id)) return undefined;
  const [row] = await account.db
    .select()
    .from(trails)
    .where(and(eq(trails.id, id), isTrailVisibleTo(account)));
  return row && trailRecord.parse(row);
}

export async function getTrail(account: Account, id: string, field?: string): Promise<Trail> {
  const trail = await findTrail(account, id);
  if (!trail) throw notFound(field);
  return trail;
}

/** Lists the private trails of `account`, and the shared trails on which it has an effort. */
export async function listTrails(account: Account): Promise<Trail[]> {
  const { db } = account;
  const riddenIds = db.select({ id: trailEfforts.trailId }).from(trailEfforts).where(account.owns(trailEfforts));
  const rows = await db
    .select()
    .from(trails)
    .where(or(account.owns(trails), inArray(trails.id, riddenIds)))
    .orderBy(trails.name, trails.id);
  return trailRecord.array().parse(rows);
}

/** Times the source ride in the same transaction. A job times the rider's other rides. */
export async function createPrivateTrail(account: AccountWrite, input: TrailInput): Promise<Trail> {
  const { id = randomUUID(), name, activityId, ...timeRange } = input;
  const existing = await account.earlier('trails', id);
  if (existing) return trailRecord.parse(existing);

  const activity = await getActivity(account, activityId, 'activityId');
  if (!activity.trackRef || !isTimedOnTrails(activity)) {
    throw new RuleError('activityId', 'A trail needs an outdoor ride with a track');
  }
  const track = decodeTrack((await account.get(tracks, activity.trackRef)).blob);
  const geometry = extractTrailGeometry(track, activity.segments, timeRange);
  const trail = { id, name, shared: false, ...geometry };
  await account.insert('trails', { ...trail, ...getEndpointColumns(trail.polyline) });
  await account.insert('trailEfforts', ...findTrailEfforts(activity.id, track, activity.segments, [trail]));
  await enqueueTrailMatching(account.db, [id]);
  return trail;
}

async function rejectSharedTrail(account: Account, id: string): Promise<void> {
  if ((await findTrail(account, id))?.shared) {
    throw new HttpError(403, 'sharedTrail', 'A shared trail cannot be changed');
  }
}

export async function renamePrivateTrail(account: AccountWrite, id: string, patch: TrailPatch): Promise<Trail> {
  await rejectSharedTrail(account, id);
  await account.target('trails', id);
  const [row] = await account.update('trails', id, patch);
  return trailRecord.parse(row);
}

export async function deletePrivateTrail(account: AccountWrite, id: string): Promise<void> {
  await rejectSharedTrail(account, id);
  await account.get(trails, id);
  await account.remove('trailEfforts', eq(trailEfforts.trailId, id));
  await account.remove('trails', id);
}
