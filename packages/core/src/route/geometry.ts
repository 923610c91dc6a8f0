import type { Route } from '../api';
import { decodePolyline, encodePolyline, type LatLon } from '../geo';

export interface RoutePoint extends LatLon {
  /** Meters. Null for a point that was placed or moved by hand. */
  ele: number | null;
}

/** The stored form of a route's points. */
export type RouteGeometry = Pick<Route, 'polyline' | 'elevations'>;

/** Rounds coordinates to five decimals and elevations to a decimeter. */
export function encodeRoutePoints(points: readonly RoutePoint[]): RouteGeometry {
  const elevations = points.map(({ ele }) => (ele === null ? null : Math.round(ele * 10) / 10));
  return { polyline: encodePolyline(points), elevations: elevations.some((ele) => ele !== null) ? elevations : null };
}

export function decodeRoutePoints({ polyline, elevations }: RouteGeometry): RoutePoint[] {
  return decodePolyline(polyline).map(({ lat, lon }, index) => ({ lat, lon, ele: elevations?.[index] ?? null }));
}
