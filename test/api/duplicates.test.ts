import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { writeAccount } from '@bikeskilog/server/account/write';
import { removeSource } from '@bikeskilog/server/activities/remove';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const START_MS = Date.parse('2026-06-01T08:00:00Z');
const TRACK = trackOfLegs(START_MS, [{ sec: 1000, speedMps: 5 }]);

const server = await startTestServer();
afterAll(() => server.close());

let rider;
beforeEach(async () => {
  rider = await server.signUp();
});

const listActivities = () => rider.must('GET', '/activities');

/** Posts a 1,000 s ride from `source` that starts `offsetSec` after START_MS. */
function postRide(source, { offsetSec = 0, ...fields } = {}, track = undefined) {
  const startAt = new Date(START_MS + offsetSec * 1000).toISOString();
  const externalId = source === 'recorded' ? null : randomUUID();
  return rider.addActivity({ source, externalId, startAt, movingSec: 1000, ...fields }, track);
}

describe('same provider and externalId', () => {
  test('the existing record is returned', async () => {
    const first = await postRide('garmin', { externalId: '7' });
    expect(await postRide('garmin', { externalId: '7', offsetSec: 90_000 })).toEqual(first);
  });

  test('externalId is scoped to the user', async () => {
    const first = await postRide('garmin', { externalId: '7' });
    rider = await server.signUp();
    expect((await postRide('garmin', { externalId: '7' })).id).not.toBe(first.id);
  });

  test('a deleted import is not imported again', async () => {
    await rider.delete(`/activities/${(await postRide('garmin', { externalId: '7' })).id}`);
    await postRide('garmin', { externalId: '7' });
    expect(await listActivities()).toEqual([]);
  });

  test('a late track is attached', async () => {
    const { id } = await postRide('health', { externalId: '7' });
    const repeated = await postRide('health', { externalId: '7' }, TRACK);
    expect(repeated).toMatchObject({ id, trackRef: id, distanceM: expect.closeTo(5000, -2) });
  });
});

describe('overlap between providers', () => {
  test.each([
    [199, 1],
    [200, 2],
  ])('a start offset of %i s in 1,000 s leaves %i', async (offsetSec, expectedCount) => {
    await postRide('garmin');
    await postRide('strava', { offsetSec });
    expect(await listActivities()).toHaveLength(expectedCount);
  });

  test('the first source is kept and gains its first track', async () => {
    const { id } = await postRide('health');
    const merged = await postRide('garmin', {}, TRACK);
    expect(merged).toMatchObject({ id, source: 'health', distanceM: expect.closeTo(5000, -2) });
  });

  test('gear and conditions chosen by the user replace defaults', async () => {
    await rider.addGear();
    await postRide('garmin');
    const chosenBike = await rider.addGear();
    const merged = await postRide('recorded', { gearId: chosenBike.id, conditions: 'mud' });
    expect(merged).toMatchObject({ source: 'garmin', gearId: chosenBike.id, conditions: 'mud' });
  });

  test('a merged id resolves to the surviving activity', async () => {
    const survivor = await postRide('garmin');
    const mergedId = randomUUID();
    await postRide('recorded', { id: mergedId });
    const reply = await rider.patch(`/activities/${mergedId}`, { conditions: 'wet' });
    expect(reply.body).toMatchObject({ id: survivor.id, conditions: 'wet' });
  });

  test('removing a provider promotes the recorded copy', async () => {
    await postRide('garmin', {}, TRACK);
    const recordedId = randomUUID();
    await postRide('recorded', { id: recordedId }, TRACK);
    await writeAccount(server.context.db, rider.id, (account) => removeSource(account, 'garmin'));
    expect(await listActivities()).toMatchObject([{ source: 'recorded', trackRef: recordedId }]);
  });
});

describe('possible duplicates', () => {
  test('a short activity inside a long one is marked', async () => {
    const { id } = await postRide('garmin');
    expect((await postRide('strava', { offsetSec: 100, movingSec: 300 })).duplicateOf).toBe(id);
  });

  test('overlapping activities from one provider are marked, not merged', async () => {
    const { id } = await postRide('garmin');
    expect((await postRide('garmin')).duplicateOf).toBe(id);
  });

  test('a possible duplicate adds wear only after it is kept', async () => {
    const bike = await rider.addGear();
    await postRide('garmin', { movingSec: 3600 });
    const duplicate = await postRide('garmin', { movingSec: 3600 });
    expect((await rider.part(bike.id, 'chain')).wearHours).toBe(1);
    await rider.patch(`/activities/${duplicate.id}`, { duplicateOf: null });
    expect((await rider.part(bike.id, 'chain')).wearHours).toBe(2);
  });

  test('deleting the original clears the mark', async () => {
    const original = await postRide('garmin');
    const duplicate = await postRide('garmin');
    await rider.delete(`/activities/${original.id}`);
    expect(await listActivities()).toMatchObject([{ id: duplicate.id, duplicateOf: null }]);
  });
});
