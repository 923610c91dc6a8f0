import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { createStandInActivity, deliverWebhook } from '../../standIns/providers';
import { CLIENT_OPTIONS } from '../../standIns/providers/oauthRouter';
import { announceActivity, createShortActivity, getConnection, syncProvider } from '../../support/connections';
import { listActivities, test } from './fixtures';

const HOSTILE_VALUES = [null, '', '..', '\0', '\ud800', 'x'.repeat(5000), -1, 1e308, 2 ** 63, [], {}];

/** Replaces arbitrary parts of `value` with arbitrary JSON. */
function createMutationArbitrary(value) {
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(...HOSTILE_VALUES));
  let original = fc.constant(value);
  if (Array.isArray(value)) original = fc.tuple(...value.map(createMutationArbitrary));
  else if (value && typeof value === 'object') {
    original = fc.record(
      Object.fromEntries(Object.entries(value).map(([key, item]) => [key, createMutationArbitrary(item)])),
    );
  }
  return fc.oneof({ weight: 6, arbitrary: original }, { weight: 1, arbitrary: replacement });
}

describe.each(CLOUD_PROVIDERS)('%s', (name) => {
  test('20 simultaneous deliveries import one activity', async ({ rider, standIns, connectProvider }) => {
    const account = await connectProvider(name);
    const ride = createShortActivity(1);
    const statuses = await Promise.all(
      Array.from({ length: 20 }, () => announceActivity(standIns[name], account, ride)),
    );
    expect(new Set(statuses)).toEqual(new Set([200]));

    await expect.poll(() => listActivities(rider)).not.toEqual([]);
    await syncProvider(rider, name);
    expect(await listActivities(rider)).toMatchObject([{ source: name, mergedIds: [], duplicateOf: null }]);
  });

  test('a forged delivery is refused and queues nothing', async ({ rider, server, standIns, connectProvider }) => {
    const account = await connectProvider(name);
    const notification = standIns[name].renderNotification(account, createShortActivity(1));
    expect(await deliverWebhook(server.url, standIns[name].createWebhook(notification, 'wrong-secret'))).toBe(401);

    const query = 'select from provider_imports join provider_syncs on provider_syncs.id = sync_id where user_id = $1';
    expect((await server.context.pool.query(query, [rider.id])).rowCount).toBe(0);
  });

  test('a delivery for an unknown user is acknowledged', async ({ server, standIns }) => {
    const notification = standIns[name].renderNotification({ id: '404' }, createStandInActivity());
    expect(await deliverWebhook(server.url, standIns[name].createWebhook(notification))).toBe(200);
  });

  test('mutated deliveries cause neither a 500 nor a failed sync', async ({
    rider,
    server,
    standIns,
    connectProvider,
  }) => {
    const notification = standIns[name].renderNotification(await connectProvider(name), createStandInActivity());
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(notification), async (body) => {
        expect([200, 400, 401]).toContain(await deliverWebhook(server.url, standIns[name].createWebhook(body)));
      }),
    );
    expect((await syncProvider(rider, name)).state).toBe('connected');
  });

  test('arbitrary bytes are refused', async ({ server, standIns }) => {
    const { path } = standIns[name].createWebhook({});
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), fc.constantFrom('identity', 'gzip', 'unknown'), async (bytes, encoding) => {
        const reply = await server.anonymous.call('POST', path, bytes, { 'Content-Encoding': encoding });
        expect([400, 401]).toContain(reply.status);
      }),
      { numRuns: 30 },
    );
  });
});

test('a delivery is answered before its download completes', async ({ rider, standIns, connectProvider }) => {
  const account = await connectProvider('karoo');
  const ride = createShortActivity(1);
  const downloadStarted = new Promise((resolve) => {
    standIns.karoo.interceptRequests(new RegExp(`\\.${ride.id}/file`), (_req, _res, next) => resolve(next), 1);
  });
  expect(await announceActivity(standIns.karoo, account, ride)).toBe(200);
  const continueDownload = await downloadStarted;
  continueDownload();
  await expect.poll(() => listActivities(rider)).toHaveLength(1);
});

test('an oversized delivery is refused', async ({ server, standIns }) => {
  expect(await deliverWebhook(server.url, standIns.karoo.createWebhook('x'.repeat(300_000)))).toBe(413);
});

