import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { connectAccount, createShortActivity, signInToProvider, syncProvider } from '../support/connections';
import {
  answerConsent,
  connectProvider,
  getProviderRow,
  getProviderSwitch,
  openConsentPage,
} from './support/connections';
import { answer, devControl, dialog, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import { openQuiver } from './support/gear';

const CONNECTIONS_PATH = '/settings/connections';

test.beforeEach(({ rider }) => rider.addGear());
test.afterEach(({ server }) => server.standIns.clearInterceptors());

test('every switch connects and imports its fixed list', async ({ page }) => {
  await page.goto(CONNECTIONS_PATH);
  await expect(getProviderSwitch(page, 'Garmin')).not.toBeChecked();
  await inspectScreen(page, 'connections-empty');

  for (const name of CLOUD_PROVIDERS) await connectProvider(page, SOURCE_LABELS[name]);
  await expect(getProviderRow(page, 'Garmin')).toContainText('Other sports skipped: 1');
  await inspectScreen(page, 'connections-connected');

  await openQuiver(page);
  await openTab(page, 'Activities');
  await expect(screen(page).getByTestId('activity-row')).toHaveCount(6);
});

test('denying access connects nothing and says so', async ({ page }) => {
  await page.goto(CONNECTIONS_PATH);
  await answerConsent(await openConsentPage(page, () => getProviderSwitch(page, 'Strava').click()), 'Deny');
  await expect(page.getByRole('status')).toContainText('Access was not allowed');
  await expect(getProviderSwitch(page, 'Strava')).not.toBeChecked();
});

test('closing the sign-in turns the switch off again', async ({ page }) => {
  await page.goto(CONNECTIONS_PATH);
  const consentPage = await openConsentPage(page, () => getProviderSwitch(page, 'Wahoo').click());
  await expect(getProviderSwitch(page, 'Wahoo')).toBeChecked();
  await consentPage.close();
  await expect(getProviderSwitch(page, 'Wahoo')).not.toBeChecked();
});

test('a sign-in whose return link launches the app is completed once', async ({ page, rider, server }) => {
  const parameters = await signInToProvider(rider, 'garmin', server.standIns.garmin.createAccount([]));
  await page.goto(`${CONNECTIONS_PATH}?${new URLSearchParams(parameters)}`);
  await expect(getProviderSwitch(page, 'Garmin')).toBeChecked();
  await expect(page).not.toHaveURL(/code=/);
});

test('a provider that is not configured says so', async ({ page }) => {
  await page.route('**/connections/providers', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { providers: ['karoo'] } }),
  );
  await page.goto(CONNECTIONS_PATH);
  await expect(getProviderRow(page, 'Garmin')).toContainText('Not set up on this server');
  await expect(getProviderSwitch(page, 'Garmin')).toBeDisabled();
  await expect(getProviderSwitch(page, 'Karoo')).toBeEnabled();
  await inspectScreen(page, 'connections-not-configured');
});

test('connecting offline says that it needs the network', async ({ page }) => {
  await page.goto(CONNECTIONS_PATH);
  await getProviderSwitch(page, 'Garmin').waitFor();
  await devControl(page, 'setAirplaneMode', true);
  await expect(screen(page)).toContainText('needs the network');
  await getProviderSwitch(page, 'Garmin').click();
  await expect(page.getByRole('status').filter({ hasText: 'The server cannot be reached' })).toBeVisible();
  await inspectScreen(page, 'connections-offline');
});

