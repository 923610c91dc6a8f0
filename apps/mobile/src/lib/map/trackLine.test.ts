import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeBounds } from './geometry';
import { createLineChunker, findNearestIndex, getPositionAt, sliceChunks } from './trackLine';
import { buildTraveledPath, listChunkPaths } from './trackPaths';

/** Along the equator: point `index` is at world x = 0.5 + index / 2048, one unit of the cell at zoom 0 apart. */
const createPoints = (count) => Array.from({ length: count }, (_, index) => ({ lat: 0, lon: (index * 360) / 2048 }));
const createChunks = (count, breaks, uplifts) => createLineChunker(createPoints(count))(count, breaks, uplifts);

test('every step that is not a break is in one chunk of the right kind', () => {
  const index = fc.nat(700);
  const uplift = fc.tuple(index, fc.nat(300)).map(([startIdx, length]) => ({ startIdx, endIdx: startIdx + length }));
  fc.assert(
    fc.property(index, fc.array(index), fc.array(uplift, { maxLength: 3 }), (count, breaks, uplifts) => {
      const steps = createChunks(count, breaks, uplifts).flatMap(({ vertices, isUplift }) =>
        vertices.slice(1).map((vertex) => [vertex.index, isUplift]),
      );
      const expectedSteps = [...Array(count).keys()]
        .filter((end) => end > 0 && !breaks.includes(end))
        .map((end) => [end, uplifts.some(({ startIdx, endIdx }) => startIdx < end && end <= endIdx)]);
      expect(steps).toEqual(expectedSteps);
    }),
  );
});

test('a new point rebuilds only the last chunk', () => {
  const getChunks = createLineChunker(createPoints(601));
  const before = getChunks(600);
  expect(getChunks(601).map((chunk, index) => chunk === before[index])).toEqual([true, true, false]);
});

test('a spike that the recorder removes is no longer drawn', () => {
  const [first, second, third] = createPoints(3);
  const points = [first, { lat: 40, lon: 0 }, second];
  const getChunks = createLineChunker(points);
  getChunks(3);
  points.splice(1, 2, second, third);
  expect(getChunks(3)).toEqual(createChunks(3));
});

test('an unchanged line returns the same list', () => {
  const getChunks = createLineChunker(createPoints(10));
  expect(getChunks(10, [4])).toBe(getChunks(10, [4]));
});

test('a line across the 180th meridian is continuous', () => {
  const { minX, maxX } = mergeBounds(
    createLineChunker([
      { lat: 0, lon: 179.9 },
      { lat: 0, lon: -179.9 },
    ])(2),
  );
  expect((maxX - minX) * 360).toBeCloseTo(0.2);
});

test.each([
  [2.25, 2.25],
  [4.9, 4],
  [5, 5],
  [-3, 0],
  [Infinity, 9],
])('with a break before point 5, index %d is at point %d', (index, expectedIndex) => {
  expect((getPositionAt(createChunks(10, [5]), index).x - 0.5) * 2048).toBeCloseTo(expectedIndex);
});

test('a slice keeps the breaks within it', () => {
  expect(sliceChunks(createChunks(10, [5]), { startIdx: 2, endIdx: 7 })).toMatchObject([
    { startIdx: 2, endIdx: 4 },
    { startIdx: 5, endIdx: 7 },
  ]);
});

test.each([
  [0.1, 4],
  [0.3, null],
])('a tap %d units beside the line picks index %s', (offset, expectedIndex) => {
  expect(findNearestIndex(createChunks(10), { x: 0.5 + 3.6 / 2048, y: 0.5 + offset / 2048 }, 0.2 / 2048)).toBe(
    expectedIndex,
  );
});

test.each([
  [0, ''],
  [100, 'M1024 1024 1124 1024'],
  [300, 'M1024 1024 1280 1024M1280 1024 1324 1024'],
])('the traveled path ends at cursor %i', (cursorIndex, expectedPath) => {
  const cell = { z: 0, x: 0, y: 0, key: '0_0_0' };
  expect(buildTraveledPath(listChunkPaths(createChunks(600), cell), cell, cursorIndex)).toBe(expectedPath);
});
