import { getFigure } from './support/activity';
import { devControl, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import { getDeviceState, playTrack, startRecording, TEN_MINUTE_RIDE } from './support/recording';

const LOCK_SCREEN_WARNING = 'Recording stops when the screen locks';

test.beforeEach(async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/record');
});

test('with location denied, Start explains and records nothing @check-9', async ({ page }) => {
  await devControl(page, 'setLocationAccess', 'denied');
  await press(page, 'Start');
  await expect(screen(page).getByRole('alert')).toContainText('Bike Ski Log needs your location');
  await inspectScreen(page, 'record-denied');
  await press(page, 'Open settings');
  expect(await getDeviceState(page)).toMatchObject({ settingsOpenCount: 1, isLocationTaskStarted: false });
  await expect(screen(page).getByRole('button', { name: 'Start' })).toBeVisible();
});

test('"while in use" starts recording with the lock-screen warning', async ({ page }) => {
  await devControl(page, 'setLocationAccess', 'undetermined');
  await startRecording(page);
  await playTrack(page, TEN_MINUTE_RIDE);
  await expect(screen(page).getByText(LOCK_SCREEN_WARNING)).toBeVisible();
  await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
  await inspectScreen(page, 'record-while-in-use');
});

test('the lock-screen warning asks for "always"', async ({ page }) => {
  await devControl(page, 'setLocationAccess', 'whileInUse');
  await screen(page).getByText(LOCK_SCREEN_WARNING).click();
  await expect(screen(page).getByText(LOCK_SCREEN_WARNING)).toBeHidden();
});

for (const [access, title] of [
  ['denied', 'Location access is off'],
  ['servicesOff', 'Your phone’s location is off'],
  ['approximate', 'Precise location is off'],
]) {
  test(`access changing to ${access} mid-ride has its own message and keeps the points`, async ({ page }) => {
    await startRecording(page);
    await playTrack(page, TEN_MINUTE_RIDE);
    await devControl(page, 'setLocationAccess', access);
    await playTrack(page, TEN_MINUTE_RIDE);
    await expect(screen(page).getByRole('alert')).toContainText(title);
    await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
    await inspectScreen(page, `record-${access}-mid-ride`);
  });
}

test('a ride started with location off records once it is switched on', async ({ page }) => {
  await devControl(page, 'setLocationAccess', 'servicesOff');
  await startRecording(page);
  await devControl(page, 'setLocationAccess', 'always');
  await expect(screen(page).getByRole('alert')).toBeHidden();
  await playTrack(page, TEN_MINUTE_RIDE);
  await expect(getFigure(page, 'Moving time: 0:10:00')).toBeVisible();
});

test('the strip warns on another tab when access is withdrawn', async ({ page }) => {
  await startRecording(page);
  await openTab(page, 'Quiver');
  await devControl(page, 'setLocationAccess', 'denied');
  await expect(page.getByTestId('recording-strip')).toContainText('Location access is off');
});

test('a warning appears when fixes stop coming', async ({ page }) => {
  await startRecording(page);
  await playTrack(page, TEN_MINUTE_RIDE);
  await devControl(page, 'advanceClock', 30_000);
  await expect(screen(page).getByRole('alert')).toContainText('No GPS signal');
  await inspectScreen(page, 'record-gps-lost');
});
