import { unzipSync } from 'fflate';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { readActivityFile } from '@bikeskilog/core/files';
import { importFile } from '../support/imports';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const TRACK = trackOfLegs('2026-06-01T08:00:00Z', [{ sec: 600, speedMps: 5 }]);

const server = await startTestServer();
afterAll(() => server.close());

let rider;
beforeEach(async () => {
  rider = await server.signUp();
});

const downloadEntries = async (query = '') => unzipSync(await rider.must('GET', `/export/all${query}`));

test.each([
  ['', 'fit'],
  ['?format=gpx', 'gpx'],
])('GET /export/all%s holds a %s file with every point', async (query, extension) => {
  await rider.addActivity({}, TRACK);
  const entries = await downloadEntries(query);
  expect(Object.keys(entries)).toEqual([`2026-06-01 0800 Ride.${extension}`]);
  expect(readActivityFile(Object.values(entries)[0]).track.points).toHaveLength(601);
});

test('trackless activities and other users’ activities are left out', async () => {
  await rider.addActivity();
  await (await server.signUp()).addActivity({}, TRACK);
  expect(await downloadEntries()).toEqual({});
});

test('activities with the same name get distinct entries', async () => {
  await rider.addActivity({}, TRACK);
  await rider.addActivity({}, TRACK);
  expect(Object.keys(await downloadEntries())).toEqual(['2026-06-01 0800 Ride.fit', '2026-06-01 0800 Ride (2).fit']);
});

test('a gear name cannot add a directory or markup to an entry name', async () => {
  await rider.addActivity({ gearId: (await rider.addGear({ name: '../<b>"é"\\x' })).id }, TRACK);
  expect(Object.keys(await downloadEntries())).toEqual([expect.stringMatching(/^[^/\\<>"]*é[^/\\<>"]*\.fit$/)]);
});

test('the zip imports into another account with the same totals', async () => {
  const { startAt, movingSec, distanceM } = await rider.addActivity({}, TRACK);
  const otherRider = await server.signUp();
  await importFile(otherRider, 'export.zip', await rider.must('GET', '/export/all'));
  expect(await otherRider.must('GET', '/activities')).toMatchObject([
    { startAt, movingSec, distanceM: expect.closeTo(distanceM, 0) },
  ]);
});

test('an unknown format returns 400', async () => {
  expect((await rider.get('/export/all?format=kml')).body.error.fields).toEqual({ format: 'Choose fit or gpx' });
});

test('the 21st export in an hour returns 429', async () => {
  for (let count = 0; count < 20; count++) await rider.must('GET', '/export/all');
  expect((await rider.get('/export/all')).status).toBe(429);
});
