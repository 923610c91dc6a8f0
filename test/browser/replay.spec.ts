import type { Page } from '@playwright/test';
import { CLIMB, DESCENT } from '../support/legs';
import type { Rider } from '../support/rider';
import { trackOfLegs, type Leg } from '../support/tracks';
import { chooseMenuItem, dragAcross, getFigure, getSegmentRow } from './support/activity';
import { devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';
import { dragMap, getCenter } from './support/map';

const START_AT = '2024-09-14T08:00:00Z';
/** One kilometer due east at −10%, so that the marker's x is proportional to replay time. */
const EASTWARD: Leg = { sec: 100, speedMps: 10, ascentMps: -1, heading: 90 };

const getSlider = (page: Page) => screen(page).getByRole('slider', { name: 'Replay position' });
const getFollowSwitch = (page: Page) => screen(page).getByRole('switch', { name: 'Follow the marker' });
const chooseRadio = (page: Page, name: string) => screen(page).getByRole('radio', { name, exact: true }).click();

async function openRide(page: Page, rider: Rider, legs: Leg[], gearId?: string) {
  const activity = await rider.addActivity({ gearId }, trackOfLegs(START_AT, legs));
  await page.goto(`/activity/${activity.id}`);
  await expect(getSlider(page)).toBeVisible();
  await expect(screen(page).getByTestId('map-start')).toBeVisible();
  return activity;
}

/** After this, animation frames run only within `page.clock.runFor`. */
async function openRideWithPausedClock(page: Page, rider: Rider, legs: Leg[]) {
  await page.clock.install();
  await openRide(page, rider, legs);
  await page.clock.pauseAt(Date.now() + 600_000);
}

/** The marker's x as a percentage of the way from the start mark to the finish mark. */
async function getMarkerPercent(page: Page) {
  const [start, marker, finish] = await Promise.all(
    ['map-start', 'map-marker', 'map-finish'].map((testId) => getCenter(page, testId)),
  );
  return (100 * (marker.x - start.x)) / (finish.x - start.x);
}

async function expectMarkerAt(page: Page, expectedPercent: number, tolerance = 1.5) {
  await expect.poll(async () => Math.abs((await getMarkerPercent(page)) - expectedPercent)).toBeLessThan(tolerance);
}

test.describe('replay', { tag: '@replay' }, () => {
  for (const speed of [1, 4, 16]) {
    test(`at ${speed}× the marker covers ${5 * speed} s of the ride in 5 s`, async ({ page, rider }) => {
      await openRideWithPausedClock(page, rider, [EASTWARD]);
      await chooseRadio(page, `${speed}×`);
      await press(page, 'Play replay');
      await page.clock.runFor(5000);
      await expectMarkerAt(page, 5 * speed);
    });
  }

  test('pause holds the marker, and play resumes from it', async ({ page, rider }) => {
    await openRideWithPausedClock(page, rider, [EASTWARD]);
    await press(page, 'Play replay');
    await page.clock.runFor(2000);
    await press(page, 'Pause replay');
    await page.clock.runFor(2000);
    await expectMarkerAt(page, 32);

    await press(page, 'Play replay');
    await page.clock.runFor(1000);
    await expectMarkerAt(page, 48);
  });

  test('a finished replay plays again from the start', async ({ page, rider }) => {
    await openRideWithPausedClock(page, rider, [EASTWARD]);
    await press(page, 'Play replay');
    await page.clock.runFor(7000);
    await expectMarkerAt(page, 100);

    await press(page, 'Play replay');
    await page.clock.runFor(1000);
    await expectMarkerAt(page, 16);
  });

  test('a ten-minute stop is skipped', async ({ page, rider }) => {
    await openRideWithPausedClock(page, rider, [EASTWARD, { sec: 600, speedMps: 0 }, EASTWARD]);
    await press(page, 'Play replay');
    await page.clock.runFor(10_000);
    await expectMarkerAt(page, 80, 10);
  });

  test('leaving the screen pauses the replay', async ({ page, rider }) => {
    await openRide(page, rider, [CLIMB, DESCENT]);
    await press(page, 'Play replay');
    await chooseMenuItem(page, 'Trim');
    await expect(screen(page).getByRole('heading', { name: 'Trim ride' })).toBeVisible();
    await press(page, 'Back');
    await expect(screen(page).getByRole('button', { name: 'Play replay' })).toBeVisible();
  });

  test('scrubbing the chart moves the marker and the readout', async ({ page, rider }) => {
    await openRide(page, rider, [EASTWARD]);
    await dragAcross(getSlider(page), 0.1, 0.5);
    await expectMarkerAt(page, 50);
    await expect(screen(page).getByText('0:00:50 · 0.5 km')).toBeVisible();
    await expect(screen(page).getByText('950 m · −10% · 36 km/h')).toBeVisible();
  });

  test('tapping the chart moves the marker', async ({ page, rider }) => {
    await openRide(page, rider, [EASTWARD]);
    await getSlider(page).click();
    await expectMarkerAt(page, 50);
  });

  test('tapping the track of a trimmed ride moves the chart cursor', async ({ page, rider }) => {
    const { id } = await rider.addActivity({}, trackOfLegs(START_AT, [EASTWARD, EASTWARD]));
    const trim = { startAt: '2024-09-14T08:01:40.000Z', endAt: '2024-09-14T08:03:20.000Z' };
    await rider.must('PATCH', `/activities/${id}`, { trim });
    await page.goto(`/activity/${id}`);
    await expect(screen(page).getByTestId('map-start')).toBeVisible();

    const [start, finish] = [await getCenter(page, 'map-start'), await getCenter(page, 'map-finish')];
    await page.mouse.click(start.x + 0.3 * (finish.x - start.x), start.y);
    await expect(getSlider(page)).toHaveAttribute('aria-valuenow', /^(29|30|31)$/);
    await expectMarkerAt(page, 30);
  });

  test('follow mode centers the marker until the map is dragged', async ({ page, rider }) => {
    await openRide(page, rider, [EASTWARD]);
    await dragAcross(getSlider(page), 0.5, 0.9);
    await getFollowSwitch(page).click();
    await expect.poll(async () => (await getCenter(page, 'map-marker')).x).toBeCloseTo(195, -1);

    await dragMap(page, 100, 0);
    await expect(getFollowSwitch(page)).not.toBeChecked();
  });

  test('the full-screen map keeps the replay position and controls', async ({ page, rider }) => {
    await openRide(page, rider, [EASTWARD]);
    await getSlider(page).click();
    await press(page, 'Full screen');
    await expect(getFigure(page, /^Distance/)).toBeHidden();
    await expectMarkerAt(page, 50);
    await inspectScreen(page, 'activity-full-screen');

    await press(page, 'Exit full screen');
    await expect(getFigure(page, /^Distance/)).toBeVisible();
  });

  test('replay starts at the chosen segment', async ({ page, rider }) => {
    await openRideWithPausedClock(page, rider, [CLIMB, DESCENT]);
    await getSegmentRow(page, 'Descent 1').click();
    await press(page, 'Play replay');
    await expect.poll(async () => Number(await getSlider(page).getAttribute('aria-valuenow'))).toBeCloseTo(1800, -2);
  });

  test('flipping a climb changes chain wear offline, then on the server', async ({ page, rider }) => {
    const bike = await rider.addGear();
    await openRide(page, rider, [CLIMB, DESCENT], bike.id);
    await devControl(page, 'setAirplaneMode', true);

    await getSegmentRow(page, 'Climb 1').click();
    await chooseRadio(page, 'Lift');
    await expect(getSegmentRow(page, 'Lift 1')).toBeVisible();
    await expect(getFigure(page, /^Lifted: 3\d\d m$/)).toBeVisible();
    await expect(screen(page).getByTestId('chart-uplift')).toBeAttached();
    await expect(screen(page).getByTestId('map-uplift').first()).toBeAttached();
    await expect(screen(page).getByTestId('activity-wear-row').filter({ hasText: 'Chain' })).toContainText('+0.17 h');
    expect((await rider.part(bike.id, 'chain')).wearHours).toBeCloseTo(40 / 60, 2);
    await inspectScreen(page, 'activity-flipped');

    await devControl(page, 'setAirplaneMode', false);
    await expect.poll(async () => (await rider.part(bike.id, 'chain')).wearHours).toBeCloseTo(10 / 60, 2);
  });
});
