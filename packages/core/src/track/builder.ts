import { distanceM } from '../geo';
import { MAX_TRACK_PAUSES, MAX_TRACK_POINTS, quantizePoint } from './point';
import { MAX_SPEED_MPS } from './steps';
import type { AltitudeSource, Track, TrackPoint } from './types';

/** A point as a receiver or a file gives it: `t` may have a fraction, and any field may be invalid. */
export interface RawPoint extends TrackPoint {
  /** The radius of horizontal uncertainty, where the receiver reports one. */
  accuracyM?: number | null;
}

export const MAX_FIX_ACCURACY_M = 50;
/** Adding a point can remove outliers from this many trailing points. Earlier points never change. */
export const REVISABLE_POINT_COUNT = 10;
const MIN_SPIKE_SPEED_MPS = 15;

export interface TrackBuilder {
  /** Mutated in place. It has no points until one is accepted. */
  readonly track: Track;
  /** Returns whether the point was appended. */
  addPoint(raw: RawPoint): boolean;
  addPause(): void;
}

const getStepSpeedMps = (from: TrackPoint, to: TrackPoint) => distanceM(from, to) / (to.t - from.t);
const isReachable = (from: TrackPoint, to: TrackPoint) => getStepSpeedMps(from, to) <= MAX_SPEED_MPS;

/** Whether `point` lies far to one side of both neighbors, at speeds at which no rider can reverse. */
function isSpike(before: TrackPoint, point: TrackPoint, after: TrackPoint): boolean {
  return (
    getStepSpeedMps(point, after) > MIN_SPIKE_SPEED_MPS &&
    getStepSpeedMps(before, point) > MIN_SPIKE_SPEED_MPS &&
    2 * distanceM(before, after) < Math.min(distanceM(before, point), distanceM(point, after))
  );
}

/** Filters raw points into a valid track. Every source uses it, so all follow the same rules. */
export function createTrackBuilder(altitudeSource: AltitudeSource): TrackBuilder {
  const track: Track = { points: [], pauses: [], altitudeSource };
  const { points, pauses } = track;
  /** The index of the first point after the latest pause. */
  let sectionStartIdx = 0;
  /** Consecutive points that are reachable from each other, but not from the end of the track. */
  let outliers: TrackPoint[] = [];

  function appendPoint(point: TrackPoint): void {
    const count = points.length;
    if (count - sectionStartIdx >= 2 && isSpike(points[count - 2], points[count - 1], point)) points.pop();
    const followsPause = count === sectionStartIdx && count > (pauses.at(-1) ?? 0);
    // Past the limit a pause is stored as a gap, which the analysis judges by its displacement.
    if (followsPause && pauses.length < MAX_TRACK_PAUSES) pauses.push(count);
    points.push(point);
  }

  /** Outliers that outnumber a short section replace it. After a longer section they start a new one. */
  function addOutlier(point: TrackPoint): boolean {
    const previous = outliers.at(-1);
    if (previous && point.t <= previous.t) return false;
    if (previous && !isReachable(previous, point)) outliers = [];
    outliers.push(point);

    const sectionLength = points.length - sectionStartIdx;
    if (outliers.length <= Math.min(sectionLength, REVISABLE_POINT_COUNT)) return false;
    if (sectionLength <= REVISABLE_POINT_COUNT) points.length = sectionStartIdx;
    sectionStartIdx = points.length;
    outliers.splice(0).forEach(appendPoint);
    return true;
  }

  function addPoint(raw: RawPoint): boolean {
    if ((raw.accuracyM ?? 0) > MAX_FIX_ACCURACY_M || points.length + outliers.length >= MAX_TRACK_POINTS) return false;
    const point = quantizePoint(raw);
    const last = points.at(-1);
    if (!point || (last && point.t <= last.t)) return false;
    if (last && points.length > sectionStartIdx && !isReachable(last, point)) return addOutlier(point);
    if (outliers.length > 0) outliers = [];
    appendPoint(point);
    return true;
  }

  function addPause(): void {
    sectionStartIdx = points.length;
    outliers = [];
  }

  return { track, addPoint, addPause };
}

/** Builds a track from raw points in any order, with a pause between groups. Returns null when no point is valid. */
export function buildTrack(
  pointGroups: readonly (readonly RawPoint[])[],
  altitudeSource: AltitudeSource,
): Track | null {
  const sortedGroups = pointGroups
    .map((group) => group.filter(({ t }) => Number.isFinite(t)).sort((a, b) => a.t - b.t))
    .filter((group) => group.length > 0)
    .sort((a, b) => a[0].t - b[0].t);
  const builder = createTrackBuilder(altitudeSource);
  for (const group of sortedGroups) {
    builder.addPause();
    for (const point of group) builder.addPoint(point);
  }
  return builder.track.points.length > 0 ? builder.track : null;
}
