import { expect, test } from 'vitest';
import { redirectSignInReturn } from './returnLink';

const RETURN_LINK = 'bikeskilog://connected?provider=garmin&state=s&code=c';

test('the router ignores the return link while the app is running', () => {
  expect(redirectSignInReturn({ path: RETURN_LINK, initial: false })).toBeNull();
});

test('a return link that launches the app opens Connections with its parameters', () => {
  const path = redirectSignInReturn({ path: RETURN_LINK, initial: true });
  expect(path).toBe('/settings/connections?provider=garmin&state=s&code=c');
});

test.each(['bikeskilog://gear/1', 'bikeskilog:///', 'bikeskilog://connectedness'])('%s is unchanged', (path) => {
  expect(redirectSignInReturn({ path, initial: true })).toBe(path);
});
