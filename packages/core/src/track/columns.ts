import type { Sport } from '../api';
import type { Track } from './types';

/** Point indexes, both inclusive. */
export interface IndexRange {
  startIdx: number;
  endIdx: number;
}

function createColumn(capacity: number, previous?: Float64Array): Float64Array {
  const column = new Float64Array(capacity);
  if (previous) column.set(previous);
  return column;
}

function createColumnGroup<Name extends string>(
  names: readonly Name[],
  capacity: number,
  previous?: Record<Name, Float64Array>,
) {
  const entries = names.map((name) => [name, createColumn(capacity, previous?.[name])]);
  return Object.fromEntries(entries) as Record<Name, Float64Array>;
}

const STEP_COLUMNS = [
  // Time, position and path length relative to the first point. A step across a pause has no length.
  'timeSec',
  'eastM',
  'northM',
  'pathM',
  // Inclusive prefix sums, which give the mean over any window in constant time.
  'timeSum',
  'eastSum',
  'northSum',
  // The index of the first point after the latest pause.
  'sectionStartIdx',
] as const;

const MOVEMENT_COLUMNS = ['movingSec', 'distanceM'] as const;

const ELEVATION_COLUMNS = [
  // The index of the latest accepted altitude reading (-1 before the first), and the readings rejected since then.
  'readingIdx',
  'rejectedCount',
  // Elevation relative to the first reading, without spikes, recalibrations and changes across pauses.
  'heightM',
  'heightSum',
  'smoothHeightM',
  // `smoothHeightM`, held constant while the rider stands still.
  'movingHeightM',
  // The total rise across pauses, and `movingHeightM` plus that: a lift ridden while paused still ends a run.
  'pausedRiseM',
  'runHeightM',
] as const;

const TREND_COLUMNS = ['direction', 'highM', 'lowM', 'riseM', 'fallM', 'fallCount'] as const;

type ColumnGroup<Names extends readonly string[]> = Record<Names[number], Float64Array>;
export type TrendColumns = ColumnGroup<typeof TREND_COLUMNS>;

/** The complete state of the calculation at every point, so that it can resume from any index. */
export interface Columns {
  steps: ColumnGroup<typeof STEP_COLUMNS>;
  movement: ColumnGroup<typeof MOVEMENT_COLUMNS>;
  elevation: ColumnGroup<typeof ELEVATION_COLUMNS>;
  climbTrend: TrendColumns;
  runTrend: TrendColumns;
}

export const createTrendColumns = (capacity: number, previous?: TrendColumns): TrendColumns =>
  createColumnGroup(TREND_COLUMNS, capacity, previous);

/** Allocates columns for `capacity` points, starting with a copy of `previous`. */
export function createColumns(capacity: number, previous?: Columns): Columns {
  return {
    steps: createColumnGroup(STEP_COLUMNS, capacity, previous?.steps),
    movement: createColumnGroup(MOVEMENT_COLUMNS, capacity, previous?.movement),
    elevation: createColumnGroup(ELEVATION_COLUMNS, capacity, previous?.elevation),
    climbTrend: createTrendColumns(capacity, previous?.climbTrend),
    runTrend: createTrendColumns(capacity, previous?.runTrend),
  };
}

export interface Measurement extends Columns {
  track: Track;
  sport: Sport;
}

/** The mean of the values from `startIdx` to `endIdx`, given their inclusive prefix `sums`. */
export function getMean(sums: Float64Array, startIdx: number, endIdx: number): number {
  return (sums[endIdx] - (startIdx > 0 ? sums[startIdx - 1] : 0)) / (endIdx - startIdx + 1);
}

export const getChange = (column: Float64Array, { startIdx, endIdx }: IndexRange): number =>
  column[endIdx] - column[startIdx];

/** The first index in `range` at which the ascending `column` reaches `value`, or the range's end. */
export function findIndexAtLeast(column: Float64Array, value: number, { startIdx, endIdx }: IndexRange): number {
  while (startIdx < endIdx) {
    const middleIdx = (startIdx + endIdx) >>> 1;
    if (column[middleIdx] < value) startIdx = middleIdx + 1;
    else endIdx = middleIdx;
  }
  return startIdx;
}
