import { createShop } from '../support/shop';
import { answer, devControl, dialog, expect, inspectScreen, press, screen } from './support/fixtures';
import { expectPartWear, openGear } from './support/gear';
import { clickButton, dropNextResponse, inspectWebPage, test } from './support/web';

const MARKUP = '<img src=x onerror="console.error(1)"><b>Bold</b>';

const findEstimate = (page) => screen(page).getByRole('group', { name: /^Estimate from/ });
const findPanel = (portal) => portal.getByRole('tabpanel');
const refocusWindow = (portal) => portal.evaluate(() => window.dispatchEvent(new Event('focus')));

async function createLinkedBike(server, rider, { shopName = undefined, gearName = 'Enduro', currency = 'EUR' } = {}) {
  const shop = await createShop(server, { name: shopName, currency });
  const bike = await rider.addGear({ name: gearName, brand: 'Orbea', model: 'Rallon', year: 2024, startingHours: 45 });
  await shop.linkGear(rider, bike.id);
  return { shop, bike };
}

async function openPublishForm(portal, tabName) {
  await portal.getByRole('region', { name: 'Linked gear' }).getByRole('button').click();
  await portal.getByRole('tab', { name: tabName }).click();
}

async function fillLineItem(portal, lineNumber, description, price) {
  const line = portal.getByRole('group', { name: `Line ${lineNumber}` });
  await line.getByLabel('Item').fill(description);
  await line.getByLabel('Price').fill(price);
}

async function publishForm(portal) {
  await findPanel(portal).getByRole('button', { name: 'Publish' }).click();
  await answer(portal, 'Publish');
}

async function openHistory(page, gearName) {
  await page.goto('/');
  await openGear(page, gearName);
  await screen(page).getByText('History', { exact: true }).click();
}

test(
  'an estimate goes from the portal to the phone, and its approval comes back',
  { tag: '@check-11' },
  async ({ page, rider, server, openWebPage }) => {
    const shop = await createShop(server);
    await rider.must('PATCH', '/me', { displayName: 'Sam Rivera' });
    await rider.addGear({ brand: 'Orbea', model: 'Rallon', year: 2024, startingHours: 45 });
    await openHistory(page, 'Enduro');
    await press(page, /^Shops/);
    await inspectScreen(page, 'shops-empty');
    await press(page, 'Get a link code');
    const code = await screen(page).getByTestId('link-code').textContent();
    await inspectScreen(page, 'shops-code');

    const portal = await openWebPage('portal', shop.staff.email);
    await portal.getByLabel('Link code').fill(code.toLowerCase());
    await inspectWebPage(portal, 'portal-empty');
    await clickButton(portal, 'Link');
    await expect(portal.getByRole('listitem').filter({ hasText: 'Brake pads' })).toContainText('Due');
    await expect(screen(page).getByText(shop.name)).toBeVisible();
    await expect(screen(page).getByTestId('link-code')).toBeHidden();

    await portal.getByRole('tab', { name: 'Estimate' }).click();
    await fillLineItem(portal, 1, 'Brake pads, two pairs', '48,5');
    await clickButton(portal, 'Add item');
    await fillLineItem(portal, 2, 'Labor', '35');
    await inspectWebPage(portal, 'portal-estimate');
    await publishForm(portal);
    await expect(portal.getByRole('article')).toContainText('Pending');

    await page.goto('/');
    await press(page, /1 shop estimate to answer/);
    await expect(findEstimate(page)).toContainText(/Brake pads, two pairs€48\.50Labor€35\.00Total€83\.50/);
    await inspectScreen(page, 'estimates-pending');
    await press(page, 'Approve');
    await expect(dialog(page)).toContainText('Approve €83.50?');
    await answer(page, 'Approve');
    await expect(findEstimate(page)).toContainText('Approved');
    await expect(findEstimate(page).getByRole('button')).toHaveCount(0);
    await inspectScreen(page, 'estimates-approved');

    await expect(portal.getByRole('article')).toContainText('Approved', { timeout: 30_000 });
    await inspectWebPage(portal, 'portal-approved');
  },
);

test.describe('in the app', () => {
  test('an account without estimates is pointed to Quiver', async ({ page, rider: _rider }) => {
    await page.goto('/estimates');
    await expect(screen(page).getByText('No estimates yet')).toBeVisible();
    await inspectScreen(page, 'estimates-empty');
    await press(page, 'Open Quiver');
    await expect(screen(page).getByRole('heading', { name: 'Quiver' })).toBeVisible();
  });

  test('declining needs confirmation', async ({ page, rider, server }) => {
    const { shop, bike } = await createLinkedBike(server, rider);
    await shop.publishEstimate(bike.id);
    await page.goto('/estimates');
    await press(page, 'Decline');
    await answer(page, 'Cancel');
    expect(await rider.must('GET', '/estimates')).toMatchObject([{ state: 'pending' }]);

    await press(page, 'Decline');
    await answer(page, 'Decline');
    await expect(findEstimate(page)).toContainText('Declined');
  });

  test('an estimate that was answered elsewhere is refreshed', async ({ page, rider, server, expectErrors }) => {
    expectErrors(/409/);
    const { shop, bike } = await createLinkedBike(server, rider);
    const { id } = await shop.publishEstimate(bike.id);
    await page.goto('/estimates');
    await press(page, 'Approve');
    await rider.must('POST', `/estimates/${id}/decline`);
    await answer(page, 'Approve');
    await expect(page.getByText('This estimate was already declined')).toBeVisible();
    await expect(findEstimate(page)).toContainText('Declined');
  });

  test('answering needs a connection', async ({ page, rider, server }) => {
    const { shop, bike } = await createLinkedBike(server, rider);
    await shop.publishEstimate(bike.id);
    await page.goto('/estimates');
    await findEstimate(page).waitFor();
    await devControl(page, 'setAirplaneMode', true);
    await expect(findEstimate(page)).toContainText('You need a connection to answer an estimate');
    await expect(screen(page).getByRole('button', { name: 'Approve' })).toBeDisabled();
    await inspectScreen(page, 'estimates-offline');
  });
});

