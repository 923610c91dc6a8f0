import type { Trim } from '@bikeskilog/core/api';
import type { IndexRange, Track } from '@bikeskilog/core/track';
import { advanceIndex, clamp, type Timeline } from '../replay/timeline';
import { getTimeRange } from './segments';

/** The least moving time that a trim keeps. */
const MIN_KEPT_SEC = 30;
/** The moving time of one fine adjustment. */
export const TRIM_STEP_SEC = 10;

export type TrimEdge = keyof IndexRange;

/** Moves `edge` of `range` to the point nearest `index` that stays `MIN_KEPT_SEC` away from the other edge. */
export function moveTrimEdge(timeline: Timeline, range: IndexRange, edge: TrimEdge, index: number): IndexRange {
  const [minIndex, maxIndex] =
    edge === 'startIdx'
      ? [timeline.firstIdx, Math.floor(advanceIndex(timeline, range.endIdx, -MIN_KEPT_SEC))]
      : [Math.ceil(advanceIndex(timeline, range.startIdx, MIN_KEPT_SEC)), timeline.lastIdx];
  return { ...range, [edge]: clamp(Math.round(index), minIndex, maxIndex) };
}

/** Moves `edge` by `deltaSec` of moving time, rounded outward so that it also moves on a sparse track. */
export function stepTrimEdge(timeline: Timeline, range: IndexRange, edge: TrimEdge, deltaSec: number): IndexRange {
  const index = advanceIndex(timeline, range[edge], deltaSec);
  return moveTrimEdge(timeline, range, edge, deltaSec < 0 ? Math.floor(index) : Math.ceil(index));
}

/** Returns null if `range` is the whole track. */
export function getTrim(track: Track, range: IndexRange): Trim | null {
  return range.startIdx === 0 && range.endIdx === track.points.length - 1 ? null : getTimeRange(track, range);
}
