import { expect } from 'vitest';
import { connectAccount, getConnection, signInToProvider } from '../../support/connections';
import { startTestServer } from '../../support/server';
import { test } from './fixtures';

test('a state works once', async ({ rider, standIns }) => {
  const account = standIns.karoo.createAccount([]);
  const parameters = await signInToProvider(rider, 'karoo', account);
  const { code: unusedCode } = await signInToProvider(rider, 'karoo', account);
  expect((await rider.post('/connections', parameters)).status).toBe(201);
  expect((await rider.post('/connections', { ...parameters, code: unusedCode })).body.error.code).toBe('signInExpired');
});

test('only the user who started a sign-in can complete it', async ({ rider, server, standIns }) => {
  const parameters = await signInToProvider(rider, 'garmin', standIns.garmin.createAccount([]));
  const otherRider = await server.signUp();
  expect((await otherRider.post('/connections', parameters)).status).toBe(400);
  expect((await server.anonymous.post('/connections', parameters)).status).toBe(401);
  expect((await rider.post('/connections', parameters)).status).toBe(201);
});

test('the provider’s callback alone connects nothing', async ({ rider, standIns }) => {
  await signInToProvider(rider, 'wahoo', standIns.wahoo.createAccount([]));
  expect(await getConnection(rider, 'wahoo')).toBeUndefined();
});

test('a state does not work for another provider', async ({ rider, standIns }) => {
  const { state } = await signInToProvider(rider, 'wahoo', standIns.wahoo.createAccount([]));
  const parameters = await signInToProvider(rider, 'karoo', standIns.karoo.createAccount([]));
  expect((await rider.post('/connections', { ...parameters, state })).status).toBe(400);
});

test('an expired state is refused', async ({ rider, server, standIns }) => {
  const parameters = await signInToProvider(rider, 'karoo', standIns.karoo.createAccount([]));
  await server.context.pool.query(`update provider_authorizations set expires_at = now() - interval '1 second'`);
  expect((await rider.post('/connections', parameters)).body.error.code).toBe('signInExpired');
});

test.for(['state=unknown&code=c', 'state=a&state=b', ''])(
  'the callback "%s" does not redirect',
  async (query, { server }) => {
    const response = await fetch(`${server.url}/connections/garmin/callback?${query}`, { redirect: 'manual' });
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This sign-in has expired');
  },
);

test('a sign-in cannot return to another site', async ({ rider, standIns }) => {
  const reply = await rider.post('/connections/garmin/authorize', { returnUrl: standIns.strava.url });
  expect(reply.body.error.fields).toEqual({ returnUrl: 'Sign-in can only return to Bike Ski Log' });
});

test('Strava is not connected if the athlete unticks the activity scopes', async ({ rider, standIns }) => {
  const account = standIns.strava.createAccount([]);
  account.deniedPermissions.push('activities');
  await expect(connectAccount(rider, 'strava', account)).rejects.toThrow('allow access to your activities');
  expect(await getConnection(rider, 'strava')).toBeUndefined();
});

test('a provider that the operator has not configured says so', async ({ standIns, onTestFinished }) => {
  const server = await startTestServer({ providers: [standIns.karoo.provider] });
  onTestFinished(server.close);
  const rider = await server.signUp();
  expect(await rider.must('GET', '/connections/providers')).toEqual({ providers: ['karoo'] });
  const reply = await rider.post('/connections/garmin/authorize', { returnUrl: 'bikeskilog://connected' });
  expect(reply.body.error.message).toBe('Garmin is not set up on this server');
});
