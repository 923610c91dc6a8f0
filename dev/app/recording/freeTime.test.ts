import { expect, test } from 'vitest';
import { DAY_MS } from '@bikeskilog/core/api';
import { findFreeStartMs } from './freeTime';

const NOW_MS = Date.parse('2025-06-14T08:00:00Z');
const RIDE_MS = 2.5 * 3_600_000;

/** The start times, ascending, of `rideCount` rides that are played in no real time. */
function scheduleRides(rideCount) {
  const activities = [];
  let clockMs = NOW_MS;
  for (let index = 0; index < rideCount; index++) {
    const startMs = findFreeStartMs(activities, clockMs, NOW_MS);
    activities.push({ startAt: new Date(startMs).toISOString(), elapsedSec: RIDE_MS / 1000 });
    clockMs = Math.max(clockMs, startMs + RIDE_MS);
  }
  return activities.map(({ startAt }) => Date.parse(startAt)).sort((a, b) => a - b);
}

test('the clock stays where it is when that time is free', () => {
  expect(scheduleRides(2)).toEqual([NOW_MS, NOW_MS + RIDE_MS]);
});

test('repeated rides never overlap', () => {
  const startsMs = scheduleRides(50);
  const spacingsMs = startsMs.slice(1).map((startMs, index) => startMs - startsMs[index]);
  expect(Math.min(...spacingsMs)).toBeGreaterThanOrEqual(RIDE_MS);
});

test('repeated rides end at most a day ahead', () => {
  expect(scheduleRides(50).at(-1) + RIDE_MS).toBeLessThanOrEqual(NOW_MS + DAY_MS);
});
