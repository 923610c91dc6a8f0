import type { Trim } from '../api';
import type { IndexRange } from './columns';
import type { Track, TrackPoint } from './types';

/** The number of points before `timeSec`. */
function countPointsBefore(points: readonly TrackPoint[], timeSec: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (points[middle].t < timeSec) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The points from `startAt` to `endAt`, or null when there are fewer than 2. */
export function findTimeRange(points: readonly TrackPoint[], { startAt, endAt }: Trim): IndexRange | null {
  const startIdx = countPointsBefore(points, Date.parse(startAt) / 1000);
  const endIdx = countPointsBefore(points, Math.floor(Date.parse(endAt) / 1000) + 1) - 1;
  return endIdx > startIdx ? { startIdx, endIdx } : null;
}

/** The part of `track` within `range`. It has no device totals, which describe the whole track. */
export function sliceTrack({ points, pauses, altitudeSource }: Track, { startIdx, endIdx }: IndexRange): Track {
  return {
    points: points.slice(startIdx, endIdx + 1),
    pauses: pauses.filter((index) => index > startIdx && index <= endIdx).map((index) => index - startIdx),
    altitudeSource,
  };
}
