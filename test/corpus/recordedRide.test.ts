import { chromium, expect as expectPage } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formatHours } from '@bikeskilog/core/format';
import build from '../browser/support/build';
import { launchOptions, PHONE } from '../browser/support/chromium';
import { pick, screen } from '../browser/support/fixtures';
import { findPartRow } from '../browser/support/gear';
import { listActivities, saveRecording, startRecording, stopRecording } from '../browser/support/recording';
import { startSite } from '../browser/support/site';
import { referencePath } from './reference';

const EXPECTED_DISTANCE_M = 21_640;
const EXPECTED_MOVING_SEC = 5363;
const expectScreen = expectPage.configure({ timeout: 30_000 });

let site, browser, rider, bike, recordingPage, activity;

async function openPhone() {
  const context = await browser.newContext({ ...PHONE, viewport: { width: 1200, height: 900 }, baseURL: site.appUrl });
  await site.install(context, rider);
  return context.newPage();
}

async function recordReferenceRide(page) {
  await page.goto('/record');
  await screen(page).getByRole('button', { name: 'Gear: Enduro' }).waitFor();
  await startRecording(page);
  await page.getByLabel('Playback speed').selectOption('600');
  await page.getByLabel('GPX file to play').setInputFiles(referencePath('corpus/files/ride-opentracks-phone-01.gpx'));
  await page.getByRole('button', { name: 'Stop playing' }).waitFor();
  await page.getByRole('button', { name: 'Play demo track' }).waitFor({ timeout: 120_000 });
  await stopRecording(page);
  await pick(page, 'Trail conditions', 'Mud');
  await saveRecording(page);
  await expectScreen.poll(() => listActivities(rider)).toHaveLength(1);
}

beforeAll(async () => {
  build();
  site = await startSite();
  browser = await chromium.launch(launchOptions);
  rider = await site.server.signUp();
  bike = await rider.addGear();
  recordingPage = await openPhone();
  await recordReferenceRide(recordingPage);
  [activity] = await listActivities(rider);
}, 600_000);

afterAll(async () => {
  await browser?.close();
  await site?.close();
});

test('the distance is within 3% of the device’s', () => {
  expect(Math.abs(activity.distanceM / EXPECTED_DISTANCE_M - 1)).toBeLessThanOrEqual(0.03);
});

test('the moving time is within 10% of the device’s', () => {
  expect(Math.abs(activity.movingSec / EXPECTED_MOVING_SEC - 1)).toBeLessThanOrEqual(0.1);
});

test('the chain gains 1.6 times the moving time', async () => {
  expect((await rider.part(bike.id, 'chain')).wearHours).toBeCloseTo((1.6 * activity.movingSec) / 3600, 6);
});

test.each([
  ['after a reload', async () => recordingPage],
  ['in a second browser', openPhone],
])('the ride, its track and its wear are shown %s', async (_, getPage) => {
  const page = await getPage();
  await page.goto('/activities');
  await screen(page).getByTestId('activity-row').click();
  await expectScreen(screen(page).getByTestId('map-track')).toBeVisible();
  await page.goto(`/gear/${bike.id}`);
  const expectedHours = formatHours((1.6 * activity.movingSec) / 3600).value;
  await expect.poll(() => findPartRow(page, 'Chain').textContent()).toContain(`${expectedHours} of 60 h`);
});
