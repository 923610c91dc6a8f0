import type { LatLon } from '@bikeskilog/core/geo';
import { projectToWorld, type Point } from '@bikeskilog/core/tiles';
import { createSquare, getBounds, interpolatePoint, isOverlapping, type Bounds } from './geometry';

/** From one index of the line to another, both included. */
export interface IndexRange {
  startIdx: number;
  endIdx: number;
}

export interface Vertex extends Point {
  index: number;
  source: LatLon;
}

/** An immutable, unbroken section of the line in world coordinates. Adjacent chunks share an end vertex. */
export interface Chunk extends IndexRange {
  isUplift: boolean;
  vertices: Vertex[];
  bounds: Bounds;
}

/** A growing line rebuilds only its last chunk, so a new fix costs the same in the tenth hour as in the first. */
const CHUNK_LENGTH = 256;

/** Projects `position` to the copy of the world nearest to `reference`, which keeps a line across 180° continuous. */
export function projectNear(position: LatLon, reference: Point | null | undefined): Point {
  const point = projectToWorld(position);
  if (reference) point.x += Math.round(reference.x - point.x);
  return point;
}

type ChunkRange = IndexRange & Pick<Chunk, 'isUplift'>;

/** Uplifts are not cut at `CHUNK_LENGTH`, so that their dashes stay evenly spaced. */
function listChunkRanges(count: number, breaks: readonly number[], uplifts: readonly IndexRange[]): ChunkRange[] {
  const ranges: ChunkRange[] = [];
  const sectionEnds = [...breaks.filter((index) => index > 0 && index < count), count].sort((a, b) => a - b);
  let startIdx = 0;
  for (const sectionEnd of sectionEnds) {
    while (startIdx < sectionEnd) {
      const uplift = uplifts.find((range) => range.startIdx <= startIdx && startIdx < range.endIdx);
      const laterUpliftStarts = uplifts.map((range) => range.startIdx).filter((index) => index > startIdx);
      const endIdx = Math.min(sectionEnd - 1, uplift?.endIdx ?? startIdx + CHUNK_LENGTH, ...laterUpliftStarts);
      ranges.push({ startIdx, endIdx, isUplift: uplift !== undefined });
      startIdx = endIdx === sectionEnd - 1 ? sectionEnd : endIdx;
    }
  }
  return ranges;
}

const createChunk = (vertices: Vertex[], isUplift: boolean): Chunk => ({
  startIdx: vertices[0].index,
  endIdx: vertices[vertices.length - 1].index,
  isUplift,
  vertices,
  bounds: getBounds(vertices),
});

/**
 * Returns a function that splits the first `count` of `points` into chunks. Between calls, `points` may grow and its
 * last points may be removed or replaced. Unchanged chunks keep their identity, and so does the list if none changed.
 */
export function createLineChunker(points: readonly LatLon[]) {
  const vertices: Vertex[] = [];
  let chunks: Chunk[] = [];

  return (count: number, breaks: readonly number[] = [], uplifts: readonly IndexRange[] = []): Chunk[] => {
    const pointCount = Math.min(count, points.length);
    while (vertices.length > 0 && vertices[vertices.length - 1].source !== points[vertices.length - 1]) vertices.pop();
    for (let index = vertices.length; index < pointCount; index++) {
      const { x, y } = projectNear(points[index], vertices.at(-1));
      vertices.push({ x, y, index, source: points[index] });
    }
    const nextChunks = listChunkRanges(pointCount, breaks, uplifts).map(({ startIdx, endIdx, isUplift }, index) => {
      const previous: Chunk | undefined = chunks[index];
      const isUnchanged =
        previous?.startIdx === startIdx &&
        previous.vertices.at(-1) === vertices[endIdx] &&
        previous.isUplift === isUplift;
      return isUnchanged ? previous : createChunk(vertices.slice(startIdx, endIdx + 1), isUplift);
    });
    if (nextChunks.length !== chunks.length || nextChunks.some((chunk, index) => chunk !== chunks[index])) {
      chunks = nextChunks;
    }
    return chunks;
  };
}

export function sliceChunks(chunks: readonly Chunk[], { startIdx, endIdx }: IndexRange): Chunk[] {
  return chunks.flatMap((chunk) => {
    if (chunk.startIdx >= startIdx && chunk.endIdx <= endIdx) return chunk;
    if (chunk.endIdx <= startIdx || chunk.startIdx >= endIdx) return [];
    const vertices = chunk.vertices.filter(({ index }) => index >= startIdx && index <= endIdx);
    return vertices.length > 0 ? createChunk(vertices, chunk.isUplift) : [];
  });
}

/** The world position at a fractional `index`. Within a break it is the last point before the break. */
export function getPositionAt(chunks: readonly Chunk[], index: number): Point | null {
  const chunk = chunks.findLast(({ startIdx }) => startIdx <= index) ?? chunks.at(0);
  if (!chunk) return null;
  const offset = Math.max(0, Math.min(index, chunk.endIdx) - chunk.startIdx);
  return interpolatePoint(chunk.vertices[Math.floor(offset)], chunk.vertices[Math.ceil(offset)], offset % 1);
}

/** The index of the point nearest to where the line passes `target`, or null if it is farther than `maxDistance`. */
export function findNearestIndex(chunks: readonly Chunk[], target: Point, maxDistance: number): number | null {
  const searchBounds = createSquare(target, maxDistance);
  let nearestIndex: number | null = null;
  let nearestDistance = maxDistance;
  for (const { vertices } of chunks.filter(({ bounds }) => isOverlapping(bounds, searchBounds))) {
    vertices.forEach((from, offset) => {
      const to = vertices[offset + 1] ?? from;
      const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
      const projection =
        ((target.x - from.x) * deltaX + (target.y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const closest = interpolatePoint(from, to, Math.max(0, Math.min(1, projection)));
      const distance = Math.hypot(closest.x - target.x, closest.y - target.y);
      if (distance >= nearestDistance) return;
      nearestDistance = distance;
      nearestIndex = projection < 0.5 ? from.index : to.index;
    });
  }
  return nearestIndex;
}
