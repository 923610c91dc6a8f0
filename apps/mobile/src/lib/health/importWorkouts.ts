import { DAY_MS, type Activity } from '@bikeskilog/core/api';
import { encodeTrack } from '@bikeskilog/core/track';
import type { Account } from '../../store/account';
import { merge } from '../../store/queue/write';
import { selectAll } from '../../store/selectors';
import { addActivity } from '../../store/writes/activities';
import type { HealthStore, HealthWorkout } from '../services/transfer';
import { buildWorkoutTrack, convertWorkoutToActivity } from './convertWorkout';

/** How long after its start a workout without a route is queried again. */
const LATE_ROUTE_WINDOW_MS = 14 * DAY_MS;

const listHealthActivities = (account: Account): Activity[] =>
  selectAll.activities(account.store.getState()).filter((activity) => activity.source === 'health');

/** Queues the upload of each workout that the account does not have yet. */
export async function queueWorkouts(account: Account, workouts: HealthWorkout[], connectedAtMs: number): Promise<void> {
  const importedUuids = new Set(listHealthActivities(account).map((activity) => activity.externalId));
  for (const workout of workouts.filter(({ uuid }) => !importedUuids.has(uuid))) {
    await addActivity(
      account,
      convertWorkoutToActivity(workout, account.newId(), connectedAtMs),
      buildWorkoutTrack(workout),
    );
  }
}

/** Health saves a route after its workout. Posting the same `externalId` with a track makes the server attach it. */
export async function queueLateRoutes(account: Account, health: HealthStore, connectedAtMs: number): Promise<void> {
  const earliestStartAt = new Date(account.clock.now() - LATE_ROUTE_WINDOW_MS).toISOString();
  for (const { id, externalId, trackRef, setting, startAt } of listHealthActivities(account)) {
    if (!externalId || trackRef || setting !== 'outdoor' || startAt < earliestStartAt) continue;
    const workout = await health.findWorkout(externalId);
    const track = workout && buildWorkoutTrack(workout);
    if (!track) continue;
    await account.tracks.keep(id, encodeTrack(track));
    await account.write({
      title: 'Add a route from Apple Health',
      method: 'POST',
      path: '/activities',
      body: convertWorkoutToActivity(workout, id, connectedAtMs),
      trackRef: id,
      effects: [merge('activities', [id], { trackRef: id })],
    });
  }
}
