import { getFigure } from './support/activity';
import { devControl, dialog, expect, openTab, pick, press, screen, test } from './support/fixtures';
import { findGearCard } from './support/gear';

const UNBROKEN_NAME = 'W'.repeat(60);

test.use({ viewport: { width: 320, height: 568 } });

test.describe('a toast', () => {
  test.beforeEach(async ({ page, rider: _rider }) => {
    await page.goto('/');
    await screen(page).getByText('Add your first bike').waitFor();
    await openTab(page, 'Record');
    await pick(page, 'Gear', 'Add gear');
    await screen(page).getByLabel('Name').fill('Enduro');
    await screen(page).getByLabel('Starting hours').fill('35');
    await press(page, 'Save');
    await screen(page).getByRole('button', { name: 'Start' }).waitFor();
  });

  test('stays above the screen’s buttons', async ({ page }) => {
    const toastBox = await page.getByRole('status').boundingBox();
    const buttonBox = await screen(page).getByRole('button', { name: 'Start' }).boundingBox();
    expect(toastBox!.y + toastBox!.height).toBeLessThanOrEqual(buttonBox!.y);
  });

  test('is dismissed by a tap', async ({ page }) => {
    await page.getByRole('status').click();
    expect(await page.getByRole('status').count()).toBe(0);
  });
});

test('an unbroken name leaves the gear card’s badge in view', async ({ page, rider }) => {
  await rider.addGear({ name: UNBROKEN_NAME });
  await page.goto('/');
  await expect(findGearCard(page, UNBROKEN_NAME).getByText('Ready')).toBeInViewport({ ratio: 1 });
});

test('an unbroken name leaves a sheet’s Close button in view', async ({ page, rider }) => {
  await page.goto(`/gear/${(await rider.addGear()).id}/new-part`);
  await screen(page).getByLabel('Name').fill(UNBROKEN_NAME);
  await press(page, 'Save');
  await findGearCard(page, 'Enduro').click();
  await press(page, new RegExp(`^${UNBROKEN_NAME}`));
  await press(page, 'More actions');
  await expect(dialog(page).getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});

test('six-digit climbs stay in one row of Stats', async ({ page, rider }) => {
  await rider.must('PATCH', '/me', { units: 'imperial' });
  for (let day = 10; day <= 16; day++) {
    await rider.addActivity({ startAt: `2025-03-${day}T09:00:00Z`, climbM: 9800, pedaledClimbM: 4900 });
  }
  await page.goto('/');
  await devControl(page, 'setClock', Date.parse('2025-03-16T18:00:00Z'));
  await openTab(page, 'Stats');
  const pedaledBox = await getFigure(page, 'Pedaled up: 112,533 ft').boundingBox();
  const liftedBox = await getFigure(page, 'Lifted: 112,533 ft').boundingBox();
  expect(liftedBox!.y).toBe(pedaledBox!.y);
});

test('Log Service scrolls to its error', async ({ page, rider }) => {
  await page.goto(`/gear/${(await rider.addGear()).id}/service`);
  await screen(page).getByRole('button', { name: 'Pick photo' }).scrollIntoViewIfNeeded();
  await press(page, 'Save');
  await expect(screen(page).getByRole('alert')).toBeInViewport();
});

test('confirming snow days scrolls to the missing choice', async ({ page, rider }) => {
  await rider.addGear({ type: 'skis' });
  for (let index = 0; index < 8; index++) await rider.addActivity({ sport: 'ski', source: 'garmin' });
  await page.goto('/snow-days');
  await screen(page).getByRole('checkbox').nth(8).scrollIntoViewIfNeeded();
  await press(page, 'Confirm 8 snow days');
  await expect(screen(page).getByText('Choose the snow you had')).toBeInViewport();
});

test('Activities keeps its scroll position after Back', async ({ page, rider }) => {
  for (let day = 10; day <= 30; day++) await rider.addActivity({ startAt: `2024-06-${day}T09:00:00Z` });
  await page.goto('/activities');
  await screen(page).getByTestId('activity-list').hover();
  const oldestRow = screen(page).getByTestId('activity-row').filter({ hasText: '10 Jun' });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestRow.click();
  await screen(page).getByText('Source').scrollIntoViewIfNeeded();
  await press(page, 'Back');
  await expect(oldestRow).toBeInViewport();
});
