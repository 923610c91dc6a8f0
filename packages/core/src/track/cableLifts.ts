import type { Sport } from '../api';
import { distanceM } from '../geo';
import { findIndexAtLeast, getChange, type IndexRange, type Measurement } from './columns';
import type { TrackPoint } from './types';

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

/** An e-bike can climb straight and steady at over 0.5 m/s, so a lift on a ride must sustain more. */
const MIN_RIDE_ASCENT_MPS = 0.7;
const RIDE_ASCENT_SEC = 120;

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

function exceedsPedaledAscent({ heightM }: Samples, { startIdx, endIdx }: IndexRange): boolean {
  const sampleCount = RIDE_ASCENT_SEC / SAMPLE_SEC;
  for (let i = startIdx; i + sampleCount <= endIdx; i++) {
    if (heightM[i + sampleCount] - heightM[i] >= MIN_RIDE_ASCENT_MPS * RIDE_ASCENT_SEC) return true;
  }
  return false;
}

/** Finds the chairlifts, gondolas and tows in `section`. A range can include up to a window of approach and exit. */
export function findCableLifts(measurement: Measurement, section: IndexRange): IndexRange[] {
  const { timeSec } = measurement.steps;
  if (getChange(timeSec, section) < WINDOW_SEC) return [];
  const samples = resampleSection(measurement, section);
  const getSampleSec = (sampleIdx: number) => timeSec[section.startIdx] + sampleIdx * SAMPLE_SEC;
  return joinLiftWindows(samples)
    .filter((range) => measurement.sport !== 'ride' || exceedsPedaledAscent(samples, range))
    .map(({ startIdx, endIdx }) => ({
      startIdx: Math.max(section.startIdx, findIndexAtLeast(timeSec, getSampleSec(startIdx - 1) + 1, section) - 1),
      endIdx: findIndexAtLeast(timeSec, getSampleSec(endIdx + 1), section),
    }));
}
