import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { enqueueJob } from '../jobs/enqueue';
import { hasDueWork } from './conditions';
import { findRateLimitResetAt } from './providerRateLimits';
import { providerSyncs } from './tables';

export const SYNC_TASK = 'syncProvider';
export const REVOCATION_TASK = 'revokeUnusedCredentials';

export interface SyncPayload {
  syncId: string;
}

// Each job has one attempt. Its work is recorded in tables, and a cron task enqueues whatever is still due.

/** A delayed job has its own key, so that it never replaces and postpones an immediate one. */
export function enqueueSync(db: Db, syncId: string, runAt = now()): Promise<void> {
  const key = `${SYNC_TASK}/${syncId}`;
  const schedule = runAt > now() ? { key: `${key}/delayed`, runAt: new Date(runAt) } : { key };
  return enqueueJob(db, SYNC_TASK, { syncId } satisfies SyncPayload, { ...schedule, maxAttempts: 1 });
}

export function enqueueRevocations(db: Db): Promise<void> {
  return enqueueJob(db, REVOCATION_TASK, {}, { maxAttempts: 1 });
}

/** Starts due polls and retries, and resumes the work of a killed process. */
export async function enqueueDueSyncs({ db, providers }: Context): Promise<void> {
  for (const { name } of providers) {
    if (await findRateLimitResetAt(db, name)) continue;
    const dueSyncs = await db
      .select({ id: providerSyncs.id })
      .from(providerSyncs)
      .where(and(eq(providerSyncs.provider, name), hasDueWork()));
    for (const { id } of dueSyncs) await enqueueSync(db, id);
  }
}
