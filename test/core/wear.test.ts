import { describe, expect, test } from 'vitest';
import {
  buildLedger,
  computeGearWear,
  computeRoundingTicks,
  listPartsNeedingService,
  listServicePeriods,
  standardParts,
  toHours,
} from '@bikeskilog/core/wear';
import { buildActivity, buildGear, buildService } from '../support/wearRecords';

const bike = buildGear();
const skis = buildGear({ type: 'skis' });
const [chain] = standardParts(bike);

const getJuneInstant = (day) => `2024-06-${String(day).padStart(2, '0')}T09:00:00.000Z`;
const buildRide = (day, fields = {}) => buildActivity({ startAt: getJuneInstant(day), ...fields });
const buildChainService = (servicedAt) => buildService(bike.id, ['chain'], servicedAt);
const computeChainWear = (activities, services: Parameters<typeof buildLedger>[2] = [], fields = {}) =>
  computeGearWear(bike, [{ ...chain, ...fields }], activities, services).parts[0];

function computeHoursByKind(gear, activities) {
  const { parts } = computeGearWear(gear, standardParts(gear), activities, []);
  return Object.fromEntries(parts.map(({ part, wearHours }) => [part.kind, wearHours]));
}

describe('default parts', () => {
  const rigid = { chain: 60, cassette: 200, brakePads: 40, tires: 100 };
  test.each([
    [{ suspension: 'rigid' }, rigid],
    [{ suspension: 'hardtail' }, { ...rigid, forkLowerService: 50 }],
    [{ suspension: 'full' }, { ...rigid, forkLowerService: 50, shockAirCan: 50 }],
    [{ type: 'skis' }, { wax: 12, edges: 20 }],
    [{ type: 'snowboard' }, { wax: 12, edges: 20 }],
  ] as const)('%o has the intervals %o', (fields, expected) => {
    const parts = standardParts(buildGear(fields));
    expect(Object.fromEntries(parts.map((part) => [part.kind, part.intervalHours]))).toEqual(expected);
  });

  test('a suspension type hides the parts that it lacks', () => {
    const { parts } = computeGearWear({ ...bike, suspension: 'hardtail' }, standardParts(bike), [], []);
    expect(parts.map(({ part }) => part.kind)).not.toContain('shockAirCan');
  });
});

describe('factors', () => {
  test.each([
    ['dry', 1],
    ['hero', 0.9],
    ['wet', 1.3],
    ['mud', 1.6],
    [null, 1],
  ])('a 1 h ride in %s conditions adds %d h to all six bike parts', (conditions, expected) => {
    expect(Object.values(computeHoursByKind(bike, [buildRide(1, { conditions })]))).toEqual(Array(6).fill(expected));
  });

  test.each([
    ['powder', 2.8],
    ['packed', 4],
    ['ice', 6],
  ] as const)('4 h on %s adds %d h to the edges and 4 h to the wax', (conditions, edges) => {
    const day = buildActivity({ sport: 'ski', movingSec: 14_400, pedaledSec: 3600, conditions });
    expect(computeHoursByKind(skis, [day])).toEqual({ edges, wax: 4 });
  });

  test('shuttle time is excluded for the chain and cassette only', () => {
    const ride = buildRide(1, { movingSec: 5400, pedaledSec: 4200, conditions: 'dry' });
    expect(computeHoursByKind(bike, [ride])).toEqual({
      chain: expect.closeTo(1.1667, 4),
      cassette: expect.closeTo(1.1667, 4),
      brakePads: 1.5,
      tires: 1.5,
      forkLowerService: 1.5,
      shockAirCan: 1.5,
    });
  });

  test('total hours are unweighted and include starting hours', () => {
    const wear = computeGearWear({ ...bike, startingHours: 10 }, [], [buildRide(1, { conditions: 'mud' })], []);
    expect(wear.totalHours).toBe(11);
  });

  test.each([{ confirmed: false }, { duplicateOf: 'another' }])('an activity with %o adds nothing', (fields) => {
    const day = buildActivity({ sport: 'ski', conditions: 'ice', ...fields });
    expect(computeHoursByKind(skis, [day])).toEqual({ wax: 0, edges: 0 });
  });
});

