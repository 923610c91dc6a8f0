import { findIndexAtLeast, getChange, type IndexRange, type Measurement } from './columns';
import { findLargestRise, findSlopes } from './slopes';
import type { Segment } from './types';

/** A climb includes its gentle approach: a road rider can pass the thresholds on its steepest part alone. */
const LEVEL_GRADE = 0.005;
const MIN_CLIMB_RISE_M = 60;
const MIN_CLIMB_GRADE = 0.03;
const MIN_DURATION_SEC = 120;
const MIN_MEAN_ASCENT_MPS = 2;
const VEHICLE_SPEED_MPS = 25 / 3.6;
/** A road rider passes 25 km/h on a shallow rise, but not at this rate of ascent. */
const MIN_VEHICLE_ASCENT_MPS = 0.5;
/** Slower movement at either end of a shuttle is the rider's own. */
const MIN_DRIVING_SPEED_MPS = 8 / 3.6;
/** A stop this long can be a pick-up or a drop-off, so the climbing on each side is judged separately. */
const MIN_LOADING_STOP_SEC = 150;
const MAX_LINK_SEC = 300;
const MAX_LINK_DROP_M = 40;
/** No road is this steep on average. */
const MIN_CABLE_GRADE = 0.18;

function splitAtStops({ steps, movement }: Measurement, climb: IndexRange): IndexRange[] {
  const parts: IndexRange[] = [];
  let part: IndexRange | undefined;
  for (let i = climb.startIdx + 1; i <= climb.endIdx; i++) {
    if (movement.movingSec[i] === movement.movingSec[i - 1]) continue;
    if (!part || steps.timeSec[i - 1] - steps.timeSec[part.endIdx] >= MIN_LOADING_STOP_SEC) {
      part = { startIdx: i - 1, endIdx: i };
      parts.push(part);
    }
    part.endIdx = i;
  }
  return parts;
}

const getGrade = ({ elevation, movement }: Measurement, range: IndexRange) =>
  getChange(elevation.heightM, range) / getChange(movement.distanceM, range);

/** Whether the climb as a whole averages at least 2 m/s of ascent or more than 25 km/h. */
function hasMotorizedAverage(measurement: Measurement, climb: IndexRange): boolean {
  const durationSec = getChange(measurement.steps.timeSec, climb);
  const riseM = getChange(measurement.elevation.heightM, climb);
  const lengthM = getChange(measurement.movement.distanceM, climb);
  // Whole meters, so that rounding in the stored points cannot move a value across a threshold.
  const [wholeRiseM, wholeLengthM] = [Math.round(riseM), Math.round(lengthM)];
  return (
    durationSec >= MIN_DURATION_SEC &&
    wholeRiseM >= MIN_CLIMB_RISE_M &&
    wholeRiseM / wholeLengthM >= MIN_CLIMB_GRADE &&
    (wholeRiseM / durationSec >= MIN_MEAN_ASCENT_MPS || wholeLengthM > Math.round(VEHICLE_SPEED_MPS * durationSec))
  );
}

/** A position error gives a window its speed in a few steps. A vehicle keeps at least half of it in every quarter. */
function hasSustainedSpeed({ steps, movement }: Measurement, window: IndexRange): boolean {
  const { timeSec } = steps;
  for (let startIdx = window.startIdx; startIdx < window.endIdx;) {
    const quarter = { startIdx, endIdx: findIndexAtLeast(timeSec, timeSec[startIdx] + MIN_DURATION_SEC / 4, window) };
    if (getChange(movement.distanceM, quarter) < (VEHICLE_SPEED_MPS / 2) * getChange(timeSec, quarter)) return false;
    startIdx = quarter.endIdx;
  }
  return true;
}

/** Whether any two minutes of the climb are both faster and steeper than a rider can pedal. */
function hasVehicleWindow(measurement: Measurement, climb: IndexRange): boolean {
  const { timeSec } = measurement.steps;
  const { distanceM } = measurement.movement;
  const { smoothHeightM } = measurement.elevation;
  let startIdx = climb.startIdx;
  for (let endIdx = startIdx + 1; endIdx <= climb.endIdx; endIdx++) {
    while (timeSec[endIdx] - timeSec[startIdx + 1] >= MIN_DURATION_SEC) startIdx++;
    const durationSec = timeSec[endIdx] - timeSec[startIdx];
    if (
      durationSec >= MIN_DURATION_SEC &&
      distanceM[endIdx] - distanceM[startIdx] > VEHICLE_SPEED_MPS * durationSec &&
      smoothHeightM[endIdx] - smoothHeightM[startIdx] >= MIN_VEHICLE_ASCENT_MPS * durationSec &&
      hasSustainedSpeed(measurement, { startIdx, endIdx })
    ) {
      return true;
    }
  }
  return false;
}

const trimToDriving = ({ steps, movement }: Measurement, climb: IndexRange) =>
  findLargestRise((i) => movement.distanceM[i] - MIN_DRIVING_SPEED_MPS * steps.timeSec[i], climb);

/** Whether `link`, which lies between two shuttle climbs, is a level stretch or a dip of the same road. */
function isRoadLink({ steps, elevation }: Measurement, link: IndexRange): boolean {
  if (getChange(steps.timeSec, link) > MAX_LINK_SEC) return false;
  const heightsM = elevation.smoothHeightM.subarray(link.startIdx, link.endIdx + 1);
  return heightsM.every((heightM) => heightsM[0] - heightM < MAX_LINK_DROP_M);
}

function joinShuttles(measurement: Measurement, segments: Segment[]): Segment[] {
  const joined: Segment[] = [];
  for (const segment of segments) {
    const previous = joined.at(-1);
    const continuesShuttle =
      previous?.kind === 'shuttle' &&
      segment.kind === 'shuttle' &&
      isRoadLink(measurement, { startIdx: previous.endIdx, endIdx: segment.startIdx });
    if (continuesShuttle) previous.endIdx = segment.endIdx;
    else joined.push(segment);
  }
  return joined;
}

/** Finds the climbs in `section` that are too fast to be the rider's own work. */
export function findFastClimbs(measurement: Measurement, section: IndexRange): Segment[] {
  // On snow, a gondola with a poor signal would meet the vehicle rule.
  const isRide = measurement.sport === 'ride';
  const segments = findSlopes(measurement, section, LEVEL_GRADE)
    .flatMap((climb) => splitAtStops(measurement, climb))
    .filter((climb) => hasMotorizedAverage(measurement, climb) || (isRide && hasVehicleWindow(measurement, climb)))
    .map((climb): Segment =>
      getGrade(measurement, climb) >= MIN_CABLE_GRADE
        ? { ...climb, kind: 'lift' }
        : { ...trimToDriving(measurement, climb), kind: 'shuttle' },
    );
  return joinShuttles(measurement, segments);
}
