import type { Page } from '@playwright/test';
import { createDemoTrack } from '../standIns/demoMountain';
import { devControl, expect, inspectScreen, pick, press, screen, test } from './support/fixtures';

const getRows = (page: Page) => screen(page).getByTestId('activity-row');

test('an empty list leads to Record', async ({ page, rider: _rider }) => {
  await page.goto('/activities');
  await expect(screen(page).getByText('No rides or snow days yet')).toBeVisible();
  await inspectScreen(page, 'activities-empty');
  await press(page, 'Record one');
  await expect(page).toHaveURL('/record');
});

test('activities are listed newest first under their local month', async ({ page, rider }) => {
  await rider.addActivity({ startAt: '2024-08-10T09:00:00Z' });
  await rider.addActivity({ startAt: '2024-08-31T22:30:00Z', utcOffsetMin: 720 });
  await rider.addActivity({ startAt: '2024-09-14T09:00:00Z' });
  await page.goto('/activities');
  await expect(screen(page).getByTestId('activity-list')).toHaveText(
    /September 2024.*Sat 14 Sep.*Sun 1 Sep.*August 2024.*Sat 10 Aug/,
  );
});

test('thumbnails are drawn without fetching a track', async ({ page, rider }) => {
  const bike = await rider.addGear();
  const skis = await rider.addGear({ type: 'skis' });
  const ride = { gearId: bike.id, conditions: 'hero' } as const;
  await rider.addActivity(ride, createDemoTrack('trail', Date.parse('2024-04-20T09:12:00Z'), 1));
  await rider.addActivity(ride, createDemoTrack('shuttle', Date.parse('2024-04-13T10:40:00Z'), 1));
  await rider.addActivity(
    { sport: 'ski', gearId: skis.id, conditions: 'powder' },
    createDemoTrack('snow', Date.parse('2024-03-09T08:55:00Z'), 1),
  );
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto('/activities');
  await expect(screen(page).getByTestId('activity-thumbnail')).toHaveCount(3);
  expect(requestUrls.filter((url) => url.includes('/tracks/'))).toEqual([]);
  await inspectScreen(page, 'activities');
});

test('a pedaled ride lists its climb, and a lifted ride its descent', async ({ page, rider }) => {
  await rider.addActivity({}, createDemoTrack('trail', Date.parse('2024-04-20T09:00:00Z'), 1));
  await rider.addActivity({}, createDemoTrack('bikePark', Date.parse('2024-04-13T09:00:00Z'), 1));
  await page.goto('/activities');
  await expect(getRows(page)).toHaveText([/km · [\d,]+ m up/, /km · [\d,]+ m down/]);
});

test('chips mark the activities that need an answer', async ({ page, rider }) => {
  const bike = await rider.addGear({ name: 'Long-travel enduro bike with the coil shock and heavy casing' });
  await rider.addGear({ type: 'skis' });
  await rider.addActivity({ startAt: '2024-03-09T09:00:00Z', sport: 'ski', source: 'garmin' });
  await rider.addActivity({ startAt: '2024-03-08T09:00:00Z' });
  await rider.addActivity({ startAt: '2024-03-07T09:00:00Z', gearId: bike.id });
  await rider.addActivity({ startAt: '2024-03-07T09:01:00Z', gearId: bike.id });
  await page.goto('/activities');
  await expect(getRows(page)).toHaveText([/Unconfirmed$/, /Needs gear$/, /Possible duplicate$/, /heavy casing$/]);
  await inspectScreen(page, 'activities-chips');
});

test('an offline edit shows in the list as waiting to upload', async ({ page, rider }) => {
  await rider.addActivity();
  await page.goto('/activities');
  await getRows(page).click();
  await devControl(page, 'setAirplaneMode', true);
  await pick(page, 'Trail conditions', 'Mud');
  await press(page, 'Back');
  await expect(getRows(page)).toHaveText(/Mud.*Waiting to upload/);

  await devControl(page, 'setAirplaneMode', false);
  await expect(getRows(page)).not.toContainText('Waiting to upload');
});
