import type { Flip } from '../api';
import type { IndexRange, Measurement } from './columns';
import { findSlopes } from './slopes';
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
  const descents = selfPoweredRanges.flatMap((range) => findSlopes(measurement, range, -MIN_SLOPE_GRADE));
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
