import { expect, test } from 'vitest';
import { eraseAccountStorage } from '@bikeskilog/mobile/src/store/accountStorage';
import { createOfflineSession, createRecordingPhone, RECORDING_START_MS } from '../../support/recordingPhone';
import { trackOfLegs } from '../../support/tracks';

const { points } = trackOfLegs(RECORDING_START_MS, [{ sec: 200, speedMps: 5 }]);

async function signOutDuringRide() {
  const phone = createRecordingPhone();
  const app = await phone.startRide();
  await app.deliverBatch(points.slice(0, 101));
  await app.recorder.detachAccount();
  return { phone, app };
}

test('sign-out switches both sensors off', async () => {
  const { phone, app } = await signOutDuringRide();
  expect([phone.device.isLocationOn, app.isBarometerOn()]).toEqual([false, false]);
});

test('the recording waits, stopped, for the same account’s next sign-in', async () => {
  const { phone } = await signOutDuringRide();
  const app = phone.launchProcess();
  await app.openApp();
  expect(app.getProgress()).toMatchObject({ header: { status: 'stopped' }, durationSec: 100 });
});

test('another account does not see the recording', async () => {
  const { app } = await signOutDuringRide();
  await app.openApp(createOfflineSession());
  expect(app.getProgress()).toBeNull();
});

test('another account’s sign-in stops a recording that a background launch had continued', async () => {
  const phone = createRecordingPhone();
  await phone.startRide();
  const app = phone.launchProcess();
  await app.deliverBatch(points);
  await app.openApp(createOfflineSession());
  expect(app.getProgress()).toBeNull();
  expect(phone.device.isLocationOn).toBe(false);
});

test('fixes that could not be written before sign-out are kept for the next sign-in', async () => {
  let isFull = false;
  const app = await createRecordingPhone().startRide(() => {
    if (isFull) throw new Error('database or disk is full');
  });
  isFull = true;
  await app.deliverBatch(points);
  await app.recorder.detachAccount();
  isFull = false;
  await app.openApp();
  expect(app.getProgress().durationSec).toBe(200);
});

test('a batch that arrives after account deletion stores nothing', async () => {
  const { phone, app } = await signOutDuringRide();
  await eraseAccountStorage(app.account);
  await app.deliverBatch(points.slice(95));
  expect([...phone.stored.values.keys()]).toEqual([]);
});
