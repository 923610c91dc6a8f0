import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsPoint } from './geometry';
import { findStraightSection, placeLabels } from './labels';
import { getWorldSize } from './viewport';

const WORLD_SIZE = getWorldSize(14);
const createLabel = (name, kind, x = 0, y = 0, fields = {}) => ({
  name,
  kind,
  x: x / WORLD_SIZE,
  y: y / WORLD_SIZE,
  minZoom: 0,
  ...fields,
});
const runPlacement = (labels, isObstructed = (_bounds) => false) =>
  placeLabels(labels, { zoom: 14, formatElevation: (meters) => `${meters} m`, isObstructed });
const getTexts = (labels) => runPlacement(labels).map(({ text }) => text);

test('placed labels never overlap', () => {
  const place = fc.tuple(
    fc.string({ minLength: 2, maxLength: 20 }),
    fc.constantFrom('town', 'village', 'peak'),
    fc.nat(300),
    fc.nat(300),
  );
  fc.assert(
    fc.property(fc.array(place, { minLength: 20, maxLength: 60 }), (places) => {
      const placed = runPlacement(places.map((fields) => createLabel(...fields)));
      const isOverlapping = (a, b) =>
        Math.abs(a.center.x - b.center.x) * WORLD_SIZE < (a.width + b.width) / 2 &&
        Math.abs(a.center.y - b.center.y) * WORLD_SIZE < 13;
      expect(placed.length).toBeGreaterThan(0);
      expect(placed.filter((a) => placed.some((b) => a !== b && isOverlapping(a, b)))).toEqual([]);
    }),
  );
});

test('a town has priority over a village', () => {
  expect(getTexts([createLabel('Erts', 'village'), createLabel('La Massana', 'town')])).toEqual(['La Massana']);
});

test('a label moves off an obstacle', () => {
  const [{ center }] = runPlacement([createLabel('Pal', 'town')], (bounds) => containsPoint(bounds, { x: 0, y: 0 }));
  expect(center.y * WORLD_SIZE).toBeCloseTo(18);
});

test('a name from two adjacent tiles is shown once', () => {
  expect(getTexts([createLabel('Cubil', 'line'), createLabel('Cubil', 'line', 0, 200)])).toEqual(['Cubil']);
});

test('a name longer than its line is left out', () => {
  expect(getTexts([createLabel('Commençal Superior', 'line', 0, 0, { maxLength: 30 / WORLD_SIZE })])).toEqual([]);
});

test('a peak shows its elevation', () => {
  expect(getTexts([createLabel('Coma Pedrosa', 'peak', 0, 0, { elevationM: 2942 })])).toEqual([
    'Coma Pedrosa · 2942 m',
  ]);
});

test('text along a westward line is not upside down', () => {
  expect(
    findStraightSection(
      [
        [
          { x: 10, y: 10 },
          { x: 0, y: 0 },
        ],
      ],
      1,
    ).angle,
  ).toBeCloseTo(Math.PI / 4);
});
