import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Activity } from '@bikeskilog/core/api';
import type { Rider } from '../support/rider';
import { startTestServer, type TestServer } from '../support/server';
import { addPrivateTrail, addSeconds, createTestTrail, getTrailInput, listEfforts } from '../support/trails';

const MONDAY = '2025-06-02T09:00:00.000Z';
const TUESDAY = '2025-06-03T09:00:00.000Z';

let server: TestServer;
let rider: Rider;
let trail: ReturnType<typeof createTestTrail>;
let ride: Activity;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  rider = await server.signUp();
  trail = createTestTrail();
  ride = await trail.addRide(rider, MONDAY, 300);
});

test('creates a private trail from a stretch of a ride', async () => {
  const reply = await rider.post('/trails', getTrailInput(ride));
  expect(reply).toMatchObject({ status: 201, body: { name: 'Secret Chute', shared: false } });
  expect(reply.body.lengthM).toBeCloseTo(1200, -1);
});

test('times the source ride in the same request', async () => {
  const { id } = await addPrivateTrail(rider, ride);
  expect(await listEfforts(rider)).toMatchObject([{ trailId: id, activityId: ride.id, elapsedSec: 300 }]);
});

test('times past rides in a job', async () => {
  await addPrivateTrail(rider, await trail.addRide(rider, TUESDAY, 280));
  await expect.poll(() => listEfforts(rider)).toMatchObject([{ elapsedSec: 280 }, { elapsedSec: 300 }]);
});

test('times later rides', async () => {
  await addPrivateTrail(rider, ride);
  await trail.addRide(rider, TUESDAY, 280);
  expect(await listEfforts(rider)).toMatchObject([{ elapsedSec: 280 }, { elapsedSec: 300 }]);
});

test('does not time another user’s ride', async () => {
  await addPrivateTrail(rider, ride);
  const otherRider = await server.signUp();
  await trail.addRide(otherRider, TUESDAY, 280);
  expect(await listEfforts(otherRider)).toEqual([]);
});

test.each([['GET'], ['PATCH', { name: 'Mine' }], ['DELETE']])(
  'answers 404 to %s from another user',
  async (method, body = undefined) => {
    const { id } = await addPrivateTrail(rider, ride);
    const otherRider = await server.signUp();
    expect((await otherRider.call(method, `/trails/${id}`, body)).status).toBe(404);
  },
);

test('answers 404 when the source ride belongs to another user', async () => {
  const otherRider = await server.signUp();
  expect((await otherRider.post('/trails', getTrailInput(ride))).status).toBe(404);
});

test('stores a repeated create once', async () => {
  const input = { ...getTrailInput(ride), id: randomUUID() };
  await rider.must('POST', '/trails', input);
  await rider.must('POST', '/trails', input);
  expect(await rider.must('GET', '/trails')).toHaveLength(1);
});

test('does not revive a deleted trail when its create is repeated', async () => {
  const input = { ...getTrailInput(ride), id: randomUUID() };
  await rider.must('POST', '/trails', input);
  await rider.must('DELETE', `/trails/${input.id}`);
  await rider.must('POST', '/trails', input);
  expect(await rider.must('GET', '/trails')).toEqual([]);
});

test('renames a trail', async () => {
  const { id } = await addPrivateTrail(rider, ride);
  await rider.must('PATCH', `/trails/${id}`, { name: 'Root Garden' });
  expect(await rider.must('GET', `/trails/${id}`)).toMatchObject({ name: 'Root Garden' });
});

test('deletes the efforts with their trail', async () => {
  const { id } = await addPrivateTrail(rider, ride);
  await rider.must('DELETE', `/trails/${id}`);
  expect(await listEfforts(rider)).toEqual([]);
});

test('keeps the trail when its source ride is deleted', async () => {
  const { id } = await addPrivateTrail(rider, ride);
  await rider.must('DELETE', `/activities/${ride.id}`);
  expect(await rider.must('GET', '/trails')).toMatchObject([{ id }]);
});

test('rejects a stretch under 100 m', async () => {
  const input = getTrailInput(ride);
  const reply = await rider.post('/trails', { ...input, endAt: addSeconds(input.startAt, 20) });
  expect(reply).toMatchObject({ status: 400, body: { error: { message: 'This stretch is too short to time' } } });
});

test('rejects a snow day as the source', async () => {
  const snowDay = await trail.addRide(rider, TUESDAY, 300, { sport: 'ski' });
  expect((await rider.post('/trails', getTrailInput(snowDay))).body.error.fields).toHaveProperty('activityId');
});

test.each([['PATCH', { name: 'Mine' }], ['DELETE']])(
  'answers 403 to %s of a shared trail',
  async (method, body = undefined) => {
    await trail.share(server);
    await trail.addRide(rider, TUESDAY, 300);
    const [{ trailId }] = await listEfforts(rider);
    expect((await rider.call(method, `/trails/${trailId}`, body)).status).toBe(403);
  },
);
