import type { Page } from '@playwright/test';
import { CLIMB, DESCENT } from '../support/legs';
import type { Rider } from '../support/rider';
import { trackOfLegs } from '../support/tracks';
import { chooseMenuItem, dragAcross, getFigure } from './support/activity';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';

/** As long as the ride before it, so that the ride ends in the middle of the chart. */
const DRIVE_HOME = { sec: 480, speedMps: 15, turn: 0.1 };

async function openTrimScreen(page: Page, rider: Rider) {
  const bike = await rider.addGear();
  const track = trackOfLegs('2024-09-14T08:00:00Z', [CLIMB, DESCENT, DRIVE_HOME]);
  const activity = await rider.addActivity({ gearId: bike.id, utcOffsetMin: 120 }, track);
  await page.goto(`/activity/${activity.id}`);
  await chooseMenuItem(page, 'Trim');
  await expect(getFigure(page, 'Kept: 14.4 km')).toBeVisible();
  return {
    getStoredTrim: async () => (await rider.must('GET', `/activities/${activity.id}`)).trim,
    getChainHours: async () => (await rider.part(bike.id, 'chain')).wearHours,
  };
}

const dragEndToMiddle = (page: Page) => dragAcross(screen(page).getByTestId('trim-handles'), 0.99, 0.5);

test('trimming the drive home offline lowers the totals and the wear', async ({ page, rider }) => {
  const { getChainHours } = await openTrimScreen(page, rider);
  await devControl(page, 'setAirplaneMode', true);
  await dragEndToMiddle(page);
  await expect(getFigure(page, 'Cut off: 7.2 km')).toBeVisible();
  await inspectScreen(page, 'trim');
  await press(page, 'Save');
  await expect(getFigure(page, 'Distance: 7.2 km')).toBeVisible();
  await expect(getFigure(page, 'Moving: 0:40')).toBeVisible();

  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(getChainHours).toBeCloseTo(40 / 60, 2);
});

test('undoing a trim restores the totals and the wear', async ({ page, rider }) => {
  const { getChainHours } = await openTrimScreen(page, rider);
  await dragEndToMiddle(page);
  await press(page, 'Save');
  await expect.poll(getChainHours).toBeCloseTo(40 / 60, 2);

  await press(page, 'Undo trim');
  await expect(getFigure(page, 'Distance: 14.4 km')).toBeVisible();
  await expect.poll(getChainHours).toBeCloseTo(48 / 60, 2);
});

test('the step buttons move each end by ten seconds', async ({ page, rider }) => {
  const { getStoredTrim } = await openTrimScreen(page, rider);
  await press(page, 'Start later');
  await press(page, 'End earlier');
  await expect(screen(page).getByRole('slider', { name: 'Start' })).toContainText('10:00:10');
  await press(page, 'Save');
  await expect.poll(getStoredTrim).toEqual({ startAt: '2024-09-14T08:00:10.000Z', endAt: '2024-09-14T08:47:50.000Z' });
});

test('a saved trim can be widened again to the whole track', async ({ page, rider }) => {
  const { getStoredTrim } = await openTrimScreen(page, rider);
  await dragEndToMiddle(page);
  await press(page, 'Save');
  await expect.poll(getStoredTrim).not.toBeNull();

  await chooseMenuItem(page, 'Trim');
  await expect(getFigure(page, 'Cut off: 7.2 km')).toBeVisible();
  await press(page, 'Keep it all');
  await press(page, 'Save');
  await expect.poll(getStoredTrim).toBeNull();
});

test('leaving an unsaved trim asks before discarding it', async ({ page, rider }) => {
  await openTrimScreen(page, rider);
  await dragEndToMiddle(page);
  await press(page, 'Back');
  await answer(page, 'Discard');
  await expect(getFigure(page, 'Distance: 14.4 km')).toBeVisible();
});
