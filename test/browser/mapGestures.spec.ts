import { trackOfLegs } from '../support/tracks';
import { expect, inspectScreen, press, screen, test } from './support/fixtures';
import {
  dragMap,
  expectCenterAt,
  getCenter,
  getMap,
  getMapPart,
  openTrackMap,
  pinchMap,
  waitForTiles,
} from './support/map';
import { playTrack, startRecording } from './support/recording';
import { createDemoTrack } from '../standIns/demoMountain';

/** Two kilometers due east. */
const EASTWARD = trackOfLegs('2024-09-14T08:00:00Z', [{ sec: 400, speedMps: 5, heading: 90 }]);

const measureTrackWidth = async (page) =>
  (await getCenter(page, 'map-finish')).x - (await getCenter(page, 'map-start')).x;

test.describe('on an activity', () => {
  test.beforeEach(({ page, rider }) => openTrackMap(page, rider, EASTWARD));

  test('the track is fitted between the edge and the buttons', async ({ page }) => {
    const button = await screen(page).getByRole('button', { name: 'Zoom in' }).boundingBox();
    expect((await getCenter(page, 'map-start')).x).toBeGreaterThan(15);
    expect((await getCenter(page, 'map-finish')).x).toBeLessThan(button.x);
    expect(await measureTrackWidth(page)).toBeGreaterThan(290);
  });

  test('a drag moves the map with the finger', async ({ page }) => {
    const before = await getCenter(page, 'map-start');
    await dragMap(page, 100, -60);
    await expect.poll(async () => (await getCenter(page, 'map-start')).x - before.x).toBeGreaterThan(85);
    const after = await getCenter(page, 'map-start');
    expect(Math.hypot(after.x - before.x - 100, after.y - before.y + 60)).toBeLessThan(15);
  });

  test('the line stays under its marks after a drag and a zoom', async ({ page }) => {
    await dragMap(page, 120, 40);
    await press(page, 'Zoom out');
    await expect(getMapPart(page, 'scale')).toHaveText('1 km');
    await expect(async () => {
      const line = await getMapPart(page, 'ridden').first().boundingBox();
      const start = await getCenter(page, 'map-start');
      expect(Math.hypot(line.x - start.x, line.y + line.height / 2 - start.y)).toBeLessThan(3);
    }).toPass();
  });

  test('Recenter restores the fit and then disappears', async ({ page }) => {
    const fitted = await getCenter(page, 'map-start');
    await dragMap(page, 100, 50);
    await press(page, 'Zoom in');
    await press(page, 'Recenter');
    await expectCenterAt(page, 'map-start', fitted);
    await expect(screen(page).getByRole('button', { name: 'Recenter' })).toBeHidden();
  });

  for (const [label, factor] of [
    ['Zoom in', 2],
    ['Zoom out', 0.5],
  ] as const) {
    test(`${label} scales the track by ${factor}`, async ({ page }) => {
      const width = await measureTrackWidth(page);
      await press(page, label);
      await expect.poll(async () => (await measureTrackWidth(page)) / width).toBeCloseTo(factor, 1);
    });
  }

  test('Zoom in is disabled at the highest zoom', async ({ page }) => {
    for (let step = 0; step < 4; step++) await press(page, 'Zoom in');
    await expect(screen(page).getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  });

  test('a double tap zooms in on the tapped position', async ({ page }) => {
    const width = await measureTrackWidth(page);
    const start = await getCenter(page, 'map-start');
    await page.mouse.dblclick(start.x, start.y);
    await expectCenterAt(page, 'map-finish', { x: start.x + 2 * width, y: start.y });
    await expectCenterAt(page, 'map-start', start);
  });

  test('spreading two fingers zooms in', async ({ page }) => {
    const width = await measureTrackWidth(page);
    await pinchMap(page, 60, 280);
    await expect.poll(() => measureTrackWidth(page)).toBeGreaterThan(2 * width);
  });

  test('the scale bar agrees with the track after a pinch', async ({ page }) => {
    await pinchMap(page, 260, 90);
    await expect(getMapPart(page, 'scale')).toHaveText('1 km');
    const measureTrackKm = async () =>
      (await measureTrackWidth(page)) / (await getMapPart(page, 'scale-bar').boundingBox()).width;
    await expect.poll(measureTrackKm).toBeCloseTo(2, 1);
  });

  test('a tap near the line puts the marker on it and dims what lies ahead', async ({ page }) => {
    const start = await getCenter(page, 'map-start');
    await page.mouse.click(start.x + 100, start.y + 12);
    await expectCenterAt(page, 'map-marker', { x: start.x + 100, y: start.y });
    const measureTraveledEnd = () =>
      getMapPart(page, 'traveled').evaluateAll((lines) =>
        Math.max(
          ...lines.map((line) => line.getBoundingClientRect()).map(({ width, right }) => (width > 0 ? right : 0)),
        ),
      );
    await expect.poll(measureTraveledEnd).toBeCloseTo(start.x + 100, -1);
  });

  test('full screen enlarges the map and refits the track', async ({ page }) => {
    const { height } = await getMap(page).boundingBox();
    await press(page, 'Full screen');
    await expect.poll(async () => (await getMap(page).boundingBox()).height).toBeGreaterThan(height + 150);
    await expect
      .poll(async () => Math.abs((await getCenter(page, 'map-start')).y - (await getCenter(page, 'map')).y))
      .toBeLessThan(5);
    await press(page, 'Exit full screen');
    await expect.poll(async () => (await getMap(page).boundingBox()).height).toBe(height);
  });
});

test.describe('while recording', () => {
  const demoTrack = createDemoTrack('trail', 0, 3);
  const getSection = (start, end) => ({ ...demoTrack, points: demoTrack.points.slice(start, end) });
  const expectMarkerCentered = async (page) => expectCenterAt(page, 'map-marker', await getCenter(page, 'map'));
  let lastFixSec;

  test.beforeEach(async ({ page, rider }) => {
    await rider.addGear();
    await page.goto('/');
    await startRecording(page);
    lastFixSec = await playTrack(page, getSection(0, 1500));
    await waitForTiles(page);
  });

  test('the map follows the rider as the line grows', async ({ page }) => {
    await expectMarkerCentered(page);
    const before = await getCenter(page, 'map-start');
    await playTrack(page, getSection(1500, 2000), lastFixSec + 1);
    await expect.poll(async () => (await getCenter(page, 'map-start')).y).toBeGreaterThan(before.y + 20);
    await expectMarkerCentered(page);
    await inspectScreen(page, 'map-live');
  });

  test('a drag stops following until Recenter', async ({ page }) => {
    await dragMap(page, 120, 0);
    await playTrack(page, getSection(1500, 1510), lastFixSec + 1);
    const center = await getCenter(page, 'map');
    await expect.poll(async () => (await getCenter(page, 'map-marker')).x).toBeGreaterThan(center.x + 80);
    await press(page, 'Recenter');
    await expectMarkerCentered(page);
  });

  test('the chosen zoom is kept as fixes arrive', async ({ page }) => {
    await press(page, 'Zoom out');
    await expect(getMapPart(page, 'scale')).toHaveText('500 m');
    await playTrack(page, getSection(1500, 2000), lastFixSec + 1);
    await expectMarkerCentered(page);
    await expect(getMapPart(page, 'scale')).toHaveText('500 m');
  });
});
