import type { Locator, Page } from '@playwright/test';
import { answer, press, screen } from './fixtures';

/** A figure by its spoken text, such as "Distance: 7.2 km". */
export const getFigure = (page: Page, name: string | RegExp) => screen(page).getByRole('group', { name, exact: true });

export const getSegmentRow = (page: Page, name: string) =>
  screen(page).getByTestId('segment-row').filter({ hasText: name });

export async function chooseMenuItem(page: Page, title: string): Promise<void> {
  await press(page, 'More actions');
  await answer(page, new RegExp(`^${title}`));
}

/** Drags horizontally between two fractions of the width of `target`. */
export async function dragAcross(target: Locator, fromFraction: number, toFraction: number): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toFraction, y + height / 2, { steps: 10 });
  await mouse.up();
}
