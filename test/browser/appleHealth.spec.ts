import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';
import { openQuiver } from './support/gear';

const getHealthSwitch = (page) => screen(page).getByRole('switch', { name: 'Apple Health' });
const listSports = async (rider) => (await rider.must('GET', '/activities')).map(({ sport }) => sport);

async function connectHealth(page) {
  await getHealthSwitch(page).click();
  await answer(page, 'Continue');
  await expect(getHealthSwitch(page)).toBeChecked();
}

test.beforeEach(async ({ page, rider }) => {
  await rider.addGear();
  await page.goto('/settings/connections');
});

test('connecting imports a ride and a snow day', async ({ page, rider }) => {
  await connectHealth(page);
  await expect.poll(() => listSports(rider)).toEqual(['ride', 'ski']);
  await expect(screen(page).getByRole('group', { name: 'Apple Health' })).toContainText('Last sync');
  await inspectScreen(page, 'health-connected');
});

test('disconnecting can remove the imported activities', async ({ page, rider }) => {
  await connectHealth(page);
  await expect.poll(() => listSports(rider)).toHaveLength(2);
  await getHealthSwitch(page).click();
  await answer(page, 'Remove activities');
  await expect(getHealthSwitch(page)).not.toBeChecked();
  expect(await listSports(rider)).toEqual([]);
});

test('a failed sync can be retried', async ({ page, rider }) => {
  await devControl(page, 'setHealthFaults', { isFailing: true });
  await connectHealth(page);
  await screen(page).getByText('Apple Health sync failed').waitFor();
  await devControl(page, 'setHealthFaults', { isFailing: false });
  await press(page, 'Retry Apple Health');
  await expect(screen(page).getByText('Apple Health sync failed')).toBeHidden();
  await expect.poll(() => listSports(rider)).toHaveLength(2);
});

test('a failed sync shows the retry banner on Quiver', async ({ page }) => {
  await devControl(page, 'setHealthFaults', { isFailing: true });
  await connectHealth(page);
  await openQuiver(page);
  await expect(screen(page).getByRole('button', { name: 'Retry Apple Health' })).toBeVisible();
});

test('the row is hidden where Health does not exist', async ({ page }) => {
  await devControl(page, 'setHealthAvailable', false);
  await page.reload();
  await screen(page).getByRole('switch', { name: 'Garmin' }).waitFor();
  await expect(getHealthSwitch(page)).toHaveCount(0);
});
