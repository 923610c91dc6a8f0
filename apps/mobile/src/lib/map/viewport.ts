import { formatTileKey, type Point, type TileAddress } from '@bikeskilog/core/tiles';
import type { Bounds } from './geometry';

export interface Size {
  width: number;
  height: number;
}

/** The world position at the center of the view, and the zoom: at zoom 0 the world is 256 points wide. */
export interface Camera extends Point {
  zoom: number;
}

/**
 * The cells that cover the view. A cell is the square of one tile at zoom `level`, drawn in its own `Svg`, which
 * keeps each bitmap small. The bounds are inclusive cell indexes; x continues past the 180th meridian.
 */
export interface CellGrid extends Bounds {
  /** The camera zoom at which the cells are drawn unscaled. */
  zoom: number;
  level: number;
  /** In points, from 208 to 415. */
  cellSize: number;
  /** The cell from which layout is measured. Native layout is 32-bit, too coarse for offsets from the world's corner. */
  origin: Point;
  /** The latitude at the center, in whole degrees. */
  latitude: number;
}

export interface Cell extends TileAddress {
  key: string;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const MAX_FIT_ZOOM = 16.5;
const BASE_CELL_SIZE = 256;
/** The next level's tiles are used from this far below their zoom, since riders want trails early. */
const LEVEL_BIAS = 0.3;
/** Cells within this many points of the view are mounted ahead of a pan. */
const OVERSCAN = 48;
const ORIGIN_SPACING_CELLS = 64;

export function getWorldSize(zoom: number): number {
  'worklet';
  return BASE_CELL_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

function getLevel(zoom: number): number {
  'worklet';
  return Math.floor(zoom + LEVEL_BIAS);
}

/** The nearest allowed zoom at which a cell is a whole number of points wide, so that cells meet without seams. */
export function snapZoom(zoom: number): number {
  'worklet';
  const level = getLevel(clampZoom(zoom));
  return level + Math.log2(Math.round(getWorldSize(clampZoom(zoom) - level)) / BASE_CELL_SIZE);
}

/** The world position under `viewPoint`, which is in points from the view's top left corner. */
export function unprojectViewPoint(camera: Camera, size: Size, viewPoint: Point): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (viewPoint.x - size.width / 2) / worldSize,
    y: camera.y + (viewPoint.y - size.height / 2) / worldSize,
  };
}

export function unprojectViewBounds(camera: Camera, size: Size, { minX, minY, maxX, maxY }: Bounds): Bounds {
  const topLeft = unprojectViewPoint(camera, size, { x: minX, y: minY });
  const bottomRight = unprojectViewPoint(camera, size, { x: maxX, y: maxY });
  return { minX: topLeft.x, minY: topLeft.y, maxX: bottomRight.x, maxY: bottomRight.y };
}

/** The camera at `zoom` that leaves the world position `focus` where it is on screen. */
export function zoomAround(camera: Camera, zoom: number, focus: Point): Camera {
  'worklet';
  const ratio = 2 ** (camera.zoom - zoom);
  return { x: focus.x + (camera.x - focus.x) * ratio, y: focus.y + (camera.y - focus.y) * ratio, zoom };
}

export function getCellGrid(camera: Camera, renderZoom: number, size: Size): CellGrid {
  'worklet';
  const zoom = snapZoom(renderZoom);
  const level = getLevel(zoom);
  const cellsPerSide = 2 ** level;
  // Limiting the zoom difference bounds the number of cells while the camera zooms out ahead of renderZoom.
  const worldSize = getWorldSize(Math.max(camera.zoom, zoom - 1));
  const halfWidth = (size.width / 2 + OVERSCAN) / worldSize;
  const halfHeight = (size.height / 2 + OVERSCAN) / worldSize;
  const minX = Math.floor((camera.x - halfWidth) * cellsPerSide);
  const minY = Math.max(0, Math.floor((camera.y - halfHeight) * cellsPerSide));
  return {
    zoom,
    level,
    cellSize: Math.round(getWorldSize(zoom - level)),
    origin: { x: minX - (minX % ORIGIN_SPACING_CELLS), y: minY - (minY % ORIGIN_SPACING_CELLS) },
    latitude: Math.round((Math.atan(Math.sinh(Math.PI * (1 - 2 * camera.y))) * 180) / Math.PI),
    minX,
    minY,
    maxX: Math.floor((camera.x + halfWidth) * cellsPerSide),
    maxY: Math.min(cellsPerSide - 1, Math.floor((camera.y + halfHeight) * cellsPerSide)),
  };
}

export function isSameGrid(a: CellGrid, b: CellGrid): boolean {
  'worklet';
  const hasSameCells = a.minX === b.minX && a.minY === b.minY && a.maxX === b.maxX && a.maxY === b.maxY;
  return hasSameCells && a.zoom === b.zoom && a.latitude === b.latitude;
}

/** Grids with equal keys lay a given cell out at the same position and size. */
export const getLayoutKey = ({ zoom, origin }: CellGrid): string => `${zoom}/${origin.x}/${origin.y}`;

export function listCells({ level: z, minX, minY, maxX, maxY }: CellGrid): Cell[] {
  const cells = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) cells.push({ z, x, y, key: formatTileKey({ z, x, y }) });
  }
  return cells;
}

/** Converts a world position to points from the grid's origin. */
export const toLayoutPoint = ({ level, cellSize, origin }: CellGrid, { x, y }: Point): Point => ({
  x: (x * 2 ** level - origin.x) * cellSize,
  y: (y * 2 ** level - origin.y) * cellSize,
});

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The camera that centers `bounds` in the part of the view inside `insets`. */
export function fitBounds({ minX, minY, maxX, maxY }: Bounds, size: Size, insets: Insets): Camera {
  const width = Math.max(size.width / 3, size.width - insets.left - insets.right);
  const height = Math.max(size.height / 3, size.height - insets.top - insets.bottom);
  const fittingWorldSize = Math.min(width / (maxX - minX), height / (maxY - minY));
  const zoom = snapZoom(Math.min(MAX_FIT_ZOOM, Math.log2(fittingWorldSize / BASE_CELL_SIZE)));
  return {
    x: (minX + maxX + (insets.right - insets.left) / getWorldSize(zoom)) / 2,
    y: (minY + maxY + (insets.bottom - insets.top) / getWorldSize(zoom)) / 2,
    zoom,
  };
}
