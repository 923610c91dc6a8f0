import type { Sport } from '../api';
import { distanceM } from '../geo';
import { findIndexAtLeast, getChange, type IndexRange, type Measurement } from './columns';
import { findLargestRise } from './slopes';
import type { Segment, TrackPoint } from './types';

const SAMPLE_SEC = 5;
/** Path and speed are taken over strides of several samples, which hides position jitter. */
const STRIDE_SAMPLES = 15 / SAMPLE_SEC;
const WINDOW_SEC = 60;
const WINDOW_SAMPLES = WINDOW_SEC / SAMPLE_SEC;
const STRIDES_PER_WINDOW = WINDOW_SAMPLES / STRIDE_SAMPLES;

const MIN_ASCENT_MPS = 0.15;
const MIN_SPEED_MPS = 4 / 3.6;
/** Chord length over path length. */
const MIN_STRAIGHTNESS = 0.98;
/** Standard deviation over mean. */
const MAX_SPEED_VARIATION = 0.25;

/** Lifts stop midway, so a short break that loses little height is bridged. */
const MAX_BREAK_SAMPLES = 120 / SAMPLE_SEC;
const MAX_BREAK_DROP_M = 10;
const MIN_LIFT_SAMPLES = 90 / SAMPLE_SEC;
/** The ends of a lift rise at no less than this share of its mean rate. */
const MIN_END_ASCENT_SHARE = 0.1;

/** An e-bike can climb straight and steady at over 0.5 m/s, so a lift on a ride must sustain more. */
const MIN_RIDE_ASCENT_MPS = 0.7;
const RIDE_ASCENT_SEC = 120;
const MIN_WINDING_RIDE_MEAN_ASCENT_MPS = 0.6;
const MIN_STRAIGHT_RIDE_MEAN_ASCENT_MPS = 0.35;
/** A cable stays within this share of its length from the line between its stations. */
const MAX_LINE_DEVIATION = 0.06;
/** Roads and trails do not climb this far and this steeply in one line, which identifies a slow lift on a ride. */
const CABLE_ONLY_LINES = [
  { minRiseM: 100, minGrade: 0.22 },
  { minRiseM: 200, minGrade: 0.15 },
];

/** A section at one sample every `SAMPLE_SEC`, interpolated across gaps. */
interface Samples {
  eastM: Float64Array;
  northM: Float64Array;
  heightM: Float64Array;
}

/** Whether the gap between two points meets the lift rule. A gap is straight and steady by definition. */
export function isLiftGap(from: TrackPoint, to: TrackPoint, sport: Sport): boolean {
  if (from.ele === null || to.ele === null) return false;
  const gapSec = to.t - from.t;
  const minAscentMps = sport === 'ride' ? MIN_RIDE_ASCENT_MPS : MIN_ASCENT_MPS;
  return to.ele - from.ele >= minAscentMps * gapSec && distanceM(from, to) >= MIN_SPEED_MPS * gapSec;
}

function resampleSection({ steps, elevation }: Measurement, section: IndexRange): Samples {
  const { timeSec, eastM, northM } = steps;
  const { heightM } = elevation;
  const count = Math.floor(getChange(timeSec, section) / SAMPLE_SEC) + 1;
  const samples = { eastM: new Float64Array(count), northM: new Float64Array(count), heightM: new Float64Array(count) };
  let i = section.startIdx;
  for (let sampleIdx = 0; sampleIdx < count; sampleIdx++) {
    const time = timeSec[section.startIdx] + sampleIdx * SAMPLE_SEC;
    while (timeSec[i + 1] < time) i++;
    const fraction = (time - timeSec[i]) / (timeSec[i + 1] - timeSec[i]);
    samples.eastM[sampleIdx] = eastM[i] + fraction * (eastM[i + 1] - eastM[i]);
    samples.northM[sampleIdx] = northM[i] + fraction * (northM[i + 1] - northM[i]);
    samples.heightM[sampleIdx] = heightM[i] + fraction * (heightM[i + 1] - heightM[i]);
  }
  return samples;
}

const getChordM = ({ eastM, northM }: Samples, startIdx: number, endIdx: number) =>
  Math.hypot(eastM[endIdx] - eastM[startIdx], northM[endIdx] - northM[startIdx]);

/** Whether the window that starts at sample `startIdx` rises in a straight line at a steady speed. */
function isLiftWindow(samples: Samples, startIdx: number): boolean {
  const endIdx = startIdx + WINDOW_SAMPLES;
  if (samples.heightM[endIdx] - samples.heightM[startIdx] < MIN_ASCENT_MPS * WINDOW_SEC) return false;
  let pathM = 0;
  let squareSum = 0;
  for (let i = startIdx; i < endIdx; i += STRIDE_SAMPLES) {
    const strideM = getChordM(samples, i, i + STRIDE_SAMPLES);
    pathM += strideM;
    squareSum += strideM * strideM;
  }
  const meanM = pathM / STRIDES_PER_WINDOW;
  const variance = squareSum / STRIDES_PER_WINDOW - meanM * meanM;
  return (
    pathM >= MIN_SPEED_MPS * WINDOW_SEC &&
    variance <= (MAX_SPEED_VARIATION * meanM) ** 2 &&
    getChordM(samples, startIdx, endIdx) >= MIN_STRAIGHTNESS * pathM
  );
}

