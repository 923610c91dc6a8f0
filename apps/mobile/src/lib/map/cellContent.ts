import { PAINTS, type Paint, type PaintName, type Point, type TileAddress } from '@bikeskilog/core/tiles';
import { buildAreaPath, buildLinePath, createCellFrame, type CellFrame } from './cellPath';
import type { DecodedTile, NamedLine } from './decodeTile';
import { clipLine, containsPoint, isOverlapping } from './geometry';
import { findStraightSection, type Label } from './labels';
import { MIN_DETAILED_ZOOM } from './tileLoader';

/** A label may follow a line that strays from straight by this fraction of a cell. */
const LINE_LABEL_TOLERANCE = 1 / 45;
/** Up to this level, a tile without shapes is the interior of a continent rather than a lack of data. */
const MAX_OVERVIEW_LEVEL = 5;

/** What one cell of the base map shows. */
export interface CellContent {
  paths: { paintName: PaintName; data: string }[];
  labels: Label[];
  credits: string[];
  /** False for a missing, blank or coarse tile. The map then shows the distance grid. */
  isDetailed: boolean;
}

function buildPaths(tile: DecodedTile, frame: CellFrame, level: number): CellContent['paths'] {
  return (Object.entries(PAINTS) as [PaintName, Paint][]).flatMap(([paintName, { width, minLevel = 0 }]) => {
    const shapes = tile.shapes[paintName];
    const data = shapes && level >= minLevel && (width ? buildLinePath : buildAreaPath)(shapes, frame);
    return data ? { paintName, data } : [];
  });
}

/** Cuts the content of `cell` out of `tile`, which is the cell's own tile or an ancestor of it. */
export function buildCellContent(cell: TileAddress, tile: DecodedTile | null): CellContent {
  if (!tile) return { paths: [], labels: [], credits: [], isDetailed: false };
  const cellsPerTile = 2 ** (cell.z - tile.address.z);
  const tilesPerSide = 2 ** tile.address.z;
  // Unlike tile.address.x, tileX continues past the 180th meridian.
  const tileX = Math.floor(cell.x / cellsPerTile);
  const frame = createCellFrame(cell.x - tileX * cellsPerTile, cell.y % cellsPerTile, 1 / cellsPerTile);
  const toWorld = ({ x, y }: Point): Point => ({
    x: (tileX + x) / tilesPerSide,
    y: (tile.address.y + y) / tilesPerSide,
  });

  function buildLineLabel({ name, minZoom, parts }: NamedLine): Label[] {
    if (minZoom > cell.z + 1) return [];
    const lines = parts.flatMap(({ points, bounds }) =>
      isOverlapping(bounds, frame.clipBounds) ? clipLine(points, frame.clipBounds) : [],
    );
    const section = findStraightSection(lines, LINE_LABEL_TOLERANCE / cellsPerTile);
    if (!section) return [];
    const { center, angle, length } = section;
    return [{ kind: 'line', name, minZoom, ...toWorld(center), angle, maxLength: length / tilesPerSide }];
  }

  const places = tile.places.filter((place) => containsPoint(frame.clipBounds, place));
  const isBlank = cell.z > MAX_OVERVIEW_LEVEL && Object.keys(tile.shapes).length === 0;
  return {
    paths: buildPaths(tile, frame, cell.z),
    labels: [...places.map((place) => ({ ...place, ...toWorld(place) })), ...tile.namedLines.flatMap(buildLineLabel)],
    credits: tile.credits,
    isDetailed: !isBlank && tile.address.z >= Math.min(cell.z, MIN_DETAILED_ZOOM),
  };
}
