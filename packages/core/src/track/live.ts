import type { Sport } from '../api';
import { createTrackBuilder, REVISABLE_POINT_COUNT, type RawPoint } from './builder';
import { createColumns, findIndexAtLeast, type Measurement } from './columns';
import { getMeasuredTotals, LOOKAHEAD_SEC, updateMeasurement, type MeasuredTotals } from './measure';
import { getSpeedMps } from './speed';
import type { AltitudeSource, Track } from './types';

export interface LiveTotals extends MeasuredTotals {
  /** The speed at the latest point, or 0 at a standstill. */
  speedMps: number;
  isMoving: boolean;
}

export interface LiveTrack {
  /** Returns false for a point that is inaccurate, invalid, unreachable, repeated or out of order. */
  addPoint(point: RawPoint): boolean;
  /** Nothing accrues between the latest point and the next one. */
  addPause(): void;
  /** Equal to what `analyzeTrack` gives for `getTrack()`. Later points can revise the last 30 seconds. */
  getTotals(): LiveTotals;
  /** The track itself, which later points mutate. Null before the first point. */
  getTrack(): Track | null;
}

const INITIAL_CAPACITY = 256;
const ZERO_TOTALS: LiveTotals = {
  movingSec: 0,
  distanceM: 0,
  climbM: 0,
  descentM: 0,
  runs: 0,
  speedMps: 0,
  isMoving: false,
};

/** A track under recording. Each call has constant amortized cost, whatever the track's length. */
export function createLiveTrack(options: { sport: Sport; altitudeSource: AltitudeSource }): LiveTrack {
  const { track, addPoint, addPause } = createTrackBuilder(options.altitudeSource);
  const measurement: Measurement = { track, sport: options.sport, ...createColumns(INITIAL_CAPACITY) };
  /** The first index whose column values a later point can change. */
  let provisionalIdx = 0;
  let measuredPoint = track.points.at(-1);
  let totals = ZERO_TOTALS;

  function measureNewPoints(): LiveTotals {
    const lastIdx = track.points.length - 1;
    if (lastIdx >= measurement.steps.timeSec.length)
      Object.assign(measurement, createColumns(2 * lastIdx, measurement));
    updateMeasurement(measurement, provisionalIdx);

    const { timeSec } = measurement.steps;
    const finalRange = { startIdx: provisionalIdx, endIdx: Math.max(0, lastIdx - REVISABLE_POINT_COUNT) };
    provisionalIdx = findIndexAtLeast(timeSec, timeSec[finalRange.endIdx] - LOOKAHEAD_SEC, finalRange);

    const { movingSec } = measurement.movement;
    const isMoving = lastIdx > 0 && movingSec[lastIdx] > movingSec[lastIdx - 1];
    // Android reports a speed of 0 when it has measured none.
    const speedMps = isMoving ? track.points[lastIdx].speed || getSpeedMps(measurement, lastIdx) : 0;
    return { ...getMeasuredTotals(measurement), speedMps, isMoving };
  }

  function getTotals(): LiveTotals {
    if (measuredPoint !== track.points.at(-1)) totals = measureNewPoints();
    measuredPoint = track.points.at(-1);
    return totals;
  }

  return { addPoint, addPause, getTotals, getTrack: () => (track.points.length > 0 ? track : null) };
}