test('a work order and an inspection appear in History, and only the work order resets wear', async ({
  page,
  rider,
  server,
  openWebPage,
}) => {
  const { shop } = await createLinkedBike(server, rider);
  const portal = await openWebPage('portal', shop.staff.email);
  await openPublishForm(portal, 'Work order');
  await findPanel(portal).getByLabel('Brake pads').check();
  await publishForm(portal);
  await expect(portal.getByRole('status')).toContainText('Work order published');
  await openPublishForm(portal, 'Inspection');
  await findPanel(portal).getByLabel('Chain').check();
  await portal.getByLabel('Findings').fill('Stretch is 0.4%');
  await publishForm(portal);
  await expect(portal.getByRole('region', { name: 'History' }).getByRole('listitem')).toHaveCount(2);
  await inspectWebPage(portal, 'portal-work');

  await openHistory(page, 'Enduro');
  await expect(screen(page).getByTestId('service-row')).toContainText([shop.name, shop.name]);
  await expectPartWear(page, 'Enduro', 'Brake pads', '0 of 40 h');
  await expectPartWear(page, 'Enduro', 'Chain', '45 of 60 h');
});

test('revoking a link removes the gear from an open portal', async ({
  page,
  rider,
  server,
  openWebPage,
  expectErrors,
}) => {
  expectErrors(/404/);
  const { shop, bike } = await createLinkedBike(server, rider);
  const portal = await openWebPage('portal', shop.staff.email);
  await openPublishForm(portal, 'Work order');
  await page.goto(`/gear/${bike.id}/shops`);
  await screen(page).getByText(shop.name).waitFor();
  await inspectScreen(page, 'shops-linked');
  await press(page, `Revoke access for ${shop.name}`);
  await answer(page, 'Revoke');
  await expect.poll(() => rider.must('GET', '/shop-links')).toEqual([]);

  await refocusWindow(portal);
  await expect(portal.getByText('This gear is no longer linked')).toBeVisible();
  await expect(portal.getByText('Enduro')).toHaveCount(0);
});

test('markup in names and line items stays text', async ({ page, rider, server, openWebPage }) => {
  const shopName = `${MARKUP} ${rider.id.slice(0, 8)}`;
  const { shop } = await createLinkedBike(server, rider, { shopName, gearName: MARKUP });
  const portal = await openWebPage('portal', shop.staff.email);
  await openPublishForm(portal, 'Estimate');
  await fillLineItem(portal, 1, MARKUP, '12345.67');
  await publishForm(portal);
  await expect(portal.getByRole('article')).toContainText(MARKUP);
  await expect(portal.getByRole('heading', { name: MARKUP })).toHaveCount(2);
  await inspectWebPage(portal, 'portal-long-names');

  await page.goto('/estimates');
  await expect(findEstimate(page).getByText(MARKUP)).toHaveCount(3);
  await inspectScreen(page, 'estimates-long-names');
});

test('a price with more decimals than the currency has shows an error', async ({ rider, server, openWebPage }) => {
  const { shop } = await createLinkedBike(server, rider, { currency: 'JPY' });
  const portal = await openWebPage('portal', shop.staff.email);
  await openPublishForm(portal, 'Estimate');
  await fillLineItem(portal, 1, 'Chain', '4.800');
  await clickButton(portal, 'Publish estimate');
  await expect(portal.getByLabel('Price (JPY)')).toHaveAccessibleDescription('Enter a price like 1250');
});

test('publishing again after a lost response publishes once', async ({ rider, server, openWebPage, expectErrors }) => {
  expectErrors(/ERR_FAILED/);
  const { shop } = await createLinkedBike(server, rider);
  const portal = await openWebPage('portal', shop.staff.email);
  await openPublishForm(portal, 'Estimate');
  await fillLineItem(portal, 1, 'Chain', '42');
  await dropNextResponse(portal, '**/estimates');
  await publishForm(portal);
  await expect(portal.getByRole('alert')).toContainText('The server cannot be reached');

  await publishForm(portal);
  await expect(portal.getByRole('status')).toContainText('Estimate published');
  expect(await rider.must('GET', '/estimates')).toHaveLength(1);
});
