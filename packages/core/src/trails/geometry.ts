import { RuleError } from '../activity';
import type { Trail, TrailInput } from '../api';
import { distanceM, encodePolyline, lonStep, type LatLon } from '../geo';
import { isUplift, type Segment, type Track } from '../track';

/** A track matches a trail where it is within this distance of it. */
export const MATCH_RADIUS_M = 25;
/** On a shorter trail, the match radius at the two ends would cover most of the length. */
export const MIN_TRAIL_LENGTH_M = 100;
export const MAX_TRAIL_LENGTH_M = 200_000;
/** Larger than the GPS jitter at a standstill, which would otherwise add length to a trail. */
const MIN_VERTEX_SPACING_M = 8;

export type TrailGeometry = Pick<Trail, 'polyline' | 'lengthM'>;

/** Returns the distance along `line` at each of its points. */
export function accumulateDistances(line: readonly LatLon[]): Float64Array {
  const distances = new Float64Array(line.length);
  for (let index = 1; index < line.length; index++) {
    distances[index] = distances[index - 1] + distanceM(line[index - 1], line[index]);
  }
  return distances;
}

export const measureLine = (line: readonly LatLon[]): number => accumulateDistances(line)[line.length - 1] ?? 0;

/** Divides `line` into `sampleCount` pieces of equal length and returns their midpoints. */
export function sampleLine(line: readonly LatLon[], sampleCount: number): LatLon[] {
  const distances = accumulateDistances(line);
  const spacingM = distances[line.length - 1] / sampleCount;
  const samples: LatLon[] = [];
  for (let index = 1; samples.length < sampleCount;) {
    const sampleM = (samples.length + 0.5) * spacingM;
    while (distances[index] < sampleM) index++;
    const [from, to] = [line[index - 1], line[index]];
    const fraction = (sampleM - distances[index - 1]) / (distances[index] - distances[index - 1]);
    samples.push({
      lat: from.lat + fraction * (to.lat - from.lat),
      lon: from.lon + fraction * lonStep(from.lon, to.lon),
    });
  }
  return samples;
}

export const encodeTrailGeometry = (line: readonly LatLon[]): TrailGeometry => ({
  polyline: encodePolyline(line),
  lengthM: Math.round(measureLine(line)),
});

/** Keeps both ends, and each point that is at least `MIN_VERTEX_SPACING_M` from the previous kept point. */
function downsampleLine(line: readonly LatLon[]): LatLon[] {
  const vertices: LatLon[] = [];
  line.forEach((point, index) => {
    const isEnd = index === 0 || index === line.length - 1;
    if (isEnd || distanceM(vertices[vertices.length - 1], point) >= MIN_VERTEX_SPACING_M) vertices.push(point);
  });
  return vertices;
}

/** Extracts a private trail from `track`. Throws `RuleError` if the time range cannot be a trail. */
export function extractTrailGeometry(
  { points, pauses }: Track,
  segments: readonly Segment[],
  timeRange: Pick<TrailInput, 'startAt' | 'endAt'>,
): TrailGeometry {
  const [startSec, endSec] = [Date.parse(timeRange.startAt) / 1000, Date.parse(timeRange.endAt) / 1000];
  const overlapsRange = (startIdx: number, endIdx: number) =>
    points[startIdx].t < endSec && points[endIdx].t > startSec;

  if (segments.some((segment) => isUplift(segment.kind) && overlapsRange(segment.startIdx, segment.endIdx))) {
    throw new RuleError('endAt', 'A trail cannot include a lift or a shuttle');
  }
  const isJump = (index: number) => distanceM(points[index - 1], points[index]) > 2 * MATCH_RADIUS_M;
  if (pauses.some((index) => overlapsRange(index - 1, index) && isJump(index))) {
    throw new RuleError('endAt', 'Part of this stretch is missing, because the recording was paused');
  }
  const geometry = encodeTrailGeometry(downsampleLine(points.filter(({ t }) => t >= startSec && t <= endSec)));
  if (geometry.lengthM < MIN_TRAIL_LENGTH_M) throw new RuleError('endAt', 'This stretch is too short to time');
  if (geometry.lengthM > MAX_TRAIL_LENGTH_M) throw new RuleError('endAt', 'This stretch is too long for a trail');
  return geometry;
}
