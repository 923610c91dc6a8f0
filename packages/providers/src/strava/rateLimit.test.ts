import { expect, test } from 'vitest';
import { getRateLimitResetSec } from './rateLimit';

const NOW_MS = Date.parse('2026-09-05T22:10:00Z');
const createHeaders = (usage) => new Headers({ 'X-ReadRateLimit-Limit': '100,1000', 'X-ReadRateLimit-Usage': usage });

test('the 15-minute limit resets on the next quarter hour', () => {
  expect(getRateLimitResetSec(createHeaders('101,400'), NOW_MS)).toBe(5 * 60);
});

test('the daily limit resets at midnight UTC', () => {
  expect(getRateLimitResetSec(createHeaders('12,1001'), NOW_MS)).toBe(110 * 60);
});
