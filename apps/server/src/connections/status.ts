import { and, countDistinct, eq, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { ConnectionErrorKind, ImportStatus } from '@bikeskilog/core/api';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { hasDueWork } from './conditions';
import { findRateLimitResetAt } from './providerRateLimits';
import { connections, providerImports, providerSyncs, type ProviderSync } from './tables';

const countActivities = (condition: SQL | undefined) =>
  sql`count(distinct ${providerImports.externalId}) filter (where ${condition})`.mapWith(Number);

async function countImports(db: Db, syncId: string) {
  const { status, errorKind } = providerImports;
  const [counts] = await db
    .select({
      totalCount: countDistinct(providerImports.externalId),
      processedCount: countActivities(or(ne(status, 'pending'), isNotNull(errorKind))),
      skippedCount: countActivities(eq(status, 'skipped')),
      failedCount: countActivities(isNotNull(errorKind)),
      unavailableCount: countActivities(and(eq(status, 'pending'), eq(errorKind, 'unavailable'))),
    })
    .from(providerImports)
    .where(eq(providerImports.syncId, syncId));
  return counts;
}
type ImportCounts = Awaited<ReturnType<typeof countImports>>;

function getErrorKind(sync: ProviderSync, { unavailableCount }: ImportCounts): ConnectionErrorKind | null {
  if (sync.credentialId === null) return 'revoked';
  return sync.errorKind ?? (unavailableCount > 0 ? 'unavailable' : null);
}

function getHistoryProgress(sync: ProviderSync, { totalCount, processedCount }: ImportCounts): ImportStatus['history'] {
  if (!sync.isHistoryRequested) return null;
  if (sync.historyPageNumber !== null) return { phase: 'listing', totalCount, processedCount };
  return { phase: processedCount < totalCount ? 'importing' : 'complete', totalCount, processedCount };
}

/**
 * Updates the connection that the phone shows from the sync's state and queue, and resolves with it. `hasSynced`
 * advances `lastSyncAt` unless there is an error. Resolves with undefined if the sync was deleted.
 */
export async function publishStatus(account: AccountWrite, syncId: string, { hasSynced = false } = {}) {
  const sync = await account.find(providerSyncs, syncId);
  if (!sync) return undefined;
  const counts = await countImports(account.db, syncId);
  const dueSyncs = await account.list(providerSyncs, eq(providerSyncs.id, syncId), hasDueWork());
  const isSyncing = dueSyncs.length > 0;
  const errorKind = getErrorKind(sync, counts);
  const [connection] = await account.update('connections', eq(connections.provider, sync.provider), {
    state: errorKind ? 'error' : 'connected',
    errorKind,
    lastSyncAt: hasSynced && !errorKind ? now() : undefined,
    importStatus: {
      isSyncing,
      rateLimitedUntil: isSyncing ? await findRateLimitResetAt(account.db, sync.provider) : null,
      skippedCount: counts.skippedCount,
      failedCount: counts.failedCount,
      history: getHistoryProgress(sync, counts),
    },
  });
  return connection;
}
