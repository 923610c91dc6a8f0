import { buildServiceInput } from '../support/wearRecords';
import { answer, expect, inspectScreen, pick, press, screen, test } from './support/fixtures';
import { expectPartWear, findPartRow } from './support/gear';

const findLedgerRows = (page) => screen(page).getByTestId('ledger-row');
const expectChainHours = (page, hours) => expect(screen(page).getByTestId('part-hours')).toHaveText(`${hours} of 60 h`);

test.describe('the chain’s ledger', { tag: '@ledger' }, () => {
  test.beforeEach(async ({ page, rider }) => {
    const { id: gearId } = await rider.addGear();
    await rider.addGear({ name: 'Gravel', suspension: 'rigid' });
    await rider.must('POST', '/service-records', buildServiceInput(gearId, ['chain'], '2024-05-01T18:00:00.000Z'));
    await rider.addActivity({ gearId, startAt: '2024-06-01T09:00:00Z', movingSec: 9000, conditions: 'hero' });
    await rider.addActivity({
      gearId,
      startAt: '2024-06-02T09:00:00Z',
      movingSec: 5400,
      pedaledSec: 4200,
      uplift: 'shuttle',
      conditions: 'dry',
    });
    await rider.addActivity({ gearId, startAt: '2024-06-03T09:00:00Z', conditions: 'mud' });
    await page.goto(`/gear/${gearId}`);
    await findPartRow(page, 'Chain').click();
    await expectChainHours(page, 5.02);
  });

  test('explains every hour', async ({ page }) => {
    await expect(findLedgerRows(page)).toHaveText([
      'Mon 3 Jun 20241:00 h pedaled × 1.6 mud+1.6 h',
      'Sun 2 Jun 20241:10 h pedaled × 1.0 dry 0:20 h shuttle left out+1.17 h',
      'Sat 1 Jun 20242:30 h pedaled × 0.9 perfect dirt+2.25 h',
    ]);
    await inspectScreen(page, 'part');
  });

  test('gives the same forecast as Gear Detail', async ({ page }) => {
    await expect(screen(page).getByRole('group', { name: 'Rides left: ~33' })).toBeVisible();
    await press(page, 'Back');
    await expect(findPartRow(page, 'Chain')).toContainText('About 33 rides left');
    await inspectScreen(page, 'gear');
  });

  test('moving a ride to another bike moves its wear', async ({ page }) => {
    await press(page, /^Mon 3 Jun/);
    await pick(page, 'Gear', 'Gravel');
    await press(page, 'Back');
    await expectChainHours(page, 3.42);
    await expectPartWear(page, 'Gravel', 'Chain', '1.6 of 60 h');
  });

  test('changing a ride’s conditions recalculates its wear', async ({ page }) => {
    await press(page, /^Mon 3 Jun/);
    await pick(page, 'Trail conditions', 'Wet');
    const chainRow = screen(page).getByTestId('activity-wear-row').filter({ hasText: 'Chain' });
    await expect(chainRow).toContainText('1:00 h pedaled × 1.3 wet+1.3 h');
    await chainRow.scrollIntoViewIfNeeded();
    await inspectScreen(page, 'activity-wear');
    await press(page, 'Back');
    await expectChainHours(page, 4.72);
  });

  test('deleting a ride subtracts its wear', async ({ page }) => {
    await press(page, /^Sat 1 Jun/);
    await press(page, 'More actions');
    await answer(page, 'Delete');
    await answer(page, 'Delete');
    await expectChainHours(page, 2.77);
    await expect(findLedgerRows(page)).toHaveCount(2);
  });

  test('a service back-dated to a ride’s day comes after that ride by default', async ({ page }) => {
    await press(page, 'Log Service');
    await screen(page).getByLabel('Date').fill('2024-06-02');
    await expect(screen(page).getByRole('radio', { name: 'After' })).toBeChecked();
    await expect(screen(page).getByRole('checkbox', { checked: true })).toContainText('5.02 → 1.6 h');
    await inspectScreen(page, 'service-backdated');
    await press(page, 'Save');

    await expectChainHours(page, 1.6);
    await expect(screen(page).getByTestId('past-service')).toContainText(['1.6 h so far', 'Lasted 3.42 h · 2 rides']);
  });

  test('a service back-dated to before a ride keeps that ride', async ({ page }) => {
    await press(page, 'Log Service');
    await screen(page).getByLabel('Date').fill('2024-06-02');
    await screen(page).getByRole('radio', { name: 'Before' }).click();
    await press(page, 'Save');
    await expectChainHours(page, 2.77);
  });
});

test('the displayed lines of a long ledger add up to the figure', { tag: '@ledger' }, async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear({ startingHours: 2 });
  for (let count = 0; count < 24; count++) await rider.addActivity({ gearId, movingSec: 4200 });
  await page.goto(`/part/${gearId}.chain`);
  await expectChainHours(page, 30);
  await press(page, /^4 earlier rides/);
  await expect(findLedgerRows(page)).toContainText([
    ...Array(24).fill('+1.17 h'),
    /Starting hours.*\+2 h/,
    'Rounding−0.08 h',
  ]);
});
