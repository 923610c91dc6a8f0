import { expect, test } from 'vitest';
import { getRetryAfterSec, getRetryDelayMs } from './backoff';

test('retry delays triple from 5 s and stop at 6 hours', () => {
  expect([1, 2, 3, 50].map(getRetryDelayMs)).toEqual([5000, 15_000, 45_000, 21_600_000]);
});

test.each([
  ['30', 30],
  ['0', 60],
  ['soon', 60],
  ['Wed, 21 Oct 2015 07:28:00 GMT', 60],
  ['Fri, 01 Jan 2999 00:00:00 GMT', 86_400],
])('Retry-After "%s" waits %i s', (retryAfter, expectedSec) => {
  expect(getRetryAfterSec(new Headers({ 'Retry-After': retryAfter }))).toBe(expectedSec);
});
