import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Activity } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { openAccount, type Account } from '@bikeskilog/mobile/src/store/account';
import { selectEfforts, selectPersonalBests } from '@bikeskilog/mobile/src/store/trailSelectors';
import { editActivity } from '@bikeskilog/mobile/src/store/writes/activities';
import { addTrail } from '@bikeskilog/mobile/src/store/writes/trails';
import { createPhone } from '../support/phone';
import type { Rider } from '../support/rider';
import { startTestServer, type TestServer } from '../support/server';
import { addSeconds, createTestTrail, getTrailInput } from '../support/trails';

const MONDAY = '2025-06-02T09:00:00.000Z';
const TUESDAY = '2025-06-03T09:00:00.000Z';

const trail = createTestTrail();
let server: TestServer;
let rider: Rider;
let phone: ReturnType<typeof createPhone>;
let account: Account;
let bestRide: Activity;
let track: Track;

beforeAll(async () => {
  server = await startTestServer();
  await trail.share(server);
});
afterAll(() => server.close());

beforeEach(async () => {
  rider = await server.signUp();
  await trail.addRide(rider, MONDAY, 300);
  bestRide = await trail.addRide(rider, TUESDAY, 280);
  phone = createPhone(server.url);
  account = await openAccount(phone.services, rider.session);
  await account.sync.now();
  track = await account.tracks.load(bestRide.trackRef!);
  phone.online.set(false);
});
afterEach(() => account.close());

const listBestTimes = () => [...selectPersonalBests(account.store.getState()).values()].map((best) => best.elapsedSec);

async function reconnectPhone() {
  phone.online.set(true);
  await account.sync.now();
}

test('an unsent trim inside the trail moves the personal best', async () => {
  await editActivity(account, bestRide, { trim: { startAt: TUESDAY, endAt: addSeconds(TUESDAY, 200) } });
  expect(listBestTimes()).toEqual([300]);
});

test('an unsent trim to exactly the trail keeps the personal best', async () => {
  const { startAt, endAt } = getTrailInput(bestRide);
  await editActivity(account, bestRide, { trim: { startAt, endAt } });
  expect(listBestTimes()).toEqual([280]);
});

test('a faster possible duplicate holds no personal best', async () => {
  await trail.addRide(rider, TUESDAY, 260);
  await reconnectPhone();
  expect(selectEfforts(account.store.getState())).toHaveLength(3);
  expect(listBestTimes()).toEqual([280]);
});

test('the effort shown offline for a new trail equals the one that the server stores', async () => {
  const { id } = await addTrail(account, bestRide, track, getTrailInput(bestRide));
  const offlineEfforts = selectEfforts(account.store.getState())
    .filter((effort) => effort.trailId === id)
    .map(({ trail: _trail, activity: _activity, ...effort }) => effort);
  expect(offlineEfforts).toHaveLength(1);
  await reconnectPhone();
  expect(
    await rider.must('GET', `/trail-efforts?trailId=${id}&activityId=${offlineEfforts[0].activityId}`),
  ).toMatchObject(offlineEfforts);
});
