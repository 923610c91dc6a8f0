import { analyzeTrack, measureRoute, trackThumbnail } from '@bikeskilog/core/track';
import { decodePolyline } from '@bikeskilog/core/geo';
import { describe, expect, test } from 'vitest';
import { addNoise, downsamplePoints } from '../../support/trackNoise';
import { trackOfLegs } from '../../support/tracks';
import { analyzeRide, createTrack, formatTime, removePoints, START_AT } from './support';

const LEVEL = { sec: 600, speedMps: 5 };

describe('moving time', () => {
  test.each(['barometer', 'gps'])('a steady hour loses nothing to warm-up (%s)', (altitudeSource) => {
    const track = createTrack([{ sec: 3600, speedMps: 5, ascentMps: 0.1 }], altitudeSource);
    expect(analyzeRide(track).totals).toEqual({
      startAt: START_AT,
      elapsedSec: 3600,
      movingSec: 3600,
      pedaledSec: 3600,
      distanceM: 18_000,
      climbM: 360,
      pedaledClimbM: 360,
      descentM: 0,
      runs: 0,
      uplift: null,
    });
  });

  test.each([2, 10, 60])('a point every %i s gives the same result', (intervalSec) => {
    const track = createTrack([LEVEL, { sec: 300, speedMps: 0 }, LEVEL]);
    track.points = downsamplePoints(track.points, intervalSec);
    expect(analyzeRide(track).totals).toMatchObject({ movingSec: 1200, distanceM: 6000 });
  });

  test('a stop is excluded to the second', () => {
    const { totals } = analyzeRide(createTrack([LEVEL, { sec: 47, speedMps: 0 }, LEVEL]));
    expect(totals).toMatchObject({ movingSec: 1200, elapsedSec: 1247 });
  });

  test('pushing a bike at 2 km/h is moving', () => {
    expect(analyzeRide(createTrack([{ sec: 900, speedMps: 2 / 3.6 }])).totals.movingSec).toBe(900);
  });

  test('jitter of 3 m at a standstill is not moving', () => {
    const track = createTrack([{ sec: 1800, speedMps: 0 }], 'gps');
    track.points = addNoise(track.points, { seed: 3, horizontalM: 3, verticalM: 5 });
    expect(analyzeRide(track).totals).toMatchObject({ movingSec: 0, distanceM: 0, climbM: 0 });
  });

  test('a U-turn is moving', () => {
    expect(analyzeRide(createTrack([LEVEL, { ...LEVEL, heading: 180 }])).totals.movingSec).toBe(1200);
  });

  test('laps of a pump track are moving', () => {
    expect(analyzeRide(createTrack([LEVEL, { ...LEVEL, turn: 24 }])).totals.movingSec).toBe(1200);
  });

  test('a position that updates every 3 s is moving throughout', () => {
    const track = createTrack([LEVEL]);
    track.points = track.points.map(({ t }, i, points) => ({ ...points[i - (i % 3)], t }));
    expect(analyzeRide(track).totals).toMatchObject({ movingSec: 598, distanceM: 3000 });
  });
});

describe('gaps and pauses', () => {
  const createGapTrack = (gap) => removePoints(createTrack([LEVEL, gap, LEVEL]), 600, 600 + gap.sec);

  test('a 15-minute gap with displacement is moving', () => {
    const { totals } = analyzeRide(createGapTrack({ sec: 900, speedMps: 5 }));
    expect(totals).toMatchObject({ movingSec: 2100, distanceM: 10_500 });
  });

  test('a gap without displacement is a stop', () => {
    expect(analyzeRide(createGapTrack({ sec: 300, speedMps: 0.1 })).totals.movingSec).toBe(1200);
  });

  test('a gap over 15 minutes is a pause', () => {
    const { totals } = analyzeRide(createGapTrack({ sec: 901, speedMps: 5, ascentMps: 0.2 }));
    expect(totals).toMatchObject({ elapsedSec: 2101, movingSec: 1200, distanceM: 6000, climbM: 0 });
  });

  test.each(['ride', 'ski'])('a gap over 15 minutes in a gondola is a lift (%s)', (sport) => {
    const { totals } = analyzeTrack(createGapTrack({ sec: 1000, speedMps: 4, ascentMps: 1 }), { sport });
    expect(totals).toMatchObject({ movingSec: 2200, pedaledSec: 1200, climbM: 1000, uplift: 'lift' });
  });

  test.each(['barometer', 'gps'])('nothing accrues across a pause (%s)', (altitudeSource) => {
    const track = { ...createGapTrack({ sec: 300, speedMps: 10, ascentMps: 1 }), pauses: [601], altitudeSource };
    expect(analyzeRide(track).totals).toMatchObject({ movingSec: 1200, distanceM: 6000, climbM: 0, uplift: null });
  });

  test('an impossible jump in a stored track adds no distance', () => {
    const track = createTrack([LEVEL, { sec: 1, speedMps: 5000 }, LEVEL]);
    expect(analyzeRide(track).totals.distanceM).toBe(6000);
  });
});

