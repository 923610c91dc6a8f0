import type { Page } from '@playwright/test';
import { expect, openTab, press, screen } from './fixtures';

export const findGearCard = (page: Page, gearName: string) =>
  screen(page)
    .getByTestId('gear-card')
    .filter({ has: page.getByText(gearName, { exact: true }) });

/** A part on Gear Detail. Its text reads, for example, "Chain", "OK", "1.6 of 60 h · 2%", "58.4 h left". */
export const findPartRow = (page: Page, partLabel: string) =>
  screen(page)
    .getByTestId('part-row')
    .filter({ has: page.getByText(partLabel, { exact: true }) });

/** Goes back to the tabs and opens Quiver without a reload, so it also works offline and while recording. */
export async function openQuiver(page: Page): Promise<void> {
  const tabBar = page.getByRole('tablist', { name: 'Main' });
  await expect(async () => {
    const backButton = screen(page).getByRole('button', { name: 'Back', exact: true });
    if (await backButton.isVisible()) await backButton.click({ timeout: 2000 });
    expect(await tabBar.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await openTab(page, 'Quiver');
}

export async function openGear(page: Page, gearName: string): Promise<void> {
  await openQuiver(page);
  await findGearCard(page, gearName).click();
}

/**
 * Opens Gear Detail from any screen, asserts that the part's row contains `text` (such as "1.6 of 60 h" or "Soon"),
 * and ends on Quiver. A string that starts with a number must match that whole number: "0 of" does not match "60 of".
 */
export async function expectPartWear(page: Page, gearName: string, partLabel: string, text: string | RegExp) {
  const pattern =
    typeof text === 'string' ? new RegExp(`(?<![\\d.])${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) : text;
  await openGear(page, gearName);
  await expect(findPartRow(page, partLabel)).toContainText(pattern);
  await press(page, 'Back');
}
