import { distanceM, lonStep, METERS_PER_DEGREE, RADIANS, type LatLon } from '../geo';
import type { TrackPoint } from '../track';
import { findIndexAtLeast, type IndexRange } from '../track/columns';

export interface TrackLine {
  points: readonly TrackPoint[];
  /** The distance along the track at each point. */
  distances: Float64Array;
}

/** The point of one step that is closest to a position. Step `stepIdx` joins points `stepIdx` and `stepIdx + 1`. */
export interface StepProjection {
  stepIdx: number;
  /** 0 at the first point of the step, 1 at the second. */
  fraction: number;
  offsetM: number;
}

function projectOntoStep(points: readonly LatLon[], stepIdx: number, position: LatLon): StepProjection {
  const from = points[stepIdx];
  const to = points[stepIdx + 1];
  const lonScale = Math.cos(position.lat * RADIANS);
  const x = lonStep(position.lon, from.lon) * lonScale;
  const y = from.lat - position.lat;
  const dx = lonStep(from.lon, to.lon) * lonScale;
  const dy = to.lat - from.lat;
  const squaredLength = dx * dx + dy * dy;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, -(x * dx + y * dy) / squaredLength));
  const offsetM = Math.sqrt((x + fraction * dx) ** 2 + (y + fraction * dy) ** 2) * METERS_PER_DEGREE;
  return { stepIdx, fraction, offsetM };
}

/** Returns the steps of `range` that come within `radiusM` of `position`, in ascending order. */
export function findNearbySteps(
  { points, distances }: TrackLine,
  { startIdx, endIdx }: IndexRange,
  position: LatLon,
  radiusM: number,
): StepProjection[] {
  const projections: StepProjection[] = [];
  for (let pointIdx = startIdx; pointIdx < endIdx;) {
    // The track needs at least `clearanceM` to reach the radius, so the steps before that are skipped.
    const clearanceM = distanceM(points[pointIdx], position) - radiusM;
    const nextIdx = pointIdx + 1;
    pointIdx =
      clearanceM > 0
        ? findIndexAtLeast(distances, distances[pointIdx] + clearanceM, { startIdx: nextIdx, endIdx })
        : nextIdx;
    const projection = projectOntoStep(points, pointIdx - 1, position);
    if (projection.offsetM <= radiusM) projections.push(projection);
  }
  return projections;
}
