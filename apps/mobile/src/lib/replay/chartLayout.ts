import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { formatNumber, type Formatter } from '@bikeskilog/core/format';
import { isUplift, type Segment, type TrackAnalysis } from '@bikeskilog/core/track';
import { findIndexAtDistance, getLengthM, interpolateAt } from './timeline';

/** The smallest range of the elevation axis, so that a flat ride looks flat. */
const MIN_ELEVATION_RANGE_M = 50;
/** The approximate spacing of distance ticks, in points. */
const X_TICK_SPACING = 70;
const Y_TICK_COUNT = 3;
/** Space above the highest value for the cursor's dot, in points. */
const TOP_INSET = 8;
/** Space under the lowest elevation, as a fraction of the elevation range. */
const BOTTOM_MARGIN_FRACTION = 0.08;

export interface ChartTick {
  position: number;
  label: string;
}

export interface ChartPaths {
  line: string;
  area: string;
}

/** Geometry of a profile over distance. Coordinates are in points from the top left corner of the plot. */
export interface ChartLayout {
  width: number;
  height: number;
  unassisted: ChartPaths;
  uplift: ChartPaths;
  xTicks: ChartTick[];
  yTicks: ChartTick[];
  getX(index: number): number;
  getY(index: number): number;
  getIndex(x: number): number;
}

/** The plotted column is elevation, or speed for a track without elevation. `unitSize` is one `unit` in SI units. */
function getSeries({ profile }: TrackAnalysis, system: Formatter['system']) {
  return profile.eleM
    ? { column: profile.eleM, unit: system.short, unitSize: system.shortM }
    : { column: profile.speedMps, unit: system.speed, unitSize: system.longM / 3600 };
}

function getElevationDomain(minM: number, maxM: number): [number, number] {
  const rangeM = Math.max(maxM - minM, MIN_ELEVATION_RANGE_M);
  return [minM - rangeM * BOTTOM_MARGIN_FRACTION, minM + rangeM];
}

/** Builds about `count` ticks at round values, and at least two. Only the last one names the `unit`. */
function buildTicks(scale: ScaleLinear<number, number>, count: number, unit: string): ChartTick[] {
  const values = scale.ticks(scale.ticks(count).length < 2 ? count + 1 : count);
  return values.map((value, index) => {
    const text = Number.isInteger(value) ? formatNumber(value) : String(value);
    return { position: scale(value), label: index === values.length - 1 ? `${text} ${unit}` : text };
  });
}

/** Samples the profile once for each point of `width` and at each segment boundary, whatever the track's length. */
export function buildChartLayout(
  analysis: TrackAnalysis,
  system: Formatter['system'],
  width: number,
  height: number,
): ChartLayout {
  const { column, unit, unitSize } = getSeries(analysis, system);
  const xScale = scaleLinear([0, getLengthM(analysis) / system.longM], [0, width]);
  const getX = (index: number) => xScale(interpolateAt(analysis.profile.distanceM, index) / system.longM);
  const getIndex = (x: number) => findIndexAtDistance(analysis, (x / width) * getLengthM(analysis));

  function getSampleIndexes({ startIdx, endIdx }: Segment): number[] {
    const indexes = [startIdx];
    const endX = getX(endIdx);
    for (let x = Math.floor(getX(startIdx)) + 1; x < endX; x++) indexes.push(getIndex(x));
    return [...indexes, endIdx];
  }
  const upliftSamples = analysis.segments.filter(({ kind }) => isUplift(kind)).map(getSampleIndexes);
  const unassistedSamples = analysis.segments.filter(({ kind }) => !isUplift(kind)).map(getSampleIndexes);

  const values = [...upliftSamples, ...unassistedSamples].flat().map((index) => interpolateAt(column, index));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const [bottom, top] = analysis.profile.eleM ? getElevationDomain(min, max) : [0, max];
  const yScale = scaleLinear([bottom / unitSize, top / unitSize], [height, TOP_INSET]).clamp(true);
  const getY = (index: number) => yScale(interpolateAt(column, index) / unitSize);

  const buildLine = line(getX, getY).digits(1);
  const buildArea = area(getX, height, getY).digits(1);
  const buildPaths = (samples: number[][]): ChartPaths => ({
    line: samples.map((indexes) => buildLine(indexes)).join(''),
    area: samples.map((indexes) => buildArea(indexes)).join(''),
  });

  return {
    width,
    height,
    unassisted: buildPaths(unassistedSamples),
    uplift: buildPaths(upliftSamples),
    xTicks: buildTicks(xScale, width / X_TICK_SPACING, system.long),
    yTicks: buildTicks(yScale, Y_TICK_COUNT, unit),
    getX,
    getY,
    getIndex,
  };
}
