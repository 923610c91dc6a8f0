import simplify from 'simplify-js';
import { buildLinePath, CELL_UNITS, createCellFrame } from './cellPath';
import { clipLine, isOverlapping, type Bounds } from './geometry';
import { getPositionAt, type Chunk, type Vertex } from './trackLine';
import type { Cell } from './viewport';

/** About a third of a point. */
const TOLERANCE_UNITS = 2.5;

/** A chunk as it is drawn at one level. */
interface SimplifiedChunk {
  level: number;
  vertices: Vertex[];
  pathByCell: Map<string, string>;
}

const simplifiedChunks = new WeakMap<Chunk, SimplifiedChunk>();

function simplifyChunk(chunk: Chunk, level: number): SimplifiedChunk {
  let simplified = simplifiedChunks.get(chunk);
  if (simplified?.level !== level) {
    // simplify returns a subset of the objects that it is given.
    const vertices = simplify(chunk.vertices, TOLERANCE_UNITS / CELL_UNITS / 2 ** level) as Vertex[];
    simplified = { level, vertices, pathByCell: new Map() };
    simplifiedChunks.set(chunk, simplified);
  }
  return simplified;
}

const getWorldFrame = ({ z, x, y }: Cell) => createCellFrame(x, y, 1 / 2 ** z);

export interface ChunkPath {
  chunk: Chunk;
  /** SVG path data in the cell's units. */
  data: string;
}

/** The paths of those `chunks` that pass through `cell`, in order. */
export function listChunkPaths(chunks: readonly Chunk[], cell: Cell): ChunkPath[] {
  const frame = getWorldFrame(cell);
  return chunks.flatMap((chunk) => {
    if (!isOverlapping(chunk.bounds, frame.clipBounds)) return [];
    const { vertices, pathByCell } = simplifyChunk(chunk, cell.z);
    const data = pathByCell.get(cell.key) ?? buildLinePath([{ points: vertices, bounds: chunk.bounds }], frame);
    pathByCell.set(cell.key, data);
    return data ? { chunk, data } : [];
  });
}

export const joinPaths = (paths: readonly ChunkPath[]): string => paths.map(({ data }) => data).join('');

/** SVG path data for the part of `paths` in `cell` up to the fractional `cursorIndex`. */
export function buildTraveledPath(paths: readonly ChunkPath[], cell: Cell, cursorIndex: number): string {
  const completed = joinPaths(paths.filter(({ chunk }) => chunk.endIdx <= cursorIndex));
  const current = paths.find(({ chunk }) => chunk.startIdx < cursorIndex && cursorIndex < chunk.endIdx)?.chunk;
  if (!current) return completed;
  const passed = simplifyChunk(current, cell.z).vertices.filter(({ index }) => index < cursorIndex);
  const points = [...passed, getPositionAt([current], cursorIndex)!];
  return completed + buildLinePath([{ points, bounds: current.bounds }], getWorldFrame(cell));
}

/** Whether the line, as drawn at `level`, passes through the world `bounds`. */
export const isCrossingBounds = (chunks: readonly Chunk[], level: number, bounds: Bounds): boolean =>
  chunks.some(
    (chunk) => isOverlapping(chunk.bounds, bounds) && clipLine(simplifyChunk(chunk, level).vertices, bounds).length > 0,
  );
