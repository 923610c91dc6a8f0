import { RuleError } from '../activity';
import { MAX_ROUTE_POINTS } from '../api';
import { formatNumber } from '../format';
import { encodePolyline } from '../geo';
import { decodeRoutePoints, type RouteGeometry, type RoutePoint } from './geometry';

/** Returns the reason, in the rider's words, why `points` cannot be saved as a route, or null if they can. */
export function findRoutePointsError(points: readonly RoutePoint[]): string | null {
  if (points.length > MAX_ROUTE_POINTS) {
    return `This route has ${formatNumber(points.length)} points. The limit is ${formatNumber(MAX_ROUTE_POINTS)}`;
  }
  const hasLength = points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon);
  return hasLength ? null : 'Add at least two points';
}

/** Decodes untrusted geometry. Throws `RuleError` unless it is a complete polyline with matching elevations. */
export function parseRouteGeometry(geometry: RouteGeometry): RoutePoint[] {
  const points = decodeRoutePoints(geometry);
  const error = findRoutePointsError(points);
  if (error) throw new RuleError('polyline', error);
  // The decoder accepts any text, so only a round trip detects a truncated or malformed polyline.
  const isInRange = points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
  if (!isInRange || encodePolyline(points) !== geometry.polyline) {
    throw new RuleError('polyline', 'Send an encoded polyline with five decimals');
  }
  if (geometry.elevations && geometry.elevations.length !== points.length) {
    throw new RuleError('elevations', `Send one elevation for each of the ${points.length} points`);
  }
  return points;
}
