import {
  exportActivity,
  sanitizeFileName,
  writeFit,
  writeGpx,
  writeRouteFit,
  writeRouteGpx,
} from '@bikeskilog/core/export';
import { readActivityFile, readRouteFile } from '@bikeskilog/core/files';
import { gpx as convertGpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { describe, expect, test } from 'vitest';
import { sportArbitrary, trackArbitrary } from '../../support/trackArbitraries';
import { readText, SAMPLE_TRACK } from './support';

const MARKUP_NAME = 'Évo <b>&"29"</b>/🚵';
const lineArbitrary = trackArbitrary.filter(({ points }) => points.length > 1);

const parseGpxIndependently = (xml) => convertGpx(new DOMParser().parseFromString(xml, 'text/xml')).features[0];
/** Verifies both checksums and the framing of every message. */
const parseFitIndependently = (bytes) => new FitParser({ force: false, strict: true }).parseAsync(bytes.buffer);

describe('writeGpx', () => {
  test('any track survives a round trip exactly', () => {
    fc.assert(
      fc.property(lineArbitrary, sportArbitrary, (track, sport) => {
        const file = readText(writeGpx(track, { sport }));
        expect([file.sport, file.track]).toEqual([sport, track]);
      }),
    );
  });

  test('an independent parser finds every point, divided at the pause', () => {
    const positions = SAMPLE_TRACK.points.map(({ lat, lon, ele }) => [lon, lat, ele]);
    const { geometry } = parseGpxIndependently(writeGpx(SAMPLE_TRACK, { sport: 'ride' }));
    expect(geometry.coordinates).toEqual([positions.slice(0, 51), positions.slice(51)]);
  });

  test('markup in a name stays text', () => {
    const xml = writeGpx(SAMPLE_TRACK, { sport: 'ride', name: MARKUP_NAME });
    expect(parseGpxIndependently(xml).properties.name).toBe(MARKUP_NAME);
  });

  test('characters that XML cannot hold are removed', () => {
    expect(writeGpx(SAMPLE_TRACK, { sport: 'ride', name: 'a\u0001b\ud800c\uffff' })).toContain('<name>abc</name>');
  });
});

describe('writeFit', () => {
  test('any track with elevations in 0.2 m steps survives a round trip exactly', () => {
    const roundElevation = (point) => ({
      ...point,
      ele: point.ele === null ? null : Math.round(point.ele * 5) / 5 + 0,
    });
    fc.assert(
      fc.property(lineArbitrary, sportArbitrary, (source, sport) => {
        const track = { ...source, points: source.points.map(roundElevation) };
        const file = readActivityFile(writeFit(track, { sport, utcOffsetMin: -420 }));
        const { deviceTotals, ...readTrack } = file.track;
        expect([file.sport, file.utcOffsetMin, readTrack]).toEqual([sport, -420, track]);
      }),
    );
  });

  test('a device’s totals survive a round trip', () => {
    const deviceTotals = { distanceM: 510, climbM: 23 };
    const bytes = writeFit({ ...SAMPLE_TRACK, deviceTotals }, { sport: 'ride' });
    expect(readActivityFile(bytes).totals).toMatchObject(deviceTotals);
  });

  test('an independent parser finds a complete activity', async () => {
    const summary = {
      total_elapsed_time: 120,
      total_timer_time: 100,
      total_moving_time: 100,
      total_distance: 500,
      total_ascent: 20,
      sport: 'alpine_skiing',
    };
    const bytes = writeFit(SAMPLE_TRACK, { sport: 'ski', name: MARKUP_NAME, utcOffsetMin: 60 });
    expect(await parseFitIndependently(bytes)).toMatchObject({
      file_ids: [{ type: 'activity', manufacturer: 'development', product_name: 'Bike Ski Log' }],
      device_infos: [{ device_type: 'barometer' }],
      sports: [{ name: MARKUP_NAME }],
      events: ['start', 'stop_all', 'start', 'stop_all'].map((type) => ({ event: 'timer', event_type: type })),
      records: SAMPLE_TRACK.points.map(({ t, lat, lon, ele, cadence }) => ({
        timestamp: new Date(t * 1000),
        position_lat: expect.closeTo(lat, 6),
        position_long: expect.closeTo(lon, 6),
        altitude: expect.closeTo(ele, 6),
        ...(cadence && { cadence }),
      })),
      laps: [summary],
      sessions: [summary],
      activity: { num_sessions: 1, local_timestamp: new Date('2026-06-01T09:02:00Z') },
    });
  });
});

describe('routes', () => {
  const points = [
    { lat: -16.8, lon: 179.99, ele: 12.4 },
    { lat: -16.8, lon: 180, ele: null },
    { lat: -16.8, lon: -179.99, ele: 50 },
  ];
  const route = { name: MARKUP_NAME, points };

  test.each([
    ['GPX', Buffer.from(writeRouteGpx(route))],
    ['FIT', writeRouteFit(route)],
  ])('a route across the 180th meridian survives a %s round trip', (_, bytes) => {
    expect(readRouteFile(bytes)).toEqual({ ...route, points: [points[0], { ...points[1], lon: -180 }, points[2]] });
  });

  test('an independent parser finds a complete course', async () => {
    expect(await parseFitIndependently(writeRouteFit(route))).toMatchObject({
      file_ids: [{ type: 'course' }],
      course: { name: MARKUP_NAME, sport: 'cycling' },
      laps: [{ total_distance: 2129, total_ascent: 38 }],
      records: [0, 1064.5, 2129].map((distanceM) => ({ distance: expect.closeTo(distanceM, 0) })),
    });
  });
});

describe('exportActivity', () => {
  const activity = { sport: 'ride', setting: 'outdoor', startAt: '2026-06-01T08:00:00.000Z', utcOffsetMin: -600 };

  test.each([
    ['gpx', 'Trail bike', '2026-05-31 2200 Ride - Trail bike.gpx', 'application/gpx+xml'],
    ['fit', null, '2026-05-31 2200 Ride.fit', 'application/vnd.ant.fit'],
  ])('names a %s file by its local start time', (format, gearName, name, mimeType) => {
    expect(exportActivity(activity, SAMPLE_TRACK, gearName, format)).toMatchObject({ name, mimeType });
  });

  test.each(['gpx', 'fit'])('writes UTC times in %s', (format) => {
    const { content } = exportActivity(activity, SAMPLE_TRACK, null, format);
    expect(readActivityFile(content).totals.startAt).toBe(activity.startAt);
  });
});

test.each([
  [MARKUP_NAME, 'Évo b 29 b 🚵'],
  ['../../notes.', 'notes'],
  ['100% #1\r\nbike?', '100 1 bike'],
  ['CON', '_CON'],
  ['/\\', 'Untitled'],
  ['🚵'.repeat(60), '🚵'.repeat(50)],
])('sanitizeFileName(%j) is %j', (text, expectedName) => {
  expect(sanitizeFileName(text)).toBe(expectedName);
});
