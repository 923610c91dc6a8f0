import { describe, expect, test } from 'vitest';
import { selectAll } from '@bikeskilog/mobile/src/store/selectors';
import { createFix } from '../../standIns/locationFixes';
import {
  createRecordingPhone,
  RECORDING_START_MS,
  RIDE_WITHOUT_GEAR,
  splitIntoBatches,
} from '../../support/recordingPhone';
import { trackOfLegs } from '../../support/tracks';

const { points } = trackOfLegs(RECORDING_START_MS, [{ sec: 300, speedMps: 5, ascentMps: 0.2 }]);
const getTimes = (trackPoints) => trackPoints.map(({ t }) => t);

describe('fixes', () => {
  test('a steady ride counts every second', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch(points);
    expect(app.getProgress().totals.movingSec).toBe(300);
  });

  test('batches that arrive in reverse give the track in time order', async () => {
    const app = await createRecordingPhone().startRide();
    for (const batch of splitIntoBatches(points, 7).reverse()) {
      await app.deliverBatch(batch);
      app.getProgress();
    }
    expect(getTimes(app.getProgress().track.points)).toEqual(getTimes(points));
  });

  test('concurrent, overlapping batches store each fix once', async () => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    await Promise.all([app.deliverBatch(points.slice(0, 200)), app.deliverBatch(points.slice(100))]);
    const restarted = phone.launchProcess();
    await restarted.openApp();
    expect(getTimes(restarted.getProgress().track.points)).toEqual(getTimes(points));
  });

  test('two fixes a second are thinned to one', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch(points.flatMap((point) => [point, { ...point, t: point.t + 0.4 }]));
    expect(app.getProgress().pointCount).toBe(points.length);
  });

  test('a cached fix from before Start is left out', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch([{ t: points[0].t - 3600, lat: 46.3, lon: 7.4, ele: 500 }]);
    await app.deliverBatch(points);
    expect(getTimes(app.getProgress().track.points)).toEqual(getTimes(points));
  });

  test('a fix stamped far in the future does not block later fixes', async () => {
    const app = await createRecordingPhone().startRide();
    await app.recorder.addFixes([createFix({ ...points[0], t: points[0].t + 86_400 })]);
    await app.deliverBatch(points);
    await app.recorder.stop();
    expect(getTimes(app.getProgress().track.points)).toEqual(getTimes(points));
  });

  test.each([-3600, -45, 45, 3600])('a ride is whole when the phone’s clock is off by %i s', async (errorSec) => {
    const phone = createRecordingPhone();
    phone.device.nowMs += errorSec * 1000;
    const app = await phone.startRide();
    for (const point of points) {
      phone.device.nowMs = (point.t + errorSec) * 1000;
      await app.recorder.addFixes([createFix(point)]);
    }
    expect(await app.recorder.save()).toMatchObject({ movingSec: 300, startAt: '2025-06-14T08:00:00.000Z' });
  });
});

describe('GPS quality', () => {
  test.each([
    [5, 'good'],
    [20, 'weak'],
    [3000, 'poor'],
  ])('an accuracy of %i m is %s', async (accuracyM, expected) => {
    const app = await createRecordingPhone().startRide();
    await app.recorder.addFixes([createFix(points[0], accuracyM)]);
    expect(app.getProgress().gpsQuality).toBe(expected);
  });

  test('a poor fix is not recorded', async () => {
    const app = await createRecordingPhone().startRide();
    await app.recorder.addFixes([createFix(points[0], 3000)]);
    expect(app.getProgress().pointCount).toBe(0);
  });

  test('the signal is lost after 20 s without a fix', async () => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    await app.deliverBatch(points);
    phone.device.nowMs += 21_000;
    await app.recorder.checkpoint();
    expect(app.getProgress().gpsQuality).toBe('lost');
  });
});

test('the barometer resumes when the app is reopened after Android destroyed its activity', async () => {
  const app = await createRecordingPhone().startRide();
  app.destroyAndroidActivity();
  await app.openApp();
  expect(app.isBarometerOn()).toBe(true);
});

describe('pause', () => {
  test('switches both sensors off', async () => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    await app.recorder.pause();
    expect([phone.device.isLocationOn, app.isBarometerOn()]).toEqual([false, false]);
  });

  test('nothing accrues across it', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch(points.slice(0, 101));
    await app.recorder.pause();
    await app.deliverBatch(points.slice(101, 200));
    await app.recorder.resume();
    await app.deliverBatch(points.slice(200));
    expect(app.getProgress()).toMatchObject({ totals: { movingSec: 200 }, track: { pauses: [101] } });
  });

  test('a late batch from before it still counts', async () => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    await app.deliverBatch(points.slice(0, 290));
    phone.device.nowMs = points[300].t * 1000;
    await app.recorder.pause();
    await app.deliverBatch(points.slice(290));
    expect(app.getProgress().totals.movingSec).toBe(300);
  });
});

describe('location updates', () => {
  test('a failed start is shown and the timer runs', async () => {
    const phone = createRecordingPhone();
    phone.device.hasLocationAccess = false;
    const app = await phone.startRide();
    expect(app.recorder.state.get()).toMatchObject({ hasLocationError: true, header: { status: 'recording' } });
  });

  test('a failed start is retried in the foreground', async () => {
    const phone = createRecordingPhone();
    phone.device.hasLocationAccess = false;
    const app = await phone.startRide();
    phone.device.hasLocationAccess = true;
    await app.recorder.handleForeground();
    expect(phone.device.isLocationOn).toBe(true);
  });

  test('a task that has no recording is stopped', async () => {
    const phone = createRecordingPhone();
    phone.device.isLocationOn = true;
    await phone.launchProcess().deliverBatch(points);
    expect(phone.device.isLocationOn).toBe(false);
  });
});

describe('start, save and discard', () => {
  test('a second Start keeps the running recording', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch(points);
    await app.recorder.start(RIDE_WITHOUT_GEAR);
    expect(app.getProgress().pointCount).toBe(points.length);
  });

  test('two concurrent saves make one activity', async () => {
    const app = await createRecordingPhone().startRide();
    await app.deliverBatch(points);
    await Promise.all([app.recorder.save(), app.recorder.save()]);
    expect(selectAll.activities(app.account.store.getState())).toHaveLength(1);
  });

  test('without fixes, the timer less its pauses is saved', async () => {
    const phone = createRecordingPhone();
    const { recorder } = await phone.startRide();
    for (const command of [recorder.pause, recorder.resume, recorder.stop]) {
      phone.device.nowMs += 600_000;
      await command();
    }
    expect(await recorder.save()).toMatchObject({ movingSec: 1200, elapsedSec: 1800, trackRef: null });
  });

  test('changing to a snow sport clears trail conditions', async () => {
    const { recorder } = await createRecordingPhone().startRide();
    await recorder.setChoices({ conditions: 'mud' });
    await recorder.setChoices({ sport: 'ski' });
    expect(recorder.state.get().header.conditions).toBeNull();
  });

  test.each(['save', 'discard'])('%s erases the journal and stops location', async (command) => {
    const phone = createRecordingPhone();
    const app = await phone.startRide();
    await app.deliverBatch(points);
    await app.recorder[command]();
    expect(phone.listJournalKeys()).toEqual([]);
    expect(phone.device.isLocationOn).toBe(false);
  });
});
