import { readFile } from 'node:fs/promises';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { writeRouteGpx } from '@bikeskilog/core/export';
import { decodePolyline, distanceM } from '@bikeskilog/core/geo';
import { createDemoTrack, DEMO_ORIGIN } from '../standIns/demoMountain';
import { addRoute, createRoutePoints } from '../support/routes';
import { connectProvider } from './support/connections';
import { answer, expect, inspectScreen, press, screen } from './support/fixtures';
import { clickButton, dropNextResponse, inspectWebPage, test } from './support/web';

const CLICKS = [
  { x: 90, y: 330 },
  { x: 150, y: 140 },
  { x: 290, y: 200 },
];

const findMap = (builder) => builder.getByRole('application');
const findHandles = (builder) => builder.locator('.route-handle');
const findTotal = (builder, name) => builder.getByRole('group', { name }).locator('.figure');

async function drawRoute(builder, name) {
  for (const position of CLICKS) await findMap(builder).click({ position });
  await builder.getByLabel('Name').fill(name);
}

async function saveRoute(builder) {
  await clickButton(builder, 'Save route');
  await expect(builder.getByRole('status')).toContainText('Saved');
}

async function uploadFile(builder, content) {
  const [chooser] = await Promise.all([builder.waitForEvent('filechooser'), clickButton(builder, 'Upload GPX')]);
  await chooser.setFiles({ name: 'plan.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

const getStoredPoints = async (rider) =>
  (await rider.must('GET', '/routes')).map(({ polyline }) => decodePolyline(polyline));

test(
  'a route built on the web is opened, exported and sent in the app',
  { tag: '@route-builder' },
  async ({ page, context, rider, server, signInOnWeb }) => {
    const name = 'Up & <b>over</b>';
    await rider.addActivity({}, createDemoTrack('trail', Date.parse('2025-06-01T08:00:00Z'), 1));
    const garminAccount = server.standIns.garmin.createAccount([]);
    await connectProvider(page, 'Garmin', garminAccount);
    await page.goto('/route');
    await expect(screen(page).getByText('No routes yet')).toBeVisible();
    await inspectScreen(page, 'routes-empty');

    const [builder] = await Promise.all([context.waitForEvent('page'), press(page, 'Build a route')]);
    await signInOnWeb(builder, rider.email);
    await drawRoute(builder, name);
    await saveRoute(builder);
    const distance = await findTotal(builder, 'Distance').textContent();
    await expect(builder.getByRole('listitem')).toContainText(name);
    await inspectWebPage(builder, 'builder');
    await builder.close();
    const [points] = await getStoredPoints(rider);
    expect(distanceM(points[0], DEMO_ORIGIN)).toBeLessThan(10_000);

    await page.reload();
    await screen(page).getByText(name).click();
    await expect(screen(page).getByLabel(`Distance: ${distance}`)).toBeVisible();
    await expect(screen(page).getByLabel('Climb: Unknown')).toBeVisible();

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export GPX')]);
    const xml = await readFile(await download.path(), 'utf8');
    expect(gpx(new DOMParser().parseFromString(xml, 'text/xml')).features).toMatchObject([
      { properties: { name }, geometry: { coordinates: points.map(({ lat, lon }) => [lon, lat]) } },
    ]);

    for (let attempt = 0; attempt < 2; attempt++) {
      const isSendResponse = (response) => response.url().endsWith('/send') && response.request().method() === 'POST';
      await Promise.all([page.waitForResponse(isSendResponse), press(page, 'Send to Garmin')]);
    }
    await expect(screen(page).getByRole('alert')).toHaveText('Sent to Garmin');
    expect([...garminAccount.routes.values()]).toMatchObject([{ name }]);
    await inspectScreen(page, 'route-sent');
  },
);

test('dragging a point changes the distance live, and Undo restores it', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  const initialDistance = await findTotal(builder, 'Distance').textContent();

  await findHandles(builder).last().hover();
  await builder.mouse.down();
  await builder.mouse.move(1000, 600, { steps: 5 });
  await expect(findTotal(builder, 'Distance')).not.toHaveText(initialDistance);
  await builder.mouse.up();

  await clickButton(builder, 'Undo');
  await expect(findTotal(builder, 'Distance')).toHaveText(initialDistance);
  await expect(findHandles(builder)).toHaveCount(3);
});

test('a click on the line inserts a point between its neighbors', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Eastward');
  await findMap(builder).click({ position: { x: 220, y: 170 } });
  await saveRoute(builder);
  const longitudes = (await getStoredPoints(rider))[0].map(({ lon }) => lon);
  expect(longitudes).toHaveLength(4);
  expect(longitudes).toEqual(longitudes.toSorted((a, b) => a - b));
});

test('a selected point can be removed', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  await findHandles(builder).nth(1).click();
  await clickButton(builder, 'Remove point');
  await expect(findHandles(builder)).toHaveCount(2);
});

