import { divIcon, layerGroup, marker, polyline, type LatLng, type LayerGroup, type Marker } from 'leaflet';
import { colors } from '@bikeskilog/core/look';
import type { PointEdit } from '../editHistory';
import type { PointEditor } from '../usePointEditor';
import { toRoutePoint } from './coordinates';

/** The dark casing is wider than the line, and is its click target. */
export function createLineLayer(line: LatLng[], onClick: (position: LatLng) => void): LayerGroup {
  const casing = polyline(line, { color: colors.canvas, opacity: 0.7, weight: 11, bubblingMouseEvents: false });
  casing.on('click', (event) => onClick(event.latlng));
  return layerGroup([casing, polyline(line, { color: colors.track, weight: 4, interactive: false })]);
}

type HandleOptions = Pick<PointEditor, 'selectedIndex' | 'dispatch' | 'previewEdit' | 'selectPoint'>;

/** The marker that selects and drags the point at `index`. */
export function createHandle(position: LatLng, index: number, options: HandleOptions): Marker {
  const isSelected = index === options.selectedIndex;
  const className = `route-handle ${index === 0 ? 'is-start' : ''} ${isSelected ? 'is-selected' : ''}`;
  // Without `iconSize`, the style sheet sets the size, which depends on the pointing device.
  const handle = marker(position, {
    icon: divIcon({ className, iconSize: undefined }),
    draggable: true,
    keyboard: false,
    zIndexOffset: index === 0 ? 1000 : 0,
  });
  const createMoveEdit = (): PointEdit => ({ type: 'move', index, point: toRoutePoint(handle.getLatLng()) });
  return handle
    .on('click', () => options.selectPoint(isSelected ? null : index))
    .on('drag', () => options.previewEdit(createMoveEdit()))
    .on('dragend', () => options.dispatch(createMoveEdit()));
}