describe('climb', () => {
  const createHills = (count, heightM, sec) =>
    Array.from({ length: 2 * count }, (_, i) => ({ sec, speedMps: 5, ascentMps: ((i % 2 ? -1 : 1) * heightM) / sec }));

  test('a barometer counts each 3.5 m hill in full', () => {
    expect(analyzeRide(createTrack(createHills(10, 3.5, 30))).totals).toMatchObject({ climbM: 35, descentM: 35 });
  });

  test('a barometer ignores hills under 3.5 m', () => {
    expect(analyzeRide(createTrack(createHills(10, 3.4, 30))).totals).toMatchObject({ climbM: 0, descentM: 0 });
  });

  test('GPS altitude ignores oscillations of 15 m within a minute', () => {
    expect(analyzeRide(createTrack([LEVEL, ...createHills(20, 15, 15), LEVEL], 'gps')).totals.climbM).toBe(0);
  });

  test.each([
    ['barometer', 1],
    ['barometer', 20],
    ['gps', 1],
    ['gps', 20],
  ])('a %s spike that lasts %i s is ignored', (altitudeSource, spikeSec) => {
    const track = createTrack([LEVEL], altitudeSource);
    for (const point of track.points.slice(300, 300 + spikeSec)) point.ele += 900;
    expect(analyzeRide(track).totals).toMatchObject({ climbM: 0, descentM: 0 });
  });

  test('a spike is not the high point', () => {
    const track = createTrack([LEVEL]);
    track.points[300].ele += 900;
    expect(analyzeRide(track).highPointM).toBe(1000);
  });

  test('a barometer recalibration is not climb', () => {
    const track = createTrack([LEVEL, { sec: 1, speedMps: 5, ascentMps: 60 }, LEVEL]);
    expect(analyzeRide(track).totals.climbM).toBe(0);
  });

  test('altitude that wanders during a stop is ignored', () => {
    const stop = createHills(3, 20, 100).map((leg) => ({ ...leg, speedMps: 0 }));
    expect(analyzeRide(createTrack([LEVEL, ...stop, LEVEL])).totals.climbM).toBe(0);
  });

  test('missing elevations are interpolated in the profile', () => {
    const track = createTrack([{ ...LEVEL, ascentMps: 0.1 }]);
    for (const point of track.points.slice(100, 300)) point.ele = null;
    expect(analyzeRide(track).profile.eleM[200]).toBeCloseTo(1020, 6);
  });

  test('a track without elevation has no elevation profile', () => {
    const track = createTrack([LEVEL]);
    for (const point of track.points) point.ele = null;
    expect(analyzeRide(track)).toMatchObject({ totals: { climbM: 0 }, profile: { eleM: null }, highPointM: null });
  });
});

describe('runs', () => {
  const LIFT = { sec: 300, speedMps: 3, ascentMps: 1, heading: 0 };
  const RUN = { sec: 150, speedMps: 10, ascentMps: -2, heading: 180 };

  test('each descent between lifts is a run', () => {
    const { totals } = analyzeTrack(createTrack([LIFT, RUN, LIFT, RUN, LIFT, RUN]), { sport: 'ski' });
    expect(totals).toMatchObject({ runs: 3, descentM: 900, pedaledClimbM: 0 });
  });

  test('a stop and a small rise do not divide a run', () => {
    const track = createTrack([RUN, { sec: 200, speedMps: 0 }, { sec: 20, speedMps: 5, ascentMps: 0.5 }, RUN]);
    expect(analyzeTrack(track, { sport: 'snowboard' }).totals.runs).toBe(1);
  });

  test('a lift ridden while paused divides two runs', () => {
    const track = { ...removePoints(createTrack([RUN, LIFT, RUN]), 150, 450), pauses: [151] };
    expect(analyzeTrack(track, { sport: 'ski' }).totals).toMatchObject({ runs: 2, climbM: 0, descentM: 600 });
  });
});

