import { buildServiceInput } from '../support/wearRecords';
import { answer, devControl, expect, inspectScreen, openTab, pick, press, screen, test } from './support/fixtures';
import { expectPartWear, findPartRow, openGear } from './support/gear';

const ICY_DAY = { sport: 'ski', source: 'garmin', movingSec: 14_400, distanceM: 32_000, conditions: 'ice' } as const;

test('an imported snow day counts only once confirmed', { tag: '@check-4' }, async ({ page, rider }) => {
  const skis = await rider.addGear({ type: 'skis' });
  await rider.addActivity({ ...ICY_DAY, externalId: 'icy-day', startAt: '2024-02-07T09:00:00Z' });
  await page.goto('/');
  await expectPartWear(page, skis.name, 'Edges', '0 of 20 h');
  await devControl(page, 'setClock', Date.parse('2024-02-07T18:00:00Z'));
  await openTab(page, 'Stats');
  await expect(screen(page).getByText('Nothing yet this week')).toBeVisible();

  await openTab(page, 'Quiver');
  await expect(screen(page).getByTestId('verdict')).toHaveText('Nothing due so far1 activity is not counted yet.');
  await press(page, /^Confirm .*snow day/);
  await expect(screen(page).getByTestId('wear-preview')).toHaveText('Wax+4 hEdges+6 h');
  await inspectScreen(page, 'snow-day');
  await press(page, 'Confirm 1 snow day');
  await expect(screen(page).getByTestId('verdict')).toContainText('Good to go');

  await openTab(page, 'Stats');
  await expect(screen(page).getByRole('group', { name: 'Snow days: 1' })).toBeVisible();
  await expect(screen(page).getByRole('group', { name: 'Moving: 4 h' })).toBeVisible();
  await openGear(page, skis.name);
  await expect(findPartRow(page, 'Edges')).toContainText(/1 snow day\D*6 of 20 h/);
  await inspectScreen(page, 'gear-snow');
  await expect.poll(() => rider.part(skis.id, 'edges')).toMatchObject({ wearHours: 6 });
});

test('several snow days are confirmed together, and an excluded one waits', async ({ page, rider }) => {
  await rider.addGear({ type: 'snowboard', name: 'Board' });
  for (const day of [5, 6, 7])
    await rider.addActivity({ ...ICY_DAY, conditions: null, startAt: `2024-02-0${day}T09:00:00Z` });
  await page.goto('/');
  await press(page, /^Confirm 3 snow days/);
  await screen(page).getByRole('checkbox', { name: '7 Feb' }).click();
  await press(page, 'Confirm 2 snow days');
  await expect(screen(page).getByRole('alert')).toHaveText(['Choose the gear you used', 'Choose the snow you had']);
  await inspectScreen(page, 'snow-days');

  await pick(page, 'Gear', 'Board');
  await pick(page, 'Snow conditions', 'Powder');
  await press(page, 'Confirm 2 snow days');
  await expect(screen(page).getByRole('checkbox')).toContainText(['7 Feb']);
  await expectPartWear(page, 'Board', 'Edges', '5.6 of 20 h');
});

test('gear is assigned to the rides of a date range', async ({ page, rider }) => {
  await rider.addGear();
  for (const day of [1, 2, 3, 4]) await rider.addActivity({ gearId: null, startAt: `2024-06-0${day}T09:00:00Z` });
  await page.goto('/');
  await press(page, /^4 rides need gear/);
  await pick(page, 'Gear', 'Enduro');
  await screen(page).getByLabel('From', { exact: true }).fill('2024-06-02');
  await screen(page).getByLabel('To', { exact: true }).fill('2024-06-03');
  await inspectScreen(page, 'assign-gear');
  await press(page, 'Assign to 2 rides');

  await expect(screen(page).getByText('2 rides need gear')).toBeVisible();
  await expectPartWear(page, 'Enduro', 'Chain', '2 of 60 h');
});

test('Quiver prompts for a possible duplicate, and is not "Good to go" until it is answered', async ({
  page,
  rider,
}) => {
  const { id: gearId } = await rider.addGear();
  await rider.addActivity({ gearId, startAt: '2024-06-01T09:00:00Z', movingSec: 1200 });
  await rider.addActivity({ source: 'garmin', startAt: '2024-06-01T09:00:00Z', movingSec: 10_800 });
  await page.goto('/');
  await expect(screen(page).getByTestId('verdict')).toHaveText('Nothing due so far1 activity is not counted yet.');
  await press(page, /^Check 1 possible duplicate/);
  await press(page, 'Keep');
  await press(page, 'Back');
  await expect(screen(page).getByTestId('verdict')).toContainText('Good to go');
});

