import { expect, type Page } from '@playwright/test';
import type { Track } from '@bikeskilog/core/track';
import { devControl, openTab, press, screen } from './fixtures';

/** Opens the Record tab and starts with the preselected gear. The app must show a tab screen. */
export async function startRecording(page: Page): Promise<void> {
  await openTab(page, 'Record');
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
