import { createDemoTrack } from '../standIns/demoMountain';
import { addRoute } from '../support/routes';
import { connectProvider } from './support/connections';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';

const LONG_NAME = 'The long way round past the upper lake and down through town';

async function openRoute(page, name) {
  await page.goto('/route');
  await screen(page).getByText(name).click();
}

test('routes show their totals in the rider’s units', async ({ page, rider }) => {
  await rider.must('PATCH', '/me', { units: 'imperial' });
  await addRoute(rider, 'Sunday loop');
  await addRoute(rider, LONG_NAME, createDemoTrack('trail', 0, 1).points);
  await page.goto('/route');
  await expect(screen(page).getByRole('button', { name: 'Sunday loop' })).toContainText(/6\.2 mi · 3\d\d ft climb/);
  await inspectScreen(page, 'routes');

  await screen(page).getByText(LONG_NAME).click();
  await expect(screen(page).getByLabel('Map of this route')).toBeVisible();
  await inspectScreen(page, 'route');
});

test('a route is renamed offline and synced later', async ({ page, rider }) => {
  await addRoute(rider, 'Sunday loop');
  await openRoute(page, 'Sunday loop');
  await devControl(page, 'setAirplaneMode', true);
  await press(page, 'More actions');
  await answer(page, 'Rename');
  await screen(page).getByLabel('Name').fill('Monday loop');
  await inspectScreen(page, 'route-rename');
  await press(page, 'Save');
  await expect(screen(page).getByRole('heading', { name: 'Monday loop' })).toBeVisible();
  await press(page, 'Back');
  await inspectScreen(page, 'routes-offline');

  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => rider.must('GET', '/routes')).toMatchObject([{ name: 'Monday loop' }]);
});

test('a route is exported offline', async ({ page, rider }) => {
  await addRoute(rider, 'Loop');
  await openRoute(page, 'Loop');
  await devControl(page, 'setAirplaneMode', true);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export GPX')]);
  expect(download.suggestedFilename()).toBe('Loop.gpx');
});

test('a route is deleted after confirmation', async ({ page, rider }) => {
  await addRoute(rider, 'Sunday loop');
  await openRoute(page, 'Sunday loop');
  await press(page, 'More actions');
  await answer(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Delete Sunday loop?' })).toBeVisible();
  await answer(page, 'Delete');
  await expect(screen(page).getByText('No routes yet')).toBeVisible();
  await expect.poll(() => rider.must('GET', '/routes')).toEqual([]);
});

test('a failed send says why', async ({ page, rider, server, expectErrors }) => {
  expectErrors(/status of 4\d\d.*\/send/);
  const wahooAccount = server.standIns.wahoo.createAccount([]);
  await connectProvider(page, 'Wahoo', wahooAccount);
  await connectProvider(page, 'Karoo', server.standIns.karoo.createAccount([]));
  wahooAccount.deniedPermissions.push('routes');
  await addRoute(rider, 'Loop');
  await openRoute(page, 'Loop');
  await press(page, 'Send to Wahoo');
  await expect(screen(page).getByRole('alert')).toContainText('Wahoo does not allow routes');
  await inspectScreen(page, 'route-send-failed');
});
