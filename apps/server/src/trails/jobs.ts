import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { decodeTrack } from '@bikeskilog/core/track';
import { computeSearchBoxes } from '@bikeskilog/core/trails';
import { oneOf } from '../account/account';
import { writeAccount, type AccountWrite } from '../account/write';
import { activities, tracks } from '../activities/tables';
import type { Feature } from '../context';
import type { Db } from '../db/connect';
import { enqueueJob } from '../jobs/enqueue';
import { storeTrailEfforts } from './efforts';
import { selectRidesAroundTrails } from './spatial';
import { trailEfforts } from './tables';

const RIDES_PER_JOB = 50;

const trailsPayload = z.object({ trailIds: z.array(z.string()) });
const ridesPayload = z.object({ activityIds: z.array(z.string()) });

/** Schedules the matching of new or changed trails against past rides. */
export const enqueueTrailMatching = (db: Db, trailIds: string[]): Promise<void> =>
  enqueueJob(db, 'matchTrails', { trailIds });

async function retimeRide(account: AccountWrite, activityId: string): Promise<void> {
  const activity = await account.find(activities, activityId);
  if (!activity?.trackRef) return;
  const { blob } = await account.get(tracks, activity.trackRef);
  const storedEfforts = await account.list(trailEfforts, eq(trailEfforts.activityId, activityId));
  const searchBoxes = computeSearchBoxes(decodeTrack(blob).points);
  await storeTrailEfforts(account, activity, { blob, segments: activity.segments, searchBoxes }, storedEfforts);
}

export const createTrailTasks = (db: Db): Feature['tasks'] => ({
  /** Fans out over the rides around the trails, and the rides that were timed on an earlier version of them. */
  async matchTrails(payload) {
    const { trailIds } = trailsPayload.parse(payload);
    const timedRides = db
      .select({ activityId: trailEfforts.activityId })
      .from(trailEfforts)
      .where(oneOf(trailEfforts.trailId, trailIds));
    const rides = await selectRidesAroundTrails(db, trailIds).union(timedRides);
    for (let offset = 0; offset < rides.length; offset += RIDES_PER_JOB) {
      const activityIds = rides.slice(offset, offset + RIDES_PER_JOB).map((ride) => ride.activityId);
      await enqueueJob(db, 'retimeRides', { activityIds });
    }
  },

  /** Uses one transaction for each ride, so that the rider's own writes do not wait for the whole batch. */
  async retimeRides(payload) {
    const rides = await db
      .select({ id: activities.id, userId: activities.userId })
      .from(activities)
      .where(oneOf(activities.id, ridesPayload.parse(payload).activityIds));
    for (const { id, userId } of rides) await writeAccount(db, userId, (account) => retimeRide(account, id));
  },
});
