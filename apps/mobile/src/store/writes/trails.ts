import type { Activity, Trail, TrailInput } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { extractTrailGeometry, findTrailEfforts } from '@bikeskilog/core/trails';
import { getAnalysis } from '../../lib/activity/analysisCache';
import type { Account } from '../account';
import { put, remove } from '../queue/write';
import { queueEdit } from './edit';

/** Times `activity` on the new trail locally, so that its efforts show offline. The server times the other rides. */
export async function addTrail(
  account: Account,
  activity: Activity,
  track: Track,
  input: Pick<TrailInput, 'name' | 'startAt' | 'endAt'>,
): Promise<Trail> {
  const { segments } = getAnalysis(track, activity);
  const trail = {
    id: account.newId(),
    name: input.name,
    shared: false,
    ...extractTrailGeometry(track, segments, input),
  };
  const efforts = findTrailEfforts(activity.id, track, segments, [trail]);
  await account.write({
    title: `Add trail ${trail.name}`,
    method: 'POST',
    path: '/trails',
    body: { ...input, id: trail.id, activityId: activity.id },
    effects: [put('trails', trail), ...efforts.map((effort) => put('trailEfforts', effort))],
    needs: [activity.id],
  });
  return trail;
}

export function renameTrail(account: Account, trail: Trail, name: string): Promise<void> {
  const request = { title: `Rename trail ${trail.name}`, path: `/trails/${trail.id}` };
  return queueEdit(account, 'trails', trail, { name }, request);
}

export function deleteTrail(account: Account, trail: Trail): Promise<void> {
  return account.write({
    title: `Delete trail ${trail.name}`,
    method: 'DELETE',
    path: `/trails/${trail.id}`,
    effects: [remove('trails', [trail.id])],
  });
}
