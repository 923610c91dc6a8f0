import { expect } from './support/fixtures';
import { clickButton, inspectWebPage, test } from './support/web';

test('a bad address and a wrong code each say what is wrong', async ({ server, openWebPage, expectErrors }) => {
  expectErrors(/401/);
  const builder = await openWebPage('builder');
  await inspectWebPage(builder, 'web-sign-in');
  await builder.getByLabel('E-mail address').fill('nobody');
  await clickButton(builder, 'Send code');
  await expect(builder.getByRole('alert')).toHaveText('Enter an address such as name@example.com');

  await builder.getByLabel('E-mail address').fill('web@example.com');
  await clickButton(builder, 'Send code');
  await builder.getByLabel('Six-digit code').waitFor();
  await builder
    .getByLabel('Six-digit code')
    .fill(server.mailbox.codeFor('web@example.com') === '111111' ? '222222' : '111111');
  await clickButton(builder, 'Continue');
  await expect(builder.getByRole('alert')).toHaveText('That code is wrong or has expired');
  await inspectWebPage(builder, 'web-sign-in-code');
});

test('a session survives a reload and ends with Sign out', async ({ rider, openWebPage, expectErrors }) => {
  // Tile requests that are in flight at sign-out are refused.
  expectErrors(/401.*\/tiles\//);
  const builder = await openWebPage('builder', rider.email);
  await builder.reload();
  await clickButton(builder, 'Sign out');
  await expect(builder.getByLabel('E-mail address')).toBeVisible();
  await builder.reload();
  await expect(builder.getByLabel('E-mail address')).toBeVisible();
});

test('the portal explains that an address is not staff', async ({ rider, openWebPage, expectErrors }) => {
  expectErrors(/403/);
  const portal = await openWebPage('portal', rider.email);
  await expect(portal.getByRole('heading', { name: 'This address has no shop' })).toBeVisible();
  await inspectWebPage(portal, 'portal-not-staff');
});

for (const pageName of ['builder', 'portal']) {
  test(`the ${pageName}’s content security policy allows no other host and no inline code`, async ({ server }) => {
    const policy = (await server.anonymous.get(`/${pageName}/`)).headers.get('Content-Security-Policy');
    const sources = policy.split(';').flatMap((directive) => directive.split(' ').slice(1));
    expect(new Set(sources)).toEqual(new Set(["'self'", "'none'", 'data:']));
  });
}