describe('trim', () => {
  const track = createTrack([{ sec: 1000, speedMps: 5, ascentMps: 0.1 }]);
  const analyzeTrimmed = (startSec, endSec) =>
    analyzeRide(track, { trim: { startAt: formatTime(startSec), endAt: formatTime(endSec) } });

  test('totals cover only the kept points', () => {
    expect(analyzeTrimmed(100, 700).totals).toMatchObject({
      startAt: formatTime(100),
      elapsedSec: 600,
      movingSec: 600,
      distanceM: 3000,
      climbM: 60,
    });
  });

  test('indexes refer to the whole track', () => {
    expect(analyzeTrimmed(100, 700)).toMatchObject({
      firstIdx: 100,
      lastIdx: 700,
      segments: [{ startIdx: 100, endIdx: 700, kind: 'pedaled' }],
    });
  });

  test('running totals are constant outside the kept points', () => {
    const { movingSec } = analyzeTrimmed(100, 700).profile;
    expect([0, 100, 101, 700, 1000].map((i) => movingSec[i])).toEqual([0, 0, 1, 600, 600]);
  });

  test.each([
    [1000, 2000],
    [-50, -10],
    [10.2, 11.8],
  ])('a trim from %d s to %d s keeps fewer than 2 points and is ignored', (startSec, endSec) => {
    expect(analyzeTrimmed(startSec, endSec).totals.movingSec).toBe(1000);
  });
});

describe('device totals', () => {
  const track = createTrack([{ sec: 2000, speedMps: 5, ascentMps: 0.2 }]);
  const deviceTotals = { distanceM: 10_200, climbM: 380 };

  test('plausible totals are kept', () => {
    expect(analyzeRide({ ...track, deviceTotals }).totals).toMatchObject({ ...deviceTotals, pedaledClimbM: 380 });
  });

  test.each([
    { distanceM: 0, climbM: 0 },
    { distanceM: 50_000, climbM: 1200 },
  ])('implausible totals are replaced: %o', (implausibleTotals) => {
    const { totals } = analyzeRide({ ...track, deviceTotals: implausibleTotals });
    expect(totals).toMatchObject({ distanceM: 10_000, climbM: 400 });
  });

  test('the totals of a device without a barometer are ignored', () => {
    const { totals } = analyzeRide({ ...track, deviceTotals, altitudeSource: 'gps' });
    expect(totals).toMatchObject({ distanceM: 10_000, climbM: 400 });
  });

  test('a trim keeps its share of the totals', () => {
    const trim = { startAt: formatTime(0), endAt: formatTime(1000) };
    expect(analyzeRide({ ...track, deviceTotals }, { trim }).totals).toMatchObject({ distanceM: 5100, climbM: 190 });
  });
});

test('a single point has zero totals and one segment', () => {
  expect(analyzeRide(createTrack([]))).toMatchObject({
    totals: { elapsedSec: 0, movingSec: 0, distanceM: 0 },
    segments: [{ startIdx: 0, endIdx: 0, kind: 'pedaled' }],
    highPointM: 1000,
    topSpeedMps: 0,
  });
});

test('crossing the 180th meridian is an ordinary step', () => {
  const track = trackOfLegs(START_AT, [{ ...LEVEL, heading: 90 }], { lat: -16.8, lon: 179.99, ele: 10 });
  expect(analyzeRide(track).totals).toMatchObject({ movingSec: 600, distanceM: 3000 });
});

describe('top speed', () => {
  test('equals the speed of the fastest stretch', () => {
    expect(analyzeRide(createTrack([LEVEL, { sec: 20, speedMps: 15 }, LEVEL])).topSpeedMps).toBeCloseTo(15, 3);
  });

  test('gains at most 3 m/s from a position jump', () => {
    expect(analyzeRide(createTrack([LEVEL, { sec: 1, speedMps: 49 }, LEVEL])).topSpeedMps).toBeCloseTo(8, 3);
  });
});

describe('trackThumbnail', () => {
  const getVertices = (track) => decodePolyline(trackThumbnail(track, analyzeRide(track)));

  test('keeps the ends and the corner of a line', () => {
    const track = createTrack([
      { sec: 400, speedMps: 5 },
      { sec: 400, speedMps: 5, heading: 90 },
    ]);
    expect(getVertices(track)).toEqual([
      { lat: 46.2, lon: 7.3 },
      { lat: 46.21799, lon: 7.3 },
      { lat: 46.21799, lon: 7.326 },
    ]);
  });

  test('has at most 48 points', () => {
    expect(getVertices(createTrack([{ sec: 20_000, speedMps: 5, turn: 0.2 }])).length).toBeLessThanOrEqual(48);
  });

  test('accepts a single point', () => {
    expect(getVertices(createTrack([]))).toEqual([{ lat: 46.2, lon: 7.3 }]);
  });
});

describe('measureRoute', () => {
  const { points } = createTrack([{ ...LEVEL, ascentMps: 0.1 }]);

  test('gives length and climb', () => {
    expect(measureRoute(points)).toEqual({ distanceM: 3000, climbM: 60 });
  });

  test('gives a null climb without elevations', () => {
    expect(measureRoute(points.map(({ lat, lon }) => ({ lat, lon })))).toEqual({ distanceM: 3000, climbM: null });
  });
});
