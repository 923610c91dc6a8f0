import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodePolyline, METERS_PER_DEGREE, type LatLon } from '@bikeskilog/core/geo';
import type { Segment, SegmentKind, Track } from '@bikeskilog/core/track';
import { computeSearchBoxes, createTrailMatcher, extractTrailGeometry } from '@bikeskilog/core/trails';
import { seededRandom } from '../support/random';
import { trackOfLegs, type Leg } from '../support/tracks';

const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];
const SPEED_MPS = 5;

const ride = (meters: number, heading: number): Leg => ({ sec: meters / SPEED_MPS, speedMps: SPEED_MPS, heading });
const wait = (sec: number): Leg => ({ sec, speedMps: 0 });
const createTrack = (...legs: Leg[]) => trackOfLegs(0, legs);
const createLine = (...legs: Leg[]) => createTrack(...legs).points;

function createSegments({ points }: Track, kind: SegmentKind = 'pedaled'): Segment[] {
  return [{ startIdx: 0, endIdx: points.length - 1, kind }];
}

function findTimes(track: Track, line: LatLon[], segments = createSegments(track)): number[] {
  return createTrailMatcher(track, segments)(line).map(({ startSec, endSec }) => Math.round(endSec - startSec));
}

function addJitter(track: Track, seed: number, amplitudeM: number): Track {
  const random = seededRandom(seed);
  const getOffset = () => random.between(-amplitudeM, amplitudeM) / METERS_PER_DEGREE;
  const points = track.points.map((point) => ({
    ...point,
    lat: point.lat + getOffset(),
    lon: point.lon + getOffset(),
  }));
  return { ...track, points };
}

const straightTrail = createLine(ride(1000, NORTH));
const loopLegs = [ride(300, NORTH), ride(300, EAST), ride(300, SOUTH), ride(300, WEST)];

describe('matching rule', () => {
  test.each([
    { offsetM: 24, expected: [200] },
    { offsetM: 26, expected: [] },
  ])('a parallel track $offsetM m away gives $expected', ({ offsetM, expected }) => {
    const { points, ...rest } = createTrack({ sec: 1, speedMps: offsetM, heading: EAST }, ride(1000, NORTH));
    expect(findTimes({ ...rest, points: points.slice(1) }, straightTrail)).toEqual(expected);
  });

  // The 25 m at each end of a detour are still covered.
  test.each([
    { detourM: 140, coveredPct: 91, effortCount: 1 },
    { detourM: 160, coveredPct: 89, effortCount: 0 },
  ])('covering $coveredPct% gives $effortCount efforts', ({ detourM, effortCount }) => {
    const detour = [ride(100, EAST), ride(detourM, NORTH), ride(100, WEST)];
    const track = createTrack(ride(400, NORTH), ...detour, ride(600 - detourM, NORTH));
    expect(findTimes(track, straightTrail)).toHaveLength(effortCount);
  });

  test('requires entering at the start', () => {
    const track = createTrack(ride(1000, NORTH));
    expect(findTimes({ ...track, points: track.points.slice(6) }, straightTrail)).toEqual([]);
  });

  test('requires exiting at the end', () => {
    expect(findTimes(createTrack(ride(970, NORTH)), straightTrail)).toEqual([]);
  });

  test('rejects the opposite direction', () => {
    expect(findTimes(createTrack(ride(1000, NORTH)), [...straightTrail].reverse())).toEqual([]);
  });

  test('rejects a loop that is ridden backward', () => {
    expect(findTimes(createTrack(...loopLegs, ...loopLegs), createLine(...loopLegs).reverse())).toEqual([]);
  });

  test('measures to line segments when the fixes are 150 m apart', () => {
    const track = createTrack(ride(1500, NORTH));
    const sparseTrack = { ...track, points: track.points.filter((_, index) => index % 30 === 0) };
    expect(findTimes(sparseTrack, track.points.slice(15, 256))).toEqual([240]);
  });

  test('does not combine two partial laps', () => {
    const firstHalf = [ride(500, NORTH), ride(100, EAST), ride(500, SOUTH), ride(100, WEST)];
    const secondHalf = [ride(100, WEST), ride(500, NORTH), ride(100, EAST), ride(500, NORTH)];
    expect(findTimes(createTrack(...firstHalf, ...secondHalf), straightTrail)).toEqual([]);
  });

  test('finds nothing in a track of one point', () => {
    expect(findTimes(createTrack(), straightTrail)).toEqual([]);
  });
});

describe('laps', () => {
  test('gives one effort for each lap of a trail', () => {
    const lap = [ride(1000, NORTH), ride(100, EAST), ride(1000, SOUTH), ride(100, WEST)];
    expect(findTimes(createTrack(...lap, ...lap, ...lap), straightTrail)).toEqual([200, 200, 200]);
  });

  test('gives one effort for each consecutive lap of a loop', () => {
    const track = createTrack(...loopLegs, ...loopLegs, ...loopLegs);
    expect(findTimes(track, createLine(...loopLegs))).toEqual([240, 240, 240]);
  });

  test('times only the forward half of an out-and-back', () => {
    expect(findTimes(createTrack(ride(1000, NORTH), ride(1000, SOUTH)), straightTrail)).toEqual([200]);
  });
});

