import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildLedger } from '@bikeskilog/core/wear';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectRecord } from '@bikeskilog/mobile/src/store/selectors';
import { selectWear } from '@bikeskilog/mobile/src/store/wearSelectors';
import { addActivity, deleteActivity, editActivity } from '@bikeskilog/mobile/src/store/writes/activities';
import { editGear } from '@bikeskilog/mobile/src/store/writes/gear';
import {
  addServiceRecord,
  deleteServiceRecord,
  editServiceRecord,
} from '@bikeskilog/mobile/src/store/writes/serviceRecords';
import { createPhone } from '../support/phone';
import { seededRandom } from '../support/random';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';
import { simulateWear, type ModelActivity, type WearModel } from '../support/wearModel';
import { buildServiceInput } from '../support/wearRecords';

const GEAR = [
  { name: 'Enduro', type: 'bike', suspension: 'full', startingHours: 38 },
  { name: 'Trail', type: 'bike', suspension: 'full', startingHours: 0 },
  { name: 'Skis', type: 'skis', suspension: null, startingHours: 9 },
  { name: 'Board', type: 'snowboard', suspension: null, startingHours: 0 },
] as const;
const BIKE = {
  gearNames: ['Enduro', 'Trail'],
  conditions: ['dry', 'hero', 'wet', 'mud', null],
  kinds: ['chain', 'cassette', 'brakePads', 'tires', 'forkLowerService', 'shockAirCan'],
};
const SNOW = { gearNames: ['Skis', 'Board'], conditions: ['powder', 'packed', 'ice'], kinds: ['wax', 'edges'] };
const OPERATION_COUNT = 50;
/** Few enough that services often fall exactly on an activity's start. */
const DAY_COUNT = 60;
const SEEDS = fc.sample(fc.noBias(fc.nat()), 5);

const toInstant = (dayIndex, offsetSec = 0) => new Date(Date.UTC(2024, 0, 1 + dayIndex, 9, 0, offsetSec)).toISOString();

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function signUpWithGear() {
  const rider = await server.signUp();
  const gearIds = {};
  for (const item of GEAR) gearIds[item.name] = (await rider.addGear(item)).id;
  return { rider, gearIds };
}

/** Each operation changes the model, and makes the same change through the phone's writes. */
function createOperations(account, gearIds, model: WearModel, random) {
  const getRecord = (collection, id) => selectRecord(account.store.getState(), collection, id) as never;
  const freeDays = Array.from({ length: DAY_COUNT }, (_, index) => index);
  const removeRandom = (items) => items.splice(random.int(0, items.length - 1), 1)[0];

  async function addModelActivity(sport, hasTrack) {
    const options = sport === 'ride' ? BIKE : SNOW;
    const dayIndex = removeRandom(freeDays);
    const fields = {
      id: randomUUID(),
      sport,
      startAt: toInstant(dayIndex),
      movingSec: hasTrack ? 1200 : random.int(60, 30_000),
      conditions: random.pick(options.conditions),
    };
    const gearName = random.pick(options.gearNames);
    const upliftSec = hasTrack ? 0 : random.int(0, fields.movingSec);
    model.activities.push({ ...fields, dayIndex, gearName, upliftSec, hasTrack, confirmed: sport === 'ride' });
    await addActivity(
      account,
      {
        ...fields,
        source: 'garmin',
        utcOffsetMin: 0,
        gearId: gearIds[gearName],
        pedaledSec: fields.movingSec - upliftSec,
      },
      hasTrack ? trackOfLegs(fields.startAt, [{ sec: 1200, speedMps: 5 }]) : null,
    );
  }

  async function editModelActivity(candidates: ModelActivity[], buildPatch) {
    if (candidates.length === 0) return;
    const activity = random.pick(candidates);
    const patch = buildPatch(activity, activity.sport === 'ride' ? BIKE : SNOW);
    await editActivity(account, getRecord('activities', activity.id), patch);
  }

  return {
    addRide: () => addModelActivity('ride', false),
    addRideWithTrack: () => addModelActivity('ride', true),
    addSnowDay: () => addModelActivity('ski', false),
    changeConditions: () =>
      editModelActivity(model.activities, (activity, options) => {
        activity.conditions = random.pick(options.conditions);
        return { conditions: activity.conditions };
      }),
    changeGear: () =>
      editModelActivity(model.activities, (activity, options) => {
        activity.gearName = random.pick(options.gearNames);
        return { gearId: gearIds[activity.gearName] };
      }),
    confirmSnowDay: () =>
      editModelActivity(
        model.activities.filter(({ confirmed }) => !confirmed),
        (activity) => {
          activity.confirmed = true;
          return { confirmed: true };
        },
      ),
    flipSegment: () =>
      editModelActivity(
        model.activities.filter(({ hasTrack }) => hasTrack),
        (activity) => {
          activity.upliftSec = random.int(120, 600);
          const [startAt, endAt] = [300, 300 + activity.upliftSec].map((sec) => toInstant(activity.dayIndex, sec));
          return { flips: [{ startAt, endAt, kind: 'shuttle' }] };
        },
      ),
    async deleteActivity() {
      if (model.activities.length === 0) return;
      await deleteActivity(account, getRecord('activities', removeRandom(model.activities).id));
    },
    async logService() {
      const options = random.pick([BIKE, SNOW]);
      const kinds = [...new Set<string>([random.pick(options.kinds), random.pick(options.kinds)])];
      const service = {
        id: randomUUID(),
        gearName: random.pick(options.gearNames),
        kinds,
        dayIndex: random.int(0, DAY_COUNT),
      };
      model.services.push(service);
      const input = buildServiceInput(gearIds[service.gearName], kinds, toInstant(service.dayIndex));
      await addServiceRecord(account, { ...input, id: service.id, note: '' });
    },
    async moveService() {
      if (model.services.length === 0) return;
      const service = Object.assign(random.pick(model.services), { dayIndex: random.int(0, DAY_COUNT) });
      const servicedAt = toInstant(service.dayIndex);
      await editServiceRecord(account, getRecord('serviceRecords', service.id), {
        servicedAt,
        date: servicedAt.slice(0, 10),
      });
    },
    async deleteService() {
      if (model.services.length < 3) return;
      await deleteServiceRecord(account, getRecord('serviceRecords', removeRandom(model.services).id));
    },
    async editBike() {
      const patch = { suspension: random.pick(['rigid', 'hardtail', 'full']), startingHours: random.int(0, 50) };
      const bike = Object.assign(random.pick(model.gear.slice(0, 2)), patch);
      await editGear(account, getRecord('gear', gearIds[bike.name]), patch);
    },
  };
}

