import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '@bikeskilog/core/format';
import { createSquare } from './geometry';
import { buildDistanceGridPath, getMapScale } from './scale';
import {
  fitBounds,
  getCellGrid,
  getWorldSize,
  listCells,
  snapZoom,
  toLayoutPoint,
  unprojectViewPoint,
  zoomAround,
} from './viewport';

const SIZE = { width: 390, height: 844 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const createRange = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const cameras = fc.record({
  x: createRange(-1, 2),
  y: createRange(0.25, 0.75),
  zoom: createRange(4, 18).map(snapZoom),
});

test('the cells cover the view', () => {
  fc.assert(
    fc.property(cameras, fc.nat(SIZE.width), fc.nat(SIZE.height), (camera, viewX, viewY) => {
      const grid = getCellGrid(camera, camera.zoom, SIZE);
      const { x, y } = unprojectViewPoint(camera, SIZE, { x: viewX, y: viewY });
      const expectedKey = `${grid.level}_${Math.floor(x * 2 ** grid.level)}_${Math.floor(y * 2 ** grid.level)}`;
      expect(listCells(grid).map(({ key }) => key)).toContain(expectedKey);
    }),
  );
});

test('at rest, cells are drawn unscaled and at most 415 points wide', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const { cellSize, level } = getCellGrid(camera, camera.zoom, SIZE);
      expect((cellSize * 2 ** level) / getWorldSize(camera.zoom)).toBeCloseTo(1, 9);
      expect(cellSize).toBeLessThanOrEqual(415);
    }),
  );
});

test('layout offsets stay small enough for 32-bit floats', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const { x, y } = toLayoutPoint(getCellGrid(camera, camera.zoom, SIZE), camera);
      expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(2 ** 15);
    }),
  );
});

test('the cell count is bounded when the camera zooms out far ahead of the cells', () => {
  expect(listCells(getCellGrid({ x: 0.5, y: 0.5, zoom: 2 }, 18, SIZE))).toHaveLength(32);
});

test('zooming keeps the focus at the same position on screen', () => {
  const camera = { x: 0.5, y: 0.4, zoom: 12 };
  const focus = unprojectViewPoint(camera, SIZE, { x: 30, y: 700 });
  const actual = unprojectViewPoint(zoomAround(camera, 14.3, focus), SIZE, { x: 30, y: 700 });
  expect(actual).toEqual({ x: expect.closeTo(focus.x, 12), y: expect.closeTo(focus.y, 12) });
});

test('a fit fills the narrower dimension', () => {
  const { zoom } = fitBounds(createSquare({ x: 0.5, y: 0.4 }, 1e-4), SIZE, NO_INSETS);
  expect(2e-4 * getWorldSize(zoom)).toBeCloseTo(SIZE.width, -0.5);
});

test('a single point is fitted at street scale', () => {
  expect(fitBounds(createSquare({ x: 0.5, y: 0.4 }, 0), SIZE, NO_INSETS).zoom).toBeCloseTo(16.5);
});

test.each([
  ['metric', 14, 0, '500 m', 52.4],
  ['metric', 14, 60, '200 m', 41.9],
  ['metric', 10, 0, '10 km', 65.5],
  ['imperial', 14, 0, '2,000 ft', 63.9],
  ['imperial', 12, 0, '2 mi', 84.3],
])('the %s scale at zoom %i and latitude %i is %s', (units, zoom, latitude, text, width) => {
  expect(getMapScale({ zoom, latitude }, UNIT_SYSTEMS[units])).toEqual({ text, width: expect.closeTo(width, 1) });
});

test('the distance grid keeps its spacing from one cell to the next', () => {
  const getColumns = (x) => buildDistanceGridPath({ z: 1, x, y: 0 }, { x: 0, y: 0 }, 0.75).match(/-?\d+(?= 0V)/g);
  expect(getColumns(0)).toEqual(['0', '1536', '3072']);
  expect(getColumns(1)).toEqual(['-512', '1024', '2560']);
});
