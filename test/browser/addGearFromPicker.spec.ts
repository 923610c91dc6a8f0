import { expect, pick, press, screen, test } from './support/fixtures';
import { recordTrack, TEN_MINUTE_RIDE } from './support/recording';

const getGearPicker = (page) => screen(page).getByRole('button', { name: 'Gear:' });

async function saveGear(page, name) {
  await screen(page).getByLabel('Name').fill(name);
  await press(page, 'Save');
}

test('gear added on Record is chosen for the recording', async ({ page, rider }) => {
  await rider.addActivity({ gearId: (await rider.addGear()).id });
  await page.goto('/record');
  await pick(page, 'Gear', 'Add gear');
  await saveGear(page, 'Gravel');
  await expect(getGearPicker(page)).toHaveAccessibleName('Gear: Gravel');
});

test('gear added on Save gains the ride’s wear', async ({ page, rider }) => {
  await page.goto('/');
  await recordTrack(page, TEN_MINUTE_RIDE);
  await pick(page, 'Gear', 'Add gear');
  await saveGear(page, 'Gravel');
  await expect(getGearPicker(page)).toHaveAccessibleName('Gear: Gravel');
  await press(page, 'Save');
  await expect.poll(async () => (await rider.must('GET', '/gear'))[0]?.totalHours ?? 0).toBeCloseTo(1 / 6, 2);
});

test('Add gear starts from skis when saving a ski day', async ({ page, rider: _rider }) => {
  await page.goto('/record');
  await pick(page, 'Gear', 'Ski day');
  await recordTrack(page, TEN_MINUTE_RIDE);
  await pick(page, 'Gear', 'Add gear');
  await expect(screen(page).getByRole('radio', { name: 'Skis' })).toBeChecked();
});

test.describe('on Activity Detail', () => {
  test.beforeEach(async ({ page, rider }) => {
    await page.goto(`/activity/${(await rider.addActivity()).id}`);
    await pick(page, 'Gear', 'Add gear');
  });

  test('an added bike is assigned to the ride', async ({ page, rider }) => {
    await saveGear(page, 'Gravel');
    await expect.poll(() => rider.must('GET', '/gear')).toMatchObject([{ name: 'Gravel', totalHours: 1 }]);
  });

  test('added skis are not assigned to the ride', async ({ page }) => {
    await screen(page).getByRole('radio', { name: 'Skis' }).click();
    await saveGear(page, 'Powder skis');
    await expect(getGearPicker(page)).toHaveAccessibleName('Gear: Choose gear');
  });
});
