import { findIndexAtLeast, getMean, type Columns, type IndexRange, type Measurement } from './columns';

/** Between the drift of a stationary receiver and a bike pushed at 2 km/h (0.56 m/s). */
const MIN_NET_SPEED_MPS = 0.35;
/** Net speed compares the mean positions of the windows before and after a step, which cancels jitter. */
const NET_WINDOW_SEC = 15;
/** A short window on each side of a step locates the start and end of a stop to the second. */
const STOP_WINDOW_SEC = 5;
const MAX_STOPPED_SPEED_MPS = 0.2;
/** Movement continues while the step speed is steady, because a hairpin has no net displacement. */
const MIN_STEADY_SPEED_MPS = 1.5;
const MAX_STEADY_SPEED_CHANGE = 0.25;

/** How far past a point `measureMovement` reads. At a section's edge, one window also takes the other's share. */
export const MOVEMENT_LOOKAHEAD_SEC = 2 * NET_WINDOW_SEC;

type Steps = Columns['steps'];

function getChordSpeedMps({ eastM, northM, timeSec }: Steps, startIdx: number, endIdx: number): number {
  const chordM = Math.hypot(eastM[endIdx] - eastM[startIdx], northM[endIdx] - northM[startIdx]);
  return chordM / (timeSec[endIdx] - timeSec[startIdx]);
}

/** Points are at least 1 s apart, so the points within `windowSec` of step `stepIdx` lie in this range. */
function getSearchRange(section: IndexRange, stepIdx: number, windowSec: number): IndexRange {
  return {
    startIdx: Math.max(section.startIdx, stepIdx - 1 - windowSec),
    endIdx: Math.min(section.endIdx, stepIdx + windowSec),
  };
}

/** The points of `range` from `startSec` to `endSec`, widened to include both ends of step `stepIdx`. */
function findWindow({ timeSec }: Steps, range: IndexRange, stepIdx: number, startSec: number, endSec: number) {
  const startIdx = findIndexAtLeast(timeSec, startSec, range);
  const endIdx = findIndexAtLeast(timeSec, endSec, range);
  return {
    startIdx: Math.min(startIdx, stepIdx - 1),
    endIdx: Math.max(timeSec[endIdx] > endSec ? endIdx - 1 : endIdx, stepIdx),
  };
}

function isStopped(steps: Steps, section: IndexRange, stepIdx: number): boolean {
  const range = getSearchRange(section, stepIdx, STOP_WINDOW_SEC);
  const startSec = steps.timeSec[stepIdx] - STOP_WINDOW_SEC;
  const endSec = steps.timeSec[stepIdx - 1] + STOP_WINDOW_SEC;
  const { startIdx, endIdx } = findWindow(steps, range, stepIdx, startSec, endSec);
  return (
    getChordSpeedMps(steps, startIdx, stepIdx) < MAX_STOPPED_SPEED_MPS ||
    getChordSpeedMps(steps, stepIdx - 1, endIdx) < MAX_STOPPED_SPEED_MPS
  );
}

function getNetSpeedMps(steps: Steps, section: IndexRange, stepIdx: number): number {
  const { timeSec, timeSum, eastSum, northSum } = steps;
  const range = getSearchRange(section, stepIdx, MOVEMENT_LOOKAHEAD_SEC);
  const startSec = Math.min(timeSec[stepIdx - 1] - NET_WINDOW_SEC, timeSec[section.endIdx] - MOVEMENT_LOOKAHEAD_SEC);
  const endSec = Math.max(timeSec[stepIdx] + NET_WINDOW_SEC, timeSec[section.startIdx] + MOVEMENT_LOOKAHEAD_SEC);
  const { startIdx, endIdx } = findWindow(steps, range, stepIdx, startSec, endSec);
  const getShift = (sums: Float64Array) => getMean(sums, stepIdx, endIdx) - getMean(sums, startIdx, stepIdx - 1);
  return Math.hypot(getShift(eastSum), getShift(northSum)) / getShift(timeSum);
}

/** Fills the `movement` columns of `section` from `fromIdx`. Distance accrues only while moving. */
export function measureMovement({ steps, movement }: Measurement, section: IndexRange, fromIdx: number): void {
  const { timeSec, pathM } = steps;
  const { movingSec, distanceM } = movement;

  function isMovingStep(i: number, stepSec: number, speedMps: number): boolean {
    if (i === section.startIdx) return false;
    if (stepSec > NET_WINDOW_SEC) return speedMps >= MIN_NET_SPEED_MPS;
    if (speedMps >= MIN_STEADY_SPEED_MPS && i >= 2) {
      const previousSpeedMps = (distanceM[i - 1] - distanceM[i - 2]) / (timeSec[i - 1] - timeSec[i - 2]);
      if (Math.abs(speedMps - previousSpeedMps) <= MAX_STEADY_SPEED_CHANGE * speedMps) return true;
    }
    return !isStopped(steps, section, i) && getNetSpeedMps(steps, section, i) >= MIN_NET_SPEED_MPS;
  }

  for (let i = Math.max(fromIdx, 1); i <= section.endIdx; i++) {
    const stepSec = timeSec[i] - timeSec[i - 1];
    const stepM = pathM[i] - pathM[i - 1];
    const isMoving = isMovingStep(i, stepSec, stepM / stepSec);
    movingSec[i] = movingSec[i - 1] + (isMoving ? stepSec : 0);
    distanceM[i] = distanceM[i - 1] + (isMoving ? stepM : 0);
  }
}
