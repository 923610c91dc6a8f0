import { buildTrack, createLiveTrack } from '@bikeskilog/core/track';
import { describe, expect, test } from 'vitest';
import { offsetPoint } from '../../support/trackNoise';
import { createTrack } from './support';

const { points } = createTrack([{ sec: 100, speedMps: 5 }]);

function recordPoints(rawPoints) {
  const liveTrack = createLiveTrack({ sport: 'ride', altitudeSource: 'barometer' });
  for (const point of rawPoints) liveTrack.addPoint(point);
  return liveTrack;
}

const displacePoints = (startIdx, endIdx, eastM) =>
  points.map((point, i) => (i >= startIdx && i <= endIdx ? offsetPoint(point, { eastM }) : point));

test('there is no track before the first point', () => {
  expect(recordPoints([]).getTrack()).toBeNull();
});

test('totals are zero before the first point', () => {
  expect(recordPoints([]).getTotals()).toMatchObject({ movingSec: 0, distanceM: 0, isMoving: false });
});

test('speed comes from positions when the receiver gives none', () => {
  expect(recordPoints(points).getTotals()).toMatchObject({ isMoving: true, speedMps: expect.closeTo(5, 1) });
});

test('the receiver’s speed is preferred', () => {
  expect(recordPoints(points.map((point) => ({ ...point, speed: 5.4 }))).getTotals().speedMps).toBe(5.4);
});

test('a stop shows as not moving', () => {
  const track = createTrack([
    { sec: 100, speedMps: 5 },
    { sec: 3, speedMps: 0 },
  ]);
  expect(recordPoints(track.points).getTotals()).toMatchObject({ movingSec: 100, isMoving: false, speedMps: 0 });
});

test('a point is stored at the blob’s resolution', () => {
  const raw = { t: 1000.7, lat: 46.12345678, lon: -7.98765432, ele: 1234.567, speed: 4.26, accuracyM: 8 };
  expect(recordPoints([raw]).getTrack().points).toEqual([
    { t: 1000, lat: 46.123457, lon: -7.987654, ele: 1234.6, speed: 4.3 },
  ]);
});

test('an invalid elevation or speed is stored as missing', () => {
  const track = recordPoints([{ t: 1000, lat: 46, lon: 7, ele: -500, speed: -1 }]).getTrack();
  expect(track.points).toEqual([{ t: 1000, lat: 46, lon: 7, ele: null }]);
});

test.each([
  ['inaccurate', { accuracyM: 51 }],
  ['repeated', { t: points[49].t }],
  ['out of order', { t: points[10].t }],
  ['at 0,0', { lat: 0, lon: 0, t: points[50].t + 1e7 }],
  ['outside the globe', { lat: 91 }],
  ['not a number', { lon: NaN }],
  ['too far to reach', { lat: 47 }],
])('a point that is %s is refused', (_, fields) => {
  expect(recordPoints(points.slice(0, 50)).addPoint({ ...points[50], ...fields })).toBe(false);
});

describe('position errors', () => {
  test.each([
    ['one point 40 m aside', displacePoints(50, 50, 40)],
    ['8 points 2 km aside', displacePoints(50, 57, 2000)],
  ])('%s adds no distance', (_, rawPoints) => {
    expect(recordPoints(rawPoints).getTotals()).toMatchObject({ movingSec: 100, distanceM: 500 });
  });

  test('a wrong first point is replaced by the points after it', () => {
    const times = recordPoints(displacePoints(0, 0, 2000))
      .getTrack()
      .points.map(({ t }) => t);
    expect(times).toEqual(points.slice(1).map(({ t }) => t));
  });

  test('a lasting jump becomes a pause and loses no point', () => {
    const track = recordPoints(displacePoints(50, 100, 20_000)).getTrack();
    expect([track.points.length, track.pauses]).toEqual([101, [50]]);
  });
});

test('only a pause between two points is stored, and only once', () => {
  const liveTrack = recordPoints([]);
  for (const point of points.slice(0, 2)) {
    liveTrack.addPause();
    liveTrack.addPoint(point);
    liveTrack.addPause();
  }
  expect(liveTrack.getTrack().pauses).toEqual([1]);
});

describe('buildTrack', () => {
  test('sorts groups and their points by time', () => {
    const track = buildTrack([points.slice(60).reverse(), [], points.slice(0, 60).reverse()], 'gps');
    expect([track.points.map(({ t }) => t), track.pauses]).toEqual([points.map(({ t }) => t), [60]]);
  });

  test('stores at most 10,000 pauses and loses no point', () => {
    const groups = createTrack([{ sec: 10_500, speedMps: 5 }]).points.map((point) => [point]);
    const track = buildTrack(groups, 'gps');
    expect([track.points.length, track.pauses.length]).toEqual([10_501, 10_000]);
  });

  test('returns null when no point is valid', () => {
    expect(buildTrack([[{ t: 1000, lat: 0, lon: 0, ele: null }]], 'gps')).toBeNull();
  });
});
