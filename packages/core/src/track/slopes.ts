import { findIndexAtLeast, type IndexRange, type Measurement } from './columns';
import { getAltitudeFilter } from './elevation';

/** A slope gains at least this much beyond its minimum grade, and losing as much ends it. */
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

/** Finds the climbs in `range` that are steeper than `grade`, or the descents when `grade` is negative. */
export function findSlopes(measurement: Measurement, range: IndexRange, grade: number): IndexRange[] {
  const direction = Math.sign(grade);
  const minGrade = Math.abs(grade);
  const { timeSec } = measurement.steps;
  const { distanceM } = measurement.movement;
  const { heightM, movingHeightM, runHeightM, pausedRiseM } = measurement.elevation;
  const smoothedM = direction > 0 ? movingHeightM : runHeightM;
  const slopes = findRises((i) => direction * smoothedM[i] - minGrade * distanceM[i], range);

  const { smoothingSec } = getAltitudeFilter(measurement.track.altitudeSource, measurement.sport);
  if (smoothingSec === 0) return slopes;
  // Smoothing displaces a slope's ends, so they are located again on the unsmoothed heights.
  const getScore: Score = (i) => (direction > 0 ? heightM[i] : -heightM[i] - pausedRiseM[i]) - minGrade * distanceM[i];
  return slopes.map(({ startIdx, endIdx }) =>
    findLargestRise(getScore, {
      startIdx: findIndexAtLeast(timeSec, timeSec[startIdx] - smoothingSec, range),
      endIdx: findIndexAtLeast(timeSec, timeSec[endIdx] + smoothingSec, range),
    }),
  );
}
