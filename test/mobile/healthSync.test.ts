import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@bikeskilog/core/api';
import { createHealthSync } from '@bikeskilog/mobile/src/lib/health/healthSync';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { createHealthStandIn, createWorkout } from '../standIns/health';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const server = await startTestServer();
afterAll(() => server.close());

function createRecentWorkout(ageDays, overrides = {}) {
  const track = trackOfLegs(Date.now() - ageDays * DAY_MS, [{ sec: 600, speedMps: 5 }]);
  return { ...createWorkout(`workout-${ageDays}`, 'ride', track), ...overrides };
}

async function openConnectedPhone(initialWorkouts) {
  const rider = await server.signUp();
  const phone = createPhone(server.url);
  const account = await openAccount(phone.services, rider.session);
  onTestFinished(() => account.close());
  const { health, workouts, faults } = createHealthStandIn();
  workouts.set(initialWorkouts);
  const healthSync = createHealthSync(account, health, phone.services.crashes);
  await healthSync.connectHealth();

  /** Returns the server's activities after the sync. */
  async function runSync() {
    await healthSync.syncWorkouts();
    await account.sync.now();
    return rider.must('GET', '/activities?limit=200');
  }
  const getConnectionState = async () =>
    (await rider.must('GET', '/connections')).find(({ provider }) => provider === 'health').state;
  return { rider, phone, account, healthSync, workouts, faults, runSync, getConnectionState };
}

test('a ride is uploaded with its track and the default gear', async () => {
  const { rider, runSync } = await openConnectedPhone([createRecentWorkout(1)]);
  const bike = await rider.addGear();
  expect(await runSync()).toMatchObject([
    { source: 'health', externalId: 'workout-1', gearId: bike.id, movingSec: 600, trackRef: expect.any(String) },
  ]);
});

test('a snow day is unconfirmed', async () => {
  const { runSync } = await openConnectedPhone([createRecentWorkout(1, { sport: 'snowboard' })]);
  expect(await runSync()).toMatchObject([{ sport: 'snowboard', confirmed: false }]);
});

test('a workout from more than 30 days before connecting is history', async () => {
  const { runSync } = await openConnectedPhone([createRecentWorkout(29), createRecentWorkout(31)]);
  expect((await runSync()).map(({ inReview }) => inReview)).toEqual([false, true]);
});

test('time during a pause is not counted', async () => {
  const workout = createRecentWorkout(1);
  workout.pauses = [{ startMs: workout.startMs + 100_000, endMs: workout.startMs + 300_000 }];
  const { runSync } = await openConnectedPhone([workout]);
  expect(await runSync()).toMatchObject([{ elapsedSec: 600, movingSec: 400 }]);
});

test('a route saved after its workout is attached to the same activity', async () => {
  const workout = createRecentWorkout(1);
  const { workouts, runSync } = await openConnectedPhone([{ ...workout, points: [] }]);
  const [{ id, trackRef }] = await runSync();
  expect(trackRef).toBeNull();
  workouts.set([workout]);
  expect(await runSync()).toMatchObject([{ id, trackRef: id, distanceM: expect.closeTo(3000, -2) }]);
});

test('reconnecting does not duplicate or restore activities', async () => {
  const { rider, healthSync, runSync } = await openConnectedPhone([createRecentWorkout(1), createRecentWorkout(2)]);
  const [deletedActivity, keptActivity] = await runSync();
  await rider.delete(`/activities/${deletedActivity.id}`);
  await healthSync.connectHealth();
  expect(await runSync()).toEqual([keptActivity]);
});

test('an offline history import stops at 100 queued writes and resumes online', async () => {
  const history = Array.from({ length: 130 }, (_, index) => createRecentWorkout(index + 40, { points: [] }));
  const { phone, account, runSync } = await openConnectedPhone(history);
  phone.online.set(false);
  await runSync();
  expect(account.store.getState().queue).toHaveLength(100);
  phone.online.set(true);
  expect(await runSync()).toHaveLength(130);
});

test('a read error sets the error state and is reported without its message', async () => {
  const { phone, faults, runSync, getConnectionState } = await openConnectedPhone([]);
  faults.isFailing = true;
  await runSync();
  expect(await getConnectionState()).toBe('error');
  expect(phone.reports.map(String)).toEqual(['Error: Sync failed: provider=health']);
});

test('a locked phone is not an error', async () => {
  const { faults, runSync, getConnectionState } = await openConnectedPhone([createRecentWorkout(1)]);
  faults.isLocked = true;
  await runSync();
  expect(await getConnectionState()).toBe('connected');
});

test('nothing is imported after a disconnect', async () => {
  const { rider, account, runSync } = await openConnectedPhone([createRecentWorkout(1)]);
  await rider.must('DELETE', '/connections/health');
  await account.sync.now();
  expect(await runSync()).toEqual([]);
});

test('a status update after a disconnect does not reconnect', async () => {
  const { rider, getConnectionState } = await openConnectedPhone([]);
  await rider.must('DELETE', '/connections/health');
  await rider.must('PATCH', '/connections/health', { state: 'connected' });
  expect(await getConnectionState()).toBe('off');
});
