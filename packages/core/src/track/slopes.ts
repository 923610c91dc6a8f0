import { findIndexAtLeast, type IndexRange, type Measurement } from './columns';
import { getAltitudeFilter } from './elevation';

/** Gentler ground is level: it belongs to no climb or descent. */
const MIN_SLOPE_GRADE = 0.015;
/** A slope gains at least this much beyond `MIN_SLOPE_GRADE`, and losing as much ends it. */
const MIN_SLOPE_HEIGHT_M = 15;

type Score = (index: number) => number;

/** The shortest part of `range` over which `getScore` increases the most. */
export function findLargestRise(getScore: Score, range: IndexRange): IndexRange {
  const best = { startIdx: range.startIdx, endIdx: range.startIdx };
  let bestRise = 0;
  let lowIdx = range.startIdx;
  let low = Infinity;
  for (let i = range.startIdx; i <= range.endIdx; i++) {
    const score = getScore(i);
    if (score <= low) {
      low = score;
      lowIdx = i;
    } else if (score - low > bestRise) {
      bestRise = score - low;
      best.startIdx = lowIdx;
      best.endIdx = i;
    }
  }
  return best;
}

/** Lists the valley-to-peak ranges of `getScore`, ignoring reversals under `MIN_SLOPE_HEIGHT_M`. */
function findRises(getScore: Score, range: IndexRange): IndexRange[] {
  const rises: IndexRange[] = [];
  let current: IndexRange | null = null;
  let extremeIdx = range.startIdx;
  let extreme = getScore(extremeIdx);
  for (let i = range.startIdx + 1; i <= range.endIdx; i++) {
    const score = getScore(i);
    const isNewExtreme = current ? score > extreme : score <= extreme;
    if (!isNewExtreme) {
      if (Math.abs(score - extreme) < MIN_SLOPE_HEIGHT_M) continue;
      current = current ? null : { startIdx: extremeIdx, endIdx: i };
      if (current) rises.push(current);
    }
    if (current) current.endIdx = i;
    extreme = score;
    extremeIdx = i;
  }
  return rises;
}

/** Finds the climbs (`direction` 1) or descents (-1) within `range`, in order. */
export function findSlopes(measurement: Measurement, range: IndexRange, direction: 1 | -1): IndexRange[] {
  const { timeSec } = measurement.steps;
  const { distanceM } = measurement.movement;
  const { heightM, movingHeightM, runHeightM, pausedRiseM } = measurement.elevation;
  const smoothedM = direction > 0 ? movingHeightM : runHeightM;
  const slopes = findRises((i) => direction * smoothedM[i] - MIN_SLOPE_GRADE * distanceM[i], range);

  const { smoothingSec } = getAltitudeFilter(measurement.track.altitudeSource, measurement.sport);
  if (smoothingSec === 0) return slopes;
  // Smoothing displaces a slope's ends, so they are located again on the unsmoothed heights.
  const getScore: Score = (i) =>
    (direction > 0 ? heightM[i] : -heightM[i] - pausedRiseM[i]) - MIN_SLOPE_GRADE * distanceM[i];
  return slopes.map(({ startIdx, endIdx }) =>
    findLargestRise(getScore, {
      startIdx: findIndexAtLeast(timeSec, timeSec[startIdx] - smoothingSec, range),
      endIdx: findIndexAtLeast(timeSec, timeSec[endIdx] + smoothingSec, range),
    }),
  );
}
