import { createImage } from '../support/photos';
import { buildServiceInput } from '../support/wearRecords';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';
import { findPartRow } from './support/gear';

const SERVICED_AT = '2024-06-01T12:34:56.000Z';

const readRecords = (rider) => rider.must('GET', '/service-records');
const expectPhotoWidth = (page, width) =>
  expect(screen(page).getByRole('img', { name: 'Service photo' })).toHaveJSProperty('naturalWidth', width);

test('logging a service resets a due part to 0 h and OK', { tag: '@check-6' }, async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear({ startingHours: 40 });
  await rider.addActivity({ gearId, movingSec: 7200, conditions: 'mud' });
  await page.goto(`/gear/${gearId}`);
  await expect(findPartRow(page, 'Brake pads')).toHaveText('Brake padsDue43.2 of 40 h · 108%3.2 h over');

  await press(page, 'Log Service');
  await expect(screen(page).getByRole('checkbox', { checked: true })).toContainText(['Brake pads43.2 → 0 h']);
  await inspectScreen(page, 'service-log');
  await press(page, 'Save');

  await expect(findPartRow(page, 'Brake pads')).toHaveText('Brake padsOK0 of 40 h · 0%40 h left');
  await expect(findPartRow(page, 'Chain')).toContainText('43.2 of 60 h');
  await expect.poll(() => rider.part(gearId, 'brakePads')).toMatchObject({ wearHours: 0, status: 'ok' });
});

test('a service needs a part and a date that is not in the future', async ({ page, rider }) => {
  await page.goto(`/gear/${(await rider.addGear()).id}/service`);
  await screen(page).getByLabel('Date').fill('2199-01-01');
  await press(page, 'Save');
  await expect(screen(page).getByRole('alert')).toHaveText([
    'Choose at least one part',
    'The date cannot be in the future',
  ]);
});

test('a service saved offline keeps the instant of Save', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear({ startingHours: 40 });
  await page.goto(`/gear/${gearId}`);
  await findPartRow(page, 'Chain').waitFor();
  await devControl(page, 'setAirplaneMode', true);
  await devControl(page, 'setClock', Date.parse(SERVICED_AT));
  await press(page, 'Log Service');
  await press(page, 'Save');
  await expect(findPartRow(page, 'Brake pads')).toContainText('OK');

  await rider.addActivity({ gearId, startAt: '2024-06-01T15:00:00Z' });
  await devControl(page, 'setClock', Date.now());
  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => rider.part(gearId, 'brakePads')).toMatchObject({ wearHours: 1 });
});

test('a photo added offline shows at once and later on another phone', async ({ page, rider, otherPhone }) => {
  const historyPath = `/gear/${(await rider.addGear({ startingHours: 40 })).id}?tab=history`;
  await page.goto(historyPath);
  await expect(screen(page).getByText('No services yet')).toBeVisible();
  await inspectScreen(page, 'history-empty');
  await devControl(page, 'setAirplaneMode', true);
  await press(page, 'Log Service');
  await screen(page).getByLabel('Note').fill('Sintered pads, front and rear');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Pick photo')]);
  await chooser.setFiles({
    name: 'pads.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(2000, 1500).jpeg().toBuffer(),
  });
  await screen(page).getByRole('button', { name: 'Remove photo' }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'service-photo');
  await press(page, 'Save');
  await expect(screen(page).getByTestId('service-row')).toContainText(/Sintered pads.*Waiting to upload/);
  await expectPhotoWidth(page, 2000);
  await inspectScreen(page, 'history');

  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => readRecords(rider)).toMatchObject([{ photoUrl: expect.stringMatching(/^\/media\//) }]);
  const secondPhone = await otherPhone(rider);
  await secondPhone.goto(historyPath);
  await expectPhotoWidth(secondPhone, 1600);
});

test.describe('a saved record', () => {
  let gearId;
  test.beforeEach(async ({ rider }) => {
    gearId = (await rider.addGear({ startingHours: 30 })).id;
    await rider.must('POST', '/service-records', buildServiceInput(gearId, ['chain'], SERVICED_AT));
  });

  test('keeps its instant when its note is edited', async ({ page, rider }) => {
    await page.goto(`/gear/${gearId}?tab=history`);
    await press(page, /^Chain/);
    await screen(page).getByLabel('Note').fill('Waxed');
    await press(page, 'Save');
    await expect.poll(() => readRecords(rider)).toMatchObject([{ note: 'Waxed', servicedAt: SERVICED_AT }]);
  });

  test('gets a new instant when its date is edited', async ({ page, rider }) => {
    await page.goto(`/gear/${gearId}?tab=history`);
    await press(page, /^Chain/);
    await screen(page).getByLabel('Date').fill('2024-05-20');
    await press(page, 'Save');
    await expect
      .poll(() => readRecords(rider))
      .toMatchObject([{ date: '2024-05-20', servicedAt: '2024-05-20T23:59:59.999Z' }]);
  });

  test('gives the wear back when it is deleted', async ({ page }) => {
    await page.goto(`/part/${gearId}.chain`);
    await screen(page).getByTestId('past-service').click();
    await press(page, 'Delete service');
    await answer(page, 'Delete');
    await expect(screen(page).getByTestId('part-hours')).toHaveText('30 of 60 h');
  });

  test('from a shop is read-only under the shop’s name', async ({ page, server }) => {
    await server.context.pool.query(
      `update service_records set source = 'shop', kind = 'inspection', shop_name = 'Summit Cycles', note = 'Stretched by 0.4%' where gear_id = $1`,
      [gearId],
    );
    await page.goto(`/gear/${gearId}?tab=history`);
    await press(page, /^Inspection: Chain.*Summit Cycles/);
    await expect(screen(page).getByRole('heading', { name: 'Shop inspection' })).toBeVisible();
    await expect(screen(page).getByRole('button')).toHaveAccessibleName('Back');
    await inspectScreen(page, 'service-shop');
  });
});

test('a last-service date replaces the starting hours of used gear', async ({ page, rider }) => {
  const { id: gearId } = await rider.addGear({ startingHours: 100 });
  await rider.addActivity({ gearId, startAt: '2024-06-05T09:00:00Z' });
  await page.goto(`/gear/${gearId}`);
  await press(page, 'Set last-service dates');
  await screen(page).getByRole('radiogroup', { name: 'Last service of Chain' }).getByText('On a date').click();
  await screen(page).getByLabel('Last serviced').fill('2024-06-01');
  await inspectScreen(page, 'last-services');
  await press(page, 'Save');
  await expect(findPartRow(page, 'Chain')).toContainText('OK1 of 60 h');
});
