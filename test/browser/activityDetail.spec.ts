import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readActivityFile } from '@bikeskilog/core/files';
import { createDemoTrack } from '../standIns/demoMountain';
import { CLIMB, DESCENT, removeElevation, SHUTTLE } from '../support/legs';
import type { Rider } from '../support/rider';
import { trackOfLegs } from '../support/tracks';
import { chooseMenuItem, getFigure, getSegmentRow } from './support/activity';
import { answer, devControl, dialog, expect, inspectScreen, pick, press, screen, test } from './support/fixtures';
import { getMap } from './support/map';

const START_AT = '2024-09-14T08:00:00Z';
const HILL_RIDE = trackOfLegs(START_AT, [CLIMB, DESCENT]);

const getButton = (page: Page, name: string) => screen(page).getByRole('button', { name });

async function openActivity(page: Page, rider: Rider, ...args: Parameters<Rider['addActivity']>) {
  const activity = await rider.addActivity(...args);
  await page.goto(`/activity/${activity.id}`);
  return activity;
}

function pollWearHours(rider: Rider, gearId: string, partKind: string) {
  return expect.poll(async () => (await rider.part(gearId, partKind)).wearHours);
}

test('a shuttle ride shows its figures, segments and source', async ({ page, rider }) => {
  await rider.addGear();
  const track = trackOfLegs(START_AT, [CLIMB, DESCENT, SHUTTLE, DESCENT]);
  await openActivity(page, rider, { source: 'garmin', deviceName: 'Edge 840' }, track);

  const figures = [
    'Moving: 1:00',
    'Distance: 16.8 km',
    /^Pedaled up: 3\d\d m$/,
    /^Shuttled: 3\d\d m$/,
    /^Descent: 7\d\d m$/,
    /^High point: 1,3\d\d m$/,
    'Avg speed: 16.8 km/h',
    /^Top speed: 36\.\d km\/h$/,
  ];
  for (const figure of figures) await expect(getFigure(page, figure)).toBeVisible();
  await expect(screen(page).getByTestId('segment-row')).toHaveText([/Climb 1/, /Descent 1/, /Shuttle 1/, /Descent 2/]);
  await expect(getSegmentRow(page, 'Climb 1')).toHaveText(/3\.6 km · \+3\d\d m · 10%(29|30):\d\d/);
  await expect(screen(page).getByText('Imported from Garmin')).toBeVisible();
  await expect(screen(page).getByText('Garmin Edge 840')).toBeVisible();
  await inspectScreen(page, 'activity');
});

test('choosing a segment highlights it until it is chosen again', async ({ page, rider }) => {
  await openActivity(page, rider, {}, HILL_RIDE);
  await getSegmentRow(page, 'Descent 1').click();
  const highlight = screen(page).getByTestId('chart-highlight');
  const [band, plot] = [(await highlight.boundingBox())!, (await screen(page).getByRole('slider').boundingBox())!];
  expect((band.x - plot.x) / plot.width).toBeCloseTo(0.5, 1);

  await getSegmentRow(page, 'Descent 1').click();
  await expect(highlight).toBeHidden();
});

test('a descent can be named as a trail, and a shuttle cannot', async ({ page, rider }) => {
  const { id } = await openActivity(page, rider, {}, trackOfLegs(START_AT, [SHUTTLE, DESCENT]));
  await getSegmentRow(page, 'Shuttle 1').click();
  await expect(getButton(page, 'Name as trail')).toBeHidden();

  await getSegmentRow(page, 'Descent 1').click();
  await press(page, 'Name as trail');
  await page.waitForURL(/\/trail\/new\?/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    activityId: id,
    startAt: expect.stringMatching(/^2024-09-14T08:(09|10):\d\d\.000Z$/),
    endAt: '2024-09-14T08:20:00.000Z',
  });
});

test('picking other gear moves the wear', async ({ page, rider }) => {
  const [enduro, gravel] = [await rider.addGear(), await rider.addGear({ name: 'Gravel' })];
  await openActivity(page, rider, { gearId: enduro.id });
  await pick(page, 'Gear', 'Gravel');
  await pollWearHours(rider, gravel.id, 'chain').toBe(1);
  await pollWearHours(rider, enduro.id, 'chain').toBe(0);
});

test('an imported snow day counts once it is confirmed', async ({ page, rider }) => {
  const skis = await rider.addGear({ type: 'skis' });
  const track = createDemoTrack('snow', Date.parse('2024-02-10T09:00:00Z'), 1);
  const { movingSec } = await openActivity(page, rider, { sport: 'ski', source: 'garmin' }, track);
  await expect(getButton(page, 'Confirm snow day')).toBeDisabled();
  await inspectScreen(page, 'activity-unconfirmed');

  await pick(page, 'Snow conditions', 'Ice');
  await pollWearHours(rider, skis.id, 'edges').toBe(0);
  await press(page, 'Confirm snow day');
  await pollWearHours(rider, skis.id, 'edges').toBeCloseTo((1.5 * movingSec) / 3600, 2);
  await expect(getButton(page, 'Confirm snow day')).toBeHidden();
});

test('deleting a ride asks first, then removes it and its wear', async ({ page, rider }) => {
  const bike = await rider.addGear();
  await rider.addActivity({ gearId: bike.id });
  await page.goto('/activities');
  await screen(page).getByTestId('activity-row').click();
  await chooseMenuItem(page, 'Delete');
  await answer(page, 'Cancel');
  await pollWearHours(rider, bike.id, 'chain').toBe(1);

  await chooseMenuItem(page, 'Delete');
  await expect(dialog(page).getByText('Delete this ride?')).toBeVisible();
  await answer(page, 'Delete');
  await expect(screen(page).getByText('No rides or snow days yet')).toBeVisible();
  await pollWearHours(rider, bike.id, 'chain').toBe(0);
});

