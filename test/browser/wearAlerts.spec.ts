import { trackOfLegs } from '../support/tracks';
import { answer, devControl, dialog, expect, inspectScreen, pick, press, screen, test } from './support/fixtures';
import { findGearCard } from './support/gear';
import { recordTrack } from './support/recording';

const readReminder = (page) => devControl(page, 'getScheduledReminder');
const findReminderSwitch = (page) => screen(page).getByRole('switch', { name: 'Weekly reminder' });

test('a sync says which parts became due or soon', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear({ suspension: 'hardtail', startingHours: 39 });
  await page.goto('/');
  await findGearCard(page, 'Enduro').waitFor();
  await rider.addActivity({ gearId });
  await findGearCard(page, 'Enduro').click();
  await expect(page.getByRole('status')).toContainText(
    'Now due: Brake pads on Enduro. Now soon: Fork lower service on Enduro.',
  );
});

test('Save previews which parts change status, and saving announces them', async ({ page, rider }) => {
  await rider.addGear({ suspension: 'hardtail', startingHours: 39.8 });
  await page.goto('/');
  await findGearCard(page, 'Enduro').waitFor();
  await recordTrack(page, trackOfLegs('2024-06-01T09:00:00Z', [{ sec: 900, speedMps: 5 }]));
  await pick(page, 'Trail conditions', 'Mud');
  const preview = screen(page).getByTestId('wear-preview');
  await expect(preview).toContainText(/Brake pads39.8 → 40.2 hNow due.*Now soon3 other parts.*\+0.4 h each/);
  await inspectScreen(page, 'wear-preview');

  await press(page, 'Save');
  await expect(page.getByText('Now due: Brake pads on Enduro.')).toBeVisible();
});

test('the default bike is given to imports', async ({ page, rider }) => {
  await rider.addGear();
  const gravel = await rider.addGear({ name: 'Gravel' });
  await page.goto('/settings');
  await press(page, /^Default bike/);
  await dialog(page).getByRole('radio', { name: 'Gravel' }).click();
  await expect.poll(() => rider.must('GET', '/me')).toMatchObject({ defaultBikeId: gravel.id });
  expect(await rider.addActivity({ source: 'garmin' })).toMatchObject({ gearId: gravel.id });
});

test.describe('the weekly reminder', () => {
  test.beforeEach(async ({ page, rider }) => {
    await rider.addGear({ startingHours: 40 });
    await page.goto('/settings');
    await screen(page).getByText('Default bike').waitFor();
  });

  test('names what is due on the chosen day, and stops after the service', async ({ page }) => {
    await findReminderSwitch(page).click();
    await press(page, /^Reminder day/);
    await dialog(page).getByRole('radio', { name: 'Friday' }).click();
    await expect.poll(() => readReminder(page)).toMatchObject({ weekday: 5, body: 'Brake pads on Enduro' });
    await inspectScreen(page, 'wear-settings');

    await devControl(page, 'tapReminder');
    await press(page, 'Log Service for Brake pads on Enduro');
    await press(page, 'Save');
    await expect.poll(() => readReminder(page)).toBeNull();
  });

  test('stays off and explains why when notifications are denied', async ({ page }) => {
    await devControl(page, 'setNotificationsAllowed', false);
    await findReminderSwitch(page).click();
    await expect(page.getByRole('status')).toContainText('Allow notifications');
    await expect(findReminderSwitch(page)).not.toBeChecked();
  });

  test('is canceled at sign-out', async ({ page }) => {
    await findReminderSwitch(page).click();
    await expect.poll(() => readReminder(page)).not.toBeNull();
    await press(page, /^Sign out/);
    await answer(page, /^Sign out/);
    await expect.poll(() => readReminder(page)).toBeNull();
  });
});
