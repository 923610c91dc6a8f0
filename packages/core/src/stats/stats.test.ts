import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addPeriods, getPeriod, type PeriodKind } from './periods';
import { buildStatsIndex, summarizePeriod, type StatsActivity } from './totals';

const createActivity = (startAt: string, fields: Partial<StatsActivity> = {}): StatsActivity => ({
  sport: 'ride',
  startAt,
  utcOffsetMin: 0,
  movingSec: 3600,
  distanceM: 15_000,
  climbM: 400,
  pedaledClimbM: 400,
  confirmed: true,
  duplicateOf: null,
  ...fields,
});

const computeStats = (activities: StatsActivity[], kind: PeriodKind, day: string) =>
  summarizePeriod(buildStatsIndex(activities), getPeriod(kind, day));

const countRidesPerBucket = (...args: Parameters<typeof computeStats>) =>
  computeStats(...args).buckets.map((bucket) => bucket.ride.activityCount);

// Santiago changes its clocks at midnight, so one of its days has no 00:00.
describe.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles', 'America/Santiago', 'Europe/Zurich'])(
  'on a phone in %s',
  (timeZone) => {
    beforeEach(() => void vi.stubEnv('TZ', timeZone));
    afterEach(() => void vi.unstubAllEnvs());

    test('a late Sunday evening ride far west of UTC stays in its local week', () => {
      const ride = createActivity('2025-06-09T08:30:00.000Z', { utcOffsetMin: -600 });
      expect(countRidesPerBucket([ride], 'week', '2025-06-08')).toEqual([0, 0, 0, 0, 0, 0, 1]);
    });

    test('a New Year morning ride far east of UTC stays in its local year', () => {
      const ride = createActivity('2025-12-31T18:00:00.000Z', { utcOffsetMin: 780 });
      expect(computeStats([ride], 'year', '2026-06-01').ride.activityCount).toBe(1);
    });

    test('a week with a daylight-saving change ends at local midnight', () => {
      const rides = [
        createActivity('2025-03-29T22:45:00.000Z', { utcOffsetMin: 60 }),
        createActivity('2025-03-30T21:45:00.000Z', { utcOffsetMin: 120 }),
        createActivity('2025-03-30T22:15:00.000Z', { utcOffsetMin: 120 }),
      ];
      expect(countRidesPerBucket(rides, 'week', '2025-03-30')).toEqual([0, 0, 0, 0, 0, 1, 1]);
    });

    test('every day of the year is in exactly one month bucket', () => {
      const months = getPeriod('year', '2025-01-01').buckets;
      const days = months.flatMap(({ key }) => getPeriod('month', `${key}-01`).buckets.map((bucket) => bucket.key));
      const expected = Array.from({ length: 365 }, (_, index) =>
        new Date(Date.UTC(2025, 0, 1 + index)).toISOString().slice(0, 10),
      );
      expect(days).toEqual(expected);
    });

    test('a week across New Year holds the days of both years', () => {
      const rides = [createActivity('2025-12-31T10:00:00.000Z'), createActivity('2026-01-01T10:00:00.000Z')];
      expect(countRidesPerBucket(rides, 'week', '2026-01-02')).toEqual([0, 0, 1, 1, 0, 0, 0]);
    });

    test('consecutive periods have no gap and no overlap', () => {
      const arbitraryDate = fc.date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
      fc.assert(
        fc.property(fc.constantFrom<PeriodKind>('week', 'month', 'year'), arbitraryDate, (kind, date) => {
          const day = date.toISOString().slice(0, 10);
          const previous = getPeriod(kind, addPeriods(kind, day, -1));
          expect(Date.parse(getPeriod(kind, day).firstDay) - Date.parse(previous.lastDay)).toBe(86_400_000);
        }),
      );
    });
  },
);

test.each([
  ['week', '2025-06-04', '2 Jun – 8 Jun 2025'],
  ['week', '2026-01-01', '29 Dec 2025 – 4 Jan 2026'],
  ['month', '2024-02-29', 'February 2024'],
  ['year', '2025-06-04', '2025'],
] as const)('titles the %s of %s "%s"', (kind, day, expected) => {
  expect(getPeriod(kind, day).title).toBe(expected);
});

describe('totals', () => {
  const sumActivities = (...fieldSets: Partial<StatsActivity>[]) => {
    const activities = fieldSets.map((fields) => createActivity('2025-02-04T10:00:00.000Z', fields));
    return computeStats(activities, 'year', '2025-02-04');
  };

  test('counts rides and snow days separately', () => {
    expect(sumActivities({ sport: 'ride' }, { sport: 'ski' }, { sport: 'snowboard' })).toMatchObject({
      ride: { activityCount: 1, movingSec: 3600, distanceM: 15_000 },
      snow: { activityCount: 2, movingSec: 7200, distanceM: 30_000 },
    });
  });

  test('separates lifted climb from pedaled climb', () => {
    const { ride } = sumActivities({ climbM: 2000, pedaledClimbM: 150 });
    expect(ride).toMatchObject({ pedaledClimbM: 150, liftedClimbM: 1850 });
  });

  test('excludes an unconfirmed snow day', () => {
    expect(sumActivities({ sport: 'ski', confirmed: false })).toEqual(sumActivities());
  });

  test('excludes a possible duplicate', () => {
    expect(sumActivities({ duplicateOf: 'other' })).toEqual(sumActivities());
  });
});