test.describe('a possible duplicate', () => {
  async function openDuplicate(page: Page, rider: Rider) {
    const bike = await rider.addGear();
    await rider.addActivity({ startAt: START_AT, gearId: bike.id });
    return openActivity(page, rider, { startAt: START_AT, gearId: bike.id });
  }

  test('counts once it is kept', async ({ page, rider }) => {
    const { gearId } = await openDuplicate(page, rider);
    await expect(screen(page).getByText(/overlaps your 08:00 ride/)).toBeVisible();
    await inspectScreen(page, 'activity-duplicate');
    await press(page, 'Keep');
    await expect(screen(page).getByText('Possible duplicate')).toBeHidden();
    await pollWearHours(rider, gearId!, 'chain').toBe(2);
  });

  test('can be deleted without its original', async ({ page, rider }) => {
    const { duplicateOf } = await openDuplicate(page, rider);
    await press(page, 'Delete');
    await answer(page, 'Delete');
    await expect.poll(() => rider.must('GET', '/activities')).toMatchObject([{ id: duplicateOf }]);
  });
});

test.describe('export', () => {
  for (const format of ['GPX', 'FIT']) {
    test(`${format} holds every point, offline`, async ({ page, rider }) => {
      await openActivity(page, rider, {}, HILL_RIDE);
      await expect(getButton(page, 'Play replay')).toBeVisible();
      await devControl(page, 'setAirplaneMode', true);

      const [download] = await Promise.all([page.waitForEvent('download'), chooseMenuItem(page, `Export ${format}`)]);
      expect(download.suggestedFilename()).toMatch(new RegExp(`\\.${format.toLowerCase()}$`));
      const { track } = readActivityFile(await readFile(await download.path()));
      expect(track?.points.map(({ t }) => t)).toEqual(HILL_RIDE.points.map(({ t }) => t));
    });
  }

  test('is disabled without a track', async ({ page, rider }) => {
    await openActivity(page, rider);
    await expect(screen(page).getByText(/No track was recorded/)).toBeVisible();
    await press(page, 'More actions');
    await expect(dialog(page).getByRole('button', { name: 'Export GPX' })).toBeDisabled();
    await expect(dialog(page).getByRole('button', { name: 'Export FIT' })).toBeDisabled();
    await inspectScreen(page, 'activity-menu');
  });
});

test.describe('edge cases', () => {
  test('a track that is not on an offline phone loads when the network returns', async ({ page, rider }) => {
    await rider.addActivity({}, HILL_RIDE);
    await page.goto('/activities');
    await expect(screen(page).getByTestId('activity-row')).toBeVisible();
    await devControl(page, 'setAirplaneMode', true);
    await screen(page).getByTestId('activity-row').click();
    await expect(screen(page).getByText('The track is not on this phone yet')).toBeVisible();
    await expect(getFigure(page, 'Distance: 7.2 km')).toBeVisible();
    await inspectScreen(page, 'activity-offline');

    await devControl(page, 'setAirplaneMode', false);
    await expect(getMap(page)).toBeVisible();
  });

  test('a failed track download can be retried', async ({ page, rider, expectErrors }) => {
    expectErrors(/500/);
    await page.route('**/tracks/*', (route) =>
      route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await openActivity(page, rider, {}, HILL_RIDE);
    await expect(screen(page).getByText('The track could not be opened')).toBeVisible();
    await page.unrouteAll();
    await press(page, 'Try again');
    await expect(getMap(page)).toBeVisible();
  });

  test('a track without elevation charts speed', async ({ page, rider }) => {
    await openActivity(page, rider, {}, removeElevation(HILL_RIDE));
    await expect(screen(page).getByTestId('profile-chart')).toContainText('20 km/h');
    await expect(getFigure(page, 'Climb: –')).toBeVisible();
    await inspectScreen(page, 'activity-no-elevation');
  });

  test('a track of one point has a map and no replay', async ({ page, rider }) => {
    await openActivity(page, rider, {}, trackOfLegs(START_AT, []));
    await expect(getMap(page)).toBeVisible();
    await expect(getButton(page, 'Play replay')).toBeHidden();
    await inspectScreen(page, 'activity-one-point');
  });

  for (const setting of ['indoor', 'virtual'] as const) {
    test(`a ride that is ${setting} has a chart and no map`, async ({ page, rider }) => {
      await openActivity(page, rider, { setting }, HILL_RIDE);
      await expect(screen(page).getByTestId('chart-line')).toBeVisible();
      await expect(getMap(page)).toBeHidden();
      await inspectScreen(page, `activity-${setting}`);
    });
  }

  test('deleted gear reads as removed', async ({ page, rider }) => {
    const bike = await rider.addGear();
    await rider.addActivity({ gearId: bike.id });
    await rider.must('DELETE', `/gear/${bike.id}`);
    await page.goto('/activities');
    await screen(page).getByText('Ride · Gear removed').click();
    await expect(getButton(page, 'Gear: Gear removed')).toBeVisible();
  });

  test('a merged id opens the surviving activity', async ({ page, rider }) => {
    const mergedId = randomUUID();
    await rider.addActivity({ source: 'wahoo' }, HILL_RIDE);
    await rider.addActivity({ id: mergedId }, HILL_RIDE);
    await page.goto(`/activity/${mergedId}`);
    await expect(screen(page).getByText('Imported from Wahoo')).toBeVisible();
  });

  test('an unknown id is reported as missing', async ({ page, rider: _rider }) => {
    await page.goto(`/activity/${randomUUID()}`);
    await expect(screen(page).getByText('This activity is not here')).toBeVisible();
  });
});
