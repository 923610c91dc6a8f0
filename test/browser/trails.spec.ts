import type { Page } from '@playwright/test';
import { addPrivateTrail, addSeconds, createTestTrail, listEfforts } from '../support/trails';
import { chooseMenuItem, getFigure } from './support/activity';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';
import { recordTrack, saveRecording } from './support/recording';

const MONDAY = '2025-06-02T09:00:00.000Z';
const TUESDAY = '2025-06-03T09:00:00.000Z';
const LONG_NAME = 'Upper Larch Line into the old quarry by the north rock slabs';

const getEffortRows = (page: Page) => screen(page).getByTestId('effort-row');

test(
  'a faster recorded ride is a personal best that no other account can read',
  { tag: '@check-7' },
  async ({ page, rider, server, otherPhone }) => {
    const trail = createTestTrail();
    await trail.share(server);
    await rider.addGear();
    await trail.addRide(rider, MONDAY, 300);
    expect(await listEfforts(rider)).toMatchObject([{ elapsedSec: 300, isPB: true }]);

    await page.goto('/');
    await recordTrack(page, trail.createTrack(TUESDAY, 280));
    await saveRecording(page);
    await expect(getEffortRows(page)).toHaveText([/Larch Line.*Personal best4:40/]);
    await getEffortRows(page).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'trail-times');

    const [newBest] = await listEfforts(rider);
    expect(newBest).toMatchObject({ elapsedSec: 280, isPB: true });
    const otherRider = await server.signUp();
    expect((await otherRider.get(`/trail-efforts/${newBest.id}`)).status).toBe(404);
    const otherPage = await otherPhone(otherRider);
    await otherPage.goto('/trail');
    await expect(screen(otherPage).getByText('No trail times yet')).toBeVisible();
    await inspectScreen(otherPage, 'trails-empty');
  },
);

test('a trail lists the rider’s efforts by time or by date', async ({ page, rider, server }) => {
  const trail = createTestTrail();
  await trail.share(server, LONG_NAME);
  const bestRide = await trail.addRide(rider, MONDAY, 280);
  await trail.addRide(rider, TUESDAY, 300);
  await page.goto(`/activity/${bestRide.id}`);
  await getEffortRows(page).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'trail-times-long-name');
  await getEffortRows(page).click();
  await expect(getEffortRows(page)).toHaveText([/2 Jun.*Personal best4:40/, /3 Jun.*\+0:205:00/]);
  await inspectScreen(page, 'trail');
  await screen(page).getByRole('radio', { name: 'Newest' }).click();
  await expect(getEffortRows(page)).toHaveText([/3 Jun/, /2 Jun/]);
});

test('deleting the best ride offline moves the personal best at once', async ({ page, rider, server }) => {
  const trail = createTestTrail();
  await trail.share(server);
  await trail.addRide(rider, MONDAY, 300);
  await trail.addRide(rider, TUESDAY, 280);
  await page.goto('/stats');
  await press(page, 'Trail times');
  await expect(screen(page).getByTestId('trail-row')).toHaveText([/Larch Line.*ridden 2 times4:40/]);
  await inspectScreen(page, 'trails');
  await devControl(page, 'setAirplaneMode', true);
  await screen(page).getByTestId('trail-row').click();
  await getEffortRows(page).first().click();
  await chooseMenuItem(page, 'Delete');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(getEffortRows(page)).toHaveText([/Personal best5:00/]);
});

test('a segment that is named offline is timed at once, and past rides after the upload', async ({ page, rider }) => {
  const trail = createTestTrail();
  await trail.addRide(rider, MONDAY, 280);
  const ride = await trail.addRide(rider, TUESDAY, 300);
  await page.goto(`/activity/${ride.id}`);
  await screen(page).getByTestId('segment-row').click();
  await devControl(page, 'setAirplaneMode', true);
  await press(page, 'Name as trail');
  await screen(page).getByLabel('Trail name').fill('Secret Chute');
  await inspectScreen(page, 'trail-new');
  await press(page, 'Save');
  await expect(getFigure(page, 'Best time: 7:00')).toBeVisible();
  await inspectScreen(page, 'trail-offline');

  await devControl(page, 'setAirplaneMode', false);
  await expect.poll(() => listEfforts(rider)).toHaveLength(2);
  await expect(getEffortRows(page)).toHaveText([/Personal best6:40/, /\+0:207:00/]);
});

test('a segment that is too short says so before asking for a name', async ({ page, rider }) => {
  const ride = await createTestTrail().addRide(rider, MONDAY, 300);
  await page.goto(`/trail/new?activityId=${ride.id}&startAt=${MONDAY}&endAt=${addSeconds(MONDAY, 10)}`);
  await expect(screen(page).getByText('This stretch is too short to time.')).toBeVisible();
  await inspectScreen(page, 'trail-too-short');
});

test('renames a private trail', async ({ page, rider }) => {
  const { id } = await addPrivateTrail(rider, await createTestTrail().addRide(rider, MONDAY, 300));
  await page.goto(`/trail/${id}`);
  await chooseMenuItem(page, 'Rename');
  await screen(page).getByLabel('Trail name').fill('Root Garden');
  await inspectScreen(page, 'trail-rename');
  await press(page, 'Save');
  await expect(screen(page).getByRole('heading', { name: 'Root Garden' })).toBeVisible();
  await expect.poll(() => rider.must('GET', '/trails')).toMatchObject([{ name: 'Root Garden' }]);
});

test('deletes a private trail after confirmation', async ({ page, rider }) => {
  const { id } = await addPrivateTrail(rider, await createTestTrail().addRide(rider, MONDAY, 300));
  await page.goto(`/trail/${id}`);
  await chooseMenuItem(page, 'Delete trail');
  await answer(page, 'Delete');
  await expect.poll(() => rider.must('GET', '/trails')).toEqual([]);
});

test('the empty trail list leads to Activities', async ({ page, rider: _rider }) => {
  await page.goto('/stats');
  await press(page, 'Trail times');
  await press(page, 'Open Activities');
  await expect(screen(page).getByRole('heading', { name: 'Activities', exact: true })).toBeVisible();
});
