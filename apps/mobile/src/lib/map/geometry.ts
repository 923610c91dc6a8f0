import type { Point } from '@bikeskilog/core/tiles';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A polyline or a polygon's ring. */
export interface Shape {
  points: Point[];
  bounds: Bounds;
}

export function getBounds(points: readonly Point[]): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function mergeBounds(shapes: readonly Pick<Shape, 'bounds'>[]): Bounds {
  return getBounds(
    shapes.flatMap(({ bounds }) => [
      { x: bounds.minX, y: bounds.minY },
      { x: bounds.maxX, y: bounds.maxY },
    ]),
  );
}

export const createSquare = ({ x, y }: Point, radius: number): Bounds => ({
  minX: x - radius,
  minY: y - radius,
  maxX: x + radius,
  maxY: y + radius,
});

export const isOverlapping = (a: Bounds, b: Bounds): boolean =>
  a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;

export const containsPoint = (bounds: Bounds, { x, y }: Point): boolean =>
  x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;

export const interpolatePoint = (from: Point, to: Point, fraction: number): Point => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/** The fractions of a step of `delta` from `start` between which it lies within `min` and `max`. */
function clipAxis(start: number, delta: number, min: number, max: number): [number, number] {
  if (delta === 0) return start >= min && start <= max ? [0, 1] : [1, 0];
  return delta > 0 ? [(min - start) / delta, (max - start) / delta] : [(max - start) / delta, (min - start) / delta];
}

/** Liang-Barsky clipping. Returns null for a segment that misses `bounds`. */
function clipSegment(from: Point, to: Point, { minX, minY, maxX, maxY }: Bounds): [Point, Point] | null {
  if ((from.x < minX && to.x < minX) || (from.x > maxX && to.x > maxX)) return null;
  if ((from.y < minY && to.y < minY) || (from.y > maxY && to.y > maxY)) return null;
  const [enterX, exitX] = clipAxis(from.x, to.x - from.x, minX, maxX);
  const [enterY, exitY] = clipAxis(from.y, to.y - from.y, minY, maxY);
  const enter = Math.max(0, enterX, enterY);
  const exit = Math.min(1, exitX, exitY);
  return enter <= exit ? [interpolatePoint(from, to, enter), interpolatePoint(from, to, exit)] : null;
}

/** The parts of a polyline that lie inside `bounds`. */
export function clipLine(points: readonly Point[], bounds: Bounds): Point[][] {
  let wasInside = points.length > 1 && containsPoint(bounds, points[0]);
  const parts: Point[][] = wasInside ? [[points[0]]] : [];
  for (let index = 1; index < points.length; index++) {
    const isInside = containsPoint(bounds, points[index]);
    if (wasInside && isInside) {
      parts[parts.length - 1].push(points[index]);
    } else {
      const segment = clipSegment(points[index - 1], points[index], bounds);
      if (segment && wasInside) parts[parts.length - 1].push(segment[1]);
      else if (segment) parts.push(segment);
    }
    wasInside = isInside;
  }
  return parts;
}
