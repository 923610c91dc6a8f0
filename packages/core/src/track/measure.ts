import type { ActivityTotals, Sport } from '../api';
import { createColumns, type Measurement } from './columns';
import { UNIT_SCALE } from './deviceTotals';
import { ELEVATION_LOOKAHEAD_SEC, getAltitudeFilter, measureElevation } from './elevation';
import { measureMovement, MOVEMENT_LOOKAHEAD_SEC } from './movement';
import { listSections, measureSteps } from './steps';
import { measureTrend } from './trend';
import type { Track } from './types';

/** A point's column values depend on no point that is more than this much later. */
export const LOOKAHEAD_SEC = Math.max(MOVEMENT_LOOKAHEAD_SEC, ELEVATION_LOOKAHEAD_SEC);
/** A run on snow drops at least this far, and a rise of the same height ends it. */
const MIN_RUN_DROP_M = 25;

export type MeasuredTotals = Pick<ActivityTotals, 'movingSec' | 'distanceM' | 'climbM' | 'descentM' | 'runs'>;

/** The one calculation behind the live screen, Save and imports. It refills every column from `fromIdx` to the end. */
export function updateMeasurement(measurement: Measurement, fromIdx: number): void {
  const { track, sport, elevation, climbTrend, runTrend } = measurement;
  measureSteps(measurement, fromIdx);
  for (const section of listSections(measurement, fromIdx)) {
    measureMovement(measurement, section, Math.max(fromIdx, section.startIdx));
    measureElevation(measurement, section, Math.max(fromIdx, section.startIdx));
  }
  const range = { startIdx: fromIdx, endIdx: track.points.length - 1 };
  measureTrend(elevation.movingHeightM, getAltitudeFilter(track.altitudeSource, sport).reversalM, climbTrend, range);
  if (sport !== 'ride') measureTrend(elevation.runHeightM, MIN_RUN_DROP_M, runTrend, range);
}

export function createMeasurement(track: Track, sport: Sport): Measurement {
  const measurement = { track, sport, ...createColumns(track.points.length) };
  updateMeasurement(measurement, 0);
  return measurement;
}

/** The totals at the last point, in whole seconds and meters. */
export function getMeasuredTotals(
  { track, movement, climbTrend, runTrend }: Measurement,
  scale = UNIT_SCALE,
): MeasuredTotals {
  const lastIdx = track.points.length - 1;
  const riseM = climbTrend.riseM[lastIdx];
  const fallM = climbTrend.fallM[lastIdx];
  return {
    movingSec: movement.movingSec[lastIdx],
    distanceM: Math.round(movement.distanceM[lastIdx] * scale.distance),
    climbM: Math.round(riseM * scale.climb),
    // Height that is both gained and lost takes the same scale, so a loop's descent still equals its climb.
    descentM: Math.round(fallM + (scale.climb - 1) * Math.min(riseM, fallM)),
    runs: runTrend.fallCount[lastIdx],
  };
}
