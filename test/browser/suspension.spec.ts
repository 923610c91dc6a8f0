import type { Page } from '@playwright/test';
import type { Rider } from '../support/rider';
import { getFigure } from './support/activity';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';

const LONG_NAME = 'Wet roots and off-camber rocks on the north side in November';

const getSetupRows = (page: Page) => screen(page).getByTestId('setup-row');
const getField = (page: Page, name: string) => screen(page).getByRole('textbox', { name, exact: true });
const listSetups = (rider: Rider) => rider.must('GET', '/suspension');

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value);
}

/** Opens the Suspension tab of a full-suspension bike with one setup for each of `labels`, oldest first. */
async function openSuspensionTab(page: Page, rider: Rider, labels: string[]) {
  const { id: gearId } = await rider.addGear();
  for (const [index, label] of labels.entries()) {
    const values = { forkPsi: 70, shockPsi: 190, sagPct: 28, reboundClicks: 6, compressionClicks: 3 };
    await rider.must('POST', '/suspension', { ...values, gearId, label, createdAt: `2025-06-0${index + 1}T09:00:00Z` });
  }
  await page.goto(`/gear/${gearId}?tab=suspension`);
}

test('adds a setup offline and uploads it later', async ({ page, rider }) => {
  await openSuspensionTab(page, rider, []);
  await expect(screen(page).getByText('No setups yet')).toBeVisible();
  await inspectScreen(page, 'suspension-empty');
  await devControl(page, 'setAirplaneMode', true);
  await press(page, 'Add setup');
  await fillFields(page, { Name: 'Bike park', 'Fork pressure': '72,5', 'Shock pressure': '195', Rebound: '6' });
  await press(page, 'Save');
  await expect(getFigure(page, 'Fork: 72.5 psi')).toBeVisible();
  await inspectScreen(page, 'suspension-offline');

  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => listSetups(rider)).toMatchObject([{ forkPsi: 72.5, shockPsi: 195, sagPct: null }]);
});

test('a new setup starts from the current values and becomes current', async ({ page, rider }) => {
  await openSuspensionTab(page, rider, ['Bike park']);
  await press(page, 'Add setup');
  await fillFields(page, { Name: LONG_NAME, 'Fork pressure': '66' });
  await press(page, 'Save');
  await expect(getSetupRows(page)).toHaveText([/^Wet roots.*Current/, /^Bike park/]);
  await expect(getFigure(page, 'Shock: 190 psi')).toBeVisible();
  await inspectScreen(page, 'suspension');
});

test('shows each range error beside its field and keeps the input', async ({ page, rider }) => {
  await openSuspensionTab(page, rider, []);
  await press(page, 'Add setup');
  await fillFields(page, { 'Fork pressure': '401', Sag: '61' });
  await press(page, 'Save');
  const expected = ['Enter a name', 'Enter a number from 0 to 400 psi', 'Enter a number from 0 to 60%'];
  await expect(screen(page).getByRole('alert')).toHaveText(expected);
  await expect(getField(page, 'Fork pressure')).toHaveValue('401');
  await inspectScreen(page, 'suspension-errors');
});

test('editing an earlier setup does not make it current', async ({ page, rider }) => {
  await openSuspensionTab(page, rider, ['Winter', 'Summer']);
  await getSetupRows(page).filter({ hasText: 'Winter' }).click();
  await fillFields(page, { Sag: '30' });
  await inspectScreen(page, 'suspension-edit');
  await press(page, 'Save');
  await expect(getSetupRows(page)).toHaveText([/^Summer.*Current/, /^Winter.*Sag\s30%/]);
  await expect.poll(() => listSetups(rider)).toMatchObject([{ sagPct: 28 }, { sagPct: 30 }]);
});

test('deleting the current setup makes the previous one current', async ({ page, rider }) => {
  await openSuspensionTab(page, rider, ['Winter', 'Summer']);
  await getSetupRows(page).filter({ hasText: 'Summer' }).click();
  await press(page, 'Delete setup');
  await answer(page, 'Delete');
  await expect(getSetupRows(page)).toHaveText([/^Winter.*Current/]);
  await expect.poll(() => listSetups(rider)).toMatchObject([{ label: 'Winter' }]);
});

test('a hardtail has no shock field', async ({ page, rider }) => {
  const { id } = await rider.addGear({ suspension: 'hardtail' });
  await page.goto(`/suspension/new?gearId=${id}`);
  await expect(getField(page, 'Fork pressure')).toBeVisible();
  await expect(getField(page, 'Shock pressure')).toHaveCount(0);
});

test('a rigid bike and skis have no Suspension tab', async ({ page, rider }) => {
  for (const fields of [{ suspension: 'rigid' }, { type: 'skis' }] as const) {
    await page.goto(`/gear/${(await rider.addGear(fields)).id}?tab=suspension`);
    await expect(screen(page).getByRole('tab', { name: 'History' })).toBeVisible();
    await expect(screen(page).getByRole('tab', { name: 'Suspension' })).toHaveCount(0);
  }
});
