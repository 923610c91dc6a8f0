import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportActivity, writeRouteFit, writeRouteGpx } from '@bikeskilog/core/export';
import { readActivityFile, readRouteFile } from '@bikeskilog/core/files';
import { decodeFitFile } from '@bikeskilog/core/fit';
import FitParser from 'fit-file-parser';
import { describe, expect, onTestFinished, test } from 'vitest';
import { referencePath } from './reference';

const { files } = JSON.parse(readFileSync(referencePath('corpus/rides.json'), 'utf8'));
const readBytes = (name) => readFileSync(referencePath(`corpus/files/${name}`));

function expectRideWithTrack({ name, reference, computed }, options) {
  const { sport, setting, track, totals } = readActivityFile(readBytes(name), options);
  expect({ sport, setting, uplift: totals.uplift }).toEqual({ sport: 'ride', setting: 'outdoor', uplift: null });
  expect(track.points.length / reference.pointsWithPosition).toBeCloseTo(1, 2);
  expect(Math.abs(totals.distanceM / computed.distanceM - 1)).toBeLessThan(0.03);
}

const expectNoSport = ({ name }) => expect(readActivityFile(readBytes(name)).sport).toBeNull();
const expectRoute = ({ name, reference }) =>
  expect(readRouteFile(readBytes(name)).points).toHaveLength(reference.points);

function expectDeviceTotalsOnly({ name, reference }, setting) {
  const [{ timerSec, distanceM }] = reference.deviceTotals;
  const totals = { movingSec: Math.round(timerSec), distanceM: Math.round(distanceM) };
  expect(readActivityFile(readBytes(name))).toMatchObject({ sport: 'ride', setting, track: null, totals });
}

const ASSERTIONS = {
  'a ride with a track': expectRideWithTrack,
  'a ride with a track; may ask for the sport first': (file) => expectRideWithTrack(file, { sport: 'ride' }),
  'asks for the sport, then a ride with the points before the cut': (file) => {
    expectNoSport(file);
    expectRideWithTrack(file, { sport: 'ride' });
  },
  'one ride: the cycling leg alone': ({ name, reference }) => {
    const leg = reference.deviceTotals.find(({ sport }) => sport === 'cycling');
    const totals = { distanceM: Math.round(leg.distanceM), elapsedSec: expect.closeTo(leg.elapsedSec, -1) };
    expect(readActivityFile(readBytes(name))).toMatchObject({ sport: 'ride', track: expect.anything(), totals });
  },
  'a ride with no track': (file) => expectDeviceTotalsOnly(file, 'indoor'),
  'a virtual ride, not mapped': (file) => expectDeviceTotalsOnly(file, 'virtual'),
  'loads as a route; as an activity it asks for the sport': (file) => {
    expectRoute(file);
    expectNoSport(file);
  },
  'refused as an activity, with a message that it is a route; loads as a route': (file) => {
    expect(() => readActivityFile(readBytes(file.name))).toThrow('This is a route');
    expectRoute(file);
  },
  'read without error; asks for the sport': expectNoSport,
};

test.each(files)('$name: $expect', (file) => {
  ASSERTIONS[file.expect](file);
});

test.each(files.filter(({ name }) => name.endsWith('.fit')))(
  '$name decodes as in fit-file-parser',
  async ({ name }) => {
    const formatValues = (...values) => values.map((value) => value?.toFixed(5)).join();
    const { records } = await new FitParser().parseAsync(readBytes(name));
    const expected = records.map((record) =>
      formatValues(
        record.timestamp / 1000,
        record.position_lat,
        record.position_long,
        record.enhanced_altitude ?? record.altitude,
        record.cadence,
      ),
    );
    const actual = decodeFitFile(readBytes(name), Infinity).record.map((record) =>
      formatValues(record.timestamp, record.lat, record.lon, record.enhancedEle ?? record.ele, record.cadence),
    );
    // fit-file-parser also returns the partial record at the end of a file that is cut short.
    expect(actual).toEqual(name.includes('cut-short') ? expected.slice(0, -1) : expected);
  },
);

const runTool = (command, args, input) =>
  execFileSync(command, args, { input, encoding: 'utf8', stdio: 'pipe', maxBuffer: 1e8 });

/** Validates `content` against the GPX 1.1 schema, and returns the track's name. Throws when it is invalid. */
function validateGpx(content) {
  runTool('xmllint', ['--noout', '--nonet', '--schema', referencePath('corpus/gpx-1.1.xsd'), '-'], content);
  return runTool('xmllint', ['--xpath', 'string(//*[local-name()="name"])', '-'], content).trim();
}

/** gpsbabel reads FIT only from a file. */
function convertFitWithGpsbabel(content) {
  const directory = mkdtempSync(join(tmpdir(), 'bikeskilog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'export.fit');
  writeFileSync(path, content);
  return Buffer.from(runTool('gpsbabel', ['-i', 'garmin_fit', '-f', path, '-o', 'gpx', '-F', '-']));
}

describe.each([
  'ride-coros-dura-01.fit',
  'ride-garmin-edge530-01.fit',
  'ride-gpx10-no-elevation-01.gpx',
  'ride-strava-export-01.tcx',
  'ski-skitracks-02.gpx',
])('the export of %s', (name) => {
  const { track, totals, setting, sport } = readActivityFile(readBytes(name), { sport: 'ride' });
  const activity = { sport, setting, startAt: totals.startAt, utcOffsetMin: 120 };
  const exportFile = (format) => exportActivity(activity, track, '<&"/ Évo </name>', format);

  test('is valid GPX in which the gear name stays text', () => {
    expect(validateGpx(exportFile('gpx').content)).toMatch(/^(Ride|Ski day) - <&"\/ Évo <\/name>$/);
  });

  test('has a file name without markup or separators', () => {
    expect(exportFile('fit').name).toMatch(/^[\d -]+ (Ride|Ski day) - Évo name\.fit$/);
  });

  test('is FIT from which gpsbabel reads every point', () => {
    const formatPoints = (points) =>
      points.map(({ t, lat, lon, ele }) => [t, lat, lon, ele && Math.round(ele * 5 + 1e-6)].join());
    const converted = readActivityFile(convertFitWithGpsbabel(exportFile('fit').content));
    expect(formatPoints(converted.track.points)).toEqual(formatPoints(track.points));
  });
});

describe('the export of a route', () => {
  const route = { ...readRouteFile(readBytes('route-rwgps-no-time-01.gpx')), name: 'Up & <down>' };

  test('is valid GPX', () => {
    expect(validateGpx(writeRouteGpx(route))).toBe(route.name);
  });

  test('is a FIT course from which gpsbabel reads every point', () => {
    expect(readRouteFile(convertFitWithGpsbabel(writeRouteFit(route))).points).toHaveLength(route.points.length);
  });
});
