import { and, desc, eq, isNotNull, min } from 'drizzle-orm';
import {
  getRetryDelayMs,
  MAX_ATTEMPT_COUNT,
  type ActivityReference,
  type ProviderErrorKind,
} from '@bikeskilog/providers';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { isImportDue } from './conditions';
import { decryptJson, encryptJson } from './encryption';
import { providerImports, providerSyncs, type ProviderImport } from './tables';

/** Keeps an insert under PostgreSQL's limit on query parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Ignores references that are already queued or finished, and does nothing if the sync was deleted. */
export async function queueImports(
  db: Db,
  secretKey: string,
  syncId: string,
  references: ActivityReference[],
): Promise<void> {
  if (references.length === 0) return;
  const rows = references.map(({ externalId, variant, payload }) => ({
    syncId,
    externalId,
    variant,
    encryptedPayload: payload === undefined ? null : encryptJson(secretKey, syncId, payload),
  }));
  await db.transaction(async (tx) => {
    const [sync] = await tx.select().from(providerSyncs).where(eq(providerSyncs.id, syncId)).for('key share');
    if (!sync) return;
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      const batch = rows.slice(index, index + INSERT_BATCH_SIZE);
      await tx.insert(providerImports).values(batch).onConflictDoNothing();
    }
  });
}

export function readReference(
  secretKey: string,
  { syncId, externalId, variant, encryptedPayload }: ProviderImport,
): ActivityReference {
  return {
    externalId,
    variant,
    payload: encryptedPayload ? decryptJson(secretKey, syncId, encryptedPayload) : undefined,
  };
}

/** The most recently queued comes first, so that today's ride does not wait for a history import. */
export async function findDueImport(db: Db, syncId: string): Promise<ProviderImport | undefined> {
  const rows = await db
    .select()
    .from(providerImports)
    .where(and(eq(providerImports.syncId, syncId), isImportDue()))
    .orderBy(desc(providerImports.id))
    .limit(1);
  return rows.at(0);
}

export async function findEarliestRetryAt(db: Db, syncId: string): Promise<string | null> {
  const [{ retryAt }] = await db
    .select({ retryAt: min(providerImports.retryAt) })
    .from(providerImports)
    .where(and(eq(providerImports.syncId, syncId), eq(providerImports.status, 'pending')));
  return retryAt;
}

export async function finishImport(db: Db, importId: number, status: 'done' | 'skipped'): Promise<void> {
  await db
    .update(providerImports)
    .set({ status, encryptedPayload: null, errorKind: null, retryAt: null })
    .where(eq(providerImports.id, importId));
}

/** Schedules a retry, unless the data itself is at fault or the attempts are exhausted. */
export async function recordImportFailure(
  db: Db,
  queuedImport: ProviderImport,
  errorKind: ProviderErrorKind,
): Promise<void> {
  const failureCount = queuedImport.failureCount + 1;
  const isFinal = errorKind === 'invalidResponse' || errorKind === 'blocked' || failureCount >= MAX_ATTEMPT_COUNT;
  await db
    .update(providerImports)
    .set({
      status: isFinal ? 'failed' : 'pending',
      errorKind,
      failureCount,
      retryAt: now(getRetryDelayMs(failureCount)),
    })
    .where(eq(providerImports.id, queuedImport.id));
}

export async function requeueFailedImports(db: Db, syncId: string): Promise<void> {
  await db
    .update(providerImports)
    .set({ status: 'pending', retryAt: null })
    .where(and(eq(providerImports.syncId, syncId), isNotNull(providerImports.errorKind)));
}
