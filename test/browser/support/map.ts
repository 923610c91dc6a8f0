import type { Page } from '@playwright/test';
import type { Track } from '@bikeskilog/core/track';
import type { Rider } from '../../support/rider';
import { expect, screen } from './fixtures';

export const getMap = (page: Page) => screen(page).getByRole('img', { name: /^Map of/ });

/** An element of the map by its test id without the `map-` prefix. */
export const getMapPart = (page: Page, name: string) => screen(page).getByTestId(`map-${name}`);

export const waitForTiles = (page: Page) => expect(getMap(page)).toHaveAttribute('aria-busy', 'false');

export async function openTrackMap(page: Page, rider: Rider, track: Track): Promise<void> {
  await page.goto(`/activity/${(await rider.addActivity({}, track)).id}`);
  await waitForTiles(page);
}

export async function getCenter(page: Page, testId: string) {
  const box = await screen(page).getByTestId(testId).boundingBox();
  return box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : { x: NaN, y: NaN };
}

/** Waits until the center of an element is within two points of `expected`. */
export async function expectCenterAt(page: Page, testId: string, expected: { x: number; y: number }): Promise<void> {
  const measureError = async () => {
    const { x, y } = await getCenter(page, testId);
    return Math.hypot(x - expected.x, y - expected.y);
  };
  await expect.poll(measureError).toBeLessThan(2);
}

/** Drags from the map's center. It rests before releasing, so that no fling follows. */
export async function dragMap(page: Page, deltaX: number, deltaY: number): Promise<void> {
  const { x, y } = await getCenter(page, 'map');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 20 });
  await page.waitForTimeout(150);
  for (const offset of [0.1, 0, 0.1, 0]) await page.mouse.move(x + deltaX + offset, y + deltaY);
  await page.mouse.up();
}

/** Moves two fingers, either side of the map's center, from `startGap` to `endGap` points apart. */
export async function pinchMap(page: Page, startGap: number, endGap: number): Promise<void> {
  const { x, y } = await getCenter(page, 'map');
  const session = await page.context().newCDPSession(page);
  const getTouches = (gap: number) => [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouches(startGap) });
  for (let step = 1; step <= 20; step++) {
    const touchPoints = getTouches(startGap + ((endGap - startGap) * step) / 20);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
