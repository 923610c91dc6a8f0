import { and, eq, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { now } from '../db/columns';
import { providerImports, providerSyncs } from './tables';

/** Matches an instant that is null or has passed. */
export const isDue = (column: PgColumn): SQL => or(isNull(column), lte(column, now()))!;

export const isImportDue = (): SQL => and(eq(providerImports.status, 'pending'), isDue(providerImports.retryAt))!;

/** Matches a sync that has a poll, a history page or an import to run now. */
export function hasDueWork(): SQL {
  const isOwnDueImport = and(eq(providerImports.syncId, providerSyncs.id), isImportDue());
  return and(
    isNotNull(providerSyncs.credentialId),
    isDue(providerSyncs.retryAt),
    or(
      isDue(providerSyncs.nextPollAt),
      isNotNull(providerSyncs.historyPageNumber),
      sql`exists (select from ${providerImports} where ${isOwnDueImport})`,
    ),
  )!;
}
