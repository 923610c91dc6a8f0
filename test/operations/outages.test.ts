import { randomUUID } from 'node:crypto';
import { zipSync } from 'fflate';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectUnsent } from '@bikeskilog/mobile/src/store/selectors';
import { addActivity } from '@bikeskilog/mobile/src/store/writes/activities';
import { createActivityFile } from '../support/importSamples';
import { uploadFile } from '../support/imports';
import { createPhone } from '../support/phone';
import { createRider } from '../support/rider';
import { startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtp';
import { trackOfLegs } from '../support/tracks';
import { waitUntil } from '../support/waitUntil';
import { startCluster } from './cluster';

const FILE_COUNT = 120;
const UPLOAD_COUNT = 60;
/** An interrupted import resumes after its 30 s lease, at the next whole minute. */
const RECOVERY_TIMEOUT_MS = 150_000;
const TEST_OPTIONS = { timeout: RECOVERY_TIMEOUT_MS + 60_000 };

const cluster = await startCluster();
const smtp = await startSmtpServer();
afterAll(() => Promise.all([smtp.close(), cluster.destroy()]));

const getDayStart = (year, day) => new Date(Date.UTC(year, 0, day)).toISOString();

async function startServer(databaseUrl, env) {
  const server = await startServerProcess(databaseUrl, smtp, env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

function createHistoryZip(year) {
  const entries = Array.from({ length: FILE_COUNT }, (_, day) => [
    `${day}.fit`,
    createActivityFile('fit', getDayStart(year, day)),
  ]);
  return zipSync(Object.fromEntries(entries));
}

async function waitForImportCounts(rider) {
  const fetchCounts = async () => (await rider.must('GET', '/imports')).counts;
  await waitUntil(async () => !(await fetchCounts()).pending, RECOVERY_TIMEOUT_MS, 250);
  return fetchCounts();
}

/** Resolves while both a zip import and a phone's queued uploads are partly complete. */
async function startWorkload(server) {
  const rider = await server.signUp(`${randomUUID()}@example.com`);
  const phone = createPhone(server.url);
  phone.online.set(false);
  const account = await openAccount(phone.services, rider.session);
  onTestFinished(() => account.close());
  for (let day = 0; day < UPLOAD_COUNT; day++) {
    const ride = { id: randomUUID(), sport: 'ride', startAt: getDayStart(2025, day), movingSec: 600, utcOffsetMin: 0 };
    await addActivity(account, ride, trackOfLegs(ride.startAt, [{ sec: 600, speedMps: 5 }]));
  }
  await uploadFile(rider, 'history.zip', createHistoryZip(2024));
  phone.online.set(true);
  await waitUntil(() => selectUnsent(account.store.getState()).length < UPLOAD_COUNT - 5, 50_000, 5);
  return { rider, account };
}

async function expectWorkloadToComplete({ rider, account }) {
  expect(selectUnsent(account.store.getState()).length, 'uploads interrupted by the outage').toBeGreaterThan(0);
  await waitUntil(() => account.store.getState().queue.length === 0, RECOVERY_TIMEOUT_MS);
  expect(await waitForImportCounts(rider)).toEqual({ imported: FILE_COUNT });
  const activities = await rider.must('GET', '/activities?limit=200');
  expect(activities).toHaveLength(FILE_COUNT + UPLOAD_COUNT);
  expect(activities.filter(({ trackRef, duplicateOf }) => !trackRef || duplicateOf)).toEqual([]);
}

test('two processes on one database import each file once', async () => {
  const databaseUrl = await cluster.createDatabase('two_processes');
  const servers = await Promise.all([startServer(databaseUrl), startServer(databaseUrl)]);
  const { session } = await servers[0].signUp('two@example.com');
  const clients = servers.map(({ url }) => createRider(url, session));
  await Promise.all(clients.map((client, index) => uploadFile(client, 'history.zip', createHistoryZip(2020 + index))));
  expect(await waitForImportCounts(clients[1])).toEqual({ imported: 2 * FILE_COUNT });
});

test('SIGKILL during uploads and an import loses and duplicates nothing', TEST_OPTIONS, async () => {
  const databaseUrl = await cluster.createDatabase('killed');
  const server = await startServer(databaseUrl);
  const workload = await startWorkload(server);
  await server.stop('SIGKILL');
  await startServer(databaseUrl, { PORT: server.port });
  await expectWorkloadToComplete(workload);
});

test.each(['fast', 'immediate'])(
  'a PostgreSQL restart in %s mode loses and duplicates nothing',
  TEST_OPTIONS,
  async (mode) => {
    const workload = await startWorkload(await startServer(await cluster.createDatabase(mode)));
    await cluster.stop(mode);
    const statusDuringOutage = (await workload.rider.get('/health')).status;
    await cluster.start();
    expect(statusDuringOutage).toBe(503);
    await expectWorkloadToComplete(workload);
  },
);

test('a restored pg_dump serves the same account', async () => {
  const [sourceUrl, targetUrl] = [await cluster.createDatabase('source'), await cluster.createDatabase('target')];
  const rider = await (await startServer(sourceUrl)).signUp('backup@example.com');
  const bike = await rider.addGear();
  await rider.addActivity(
    { gearId: bike.id, conditions: 'mud' },
    trackOfLegs('2026-06-01T08:00:00Z', [{ sec: 600, speedMps: 5 }]),
  );
  const service = {
    gearId: bike.id,
    partIds: [`${bike.id}.chain`],
    date: '2026-06-02',
    servicedAt: '2026-06-02T08:00:00Z',
  };
  await rider.must('POST', '/service-records', service);

  await cluster.runProgram('pg_dump', '--file', 'dump.sql', sourceUrl);
  await cluster.runProgram('psql', '--set', 'ON_ERROR_STOP=1', '--file', 'dump.sql', targetUrl);

  const restoredRider = createRider((await startServer(targetUrl)).url, rider.session);
  const [{ trackRef }] = await rider.must('GET', '/activities');
  for (const path of ['/changes', '/gear', `/tracks/${trackRef}`]) {
    expect(await restoredRider.must('GET', path), path).toEqual(await rider.must('GET', path));
  }
});
