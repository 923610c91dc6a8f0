import type { Page } from '@playwright/test';
import { inspectScreen, test as base } from './fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const PHONE_VIEWPORT = { width: 390, height: 844 };

export const clickButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Runs `inspectScreen` at phone and at desktop width. */
export async function inspectWebPage(page: Page, name: string): Promise<void> {
  for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await inspectScreen(page, name);
  }
}

interface WebFixtures {
  /** Completes the sign-in form that `page` shows. */
  signInOnWeb(page: Page, email: string): Promise<void>;
  /** Opens the builder or the portal in a desktop window of its own, signed in if `email` is given. */
  openWebPage(pageName: 'builder' | 'portal', email?: string): Promise<Page>;
}

export const test = base.extend<WebFixtures>({
  signInOnWeb: ({ server }, provide) =>
    provide(async (page, email) => {
      await page.getByLabel('E-mail address').fill(email);
      await clickButton(page, 'Send code');
      await page.getByLabel('Six-digit code').waitFor();
      await page.getByLabel('Six-digit code').fill(server.mailbox.codeFor(email));
      await clickButton(page, 'Continue');
      await page.getByRole('button', { name: 'Sign out' }).waitFor();
    }),

  openWebPage: ({ server, otherPhone, signInOnWeb }, provide) =>
    provide(async (pageName, email) => {
      const page = await otherPhone();
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await page.goto(`${server.url}/${pageName}`);
      if (email) await signInOnWeb(page, email);
      return page;
    }),
});

/** Lets the server process the next POST to `urlPattern`, and drops its response. */
export async function dropNextResponse(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
