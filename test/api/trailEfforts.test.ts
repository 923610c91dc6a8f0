import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { FeedPage } from '@bikeskilog/core/api';
import type { Rider } from '../support/rider';
import { startTestServer, type TestServer } from '../support/server';
import { addSeconds, createTestTrail, listEfforts } from '../support/trails';

const MONDAY = '2025-06-02T09:00:00.000Z';
const TUESDAY = '2025-06-03T09:00:00.000Z';

let server: TestServer;
let rider: Rider;
let trail: ReturnType<typeof createTestTrail>;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  rider = await server.signUp();
  trail = createTestTrail();
  await trail.share(server);
});

async function listFeedRecords(owner: Rider, collection: string) {
  const { changes } = await owner.must<FeedPage>('GET', '/changes');
  return changes.filter((change) => change.collection === collection).map((change) => change.record);
}

describe('matching', () => {
  test.each(['recorded', 'garmin'] as const)('times a ride from source %s', async (source) => {
    const ride = await trail.addRide(rider, MONDAY, 300, { source });
    expect(await listEfforts(rider)).toMatchObject([{ activityId: ride.id, elapsedSec: 300, isPB: true }]);
  });

  test.each([{ setting: 'virtual' }, { setting: 'indoor' }, { sport: 'ski' }] as const)(
    'does not time an activity with %o',
    async (fields) => {
      await trail.addRide(rider, MONDAY, 300, fields);
      expect(await listEfforts(rider)).toEqual([]);
    },
  );

  test('removes the effort when its stretch is flipped to a shuttle', async () => {
    const ride = await trail.addRide(rider, MONDAY, 300);
    const flip = { startAt: addSeconds(MONDAY, 100), endAt: addSeconds(MONDAY, 300), kind: 'shuttle' };
    await rider.must('PATCH', `/activities/${ride.id}`, { flips: [flip] });
    expect(await listEfforts(rider)).toEqual([]);
  });

  test('keeps one effort when a second source sends the same ride', async () => {
    await trail.addRide(rider, MONDAY, 300);
    await trail.addRide(rider, MONDAY, 300, { source: 'garmin' });
    expect(await listEfforts(rider)).toHaveLength(1);
  });
});

describe('personal bests', () => {
  test('flags the faster effort', async () => {
    await trail.addRide(rider, MONDAY, 300);
    await trail.addRide(rider, TUESDAY, 280);
    expect(await listEfforts(rider)).toMatchObject([
      { elapsedSec: 280, isPB: true },
      { elapsedSec: 300, isPB: false },
    ]);
  });

  test('gives a tie to the earlier effort, whichever was uploaded first', async () => {
    await trail.addRide(rider, TUESDAY, 300);
    const earlierRide = await trail.addRide(rider, MONDAY, 300);
    expect((await listEfforts(rider)).filter((effort) => effort.isPB)).toMatchObject([{ activityId: earlierRide.id }]);
  });

  test('moves to the next effort when the best ride is deleted', async () => {
    await trail.addRide(rider, MONDAY, 300);
    const bestRide = await trail.addRide(rider, TUESDAY, 280);
    await rider.must('DELETE', `/activities/${bestRide.id}`);
    expect(await listEfforts(rider)).toMatchObject([{ elapsedSec: 300, isPB: true }]);
  });

  test('moves to the next effort when the best ride is trimmed inside the trail', async () => {
    await trail.addRide(rider, MONDAY, 300);
    const bestRide = await trail.addRide(rider, TUESDAY, 280);
    const trim = { startAt: TUESDAY, endAt: addSeconds(TUESDAY, 200) };
    await rider.must('PATCH', `/activities/${bestRide.id}`, { trim });
    expect(await listEfforts(rider)).toMatchObject([{ elapsedSec: 300, isPB: true }]);
  });

  test('counts a possible duplicate only after it is kept', async () => {
    await trail.addRide(rider, MONDAY, 300);
    const duplicate = await trail.addRide(rider, MONDAY, 280);
    const path = `/trail-efforts?activityId=${duplicate.id}`;
    expect(await rider.must('GET', path)).toMatchObject([{ elapsedSec: 280, isPB: false }]);
    await rider.must('PATCH', `/activities/${duplicate.id}`, { duplicateOf: null });
    expect(await rider.must('GET', path)).toMatchObject([{ elapsedSec: 280, isPB: true }]);
  });

  test('ignores a faster effort by another user', async () => {
    await trail.addRide(await server.signUp(), MONDAY, 200);
    await trail.addRide(rider, MONDAY, 300);
    expect(await listEfforts(rider)).toMatchObject([{ elapsedSec: 300, isPB: true }]);
  });
});

describe('privacy', () => {
  test('answers 404 for another user’s effort', async () => {
    await trail.addRide(rider, MONDAY, 300);
    const [effort] = await listEfforts(rider);
    const otherRider = await server.signUp();
    expect((await rider.get(`/trail-efforts/${effort.id}`)).body).toEqual(effort);
    expect((await otherRider.get(`/trail-efforts/${effort.id}`)).status).toBe(404);
  });

  test('lists none of another user’s efforts on a shared trail', async () => {
    await trail.addRide(rider, MONDAY, 300);
    const [{ trailId }] = await listEfforts(rider);
    const otherRider = await server.signUp();
    expect(await otherRider.must('GET', `/trail-efforts?trailId=${trailId}`)).toEqual([]);
  });
});

describe('change feed', () => {
  test('carries a shared trail only after the rider has an effort on it', async () => {
    expect(await listFeedRecords(rider, 'trails')).toEqual([]);
    await trail.addRide(rider, MONDAY, 300);
    expect(await listFeedRecords(rider, 'trails')).toMatchObject([{ name: 'Larch Line', lengthM: 1200, shared: true }]);
  });

  test('carries the new name of a shared trail', async () => {
    await trail.addRide(rider, MONDAY, 300);
    await trail.share(server, 'Upper Larch');
    await expect.poll(() => listFeedRecords(rider, 'trails')).toMatchObject([{ name: 'Upper Larch' }]);
  });
});
