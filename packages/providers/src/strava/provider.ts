import { z } from 'zod';
import { ignoreErrors, ProviderError } from '../errors';
import { createHttpClient } from '../http';
import { makeLenientArray, resourceIdSchema } from '../json';
import { createOAuthClient } from '../oauth';
import type { ActivityProvider, ClientCredentials } from '../types';
import { convertStreams, convertSummary, STREAM_KEYS, streamsSchema, summarySchema, type Summary } from './activities';
import { getRateLimitResetSec } from './rateLimit';
import { CREATED_VARIANT, createStravaWebhook, type StravaWebhookOptions } from './webhook';

export interface StravaOptions extends ClientCredentials, StravaWebhookOptions {
  oauthUrl?: string;
  apiUrl?: string;
}

const PAGE_SIZE = 200;

const pageSchema = makeLenientArray(summarySchema);

export function createStravaProvider(options: StravaOptions): ActivityProvider {
  const { oauthUrl = 'https://www.strava.com/oauth', apiUrl = 'https://www.strava.com/api/v3' } = options;
  const http = createHttpClient({ allowedUrls: [oauthUrl, apiUrl], getRateLimitResetSec });
  const oauth = createOAuthClient(http, {
    ...options,
    authorizeUrl: `${oauthUrl}/authorize`,
    tokenUrl: `${oauthUrl}/token`,
    scope: 'activity:read,activity:read_all',
    userIdSchema: z.object({ athlete: resourceIdSchema }).transform((reply) => reply.athlete),
  });

  return {
    name: 'strava',
    // All athletes share 1,000 reads a day.
    pollIntervalMs: 24 * 3_600_000,
    webhook: createStravaWebhook(options),
    ...oauth,

    async exchangeCode(response) {
      if (response.scope !== undefined && !response.scope.includes('activity:read')) {
        throw new ProviderError('forbidden', 'The granted scope lacks activity:read');
      }
      return oauth.exchangeCode(response);
    },

    async revokeAccess(session) {
      const credentials = Buffer.from(`${options.clientId}:${options.clientSecret}`).toString('base64');
      await http.sendRequest({
        method: 'POST',
        url: `${oauthUrl}/revoke`,
        headers: { Authorization: `Basic ${credentials}` },
        body: new URLSearchParams({ token: await session.getAccessToken() }),
      });
    },

    async listActivities(session, { sinceMs, pageNumber }) {
      const after = sinceMs === null ? undefined : Math.floor(sinceMs / 1000);
      const query = { after, page: pageNumber, per_page: PAGE_SIZE };
      const summaries = await http.requestJson(pageSchema, { url: `${apiUrl}/athlete/activities`, query, session });
      return {
        references: summaries.map((summary) => ({
          externalId: summary.id,
          variant: CREATED_VARIANT,
          payload: summary,
        })),
        hasNextPage: summaries.length > 0,
      };
    },

    /** A reference from a poll carries its summary, which saves a request. One from a webhook does not. */
    async fetchActivity(session, { externalId, payload }) {
      const url = `${apiUrl}/activities/${encodeURIComponent(externalId)}`;
      const summary =
        (payload as Summary | undefined) ??
        (await ignoreErrors(['notFound'], http.requestJson(summarySchema, { url, session })));
      if (!summary) return { kind: 'references', references: [] };
      const activity = convertSummary(summary);
      if (!activity) return { kind: 'otherSport' };

      const request = { url: `${url}/streams`, query: { keys: STREAM_KEYS, key_by_type: 'true' }, session };
      const streams = await ignoreErrors(['notFound'], http.requestJson(streamsSchema, request));
      const points = streams ? convertStreams(streams, summary.start_date) : [];
      return { kind: 'activity', activity: { ...activity, points } };
    },
  };
}
