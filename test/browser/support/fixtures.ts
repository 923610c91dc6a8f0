import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Rider } from '../../support/rider';
import { PHONE } from './chromium';
import { startSite, type Site } from './site';

export { expect };

/** The screen in front. Screens behind it stay in the page, so scope locators to this. */
export const screen = (page: Page) => page.getByTestId('screen');
/** The open bottom sheet or dialog. */
export const dialog = (page: Page) => page.getByRole('dialog');
export const openTab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
export const press = (page: Page, name: string | RegExp) =>
  screen(page).getByRole('button', { name, exact: true }).click();
export const answer = (page: Page, name: string | RegExp) =>
  dialog(page).getByRole('button', { name, exact: true }).click();

/** Opens the picker with this label and chooses an option. */
export async function pick(page: Page, label: string, option: string): Promise<void> {
  await screen(page)
    .getByRole('button', { name: `${label}:` })
    .click();
  await dialog(page)
    .getByRole('radio')
    .filter({ has: page.getByText(option, { exact: true }) })
    .click();
}

/** Calls one of the dev entry's controls. */
export function devControl<T = void>(page: Page, name: string, ...args: unknown[]): Promise<T> {
  type Controls = { dev: Record<string, (...args: unknown[]) => T> };
  return page.evaluate(({ name, args }) => (window as unknown as Controls).dev[name](...args), { name, args });
}

/**
 * Fails on any serious accessibility finding in what the page shows. With `SCREENSHOTS` set to a folder, it also
 * saves a picture under this name, at the page's size and, for a phone, at 320×568.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const size = page.viewportSize()!;
  for (const viewport of !process.env.SCREENSHOTS
    ? []
    : size.width > 500
      ? [size]
      : [{ width: 320, height: 568 }, size]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(600);
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}-${viewport.width}.png`,
      // The web pages have no handle, and their content security policy forbids an injected style.
      style: (await page.locator('.dev-handle').count()) > 0 ? '.dev-handle { display: none }' : undefined,
    });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`)),
    name,
  ).toEqual([]);
}

interface Fixtures {
  server: Site['server'];
  /** A new user, already signed in on `page`. Set the scene through it, then call `page.goto`. */
  rider: Rider;
  /** Opens another phone, signed in as this rider if one is given. */
  otherPhone(rider?: Rider): Promise<Page>;
  /** Any console error fails a test, except those that it says it causes, such as a 409. */
  expectErrors(pattern: RegExp): void;
  consoleErrors: { expected: RegExp[]; watch(context: BrowserContext): void };
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],
  server: ({ site }, provide) => provide(site.server),
  baseURL: ({ site }, provide) => provide(site.appUrl),

  // eslint-disable-next-line no-empty-pattern
  async consoleErrors({}, provide) {
    const errors: string[] = [];
    const expected: RegExp[] = [];
    const watch = (context: BrowserContext) =>
      context
        .on(
          'console',
          (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
        )
        .on('weberror', (error) => errors.push(String(error.error().stack)));
    await provide({ expected, watch });
    expect(errors.filter((error) => !expected.some((pattern) => pattern.test(error)))).toEqual([]);
  },
  expectErrors: ({ consoleErrors }, provide) => provide((pattern) => consoleErrors.expected.push(pattern)),

  async context({ context, site, consoleErrors }, provide) {
    consoleErrors.watch(context);
    await site.install(context);
    await provide(context);
  },

  async rider({ context, site }, provide) {
    const rider = await site.server.signUp();
    await site.install(context, rider);
    await provide(rider);
  },

  async otherPhone({ browser, site, consoleErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (rider) => {
      const context = await browser.newContext({ ...PHONE, baseURL: site.appUrl });
      contexts.push(context);
      consoleErrors.watch(context);
      await site.install(context, rider);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
