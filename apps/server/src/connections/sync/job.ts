import { and, eq } from 'drizzle-orm';
import { getRetryDelayMs, hasErrorKind } from '@bikeskilog/providers';
import { writeAccount } from '../../account/write';
import type { Context } from '../../context';
import { now } from '../../db/columns';
import { createProviderSession } from '../credentials';
import { DecryptionError } from '../encryption';
import { findEarliestRetryAt } from '../importQueue';
import { enqueueSync } from '../jobs';
import { markRevoked } from '../lifecycle';
import { findProvider, isAuthorized } from '../lookup';
import { logProviderFailure } from '../logging';
import { recordRateLimit } from '../providerRateLimits';
import { publishStatus } from '../status';
import { providerSyncs, type ProviderSync } from '../tables';
import { importDueActivities } from './importing';
import { listHistory, pollActivities } from './listing';
import { tryAcquireLock } from './lock';
import type { SyncRun } from './run';

/** After this long, a job publishes its progress and yields its worker to other users' jobs. */
const TIME_SLICE_MS = 1500;
const LOCK_RETRY_DELAY_MS = 1000;
/** A whole connection backs off from 45 s, two steps further along than a single download. */
const BACKOFF_STEP_OFFSET = 2;

type FailureState = Pick<ProviderSync, 'errorKind' | 'failureCount' | 'retryAt'>;
const NO_FAILURE: FailureState = { errorKind: null, failureCount: 0, retryAt: null };

/** Saves the outcome and publishes it to the phone. Resolves with when the next job should run, if one is needed. */
function finishRun({ context, sync }: SyncRun, outcome: Partial<FailureState>): Promise<string | null> {
  return writeAccount(context.db, sync.userId, async (account) => {
    // After a reconnect, the outcome of a run with the previous credential no longer applies.
    const hasSameCredential = and(eq(providerSyncs.id, sync.id), eq(providerSyncs.credentialId, sync.credentialId));
    await account.db.update(providerSyncs).set(outcome).where(hasSameCredential);

    const connection = await publishStatus(account, sync.id, { hasSynced: outcome === NO_FAILURE });
    if (connection?.importStatus?.isSyncing) return connection.importStatus.rateLimitedUntil ?? now();
    return outcome.retryAt ?? findEarliestRetryAt(account.db, sync.id);
  });
}

async function handleFailure(run: SyncRun, error: unknown): Promise<string | null> {
  const { context, sync } = run;
  logProviderFailure(context, sync.provider, 'provider sync', error);
  if (hasErrorKind(error, 'revoked')) {
    await markRevoked(context.db, sync);
    return null;
  }
  if (hasErrorKind(error, 'rateLimited')) {
    await recordRateLimit(context.db, sync.provider, error);
    return finishRun(run, { retryAt: null });
  }
  const needsSignIn = hasErrorKind(error, 'forbidden') || error instanceof DecryptionError;
  const failureCount = sync.failureCount + 1;
  const retryAt = now(getRetryDelayMs(failureCount + BACKOFF_STEP_OFFSET));
  return finishRun(run, { errorKind: needsSignIn ? 'forbidden' : 'unavailable', failureCount, retryAt });
}

async function runTimeSlice(context: Context, syncId: string): Promise<string | null> {
  const [sync] = await context.db.select().from(providerSyncs).where(eq(providerSyncs.id, syncId));
  if (!isAuthorized(sync)) return null;
  const provider = findProvider(context, sync.provider);
  if (!provider) return null;

  const run: SyncRun = { context, provider, sync, session: createProviderSession(context, provider, sync) };
  const deadlineMs = Date.now() + TIME_SLICE_MS;
  try {
    if (sync.nextPollAt <= now()) await pollActivities(run);
    await listHistory(run, deadlineMs);
    await importDueActivities(run, deadlineMs);
  } catch (error) {
    return handleFailure(run, error);
  }
  return finishRun(run, NO_FAILURE);
}

/** Runs one time slice of a connection's sync. At most one runs for a connection, across all processes. */
export async function runSyncJob(context: Context, syncId: string): Promise<void> {
  const releaseLock = await tryAcquireLock(context.pool, `provider sync ${syncId}`);
  const nextRunAt = releaseLock ? await runTimeSlice(context, syncId).finally(releaseLock) : now(LOCK_RETRY_DELAY_MS);
  if (nextRunAt) await enqueueSync(context.db, syncId, nextRunAt);
}
