import { METERS_PER_DEGREE, RADIANS, type LatLon } from '../geo';
import { MATCH_RADIUS_M } from './geometry';

/** One box around a long ride would contain many trails that the ride never comes near. */
const SEARCH_BOX_COUNT = 16;

/** Degrees. */
export interface SearchBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

function computePaddedBox(points: readonly LatLon[]): SearchBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const latPadding = MATCH_RADIUS_M / METERS_PER_DEGREE;
  const lonPadding = latPadding / Math.cos(Math.max(-south, north) * RADIANS);
  const box = {
    west: west - lonPadding,
    south: south - latPadding,
    east: east + lonPadding,
    north: north + latPadding,
  };
  const wrapsAround = box.west < -180 || box.east > 180 || east - west > 180;
  return wrapsAround ? { ...box, west: -180, east: 180 } : box;
}

/** Returns boxes that together contain both endpoints of every trail that a track through `points` can match. */
export function computeSearchBoxes(points: readonly LatLon[]): SearchBox[] {
  const chunkSize = Math.ceil(points.length / SEARCH_BOX_COUNT);
  const boxes: SearchBox[] = [];
  for (let startIdx = 0; startIdx < points.length; startIdx += chunkSize) {
    boxes.push(computePaddedBox(points.slice(startIdx, startIdx + chunkSize + 1)));
  }
  return boxes;
}

export const mergeBoxes = (a: SearchBox, b: SearchBox): SearchBox => ({
  west: Math.min(a.west, b.west),
  south: Math.min(a.south, b.south),
  east: Math.max(a.east, b.east),
  north: Math.max(a.north, b.north),
});
