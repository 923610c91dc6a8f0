import { z } from 'zod';

export const providerField = z.enum(['garmin', 'wahoo', 'karoo', 'rwgps', 'strava', 'health']);
export type ProviderName = z.infer<typeof providerField>;

export const connectionRecord = z.object({
  id: z.string(),
  provider: providerField,
  state: z.enum(['off', 'connected', 'error']),
  lastSyncAt: z.string().nullable(),
});
export type Connection = z.infer<typeof connectionRecord>;
