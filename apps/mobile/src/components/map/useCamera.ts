import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@bikeskilog/core/tiles';
import { getCellGrid, isSameGrid, type Camera, type CellGrid, type Size } from '../../lib/map/viewport';
import type { SharedCamera } from './camera';

/** The shared camera, and the cells that it sees. React renders only when that set of cells or their zoom changes. */
export function useCamera(initial: Camera, size: Size): { camera: SharedCamera; grid: CellGrid } {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const zoom = useSharedValue(initial.zoom);
  const targetZoom = useSharedValue(initial.zoom);
  const renderZoom = useSharedValue(initial.zoom);
  const marker = useSharedValue<Point | null>(null);
  const isFollowing = useSharedValue(false);
  const [grid, setGrid] = useState(() => getCellGrid(initial, initial.zoom, size));
  const publishedGrid = useSharedValue(grid);

  useAnimatedReaction(
    () => getCellGrid({ x: x.get(), y: y.get(), zoom: zoom.get() }, renderZoom.get(), size),
    (nextGrid) => {
      if (isSameGrid(nextGrid, publishedGrid.get())) return;
      publishedGrid.set(nextGrid);
      scheduleOnRN(setGrid, nextGrid);
    },
  );

  const camera = useMemo(
    () => ({ x, y, zoom, targetZoom, renderZoom, marker, isFollowing }),
    [x, y, zoom, targetZoom, renderZoom, marker, isFollowing],
  );
  return { camera, grid };
}
