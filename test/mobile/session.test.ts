import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectAll } from '@bikeskilog/mobile/src/store/selectors';
import { createSession } from '@bikeskilog/mobile/src/store/session';
import { editProfile } from '@bikeskilog/mobile/src/store/writes/profile';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

async function signIn(session, email) {
  await session.requestCode(email);
  await session.signIn(email, server.mailbox.codeFor(email));
  const { account } = session.state.get();
  onTestFinished(() => account.close());
  await account.sync.now();
  return account;
}

async function openSignedInPhone() {
  const email = `${randomUUID()}@example.com`;
  const phone = createPhone(server.url);
  const session = createSession(phone.services);
  return { email, phone, session, account: await signIn(session, email) };
}

test('unsent writes are kept through sign-out and sent at the next sign-in', async () => {
  const { email, phone, session, account } = await openSignedInPhone();
  phone.online.set(false);
  await editProfile(account, { displayName: 'Sam' });
  await session.signOut();
  phone.online.set(true);
  await signIn(session, email);
  expect((await (await server.signUp(email)).get('/me')).body.displayName).toBe('Sam');
});

test('a revoked token holds the queue and does not sign the user out', async () => {
  const { session, account } = await openSignedInPhone();
  await account.api.send('DELETE', '/auth/session');
  await editProfile(account, { displayName: 'Sam' });
  await account.sync.now();
  expect(session.state.get().account).toBe(account);
  expect(account.store.getState()).toMatchObject({ sync: { problem: 'signIn' }, queue: [{ state: 'pending' }] });
});

test('a locked keychain is reported as unreadable, not as signed out', async () => {
  const { phone } = await openSignedInPhone();
  vi.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValue(new Error('User interaction is not allowed'));
  const restartedSession = createSession(phone.services);
  await restartedSession.restore();
  expect(restartedSession.state.get().status).toBe('unreadable');
});

test('a profile edit shows before the first feed page has arrived', async () => {
  const { session } = await server.signUp();
  const phone = createPhone(server.url);
  phone.online.set(false);
  const account = await openAccount(phone.services, session);
  onTestFinished(() => account.close());
  await editProfile(account, { units: 'imperial' });
  expect(selectAll.profile(account.store.getState())).toMatchObject([{ units: 'imperial' }]);
});
