import { decodeTrack } from '@bikeskilog/core/track';
import { getFigure } from './support/activity';
import { answer, devControl, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import {
  getDeviceState,
  listActivities,
  playTrack,
  saveRecording,
  startRecording,
  stopRecording,
  TEN_MINUTE_RIDE,
} from './support/recording';

const FIRST_HALF = { ...TEN_MINUTE_RIDE, points: TEN_MINUTE_RIDE.points.slice(0, 301) };
const SECOND_HALF = { ...TEN_MINUTE_RIDE, points: TEN_MINUTE_RIDE.points.slice(301) };

let secondHalfStartSec;

test.beforeEach(async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/');
  await startRecording(page);
  secondHalfStartSec = (await playTrack(page, FIRST_HALF)) + 1;
});

/** The clock moves before the new page's scripts run, so the recorder sees the time as an outage. */
async function relaunchAfterOutage(page, outageMin) {
  await page.addInitScript((outageMs) => {
    localStorage.setItem('dev/clockShiftMs', String(Number(localStorage.getItem('dev/clockShiftMs')) + outageMs));
  }, outageMin * 60_000);
  await page.goto('/');
  await expect(screen(page).getByRole('alert')).toContainText('Your ride was interrupted');
}

test('a ride is saved whole after a reload in its middle @recovery', async ({ page, rider }) => {
  await page.reload();
  await expect(getFigure(page, 'Moving time: 0:05:00')).toBeVisible();
  await playTrack(page, SECOND_HALF, secondHalfStartSec);
  await stopRecording(page);
  const id = await saveRecording(page);

  await expect.poll(() => listActivities(rider)).toMatchObject([{ id, movingSec: 600 }]);
  const track = decodeTrack(await rider.must('GET', `/tracks/${id}`));
  expect(track.points).toHaveLength(TEN_MINUTE_RIDE.points.length);
});

test('a paused ride is still paused after a restart @recovery', async ({ page }) => {
  await press(page, 'Pause');
  await page.goto('/');
  await expect(getFigure(page, 'Paused: 0:05:00')).toBeVisible();
});

test('a stopped ride can be saved after a restart @recovery', async ({ page, rider }) => {
  await stopRecording(page);
  await page.goto('/');
  await press(page, 'Save');
  await expect(getFigure(page, 'Moving: 0:05:00')).toBeVisible();
  await saveRecording(page);
  await expect.poll(() => listActivities(rider)).toMatchObject([{ movingSec: 300 }]);
});

test('after a long outage, Resume continues the ride @recovery', async ({ page }) => {
  await relaunchAfterOutage(page, 40);
  await inspectScreen(page, 'record-interrupted');
  await press(page, 'Resume');
  await playTrack(page, SECOND_HALF);
  await expect(getFigure(page, 'Moving time: 0:09:59')).toBeVisible();
});

test('after a long outage, Save ends the ride at its last fix @recovery', async ({ page, rider }) => {
  await relaunchAfterOutage(page, 40);
  await press(page, 'Save');
  await expect(getFigure(page, 'Moving: 0:05:00')).toBeVisible();
  await saveRecording(page);
  await expect.poll(() => listActivities(rider)).toMatchObject([{ elapsedSec: 300 }]);
});

test('after a long outage, Discard removes the ride @recovery', async ({ page }) => {
  await relaunchAfterOutage(page, 40);
  await press(page, 'Discard');
  await answer(page, 'Discard');
  await expect(screen(page).getByRole('button', { name: 'Start' })).toBeVisible();
});

test('a failed storage write is shown and retried', async ({ page }) => {
  const warning = screen(page).getByText('Phone storage is not working');
  await devControl(page, 'setRecordingStorageFull', true);
  await playTrack(page, SECOND_HALF, secondHalfStartSec);
  await expect(warning).toBeVisible();
  await inspectScreen(page, 'record-storage-full');

  await devControl(page, 'setRecordingStorageFull', false);
  await expect(warning).toBeHidden();
  await page.reload();
  await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
});

test('sign-out warns of the recording and switches location off', async ({ page }) => {
  await openTab(page, 'More');
  await press(page, /^Settings/);
  await press(page, 'Sign out');
  await answer(page, 'Sign out anyway');
  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({ isLocationTaskStarted: false, isScreenKeptAwake: false });
});
