import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RuleError } from '../activity';
import { METERS_PER_DEGREE } from '../geo';
import { calculateRouteTotals, decodeRoutePoints, encodeRoutePoints, parseRouteGeometry } from '.';

/** 10 km due north with a point every 100 m, rising 500 m. */
const CLIMB = Array.from({ length: 101 }, (_, index) => ({
  lat: 46 + (index * 100) / METERS_PER_DEGREE,
  lon: 7,
  ele: 1000 + index * 5,
}));

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const anyPoints = fc.array(
  fc.record({ lat: createRange(-90, 90), lon: createRange(-180, 180), ele: fc.option(createRange(-400, 9000)) }),
  { minLength: 1 },
);

describe('geometry', () => {
  test('a round trip keeps each point within the stored precision', () => {
    fc.assert(
      fc.property(anyPoints, (points) => {
        expect(decodeRoutePoints(encodeRoutePoints(points))).toEqual(
          points.map(({ lat, lon, ele }) => ({
            lat: expect.closeTo(lat, 4.9),
            lon: expect.closeTo(lon, 4.9),
            ele: ele === null ? null : expect.closeTo(ele, 0.9),
          })),
        );
      }),
    );
  });

  test('parsing accepts every encoded route', () => {
    fc.assert(
      fc.property(anyPoints, (points) => {
        const route = [CLIMB[0], CLIMB[1], ...points];
        expect(parseRouteGeometry(encodeRoutePoints(route))).toHaveLength(route.length);
      }),
    );
  });

  test('parsing rejects a polyline without its last character', () => {
    const polyline = encodeRoutePoints(CLIMB).polyline.slice(0, -1);
    expect(() => parseRouteGeometry({ polyline, elevations: null })).toThrow(RuleError);
  });
});

describe('totals', () => {
  test('distance and climb come from the points', () => {
    const { distanceM, climbM } = calculateRouteTotals(CLIMB);
    expect(distanceM).toBeCloseTo(10_000, 0);
    expect(climbM).toBeCloseTo(500, -1);
  });

  test('climb is unknown without elevations', () => {
    expect(calculateRouteTotals(CLIMB.map((point) => ({ ...point, ele: null }))).climbM).toBeNull();
  });

  test('one point without elevation does not change the climb', () => {
    expect(calculateRouteTotals(CLIMB.with(50, { ...CLIMB[50], ele: null })).climbM).toBeCloseTo(500, -1);
  });

  test('climb is unknown when a long stretch has no elevations', () => {
    expect(calculateRouteTotals([...CLIMB, { lat: 46.2, lon: 7, ele: null }]).climbM).toBeNull();
  });
});
