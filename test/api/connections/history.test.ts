import { expect } from 'vitest';
import { enqueueDueSyncs } from '@bikeskilog/server/connections/jobs';
import { connectAccount, createShortActivity, getConnection, waitForSync } from '../../support/connections';
import { createThrowawayDatabase } from '../../support/database';
import { forkKarooServer } from '../../support/karooServer/fork';
import { createRider } from '../../support/rider';
import { startTestServer } from '../../support/server';
import { listActivities, test } from './fixtures';

const createOldRides = (count) => Array.from({ length: count }, (_, index) => createShortActivity(40 + index));

async function importHistory(rider) {
  await rider.must('POST', '/connections/karoo/history');
  return waitForSync(rider, 'karoo');
}

test('rides from more than 30 days before connecting wait for review without gear', async ({
  rider,
  connectProvider,
}) => {
  const bike = await rider.addGear();
  await connectProvider(
    'karoo',
    [29.9, 30.1, 900].map((daysAgo) => createShortActivity(daysAgo)),
  );
  await importHistory(rider);
  expect(await listActivities(rider)).toMatchObject([
    { inReview: false, gearId: bike.id },
    { inReview: true, gearId: null },
    { inReview: true, gearId: null },
  ]);
});

test('the history needs a connected Karoo', async ({ rider }) => {
  expect((await rider.post('/connections/karoo/history')).body.error.message).toBe('Connect Karoo first');
});

test('a rate limit pauses the import, which reports its progress', async ({
  rider,
  server,
  standIns,
  connectProvider,
  onTestFinished,
}) => {
  onTestFinished(async () => {
    await rider.must('DELETE', '/connections/karoo');
    await server.context.pool.query('delete from provider_rate_limits');
  });
  await connectProvider('karoo', createOldRides(5));
  standIns.karoo.interceptRequests(/file/, (_req, _res, next) => next(), 2);
  standIns.karoo.interceptRequests(/file/, (_req, res) => res.set('Retry-After', '900').sendStatus(429));
  await rider.must('POST', '/connections/karoo/history');
  await expect
    .poll(async () => (await getConnection(rider, 'karoo')).importStatus)
    .toMatchObject({
      rateLimitedUntil: expect.any(String),
      history: { phase: 'importing', totalCount: 5, processedCount: 2 },
    });
});

test('the import continues by itself after Retry-After', async ({ rider, standIns, connectProvider }) => {
  const account = await connectProvider('karoo', createOldRides(3));
  standIns.karoo.interceptRequests(/file/, (_req, res) => res.set('Retry-After', '1').sendStatus(429), 1);
  const { importStatus } = await importHistory(rider);
  expect(importStatus).toMatchObject({ failedCount: 0, history: { phase: 'complete', processedCount: 3 } });
  expect(standIns.karoo.listRequests(account, /file/)).toHaveLength(4);
});

test.for([
  ['listing', /page=2/, 0],
  ['downloading', /file/, 20],
])(
  'a server killed while %s loses and duplicates nothing',
  async ([_phase, pattern, passCount], { standIns: { karoo }, onTestFinished }) => {
    const rideCount = 105;
    const database = await createThrowawayDatabase();
    onTestFinished(database.drop);
    const firstServer = await forkKarooServer(database.url, karoo.url);
    onTestFinished(firstServer.kill);
    const account = karoo.createAccount(createOldRides(rideCount));
    await connectAccount(firstServer.rider, 'karoo', account);

    if (passCount > 0) karoo.interceptRequests(pattern, (_req, _res, next) => next(), passCount);
    const requestBlocked = new Promise((resolve) => karoo.interceptRequests(pattern, () => resolve(), 1));
    await firstServer.rider.must('POST', '/connections/karoo/history');
    await requestBlocked;
    await firstServer.kill();

    const secondServer = await startTestServer({ env: { DATABASE_URL: database.url }, providers: [karoo.provider] });
    onTestFinished(secondServer.close);
    // The cron schedule does this each minute.
    await enqueueDueSyncs(secondServer.context);
    const rider = createRider(secondServer.url, firstServer.rider.session);
    const { importStatus } = await waitForSync(rider, 'karoo');

    expect(importStatus.history).toEqual({ phase: 'complete', totalCount: rideCount, processedCount: rideCount });
    expect(await listActivities(rider)).toHaveLength(rideCount);
    // One download a ride, two history pages, and the interrupted request again.
    expect(karoo.listRequests(account, /file|perPage=100$/)).toHaveLength(rideCount + 3);
  },
);
