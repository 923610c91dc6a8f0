import { writeGpx } from '@bikeskilog/core/export';
import { createDemoTrack } from '../standIns/demoMountain';
import { trackOfLegs } from '../support/tracks';
import { getFigure } from './support/activity';
import { answer, devControl, expect, inspectScreen, openTab, pick, press, screen, test } from './support/fixtures';
import { findPartRow } from './support/gear';
import {
  getDeviceState,
  listActivities,
  playTrack,
  recordTrack,
  saveRecording,
  startRecording,
  stopRecording,
  TEN_MINUTE_RIDE,
} from './support/recording';

const ONE_HOUR_RIDE = trackOfLegs('2025-06-14T08:00:00Z', [{ sec: 3600, speedMps: 4, ascentMps: 0.1, turn: 0.05 }]);

test('a one-hour ride in mud adds 1.6 h to the chain and is listed @check-2', async ({ page, rider }) => {
  const bike = await rider.addGear();
  await page.goto('/');
  await recordTrack(page, ONE_HOUR_RIDE);
  await pick(page, 'Trail conditions', 'Mud');
  await saveRecording(page);

  await press(page, 'Back');
  await openTab(page, 'Activities');
  const row = screen(page).getByTestId('activity-row');
  await expect(row.getByTestId('activity-thumbnail')).toBeVisible();
  await row.click();
  await expect(screen(page).getByTestId('map-track')).toBeVisible();
  await expect(getFigure(page, /^Climb: 3(59|60) m$/)).toBeVisible();

  await page.goto(`/gear/${bike.id}`);
  await expect(findPartRow(page, 'Chain')).toContainText('1.6 of 60 h');
});

test('a one-hour dry ride takes a chain at 47 h from OK to soon @check-5', async ({ page, rider }) => {
  const bike = await rider.addGear();
  await rider.addActivity({ gearId: bike.id, startAt: '2025-05-01T08:00:00Z', movingSec: 47 * 3600 });
  await page.goto(`/gear/${bike.id}`);
  await expect(findPartRow(page, 'Chain')).toContainText('OK');

  await press(page, 'Back');
  await recordTrack(page, ONE_HOUR_RIDE);
  await pick(page, 'Trail conditions', 'Dry');
  await inspectScreen(page, 'save-ride');
  await expect(screen(page)).toContainText('47 → 48 h');
  await saveRecording(page);

  await page.goto(`/gear/${bike.id}`);
  await expect(findPartRow(page, 'Chain')).toContainText('Soon');
});

test('a ride recorded in airplane mode is listed, and uploads later @check-8', async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/');
  await expect(screen(page).getByText('Enduro').first()).toBeVisible();
  await devControl(page, 'setAirplaneMode', true);
  await recordTrack(page, TEN_MINUTE_RIDE);
  await expect(screen(page).getByText('Offline. This ride stays on your phone until it uploads.')).toBeVisible();
  const id = await saveRecording(page);

  await page.goto('/activities');
  const row = screen(page).getByTestId('activity-row');
  await expect(row).toContainText('Waiting to upload');
  expect(await listActivities(rider)).toEqual([]);

  await devControl(page, 'setAirplaneMode', false);
  await expect(row).not.toContainText('Waiting to upload');
  expect(await listActivities(rider)).toMatchObject([{ id, movingSec: 600, trackRef: id }]);
});

test('a ride shows live totals and a map', async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/record');
  await expect(screen(page).getByText('GPS good')).toBeVisible();
  await inspectScreen(page, 'record-ready');
  await startRecording(page);
  const track = createDemoTrack('trail', Date.now(), 1);
  await playTrack(page, { ...track, points: track.points.slice(0, 1500) });
  for (const name of [/^Moving time: 0:2/, /^Distance: [1-9]/, /^Climb: [1-9]/, /^Speed: /]) {
    await expect(getFigure(page, name)).toBeVisible();
  }
  await expect(screen(page).getByTestId('map-marker')).toBeVisible();
  await inspectScreen(page, 'record-ride');
});

test('the last-used gear is preselected', async ({ page, rider }) => {
  const [enduro, gravel] = [await rider.addGear(), await rider.addGear({ name: 'Gravel' })];
  await rider.addActivity({ gearId: gravel.id, startAt: '2025-05-02T08:00:00Z' });
  await rider.addActivity({ gearId: enduro.id, startAt: '2025-05-01T08:00:00Z' });
  await page.goto('/record');
  await expect(screen(page).getByRole('button', { name: 'Gear: Gravel' })).toBeVisible();
});

test('a snow day leads with descent and runs, and is confirmed by saving', async ({ page, rider }) => {
  await rider.patch('/me', { units: 'imperial' });
  await rider.addGear({
    type: 'skis',
    name: 'All-mountain 98 with the touring bindings and a red topsheet',
  });
  await page.goto('/record');
  await startRecording(page);
  await playTrack(page, createDemoTrack('snow', Date.now(), 1));
  await expect(getFigure(page, /^Descent: [\d,]{5,} ft$/)).toBeVisible();
  await expect(getFigure(page, /^Runs: [1-9]/)).toBeVisible();
  await inspectScreen(page, 'record-snow');
  await stopRecording(page);
  await pick(page, 'Snow conditions', 'Ice');
  await inspectScreen(page, 'save-snow');
  await saveRecording(page);
  await expect.poll(() => listActivities(rider)).toMatchObject([{ sport: 'ski', conditions: 'ice', confirmed: true }]);
});

