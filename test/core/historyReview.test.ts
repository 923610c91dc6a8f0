import { describe, expect, test } from 'vitest';
import { distributeActivities, planLastServices, standardParts } from '@bikeskilog/core/wear';
import { buildActivity, buildGear, buildService } from '../support/wearRecords';

const buildRide = (day, fields = {}) => buildActivity({ startAt: `${day}T12:00:00.000Z`, ...fields });

describe('assigning gear by date range', () => {
  const allRides = { category: 'ride', choice: { gearId: 'bike', notMyGear: false } } as const;

  test('a range includes both of its ends', () => {
    const rides = ['2020-05-01', '2020-05-02', '2020-05-03', '2020-05-04'].map((day) => buildRide(day));
    expect(distributeActivities(rides, [{ ...allRides, from: '2020-05-02', to: '2020-05-03' }])).toEqual([
      rides.slice(1, 3),
    ]);
  });

  test('a range uses the activity’s own local day', () => {
    const ride = buildRide('2020-05-01', { utcOffsetMin: 780 });
    expect(distributeActivities([ride], [{ ...allRides, from: '2020-05-02' }])).toEqual([[ride]]);
  });

  test('a range of rides excludes indoor rides and snow days', () => {
    const others = [{ setting: 'indoor' }, { setting: 'virtual' }, { sport: 'ski' }].map((fields) =>
      buildRide('2020-05-01', fields),
    );
    expect(distributeActivities(others, [allRides])).toEqual([[]]);
  });

  test('the later of two overlapping ranges wins', () => {
    const [earlier, later] = [buildRide('2020-05-01'), buildRide('2022-05-01')];
    expect(distributeActivities([earlier, later], [allRides, { ...allRides, from: '2021-01-01' }])).toEqual([
      [earlier],
      [later],
    ]);
  });
});

describe('last services', () => {
  const gear = buildGear({ createdAt: '2024-01-01T00:00:00.000Z' });
  const [chain, cassette] = standardParts(gear);
  const imported = ['2019-05-01', '2023-05-01', '2023-09-01'].map((day) => buildRide(day));

  const buildPlan = (answers, records = {}) =>
    planLastServices({
      gear,
      records: { parts: [chain], activities: [buildRide('2023-12-20')], services: [], ...records },
      imported,
      answers,
      nowMs: Date.parse('2024-02-01T12:00:00Z'),
    });

  test.each([
    ['no answer keeps the existing wear and adds no history', undefined, 1],
    ['"never" counts all history', { kind: 'unchanged' }, 4],
    ['a date counts what came after that day', { kind: 'date', date: '2023-05-01' }, 2],
  ])('%s', (_name, answer, expected) => {
    expect(buildPlan({ [chain.id]: answer }).wear.parts[0].wearHours).toBe(expected);
  });

  test('an old activity that is already on the gear does not make the history count', () => {
    const activities = [buildRide('2018-01-01'), buildRide('2023-12-20')];
    expect(buildPlan({}, { activities }).wear.parts[0].wearHours).toBe(1);
  });

  test('a part with a logged service counts from it by default', () => {
    const services = [buildService(gear.id, ['chain'], '2023-01-01T12:00:00.000Z')];
    expect(buildPlan({}, { services }).wear.parts[0].wearHours).toBe(3);
  });

  test('a date before the fitting date moves the fitting date back', () => {
    const parts = [{ ...chain, fittedAt: '2024-01-15T00:00:00.000Z' }];
    expect(buildPlan({ [chain.id]: { kind: 'date', date: '2023-06-01' } }, { parts }).wear.parts[0].wearHours).toBe(2);
  });

  test('parts with the same date share one service record', () => {
    const answer = { kind: 'date', date: '2023-06-01' };
    const plan = buildPlan({ [chain.id]: answer, [cassette.id]: answer }, { parts: [chain, cassette] });
    expect(plan.services).toMatchObject([{ date: '2023-06-01', partIds: [chain.id, cassette.id] }]);
  });
});