function canBridge({ heightM }: Samples, startIdx: number, endIdx: number): boolean {
  if (endIdx - startIdx > MAX_BREAK_SAMPLES) return false;
  for (let i = startIdx + 1; i <= endIdx; i++) {
    if (heightM[startIdx] - heightM[i] >= MAX_BREAK_DROP_M) return false;
  }
  return true;
}

function joinLiftWindows(samples: Samples): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (let startIdx = 0; startIdx + WINDOW_SAMPLES < samples.heightM.length; startIdx++) {
    if (!isLiftWindow(samples, startIdx)) continue;
    const previous = ranges.at(-1);
    if (previous && canBridge(samples, previous.endIdx, startIdx)) previous.endIdx = startIdx + WINDOW_SAMPLES;
    else ranges.push({ startIdx, endIdx: startIdx + WINDOW_SAMPLES });
  }
  return ranges.filter(({ startIdx, endIdx }) => endIdx - startIdx >= MIN_LIFT_SAMPLES);
}

/** Removes the queue, the approach and the exit, which the first and last windows can include. */
function trimToAscent({ steps, elevation }: Measurement, range: IndexRange): IndexRange {
  const { timeSec } = steps;
  const { heightM } = elevation;
  const minAscentMps = (MIN_END_ASCENT_SHARE * getChange(heightM, range)) / getChange(timeSec, range);
  return findLargestRise((i) => heightM[i] - minAscentMps * timeSec[i], range);
}

function containsFastWindow({ heightM }: Samples, { startIdx, endIdx }: IndexRange): boolean {
  const sampleCount = RIDE_ASCENT_SEC / SAMPLE_SEC;
  for (let i = startIdx; i + sampleCount <= endIdx; i++) {
    if (heightM[i + sampleCount] - heightM[i] >= MIN_RIDE_ASCENT_MPS * RIDE_ASCENT_SEC) return true;
  }
  return false;
}

/** The length of the line between the ends of `range`, and the farthest that any of its points lies from that line. */
function measureLine({ eastM, northM }: Measurement['steps'], range: IndexRange) {
  const [lineEastM, lineNorthM] = [getChange(eastM, range), getChange(northM, range)];
  const lengthM = Math.hypot(lineEastM, lineNorthM);
  let deviationM = 0;
  for (let i = range.startIdx + 1; i < range.endIdx; i++) {
    const crossProduct =
      (eastM[i] - eastM[range.startIdx]) * lineNorthM - (northM[i] - northM[range.startIdx]) * lineEastM;
    deviationM = Math.max(deviationM, Math.abs(crossProduct) / lengthM);
  }
  return { lengthM, deviationM };
}

/** A fast window alone can be a GPS altitude error in a pedaled climb, so the whole range must support it. */
function isLiftOnRide({ steps, movement, elevation }: Measurement, range: IndexRange, hasFastWindow: boolean): boolean {
  const riseM = getChange(elevation.heightM, range);
  const meanAscentMps = riseM / getChange(movement.movingSec, range);
  if (hasFastWindow && meanAscentMps >= MIN_WINDING_RIDE_MEAN_ASCENT_MPS) return true;
  if (meanAscentMps < MIN_STRAIGHT_RIDE_MEAN_ASCENT_MPS) return false;
  const { lengthM, deviationM } = measureLine(steps, range);
  const isSteep = CABLE_ONLY_LINES.some(({ minRiseM, minGrade }) => riseM >= minRiseM && riseM >= minGrade * lengthM);
  return deviationM <= MAX_LINE_DEVIATION * lengthM && (hasFastWindow || isSteep);
}

/** Finds the chairlifts, gondolas and tows in `section`. */
export function findCableLifts(measurement: Measurement, section: IndexRange): Segment[] {
  const { timeSec } = measurement.steps;
  if (getChange(timeSec, section) < WINDOW_SEC) return [];
  const samples = resampleSection(measurement, section);
  const getSampleSec = (sampleIdx: number) => timeSec[section.startIdx] + sampleIdx * SAMPLE_SEC;
  return joinLiftWindows(samples).flatMap((sampleRange) => {
    const range = trimToAscent(measurement, {
      startIdx: Math.max(
        section.startIdx,
        findIndexAtLeast(timeSec, getSampleSec(sampleRange.startIdx - 1) + 1, section) - 1,
      ),
      endIdx: findIndexAtLeast(timeSec, getSampleSec(sampleRange.endIdx + 1), section),
    });
    const isLift =
      measurement.sport !== 'ride' || isLiftOnRide(measurement, range, containsFastWindow(samples, sampleRange));
    return isLift ? [{ ...range, kind: 'lift' }] : [];
  });
}
