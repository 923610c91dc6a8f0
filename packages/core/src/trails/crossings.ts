import { distanceM, lonStep, RADIANS, type LatLon } from '../geo';
import type { IndexRange } from '../track/columns';
import { MATCH_RADIUS_M } from './geometry';
import { findNearbySteps, type TrackLine } from './proximity';

/** A visit to a trail's endpoint lasts until the track leaves this radius, so jitter cannot split it in two. */
export const VISIT_RADIUS_M = 40;
/** Approaching an endpoint more slowly than this is waiting. Pushing a bike is about twice as fast. */
const MIN_APPROACH_MPS = 0.3;
/** A trail's direction at an endpoint is measured over at least this distance. */
const BEARING_RADIUS_M = 10;

type Endpoint = 'start' | 'end';

/** The moment at which a track passes an endpoint of a trail. */
export interface Crossing {
  stepIdx: number;
  /** Seconds since 1970, interpolated within the step. */
  timeSec: number;
  /** The distance along the track. */
  trackM: number;
  /** The distance from the endpoint. */
  offsetM: number;
}

/** Radians clockwise from north. */
const getBearing = (from: LatLon, to: LatLon) =>
  Math.atan2(lonStep(from.lon, to.lon) * Math.cos(from.lat * RADIANS), to.lat - from.lat);

/** Returns the position of one endpoint of `line`, and the direction of travel there. */
function locateEndpoint(line: readonly LatLon[], endpoint: Endpoint) {
  const position = endpoint === 'start' ? line[0] : line[line.length - 1];
  const isOutsideRadius = (vertex: LatLon) => distanceM(vertex, position) > BEARING_RADIUS_M;
  const bearing =
    endpoint === 'start'
      ? getBearing(position, line.find(isOutsideRadius) ?? position)
      : getBearing(line.findLast(isOutsideRadius) ?? position, position);
  return { position, bearing };
}

/**
 * Returns one crossing for each visit to `endpoint` of `line`: the closest approach, with waiting and turning around
 * left outside the trail. So the start is crossed when the rider last leaves it, and the end on first reaching it.
 */
export function findCrossings(
  track: TrackLine,
  range: IndexRange,
  line: readonly LatLon[],
  endpoint: Endpoint,
): Crossing[] {
  const { points, distances } = track;
  const { position, bearing } = locateEndpoint(line, endpoint);
  const isBackward = (stepIdx: number) => Math.cos(getBearing(points[stepIdx], points[stepIdx + 1]) - bearing) < 0;
  const timeWeight = endpoint === 'start' ? -MIN_APPROACH_MPS : MIN_APPROACH_MPS;
  const getCost = ({ stepIdx, offsetM, timeSec }: Crossing) =>
    offsetM + timeWeight * timeSec + (isBackward(stepIdx) ? MATCH_RADIUS_M : 0);

  const bestByVisit = new Map<number, Crossing>();
  let visitNumber = 0;
  let previousStepIdx = -Infinity;
  for (const { stepIdx, fraction, offsetM } of findNearbySteps(track, range, position, VISIT_RADIUS_M)) {
    if (stepIdx > previousStepIdx + 1) visitNumber++;
    previousStepIdx = stepIdx;
    if (offsetM > MATCH_RADIUS_M) continue;
    const crossing = {
      stepIdx,
      timeSec: points[stepIdx].t + fraction * (points[stepIdx + 1].t - points[stepIdx].t),
      trackM: distances[stepIdx] + fraction * (distances[stepIdx + 1] - distances[stepIdx]),
      offsetM,
    };
    const best = bestByVisit.get(visitNumber);
    if (!best || getCost(crossing) < getCost(best)) bestByVisit.set(visitNumber, crossing);
  }
  return [...bestByVisit.values()];
}