describe('garmin notification types', () => {
  test('details attach their track to an earlier summary', async ({
    rider,
    server,
    standIns: { garmin },
    connectProvider,
  }) => {
    const account = await connectProvider('garmin');
    const ride = createShortActivity(1);
    await deliverWebhook(server.url, garmin.createWebhook({ activities: [garmin.renderSummary(account, ride)] }));
    await expect.poll(() => listActivities(rider)).toMatchObject([{ trackRef: null }]);
    await announceActivity(garmin, account, ride);
    await expect.poll(() => listActivities(rider)).toMatchObject([{ trackRef: expect.any(String) }]);
  });

  test('a ping is followed', async ({ rider, server, standIns: { garmin }, connectProvider }) => {
    const account = await connectProvider('garmin');
    const callbackURL = garmin.createCallbackUrl(
      JSON.stringify([garmin.renderDetails(account, createShortActivity(1))]),
    );
    await deliverWebhook(server.url, garmin.createWebhook({ activityDetails: [{ userId: account.id, callbackURL }] }));
    await expect.poll(() => listActivities(rider)).toMatchObject([{ movingSec: 600 }]);
  });

  test('a single-use file link is imported', async ({ rider, server, standIns: { garmin }, connectProvider }) => {
    const account = await connectProvider('garmin');
    const callbackURL = garmin.createCallbackUrl(createShortActivity(1).getFile());
    const entry = { userId: account.id, summaryId: '7001-file', activityId: 7001, fileType: 'FIT', callbackURL };
    await deliverWebhook(server.url, garmin.createWebhook({ activityFiles: [entry] }));
    await expect.poll(() => listActivities(rider)).toMatchObject([{ externalId: '7001', movingSec: 600 }]);
  });

  test('a deregistration drops the tokens', async ({ rider, server, standIns: { garmin }, connectProvider }) => {
    const account = await connectProvider('garmin');
    await deliverWebhook(server.url, garmin.createWebhook({ deregistrations: [{ userId: account.id }] }));
    expect(await getConnection(rider, 'garmin')).toMatchObject({ state: 'error', errorKind: 'revoked' });
    const query = 'select from provider_credentials where provider_user_id = $1';
    expect((await server.context.pool.query(query, [account.id])).rowCount).toBe(0);
  });

  test('a withdrawn permission asks for a new sign-in', async ({
    rider,
    server,
    standIns: { garmin },
    connectProvider,
  }) => {
    const account = await connectProvider('garmin');
    account.deniedPermissions.push('activities');
    await deliverWebhook(server.url, garmin.createWebhook({ userPermissionsChange: [{ userId: account.id }] }));
    await expect.poll(() => getConnection(rider, 'garmin')).toMatchObject({ errorKind: 'forbidden' });
  });
});

describe('strava subscription', () => {
  const HANDSHAKE_PATH = `/webhooks/strava/${CLIENT_OPTIONS.webhookSecret}?hub.mode=subscribe&hub.challenge=xyz`;

  test('the handshake echoes the challenge', async ({ server }) => {
    const reply = await server.anonymous.get(`${HANDSHAKE_PATH}&hub.verify_token=${CLIENT_OPTIONS.webhookSecret}`);
    expect(reply.body).toEqual({ 'hub.challenge': 'xyz' });
  });

  test('the handshake refuses a wrong verify token', async ({ server }) => {
    expect((await server.anonymous.get(`${HANDSHAKE_PATH}&hub.verify_token=wrong`)).status).toBe(401);
  });

  test.for([
    [true, 'error'],
    [false, 'connected'],
  ])(
    'a deauthorization that the API confirms (%s) gives the state %s',
    async ([isRevoked, state], { rider, server, standIns: { strava }, connectProvider }) => {
      const account = await connectProvider('strava');
      const connectionBefore = await getConnection(rider, 'strava');
      account.isRevoked = isRevoked;
      const event = strava.renderNotification(account, createStandInActivity());
      await deliverWebhook(
        server.url,
        strava.createWebhook({
          ...event,
          object_type: 'athlete',
          aspect_type: 'update',
          updates: { authorized: 'false' },
        }),
      );
      await expect.poll(() => getConnection(rider, 'strava')).not.toEqual(connectionBefore);
      expect((await getConnection(rider, 'strava')).state).toBe(state);
    },
  );
});
