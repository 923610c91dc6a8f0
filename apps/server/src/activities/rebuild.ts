import { eq } from 'drizzle-orm';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { storeTrailEfforts } from '../trails/efforts';
import { trailEfforts } from '../trails/tables';
import { measuredColumns, measureTrack } from './measure';
import { activityCopies, tracks } from './tables';

/**
 * Works an activity out again from its copies, flips and trim. The earliest copy names the source. The track stays
 * while its copy does; otherwise it is that of the earliest copy with one.
 */
export async function rebuildActivity(account: AccountWrite, activity: Row<'activities'>): Promise<Row<'activities'>> {
  const copies = await account.db
    .select({ copy: activityCopies, trackId: tracks.id })
    .from(activityCopies)
    .leftJoin(tracks, eq(tracks.id, activityCopies.id))
    .where(account.owns(activityCopies, eq(activityCopies.activityId, activity.id)))
    .orderBy(activityCopies.arrival);

  const trackIds = copies.flatMap(({ trackId }) => trackId ?? []);
  const trackRef = trackIds.find((id) => id === activity.trackRef) ?? trackIds.at(0) ?? null;
  const { source, externalId, facts } = copies[0].copy;
  const { totals, ...described } = facts!;
  // Only some sources know that a ride was virtual, and its positions are simulated whichever one supplies them.
  if (copies.some(({ copy }) => copy.facts?.setting === 'virtual')) described.setting = 'virtual';

  const track = trackRef
    ? measureTrack((await account.get(tracks, trackRef)).blob, { ...activity, ...described })
    : null;
  const columns = { source, externalId, ...described, ...measuredColumns(trackRef, track, totals) };
  const [rebuilt] = await account.update('activities', activity.id, columns);
  await account.remove('trailEfforts', eq(trailEfforts.activityId, activity.id));
  if (track) await storeTrailEfforts(account, rebuilt, track);
  return rebuilt;
}
