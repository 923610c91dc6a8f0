import { layerGroup, type LatLng, type LeafletEventHandlerFnMap, type Map as LeafletMap } from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import type { PointEditor } from '../usePointEditor';
import { findInsertionIndex, toLatLngs, toRoutePoint } from './coordinates';
import { createHandle, createLineLayer } from './routeLayers';

/** With more points than this in view, their handles would cover the line, so only its ends get one. */
const MAX_VISIBLE_HANDLES = 150;

/** Draws the editor's route on `map`, and turns clicks, drags and the Enter key into edits. */
export function useRouteLayers(map: LeafletMap, editor: PointEditor) {
  const { points, previewPoints, selectedIndex, dispatch, previewEdit, selectPoint } = editor;
  const [bounds, setBounds] = useState(() => map.getBounds());
  const centerLon = bounds.getCenter().lng;

  const { positions, visibleIndexes } = useMemo(() => {
    const positions = toLatLngs(points, bounds.getCenter().lng);
    return { positions, visibleIndexes: [...positions.keys()].filter((index) => bounds.contains(positions[index])) };
  }, [points, bounds]);
  const hasHiddenHandles = visibleIndexes.length > MAX_VISIBLE_HANDLES;

  useEffect(() => {
    const appendPoint = (position: LatLng) =>
      dispatch({ type: 'insert', index: points.length, point: toRoutePoint(position) });
    const handlers: LeafletEventHandlerFnMap = {
      moveend: () => setBounds(map.getBounds()),
      click: (event) => (selectedIndex === null ? appendPoint(event.latlng) : selectPoint(null)),
      keydown({ originalEvent: { key, target } }) {
        if (key === 'Enter' && target === map.getContainer()) appendPoint(map.getCenter());
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, points.length, selectedIndex, dispatch, selectPoint]);

  useEffect(() => {
    const line = toLatLngs(previewPoints, centerLon);
    const insertPoint = (position: LatLng) =>
      dispatch({ type: 'insert', index: findInsertionIndex(map, line, position), point: toRoutePoint(position) });
    const layer = createLineLayer(line, insertPoint).addTo(map);
    return () => void layer.remove();
  }, [map, previewPoints, centerLon, dispatch]);

  useEffect(() => {
    const indexes = hasHiddenHandles ? [0, positions.length - 1] : visibleIndexes;
    const options = { selectedIndex, dispatch, previewEdit, selectPoint };
    const layer = layerGroup(indexes.map((index) => createHandle(positions[index], index, options))).addTo(map);
    return () => void layer.remove();
  }, [map, positions, visibleIndexes, hasHiddenHandles, selectedIndex, dispatch, previewEdit, selectPoint]);

  return { hasHiddenHandles };
}
