import { z } from 'zod';
import {
  createGarminProvider,
  createKarooProvider,
  createRideWithGpsProvider,
  createStravaProvider,
  createWahooProvider,
  type ActivityProvider,
} from '@bikeskilog/providers';
import { readSettings } from '../settings';

const PREFIXES = ['GARMIN', 'WAHOO', 'KAROO', 'RWGPS', 'STRAVA'] as const;
type Prefix = (typeof PREFIXES)[number];

const textSetting = z.string().trim().optional();
const urlField = z
  .url({ protocol: /^https$/, error: 'set it to an https URL' })
  .transform((url) => url.replace(/\/$/, ''));
/** A secret that the operator chooses. It alone authenticates the webhook, and it may be part of a URL path. */
const chosenSecretSetting = z
  .string()
  .regex(/^[\w-]{32,}$/, 'use at least 32 random letters and digits')
  .optional();

const providerFields = z.object({
  GARMIN_CLIENT_ID: textSetting,
  GARMIN_CLIENT_SECRET: textSetting,
  GARMIN_WEBHOOK_SECRET: chosenSecretSetting,
  GARMIN_BACKFILL: z.stringbool('set it to true or false').default(false),
  GARMIN_USER_API_URL: urlField.optional(),
  WAHOO_CLIENT_ID: textSetting,
  WAHOO_CLIENT_SECRET: textSetting,
  WAHOO_WEBHOOK_SECRET: chosenSecretSetting,
  WAHOO_DOWNLOAD_ORIGINS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(urlField))
    .optional(),
  KAROO_CLIENT_ID: textSetting,
  KAROO_CLIENT_SECRET: textSetting,
  KAROO_WEBHOOK_SECRET: textSetting,
  RWGPS_CLIENT_ID: textSetting,
  RWGPS_CLIENT_SECRET: textSetting,
  RWGPS_WEBHOOK_SECRET: textSetting,
  STRAVA_CLIENT_ID: textSetting,
  STRAVA_CLIENT_SECRET: textSetting,
  STRAVA_WEBHOOK_SECRET: chosenSecretSetting,
  STRAVA_SUBSCRIPTION_ID: z.string().regex(/^\d+$/, 'set it to the numeric id of the push subscription').optional(),
  STRAVA_API_URL: urlField.optional(),
});

const getRequiredNames = (prefix: Prefix) =>
  [`${prefix}_CLIENT_ID`, `${prefix}_CLIENT_SECRET`, `${prefix}_WEBHOOK_SECRET`] as const;

export const providerSettings = providerFields.superRefine((settings, context) => {
  for (const names of PREFIXES.map(getRequiredNames)) {
    const presentName = names.find((name) => settings[name]);
    if (!presentName) continue;
    for (const missingName of names.filter((name) => !settings[name])) {
      context.addIssue({ code: 'custom', path: [missingName], message: `required when ${presentName} is set` });
    }
  }
});

/** Creates a client for each provider whose credentials are in `env`. Throws `SettingsError` for a partial set. */
export function createConfiguredProviders(env: NodeJS.ProcessEnv): ActivityProvider[] {
  const settings = readSettings(providerSettings, env);
  const [garmin, wahoo, karoo, rwgps, strava] = PREFIXES.map((prefix) => {
    const [clientId, clientSecret, webhookSecret] = getRequiredNames(prefix).map((name) => settings[name]);
    return clientId && clientSecret && webhookSecret ? { clientId, clientSecret, webhookSecret } : null;
  });
  return [
    garmin &&
      createGarminProvider({
        ...garmin,
        isBackfillEnabled: settings.GARMIN_BACKFILL,
        userApiUrl: settings.GARMIN_USER_API_URL,
      }),
    wahoo && createWahooProvider({ ...wahoo, downloadUrls: settings.WAHOO_DOWNLOAD_ORIGINS }),
    karoo && createKarooProvider(karoo),
    rwgps && createRideWithGpsProvider(rwgps),
    strava &&
      createStravaProvider({
        ...strava,
        subscriptionId: settings.STRAVA_SUBSCRIPTION_ID,
        apiUrl: settings.STRAVA_API_URL,
      }),
  ].filter((provider) => provider !== null);
}
