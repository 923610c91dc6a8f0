import { and, eq, gt } from 'drizzle-orm';
import type { CloudProviderName } from '@bikeskilog/core/api';
import { ProviderError } from '@bikeskilog/providers';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { providerRateLimits } from './tables';

/** Resolves with null unless the provider's rate limit is in force. */
export async function findRateLimitResetAt(db: Db, provider: CloudProviderName): Promise<string | null> {
  const rows = await db
    .select()
    .from(providerRateLimits)
    .where(and(eq(providerRateLimits.provider, provider), gt(providerRateLimits.resetAt, now())));
  return rows.at(0)?.resetAt ?? null;
}

export async function assertNotRateLimited(db: Db, provider: CloudProviderName): Promise<void> {
  const resetAt = await findRateLimitResetAt(db, provider);
  if (!resetAt) return;
  const retryAfterSec = Math.max(1, Math.ceil((Date.parse(resetAt) - Date.now()) / 1000));
  throw new ProviderError('rateLimited', `The rate limit resets at ${resetAt}`, { retryAfterSec });
}

/** Does nothing unless `error` is a 429 response. */
export async function recordRateLimit(db: Db, provider: CloudProviderName, error: unknown): Promise<void> {
  if (!(error instanceof ProviderError) || error.status !== 429) return;
  const resetAt = now(error.retryAfterSec! * 1000);
  await db
    .insert(providerRateLimits)
    .values({ provider, resetAt })
    .onConflictDoUpdate({ target: providerRateLimits.provider, set: { resetAt } });
}
