import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import type { MeasuredTrack } from '../activities/measure';

// SLOT
export async function storeTrailEfforts(
  _account: AccountWrite,
  _activity: Row<'activities'>,
  _track: MeasuredTrack,
): Promise<void> {}
