import type { Page } from '@playwright/test';
import type { Rider } from '../support/rider';
import { getFigure } from './support/activity';
import { devControl, expect, inspectScreen, openTab, press, screen, test } from './support/fixtures';

const SUNDAY_EVENING_MS = Date.parse('2025-03-16T18:00:00Z');

async function openStats(page: Page) {
  await page.goto('/');
  await devControl(page, 'setClock', SUNDAY_EVENING_MS);
  await openTab(page, 'Stats');
}

const selectPeriod = (page: Page, name: string) => screen(page).getByRole('tab', { name }).click();

/** This week has 2 rides and 1 snow day. The week before has 1 ride, and January has 1 more. */
async function seedActivities(rider: Rider) {
  const { id: gearId } = await rider.addGear({ type: 'skis' });
  const snowDay = { sport: 'ski', gearId, conditions: 'powder', movingSec: 14_400, distanceM: 38_000 } as const;
  await rider.addActivity({ startAt: '2025-01-18T10:00:00Z', movingSec: 7200, distanceM: 40_000, climbM: 500 });
  await rider.addActivity({ startAt: '2025-03-05T10:00:00Z', movingSec: 3600, distanceM: 20_000, climbM: 300 });
  await rider.addActivity({ startAt: '2025-03-11T10:00:00Z', movingSec: 5400, distanceM: 24_000, climbM: 700 });
  await rider.addActivity({ startAt: '2025-03-13T10:00:00Z', distanceM: 18_000, climbM: 1500, pedaledClimbM: 200 });
  await rider.addActivity({ ...snowDay, startAt: '2025-03-15T09:00:00Z', climbM: 4000, pedaledClimbM: 0 });
}

test('totals the week, with rides, snow days and lifted climb apart', async ({ page, rider }) => {
  await seedActivities(rider);
  await openStats(page);
  const expected = [
    'Moving: 6.5 h',
    'Rides: 2',
    'Snow days: 1',
    'Distance: 80.0 km',
    'Pedaled up: 900 m',
    'Lifted: 5,300 m',
  ];
  for (const figure of expected) await expect(getFigure(page, figure)).toBeVisible();
  await expect(
    screen(page).getByRole('img', { name: 'Thursday 13 March: Pedaled 200 m, Lifted 1,300 m' }),
  ).toBeVisible();
  await expect(screen(page).getByRole('img', { name: 'Hours chart' }).locator('rect')).toHaveCount(3);
  await inspectScreen(page, 'stats-week');
});

test('switches to the month and the year, in the rider’s units', async ({ page, rider }) => {
  await seedActivities(rider);
  await rider.must('PATCH', '/me', { units: 'imperial' });
  await openStats(page);
  await selectPeriod(page, 'Month');
  await expect(getFigure(page, 'Pedaled up: 3,937 ft')).toBeVisible();
  await inspectScreen(page, 'stats-month');
  await selectPeriod(page, 'Year');
  await expect(getFigure(page, 'Distance: 87.0 mi')).toBeVisible();
  await inspectScreen(page, 'stats-year');
});

test('pages back as far as the first activity', async ({ page, rider }) => {
  await seedActivities(rider);
  await openStats(page);
  await selectPeriod(page, 'Month');
  await expect(screen(page).getByRole('button', { name: 'Next month' })).toBeDisabled();
  await press(page, 'Previous month');
  await expect(screen(page).getByText('Nothing in this month')).toBeVisible();
  await press(page, 'Previous month');
  await expect(getFigure(page, 'Moving: 2 h')).toBeVisible();
  await expect(screen(page).getByRole('button', { name: 'Previous month' })).toBeDisabled();
  await press(page, /Back to this month/);
  await expect(screen(page).getByText('March 2025')).toBeVisible();
});

test('leaves out unconfirmed snow days and says how many wait', async ({ page, rider }) => {
  for (const day of [13, 14]) {
    await rider.addActivity({ sport: 'ski', source: 'garmin', startAt: `2025-03-${day}T09:00:00Z` });
  }
  await openStats(page);
  await expect(screen(page).getByText('2 snow days waiting to be confirmed')).toBeVisible();
  await expect(screen(page).getByText('Nothing yet this week')).toBeVisible();
  await inspectScreen(page, 'stats-empty');
});

test('the line about unconfirmed snow days leads to confirming them', async ({ page, rider }) => {
  await rider.addActivity({ sport: 'ski', source: 'garmin' });
  await rider.addActivity({ sport: 'ski', source: 'garmin' });
  await openStats(page);
  await press(page, /^2 snow days waiting/);
  await expect(screen(page).getByRole('button', { name: 'Confirm 2 snow days' })).toBeVisible();
});