test('Assign gear points to the indoor rides that the prompt counted', async ({ page, rider }) => {
  await rider.addActivity();
  await rider.addActivity({ setting: 'indoor' });
  await page.goto('/');
  await press(page, /^2 rides need gear/);
  await expect(screen(page).getByText('1 ride needs gear under Indoor.')).toBeVisible();
});

test('moving rides from other gear asks first', async ({ page, rider }) => {
  await rider.addActivity({ gearId: (await rider.addGear()).id });
  await page.goto(`/gear/${(await rider.addGear({ name: 'Gravel' })).id}`);
  await press(page, 'Assign rides by date');
  await expect(screen(page).getByText('No ride in this range needs gear.')).toBeVisible();
  await screen(page).getByRole('switch', { name: 'Include rides that have gear' }).click();
  await press(page, 'Assign to 1 ride');
  await answer(page, 'Change gear');

  await expect(findPartRow(page, 'Chain')).toContainText('1 of 60 h');
  await expectPartWear(page, 'Enduro', 'Chain', '0 of 60 h');
});

test('Activity Detail says why an activity added no wear', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear();
  await rider.must('POST', '/service-records', buildServiceInput(gearId, ['chain'], new Date().toISOString()));
  const cases = [
    [{ gearId: null }, 'None yet: wear counts once you pick the gear.'],
    [{ gearId: null, notMyGear: true }, 'None: this was not your gear.'],
    [ICY_DAY, 'None yet: a snow day counts once you confirm its gear and snow.'],
    [{ gearId }, 'Before its last service'],
  ] as const;
  for (const [fields, expected] of cases) {
    await page.goto(`/activity/${(await rider.addActivity(fields)).id}`);
    await expect(screen(page).getByText(expected)).toBeVisible();
  }
});

test('“Not my gear” answers the prompt and adds no wear', async ({ page, rider }) => {
  await rider.addGear();
  await rider.addActivity({ gearId: null, setting: 'indoor' });
  await page.goto('/');
  await press(page, /^1 ride needs gear/);
  await pick(page, 'Gear', 'Not my gear');
  await press(page, 'Assign to 1 indoor ride');

  await expect(screen(page).getByTestId('verdict')).toContainText('Good to go');
  await expectPartWear(page, 'Enduro', 'Chain', '0 of 60 h');
});

test('the review keeps years of imported rides off today’s chain', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear();
  for (const year of [2019, 2020, 2021, 2022, 2023]) {
    await rider.addActivity({ source: 'karoo', inReview: true, startAt: `${year}-06-01T09:00:00Z` });
  }
  await page.goto('/');
  await press(page, /^Review 5 imported activities/);
  await pick(page, 'Gear', 'Not my gear');
  await press(page, 'Add a date range for rides');
  await press(page, 'Gear: Choose gear');
  await page.getByRole('radio', { name: 'Enduro' }).click();
  await screen(page).getByLabel('From', { exact: true }).last().fill('2020-01-01');
  await expect(screen(page).getByTestId('date-range')).toContainText(['1 ride', '4 rides']);
  await inspectScreen(page, 'review-gear');

  await press(page, 'Next: last services');
  await screen(page).getByRole('radiogroup', { name: 'Last service of Cassette' }).getByText('Never').click();
  await screen(page).getByRole('radiogroup', { name: 'Last service of Chain' }).getByText('On a date').click();
  await screen(page).getByLabel('Last serviced').fill('2023-01-01');
  await inspectScreen(page, 'review-services');
  await press(page, 'Finish');

  await expect(screen(page).getByTestId('verdict')).toContainText('Good to go');
  await expectPartWear(page, 'Enduro', 'Chain', '1 of 60 h');
  await expectPartWear(page, 'Enduro', 'Cassette', '4 of 200 h');
  await expectPartWear(page, 'Enduro', 'Brake pads', '0 of 40 h');
  await expect.poll(() => rider.must('GET', `/gear/${gearId}`)).toMatchObject({ totalHours: 4 });
});
