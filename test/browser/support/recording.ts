import { expect, type Page } from '@playwright/test';
import type { Activity } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { DEMO_ORIGIN } from '../../standIns/demoMountain';
import type { Rider } from '../../support/rider';
import { trackOfLegs } from '../../support/tracks';
import { devControl, openTab, press, screen } from './fixtures';

export const TEN_MINUTE_RIDE = trackOfLegs(
  '2025-06-14T08:00:00Z',
  [{ sec: 600, speedMps: 4, ascentMps: 0.1, turn: 0.2 }],
  { ...DEMO_ORIGIN, ele: 1000 },
);

/** The state of the location, wake lock, settings and haptics stand-ins. */
export const getDeviceState = (page: Page) => devControl<object>(page, 'getRecordingDeviceState');

export const listActivities = (rider: Rider) => rider.must<Activity[]>('GET', '/activities');

/** Opens the Record tab and starts with the preselected gear. The app must show a tab screen. */
export async function startRecording(page: Page): Promise<void> {
  await openTab(page, 'Record');
  await expect.poll(() => devControl(page, 'hasSyncedAccount')).toBe(true);
  await press(page, 'Start');
  await expect(screen(page).getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Delivers every point at once, shifted to begin at `startSec` or now. Resolves with the last point's time. */
export const playTrack = (page: Page, track: Track, startSec?: number): Promise<number> =>
  devControl<number>(page, 'playTrack', track, { isImmediate: true, startSec });

export async function stopRecording(page: Page): Promise<void> {
  await press(page, 'Stop');
  await expect(screen(page).getByRole('button', { name: 'Keep recording' })).toBeVisible();
}

/** Records `track`, shifted to begin now, and leaves the app on the Save screen. */
export async function recordTrack(page: Page, track: Track): Promise<void> {
  await startRecording(page);
  await playTrack(page, track);
  await stopRecording(page);
}

/** Presses Save, waits for the activity's screen and resolves with the activity's id. */
export async function saveRecording(page: Page): Promise<string> {
  await press(page, 'Save');
  await page.waitForURL(/\/activity\//);
  return new URL(page.url()).pathname.split('/')[2];
}
