const SHORT_WINDOW_SEC = 15 * 60;
const DAILY_WINDOW_SEC = 86_400;

/** The short window resets on the quarter hour, and the daily one at midnight UTC. */
export function getRateLimitResetSec(headers: Headers, nowMs = Date.now()): number {
  const getDailyValue = (name: string) => Number(headers.get(name)?.split(',')[1]);
  const isDailyLimitReached = ['X-RateLimit', 'X-ReadRateLimit'].some(
    (prefix) => getDailyValue(`${prefix}-Usage`) >= getDailyValue(`${prefix}-Limit`),
  );
  const windowSec = isDailyLimitReached ? DAILY_WINDOW_SEC : SHORT_WINDOW_SEC;
  return windowSec - ((nowMs / 1000) % windowSec);
}
