import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';
import { expectPartWear, findGearCard, findPartRow, openGear } from './support/gear';

const EMPTY_PROMPT = 'Add your first bike, skis or snowboard.';

const fillField = (page, label, text) => screen(page).getByRole('textbox', { name: label, exact: true }).fill(text);
const chooseOption = (page, name) => screen(page).getByRole('radio', { name, exact: true }).click();

test('a new account sees the empty prompt and no gear', { tag: '@check-1' }, async ({ page, rider }) => {
  await page.goto('/');
  await expect(screen(page).getByText(EMPTY_PROMPT)).toBeVisible();
  await expect(screen(page).getByTestId('gear-card')).toHaveCount(0);
  expect(await rider.must('GET', '/gear')).toEqual([]);
  await inspectScreen(page, 'quiver-empty');
});

test('a hardtail added offline gets its five parts and reaches the server', async ({ page, rider }) => {
  await page.goto('/');
  await press(page, 'Get started');
  await devControl(page, 'setAirplaneMode', true);
  await fillField(page, 'Name', 'Trail');
  await chooseOption(page, 'Hardtail');
  await fillField(page, 'Starting hours', '32,5');
  await inspectScreen(page, 'gear-add');
  await press(page, 'Save');

  await expect(findGearCard(page, 'Trail')).toContainText(/1 soon.*Hardtail · 32.5 h.*Waiting to upload/);
  await openGear(page, 'Trail');
  await expect(screen(page).getByTestId('part-row')).toContainText([
    'Brake pads',
    'Fork lower service',
    'Chain',
    'Tires',
    'Cassette',
  ]);
  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => rider.must('GET', '/gear')).toMatchObject([{ name: 'Trail', totalHours: 32.5 }]);
});

test('the gear form shows each error and keeps what was typed', async ({ page, rider }) => {
  await page.goto('/gear/new?sport=ski');
  await expect(screen(page).getByRole('radio', { name: 'Skis' })).toBeChecked();
  await fillField(page, 'Name', 'x'.repeat(61));
  await fillField(page, 'Year', '24');
  await press(page, 'Save');

  await expect(screen(page).getByRole('alert')).toHaveText([
    'Use at most 60 characters',
    'Enter a number from 1900 to 2100',
  ]);
  await expect(screen(page).getByLabel('Year')).toHaveValue('24');
  expect(await rider.must('GET', '/gear')).toEqual([]);
});

test('the verdict names the worst part and opens the due list', async ({ page, rider }) => {
  const enduro = await rider.addGear({ startingHours: 37.8 });
  for (const conditions of ['mud', 'hero', 'wet', 'mud'] as const)
    await rider.addActivity({ gearId: enduro.id, conditions });
  await rider.addGear({ name: 'Gravel', suspension: 'rigid', startingHours: 20 });
  const skis = await rider.addGear({ type: 'skis', startingHours: 11 });
  await rider.addActivity({ sport: 'ski', source: 'garmin', gearId: skis.id });
  await page.goto('/');

  await expect(screen(page).getByText('1 part is due, 3 soon')).toBeVisible();
  await expect(screen(page).getByTestId('gear-card')).toContainText([
    /Enduro.*1 due.*Brake pads3.2 h over/,
    /Gravel.*Ready/,
    /1 soon/,
  ]);
  await inspectScreen(page, 'quiver');
  await press(page, /Replace the pads on Enduro before your next ride/);
  await expect(screen(page).getByTestId('part-row')).toContainText([
    'Brake padsEnduro',
    'WaxAll-mountain 98',
    'Fork',
    'Shock',
  ]);
  await inspectScreen(page, 'due');

  await press(page, 'Log Service for Wax on All-mountain 98');
  await expect(screen(page).getByRole('checkbox', { checked: true })).toContainText(['Wax']);
});

test('a rigid bike loses its fork, shock and Suspension tab', async ({ page, rider }) => {
  await page.goto(`/gear/${(await rider.addGear()).id}?tab=suspension`);
  await expect(screen(page).getByRole('tab', { selected: true })).toHaveText('Suspension');
  await press(page, 'Edit gear');
  await chooseOption(page, 'Rigid');
  await inspectScreen(page, 'gear-edit');
  await press(page, 'Save');

  await expect(screen(page).getByRole('tab')).toHaveText(['Parts', 'History']);
  await expect(screen(page).getByTestId('part-row')).toHaveCount(4);
});