test.describe('with no gear yet', () => {
  test.beforeEach(async ({ page, rider: _rider }) => {
    await page.goto('/record');
  });

  test('a snow day is not saved without its gear and snow', async ({ page }) => {
    await pick(page, 'Gear', 'Snowboard day');
    await recordTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Save');
    await expect(screen(page).getByRole('alert')).toHaveText([
      'Choose the skis or board you used',
      'Choose the snow you had',
    ]);
    await inspectScreen(page, 'save-snow-errors');
  });

  test('a recording without fixes is saved with its timer and no track', async ({ page, rider }) => {
    await startRecording(page);
    await devControl(page, 'advanceClock', 30 * 60_000);
    await expect(getFigure(page, /^Timer: 0:30/)).toBeVisible();
    await stopRecording(page);
    await inspectScreen(page, 'save-timer');
    await saveRecording(page);
    await expect
      .poll(() => listActivities(rider))
      .toMatchObject([{ trackRef: null, gearId: null, movingSec: expect.closeTo(1840, -2) }]);
  });

  test('standing still reads as auto-paused', async ({ page }) => {
    await startRecording(page);
    const legs = [
      { sec: 300, speedMps: 5 },
      { sec: 90, speedMps: 0 },
    ];
    await playTrack(page, trackOfLegs('2025-06-14T08:00:00Z', legs));
    await expect(getFigure(page, /^Auto-paused: 0:05/)).toBeVisible();
    await inspectScreen(page, 'record-auto-paused');
  });

  test('nothing is recorded during a manual pause', async ({ page }) => {
    await startRecording(page);
    await playTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Pause');
    await expect(getFigure(page, 'Paused: 0:10:00')).toBeVisible();
    await inspectScreen(page, 'record-paused');
    await playTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Resume');
    await playTrack(page, TEN_MINUTE_RIDE);
    await expect(getFigure(page, 'Moving time: 0:20:00')).toBeVisible();
  });

  test('Start and Stop switch location and the wake lock, with haptics', async ({ page }) => {
    await startRecording(page);
    await expect
      .poll(() => getDeviceState(page))
      .toMatchObject({ isLocationTaskStarted: true, isScreenKeptAwake: true });
    await stopRecording(page);
    await expect
      .poll(() => getDeviceState(page))
      .toMatchObject({ isLocationTaskStarted: false, isScreenKeptAwake: false, hapticEvents: ['start', 'stop'] });
  });

  test('a double tap on Start does not pause the ride', async ({ page }) => {
    await screen(page)
      .getByRole('button', { name: 'Start' })
      .dblclick({ position: { x: 80, y: 30 } });
    await expect
      .poll(() => getDeviceState(page))
      .toMatchObject({ isLocationTaskStarted: true, hapticEvents: ['start'] });
  });

  test('the strip on another tab leads back to the recording', async ({ page }) => {
    await startRecording(page);
    await openTab(page, 'Quiver');
    await playTrack(page, TEN_MINUTE_RIDE);
    await expect(page.getByTestId('recording-strip')).toContainText('0:10:00');
    await inspectScreen(page, 'record-strip');
    await page.getByTestId('recording-strip').click();
    await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
  });

  test('Keep recording continues the same ride', async ({ page }) => {
    await recordTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Keep recording');
    await playTrack(page, TEN_MINUTE_RIDE);
    await expect(getFigure(page, 'Moving time: 0:20:00')).toBeVisible();
  });

  test('declining Discard keeps the ride', async ({ page }) => {
    await recordTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Discard');
    await inspectScreen(page, 'save-discard');
    await answer(page, 'Keep it');
    await page.reload();
    await expect(getFigure(page, 'Moving: 0:10:00')).toBeVisible();
  });

  test('confirming Discard leaves nothing to save', async ({ page }) => {
    await recordTrack(page, TEN_MINUTE_RIDE);
    await press(page, 'Discard');
    await answer(page, 'Discard');
    await expect(screen(page).getByRole('button', { name: 'Start' })).toBeVisible();
    await page.goto('/save');
    await expect(screen(page).getByText('Nothing to save')).toBeVisible();
  });

  test('a double tap on Save makes one activity', async ({ page, rider }) => {
    await recordTrack(page, TEN_MINUTE_RIDE);
    await screen(page).getByRole('button', { name: 'Save', exact: true }).dblclick();
    await page.waitForURL(/\/activity\//);
    await page.goto('/activities');
    await expect(screen(page).getByTestId('activity-row')).toHaveCount(1);
    await expect.poll(() => listActivities(rider)).toHaveLength(1);
  });

  test('the dev controls play a GPX file', async ({ page }) => {
    await page.setViewportSize({ width: 1200, height: 900 });
    await startRecording(page);
    await page.getByLabel('Playback speed').selectOption('600');
    const buffer = Buffer.from(writeGpx(TEN_MINUTE_RIDE, { sport: 'ride' }));
    await page.getByLabel('GPX file to play').setInputFiles({ name: 'ride.gpx', mimeType: 'text/xml', buffer });
    await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
    await inspectScreen(page, 'record-dev-controls');
  });

  test('fast plays that add up to more than a day all upload without duplicates', async ({ page, rider }) => {
    const tenHourRide = trackOfLegs('2025-06-14T08:00:00Z', [{ sec: 36_000, speedMps: 4 }]);
    const points = tenHourRide.points.filter((_, index) => index % 600 === 0);
    for (let rideIndex = 0; rideIndex < 4; rideIndex++) {
      await recordTrack(page, { ...tenHourRide, points });
      await saveRecording(page);
      await press(page, 'Back');
    }
    await expect
      .poll(() => listActivities(rider))
      .toMatchObject(Array(4).fill({ elapsedSec: 36_000, duplicateOf: null }));
  });
});
