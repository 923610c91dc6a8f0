import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectAccount, createShortActivity } from '../support/connections';
import { createImage } from '../support/photos';
import { addRoute } from '../support/routes';
import { createShop, requestLinkCode, type TestShop } from '../support/shop';
import { startStandInServer, type StandInServer } from '../support/standInServer';
import { addPrivateTrail, createTestTrail } from '../support/trails';
import { buildServiceInput } from '../support/wearRecords';
import { waitForIdleJobs } from './connections/fixtures';

const RIDE_START = '2025-06-02T09:00:00.000Z';
/** Its keys are hashed and expire. They must outlive an account, or deleting it would reset the sign-in limits. */
const RATE_LIMIT_TABLE = 'public.rate_limits';
const TABLES_WITHOUT_USER_DATA = ['public.provider_rate_limits', 'public.shop_staff', 'public.shops'];

const trail = createTestTrail();
let server: StandInServer;
let shop: TestShop;

beforeAll(async () => {
  server = await startStandInServer({});
  shop = await createShop(server);
  await trail.share(server);
});
afterAll(() => server.close());

/** Returns the rows of every table in the database as text, by qualified table name. */
async function dumpDatabase(): Promise<Record<string, string[]>> {
  const { pool } = server.context;
  await waitForIdleJobs(server);
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select whole_row::text as text from ${name} whole_row order by 1`);
    dump[name] = rows.map((row) => row.text);
  }
  return dump;
}

async function dumpApplicationTables() {
  const entries = Object.entries(await dumpDatabase());
  return Object.fromEntries(entries.filter(([name]) => name.startsWith('public.') && name !== RATE_LIMIT_TABLE));
}

async function seedAccount() {
  const rider = await server.signUp();
  const { id: gearId } = await rider.addGear();
  await rider.must('POST', '/suspension', { gearId, label: 'Bike park' });
  await addPrivateTrail(rider, await trail.addRide(rider, RIDE_START, 300, { gearId }));
  await rider.must('DELETE', `/activities/${(await rider.addActivity()).id}`);

  const photo = await rider.call('POST', '/media', await createImage().jpeg().toBuffer(), {
    'Content-Type': 'image/jpeg',
  });
  await rider.must('POST', '/service-records', {
    ...buildServiceInput(gearId, ['chain'], RIDE_START),
    photoUrl: photo.body.url,
  });
  await rider.must('POST', '/imports?name=notes.gpx', Buffer.from('not a recording'));

  await shop.linkGear(rider, gearId);
  await shop.publishEstimate(gearId);
  await requestLinkCode(rider, gearId);

  const providerAccount = server.standIns.wahoo.createAccount([createShortActivity(3)]);
  await connectAccount(rider, 'wahoo', providerAccount);
  await rider.must('POST', `/routes/${(await addRoute(rider)).id}/send`, { provider: 'wahoo' });
  await rider.must('POST', '/connections/strava/authorize', { returnUrl: 'bikeskilog://connected' });
  await server.anonymous.must('POST', '/auth/session', { email: rider.email });
  return { rider, providerAccount };
}

test('the seeded account has a row in every table that can hold user data', async () => {
  const before = await dumpApplicationTables();
  await seedAccount();
  const after = await dumpApplicationTables();
  const unseededTables = Object.keys(after).filter((name) => after[name].length === before[name].length);
  expect(unseededTables.sort()).toEqual(TABLES_WITHOUT_USER_DATA);
});

test('removes every row of the user, and no row of another user', async () => {
  await seedAccount();
  const before = await dumpApplicationTables();
  const { rider } = await seedAccount();
  await rider.must('DELETE', '/me');
  expect(await dumpApplicationTables()).toEqual(before);
});

test('leaves the user’s id and address in no table of any schema', async () => {
  const { rider } = await seedAccount();
  await rider.must('DELETE', '/me');
  const rows = Object.values(await dumpDatabase()).flat();
  expect(rows.filter((row) => row.includes(rider.id) || row.includes(rider.email))).toEqual([]);
});

test('revokes the token at the provider', async () => {
  const { rider, providerAccount } = await seedAccount();
  await rider.must('DELETE', '/me');
  expect(providerAccount.isRevoked).toBe(true);
});

test('ends the sessions on other phones', async () => {
  const rider = await server.signUp();
  const otherSession = await server.signUp(rider.email);
  await rider.must('DELETE', '/me');
  expect((await otherSession.get('/me')).status).toBe(401);
});

test('lets the same address start a new, empty account', async () => {
  const rider = await server.signUp();
  await rider.addGear();
  await rider.must('DELETE', '/me');
  const newRider = await server.signUp(rider.email);
  expect(await newRider.must('GET', '/gear')).toEqual([]);
});
