import { describe, expect } from 'vitest';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { decodeTrack } from '@bikeskilog/core/track';
import { createStandInActivity } from '../../standIns/providers';
import { connectAccount, createShortActivity, getConnection, syncProvider } from '../../support/connections';
import { listActivities, test } from './fixtures';

describe.each(CLOUD_PROVIDERS)('%s', (name) => {
  test('connecting imports a recent ride with its track and the default bike', async ({ rider, connectProvider }) => {
    const bike = await rider.addGear();
    const ride = createShortActivity(3);
    await connectProvider(name, [ride]);

    const activities = await listActivities(rider);
    expect(activities).toMatchObject([
      { source: name, sport: 'ride', gearId: bike.id, movingSec: 600, inReview: false },
    ]);
    const { points } = decodeTrack(await rider.must('GET', `/tracks/${activities[0].trackRef}`));
    expect(points).toHaveLength(601);
    expect(points[0]).toMatchObject({ t: ride.startMs / 1000, lat: 46.2, lon: 7.3, ele: 1000 });
  });

  test('the fixed list imports without a failure', async ({ rider, standIns }) => {
    const connection = await connectAccount(rider, name, standIns[name].createAccount());
    expect(connection).toMatchObject({
      state: 'connected',
      lastSyncAt: expect.any(String),
      importStatus: { failedCount: 0 },
    });
    expect(await listActivities(rider)).not.toEqual([]);
  });
});

describe.each(['garmin', 'wahoo', 'rwgps', 'strava'])('%s summaries', (name) => {
  test('without a track, the provider’s totals stand', async ({ rider, connectProvider }) => {
    await connectProvider(name, [createStandInActivity()]);
    expect(await listActivities(rider)).toMatchObject([
      { trackRef: null, movingSec: 3600, distanceM: 18_200, climbM: 520, utcOffsetMin: 60 },
    ]);
  });

  test('another sport is skipped, and counted once over several polls', async ({ rider, connectProvider }) => {
    await connectProvider(name, [createShortActivity(1, { sport: 'run' })]);
    expect((await syncProvider(rider, name)).importStatus.skippedCount).toBe(1);
    expect(await listActivities(rider)).toEqual([]);
  });
});

test('a Garmin snow day arrives unconfirmed and names its device', async ({ rider, connectProvider }) => {
  await rider.addGear({ type: 'skis' });
  await connectProvider('garmin', [createShortActivity(1, { sport: 'ski', title: 'Icy groomers' })]);
  expect(await listActivities(rider)).toMatchObject([
    { sport: 'ski', confirmed: false, conditions: 'ice', deviceName: 'fenix 8' },
  ]);
});

test.for([
  ['Edge 540', 3200],
  ['Edge 25', 3000],
])(
  'a 3,000 m track that a Garmin %s reports as 3,200 m is stored as %i m',
  async ([deviceName, expectedDistanceM], { rider, connectProvider }) => {
    await connectProvider('garmin', [createShortActivity(1, { overrides: { deviceName, distanceInMeters: 3200 } })]);
    expect(await listActivities(rider)).toMatchObject([{ distanceM: expect.closeTo(expectedDistanceM, -1) }]);
  },
);

test('the same ride from two providers is one activity from the first', async ({ rider, connectProvider }) => {
  const ride = createShortActivity(1);
  await connectProvider('wahoo', [ride]);
  await connectProvider('strava', [ride]);
  expect(await listActivities(rider)).toMatchObject([{ source: 'wahoo', mergedIds: [expect.any(String)] }]);
});

test('a later poll downloads only the new ride', async ({ rider, standIns, connectProvider }) => {
  const account = await connectProvider('karoo', [createShortActivity(1)]);
  account.activities.push(createShortActivity(12));
  await syncProvider(rider, 'karoo');
  expect(await listActivities(rider)).toHaveLength(2);
  expect(standIns.karoo.listRequests(account, /file/)).toHaveLength(2);
});

test('a deleted import does not return after reconnecting', async ({ rider, connectProvider }) => {
  const account = await connectProvider('karoo', [createShortActivity(1)]);
  await rider.must('DELETE', `/activities/${(await listActivities(rider))[0].id}`);
  await rider.must('DELETE', '/connections/karoo');
  await expect.poll(() => account.isRevoked).toBe(true);
  expect((await connectAccount(rider, 'karoo', account)).state).toBe('connected');
  expect(await listActivities(rider)).toEqual([]);
});

test('an unreadable file is counted and does not stop the batch', async ({ rider, connectProvider }) => {
  const unreadableRide = createShortActivity(2, { getFile: () => Buffer.from('not a FIT file') });
  await connectProvider('karoo', [createShortActivity(1), unreadableRide, createShortActivity(3)]);
  expect(await listActivities(rider)).toHaveLength(2);
  expect(await getConnection(rider, 'karoo')).toMatchObject({ state: 'connected', importStatus: { failedCount: 1 } });
});

test('a Wahoo ride with an unreadable file is stored from its summary', async ({ rider, connectProvider }) => {
  await connectProvider('wahoo', [createShortActivity(1, { getFile: () => Buffer.from('not a FIT file') })]);
  expect(await listActivities(rider)).toMatchObject([{ trackRef: null, movingSec: 600 }]);
});
