import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { localDay } from '@bikeskilog/core/format';
import { resolveServiceInstant } from '@bikeskilog/core/wear';

const nowMs = Date.parse('2024-06-10T15:00:00Z');
const resolveInstant = (date, order, ...activities) => resolveServiceInstant({ date, order, nowMs, activities });
const buildStart = (startAt, utcOffsetMin = -360) => ({ startAt, utcOffsetMin });

beforeEach(() => void vi.stubEnv('TZ', 'America/Denver'));
afterEach(() => void vi.unstubAllEnvs());

test('a service dated today is now', () => {
  expect(resolveInstant('2024-06-10', 'after', buildStart('2024-06-10T13:00:00.000Z'))).toBe(
    '2024-06-10T15:00:00.000Z',
  );
});

test('a service dated today follows an activity from a clock that runs ahead', () => {
  expect(resolveInstant('2024-06-10', 'after', buildStart('2024-06-10T17:00:00.000Z'))).toBe(
    '2024-06-10T17:00:00.001Z',
  );
});

test.each([
  ['before', '2024-06-01T06:00:00.000Z'],
  ['after', '2024-06-02T05:59:59.999Z'],
])('a service %s the ride of a past day is at the boundary of that local day', (order, expected) => {
  expect(resolveInstant('2024-06-01', order, buildStart('2024-06-01T16:00:00.000Z'))).toBe(expected);
});

test('a back-dated service precedes the next day’s ride in a zone far to the east', () => {
  const aucklandMorning = buildStart('2024-06-01T20:00:00.000Z', 720);
  expect(resolveInstant('2024-06-01', 'after', aucklandMorning)).toBe('2024-06-01T20:00:00.000Z');
});

test('in any zone, a back-dated service resets exactly the activities that its date and order imply', () => {
  const startHours = fc.array(fc.integer({ min: -72, max: 96 }), { minLength: 1 });
  const utcOffset = fc.integer({ min: -720, max: 840 });
  fc.assert(
    fc.property(startHours, utcOffset, fc.constantFrom('before', 'after'), (hours, utcOffsetMin, order) => {
      const activities = hours.map((hour) =>
        buildStart(new Date(Date.UTC(2024, 5, 1, hour)).toISOString(), utcOffsetMin),
      );
      const servicedAt = resolveInstant('2024-06-01', order, ...activities);
      const firstCountedDay = order === 'before' ? '2024-06-01' : '2024-06-02';
      expect(activities.filter(({ startAt }) => startAt >= servicedAt)).toEqual(
        activities.filter((activity) => localDay(activity) >= firstCountedDay),
      );
    }),
  );
});
