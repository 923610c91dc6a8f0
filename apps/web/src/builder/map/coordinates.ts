import { LatLng, latLngBounds, LineUtil, type Map as LeafletMap } from 'leaflet';
import { lonStep, type LatLon } from '@bikeskilog/core/geo';
import type { RoutePoint } from '@bikeskilog/core/route';
import { quantizePoints } from '../draft';

const MAX_FIT_ZOOM = 15;
const FIT_PADDING_PX = 40;

/** Longitudes run on from `referenceLon` past ±180°, so that a line across the antimeridian stays continuous. */
export function toLatLngs(points: readonly LatLon[], referenceLon: number): LatLng[] {
  let unwrappedLon = referenceLon;
  return points.map(({ lat, lon }) => {
    unwrappedLon += lonStep(unwrappedLon % 360, lon);
    return new LatLng(lat, unwrappedLon);
  });
}

export const toRoutePoint = (position: LatLng): RoutePoint =>
  quantizePoints([{ lat: position.lat, lon: position.wrap().lng, ele: null }])[0];

export function fitMapToPoints(map: LeafletMap, points: readonly LatLon[]): void {
  if (points.length === 0) return;
  const bounds = latLngBounds(toLatLngs(points, 0));
  map.fitBounds(bounds, { maxZoom: MAX_FIT_ZOOM, padding: [FIT_PADDING_PX, FIT_PADDING_PX], animate: false });
}

/** The index at which a new point splits the segment of `line` that is nearest to `position` on screen. */
export function findInsertionIndex(map: LeafletMap, line: LatLng[], position: LatLng): number {
  const target = map.project(position);
  const pixels = line.map((latLng) => map.project(latLng));
  let nearest = { index: 1, distance: Infinity };
  for (let index = 1; index < pixels.length; index++) {
    const distance = LineUtil.pointToSegmentDistance(target, pixels[index - 1], pixels[index]);
    if (distance < nearest.distance) nearest = { index, distance };
  }
  return nearest.index;
}
