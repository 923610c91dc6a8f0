import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { CLOUD_PROVIDERS, DAY_MS } from '@bikeskilog/core/api';
import { createStandInActivity, startProviderStandIns } from '../standIns/providers';
import { submitConsent } from '../support/connections';
import { AUTHORIZATION_REQUEST, listAllReferences, openSession } from './session';

let standIns;
beforeAll(async () => void (standIns = await startProviderStandIns()));
afterEach(() => standIns.clearInterceptors());
afterAll(() => standIns.close());

describe.each(CLOUD_PROVIDERS)('%s', (name) => {
  test('the code exchange yields the id that webhooks name the user by', async () => {
    const { account, session } = await openSession(standIns[name]);
    expect(session.providerUserId).toBe(account.id);
  });

  test('an authorization code works once', async () => {
    const { provider, createAccount } = standIns[name];
    const callbackUrl = await submitConsent(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST), createAccount([]));
    const response = { ...AUTHORIZATION_REQUEST, code: callbackUrl.searchParams.get('code') };
    await provider.exchangeCode(response);
    await expect(provider.exchangeCode(response)).rejects.toMatchObject({ kind: 'revoked' });
  });

  test('an empty account lists nothing', async () => {
    expect(await listAllReferences(await openSession(standIns[name]))).toEqual([]);
  });

  test('revoking ends access at the provider', async () => {
    const { provider, account, session } = await openSession(standIns[name]);
    await provider.revokeAccess(session);
    expect(account.isRevoked).toBe(true);
  });

  test('a token that the user revoked is reported as revoked', async () => {
    const client = await openSession(standIns[name]);
    client.account.isRevoked = true;
    await expect(listAllReferences(client)).rejects.toMatchObject({ kind: 'revoked' });
  });

  test('a withdrawn permission is reported as forbidden', async () => {
    const client = await openSession(standIns[name]);
    client.account.deniedPermissions.push('activities');
    await expect(listAllReferences(client)).rejects.toMatchObject({ kind: 'forbidden' });
  });

  test.each([
    ['a 429', (res) => res.set('Retry-After', '120').sendStatus(429), { kind: 'rateLimited', retryAfterSec: 120 }],
    ['a 503', (res) => res.sendStatus(503), { kind: 'unavailable' }],
    ['a dropped connection', (res) => res.destroy(), { kind: 'unavailable' }],
    ['an HTML page', (res) => res.send('<h1>Maintenance</h1>'), { kind: 'invalidResponse' }],
  ])('%s is classified', async (_description, respond, expectedError) => {
    const client = await openSession(standIns[name]);
    standIns[name].interceptRequests(/^GET/, (_req, res) => respond(res));
    await expect(listAllReferences(client)).rejects.toMatchObject(expectedError);
  });
});

describe.each(['garmin', 'wahoo', 'karoo', 'strava'])('%s tokens', (name) => {
  test('a rejected access token is refreshed and the request repeated', async () => {
    const client = await openSession(standIns[name]);
    client.account.isAccessTokenExpired = true;
    await listAllReferences(client);
    expect(client.account.tokenGeneration).toBe(2);
  });

  test('a refresh returns the rotated refresh token', async () => {
    const { provider, tokens } = await openSession(standIns[name]);
    const rotatedTokens = await provider.refreshTokens(tokens);
    await expect(provider.refreshTokens(tokens)).rejects.toMatchObject({ kind: 'revoked' });
    expect((await provider.refreshTokens(rotatedTokens)).expiresAtMs).toBeGreaterThan(Date.now());
  });

  test.each([{ error: 'invalid_client' }, { errors: [{ resource: 'Application' }] }])(
    'wrong client credentials are not a revocation: %j',
    async (body) => {
      const { provider, tokens } = await openSession(standIns[name]);
      standIns[name].interceptRequests(/token/, (_req, res) => res.status(401).json(body));
      await expect(provider.refreshTokens(tokens)).rejects.toMatchObject({ kind: 'unavailable' });
    },
  );
});

describe.each(['wahoo', 'karoo', 'rwgps', 'strava'])('%s listing', (name) => {
  const createDailyActivities = (count) =>
    Array.from({ length: count }, (_, index) => createStandInActivity({ startMs: Date.UTC(2020, 0, 1 + index, 12) }));

  test.each([1, 200, 437])('pages through %i activities', async (count) => {
    const references = await listAllReferences(await openSession(standIns[name], createDailyActivities(count)));
    expect(references).toHaveLength(count);
    expect(new Set(references.map(({ externalId }) => externalId)).size).toBe(count);
  });

  test('omits the activities before sinceMs', async () => {
    const client = await openSession(standIns[name], createDailyActivities(150));
    expect(await listAllReferences(client, Date.UTC(2020, 0, 1) + 140 * DAY_MS)).toHaveLength(10);
  });
});

test('a restarted stand-in accepts the tokens that a development database still holds', async ({ onTestFinished }) => {
  const { session } = await openSession(standIns.wahoo);
  const restartedStandIns = await startProviderStandIns();
  onTestFinished(restartedStandIns.close);
  expect(await listAllReferences({ provider: restartedStandIns.wahoo.provider, session })).toHaveLength(1);
});
