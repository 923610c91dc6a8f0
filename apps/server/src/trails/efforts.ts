import type { TrailEffort } from '@bikeskilog/core/api';
import { decodeTrack } from '@bikeskilog/core/track';
import { findTrailEfforts, isTimedOnTrails } from '@bikeskilog/core/trails';
import { oneOf } from '../account/account';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import type { MeasuredTrack } from '../activities/measure';
import { indexRideAndFindTrails } from './spatial';
import { trailEfforts } from './tables';

const getEffortKey = ({ id, startAt, elapsedSec }: TrailEffort) => `${id} ${startAt} ${elapsedSec}`;

function subtractEfforts(efforts: TrailEffort[], excluded: TrailEffort[]): TrailEffort[] {
  const excludedKeys = new Set(excluded.map(getEffortKey));
  return efforts.filter((effort) => !excludedKeys.has(getEffortKey(effort)));
}

/** Times `activity` on the trails near its track and replaces `storedEfforts`. Unchanged efforts are not rewritten. */
export async function storeTrailEfforts(
  account: AccountWrite,
  activity: Row<'activities'>,
  { blob, segments, searchBoxes }: Pick<MeasuredTrack, 'blob' | 'segments' | 'searchBoxes'>,
  storedEfforts: TrailEffort[] = [],
): Promise<void> {
  if (!isTimedOnTrails(activity)) return;
  const nearbyTrails = await indexRideAndFindTrails(account, activity, searchBoxes);
  const efforts =
    nearbyTrails.length === 0 ? [] : findTrailEfforts(activity.id, decodeTrack(blob), segments, nearbyTrails);

  const staleIds = subtractEfforts(storedEfforts, efforts).map((effort) => effort.id);
  if (staleIds.length > 0) await account.remove('trailEfforts', oneOf(trailEfforts.id, staleIds));
  // A shared trail enters a rider's change feed only here, together with an effort on it.
  const trailIds = efforts.map((effort) => effort.trailId);
  account.announce('trails', trailIds);
  await account.insert('trailEfforts', ...subtractEfforts(efforts, storedEfforts));
}
