import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteExpiredImportResults } from '@bikeskilog/server/imports/jobs';
import { createActivityFile, createMinimalGpx } from '../support/importSamples';
import { importFile, uploadFile, waitForImports } from '../support/imports';
import { seededRandom } from '../support/random';
import { startTestServer } from '../support/server';

const FIT_RIDE = createActivityFile('fit', '2026-06-01T08:00:00Z');
const GPX_RIDE = createActivityFile('gpx', '2026-06-02T08:00:00Z');
const SPORTLESS_GPX = createMinimalGpx({ startAt: '2026-06-03T08:00:00Z' });
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

const server = await startTestServer();
afterAll(() => server.close());

let rider;
beforeEach(async () => {
  rider = await server.signUp();
});

const listActivities = () => rider.must('GET', '/activities?limit=200');

async function importZip(zip) {
  await uploadFile(rider, 'export.zip', zip);
  const { files } = await waitForImports(rider);
  return Object.fromEntries(files.map(({ name, outcome }) => [name, outcome]));
}

/** Overwrites the uncompressed size that each central directory header declares. */
function setDeclaredSizes(zip, sizeBytes) {
  const bytes = Buffer.from(zip);
  for (
    let offset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
    offset >= 0;
    offset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE, offset + 4)
  ) {
    bytes.writeUInt32LE(sizeBytes, offset + 24);
  }
  return bytes;
}

describe('a single file', () => {
  test.each([
    ['ride.fit', FIT_RIDE],
    ['RIDE.GPX', GPX_RIDE],
    ['ride.fit.gz', gzipSync(FIT_RIDE)],
    ['no extension', GPX_RIDE],
  ])('%s is imported with the default gear', async (name, content) => {
    const bike = await rider.addGear();
    const { outcome, activityId } = await importFile(rider, name, content);
    expect(outcome).toBe('imported');
    expect(await listActivities()).toMatchObject([{ id: activityId, source: 'file', gearId: bike.id, movingSec: 600 }]);
  });

  test('the same content under another name is a duplicate', async () => {
    const { activityId } = await importFile(rider, 'ride.fit', FIT_RIDE);
    expect(await importFile(rider, 'copy.fit', FIT_RIDE)).toMatchObject({ outcome: 'duplicate', activityId });
  });

  test('a file whose activity was deleted is skipped', async () => {
    await rider.delete(`/activities/${(await importFile(rider, 'ride.fit', FIT_RIDE)).activityId}`);
    expect((await importFile(rider, 'ride.fit', FIT_RIDE)).outcome).toBe('skipped');
  });

  test('a snow day is unconfirmed', async () => {
    await importFile(rider, 'ski.fit', createActivityFile('fit', '2026-02-01T08:00:00Z', 'ski'));
    expect(await listActivities()).toMatchObject([{ sport: 'ski', confirmed: false }]);
  });

  test.each([
    ['Europe/Zurich', 120],
    ['Not/AZone', 0],
  ])('timeZone=%s gives a GPX file the UTC offset %i', async (timeZone, utcOffsetMin) => {
    await importFile(rider, 'ride.gpx', GPX_RIDE, timeZone);
    expect(await listActivities()).toMatchObject([{ utcOffsetMin }]);
  });

  test.each([
    ['a run', createMinimalGpx({ type: 'running', startAt: '2026-06-03T08:00:00Z' }), 'skipped', /another sport/],
    ['a route', createMinimalGpx({}), 'skipped', /route/],
    ['a future ride', createMinimalGpx({ type: 'cycling', startAt: '2090-01-01T00:00:00Z' }), 'failed', /future/],
    ['an empty file', new Uint8Array(), 'failed', /empty/],
    ['plain text', strToU8('hello'), 'failed', /not a FIT/],
  ])('%s stores nothing and has a reason', async (_name, content, outcome, reasonPattern) => {
    expect(await importFile(rider, 'file.gpx', content)).toMatchObject({
      outcome,
      reason: expect.stringMatching(reasonPattern),
    });
    expect(await listActivities()).toEqual([]);
  });

  test('a file without a sport is imported once the sport is set', async () => {
    const { id, outcome } = await importFile(rider, 'track.gpx', SPORTLESS_GPX);
    expect(outcome).toBe('needsSport');
    await rider.must('PATCH', '/imports', { id, sport: 'snowboard' });
    await waitForImports(rider);
    expect(await listActivities()).toMatchObject([{ sport: 'snowboard' }]);
  });
});