test('retired gear leaves the verdict until it is restored', async ({ page, rider }) => {
  await rider.addGear({ suspension: 'rigid', startingHours: 40 });
  await rider.addGear({ type: 'skis' });
  await page.goto('/');
  await openGear(page, 'Enduro');
  await press(page, 'Edit gear');
  await press(page, /^Retire gear/);
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(screen(page).getByTestId('verdict')).toContainText('Good to go');
  await expect(findGearCard(page, 'Enduro')).toContainText('Retired');

  await openGear(page, 'Enduro');
  await inspectScreen(page, 'gear-retired');
  await press(page, 'Restore');
  await press(page, 'Back');
  await expect(screen(page).getByTestId('verdict')).toContainText('1 part is due');
});

test('deleting gear asks first and keeps its rides', async ({ page, rider }) => {
  const ride = await rider.addActivity({ gearId: (await rider.addGear()).id });
  await page.goto('/');
  await openGear(page, 'Enduro');
  await press(page, 'Edit gear');
  await press(page, 'Delete gear');
  await answer(page, 'Delete');
  await expect(screen(page).getByText(EMPTY_PROMPT)).toBeVisible();
  await expect.poll(() => rider.must('GET', '/gear')).toEqual([]);

  await page.goto(`/activity/${ride.id}`);
  await expect(screen(page).getByText('None: its gear was removed.')).toBeVisible();
});

test('an interval is validated, edited and reset to its default', async ({ page, rider }) => {
  await page.goto(`/part/${(await rider.addGear({ startingHours: 10 })).id}.chain`);
  await press(page, 'Edit interval');
  await fillField(page, 'Service interval', '501');
  await press(page, 'Save');
  await expect(screen(page).getByRole('alert')).toHaveText('Enter a number from 1 to 500 h');
  await inspectScreen(page, 'part-edit');
  await fillField(page, 'Service interval', '72,5');
  await press(page, 'Save');
  await expect(screen(page).getByTestId('part-hours')).toHaveText('10 of 72.5 h');

  await press(page, 'Edit interval');
  await press(page, 'Reset to the default 60 h');
  await press(page, 'Save');
  await expect(screen(page).getByTestId('part-hours')).toHaveText('10 of 60 h');
});

test('a part that is switched off is never due', async ({ page, rider }) => {
  await page.goto(`/part/${(await rider.addGear({ suspension: 'rigid', startingHours: 40 })).id}.brakePads`);
  await press(page, 'More actions');
  await answer(page, 'Switch off');
  await expect(screen(page).getByText('Switched off')).toBeVisible();
  await inspectScreen(page, 'part-off');
  await press(page, 'Back');
  await expect(findGearCard(page, 'Enduro')).toContainText(/Ready.*Chain/);
});

test('a custom part counts pedaled time from its fitting date', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear();
  await rider.addActivity({ gearId, startAt: '2024-06-01T09:00:00Z' });
  await rider.addActivity({ gearId, startAt: '2024-06-02T09:00:00Z', movingSec: 5400, pedaledSec: 4200 });
  await page.goto(`/gear/${gearId}`);
  await press(page, 'Add a part');
  await fillField(page, 'Name', 'Chainring');
  await fillField(page, 'Service interval', '300');
  await chooseOption(page, 'Pedaling only');
  await screen(page).getByLabel('Counts from').fill('2024-06-02');
  await inspectScreen(page, 'part-add');
  await press(page, 'Save');

  await expect(findPartRow(page, 'Chainring')).toContainText('1.17 of 300 h');
  await expect.poll(() => rider.part(gearId, 'custom')).toMatchObject({ wearHours: 4200 / 3600 });
});

test('a 60-character name and a long history fit the screens', async ({ page, rider }) => {
  const name = 'The long-travel mullet bike that I keep at the mountain shed';
  const { id: gearId } = await rider.addGear({
    name,
    brand: 'Ridgeline',
    model: 'Summit 170',
    year: 2023,
    startingHours: 1234.56,
  });
  await rider.must('POST', '/parts', { gearId, name, intervalHours: 1, startingHours: 9999 });
  await page.goto('/');
  await expect(findGearCard(page, name)).toContainText('7 due');
  await inspectScreen(page, 'quiver-long');
  await expectPartWear(page, name, 'Chain', '1,234.56 of 60 h');

  await openGear(page, name);
  await inspectScreen(page, 'gear-long');
  await findPartRow(page, name).click();
  await expect(screen(page).getByTestId('part-hours')).toHaveText('9,999 of 1 h');
  await inspectScreen(page, 'part-long');
});
