import { z } from 'zod';
import { DAY_MS } from './fields';

/** The providers that the server signs in to with OAuth. Apple Health is read on the phone. */
export const CLOUD_PROVIDERS = ['garmin', 'wahoo', 'karoo', 'rwgps', 'strava'] as const;
/** The providers whose API accepts a route. */
export const ROUTE_PROVIDERS = ['garmin', 'wahoo', 'karoo', 'rwgps'] as const;
/** The provider that offers "Import full history". */
export const FULL_HISTORY_PROVIDER = 'karoo';

export const providerField = z.enum([...CLOUD_PROVIDERS, 'health']);
export const cloudProviderField = z.enum(CLOUD_PROVIDERS);
export type ProviderName = z.infer<typeof providerField>;
export type CloudProviderName = z.infer<typeof cloudProviderField>;
export type RouteProviderName = (typeof ROUTE_PROVIDERS)[number];

/** An activity that started more than this long before its provider was connected is history. */
export const HISTORY_THRESHOLD_MS = 30 * DAY_MS;

const importStatusRecord = z.object({
  /** True while the server has work in progress, so the phone reads the feed more often. */
  isSyncing: z.boolean(),
  /** Set while the provider's rate limit holds the sync back. */
  rateLimitedUntil: z.string().nullable(),
  /** Activities of other sports. */
  skippedCount: z.number(),
  /** Activities that could not be downloaded or read. */
  failedCount: z.number(),
  /** Null until the full history is requested. `totalCount` still grows during the `listing` phase. */
  history: z
    .object({ phase: z.enum(['listing', 'importing', 'complete']), totalCount: z.number(), processedCount: z.number() })
    .nullable(),
});
export type ImportStatus = z.infer<typeof importStatusRecord>;

export const connectionRecord = z.object({
  id: z.string(),
  provider: providerField,
  state: z.enum(['off', 'connected', 'error']),
  lastSyncAt: z.string().nullable(),
  /** Why a cloud provider's `state` is `error`. A retry can fix `unavailable`; the others need a new sign-in. */
  errorKind: z.enum(['unavailable', 'revoked', 'forbidden']).nullish(),
  /** Only a connected cloud provider has one. */
  importStatus: importStatusRecord.nullish(),
});
export type Connection = z.infer<typeof connectionRecord>;
export type ConnectionErrorKind = NonNullable<Connection['errorKind']>;

export const configuredProvidersReply = z.object({ providers: z.array(cloudProviderField) });

export const authorizationInput = z.strictObject({ returnUrl: z.url().max(500) });
export const authorizationReply = z.object({ authorizationUrl: z.string() });

/** The parameters that a provider's sign-in returns to the app with. */
export const connectionInput = z.object({
  provider: cloudProviderField,
  state: z.string().min(1).max(200),
  code: z.string().min(1).max(2000),
  scope: z.string().max(500).optional(),
});
export type ConnectionInput = z.infer<typeof connectionInput>;

export const disconnectQuery = z.object({ activities: z.enum(['keep', 'remove']).default('keep') });

export const sendRouteInput = z.strictObject({
  provider: z.enum(ROUTE_PROVIDERS, 'Choose Garmin, Wahoo, Karoo or Ride with GPS'),
});
