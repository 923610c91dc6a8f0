import { expect } from 'vitest';
import { createProviderSession } from '@bikeskilog/server/connections/credentials';
import { openDatabase } from '@bikeskilog/server/db/connect';
import { CLIENT_OPTIONS } from '../../standIns/providers/oauthRouter';
import { createShortActivity, syncProvider } from '../../support/connections';
import { test } from './fixtures';

async function getCredential(server, account) {
  const query = `select id as "credentialId", provider_user_id as "providerUserId", encrypted_tokens as "encryptedTokens"
    from provider_credentials where provider_user_id = $1`;
  return (await server.context.pool.query(query, [account.id])).rows[0];
}

test('tokens appear in neither the database, the API nor the log', async ({ rider, server, connectProvider }) => {
  const account = await connectProvider('garmin', [createShortActivity(1)]);
  const { encryptedTokens } = await getCredential(server, account);
  const replies = [await rider.must('GET', '/connections'), await rider.must('GET', '/changes')];
  const text = [encryptedTokens.toString('latin1'), JSON.stringify(replies), ...server.logs].join();
  for (const secret of ['access-token', 'refresh-token', CLIENT_OPTIONS.webhookSecret])
    expect(text).not.toContain(secret);
});

test('each rotated refresh token is stored for the next refresh', async ({ rider, connectProvider }) => {
  const account = await connectProvider('strava');
  for (const expectedGeneration of [2, 3, 4]) {
    account.isAccessTokenExpired = true;
    expect((await syncProvider(rider, 'strava')).state).toBe('connected');
    expect(account.tokenGeneration).toBe(expectedGeneration);
  }
});

test('a token that is about to expire is refreshed before it is used', async ({ standIns, connectProvider }) => {
  const shortenLifetime = (_req, res, next) => {
    const sendJson = res.json.bind(res);
    res.json = (body) => sendJson({ ...body, expires_in: 30 });
    next();
  };
  standIns.wahoo.interceptRequests(/token/, shortenLifetime, 1);
  const account = await connectProvider('wahoo');
  expect(account.tokenGeneration).toBe(2);
  expect(standIns.wahoo.listRequests(account, /workouts/)).toHaveLength(1);
});

test('concurrent sessions on two connection pools share one refresh', async ({
  server,
  standIns,
  connectProvider,
  onTestFinished,
}) => {
  const account = await connectProvider('garmin');
  const credential = await getCredential(server, account);
  const otherDatabase = await openDatabase(server.context.settings.DATABASE_URL, server.context.log);
  onTestFinished(() => otherDatabase.pool.end());
  const contexts = [server.context, { ...server.context, ...otherDatabase }];
  const sessions = Array.from({ length: 8 }, (_, index) =>
    createProviderSession(contexts[index % 2], standIns.garmin.provider, credential),
  );

  const rejectedToken = await sessions[0].getAccessToken();
  const accessTokens = await Promise.all(sessions.map((session) => session.getAccessToken(rejectedToken)));
  expect(new Set(accessTokens)).toEqual(new Set([`access-token.${account.id}.2`]));
});

test('tokens that cannot be decrypted are kept, and the user is asked to reconnect', async ({
  rider,
  server,
  connectProvider,
}) => {
  const account = await connectProvider('karoo');
  const query = `update provider_credentials set encrypted_tokens = encrypted_tokens || 'x' where provider_user_id = $1`;
  await server.context.pool.query(query, [account.id]);
  expect(await syncProvider(rider, 'karoo')).toMatchObject({ state: 'error', errorKind: 'forbidden' });
  expect(await getCredential(server, account)).toBeDefined();
});
