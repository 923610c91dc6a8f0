import type { LatLon } from '../geo';
import type { IndexRange } from '../track/columns';
import { MATCH_RADIUS_M } from './geometry';
import { findNearbySteps, type TrackLine } from './proximity';

/** Returns the index of the first element of `sorted` that is greater than `value`. */
function findUpperBound(sorted: readonly number[], value: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the fraction of the trail's `samples` that the track passes, in order, within `range`. Requiring the order
 * rejects a loop that is ridden backward.
 *
 * This is the longest non-decreasing subsequence of step indexes, with at most one step for each sample.
 */
export function measureCoverage(track: TrackLine, range: IndexRange, samples: readonly LatLon[]): number {
  /** Element n is the earliest step by which n + 1 samples are covered. */
  const earliestSteps: number[] = [];
  for (const sample of samples) {
    // In descending order, two steps near the same sample cannot extend each other.
    for (const { stepIdx } of findNearbySteps(track, range, sample, MATCH_RADIUS_M).reverse()) {
      earliestSteps[findUpperBound(earliestSteps, stepIdx)] = stepIdx;
    }
  }
  return earliestSteps.length / samples.length;
}