test.describe('a failed sync', () => {
  test.beforeEach(async ({ rider, server: { standIns } }) => {
    await connectAccount(rider, 'wahoo', standIns.wahoo.createAccount([]));
    standIns.wahoo.interceptRequests(/workouts/, (_req, res) => res.sendStatus(503));
    await syncProvider(rider, 'wahoo');
  });

  test('shows a banner on Quiver that a retry clears', async ({ page, server }) => {
    await page.goto('/');
    await expect(screen(page).getByText('Wahoo sync failed')).toBeVisible();
    await inspectScreen(page, 'quiver-sync-failed');
    server.standIns.clearInterceptors();
    await press(page, 'Retry Wahoo');
    await expect(screen(page).getByText('Wahoo sync failed')).toBeHidden();
  });

  test('is reported to the crash reporter once', async ({ page }) => {
    await page.goto(CONNECTIONS_PATH);
    await expect(getProviderRow(page, 'Wahoo')).toContainText('Sync failed');
    await inspectScreen(page, 'connections-failed');
    await openQuiver(page);
    expect(await page.evaluate('window.dev.crashReports')).toEqual([
      { where: 'provider sync', message: 'Error: The wahoo sync failed: unavailable' },
    ]);
  });
});

test('after a revocation, Reconnect signs in again', async ({ page, rider, server }) => {
  const account = server.standIns.rwgps.createAccount([]);
  await connectAccount(rider, 'rwgps', account);
  account.isRevoked = true;
  await syncProvider(rider, 'rwgps');

  await page.goto(CONNECTIONS_PATH);
  await expect(screen(page).getByRole('alert')).toContainText('Access to Ride with GPS has ended');
  await inspectScreen(page, 'connections-revoked');
  await answerConsent(await openConsentPage(page, () => press(page, 'Reconnect Ride with GPS')), 'Allow', account);
  await expect(screen(page).getByRole('alert')).toBeHidden();
});

test('an activity that could not be imported can be tried again', async ({ page, server }) => {
  const { karoo } = server.standIns;
  karoo.interceptRequests(/file/, (_req, res) => res.send('not a FIT file'), 1);
  await connectProvider(page, 'Karoo', karoo.createAccount([createShortActivity(1)]));
  await expect(getProviderRow(page, 'Karoo')).toContainText('1 activity could not be imported');
  await inspectScreen(page, 'connections-bad-file');
  await press(page, 'Try Karoo again');
  await expect(getProviderRow(page, 'Karoo')).not.toContainText('could not be imported');
});

for (const [choice, expectedCount] of [
  ['Keep activities', 1],
  ['Remove activities', 0],
]) {
  test(`disconnecting with "${choice}" leaves ${expectedCount}`, async ({ page, rider, server }) => {
    await connectAccount(rider, 'karoo', server.standIns.karoo.createAccount([createShortActivity(1)]));
    await page.goto(CONNECTIONS_PATH);
    await expect(getProviderSwitch(page, 'Karoo')).toBeChecked();
    await getProviderSwitch(page, 'Karoo').click();
    await expect(dialog(page)).toContainText('Karoo deletes the routes you sent');
    await inspectScreen(page, 'connections-disconnect');
    await answer(page, choice);
    await expect(getProviderSwitch(page, 'Karoo')).not.toBeChecked();
    expect(await rider.must('GET', '/activities')).toHaveLength(expectedCount);
  });
}

test('the full Karoo history shows progress and leads to the review', async ({ page, server }) => {
  const { karoo } = server.standIns;
  const rides = Array.from({ length: 12 }, (_, index) => createShortActivity(40 + index * 30));
  await connectProvider(page, 'Karoo', karoo.createAccount(rides));
  karoo.interceptRequests(/file/, (_req, _res, next) => next(), 5);
  karoo.interceptRequests(/file/, (_req, res) => res.set('Retry-After', '1').sendStatus(429));

  await press(page, 'Import full history');
  await expect(getProviderRow(page, 'Karoo')).toContainText('Importing history: 5 of 12');
  await inspectScreen(page, 'connections-history-progress');

  karoo.clearInterceptors();
  await expect(getProviderRow(page, 'Karoo')).toContainText('History finished: 12 rides found');
  await inspectScreen(page, 'connections-history-complete');
  await press(page, /Review 12 imported activities/);
  await expect(page).toHaveURL(/\/review/);
});
