import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { encodeTrack } from '@bikeskilog/core/track';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const START_AT = '2026-06-01T08:00:00.000Z';
const RIDE = { sport: 'ride', startAt: START_AT, movingSec: 3600 };
const ONE_HOUR_TRACK = trackOfLegs(START_AT, [{ sec: 3600, speedMps: 5 }]);

const server = await startTestServer();
afterAll(() => server.close());

let rider;
beforeEach(async () => {
  rider = await server.signUp();
});

const listActivities = () => rider.must('GET', '/activities');

describe('POST /activities', () => {
  test('totals come from the track, not from the request', async () => {
    const activity = await rider.addActivity({ movingSec: 5, distanceM: 1 }, ONE_HOUR_TRACK);
    expect(activity).toMatchObject({ startAt: START_AT, movingSec: 3600, distanceM: expect.closeTo(18_000, -2) });
  });

  test('the track blob is returned unchanged', async () => {
    const { trackRef } = await rider.addActivity({}, ONE_HOUR_TRACK);
    expect(await rider.must('GET', `/tracks/${trackRef}`)).toEqual(Buffer.from(encodeTrack(ONE_HOUR_TRACK)));
  });

  test('concurrent requests with one id create one activity', async () => {
    const body = { ...RIDE, id: randomUUID() };
    const replies = await Promise.all(Array.from({ length: 10 }, () => rider.post('/activities', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await listActivities()).toHaveLength(1);
  });

  test('a repeated create does not restore a deleted activity', async () => {
    const { id } = await rider.addActivity(RIDE);
    await rider.delete(`/activities/${id}`);
    expect((await rider.post('/activities', { ...RIDE, id })).body).toEqual({ id, deleted: true });
    expect(await listActivities()).toEqual([]);
  });

  test('a ride on deleted gear is accepted and keeps the gear id', async () => {
    const bike = await rider.addGear();
    await rider.delete(`/gear/${bike.id}`);
    expect((await rider.addActivity({ gearId: bike.id })).gearId).toBe(bike.id);
  });

  test.each([
    ['sport', { sport: 'run' }],
    ['startAt', { startAt: '2199-01-01T00:00:00Z' }],
    ['startAt', { startAt: 'yesterday' }],
    ['movingSec', { movingSec: -1 }],
    ['conditions', { conditions: 'powder' }],
    ['externalId', { externalId: 'a\0b' }],
    ['track', { track: 'bm90IGEgdHJhY2s=' }],
    ['track', { track: '' }],
    ['userId', { userId: randomUUID() }],
  ])('an invalid %s returns 400 and stores nothing: %j', async (field, overrides) => {
    const reply = await rider.post('/activities', { ...RIDE, ...overrides });
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [field]]);
    expect(await listActivities()).toEqual([]);
  });

  test('skis are rejected on a ride', async () => {
    const skis = await rider.addGear({ type: 'skis' });
    const reply = await rider.post('/activities', { ...RIDE, gearId: skis.id });
    expect(reply.body.error.fields).toEqual({ gearId: 'A ride needs a bike' });
  });

  test('a body over 5 MB returns 413', async () => {
    expect((await rider.post('/activities', { ...RIDE, track: 'A'.repeat(6_000_000) })).status).toBe(413);
  });

  test('malformed JSON returns 400', async () => {
    const reply = await rider.call('POST', '/activities', Buffer.from('{"sport":'), {
      'Content-Type': 'application/json',
    });
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, ['body']]);
  });
});

describe('gear assignment of an import', () => {
  const importRide = (fields = {}) => rider.addActivity({ source: 'garmin', externalId: randomUUID(), ...fields });

  test('the only active bike is assigned', async () => {
    const [bike, retiredBike] = [await rider.addGear(), await rider.addGear()];
    await rider.patch(`/gear/${retiredBike.id}`, { retired: true });
    expect((await importRide()).gearId).toBe(bike.id);
  });

  test('two bikes and no default assign none', async () => {
    await rider.addGear();
    await rider.addGear();
    expect((await importRide()).gearId).toBeNull();
  });

  test('the default bike is assigned', async () => {
    await rider.addGear();
    const defaultBike = await rider.addGear();
    await rider.patch('/me', { defaultBikeId: defaultBike.id });
    expect((await importRide()).gearId).toBe(defaultBike.id);
  });

  test.each([{ setting: 'indoor' }, { setting: 'virtual' }, { inReview: true }])('%j gets no gear', async (fields) => {
    await rider.addGear();
    expect((await importRide(fields)).gearId).toBeNull();
  });
});

describe('PATCH /activities', () => {
  const importSkiDay = () => rider.addActivity({ sport: 'ski', source: 'garmin', externalId: randomUUID() });

  test('a snow day cannot be confirmed without conditions', async () => {
    await rider.addGear({ type: 'skis' });
    const reply = await rider.patch(`/activities/${(await importSkiDay()).id}`, { confirmed: true });
    expect(Object.keys(reply.body.error.fields)).toEqual(['confirmed']);
  });

  test('choosing a snowboard changes the sport of a ski day', async () => {
    const board = await rider.addGear({ type: 'snowboard' });
    const reply = await rider.patch(`/activities/${(await importSkiDay()).id}`, { gearId: board.id });
    expect(reply.body.sport).toBe('snowboard');
  });

  test('a trim recomputes the totals, and removing it restores them', async () => {
    const original = await rider.addActivity({}, ONE_HOUR_TRACK);
    const trim = { startAt: START_AT, endAt: '2026-06-01T08:30:00.000Z' };
    expect((await rider.patch(`/activities/${original.id}`, { trim })).body.movingSec).toBe(1800);
    expect((await rider.patch(`/activities/${original.id}`, { trim: null })).body).toEqual(original);
  });

  test('a trim outside the track is rejected and changes nothing', async () => {
    const original = await rider.addActivity({}, ONE_HOUR_TRACK);
    const trim = { startAt: '2026-06-02T08:00:00Z', endAt: '2026-06-02T09:00:00Z' };
    expect((await rider.patch(`/activities/${original.id}`, { trim })).status).toBe(400);
    expect(await listActivities()).toEqual([original]);
  });

  test('a bulk patch that one activity rejects changes none', async () => {
    const ids = [(await rider.addActivity()).id, (await importSkiDay()).id];
    expect((await rider.patch('/activities', { ids, changes: { conditions: 'mud' } })).status).toBe(400);
    expect((await listActivities()).map(({ conditions }) => conditions)).toEqual([null, null]);
  });

  test('a bulk patch skips deleted activities', async () => {
    const ids = [(await rider.addActivity()).id, (await rider.addActivity()).id];
    await rider.delete(`/activities/${ids[0]}`);
    expect((await rider.patch('/activities', { ids, changes: { conditions: 'mud' } })).body).toEqual({ changed: 1 });
  });
});

test('GET /activities pages newest first', async () => {
  const ids = [];
  for (let count = 0; count < 5; count++) ids.push((await rider.addActivity()).id);
  const page = await rider.must('GET', `/activities?limit=2&after=${ids[1]}`);
  expect(page.map(({ id }) => id)).toEqual([ids[2], ids[3]]);
});
