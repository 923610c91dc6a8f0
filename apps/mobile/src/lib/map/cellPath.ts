import type { Point } from '@bikeskilog/core/tiles';
import { clipLine, createSquare, isOverlapping, type Bounds, type Shape } from './geometry';

/** The width of a cell's `viewBox`. Path coordinates are whole units, which is under a pixel on a 3× screen. */
export const CELL_UNITS = 2048;
/** Lines continue this far past a cell's edge, so that the widest stroke joins its neighbor without a notch. */
const BUFFER_UNITS = 64;
/** Vertices closer than this to the previous one, and polygons smaller than this, are invisible. */
const MIN_DETAIL_UNITS = 5;

/** A cell's square in the coordinates of the shapes drawn in it. */
export interface CellFrame {
  left: number;
  top: number;
  unitsPerCoordinate: number;
  clipBounds: Bounds;
}

export function createCellFrame(column: number, row: number, size: number): CellFrame {
  const center = { x: (column + 0.5) * size, y: (row + 0.5) * size };
  return {
    left: column * size,
    top: row * size,
    unitsPerCoordinate: CELL_UNITS / size,
    clipBounds: createSquare(center, size * (0.5 + BUFFER_UNITS / CELL_UNITS)),
  };
}

function formatSubpath(points: readonly Point[], { left, top, unitsPerCoordinate }: CellFrame): string {
  const coordinates: number[] = [];
  let previousX = Infinity;
  let previousY = Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = Math.round((points[index].x - left) * unitsPerCoordinate);
    const y = Math.round((points[index].y - top) * unitsPerCoordinate);
    if (Math.abs(x - previousX) + Math.abs(y - previousY) < MIN_DETAIL_UNITS && index < points.length - 1) continue;
    coordinates.push(x, y);
    previousX = x;
    previousY = y;
  }
  return `M${coordinates.join(' ')}`;
}

/** SVG path data for the parts of `lines` inside `frame`. It is empty if there are none. */
export function buildLinePath(lines: readonly Shape[], frame: CellFrame): string {
  let path = '';
  for (const { points, bounds } of lines) {
    if (!isOverlapping(bounds, frame.clipBounds)) continue;
    for (const part of clipLine(points, frame.clipBounds)) path += formatSubpath(part, frame);
  }
  return path;
}

/** SVG path data for the `rings` that overlap `frame`. The `Svg` clips the fill. */
export function buildAreaPath(rings: readonly Shape[], frame: CellFrame): string {
  const minSize = MIN_DETAIL_UNITS / frame.unitsPerCoordinate;
  let path = '';
  for (const { points, bounds } of rings) {
    const isVisible = bounds.maxX - bounds.minX >= minSize || bounds.maxY - bounds.minY >= minSize;
    if (isVisible && isOverlapping(bounds, frame.clipBounds)) path += `${formatSubpath(points, frame)}Z`;
  }
  return path;
}
