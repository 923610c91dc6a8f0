import type { TrackAnalysis } from '@bikeskilog/core/track';

/**
 * A replay position is a fractional index into a track's points. Replay time is moving time, so stops and pauses
 * have zero duration and are skipped.
 */
export type Timeline = Pick<TrackAnalysis, 'profile' | 'firstIdx' | 'lastIdx'>;

/** Grade is averaged over this distance, because the elevation difference between adjacent points is mostly noise. */
const GRADE_WINDOW_M = 60;

export interface ReplaySample {
  movingSec: number;
  distanceM: number;
  speedMps: number;
  /** Null for a track without elevation. */
  elevationM: number | null;
  /** Rise over run. Zero for a track without elevation. */
  grade: number;
}

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Linearly interpolates `column` at a fractional `index`. */
export function interpolateAt(column: Float64Array, index: number): number {
  const lowerIndex = Math.floor(index);
  const fraction = index - lowerIndex;
  return fraction === 0 ? column[index] : column[lowerIndex] + fraction * (column[lowerIndex + 1] - column[lowerIndex]);
}

/** Binary search for the fractional index at which the cumulative `column` passes `value`, within the kept range. */
function findIndexAtValue({ firstIdx, lastIdx }: Timeline, column: Float64Array, value: number): number {
  if (value >= column[lastIdx]) return lastIdx;
  if (value <= column[firstIdx]) return firstIdx;

  let low = firstIdx;
  let high = lastIdx;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (column[middle] <= value) low = middle;
    else high = middle;
  }
  return low + (value - column[low]) / (column[high] - column[low]);
}

export const findIndexAtTime = (timeline: Timeline, movingSec: number): number =>
  findIndexAtValue(timeline, timeline.profile.movingSec, movingSec);

export const findIndexAtDistance = (timeline: Timeline, distanceM: number): number =>
  findIndexAtValue(timeline, timeline.profile.distanceM, distanceM);

export const getDurationSec = ({ profile, lastIdx }: Timeline): number => profile.movingSec[lastIdx];

export const getLengthM = ({ profile, lastIdx }: Timeline): number => profile.distanceM[lastIdx];

export const hasMovement = (timeline: Timeline): boolean => getDurationSec(timeline) > 0 && getLengthM(timeline) > 0;

/** Returns the index that is `deltaSec` of moving time after `index`, or before it if `deltaSec` is negative. */
export const advanceIndex = (timeline: Timeline, index: number, deltaSec: number): number =>
  findIndexAtTime(timeline, interpolateAt(timeline.profile.movingSec, index) + deltaSec);

function getGrade(timeline: Timeline, elevations: Float64Array, distanceM: number): number {
  const startM = Math.max(0, distanceM - GRADE_WINDOW_M / 2);
  const endM = Math.min(getLengthM(timeline), distanceM + GRADE_WINDOW_M / 2);
  if (endM <= startM) return 0;
  const getElevation = (meters: number) => interpolateAt(elevations, findIndexAtDistance(timeline, meters));
  return (getElevation(endM) - getElevation(startM)) / (endM - startM);
}

export function sampleTimeline(timeline: Timeline, index: number): ReplaySample {
  const { profile } = timeline;
  const distanceM = interpolateAt(profile.distanceM, index);
  return {
    movingSec: interpolateAt(profile.movingSec, index),
    distanceM,
    speedMps: interpolateAt(profile.speedMps, index),
    elevationM: profile.eleM && interpolateAt(profile.eleM, index),
    grade: profile.eleM ? getGrade(timeline, profile.eleM, distanceM) : 0,
  };
}