/** Plays a random history on an offline phone. */
async function playHistory(seed, onTestFinished) {
  const random = seededRandom(seed);
  const { rider, gearIds } = await signUpWithGear();
  const phone = createPhone(server.url);
  const account = await openAccount(phone.services, rider.session);
  onTestFinished(() => account.close());
  await account.sync.now();
  phone.online.set(false);

  const model: WearModel = { gear: GEAR.map((item) => ({ ...item })), activities: [], services: [] };
  const operations = Object.values(createOperations(account, gearIds, model, random));
  for (let count = 0; count < OPERATION_COUNT; count++) await random.pick(operations)();
  return { rider, phone, account, model };
}

const listPhoneWear = (account) => [...selectWear(account.store.getState()).values()];

const readPhoneWear = (account) =>
  Object.fromEntries(
    listPhoneWear(account).flatMap(({ gear, parts }) =>
      parts.map(({ part, wearHours, status }) => [`${gear.name} ${part.kind}`, { wearHours, status }]),
    ),
  );

const readServerWear = async (rider) =>
  Object.fromEntries(
    (await rider.must('GET', '/gear')).flatMap(({ name, parts }) =>
      parts.map(({ kind, wearHours, status }) => [`${name} ${kind}`, { wearHours, status }]),
    ),
  );

test.for(SEEDS)('offline wear matches the independent simulation (seed %d)', async (seed, { onTestFinished }) => {
  const { account, model } = await playHistory(seed, onTestFinished);
  expect(readPhoneWear(account)).toEqual(simulateWear(model));
});

test.for(SEEDS)('phone and server agree after a sync (seed %d)', async (seed, { onTestFinished }) => {
  const { rider, phone, account, model } = await playHistory(seed, onTestFinished);
  phone.online.set(true);
  await account.sync.now();

  expect(account.store.getState().queue).toEqual([]);
  expect(await readServerWear(rider)).toEqual(simulateWear(model));
  expect(readPhoneWear(account)).toEqual(simulateWear(model));
});

test.for(SEEDS)('every ledger sums to the simulated figure (seed %d)', async (seed, { onTestFinished }) => {
  const { account, model } = await playHistory(seed, onTestFinished);
  const expected = simulateWear(model);
  for (const { gear, parts, records } of listPhoneWear(account)) {
    for (const { part } of parts) {
      const { startingTicks, lines } = buildLedger(part, records.activities, records.services);
      const ticks = lines.reduce((sum, line) => sum + line.seconds * line.factorTenths, startingTicks);
      expect(ticks / 36_000).toBe(expected[`${gear.name} ${part.kind}`].wearHours);
    }
  }
});

test.for(SEEDS)('the arrival order of records does not change wear (seed %d)', async (seed, { onTestFinished }) => {
  const { model } = await playHistory(seed, onTestFinished);
  const { rider, gearIds } = await signUpWithGear();
  const requests = [
    ...model.gear.map((gear) => ({ method: 'PATCH', path: `/gear/${gearIds[gear.name]}`, body: gear })),
    ...model.activities.map(({ sport, startAt, movingSec, upliftSec, conditions, gearName, confirmed }) => ({
      method: 'POST',
      path: '/activities',
      body: {
        sport,
        startAt,
        movingSec,
        conditions,
        pedaledSec: movingSec - upliftSec,
        gearId: gearIds[gearName],
        source: confirmed ? 'recorded' : 'garmin',
      },
    })),
    ...model.services.map(({ gearName, kinds, dayIndex }) => ({
      method: 'POST',
      path: '/service-records',
      body: buildServiceInput(gearIds[gearName], kinds, toInstant(dayIndex)),
    })),
  ];
  const [shuffled] = fc.sample(fc.shuffledSubarray(requests, { minLength: requests.length }), { seed, numRuns: 1 });
  for (const { method, path, body } of shuffled) await rider.must(method, path, body);

  expect(await readServerWear(rider)).toEqual(simulateWear(model));
});
