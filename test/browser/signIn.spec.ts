import { expect, inspectScreen, press, screen, test } from './support/fixtures';

async function askForCode(page, email) {
  await page.goto('/');
  await press(page, 'Sign in');
  await screen(page).getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
}

test('a rider signs in with a mailed code, and stays signed in after a restart', async ({ page, server }) => {
  await page.goto('/');
  await expect(screen(page).getByRole('button')).toHaveText(['Sign in']);
  await inspectScreen(page, 'welcome');

  await askForCode(page, ' New.Rider@Example.com ');
  await expect(screen(page).getByText('We sent a code to new.rider@example.com')).toBeVisible();
  await screen(page).getByLabel('Six-digit code').fill(server.mailbox.codeFor('new.rider@example.com'));
  await press(page, 'Continue');
  await expect(screen(page).getByRole('heading', { name: 'Quiver' })).toBeVisible();

  await page.reload();
  await expect(screen(page).getByRole('heading', { name: 'Quiver' })).toBeVisible();
});

test('a bad address and a wrong code each say what is wrong', async ({ page, server, expectErrors }) => {
  expectErrors(/401/);
  await askForCode(page, 'not an address');
  await expect(screen(page).getByRole('alert')).toHaveText('Enter an address such as name@example.com');
  await inspectScreen(page, 'sign-in-email');

  await screen(page).getByLabel('E-mail address').fill('wrong@example.com');
  await press(page, 'Send code');
  await screen(page).getByLabel('Six-digit code').waitFor();
  const wrong = server.mailbox.codeFor('wrong@example.com') === '111111' ? '222222' : '111111';
  await screen(page).getByLabel('Six-digit code').fill(wrong);
  await press(page, 'Continue');
  await expect(screen(page).getByRole('alert')).toContainText('Sign-in failed');
  await inspectScreen(page, 'sign-in-code');
});

test('a server that stays silent for 10 s gets a retry message', async ({ page }) => {
  await page.clock.install();
  await page.route('**/auth/session', () => undefined);
  await Promise.all([page.waitForRequest('**/auth/session'), askForCode(page, 'slow@example.com')]);
  await expect(screen(page).getByRole('alert')).toHaveCount(0);

  await page.clock.fastForward(10_100);
  await expect(screen(page).getByRole('alert')).toContainText('Check your connection and try again');
  await page.unroute('**/auth/session');
  await press(page, 'Try again');
  await expect(screen(page).getByLabel('Six-digit code')).toBeVisible();
});