describe('status', () => {
  test.each([
    [60, 0, 0, 'ok'],
    [60, 172_799, 79, 'ok'],
    [60, 172_800, 80, 'soon'],
    [60, 215_999, 99, 'soon'],
    [60, 216_000, 100, 'due'],
    [40, 155_520, 108, 'due'],
    [12, 34_560, 80, 'soon'],
    [1, 2880, 80, 'soon'],
    [500, 1_800_000, 100, 'due'],
  ])('with a %d h interval, %d s is %d percent and %s', (intervalHours, movingSec, percent, status) => {
    expect(computeChainWear([buildRide(1, { movingSec })], [], { intervalHours })).toMatchObject({ percent, status });
  });

  test('the due list orders the parts of all gear worst first', () => {
    const allWear = [
      buildGear({ suspension: 'rigid', startingHours: 48 }),
      buildGear({ type: 'skis', startingHours: 12 }),
    ].map((gear) => computeGearWear(gear, standardParts(gear), [], []));
    expect(listPartsNeedingService(allWear).map(({ part }) => part.kind)).toEqual(['brakePads', 'wax', 'chain']);
  });

  test.each([
    ['retired gear', { retired: true }, {}],
    ['a disabled part', {}, { enabled: false }],
  ])('the due list omits %s', (_name, gearFields, partFields) => {
    const wear = computeGearWear({ ...bike, ...gearFields }, [{ ...chain, startingHours: 99, ...partFields }], [], []);
    expect(listPartsNeedingService([wear])).toEqual([]);
  });
});

describe('services', () => {
  test.each([
    ['2024-06-01T09:00:00.000Z', 1],
    ['2024-06-01T09:00:00.001Z', 0],
  ])('after a service at %s, a ride that started at 09:00 counts %d h', (servicedAt, expected) => {
    expect(computeChainWear([buildRide(1)], [buildChainService(servicedAt)]).wearHours).toBe(expected);
  });

  test('the first service drops the starting hours', () => {
    expect(computeChainWear([buildRide(2)], [], { startingHours: 47 }).wearHours).toBe(48);
    expect(
      computeChainWear([buildRide(2)], [buildChainService(getJuneInstant(1))], { startingHours: 47 }).wearHours,
    ).toBe(1);
  });

  test('an inspection resets nothing', () => {
    expect(
      computeChainWear([buildRide(1)], [{ ...buildChainService(getJuneInstant(2)), kind: 'inspection' }]).wearHours,
    ).toBe(1);
  });

  test('a service resets only the parts that it lists', () => {
    expect(computeChainWear([buildRide(1)], [buildService(bike.id, ['tires'], getJuneInstant(2))]).wearHours).toBe(1);
  });

  test('a part added later counts from its fitting date', () => {
    expect(computeChainWear([buildRide(1), buildRide(3)], [], { fittedAt: getJuneInstant(2) }).wearHours).toBe(1);
  });

  test('each past service lasted until the next one', () => {
    const rides = [
      buildRide(1),
      buildRide(3, { conditions: 'mud' }),
      buildRide(4),
      buildRide(6, { conditions: 'wet' }),
    ];
    const periods = listServicePeriods(chain, rides, [getJuneInstant(2), getJuneInstant(5)].map(buildChainService));
    expect(periods.map(({ service, ticks, activityCount }) => [service.date, toHours(ticks), activityCount])).toEqual([
      ['2024-06-05', 1.3, 1],
      ['2024-06-02', 2.6, 2],
    ]);
  });
});

describe('forecast', () => {
  const buildRides = (count, fields = {}, firstDay = 1) =>
    Array.from({ length: count }, (_, index) => buildRide(firstDay + index, fields));

  test('needs three activities', () => {
    expect(computeChainWear(buildRides(2)).remainingActivityCount).toBeNull();
    expect(computeChainWear(buildRides(3)).remainingActivityCount).toBe(57);
  });

  test('uses the weighted hours of the latest ten activities', () => {
    const rides = [...buildRides(3, { movingSec: 14_400 }), ...buildRides(10, { conditions: 'mud' }, 4)];
    expect(computeChainWear(rides)).toMatchObject({ remainingHours: 32, remainingActivityCount: 20 });
  });

  test('continues across a service', () => {
    expect(computeChainWear(buildRides(3), [buildChainService(getJuneInstant(9))]).remainingActivityCount).toBe(60);
  });

  test('is at least one activity until the part is due', () => {
    expect(computeChainWear(buildRides(3), [], { startingHours: 56.9 }).remainingActivityCount).toBe(1);
    expect(computeChainWear(buildRides(3), [], { startingHours: 57 }).remainingActivityCount).toBeNull();
  });

  test('is absent when recent activities add nothing to the part', () => {
    expect(computeChainWear(buildRides(3, { pedaledSec: 0 })).remainingActivityCount).toBeNull();
  });
});

describe('ledger', () => {
  test('a line states the time, the excluded time and the factor', () => {
    const { lines } = buildLedger(chain, [buildRide(1, { movingSec: 5400, pedaledSec: 4200, conditions: 'wet' })], []);
    expect(lines).toMatchObject([{ seconds: 4200, excludedSeconds: 1200, factorTenths: 13, ticks: 54_600 }]);
  });

  test('three lines displayed as 1.17 h need a correction of -0.01 h to add up to 3.5 h', () => {
    expect(toHours(computeRoundingTicks([42_000, 42_000, 42_000]))).toBe(-0.01);
  });
});
