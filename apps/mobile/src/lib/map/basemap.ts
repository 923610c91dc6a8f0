import QuickLRU from 'quick-lru';
import { observable } from '../observable';
import { buildCellContent, type CellContent } from './cellContent';
import type { DecodedTile } from './decodeTile';
import type { TileLoader } from './tileLoader';
import { getLayoutKey, listCells, type Cell, type CellGrid } from './viewport';

/** Cells that have left the view are kept, so that panning or zooming back draws them at once. */
const RECENT_CELL_COUNT = 24;

export interface BasemapLayer {
  grid: CellGrid;
  /** The cells of `grid` that have loaded. */
  cells: { cell: Cell; content: CellContent }[];
  isComplete: boolean;
  /** The grid covers every cell or none, so that the edge of an archive does not cut it into patches. */
  hasDistanceGrid: boolean;
}

interface CellState {
  cell: Cell;
  /** The zoom of the tile that `content` was cut from, or null if there was no tile. */
  tileZoom?: number | null;
  content?: CellContent;
  /** `idle` means that the server has yet to answer for this cell and no request is running. */
  status: 'idle' | 'loading' | 'loaded';
}

/**
 * Loads the cells in view. `layers` is in drawing order: after a zoom, the previous layer stays underneath until
 * every cell of the new one has loaded.
 */
export function createBasemap(loader: TileLoader) {
  const layers = observable<BasemapLayer[]>([]);
  let states = new Map<string, CellState>();
  const recentStates = new QuickLRU<string, CellState>({ maxSize: RECENT_CELL_COUNT });
  let canFetch = false;

  function publishLayers(grid: CellGrid): void {
    const cells = [...states.values()].flatMap(({ cell, content }) => (content ? { cell, content } : []));
    const hasDistanceGrid = cells.some(({ content }) => !content.isDetailed);
    const layer = { grid, cells, hasDistanceGrid, isComplete: cells.length === states.size };
    const backdrop = layers.get().find((previous) => getLayoutKey(previous.grid) !== getLayoutKey(grid));
    layers.set(backdrop && !layer.isComplete ? [backdrop, layer] : [layer]);
  }

  function getCellState(cell: Cell): CellState {
    const state = states.get(cell.key) ?? recentStates.get(cell.key) ?? { cell, status: 'idle' };
    recentStates.set(cell.key, state);
    return state;
  }

  const isInView = (state: CellState): boolean => states.get(state.cell.key) === state;

  function showTile(state: CellState, tile: DecodedTile | null): void {
    const tileZoom = tile && tile.address.z;
    if (!isInView(state) || state.tileZoom === tileZoom) return;
    state.tileZoom = tileZoom;
    state.content = buildCellContent(state.cell, tile);
    publishLayers(layers.get().at(-1)!.grid);
  }

  async function loadCell(state: CellState): Promise<void> {
    const { z, x, y } = state.cell;
    const address = { z, x: x & (2 ** z - 1), y };
    state.status = 'loading';
    const localTile = await loader.loadLocalTile(address);
    if (localTile) showTile(state, localTile);
    const minZoom = localTile ? localTile.address.z + 1 : 0;
    const shouldFetch = canFetch && isInView(state);
    const servedTile = shouldFetch ? await loader.loadServedTile(address, minZoom).catch(() => undefined) : undefined;
    state.status = servedTile === undefined || !isInView(state) ? 'idle' : 'loaded';
    showTile(state, servedTile ?? localTile);
  }

  return {
    layers,

    /** Loads the cells of `grid`, including those for which the server was unreachable before. */
    showGrid(grid: CellGrid, isOnline: boolean): void {
      canFetch = isOnline;
      states = new Map(listCells(grid).map((cell) => [cell.key, getCellState(cell)]));
      publishLayers(grid);
      for (const state of states.values()) if (state.status === 'idle') void loadCell(state);
    },
  };
}
