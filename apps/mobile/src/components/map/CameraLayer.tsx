import type { PropsWithChildren } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { CELL_UNITS } from '../../lib/map/cellPath';
import { getWorldSize, type Cell, type CellGrid } from '../../lib/map/viewport';
import type { SharedCamera } from './camera';

const PIXEL_RATIO = PixelRatio.get();

interface CameraLayerProps {
  camera: SharedCamera;
  grid: CellGrid;
}

/**
 * Moves and scales its children, which are laid out from the grid's origin, with the camera. Key it by
 * `getLayoutKey(grid)`: a layout and its transform must appear in the same frame, which only a new mount guarantees.
 */
export function CameraLayer({ camera: { x, y, zoom }, grid, children }: PropsWithChildren<CameraLayerProps>) {
  const originX = grid.origin.x / 2 ** grid.level;
  const originY = grid.origin.y / 2 ** grid.level;
  const layoutZoom = grid.zoom;
  const transformStyle = useAnimatedStyle(() => {
    const worldPixels = getWorldSize(zoom.get()) * PIXEL_RATIO;
    return {
      transform: [
        { translateX: Math.round((originX - x.get()) * worldPixels) / PIXEL_RATIO },
        { translateY: Math.round((originY - y.get()) * worldPixels) / PIXEL_RATIO },
        { scale: 2 ** (zoom.get() - layoutZoom) },
      ],
    };
  });
  return <Animated.View style={[styles.layer, transformStyle]}>{children}</Animated.View>;
}

/** The drawing surface of one cell, in `CELL_UNITS`. */
export function CellSvg({ cell, grid, children }: PropsWithChildren<{ cell: Cell; grid: CellGrid }>) {
  const { cellSize, origin } = grid;
  return (
    <Svg
      width={cellSize}
      height={cellSize}
      viewBox={`0 0 ${CELL_UNITS} ${CELL_UNITS}`}
      style={[styles.cell, { left: (cell.x - origin.x) * cellSize, top: (cell.y - origin.y) * cellSize }]}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // A hidden backface marks the layer for compositing, so that moving it repaints nothing.
  layer: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 0,
    height: 0,
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
  },
  cell: { position: 'absolute', overflow: 'hidden' },
});