describe('timing', () => {
  test('excludes waiting at either end, despite GPS jitter', () => {
    const [elapsedSec] = findTimes(
      addJitter(createTrack(wait(600), ride(1000, NORTH), wait(600)), 1, 2),
      straightTrail,
    );
    expect(Math.abs(elapsedSec - 200)).toBeLessThanOrEqual(3);
  });

  test('includes a stop in the middle', () => {
    expect(findTimes(createTrack(ride(500, NORTH), wait(60), ride(500, NORTH)), straightTrail)).toEqual([260]);
  });

  test('restarts after a false start', () => {
    const track = createTrack(ride(200, NORTH), ride(200, SOUTH), ride(1000, NORTH));
    expect(findTimes(track, straightTrail)).toEqual([200]);
  });

  test('starts after a U-turn, even if the pass in the wrong direction was closer', () => {
    const track = createTrack(ride(30, SOUTH), ride(15, EAST), ride(1030, NORTH));
    expect(findTimes(track, straightTrail)).toEqual([200]);
  });

  test('includes switchbacks that pass close to the start and the end', () => {
    const switchback = [ride(60, EAST), ride(15, NORTH), ride(60, WEST)];
    const track = createTrack(...switchback, ride(2000, NORTH), ...switchback);
    expect(findTimes(track, track.points)).toEqual([454]);
  });
});

describe('interruptions', () => {
  const track = createTrack(ride(1000, NORTH));

  test('rejects a lap with a pause', () => {
    expect(findTimes({ ...track, pauses: [100] }, straightTrail)).toEqual([]);
  });

  test('accepts a pause at the start', () => {
    expect(findTimes({ ...createTrack(wait(10), ride(1000, NORTH)), pauses: [5] }, straightTrail)).toEqual([200]);
  });

  test('rejects a lap with a gap of over 15 minutes', () => {
    const points = track.points.map((point, index) => (index > 100 ? { ...point, t: point.t + 900 } : point));
    expect(findTimes({ ...track, points }, straightTrail)).toEqual([]);
  });

  test('rejects a lap with a position jump', () => {
    const jumpingTrack = createTrack(ride(400, NORTH), { sec: 1, speedMps: 200 }, ride(400, NORTH));
    expect(findTimes(jumpingTrack, straightTrail)).toEqual([]);
  });

  test.each(['lift', 'shuttle'] as const)('rejects a lap on a %s', (kind) => {
    expect(findTimes(track, straightTrail, createSegments(track, kind))).toEqual([]);
  });

  test('continues from a pedaled segment into a descent', () => {
    const segments: Segment[] = [
      { startIdx: 0, endIdx: 100, kind: 'pedaled' },
      { startIdx: 100, endIdx: 200, kind: 'descent' },
    ];
    expect(findTimes(track, straightTrail, segments)).toEqual([200]);
  });
});

describe('private trails', () => {
  const toTimeRange = (startSec: number, endSec: number) => ({
    startAt: new Date(startSec * 1000).toISOString(),
    endAt: new Date(endSec * 1000).toISOString(),
  });

  /** Winding eastward rides of 400 s, including some near a pole and across the 180th meridian. */
  const arbitraryTrack = fc
    .record({
      headings: fc.array(fc.integer({ min: 20, max: 160 }), { minLength: 10, maxLength: 10 }),
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.constantFrom(-120, 0, 7, 179.995),
    })
    .map(({ headings, ...origin }) => {
      const legs = headings.map((heading) => ride(200, heading));
      return trackOfLegs(0, legs, { ...origin, ele: 0 });
    });

  const extractLine = (track: Track) =>
    decodePolyline(extractTrailGeometry(track, createSegments(track), toTimeRange(60, 340)).polyline);

  test('a ride matches a trail that was extracted from it, in the same time', () => {
    fc.assert(fc.property(arbitraryTrack, (track) => void expect(findTimes(track, extractLine(track))).toEqual([280])));
  });

  test('the search boxes of a ride contain every point of a trail on it', () => {
    fc.assert(
      fc.property(arbitraryTrack, (track) => {
        const boxes = computeSearchBoxes(track.points);
        const isOutside = ({ lat, lon }: LatLon) =>
          !boxes.some(({ west, south, east, north }) => lon >= west && lon <= east && lat >= south && lat <= north);
        expect(extractLine(track).filter(isOutside)).toEqual([]);
      }),
    );
  });

  test('jitter at a standstill adds no length', () => {
    const track = addJitter(createTrack(ride(500, NORTH), wait(600), ride(500, NORTH)), 1, 2);
    const { lengthM } = extractTrailGeometry(track, createSegments(track), toTimeRange(0, 800));
    expect(lengthM).toBeLessThan(1020);
  });

  test('a stretch with a lift is rejected', () => {
    const track = createTrack(ride(1000, NORTH));
    expect(() => extractTrailGeometry(track, createSegments(track, 'lift'), toTimeRange(0, 200))).toThrow('lift');
  });

  test('a stretch that was partly ridden while paused is rejected', () => {
    const track = { ...createTrack(ride(500, NORTH), { sec: 1, speedMps: 200 }, ride(500, NORTH)), pauses: [101] };
    expect(() => extractTrailGeometry(track, createSegments(track), toTimeRange(0, 201))).toThrow('paused');
  });
});
