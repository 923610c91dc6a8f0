import { createHmac } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createStandInActivity, startProviderStandIns } from '../standIns/providers';
import { CLIENT_OPTIONS } from '../standIns/providers/oauthRouter';
import { submitConsent } from '../support/connections';
import { AUTHORIZATION_REQUEST, listAllReferences, openSession } from './session';

let standIns;
beforeAll(async () => void (standIns = await startProviderStandIns()));
afterEach(() => standIns.clearInterceptors());
afterAll(() => standIns.close());

const parseEvents = ({ provider }, body, headers = {}) =>
  provider.webhook.parseEvents({ headers, body: Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)) });

/** Fetches an activity whose provider-format fields are `overrides`. */
async function fetchWithOverrides(name, overrides) {
  const standIn = standIns[name];
  const activity = createStandInActivity({ overrides });
  const client = await openSession(standIn, [activity]);
  const reference =
    name === 'garmin'
      ? parseEvents(standIn, standIn.renderNotification(client.account, activity))[0].reference
      : (await listAllReferences(client))[0];
  return client.provider.fetchActivity(client.session, reference);
}

test.each([
  ['garmin', { activityType: 'e bike mountain' }, 'ride', undefined],
  ['garmin', { activityType: 'VIRTUAL_RIDE' }, 'ride', 'virtual'],
  ['garmin', { activityType: 'RESORT_SKIING_SNOWBOARDING_WS' }, 'ski', undefined],
  ['garmin', { activityType: 'SNOWBOARDING_WS' }, 'snowboard', undefined],
  ['wahoo', { workout_type_id: 0 }, 'ride', undefined],
  ['wahoo', { workout_type_id: 61 }, 'ride', 'indoor'],
  ['wahoo', { workout_type_id: 27 }, 'snowboard', undefined],
  ['rwgps', { activity_type: 'e_biking:road' }, 'ride', undefined],
  ['rwgps', { activity_type: 'cycling:virtual' }, 'ride', 'virtual'],
  ['rwgps', { activity_type: 'cycling:road', is_stationary: true }, 'ride', 'indoor'],
  ['rwgps', { activity_type: 'snow:generic', fit_sport: 14 }, 'snowboard', undefined],
  ['strava', { sport_type: 'Ride', trainer: true }, 'ride', 'indoor'],
  ['strava', { sport_type: 'VirtualRide', trainer: true }, 'ride', 'virtual'],
  ['strava', { sport_type: 'BackcountrySki' }, 'ski', undefined],
])('%s reads %j as %s, %s', async (name, overrides, sport, setting) => {
  const { activity } = await fetchWithOverrides(name, overrides);
  expect([activity.sport, activity.setting]).toEqual([sport, setting]);
});

test.each([
  ['garmin', { activityType: 'MOTORCYCLING' }],
  ['garmin', { activityType: 'SKATE_SKIING_WS' }],
  ['wahoo', { workout_type_id: 17 }],
  ['rwgps', { activity_type: 'motorcycling:generic' }],
  ['strava', { sport_type: 'RollerSki' }],
])('%s reads %j as another sport', async (name, overrides) => {
  expect(await fetchWithOverrides(name, overrides)).toEqual({ kind: 'otherSport' });
});

describe('garmin', () => {
  test('the code exchange fails with another PKCE verifier', async () => {
    const { provider, createAccount } = standIns.garmin;
    const callbackUrl = await submitConsent(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST), createAccount([]));
    const response = { ...AUTHORIZATION_REQUEST, code: callbackUrl.searchParams.get('code'), codeVerifier: 'other' };
    await expect(provider.exchangeCode(response)).rejects.toMatchObject({ kind: 'revoked' });
  });

  test('a device named "unknown" has no name', async () => {
    expect((await fetchWithOverrides('garmin', { deviceName: 'unknown' })).activity.deviceName).toBeUndefined();
  });

  test('details without an activityId are keyed by their summaryId without its suffix', () => {
    const details = standIns.garmin.renderDetails({ id: '1' }, createStandInActivity({ id: '7001' }));
    const [event] = parseEvents(standIns.garmin, { activityDetails: [{ ...details, activityId: undefined }] });
    expect(event.reference.externalId).toBe('7001');
  });

  test('an invalid entry does not discard the rest of its notification', () => {
    const summary = standIns.garmin.renderSummary({ id: '1' }, createStandInActivity());
    expect(parseEvents(standIns.garmin, { activities: [null, { userId: '1' }, summary] })).toHaveLength(1);
  });

  test('a userAccessToken in a notification is not queued', () => {
    const summary = standIns.garmin.renderSummary({ id: '1' }, createStandInActivity());
    const events = parseEvents(standIns.garmin, { activities: [{ ...summary, userAccessToken: 'leaked' }] });
    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain('leaked');
  });
});

