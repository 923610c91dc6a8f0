import { control, Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useState } from 'react';
import type { RoutesOverview } from '@bikeskilog/core/api';
import { decodePolyline } from '@bikeskilog/core/geo';
import { useSession } from '../../shell/session';
import { createBasemapLayer } from './basemap';
import { fitMapToPoints } from './coordinates';

const WORLD_VIEW = { center: { lat: 35, lng: -20 }, zoom: 2 };

function createMap(container: HTMLElement, startPolyline: string | null): LeafletMap {
  const map = new LeafletMap(container, {
    ...WORLD_VIEW,
    minZoom: WORLD_VIEW.zoom,
    maxZoom: 18,
    zoomControl: false,
    doubleClickZoom: false,
  });
  map.attributionControl.setPrefix(false);
  control.zoom({ position: 'topright' }).addTo(map);
  // Leaflet focuses the map by script on a click, which browsers treat as keyboard focus.
  map.on('mousedown keydown keyup', ({ type }) =>
    container.toggleAttribute('data-pointer-input', type === 'mousedown'),
  );
  fitMapToPoints(map, decodePolyline(startPolyline ?? ''));
  return map;
}

/** Creates the map in the element that gets `attachMap` as its ref. Only the first `startPolyline` positions it. */
export function useLeafletMap({ startPolyline, units }: Pick<RoutesOverview, 'startPolyline' | 'units'>) {
  const { token } = useSession();
  const [initialPolyline] = useState(startPolyline);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = createMap(container, initialPolyline);
      // Leaflet follows only the window's size, but the container also resizes when the page is hidden and shown.
      const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(createdMap);
      return () => {
        resizeObserver.disconnect();
        createdMap.remove();
      };
    },
    [initialPolyline],
  );

  useEffect(() => {
    if (!map) return;
    const basemap = createBasemapLayer(token).addTo(map);
    const scale = control.scale({ metric: units === 'metric', imperial: units === 'imperial' }).addTo(map);
    return () => {
      basemap.remove();
      scale.remove();
    };
  }, [map, token, units]);

  return { map, attachMap };
}
