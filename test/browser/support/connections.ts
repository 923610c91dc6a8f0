import type { Page } from '@playwright/test';
import type { StandInAccount } from '../../standIns/providers';
import { expect, screen } from './fixtures';

export const getProviderRow = (page: Page, label: string) => screen(page).getByRole('group', { name: label });
export const getProviderSwitch = (page: Page, label: string) => screen(page).getByRole('switch', { name: label });

/** Runs `startSignIn`, and resolves with the stand-in's consent page that it opens. */
export async function openConsentPage(page: Page, startSignIn: () => Promise<void>): Promise<Page> {
  const [consentPage] = await Promise.all([page.waitForEvent('popup'), startSignIn()]);
  return consentPage;
}

/** Answers the consent page. Without `account`, the stand-in creates one with its fixed list. */
export async function answerConsent(
  consentPage: Page,
  decision: 'Allow' | 'Deny',
  account?: StandInAccount,
): Promise<void> {
  await consentPage.getByLabel('Account ID').fill(account?.id ?? '');
  const button = consentPage.getByRole('button', { name: decision });
  // The page closes soon after the click, which would fail a Playwright click that is still settling.
  await button.evaluate((element: HTMLElement) => void setTimeout(() => element.click(), 50));
  await expect.poll(() => consentPage.isClosed()).toBe(true);
}

/** Opens Connections, connects the provider with this label, and waits for its first sync. */
export async function connectProvider(page: Page, label: string, account?: StandInAccount): Promise<void> {
  await page.goto('/settings/connections');
  const consentPage = await openConsentPage(page, () => getProviderSwitch(page, label).click());
  await answerConsent(consentPage, 'Allow', account);
  await expect(getProviderRow(page, label)).toContainText('Last sync');
}
