import { getChange, type IndexRange, type Measurement } from './columns';
import { findSlopes } from './slopes';
import type { Segment } from './types';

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
const MIN_LOADING_STOP_SEC = 120;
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

/** Whether any two minutes of the climb are both faster and steeper than a rider can pedal. */
function hasVehicleWindow({ steps, movement, elevation }: Measurement, climb: IndexRange): boolean {
  const { timeSec } = steps;
  const { distanceM } = movement;
  const { smoothHeightM } = elevation;
  let startIdx = climb.startIdx;
  for (let endIdx = startIdx + 1; endIdx <= climb.endIdx; endIdx++) {
    while (timeSec[endIdx] - timeSec[startIdx + 1] >= MIN_DURATION_SEC) startIdx++;
    const durationSec = timeSec[endIdx] - timeSec[startIdx];
    if (
      durationSec >= MIN_DURATION_SEC &&
      distanceM[endIdx] - distanceM[startIdx] > VEHICLE_SPEED_MPS * durationSec &&
      smoothHeightM[endIdx] - smoothHeightM[startIdx] >= MIN_VEHICLE_ASCENT_MPS * durationSec
    ) {
      return true;
    }
  }
  return false;
}

function trimToDriving({ steps, movement }: Measurement, { startIdx, endIdx }: IndexRange): IndexRange {
  const isDrivingStep = (i: number) =>
    movement.distanceM[i] - movement.distanceM[i - 1] >=
    MIN_DRIVING_SPEED_MPS * (steps.timeSec[i] - steps.timeSec[i - 1]);
  while (startIdx < endIdx && !isDrivingStep(startIdx + 1)) startIdx++;
  while (startIdx < endIdx && !isDrivingStep(endIdx)) endIdx--;
  return { startIdx, endIdx };
}

/** Finds the climbs in `section` that are too fast to be the rider's own work. */
export function findFastClimbs(measurement: Measurement, section: IndexRange): Segment[] {
  return findSlopes(measurement, section, 1)
    .flatMap((climb) => splitAtStops(measurement, climb))
    .filter((climb) => hasMotorizedAverage(measurement, climb) || hasVehicleWindow(measurement, climb))
    .map((climb) =>
      getGrade(measurement, climb) >= MIN_CABLE_GRADE
        ? { ...climb, kind: 'lift' }
        : { ...trimToDriving(measurement, climb), kind: 'shuttle' },
    );
}
