import { HISTORY_THRESHOLD_MS } from '@bikeskilog/core/api';
import { isBarometricDevice } from '@bikeskilog/core/files';
import { buildTrack, type Track } from '@bikeskilog/core/track';
import { ProviderError, type ProviderActivity } from '@bikeskilog/providers';
import type { Arrival } from '../../activities/store';
import type { Context } from '../../context';
import type { ImportOrigin, PreparedImport } from '../../imports/prepare';
import type { SyncRun } from './run';
import { suggestSnowConditions } from './snowConditions';

/** As with a file, the track of a barometric device keeps that device's own distance and climb. */
function buildTrackFromPoints({ points = [], deviceName = '', totals }: ProviderActivity): Track | null {
  if (!isBarometricDevice(deviceName)) return buildTrack([points], 'gps');
  const track = buildTrack([points], 'barometer');
  return track && { ...track, deviceTotals: { distanceM: totals?.distanceM, climbM: totals?.climbM } };
}

/** Prefers the file. If there is none or it is unreadable, the points and totals are used. */
async function prepareActivity(
  { workers }: Context,
  activity: ProviderActivity,
  origin: ImportOrigin,
): Promise<PreparedImport | undefined> {
  const { file, totals } = activity;
  const preparedFile = file && (await workers.run('prepareFileImport', file, origin));
  if (preparedFile?.outcome === 'ready' || !totals) return preparedFile;
  return workers.run('prepareImport', { track: buildTrackFromPoints(activity), totals }, origin);
}

/** Analyzes an activity in a worker thread. Resolves with null if its file holds another sport. */
export async function createArrival(
  { context, sync }: SyncRun,
  externalId: string,
  activity: ProviderActivity,
): Promise<Arrival | null> {
  const { sport, setting, deviceName, utcOffsetMin, timeZone } = activity;
  const prepared = await prepareActivity(context, activity, {
    source: sync.provider,
    externalId,
    inReview: false,
    sport,
    setting,
    deviceName,
    utcOffsetMin,
    timeZone,
    conditions: suggestSnowConditions(activity),
  });
  if (prepared?.outcome === 'skipped') return null;
  if (prepared?.outcome !== 'ready') throw new ProviderError('invalidResponse', 'The activity could not be read');
  const { arrival } = prepared;
  return { ...arrival, inReview: Date.parse(arrival.startAt) < Date.parse(sync.connectedAt) - HISTORY_THRESHOLD_MS };
}
