import { lonStep, METERS_PER_DEGREE, RADIANS } from '../geo';
import { isLiftGap } from './cableLifts';
import type { IndexRange, Measurement } from './columns';

/** 180 km/h. A faster step is a position error. */
export const MAX_SPEED_MPS = 50;
/** A longer gap between two points is a pause, unless it is a lift. */
export const MAX_GAP_SEC = 15 * 60;

/** Fills the `steps` columns from `fromIdx`. Step i leads from point i - 1 to point i. */
export function measureSteps({ track, sport, steps }: Measurement, fromIdx: number): void {
  const { points, pauses } = track;
  const { timeSec, eastM, northM, pathM, timeSum, eastSum, northSum, sectionStartIdx } = steps;
  let nextPause = pauses.length;
  while (nextPause > 0 && pauses[nextPause - 1] >= Math.max(fromIdx, 1)) nextPause--;

  for (let i = Math.max(fromIdx, 1); i < points.length; i++) {
    const from = points[i - 1];
    const to = points[i];
    const stepSec = to.t - from.t;
    const stepEastM = lonStep(from.lon, to.lon) * METERS_PER_DEGREE * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
    const stepNorthM = (to.lat - from.lat) * METERS_PER_DEGREE;
    const stepM = Math.sqrt(stepEastM * stepEastM + stepNorthM * stepNorthM);

    const isStoredPause = nextPause < pauses.length && pauses[nextPause] === i;
    if (isStoredPause) nextPause++;
    const isPause =
      isStoredPause || stepM > MAX_SPEED_MPS * stepSec || (stepSec > MAX_GAP_SEC && !isLiftGap(from, to, sport));

    sectionStartIdx[i] = isPause ? i : sectionStartIdx[i - 1];
    timeSec[i] = timeSec[i - 1] + stepSec;
    eastM[i] = eastM[i - 1] + (isPause ? 0 : stepEastM);
    northM[i] = northM[i - 1] + (isPause ? 0 : stepNorthM);
    pathM[i] = pathM[i - 1] + (isPause ? 0 : stepM);
    timeSum[i] = timeSum[i - 1] + timeSec[i];
    eastSum[i] = eastSum[i - 1] + eastM[i];
    northSum[i] = northSum[i - 1] + northM[i];
  }
}

/** Lists the sections (the ranges between pauses) that end at or after `fromIdx`, in order. */
export function listSections({ track, steps }: Measurement, fromIdx = 0): IndexRange[] {
  const sections: IndexRange[] = [];
  for (let endIdx = track.points.length - 1; endIdx >= fromIdx;) {
    const startIdx = Math.trunc(steps.sectionStartIdx[endIdx]);
    sections.push({ startIdx, endIdx });
    endIdx = startIdx - 1;
  }
  return sections.reverse();
}
