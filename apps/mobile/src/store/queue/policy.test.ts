import fc from 'fast-check';
import { expect, test } from 'vitest';
import { retryWaitMs } from './policy';

test.each([
  [1, 2000],
  [2, 4000],
  [5, 32_000],
  [5000, 300_000],
])('the back-off after %i failures is at most %i ms', (failureCount, expectedMs) => {
  expect(retryWaitMs(failureCount, 0, 1)).toBe(expectedMs);
});

test('the back-off is never shorter than Retry-After', () => {
  const jitterArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100 }),
      fc.nat(7200),
      jitterArbitrary,
      (failureCount, retryAfterSec, jitter) => {
        expect(retryWaitMs(failureCount, retryAfterSec, jitter)).toBeGreaterThanOrEqual(retryAfterSec * 1000);
      },
    ),
  );
});
