import { formatNumber, type Formatter } from '@bikeskilog/core/format';
import { METERS_PER_DEGREE, RADIANS } from '@bikeskilog/core/geo';
import type { Point, TileAddress } from '@bikeskilog/core/tiles';
import { CELL_UNITS } from './cellPath';
import { getWorldSize, type CellGrid } from './viewport';

const MAX_BAR_WIDTH = 88;

export interface MapScale {
  /** A round distance, such as "200 m". */
  text: string;
  /** The length of that distance in points. */
  width: number;
}

/** The largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

export function getMapScale(
  { zoom, latitude }: Pick<CellGrid, 'zoom' | 'latitude'>,
  system: Formatter['system'],
): MapScale {
  const metersPerPoint = (360 * METERS_PER_DEGREE * Math.cos(latitude * RADIANS)) / getWorldSize(zoom);
  const maxDistanceM = MAX_BAR_WIDTH * metersPerPoint;
  const [unit, unitM] = maxDistanceM >= system.longM ? [system.long, system.longM] : [system.short, system.shortM];
  const distance = roundDownToStep(maxDistanceM / unitM);
  return { text: `${formatNumber(distance)} ${unit}`, width: (distance * unitM) / metersPerPoint };
}

/** SVG path data for the grid lines in `cell`, `spacingCells` apart, with a crossing at the world position `origin`. */
export function buildDistanceGridPath(cell: TileAddress, origin: Point, spacingCells: number): string {
  function listLines(originOffset: number): number[] {
    const lines = [];
    const first = originOffset - Math.ceil(originOffset / spacingCells) * spacingCells;
    for (let offset = first; offset < 1 + spacingCells; offset += spacingCells)
      lines.push(Math.round(offset * CELL_UNITS));
    return lines;
  }
  const columns = listLines(origin.x * 2 ** cell.z - cell.x).map((x) => `M${x} 0V${CELL_UNITS}`);
  const rows = listLines(origin.y * 2 ** cell.z - cell.y).map((y) => `M0 ${y}H${CELL_UNITS}`);
  return [...columns, ...rows].join('');
}
