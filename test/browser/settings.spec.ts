import type { Page } from '@playwright/test';
import { trackOfLegs } from '../support/tracks';
import { getFigure } from './support/activity';
import { answer, devControl, dialog, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import { playTrack, startRecording } from './support/recording';
import type { Site } from './support/site';

const SHORT_TRACK = trackOfLegs('2025-06-02T09:00:00Z', [{ sec: 300, speedMps: 4 }]);

const getUnitsOption = (page: Page, name: string) => screen(page).getByRole('radio', { name });
const getSignInButton = (page: Page) => screen(page).getByRole('button', { name: 'Sign in' });

async function openSettings(page: Page) {
  await openTab(page, 'More');
  await press(page, /^Settings/);
}

async function signIn(page: Page, server: Site['server'], email: string) {
  await getSignInButton(page).click();
  await screen(page).getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  const codeField = screen(page).getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(server.mailbox.codeFor(email));
  await press(page, 'Continue');
}

test('changes the display name', async ({ page, rider }) => {
  const displayName = 'Maximiliana Alexandra von Hohenberg-Liechtenstein the Second';
  await page.goto('/settings');
  await press(page, /^Display name/);
  await screen(page).getByRole('textbox').fill(displayName);
  await inspectScreen(page, 'settings-name');
  await press(page, 'Save');
  await expect(screen(page).getByText(displayName)).toBeVisible();
  await expect.poll(() => rider.must('GET', '/me')).toMatchObject({ displayName });
  await inspectScreen(page, 'settings');
});

test('imperial units apply to other screens', async ({ page, rider }) => {
  const ride = await rider.addActivity({ distanceM: 16_093 });
  await page.goto('/settings');
  await getUnitsOption(page, 'Imperial').click();
  await expect(getUnitsOption(page, 'Imperial')).toBeChecked();
  await page.goto(`/activity/${ride.id}`);
  await expect(getFigure(page, 'Distance: 10.0 mi')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a new account defaults to imperial units', async ({ page, server }) => {
    await page.goto('/');
    await signIn(page, server, 'imperial@example.com');
    await openSettings(page);
    await expect(getUnitsOption(page, 'Imperial')).toBeChecked();
  });
});

test('sign-out warns of unsent work, which uploads at the next sign-in', async ({ page, rider, server }) => {
  await page.goto('/settings');
  await devControl(page, 'setAirplaneMode', true);
  await getUnitsOption(page, 'Imperial').click();
  await expect(getUnitsOption(page, 'Imperial')).toBeChecked();
  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText('1 change that did not upload yet');
  await inspectScreen(page, 'settings-sign-out');
  await answer(page, 'Sign out anyway');
  await expect(getSignInButton(page)).toBeVisible();

  await devControl(page, 'setAirplaneMode', false);
  await signIn(page, server, rider.email);
  await expect.poll(() => rider.must('GET', '/me')).toMatchObject({ units: 'imperial' });
});

test('sign-out warns of an unsaved recording', async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/');
  await startRecording(page);
  await openSettings(page);
  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText('a recording that is not saved');
});

test.describe('delete account', () => {
  test.beforeEach(async ({ page, rider }) => {
    await rider.addGear();
    await rider.addActivity({}, SHORT_TRACK);
    await page.goto('/');
  });

  test('offers the export first', async ({ page }) => {
    await openSettings(page);
    await press(page, 'Delete account');
    await inspectScreen(page, 'settings-delete');
    await press(page, /^Download all rides first/);
    await expect(page).toHaveURL('/settings/export');
  });

  test('says that it needs the network', async ({ page }) => {
    await openSettings(page);
    await press(page, 'Delete account');
    await devControl(page, 'setAirplaneMode', true);
    await expect(screen(page).getByText('Deleting your account needs a connection')).toBeVisible();
    await expect(screen(page).getByRole('button', { name: 'Delete account' })).toBeDisabled();
    await inspectScreen(page, 'settings-delete-offline');
  });

  test('removes the account from the server and the phone, even while recording', async ({
    page,
    rider,
    expectErrors,
  }) => {
    // A sync request can be in flight when the session is deleted.
    expectErrors(/40[14].*\/changes/);
    await startRecording(page);
    await playTrack(page, SHORT_TRACK);
    await openSettings(page);
    await press(page, 'Delete account');
    await expect(screen(page).getByText('This cannot be undone')).toBeVisible();
    await press(page, 'Delete account');
    await answer(page, 'Delete for good');
    await expect(getSignInButton(page)).toBeVisible();
    expect((await rider.get('/me')).status).toBe(401);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(rider.id);
  });
});

test('About shows the version, the privacy statement and the data credits', async ({ page, rider: _rider }) => {
  await page.goto('/settings');
  await press(page, /^About/);
  await expect(screen(page).getByText(/Version \d+\.\d+\.\d+/)).toBeVisible();
  await expect(screen(page).getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await expect(screen(page).getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
  await inspectScreen(page, 'settings-about');
});
