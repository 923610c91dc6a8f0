import type { Measurement } from './columns';
import type { DeviceScale } from './deviceTotals';
import { getSpeedMps } from './speed';
import type { TrackPoint, TrackProfile } from './types';

/** Replaces each NaN by interpolation in time, or by the nearest value at either end. False when all are NaN. */
function fillMissingValues(values: Float64Array, points: readonly TrackPoint[]): boolean {
  let knownIdx = -1;
  for (let i = 0; i < values.length; i++) {
    if (Number.isNaN(values[i])) continue;
    if (knownIdx < 0) {
      values.fill(values[i], 0, i);
    } else if (i - knownIdx > 1) {
      const rate = (values[i] - values[knownIdx]) / (points[i].t - points[knownIdx].t);
      for (let j = knownIdx + 1; j < i; j++) values[j] = values[knownIdx] + rate * (points[j].t - points[knownIdx].t);
    }
    knownIdx = i;
  }
  if (knownIdx >= 0) values.fill(values[knownIdx], knownIdx);
  return knownIdx >= 0;
}

/** Filtered elevations for the measured points, and raw ones for the points that a trim removed. */
function createElevations(points: readonly TrackPoint[], kept: Measurement, firstIdx: number): Float64Array | null {
  const { readingIdx, heightM, smoothHeightM } = kept.elevation;
  const keptCount = kept.track.points.length;
  const eleM = new Float64Array(points.length);
  for (let i = 0; i < points.length; i++) {
    const ele = points[i].ele ?? NaN;
    const keptIdx = i - firstIdx;
    if (keptIdx < 0 || keptIdx >= keptCount) eleM[i] = ele;
    else eleM[i] = readingIdx[keptIdx] === keptIdx ? ele + (smoothHeightM[keptIdx] - heightM[keptIdx]) : NaN;
  }
  return fillMissingValues(eleM, points) ? eleM : null;
}

/** Builds the profile of all `points`, given the measurement of the `kept` ones, which start at `firstIdx`. */
export function createProfile(
  points: readonly TrackPoint[],
  kept: Measurement,
  firstIdx: number,
  scale: DeviceScale,
): TrackProfile {
  const keptCount = kept.track.points.length;

  function padRunningTotal(column: Float64Array, factor: number): Float64Array {
    const padded = new Float64Array(points.length);
    padded.set(factor === 1 ? column : column.map((value) => value * factor), firstIdx);
    return padded.fill(padded[firstIdx + keptCount - 1], firstIdx + keptCount);
  }

  const speedMps = new Float64Array(points.length);
  for (let i = 0; i < keptCount; i++) speedMps[firstIdx + i] = getSpeedMps(kept, i);
  return {
    distanceM: padRunningTotal(kept.movement.distanceM, scale.distance),
    movingSec: padRunningTotal(kept.movement.movingSec, 1),
    climbM: padRunningTotal(kept.climbTrend.riseM, scale.climb),
    speedMps,
    eleM: createElevations(points, kept, firstIdx),
  };
}
