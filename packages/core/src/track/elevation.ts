import type { Sport } from '../api';
import { getMean, type IndexRange, type Measurement } from './columns';
import type { AltitudeSource } from './types';

export interface AltitudeFilter {
  /** The jump between two readings that sensor noise explains. */
  noiseM: number;
  /** Half the width of the centered mean. */
  smoothingSec: number;
  /** A change of direction counts only after this height. */
  reversalM: number;
}

const BAROMETER_FILTER: AltitudeFilter = { noiseM: 8, smoothingSec: 0, reversalM: 3.5 };
const GPS_RIDE_FILTER: AltitudeFilter = { noiseM: 30, smoothingSec: 30, reversalM: 10 };
/** Lifts and runs meet at sharp peaks, which a wide mean would cut off. */
const GPS_SNOW_FILTER: AltitudeFilter = { ...GPS_RIDE_FILTER, smoothingSec: 10 };

/** How far past a point `measureElevation` reads. */
export const ELEVATION_LOOKAHEAD_SEC = GPS_RIDE_FILTER.smoothingSec;

const MAX_GRADE = 0.7;
const MAX_STATIONARY_ASCENT_MPS = 1;
/** An impossible jump that lasts for more readings is a recalibration and not a spike. */
const MAX_SPIKE_READINGS = 3;

export function getAltitudeFilter(altitudeSource: AltitudeSource, sport: Sport): AltitudeFilter {
  if (altitudeSource === 'barometer') return BAROMETER_FILTER;
  return sport === 'ride' ? GPS_RIDE_FILTER : GPS_SNOW_FILTER;
}

/** Fills `heightM` by summing the plausible changes between readings. A point without one keeps the last height. */
function filterReadings(measurement: Measurement, section: IndexRange, fromIdx: number, noiseM: number): void {
  const { points } = measurement.track;
  const { timeSec, pathM } = measurement.steps;
  const { readingIdx, rejectedCount, heightM, heightSum, pausedRiseM } = measurement.elevation;
  const isResumed = fromIdx > 0;
  let lastIdx = isResumed ? Math.trunc(readingIdx[fromIdx - 1]) : -1;
  let rejected = isResumed ? rejectedCount[fromIdx - 1] : 0;
  let height = isResumed ? heightM[fromIdx - 1] : 0;
  let sum = isResumed ? heightSum[fromIdx - 1] : 0;
  let pausedRise = isResumed ? pausedRiseM[fromIdx - 1] : 0;

  function isPlausible(i: number, ele: number, changeM: number): boolean {
    const continuesSpike = rejected > 0 && Math.abs(ele - (points[i - 1].ele ?? Infinity)) < Math.abs(changeM);
    const terrainM =
      MAX_GRADE * (pathM[i] - pathM[lastIdx]) + MAX_STATIONARY_ASCENT_MPS * (timeSec[i] - timeSec[lastIdx]);
    return !continuesSpike && Math.abs(changeM) <= noiseM + terrainM;
  }

  for (let i = fromIdx; i <= section.endIdx; i++) {
    const { ele } = points[i];
    if (ele !== null) {
      const changeM = lastIdx < 0 ? 0 : ele - points[lastIdx].ele!;
      let isSpike = false;
      if (lastIdx < section.startIdx) pausedRise += Math.max(0, changeM);
      else if (isPlausible(i, ele, changeM)) height += changeM;
      else isSpike = rejected < MAX_SPIKE_READINGS;
      rejected = isSpike ? rejected + 1 : 0;
      if (!isSpike) lastIdx = i;
    }
    sum += height;
    readingIdx[i] = lastIdx;
    rejectedCount[i] = rejected;
    heightM[i] = height;
    heightSum[i] = sum;
    pausedRiseM[i] = pausedRise;
  }
}

/** Fills `smoothHeightM`. The window narrows on both sides at a section's edge, so a steady climb keeps its height. */
function smoothHeights(measurement: Measurement, section: IndexRange, fromIdx: number, smoothingSec: number): void {
  const { timeSec } = measurement.steps;
  const { heightM, heightSum, smoothHeightM } = measurement.elevation;
  if (smoothingSec === 0) {
    smoothHeightM.set(heightM.subarray(fromIdx, section.endIdx + 1), fromIdx);
    return;
  }
  const sectionStartSec = timeSec[section.startIdx];
  const sectionEndSec = timeSec[section.endIdx];
  let startIdx = Math.max(section.startIdx, fromIdx - smoothingSec);
  let endIdx = fromIdx;
  for (let i = fromIdx; i <= section.endIdx; i++) {
    const time = timeSec[i];
    const halfWidthSec = Math.min(smoothingSec, time - sectionStartSec, sectionEndSec - time);
    while (timeSec[startIdx] < time - halfWidthSec) startIdx++;
    while (endIdx < section.endIdx && timeSec[endIdx + 1] <= time + halfWidthSec) endIdx++;
    smoothHeightM[i] = getMean(heightSum, startIdx, endIdx);
  }
}

/** Fills the `elevation` columns of `section` from `fromIdx`. It needs the section's `movement` columns. */
export function measureElevation(measurement: Measurement, section: IndexRange, fromIdx: number): void {
  const { noiseM, smoothingSec } = getAltitudeFilter(measurement.track.altitudeSource, measurement.sport);
  filterReadings(measurement, section, fromIdx, noiseM);
  smoothHeights(measurement, section, fromIdx, smoothingSec);

  const { movingSec } = measurement.movement;
  const { smoothHeightM, movingHeightM, pausedRiseM, runHeightM } = measurement.elevation;
  for (let i = Math.max(fromIdx, 1); i <= section.endIdx; i++) {
    movingHeightM[i] = movingSec[i] > movingSec[i - 1] ? smoothHeightM[i] : movingHeightM[i - 1];
    runHeightM[i] = movingHeightM[i] + pausedRiseM[i];
  }
}