describe('wahoo', () => {
  test('decimal strings are read as numbers', async () => {
    const { activity } = await fetchWithOverrides('wahoo', {});
    expect(activity.totals).toMatchObject({ movingSec: 3600, distanceM: 18_200, climbM: 520 });
  });

  test('a planned workout without a summary is not listed', async () => {
    const client = await openSession(standIns.wahoo, [createStandInActivity({ overrides: { workout_summary: null } })]);
    expect(await listAllReferences(client)).toEqual([]);
  });

  test('X-RateLimit-Reset is read as seconds to wait', async () => {
    const client = await openSession(standIns.wahoo);
    standIns.wahoo.interceptRequests(/workouts/, (_req, res) => res.set('X-RateLimit-Reset', '240').sendStatus(429));
    await expect(listAllReferences(client)).rejects.toMatchObject({ retryAfterSec: 240 });
  });
});

describe('karoo', () => {
  test('a base64 signature is accepted', () => {
    const body = '{"activityId":"42.activity.9f1c","userId":"42"}';
    const signature = createHmac('sha256', CLIENT_OPTIONS.webhookSecret).update(body).digest('base64');
    expect(parseEvents(standIns.karoo, body, { 'x-hmac-signature': signature })).toHaveLength(1);
  });

  test('a 429 without headers waits a minute', async () => {
    const client = await openSession(standIns.karoo);
    standIns.karoo.interceptRequests(/activities/, (_req, res) => res.sendStatus(429));
    await expect(listAllReferences(client)).rejects.toMatchObject({ retryAfterSec: 60 });
  });
});

describe('rwgps', () => {
  test('pins, deletions and other users’ trips are not listed', async () => {
    const client = await openSession(standIns.rwgps);
    const item = { item_type: 'trip', item_id: 1, item_user_id: Number(client.account.id), action: 'created' };
    const items = [
      { ...item, action: 'added' },
      { ...item, action: 'deleted' },
      { ...item, item_user_id: 7 },
      { ...item, item_id: 2 },
    ];
    standIns.rwgps.interceptRequests(/sync/, (_req, res) => res.json({ items }));
    expect(await listAllReferences(client)).toMatchObject([{ externalId: '2' }]);
  });
});

describe('strava', () => {
  const EVENT = { object_type: 'activity', object_id: 1, aspect_type: 'create', owner_id: 42, subscription_id: 12 };

  test('an id above 2^53 is not rounded', () => {
    const body = JSON.stringify(EVENT).replace('"object_id":1', '"object_id":12345678987654321');
    expect(parseEvents(standIns.strava, body)[0].reference.externalId).toBe('12345678987654321');
  });

  test('an event of another subscription is forged', () => {
    expect(() => parseEvents(standIns.strava, { ...EVENT, subscription_id: 13 })).toThrow('forged');
  });

  test('a renamed activity is not fetched again', () => {
    expect(parseEvents(standIns.strava, { ...EVENT, aspect_type: 'update', updates: { title: 'New' } })).toEqual([]);
  });

  test('streams in the array form are read', async () => {
    const streams = [
      { type: 'time', data: [0, 2] },
      {
        type: 'latlng',
        data: [
          [46.1, 7.2],
          [46.1001, 7.2001],
        ],
      },
    ];
    standIns.strava.interceptRequests(/streams/, (_req, res) => res.json(streams));
    const { activity } = await fetchWithOverrides('strava', { start_date: '2026-09-05T15:00:00Z' });
    expect(activity.points[1]).toEqual({ t: 1_788_620_402, lat: 46.1001, lon: 7.2001, ele: null });
  });
});
