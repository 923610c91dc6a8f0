import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { createActivityFile, createMinimalGpx } from '../support/importSamples';
import { trackOfLegs } from '../support/tracks';
import { answer, devControl, expect, inspectScreen, press, screen, test } from './support/fixtures';

const FIT_RIDE = createActivityFile('fit', '2026-06-01T08:00:00Z');
const TRACK = trackOfLegs('2026-06-01T08:00:00Z', [{ sec: 600, speedMps: 5 }]);

async function chooseFiles(page, contentByName) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose files')]);
  await chooser.setFiles(
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

const getResultRows = (page) => screen(page).getByTestId('import-result');

test.describe('Import files', () => {
  test.beforeEach(async ({ page, rider }) => {
    await rider.addGear();
    await page.goto('/settings/connections');
    await press(page, /^Import files/);
    await expect(screen(page).getByText('Bring in your past rides')).toBeVisible();
  });

  test('each file shows its result', async ({ page }) => {
    await inspectScreen(page, 'import-empty');
    await chooseFiles(page, {
      'Morning ride.fit': FIT_RIDE,
      'Morning ride copy.fit': FIT_RIDE,
      'Planned loop.gpx': createMinimalGpx({}),
      '<b>notes</b>.gpx': strToU8('notes'),
      'Track 12.gpx': createMinimalGpx({ startAt: '2026-06-03T08:00:00Z' }),
    });
    await expect(getResultRows(page)).toHaveCount(5);
    for (const expected of [
      /Track 12.gpxNeeds a sport/,
      /<b>notes<\/b>.gpxFailed. This is not/,
      /Skipped. This is a route/,
      /copy.fitDuplicate/,
      /ride.fitImported/,
    ]) {
      await expect(getResultRows(page).filter({ hasText: expected })).toBeVisible();
    }
    await inspectScreen(page, 'import-results');
  });

  test('an outcome filters the list', async ({ page }) => {
    await chooseFiles(page, { 'ride.fit': FIT_RIDE, 'notes.gpx': strToU8('notes') });
    await screen(page).getByRole('checkbox', { name: 'Failed 1' }).click();
    await expect(getResultRows(page)).toHaveText([/notes.gpx/]);
  });

  test('choosing a sport imports the file', async ({ page, rider }) => {
    await chooseFiles(page, { 'track.gpx': createMinimalGpx({ startAt: '2026-02-03T08:00:00Z' }) });
    await press(page, 'Choose a sport for 1 file');
    await answer(page, 'Ski day');
    await expect(getResultRows(page)).toContainText('Imported');
    expect(await rider.must('GET', '/activities')).toMatchObject([{ sport: 'ski' }]);
  });

  test('a filter is cleared when its last file is answered', async ({ page }) => {
    await chooseFiles(page, { 'track.gpx': createMinimalGpx({ startAt: '2026-02-03T08:00:00Z' }) });
    await screen(page).getByRole('checkbox', { name: 'Needs a sport 1' }).click();
    await press(page, 'Choose a sport for 1 file');
    await answer(page, 'Ride');
    await expect(getResultRows(page)).toHaveText([/track.gpxImported/]);
  });

  test('a zip ends in the review step', async ({ page }) => {
    await chooseFiles(page, { 'export.zip': zipSync({ 'activities/1.fit': FIT_RIDE }) });
    await press(page, /^Review 1 imported activity/);
    await expect(page).toHaveURL('/review');
  });

  test('more than ten files at once end in the review step', async ({ page }) => {
    const days = Array.from({ length: 11 }, (_, index) => `2020-06-${index + 10}`);
    await chooseFiles(
      page,
      Object.fromEntries(days.map((day) => [`${day}.fit`, createActivityFile('fit', `${day}T08:00:00Z`)])),
    );
    await expect(screen(page).getByText('Review 11 imported activities')).toBeVisible();
  });

  test('a failed upload is named and the next file is still imported', async ({ page, expectErrors }) => {
    expectErrors(/ERR_FAILED/);
    await page.route(/name=first/, (route) => route.abort());
    await chooseFiles(page, { 'first.fit': FIT_RIDE, 'second.fit': FIT_RIDE });
    await expect(screen(page).getByText('first.fit was not uploaded')).toBeVisible();
    await expect(getResultRows(page)).toHaveText([/second.fitImported/]);
  });

  test('the list can be cleared', async ({ page }) => {
    await chooseFiles(page, { 'ride.fit': FIT_RIDE });
    await press(page, 'Clear this list');
    await expect(screen(page).getByText('Bring in your past rides')).toBeVisible();
  });
});

test.describe('Download all rides', () => {
  for (const format of ['FIT', 'GPX']) {
    test(`shares a zip of ${format} files`, async ({ page, rider }) => {
      await rider.addActivity({}, TRACK);
      await rider.addActivity();
      await page.goto('/settings/connections');
      await press(page, /^Download all rides/);
      await screen(page).getByRole('radio', { name: format }).click();
      await inspectScreen(page, 'export-all');
      const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download zip')]);
      const entryNames = Object.keys(unzipSync(readFileSync(await download.path())));
      expect(entryNames).toEqual([`2026-06-01 0800 Ride.${format.toLowerCase()}`]);
    });
  }

  test('a download can be cancelled', async ({ page, rider }) => {
    await rider.addActivity({}, TRACK);
    await page.route(/export\/all/, () => undefined);
    await page.goto('/settings/export');
    await press(page, 'Download zip');
    await inspectScreen(page, 'export-all-progress');
    await press(page, 'Cancel');
    await expect(screen(page).getByRole('button', { name: 'Download zip' })).toBeEnabled();
  });

  test('is disabled offline', async ({ page, rider }) => {
    await rider.addActivity({}, TRACK);
    await page.goto('/settings/export');
    await screen(page).getByText('1 activity').waitFor();
    await devControl(page, 'setAirplaneMode', true);
    await expect(screen(page).getByRole('button', { name: 'Download zip' })).toBeDisabled();
  });

  test('offers recording when no activity has a track', async ({ page, rider }) => {
    await rider.addActivity();
    await page.goto('/settings/export');
    await press(page, 'Record a ride');
    await expect(page).toHaveURL('/record');
  });
});
