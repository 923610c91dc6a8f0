import { gzipSync } from 'node:zlib';
import { writeGpx } from '@bikeskilog/core/export';
import { readActivityFile, readRouteFile } from '@bikeskilog/core/files';
import { describe, expect, test } from 'vitest';
import { createTcx } from '../../support/activityFiles';
import { getReadError, readText, SAMPLE_TRACK } from './support';

const { points } = SAMPLE_TRACK;
const GPX = writeGpx(SAMPLE_TRACK, { sport: 'ride' });
const TCX = createTcx({ laps: [[points.slice(0, 51), points.slice(51)]], creator: 'Garmin Edge 530' });

describe.each([
  ['GPX', GPX],
  ['TCX', TCX],
])('%s', (_, xml) => {
  test('gives the sport, every point and the pause', () => {
    expect(readText(xml)).toMatchObject({
      sport: 'ride',
      setting: 'outdoor',
      utcOffsetMin: null,
      track: SAMPLE_TRACK,
      totals: { startAt: '2026-06-01T08:00:00.000Z', elapsedSec: 120, movingSec: 100, distanceM: 500, climbM: 20 },
    });
  });

  test.each([
    ['a byte-order mark', `\ufeff${xml}`],
    ['leading spaces', `          ${xml}`],
    ['CRLF', xml.replaceAll('\n', '\r\n')],
    ['a namespace prefix', xml.replace(/<(\/?)(\w+)([ >])/g, '<$1ns:$2$3').replace('xmlns=', 'xmlns:ns=')],
    ['a time offset', xml.replace(/T08(:[\d:.]+)Z/g, 'T10$1+02:00')],
    ['a time offset without a colon', xml.replace(/T08(:[\d:.]+)Z/g, 'T01$1-0700')],
    ['times without a zone', xml.replace(/(\d)Z/g, '$1')],
    ['values on their own lines', xml.replace(/>([^<>\n]+)</g, '>\n  $1\n<')],
    ['CDATA values', xml.replace(/>([^<>\n]+)</g, '><![CDATA[$1]]><')],
  ])('with %s gives the same result', (_, variant) => {
    expect(readText(variant)).toEqual(readText(xml));
  });

  test('gzipped gives the same result', () => {
    expect(readActivityFile(gzipSync(xml))).toEqual(readText(xml));
  });

  test('cut short is refused with its line number', () => {
    expect(getReadError(xml.split('\n').slice(0, 20).join('\n'))).toEqual({
      kind: 'unreadable',
      message: 'The file is damaged or cut short at line 20',
    });
  });
});

describe('a GPX track type', () => {
  const createTypedGpx = (type) => Buffer.from(GPX.replace('cycling', type));

  test.each([
    ['CYCLING_SPORT', 'ride'],
    ['mountain_biking', 'ride'],
    ['EMountainBikeRide', 'ride'],
    ['AlpineSki', 'ski'],
    ['resort_skiing', 'ski'],
    ['freeride skiing', 'ski'],
    ['Snowboarding', 'snowboard'],
    ['unknown', null],
    ['', null],
  ])('of "%s" is %s', (type, expectedSport) => {
    expect(readActivityFile(createTypedGpx(type)).sport).toBe(expectedSport);
  });

  test.each(['running', 'Hike', 'NordicSki', 'cross_country_skiing', 'motorcycling'])('of "%s" is refused', (type) => {
    expect(getReadError(createTypedGpx(type)).kind).toBe('otherSport');
  });

  test('of VirtualRide gives totals without a track', () => {
    expect(readActivityFile(createTypedGpx('VirtualRide'))).toMatchObject({
      setting: 'virtual',
      track: null,
      totals: { movingSec: 100 },
    });
  });

  test('that is absent takes the rider’s answer', () => {
    expect(readActivityFile(createTypedGpx(''), { sport: 'ski' }).sport).toBe('ski');
  });

  test('takes precedence over the rider’s answer', () => {
    expect(readActivityFile(createTypedGpx('cycling'), { sport: 'ski' }).sport).toBe('ride');
  });

  test('is replaced by sportOverride', () => {
    expect(readActivityFile(createTypedGpx('running'), { sportOverride: 'ski' }).sport).toBe('ski');
  });
});

test.each([
  ['a decimal comma', GPX.replace('lat="46.2"', 'lat="46,2"'), 'Line 6: “46,2” is not a number such as 46.25'],
  [
    'an ambiguous date',
    GPX.replace('2026-06-01T08:00:00Z', '01/06/2026'),
    'Line 6: “01/06/2026” is not a time such as 2026-09-12T08:30:00Z',
  ],
])('%s is refused with its line and value', (_, xml, message) => {
  expect(getReadError(xml)).toEqual({ kind: 'unreadable', message });
});

test('a point from before the device’s clock was set is dropped', () => {
  const { totals } = readText(GPX.replace('2026-06-01T08:00:00Z', '1970-01-01T00:00:05Z'));
  expect(totals.startAt).toBe('2026-06-01T08:00:01.000Z');
});

test('an entity declaration is never expanded', () => {
  const xml = '<!DOCTYPE gpx [<!ENTITY word "text">]><gpx><trk><name>&word;</name></trk></gpx>';
  expect(getReadError(xml).message).toBe('The file is damaged or cut short at line 1');
});

describe('TCX', () => {
  test('a new lap is not a pause', () => {
    expect(readText(createTcx({ laps: [[points.slice(0, 20)], [points.slice(20, 50)]] })).track.pauses).toEqual([]);
  });

  test('a barometric device keeps the distance of its laps', () => {
    const tcx = createTcx({ laps: [[points.slice(0, 51)]], creator: 'EDGE705', lapDistanceM: 260 });
    expect(readText(tcx)).toMatchObject({ deviceName: 'EDGE705', totals: { distanceM: 260 } });
  });

  test('without positions gives its lap totals', () => {
    const tcx = createTcx({ laps: [[points]], lapDistanceM: 900 }).replace(/<Position>.*/g, '');
    expect(readText(tcx)).toMatchObject({ track: null, totals: { movingSec: 120, distanceM: 900 } });
  });
});

describe.each([
  ['GPX track without times', GPX.replace(/<time>.*?<\/time>/g, '')],
  ['GPX track with one time for all points', GPX.replace(/T08:\d\d:\d\d/g, 'T08:00:00')],
  ['GPX rte', GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
  ['TCX course', TCX.replaceAll('Activities', 'Courses').replaceAll('Activity', 'Course')],
])('a %s', (_, xml) => {
  test('is refused as an activity and named as a route', () => {
    expect(getReadError(xml)).toEqual({ kind: 'route', message: expect.stringContaining('route') });
  });

  test('is read as a route', () => {
    expect(readRouteFile(Buffer.from(xml)).points).toEqual(points.map(({ lat, lon, ele }) => ({ lat, lon, ele })));
  });
});

test('a route name is one line of at most 60 characters', () => {
  const gpx = writeGpx(SAMPLE_TRACK, { sport: 'ride', name: ` Big\n  loop ${'🚵'.repeat(80)}` });
  expect(readRouteFile(Buffer.from(gpx)).name).toBe(`Big loop ${'🚵'.repeat(51)}`);
});

test('waypoints alone are not a route', () => {
  expect(() => readRouteFile(Buffer.from('<gpx><wpt lat="1" lon="2"/><wpt lat="2" lon="2"/></gpx>'))).toThrow(
    'no route',
  );
});