describe('a zip', () => {
  test('each entry gets its own result', async () => {
    const zip = zipSync({
      'activities/1.fit.gz': gzipSync(FIT_RIDE),
      'activities/broken.fit': strToU8('broken'),
      'activities/2.GPX': GPX_RIDE,
      'activities/3.gpx': SPORTLESS_GPX,
      'activities.csv': strToU8('id'),
      '__MACOSX/activities/._2.GPX': strToU8('resource fork'),
    });
    expect(await importZip(zip)).toEqual({
      'activities/1.fit.gz': 'imported',
      'activities/broken.fit': 'failed',
      'activities/2.GPX': 'imported',
      'activities/3.gpx': 'needsSport',
      'activities.csv': 'skipped',
    });
  });

  test('its activities are history without gear', async () => {
    await rider.addGear();
    await importZip(zipSync({ 'ride.fit': FIT_RIDE }));
    expect(await listActivities()).toMatchObject([{ inReview: true, gearId: null }]);
  });

  test('one level of nested zips is extracted', async () => {
    const innerZip = zipSync({ 'ride.fit': FIT_RIDE, 'deeper.zip': zipSync({ 'ride.gpx': GPX_RIDE }) });
    expect(await importZip(zipSync({ 'UploadedFiles.zip': innerZip }))).toEqual({
      'ride.fit': 'imported',
      'deeper.zip': 'skipped',
    });
  });

  test('120 files are all imported and their results are paged', async () => {
    const entries = Array.from({ length: 120 }, (_, day) => {
      const startAt = new Date(Date.UTC(2025, 0, day)).toISOString();
      return [`${day}.gpx`, createMinimalGpx({ type: 'cycling', startAt })];
    });
    await uploadFile(rider, 'export.zip', zipSync(Object.fromEntries(entries)));
    const firstPage = await waitForImports(rider);
    const secondPage = await rider.must('GET', `/imports?cursor=${firstPage.nextCursor}`);
    expect(firstPage.counts).toEqual({ imported: 120 });
    expect([firstPage.files.length, secondPage.files.length, secondPage.nextCursor]).toEqual([100, 20, null]);
  });

  test('a truncated zip fails with a reason', async () => {
    const result = await importFile(rider, 'export.zip', zipSync({ 'ride.fit': FIT_RIDE }).subarray(0, 200));
    expect(result).toMatchObject({ outcome: 'failed', reason: 'The zip is damaged or was not fully downloaded' });
  });

  test('seeded corruption always gives a result and never a server error', async () => {
    const random = seededRandom(9);
    const zip = zipSync({ 'a.gpx': SPORTLESS_GPX, 'b.zip': zipSync({ 'c.gpx': SPORTLESS_GPX }) });
    for (let iteration = 0; iteration < 150; iteration++) {
      const corrupted = zip.slice();
      for (let count = random.int(1, 4); count > 0; count--)
        corrupted[random.int(2, zip.length - 1)] = random.int(0, 255);
      const { status, body } = await uploadFile(rider, 'export.zip', corrupted);
      expect([status, body.fileCount > 0]).toEqual([202, true]);
    }
    await waitForImports(rider);
    expect(server.logs.filter((line) => line.includes('"level":50'))).toEqual([]);
  });
});

describe('limits', () => {
  test('a Content-Length over 2 GB is rejected before the body is read', async () => {
    const headers = { Authorization: `Bearer ${rider.session.token}`, 'Content-Length': 2_000_000_001 };
    const upload = request(`${server.url}/imports?name=large.zip`, { method: 'POST', headers });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test.each([
    [200_000_000, 'This file is larger than 100 MB'],
    [3_000_000_000, 'This zip unpacks to more than 8 GB'],
    [10, 'The zip is damaged or was not fully downloaded'],
  ])('three entries that declare %i bytes each fail: %s', async (declaredBytes, reason) => {
    const zip = setDeclaredSizes(zipSync({ 'a.gpx': GPX_RIDE, 'b.gpx': GPX_RIDE, 'c.gpx': GPX_RIDE }), declaredBytes);
    expect(await importFile(rider, 'export.zip', zip)).toMatchObject({ outcome: 'failed', reason });
  });
});

describe('results', () => {
  test('another user cannot read them', async () => {
    await importFile(rider, 'ride.fit', FIT_RIDE);
    expect(await (await server.signUp()).must('GET', '/imports')).toEqual({ counts: {}, files: [], nextCursor: null });
  });

  test('clearing them keeps the activities', async () => {
    await importFile(rider, 'ride.fit', FIT_RIDE);
    await rider.must('DELETE', '/imports');
    expect([(await waitForImports(rider)).files.length, (await listActivities()).length]).toEqual([0, 1]);
  });

  test('they expire after 7 days', async () => {
    const { id } = await importFile(rider, 'old.fit', FIT_RIDE);
    await importFile(rider, 'new.gpx', GPX_RIDE);
    await server.context.pool.query(`update import_files set created_at = now() - interval '8 days' where id = $1`, [
      id,
    ]);
    await deleteExpiredImportResults(server.context.db);
    expect((await waitForImports(rider)).files).toMatchObject([{ name: 'new.gpx' }]);
  });
});
