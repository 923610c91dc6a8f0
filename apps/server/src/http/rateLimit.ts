import { isIPv6 } from 'node:net';
import type { Request, RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../auth/secrets';
import { riderId } from '../auth/sessions';
import type { Context } from '../context';
import { HttpError } from './errors';

/** Returns a function that counts one use for a key, and answers 429 past the limit. Every process shares the count. */
export function createRateLimit({ pool, settings }: Context, name: string, uses: number, perSec: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: perSec,
  });
  return async (key: string): Promise<void> => {
    try {
      await limiter.consume(keyedHash(settings.SECRET_KEY, key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const retryAfterSec = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      const message = `Too many tries. Try again in ${Math.ceil(retryAfterSec / 60)} min`;
      throw new HttpError(429, 'rateLimited', message, { retryAfterSec });
    }
  };
}

/** Middleware that counts each request against the signed-in user's limit of `maxRequests` per `windowSec`. */
export function createUserRateLimit(
  context: Context,
  name: string,
  maxRequests: number,
  windowSec: number,
): RequestHandler<Record<string, string>> {
  const countRequest = createRateLimit(context, name, maxRequests, windowSec);
  return async (_req, res, next) => {
    await countRequest(riderId(res));
    next();
  };
}

/** Who is asking, for limits. One IPv6 client holds a whole /64 network. */
export function clientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head, tail = []] = ip.split('::').map((half) => (half ? half.split(':') : []));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}
