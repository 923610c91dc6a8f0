import { describe, expect, test, vi } from 'vitest';
import { FIXES_PER_CHUNK } from '@bikeskilog/mobile/src/lib/recording/journal';
import { selectAll } from '@bikeskilog/mobile/src/store/selectors';
import { createRecordingPhone, RECORDING_START_MS } from '../../support/recordingPhone';
import { trackOfLegs } from '../../support/tracks';

const MINUTE_MS = 60_000;
const { points } = trackOfLegs(RECORDING_START_MS, [{ sec: 600, speedMps: 5 }]);
const firstHalf = points.slice(0, 301);
const secondHalf = points.slice(301);
const delayPoints = (trackPoints, delayMs) => trackPoints.map((point) => ({ ...point, t: point.t + delayMs / 1000 }));

async function recordFirstHalf(beforeWrite?) {
  const phone = createRecordingPhone();
  const app = await phone.startRide(beforeWrite);
  await app.deliverBatch(firstHalf);
  return { phone, app };
}

async function reopenApp(phone, outageMs = 0) {
  phone.device.nowMs += outageMs;
  const app = phone.launchProcess();
  return { ...app, account: await app.openApp() };
}

describe('after a restart', () => {
  const STATES = [
    { command: 'checkpoint', status: 'recording' },
    { command: 'pause', status: 'paused' },
    { command: 'stop', status: 'stopped' },
  ];

  test.each(STATES)('within 15 minutes, the status is still $status', async ({ command, status }) => {
    const { phone, app } = await recordFirstHalf();
    await app.recorder[command]();
    const reopened = await reopenApp(phone, 15 * MINUTE_MS);
    expect(reopened.getProgress()).toMatchObject({ header: { status }, durationSec: 300 });
  });

  test.each(STATES)('over 15 minutes later, a $status ride is interrupted', async ({ command }) => {
    const { phone, app } = await recordFirstHalf();
    await app.recorder[command]();
    const reopened = await reopenApp(phone, 15 * MINUTE_MS + 1000);
    expect(reopened.getProgress()).toMatchObject({ header: { status: 'interrupted' }, durationSec: 300 });
    expect(phone.device.isLocationOn).toBe(false);
  });

  test('a background launch stores fixes with no account open', async () => {
    const { phone } = await recordFirstHalf();
    await phone.launchProcess().deliverBatch(secondHalf);
    expect((await reopenApp(phone)).getProgress().durationSec).toBe(600);
  });

  test('location updates that a reboot ended start again', async () => {
    const { phone } = await recordFirstHalf();
    phone.device.isLocationOn = false;
    await reopenApp(phone, MINUTE_MS);
    expect(phone.device.isLocationOn).toBe(true);
  });

  test('Resume after an interruption leaves a pause', async () => {
    const { phone } = await recordFirstHalf();
    const reopened = await reopenApp(phone, 60 * MINUTE_MS);
    await reopened.recorder.resume();
    await reopened.deliverBatch(delayPoints(secondHalf, 60 * MINUTE_MS));
    expect(reopened.getProgress()).toMatchObject({ durationSec: 599, track: { pauses: [301] } });
  });

  test('fixes from switching the phone on at home are not added to the ride', async () => {
    const { phone } = await recordFirstHalf();
    const app = phone.launchProcess();
    await app.deliverBatch([{ t: points[300].t + 36_000, lat: 46.5, lon: 7.5, ele: 400 }]);
    await app.openApp();
    expect(await app.recorder.save()).toMatchObject({ elapsedSec: 300 });
  });

  test('riding recorded in the background after a long outage is kept', async () => {
    const { phone } = await recordFirstHalf();
    await phone.launchProcess().deliverBatch(delayPoints(secondHalf, 60 * MINUTE_MS));
    const reopened = await reopenApp(phone);
    expect(reopened.getProgress()).toMatchObject({ header: { status: 'interrupted' }, pointCount: points.length });
  });

  test('a backlog of fixes that arrives after the app has opened is kept', async () => {
    const { phone } = await recordFirstHalf();
    const reopened = await reopenApp(phone, 60 * MINUTE_MS);
    await reopened.deliverBatch(secondHalf);
    expect(reopened.getProgress().durationSec).toBe(600);
  });

  test('the timer of a recording without fixes loses less than 5 s', async () => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    for (let second = 0; second < 103; second++) {
      phone.device.nowMs += 1000;
      await app.recorder.checkpoint();
    }
    expect((await reopenApp(phone, 60 * MINUTE_MS)).getProgress().durationSec).toBe(100);
  });

  test('the choices made on the Save screen are kept', async () => {
    const { phone, app } = await recordFirstHalf();
    await app.recorder.setChoices({ conditions: 'mud' });
    expect((await reopenApp(phone)).getProgress().header.conditions).toBe('mud');
  });
});

