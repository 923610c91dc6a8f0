const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 6 * 3_600_000;
const DEFAULT_RETRY_AFTER_SEC = 60;
const MAX_RETRY_AFTER_SEC = 86_400;

/** With the delays of `getRetryDelayMs`, this many attempts span about two days. */
export const MAX_ATTEMPT_COUNT = 16;

/** Exponential back-off: 5 s after the first failure, then 15 s, 45 s and so on, up to 6 hours. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 3 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/**
 * The wait after a 429 response: its `Retry-After` header (seconds or an HTTP date), else `providerResetSec` from the
 * provider's own headers, else one minute.
 */
export function getRetryAfterSec(headers: Headers, providerResetSec = NaN): number {
  const retryAfter = headers.get('Retry-After') ?? '';
  const candidates = [Number(retryAfter), (Date.parse(retryAfter) - Date.now()) / 1000, providerResetSec];
  const waitSec = candidates.find((seconds) => seconds > 0) ?? DEFAULT_RETRY_AFTER_SEC;
  return Math.min(Math.ceil(waitSec), MAX_RETRY_AFTER_SEC);
}
