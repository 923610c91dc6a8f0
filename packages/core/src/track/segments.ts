import type { Flip } from '../api';
import type { IndexRange, Measurement } from './columns';
import { findLargestRise, findSlopes } from './slopes';
import { findTimeRange } from './trim';
import type { Segment, SegmentKind } from './types';
import { findUplifts } from './uplifts';

/** Gentler ground is level: it belongs to no climb or descent. */
const MIN_SLOPE_GRADE = 0.015;

const assignKind = (ranges: IndexRange[], kind: SegmentKind): Segment[] => ranges.map((range) => ({ ...range, kind }));

/** Flattens overlapping `layers` into consecutive segments. A later layer hides the earlier ones. */
function flattenLayers(layers: Segment[], lastIdx: number): Segment[] {
  const layerOfStep = new Int32Array(lastIdx + 1);
  layers.forEach(({ startIdx, endIdx }, layerIdx) => layerOfStep.fill(layerIdx, startIdx + 1, endIdx + 1));
  const segments: Segment[] = [];
  let startIdx = 0;
  for (let endIdx = Math.min(1, lastIdx); endIdx <= lastIdx; endIdx++) {
    if (endIdx < lastIdx && layerOfStep[endIdx + 1] === layerOfStep[endIdx]) continue;
    segments.push({ startIdx, endIdx, kind: layers[layerOfStep[endIdx]].kind });
    startIdx = endIdx;
  }
  return segments;
}

/** One range for each run that `runTrend` counts, from the start of its first slope to the end of its last. */
function findRuns(measurement: Measurement): IndexRange[] {
  const { direction } = measurement.runTrend;
  const { runHeightM } = measurement.elevation;
  const lastIdx = measurement.track.points.length - 1;
  const runs: IndexRange[] = [];
  let startIdx = 0;
  for (let endIdx = 1; endIdx <= lastIdx; endIdx++) {
    if (direction[endIdx] >= 0 || (endIdx < lastIdx && direction[endIdx + 1] < 0)) continue;
    const fall = findLargestRise((i) => -runHeightM[i], { startIdx, endIdx });
    const slopes = findSlopes(measurement, fall, -MIN_SLOPE_GRADE);
    runs.push({ startIdx: (slopes.at(0) ?? fall).startIdx, endIdx: (slopes.at(-1) ?? fall).endIdx });
    startIdx = endIdx + 1;
  }
  return runs;
}

/** Divides the whole track into segments. A climb and the level ground beside it are separate `pedaled` segments. */
export function findSegments(measurement: Measurement, flips: readonly Flip[]): Segment[] {
  const { points } = measurement.track;
  const lastIdx = points.length - 1;
  const uplifts = findUplifts(measurement);
  const selfPoweredRanges = [0, ...uplifts.map(({ endIdx }) => endIdx)].map((startIdx, upliftIdx) => ({
    startIdx,
    endIdx: uplifts[upliftIdx]?.startIdx ?? lastIdx,
  }));
  const climbs = selfPoweredRanges.flatMap((range) => findSlopes(measurement, range, MIN_SLOPE_GRADE));
  const descents =
    measurement.sport !== 'ride'
      ? findRuns(measurement)
      : selfPoweredRanges.flatMap((range) => findSlopes(measurement, range, -MIN_SLOPE_GRADE));
  const flipped = flips.flatMap((flip) => {
    const range = findTimeRange(points, flip);
    return range ? [{ ...range, kind: flip.kind }] : [];
  });
  const wholeTrack: Segment = { startIdx: 0, endIdx: lastIdx, kind: 'pedaled' };
  return flattenLayers(
    [wholeTrack, ...assignKind(climbs, 'pedaled'), ...assignKind(descents, 'descent'), ...uplifts, ...flipped],
    lastIdx,
  );
}