describe('when storage fails', () => {
  /** Writes fail while their name matches `pattern`. */
  function createWriteFault() {
    const fault = {
      pattern: null,
      beforeWrite(name) {
        if (fault.pattern?.test(name)) throw new Error('database or disk is full');
      },
    };
    return fault;
  }

  test('the failure is shown and reported once', async () => {
    const fault = createWriteFault();
    const { phone, app } = await recordFirstHalf(fault.beforeWrite);
    fault.pattern = /./;
    await app.deliverBatch(secondHalf);
    await app.recorder.checkpoint();
    expect(app.recorder.state.get().hasStorageError).toBe(true);
    expect(phone.reports).toHaveLength(1);
  });

  test('the next checkpoint writes what was missed', async () => {
    const fault = createWriteFault();
    const { phone, app } = await recordFirstHalf(fault.beforeWrite);
    fault.pattern = /./;
    await app.deliverBatch(secondHalf);
    fault.pattern = null;
    await app.recorder.checkpoint();
    expect((await reopenApp(phone)).getProgress().durationSec).toBe(600);
  });

  test.each([/tracks\//, /queue\//])('a save that cannot write %s keeps the recording', async (pattern) => {
    const fault = createWriteFault();
    const { phone, app } = await recordFirstHalf(fault.beforeWrite);
    fault.pattern = pattern;
    await expect(app.recorder.save()).rejects.toThrow('full');
    expect((await reopenApp(phone)).getProgress().durationSec).toBe(300);
  });

  test('Discard after a failed save leaves no track file', async () => {
    const fault = createWriteFault();
    const { phone, app } = await recordFirstHalf(fault.beforeWrite);
    fault.pattern = /queue\//;
    await expect(app.recorder.save()).rejects.toThrow('full');
    await app.recorder.discard();
    expect([...phone.stored.files.keys()]).toEqual([]);
  });

  test('a journal that outlives its save is erased at the next launch', async () => {
    const fault = createWriteFault();
    const { phone, app } = await recordFirstHalf(fault.beforeWrite);
    fault.pattern = /recording\//;
    await app.recorder.save();
    const { account } = await reopenApp(phone);
    expect(phone.listJournalKeys()).toEqual([]);
    expect(selectAll.activities(account.store.getState())).toHaveLength(1);
  });

  test('a batch that arrives while the journal cannot be read is stored later', async () => {
    const { phone } = await recordFirstHalf();
    const app = phone.launchProcess();
    vi.spyOn(app.services.storage, 'getItem').mockRejectedValueOnce(new Error('The file is protected'));
    await app.deliverBatch(secondHalf.slice(0, 100));
    await app.deliverBatch(secondHalf.slice(100));
    expect((await reopenApp(phone)).getProgress().pointCount).toBe(points.length);
  });

  test('a damaged chunk is moved to a file and the other chunks are kept', async () => {
    const { phone } = await recordFirstHalf();
    const secondChunkKey = phone.listJournalKeys().find((key) => key.endsWith('/1'));
    phone.stored.values.set(secondChunkKey, '{"version":1,"del');
    expect((await reopenApp(phone)).getProgress().pointCount).toBe(firstHalf.length - FIXES_PER_CHUNK);
    expect([...phone.stored.files.keys()]).toEqual([expect.stringContaining('/unreadable/')]);
  });

  test('the fixes of a damaged header can still be saved', async () => {
    const { phone } = await recordFirstHalf();
    const headerKey = phone.listJournalKeys().find((key) => key.endsWith('/header'));
    phone.stored.values.set(headerKey, '');
    expect(await (await reopenApp(phone)).recorder.save()).toMatchObject({ movingSec: 300 });
  });
});
