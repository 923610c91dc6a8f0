import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type {
  CloudProviderName,
  Connection,
  ConnectionErrorKind,
  ImportStatus,
  ProviderName,
} from '@bikeskilog/core/api';
import type { ProviderErrorKind } from '@bikeskilog/providers';
import { ownedColumns, ownerColumn } from '../account/tables';
import { bytes, instant } from '../db/columns';
import { routes } from '../routes/tables';

/** What the phone shows. For a cloud provider, `publishStatus` derives it from the tables below. */
export const connections = pgTable(
  'connections',
  {
    ...ownedColumns(),
    provider: text().$type<ProviderName>().notNull(),
    state: text().$type<Connection['state']>().notNull(),
    lastSyncAt: instant(),
    errorKind: text().$type<ConnectionErrorKind>(),
    importStatus: jsonb().$type<ImportStatus>(),
  },
  (table) => [uniqueIndex().on(table.userId, table.provider)],
);

/** An OAuth sign-in that has started and not yet completed. */
export const providerAuthorizations = pgTable('provider_authorizations', {
  stateHash: text().primaryKey(),
  userId: ownerColumn(),
  provider: text().$type<CloudProviderName>().notNull(),
  returnUrl: text().notNull(),
  expiresAt: instant().notNull(),
});

/** OAuth tokens. A row that no sync references is revoked at the provider and then deleted. */
export const providerCredentials = pgTable('provider_credentials', {
  id: text().primaryKey(),
  provider: text().$type<CloudProviderName>().notNull(),
  providerUserId: text().notNull(),
  encryptedTokens: bytes().notNull(),
  revokeAttemptCount: integer().notNull().default(0),
  revokeRetryAt: instant(),
});

/** The sync state of a cloud provider's connection. It exists from connecting until disconnecting. */
export const providerSyncs = pgTable(
  'provider_syncs',
  {
    ...ownedColumns(),
    provider: text().$type<CloudProviderName>().notNull(),
    providerUserId: text().notNull(),
    /** Null once the user has revoked access at the provider. */
    credentialId: text().references(() => providerCredentials.id, { onDelete: 'set null' }),
    connectedAt: instant().notNull(),
    lastPollAt: instant(),
    nextPollAt: instant().notNull(),
    isHistoryRequested: boolean().notNull().default(false),
    /** The next page of the full history to list. Null when no listing is in progress. */
    historyPageNumber: integer(),
    /** These three describe the current run of consecutive failures. */
    errorKind: text().$type<ConnectionErrorKind>(),
    failureCount: integer().notNull().default(0),
    retryAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.provider),
    index().on(table.provider, table.providerUserId),
    index().on(table.credentialId),
  ],
);
export type ProviderSync = typeof providerSyncs.$inferSelect;

/**
 * The queue of activities to import. Work is recorded here and not in job payloads, because the job of a killed
 * process stays locked for hours. Finished rows stay, so that a repeated notification causes no download.
 */
export const providerImports = pgTable(
  'provider_imports',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    syncId: text()
      .notNull()
      .references(() => providerSyncs.id, { onDelete: 'cascade' }),
    externalId: text().notNull(),
    variant: text().notNull(),
    encryptedPayload: bytes(),
    status: text().$type<'pending' | 'done' | 'skipped' | 'failed'>().notNull().default('pending'),
    errorKind: text().$type<ProviderErrorKind>(),
    failureCount: integer().notNull().default(0),
    retryAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.syncId, table.externalId, table.variant),
    index()
      .on(table.syncId, table.id)
      .where(sql`status = 'pending'`),
  ],
);
export type ProviderImport = typeof providerImports.$inferSelect;

/** Providers limit the application as a whole, so one 429 holds back every user's requests. */
export const providerRateLimits = pgTable('provider_rate_limits', {
  provider: text().$type<CloudProviderName>().primaryKey(),
  resetAt: instant().notNull(),
});

/** The copy of a route in one provider account. It outlives a disconnect, so a later send still replaces it. */
export const routeDeliveries = pgTable(
  'route_deliveries',
  {
    routeId: text()
      .notNull()
      .references(() => routes.id, { onDelete: 'cascade' }),
    provider: text().$type<CloudProviderName>().notNull(),
    providerUserId: text().notNull(),
    remoteId: text(),
    routeUpdatedAt: instant(),
    /** The expiry of the lease that a send in progress holds. */
    lockedUntil: instant(),
  },
  (table) => [primaryKey({ columns: [table.routeId, table.provider, table.providerUserId] })],
);
