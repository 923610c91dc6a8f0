import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { COLLECTIONS, gearInput, TRAIL_CONDITIONS } from '@bikeskilog/core/api';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectAll, selectTable } from '@bikeskilog/mobile/src/store/selectors';
import { addActivity, deleteActivity, editActivity } from '@bikeskilog/mobile/src/store/writes/activities';
import { addGear, deleteGear, editGear } from '@bikeskilog/mobile/src/store/writes/gear';
import { createPhone } from '../support/phone';
import { seededRandom } from '../support/random';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const STEP_COUNT = 150;
const FAULTS = ['timeout', 'lostResponse', 401, 429, 500, 503];

const server = await startTestServer();
afterAll(() => server.close());

function createFaultyNetwork(random) {
  const network = {
    faultRate: 0.35,
    injectedFaults: new Set(),
    async fetch(url, init) {
      if (!random.chance(network.faultRate)) return fetch(url, init);
      const fault = random.pick(FAULTS);
      network.injectedFaults.add(fault);
      if (typeof fault === 'number') return new Response('', { status: fault });
      if (fault === 'lostResponse') await (await fetch(url, init)).text();
      throw new DOMException(`Injected ${fault}`, 'AbortError');
    },
  };
  return network;
}

/** Each operation also updates `expected`, a model that is independent of the queue and the server. */
function createOperations(random, session, expected) {
  let rideCount = 0;
  const pickRecord = ({ account }, collection) => random.pick(selectAll[collection](account.store.getState()));

  async function createBike({ account }) {
    const { id } = await addGear(account, gearInput.parse({ type: 'bike', name: 'Bike', suspension: 'full' }));
    expected.gear.set(id, { brand: '', model: '' });
  }

  // Each phone edits its own field, so the last value must win whatever the other phone sends.
  async function updateBike(device) {
    const bike = pickRecord(device, 'gear');
    if (!bike) return;
    const patch = { [device.gearField]: String(random.next()) };
    await editGear(device.account, bike, patch);
    if (expected.gear.has(bike.id)) Object.assign(expected.gear.get(bike.id), patch);
  }

  async function removeBike(device) {
    const bike = pickRecord(device, 'gear');
    if (!bike) return;
    await deleteGear(device.account, bike);
    expected.gear.delete(bike.id);
  }

  async function createRide(device) {
    const startAt = new Date(Date.UTC(2025, 0, ++rideCount)).toISOString();
    const movingSec = random.int(120, 300);
    const ride = {
      id: randomUUID(),
      sport: 'ride',
      startAt,
      movingSec,
      utcOffsetMin: 0,
      gearId: pickRecord(device, 'gear')?.id,
    };
    await addActivity(device.account, ride, trackOfLegs(startAt, [{ sec: movingSec, speedMps: 5 }]));
    expected.activities.set(ride.id, { movingSec, trackRef: ride.id });
  }

  async function updateRide(device) {
    const ride = pickRecord(device, 'activities');
    const patch = { conditions: random.pick(TRAIL_CONDITIONS), gearId: pickRecord(device, 'gear')?.id };
    if (ride) await editActivity(device.account, ride, patch);
  }

  async function removeRide(device) {
    const ride = pickRecord(device, 'activities');
    if (!ride) return;
    await deleteActivity(device.account, ride);
    expected.activities.delete(ride.id);
  }

  async function restartApp(device) {
    await device.account.close();
    device.account = await openAccount(device.services, session);
  }

  const toggleNetwork = ({ online }) => online.set(random.chance(0.7));
  const runSync = ({ account }) => account.sync.now();

  const frequent = [createBike, updateBike, createRide, updateRide, runSync];
  return [...frequent, ...frequent, removeBike, removeRide, restartApp, toggleNetwork];
}

async function readServerTables(rider) {
  const tables = Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}]));
  const { changes } = await rider.must('GET', '/changes');
  for (const { collection, id, record } of changes) if (record) tables[collection][id] = record;
  return tables;
}

const readPhoneTables = ({ store }) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, selectTable[collection](store.getState())]));

test.each([1, 2, 3, 4, 5])('two phones on a faulty network converge with the server (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const rider = await server.signUp();
  const network = createFaultyNetwork(seededRandom(seed + 100));
  const expected = { gear: new Map(), activities: new Map() };
  const operations = createOperations(random, rider.session, expected);
  const devices = [];
  for (const gearField of ['brand', 'model']) {
    const phone = createPhone(server.url, { fetch: network.fetch });
    const device = { ...phone, gearField, account: await openAccount(phone.services, rider.session) };
    onTestFinished(() => device.account.close());
    devices.push(device);
  }

  for (let step = 0; step < STEP_COUNT; step++) await random.pick(operations)(random.pick(devices));

  network.faultRate = 0;
  for (const device of [...devices, ...devices]) {
    device.online.set(true);
    await device.account.sync.now();
  }

  const serverTables = await readServerTables(rider);
  expect(network.injectedFaults.size).toBeGreaterThanOrEqual(4);
  for (const [collection, records] of Object.entries(expected)) {
    expect(Object.keys(serverTables[collection]).sort()).toEqual([...records.keys()].sort());
    expect(serverTables[collection]).toMatchObject(Object.fromEntries(records));
  }
  for (const { account } of devices) {
    expect(account.store.getState().queue).toEqual([]);
    expect(readPhoneTables(account)).toEqual(serverTables);
  }
});
