import { expect } from 'vitest';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { enqueueDueSyncs } from '@bikeskilog/server/connections/jobs';
import { connectAccount, createShortActivity, getConnection, syncProvider } from '../../support/connections';
import { listActivities, test, waitForIdleJobs } from './fixtures';

const respondUnavailable = (_req, res) => res.sendStatus(503);

test.for(CLOUD_PROVIDERS)(
  'a failed %s sync sets error and leaves the activities',
  async (name, { rider, standIns, connectProvider }) => {
    await connectProvider(name, [createShortActivity(1)]);
    const activities = await listActivities(rider);
    standIns[name].interceptRequests(/^GET/, respondUnavailable);
    expect(await syncProvider(rider, name)).toMatchObject({ state: 'error', errorKind: 'unavailable' });
    expect(await listActivities(rider)).toEqual(activities);
  },
);

test('a failed sync does not advance lastSyncAt', async ({ rider, standIns, connectProvider }) => {
  await connectProvider('wahoo');
  const { lastSyncAt } = await getConnection(rider, 'wahoo');
  standIns.wahoo.interceptRequests(/^GET/, respondUnavailable);
  expect(await syncProvider(rider, 'wahoo')).toMatchObject({ state: 'error', lastSyncAt });
});

test('a failed download spares the batch, and a retry imports it', async ({ rider, standIns, connectProvider }) => {
  const failingRide = createShortActivity(2);
  standIns.karoo.interceptRequests(new RegExp(`\\.${failingRide.id}/file`), respondUnavailable);
  await connectProvider('karoo', [createShortActivity(1), failingRide, createShortActivity(3)]);
  expect(await getConnection(rider, 'karoo')).toMatchObject({ state: 'error', importStatus: { failedCount: 1 } });
  expect(await listActivities(rider)).toHaveLength(2);

  standIns.clearInterceptors();
  expect(await syncProvider(rider, 'karoo')).toMatchObject({ state: 'connected', importStatus: { failedCount: 0 } });
  expect(await listActivities(rider)).toHaveLength(3);
});

test('downloads stop after three consecutive failures', async ({ standIns, connectProvider }) => {
  standIns.karoo.interceptRequests(/file/, respondUnavailable);
  const account = await connectProvider(
    'karoo',
    Array.from({ length: 10 }, (_, index) => createShortActivity(index + 1)),
  );
  expect(standIns.karoo.listRequests(account, /file/)).toHaveLength(3);
});

test('the scheduler polls a due connection and finds a ride whose webhook was lost', async ({
  rider,
  server,
  connectProvider,
}) => {
  const account = await connectProvider('rwgps');
  account.activities.push(createShortActivity(1));
  await server.context.pool.query(`update provider_syncs set next_poll_at = '2020-01-01' where user_id = $1`, [
    rider.id,
  ]);
  await enqueueDueSyncs(server.context);
  await expect.poll(() => listActivities(rider)).toHaveLength(1);
});

test.for(CLOUD_PROVIDERS)(
  'after a revocation at %s, reconnecting resumes the sync',
  async (name, { rider, connectProvider }) => {
    const account = await connectProvider(name, [createShortActivity(1)]);
    account.isRevoked = true;
    expect(await syncProvider(rider, name)).toMatchObject({ state: 'error', errorKind: 'revoked' });
    expect((await rider.post(`/connections/${name}/sync`)).body.error.code).toBe('reconnect');

    expect(await connectAccount(rider, name, account)).toMatchObject({ state: 'connected', errorKind: null });
    expect(await listActivities(rider)).toHaveLength(1);
  },
);

test('one user’s 429 holds back every user’s requests without an error', async ({
  rider,
  server,
  standIns,
  connectProvider,
  onTestFinished,
}) => {
  onTestFinished(() => server.context.pool.query('delete from provider_rate_limits'));
  const otherRider = await server.signUp();
  const otherAccount = standIns.strava.createAccount([]);
  await connectAccount(otherRider, 'strava', otherAccount);
  await connectProvider('strava');
  const requestsBefore = standIns.strava.listRequests(otherAccount, /^GET/);

  standIns.strava.interceptRequests(/^GET/, (_req, res) => res.set('Retry-After', '900').sendStatus(429), 1);
  for (const user of [rider, otherRider]) {
    await user.must('POST', '/connections/strava/sync');
    await expect
      .poll(() => getConnection(user, 'strava'))
      .toMatchObject({ state: 'connected', importStatus: { isSyncing: true, rateLimitedUntil: expect.any(String) } });
  }
  await waitForIdleJobs(server);
  expect(standIns.strava.listRequests(otherAccount, /^GET/)).toEqual(requestsBefore);
});
