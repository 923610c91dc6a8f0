import { expect } from 'vitest';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { revokeUnusedCredentials } from '@bikeskilog/server/connections/revocation';
import { announceActivity, connectAccount, createShortActivity, getConnection } from '../../support/connections';
import { listActivities, test, waitForIdleJobs } from './fixtures';

async function countCredentials(server, account) {
  const query = 'select from provider_credentials where provider_user_id = $1';
  return (await server.context.pool.query(query, [account.id])).rowCount;
}

test.for(CLOUD_PROVIDERS)(
  'disconnecting %s revokes and deletes its tokens',
  async (name, { rider, server, connectProvider }) => {
    const account = await connectProvider(name);
    await rider.must('DELETE', `/connections/${name}`);
    expect(await getConnection(rider, name)).toMatchObject({ state: 'off', importStatus: null });
    await expect.poll(() => countCredentials(server, account)).toBe(0);
    expect(account.isRevoked).toBe(true);
  },
);

test('disconnecting keeps the activities by default', async ({ rider, connectProvider }) => {
  await connectProvider('wahoo', [createShortActivity(1)]);
  await rider.must('DELETE', '/connections/wahoo');
  expect(await listActivities(rider)).toHaveLength(1);
});

test('removing a provider’s activities keeps those that another provider also has', async ({
  rider,
  connectProvider,
}) => {
  const sharedRide = createShortActivity(1);
  await connectProvider('wahoo', [sharedRide, createShortActivity(2)]);
  await connectProvider('strava', [sharedRide]);
  await rider.must('DELETE', '/connections/wahoo?activities=remove');
  expect(await listActivities(rider)).toMatchObject([{ source: 'strava' }]);
});

test('a download in progress during a disconnect is not stored', async ({
  rider,
  server,
  standIns,
  connectProvider,
}) => {
  const account = await connectProvider('wahoo');
  const downloadStarted = new Promise((resolve) => {
    standIns.wahoo.interceptRequests(/files/, (_req, _res, next) => resolve(next), 1);
  });
  await announceActivity(standIns.wahoo, account, createShortActivity(1));
  const continueDownload = await downloadStarted;
  await rider.must('DELETE', '/connections/wahoo?activities=remove');
  continueDownload();
  await waitForIdleJobs(server);
  expect(await listActivities(rider)).toEqual([]);
});

test('a revocation that fails during an outage is retried', async ({ rider, server, standIns, connectProvider }) => {
  const account = await connectProvider('garmin');
  standIns.garmin.interceptRequests(/registration/, (_req, res) => res.sendStatus(503));
  await rider.must('DELETE', '/connections/garmin');
  await waitForIdleJobs(server);
  expect(account.isRevoked).toBe(false);

  standIns.clearInterceptors();
  await server.context.pool.query('update provider_credentials set revoke_retry_at = null');
  await revokeUnusedCredentials(server.context);
  await expect.poll(() => account.isRevoked).toBe(true);
});

test('discarding replaced tokens does not revoke the new connection', async ({ rider, server, connectProvider }) => {
  const account = await connectProvider('karoo');
  await connectAccount(rider, 'karoo', account);
  // Makes the replaced tokens valid again, as they are at a provider that allows several at once.
  account.tokenGeneration = 1;
  await revokeUnusedCredentials(server.context);
  await expect.poll(() => countCredentials(server, account)).toBe(1);
  expect(account.isRevoked).toBe(false);
});

test('deleting the account revokes every provider', async ({ rider, connectProvider }) => {
  const accounts = await Promise.all(CLOUD_PROVIDERS.map((name) => connectProvider(name)));
  await rider.must('DELETE', '/me');
  await expect.poll(() => accounts.filter((account) => !account.isRevoked)).toEqual([]);
});
