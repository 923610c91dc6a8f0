import { findCableLifts } from './cableLifts';
import { getChange, type IndexRange, type Measurement } from './columns';
import { findFastClimbs } from './fastClimbs';
import { listSections } from './steps';
import type { Segment, SegmentKind } from './types';

/** A cadence reading says nothing about a longer gap before it. */
const MAX_CADENCE_STEP_SEC = 30;

export const isUplift = (kind: SegmentKind): kind is 'lift' | 'shuttle' => kind === 'lift' || kind === 'shuttle';

/** Whether cadence is above zero for most of `range`. Sensors log zeros on lifts. */
function isMostlyPedaled({ track, steps }: Measurement, range: IndexRange): boolean {
  let pedalingSec = 0;
  for (let i = range.startIdx + 1; i <= range.endIdx; i++) {
    if (track.points[i].cadence) pedalingSec += Math.min(steps.timeSec[i] - steps.timeSec[i - 1], MAX_CADENCE_STEP_SEC);
  }
  return pedalingSec > getChange(steps.timeSec, range) / 2;
}

/** Joins overlapping segments. A straight road also meets the cable rule, so `shuttle` takes precedence. */
function mergeOverlaps(segments: Segment[]): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments.sort((a, b) => a.startIdx - b.startIdx)) {
    const previous = merged.at(-1);
    if (previous && segment.startIdx < previous.endIdx) {
      previous.endIdx = Math.max(previous.endIdx, segment.endIdx);
      if (segment.kind === 'shuttle') previous.kind = 'shuttle';
    } else {
      merged.push(segment);
    }
  }
  return merged;
}

/** Finds every lift and shuttle, in order and without overlaps. None crosses a pause. */
export function findUplifts(measurement: Measurement): Segment[] {
  const candidates = listSections(measurement).flatMap((section) => [
    ...findCableLifts(measurement, section),
    ...findFastClimbs(measurement, section),
  ]);
  return mergeOverlaps(
    candidates.filter((segment) => segment.endIdx > segment.startIdx && !isMostlyPedaled(measurement, segment)),
  );
}
