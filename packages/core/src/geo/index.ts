import polyline from '@mapbox/polyline';

export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The short way round, so that crossing the 180th meridian is a small step. */
export const lonStep = (from: number, to: number): number => ((to - from + 540) % 360) - 180;

export function distanceM(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

export const encodePolyline = (points: readonly LatLon[]): string =>
  polyline.encode(points.map(({ lat, lon }) => [lat, lon]));

export const decodePolyline = (text: string): LatLon[] => polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
