import { z } from 'zod';
import { createHttpClient } from '../http';
import { makeLenientArray, remoteIdField, resourceIdSchema } from '../json';
import { createOAuthClient } from '../oauth';
import { createGpxForm, upsertRoute } from '../routes';
import type { ActivityProvider, ActivityReference, ClientCredentials } from '../types';
import { MAX_NOTIFICATION_BYTES, parseWebhookBody, verifySignature } from '../webhooks';

export interface KarooOptions extends ClientCredentials {
  /** The HMAC key of webhook signatures. */
  webhookSecret: string;
  oauthUrl?: string;
  apiUrl?: string;
}

const PAGE_SIZE = 100;

const pageSchema = z.object({ totalPages: z.number().optional(), data: makeLenientArray(resourceIdSchema).nullish() });
const notificationSchema = z.object({ activityId: remoteIdField, userId: remoteIdField });

const createReference = (externalId: string): ActivityReference => ({ externalId, variant: 'file' });

export function createKarooProvider(options: KarooOptions): ActivityProvider {
  const { oauthUrl = 'https://api.hammerhead.io/v1/auth/oauth', apiUrl = 'https://api.hammerhead.io/v1/api' } = options;
  const http = createHttpClient({ allowedUrls: [oauthUrl, apiUrl] });

  return {
    name: 'karoo',
    // Hammerhead never redelivers a webhook.
    pollIntervalMs: 3_600_000,

    webhook: {
      maxBodyBytes: MAX_NOTIFICATION_BYTES,
      parseEvents({ headers, body }) {
        verifySignature(headers['x-hmac-signature'], body, options.webhookSecret);
        const { activityId, userId } = parseWebhookBody(notificationSchema, body);
        return [{ kind: 'activity', providerUserId: userId, reference: createReference(activityId) }];
      },
    },

    ...createOAuthClient(http, {
      ...options,
      authorizeUrl: `${oauthUrl}/authorize`,
      tokenUrl: `${oauthUrl}/token`,
      scope: 'activity:read route:write',
      userIdSchema: z.object({ user_id: remoteIdField }).transform((reply) => reply.user_id),
    }),

    async revokeAccess(session) {
      const token = await session.getAccessToken();
      const body = new URLSearchParams({ client_id: options.clientId, client_secret: options.clientSecret, token });
      await http.sendRequest({ method: 'POST', url: `${oauthUrl}/deauthorize`, body });
    },

    async listActivities(session, { sinceMs, pageNumber }) {
      const startDate = sinceMs === null ? undefined : new Date(sinceMs).toISOString().slice(0, 10);
      const query = { page: pageNumber, perPage: PAGE_SIZE, startDate };
      const page = await http.requestJson(pageSchema, { url: `${apiUrl}/activities`, query, session });
      const references = (page.data ?? []).map(createReference);
      return { references, hasNextPage: references.length > 0 && pageNumber < (page.totalPages ?? Infinity) };
    },

    /** Every Karoo activity type is a ride. The API states no units, so all numbers come from the file. */
    async fetchActivity(session, { externalId }) {
      const url = `${apiUrl}/activities/${encodeURIComponent(externalId)}/file`;
      return { kind: 'activity', activity: { sport: 'ride', file: await http.downloadFile({ url, session }) } };
    },

    sendRoute(session, route, delivery) {
      const request = { body: createGpxForm(route), session };
      return upsertRoute(delivery, {
        createRoute: () =>
          http.requestJson(resourceIdSchema, { ...request, method: 'POST', url: `${apiUrl}/routes/file` }),
        replaceRoute: (id) =>
          http.sendRequest({ ...request, method: 'PUT', url: `${apiUrl}/routes/${encodeURIComponent(id)}/file` }),
      });
    },
  };
}
