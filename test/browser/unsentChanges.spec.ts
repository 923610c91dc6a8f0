import { trackOfLegs } from '../support/tracks';
import { answer, devControl, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import { recordTrack, saveRecording } from './support/recording';

const listActivities = (rider) => rider.must('GET', '/activities');

/** Makes `POST /activities` return `status`, then records and saves a ride. */
async function saveRideWithResponse(page, server, status) {
  const json = { error: { code: 'injected', message: 'The server refused this ride' } };
  await page.route(`${server.url}/activities`, (route) => route.fulfill({ status, json }));
  await saveRide(page);
}

async function saveRide(page) {
  await recordTrack(page, trackOfLegs(Date.now() - 3_600_000, [{ sec: 300, speedMps: 5 }]));
  await saveRecording(page);
  await page.goto('/activities');
}

test.beforeEach(async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/');
  await screen(page).getByText('Enduro').first().waitFor();
});

test.describe('a rejected ride', () => {
  test.beforeEach(async ({ page, server, expectErrors }) => {
    expectErrors(/400/);
    await saveRideWithResponse(page, server, 400);
    await expect(screen(page).getByText('Upload failed')).toBeVisible();
    await page.getByRole('button', { name: '1 change could not upload' }).click();
  });

  test('uploads on Retry', async ({ page, rider }) => {
    await expect(screen(page).getByText('The server refused this ride')).toBeVisible();
    await inspectScreen(page, 'unsent-failed');
    await page.unrouteAll();
    await press(page, 'Retry');
    await expect(screen(page).getByText('Nothing is waiting')).toBeVisible();
    await inspectScreen(page, 'unsent-empty');
    expect(await listActivities(rider)).toHaveLength(1);
  });

  test('can be exported', async ({ page }) => {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
    expect(download.suggestedFilename()).toMatch(/Enduro\.gpx$/);
  });

  test('is removed on Discard after a confirmation', async ({ page }) => {
    await press(page, 'Discard');
    await answer(page, 'Discard');
    await expect(screen(page).getByText('Nothing is waiting')).toBeVisible();
  });
});

test('a ride saved with a revoked token uploads after signing in again', async ({
  page,
  rider,
  server,
  expectErrors,
}) => {
  expectErrors(/401/);
  await rider.delete('/auth/session');
  await saveRide(page);
  await page.getByRole('button', { name: /^Sign in again to sync/ }).click();
  await press(page, 'Sign in again');

  await press(page, 'Sign in');
  await screen(page).getByLabel('E-mail address').fill(rider.email);
  await press(page, 'Send code');
  await screen(page).getByLabel('Six-digit code').waitFor();
  await screen(page).getByLabel('Six-digit code').fill(server.mailbox.codeFor(rider.email));
  await press(page, 'Continue');
  await openTab(page, 'Activities');

  const secondSession = await server.signUp(rider.email);
  await expect.poll(() => listActivities(secondSession)).toHaveLength(1);
});

test('a ride saved offline is listed as waiting', async ({ page }) => {
  await devControl(page, 'setAirplaneMode', true);
  await saveRide(page);
  await page.getByRole('button', { name: 'Offline · 1 change waiting' }).click();
  await expect(screen(page).getByText(/^Save ride of/)).toBeVisible();
  await inspectScreen(page, 'unsent-waiting');
});
