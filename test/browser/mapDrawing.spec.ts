import { colors, mapColors } from '@bikeskilog/core/look';
import { createDemoTrack } from '../standIns/demoMountain';
import { createSampleTile } from '../support/sampleTiles';
import { trackOfLegs } from '../support/tracks';
import { getSegmentRow } from './support/activity';
import { devControl, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';
import { getCenter, getMapPart, openTrackMap, waitForTiles } from './support/map';

const START_MS = Date.parse('2024-09-14T08:00:00Z');
const EASTWARD = { sec: 400, speedMps: 5, heading: 90 };
const BIKE_PARK = createDemoTrack('bikePark', START_MS, 1);

const expectLayer = (page, name) => expect(getMapPart(page, `layer-${name}`).first()).toBeAttached();
const expectGrid = (page) => expect(getMapPart(page, 'grid').first()).toBeAttached();
const serveTiles = (page, pattern, body) =>
  page.route(pattern, (route) =>
    route.fulfill({ body: Buffer.from(body), headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

/** The length of the drawn line as a fraction of the distance between the start and finish marks. */
async function measureDrawnFraction(page) {
  const length = await getMapPart(page, 'ridden').evaluateAll((paths: SVGPathElement[]) =>
    paths.reduce((sum, path) => sum + path.getTotalLength() * path.getScreenCTM().a, 0),
  );
  return length / ((await getCenter(page, 'map-finish')).x - (await getCenter(page, 'map-start')).x);
}

test.describe('the demo mountain', () => {
  test.beforeEach(({ page, rider }) => openTrackMap(page, rider, BIKE_PARK));

  test('has terrain, ways and names, and is labeled as generated', async ({ page }) => {
    for (const name of ['forest', 'contour', 'stream', 'majorRoad', 'path', 'lift', 'piste', 'building'])
      await expectLayer(page, name);
    await expect(getMapPart(page, 'label').filter({ hasText: 'Village Gondola' })).toBeVisible();
    await expect(getMapPart(page, 'attribution')).toHaveText('Generated demo mountain');
    await inspectScreen(page, 'map-demo');
  });

  test('shows lift laps grey and dashed', async ({ page }) => {
    await expect(getMapPart(page, 'uplift').first()).toHaveAttribute('stroke', colors.uplift);
    await expect(getMapPart(page, 'uplift').first()).toHaveAttribute('stroke-dasharray');
  });

  test('brings a chosen descent forward and dims the rest', async ({ page }) => {
    await getSegmentRow(page, 'Descent 1').click();
    const getStrokes = (lines) =>
      lines.evaluateAll((paths) => [...new Set(paths.map((path) => path.getAttribute('stroke')))]);
    await expect
      .poll(() => getStrokes(getMapPart(page, 'highlight').getByTestId('map-ridden')))
      .toEqual([colors.track]);
    expect(await getStrokes(getMapPart(page, 'ridden'))).toEqual([mapColors.dimmedTrack, colors.track]);
    await inspectScreen(page, 'map-highlight');
  });

  test('is overzoomed past its last level', async ({ page }) => {
    for (let step = 0; step < 3; step++) await press(page, 'Zoom in');
    await expect(getMapPart(page, 'scale')).toHaveText('50 m');
    await waitForTiles(page);
    await expectLayer(page, 'contour');
    await expect(getMapPart(page, 'grid')).toHaveCount(0);
  });
});

test.describe('without detailed tiles', () => {
  test('the track lies on a distance grid', async ({ page, rider }) => {
    await openTrackMap(page, rider, trackOfLegs(START_MS, [EASTWARD]));
    await expectGrid(page);
    await expect(getMapPart(page, 'attribution')).toHaveText('500 m grid');
  });

  test('the scale is in the rider’s units', async ({ page, rider }) => {
    await rider.must('PATCH', '/me', { units: 'imperial' });
    await openTrackMap(page, rider, trackOfLegs(START_MS, [{ ...EASTWARD, turn: 0.1 }]));
    await expect(getMapPart(page, 'scale')).toHaveText('1,000 ft');
    await inspectScreen(page, 'map-grid');
  });

  test('zooming out shows the bundled world overview', async ({ page, rider }) => {
    await openTrackMap(page, rider, trackOfLegs(START_MS, [EASTWARD]));
    await devControl(page, 'setAirplaneMode', true);
    for (let step = 0; step < 9; step++) await press(page, 'Zoom out');
    await expect(getMapPart(page, 'attribution')).toHaveText('Natural Earth');
    await expect(getMapPart(page, 'label').filter({ hasText: 'France' })).toBeVisible();
    await inspectScreen(page, 'map-world');
  });
});

test.describe('unusual tracks', () => {
  test('before the first fix, the map says that it is waiting', async ({ page, rider }) => {
    await rider.addGear();
    await page.clock.install();
    await page.goto('/');
    await expect(screen(page).getByText('Enduro')).toBeVisible();
    // The location stand-in delivers its first fix on a timer.
    await page.clock.pauseAt(Date.now() + 600_000);
    await openTab(page, 'Record');
    await expect(screen(page).getByTestId('map')).toContainText('Waiting for GPS');
  });

  test('one point is a start mark at street scale', async ({ page, rider }) => {
    await openTrackMap(page, rider, trackOfLegs(START_MS, []));
    await expect(getMapPart(page, 'start')).toBeInViewport();
    await expect(getMapPart(page, 'finish')).toHaveCount(0);
    await expect(getMapPart(page, 'scale')).toHaveText('100 m');
  });

  test('a crossing of the 180th meridian is one short line', async ({ page, rider }) => {
    await openTrackMap(page, rider, trackOfLegs(START_MS, [EASTWARD], { lat: -16.8, lon: 179.99, ele: 20 }));
    await expect(getMapPart(page, 'scale')).toHaveText('500 m');
    expect(Math.abs((await measureDrawnFraction(page)) - 1)).toBeLessThan(0.15);
  });

  for (const [name, pauses, expectedFraction] of [
    ['a gap in the signal is bridged', [], 1],
    ['a pause is left open', [100], 0.5],
  ] as const) {
    test(name, async ({ page, rider }) => {
      const track = trackOfLegs(START_MS, [EASTWARD]);
      track.points.splice(100, 200);
      await openTrackMap(page, rider, { ...track, pauses: [...pauses] });
      expect(Math.abs((await measureDrawnFraction(page)) - expectedFraction)).toBeLessThan(0.15);
    });
  }
});

test.describe('served tiles', () => {
  test.beforeEach(async ({ page, rider: _rider }) => {
    await page.goto('/');
    await devControl(page, 'setDemoMountainBundled', false);
  });

  test('a ride seen once draws offline after a restart', async ({ page, rider }) => {
    await openTrackMap(page, rider, BIKE_PARK);
    await devControl(page, 'setAirplaneMode', true);
    await page.reload();
    await waitForTiles(page);
    await expectLayer(page, 'contour');
    await expect(getMapPart(page, 'grid')).toHaveCount(0);
  });

  test('replace the grid when the connection returns', async ({ page, rider }) => {
    await openTrackMap(page, rider, BIKE_PARK);
    await devControl(page, 'setAirplaneMode', true);
    await press(page, 'Zoom out');
    await expectGrid(page);
    await devControl(page, 'setAirplaneMode', false);
    await expect(getMapPart(page, 'grid')).toHaveCount(0);
    await expectLayer(page, 'contour');
  });

  test('a corrupt tile is skipped for its parent, with no crash report', async ({ page, rider }) => {
    await serveTiles(page, '**/tiles/14/**', [0x1a, 0xff, 0x7f, 1, 2, 3]);
    const parentRequest = page.waitForRequest('**/tiles/13/**');
    await openTrackMap(page, rider, BIKE_PARK);
    await parentRequest;
    await expectLayer(page, 'contour');
    expect(await page.evaluate('window.dev.crashReports')).toEqual([]);
  });

  test('OpenStreetMap data is credited with a link', async ({ page, rider }) => {
    await serveTiles(page, '**/tiles/*/*/*', createSampleTile('Pal'));
    await openTrackMap(page, rider, BIKE_PARK);
    await page.evaluate('window.open = (url) => { window.openedUrl = url; }; undefined');
    await screen(page).getByRole('link', { name: '© OpenStreetMap contributors' }).click();
    await expect.poll(() => page.evaluate('window.openedUrl')).toBe('https://www.openstreetmap.org/copyright');
  });
});