test('a route can be drawn with the keyboard', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await findMap(builder).press('Enter');
  await expect(findHandles(builder)).toHaveCount(1);
  await findMap(builder).press('Control+z');
  await expect(findHandles(builder)).toHaveCount(0);
});

test('the keyboard’s center mark shows after a key press and not after a click', async ({ rider, openWebPage }) => {
  const map = findMap(await openWebPage('builder', rider.email));
  const hasCenterMark = () => map.evaluate((element) => getComputedStyle(element, '::after').content !== 'none');
  await map.press('ArrowUp');
  expect(await hasCenterMark()).toBe(true);
  await map.click({ position: CLICKS[0] });
  expect(await hasCenterMark()).toBe(false);
});

test('a reopened route is updated in place', async ({ rider, openWebPage }) => {
  const acrossAntimeridian = [179.99, -179.99, -179.98].map((lon, index) => ({
    lat: -16.8 + index ** 2 / 200,
    lon,
    ele: null,
  }));
  await addRoute(rider, 'Taveuni', acrossAntimeridian);
  const builder = await openWebPage('builder', rider.email);
  await builder.getByRole('button', { name: 'Taveuni' }).click();
  await expect(findHandles(builder)).toHaveCount(3);
  await clickButton(builder, 'Close loop');
  await saveRoute(builder);
  expect(await getStoredPoints(rider)).toMatchObject([[179.99, -179.99, -179.98, 179.99].map((lon) => ({ lon }))]);
});

test('an uploaded GPX file brings its name, distance and climb', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await uploadFile(builder, writeRouteGpx({ name: 'Planned climb', points: createRoutePoints(1001) }));
  await expect(findTotal(builder, 'Distance')).toHaveText('10.0 km');
  await saveRoute(builder);
  expect(await rider.must('GET', '/routes')).toMatchObject([
    { name: 'Planned climb', climbM: expect.closeTo(100, -1) },
  ]);
  await inspectWebPage(builder, 'builder-upload');
});

test('a file that is no route shows an error and keeps the drawing', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  await uploadFile(builder, 'Shopping list');
  await expect(builder.getByRole('alert')).toContainText('GPX');
  await expect(findHandles(builder)).toHaveCount(3);
});

test('starting a new route asks before it discards a drawing', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  await clickButton(builder, 'New route');
  await inspectWebPage(builder, 'builder-discard');
  await answer(builder, 'Keep editing');
  await expect(findHandles(builder)).toHaveCount(3);

  await clickButton(builder, 'New route');
  await answer(builder, 'Discard');
  await expect(findHandles(builder)).toHaveCount(0);
});

test('saving again after a lost response stores the latest edits once', async ({
  rider,
  openWebPage,
  expectErrors,
}) => {
  expectErrors(/ERR_FAILED/);
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'First name');
  await dropNextResponse(builder, '**/routes');
  await clickButton(builder, 'Save route');
  await expect(builder.getByRole('alert')).toContainText('The server cannot be reached');

  await builder.getByLabel('Name').fill('Second name');
  await saveRoute(builder);
  expect(await rider.must('GET', '/routes')).toMatchObject([{ name: 'Second name' }]);
});

test('edits to a route that was deleted in the app are saved as a new route', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  await saveRoute(builder);
  await rider.must('DELETE', `/routes/${(await rider.must('GET', '/routes'))[0].id}`);

  await builder.getByLabel('Name').fill('Kept');
  await saveRoute(builder);
  expect(await rider.must('GET', '/routes')).toMatchObject([{ name: 'Kept' }]);
});

test('a drawing survives an expired session', async ({ rider, server, openWebPage, signInOnWeb, expectErrors }) => {
  expectErrors(/401/);
  const builder = await openWebPage('builder', rider.email);
  await drawRoute(builder, 'Loop');
  await server.context.pool.query('delete from sessions where user_id = $1', [rider.id]);
  await clickButton(builder, 'Save route');

  await signInOnWeb(builder, rider.email);
  await saveRoute(builder);
  await expect(findHandles(builder)).toHaveCount(3);
});

test('a new rider starts on the bundled world map', async ({ rider, openWebPage }) => {
  const builder = await openWebPage('builder', rider.email);
  await expect(builder.getByText('Natural Earth')).toBeVisible();
  await inspectWebPage(builder, 'builder-empty');
});

test('an area without tiles shows a grid', async ({ rider, openWebPage }) => {
  await addRoute(
    rider,
    'Far away',
    [0, 0.01].map((lat) => ({ lat, lon: 20, ele: null })),
  );
  const builder = await openWebPage('builder', rider.email);
  await expect(builder.locator('.map-grid').first()).toBeVisible();
  await inspectWebPage(builder, 'builder-grid');
});
