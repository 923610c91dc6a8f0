import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clipLine, containsPoint, createSquare } from './geometry';

const SQUARE = createSquare({ x: 0, y: 0 }, 10);
const toPoints = (...coordinates) =>
  coordinates.flatMap((x, index) => (index % 2 ? [] : { x, y: coordinates[index + 1] }));

test('a segment with both ends outside is cut at both edges', () => {
  expect(clipLine(toPoints(-20, 5, 20, 5), SQUARE)).toEqual([toPoints(-10, 5, 10, 5)]);
});

test('a line that leaves and returns becomes two parts', () => {
  expect(clipLine(toPoints(0, 0, 20, 0, 20, 5, 0, 5), SQUARE)).toEqual([toPoints(0, 0, 10, 0), toPoints(10, 5, 0, 5)]);
});

test('a segment that passes a corner is dropped', () => {
  expect(clipLine(toPoints(0, 25, 25, 0), SQUARE)).toEqual([]);
});

test('clipping keeps every inside point and adds none outside', () => {
  const coordinate = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2 }), (points) => {
      const clipped = clipLine(points, SQUARE).flat();
      const isKept = (point) => clipped.some((other) => containsPoint(createSquare(point, 1e-9), other));
      expect(points.filter((point) => containsPoint(SQUARE, point)).every(isKept)).toBe(true);
      expect(clipped.every(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) < 10 + 1e-9)).toBe(true);
    }),
  );
});
