import { z } from 'zod';
import { ignoreErrors } from '../errors';
import { createHttpClient, createJsonBody } from '../http';
import { makeLenientArray, remoteIdField } from '../json';
import { createOAuthClient } from '../oauth';
import type { ActivityProvider, ClientCredentials } from '../types';
import { MAX_NOTIFICATION_BYTES, parseWebhookBody, verifySignature } from '../webhooks';
import { createRouteSender } from './routes';
import { convertTrip, tripSchema } from './trips';

export interface RideWithGpsOptions extends ClientCredentials {
  /** The HMAC key of webhook signatures. */
  webhookSecret: string;
  oauthUrl?: string;
  apiUrl?: string;
}

/** The other actions are deletions and pins. */
const tripChangeSchema = z.object({
  item_type: z.literal('trip'),
  action: z.enum(['created', 'updated']),
  item_id: remoteIdField,
  item_user_id: remoteIdField,
  datetime: z.iso.datetime({ offset: true }).catch(''),
});
const syncSchema = z.object({ items: makeLenientArray(tripChangeSchema) });
const tripReplySchema = z.object({ trip: tripSchema });
const notificationSchema = z.object({
  notifications: makeLenientArray(z.object({ user_id: remoteIdField, item_type: z.literal('trip') })),
});

export function createRideWithGpsProvider(options: RideWithGpsOptions): ActivityProvider {
  const { oauthUrl = 'https://ridewithgps.com/oauth', apiUrl = 'https://ridewithgps.com/api/v1' } = options;
  const http = createHttpClient({ allowedUrls: [oauthUrl, apiUrl] });

  return {
    name: 'rwgps',
    // Ride with GPS never redelivers a webhook.
    pollIntervalMs: 3_600_000,

    webhook: {
      maxBodyBytes: MAX_NOTIFICATION_BYTES,
      parseEvents({ headers, body }) {
        verifySignature(headers['x-rwgps-signature'], body, options.webhookSecret);
        const { notifications } = parseWebhookBody(notificationSchema, body);
        return notifications.map((notification) => ({ kind: 'poll', providerUserId: notification.user_id }));
      },
    },

    ...createOAuthClient(http, {
      ...options,
      authorizeUrl: `${oauthUrl}/authorize`,
      tokenUrl: `${oauthUrl}/token.json`,
      usesJsonBody: true,
      userIdSchema: z.object({ user_id: remoteIdField }).transform((reply) => reply.user_id),
    }),

    async revokeAccess(session) {
      const token = await session.getAccessToken();
      const body = createJsonBody({ client_id: options.clientId, client_secret: options.clientSecret, token });
      await http.sendRequest({ method: 'POST', url: `${oauthUrl}/revoke.json`, body });
    },

    /** Each change is its own variant, so a trip whose sport is corrected later is fetched again. */
    async listActivities(session, { sinceMs }) {
      const query = { since: new Date(sinceMs ?? 0).toISOString(), assets: 'trips' };
      const { items } = await http.requestJson(syncSchema, { url: `${apiUrl}/sync.json`, query, session });
      const references = items
        .filter((item) => item.item_user_id === session.providerUserId)
        .map((item) => ({ externalId: item.item_id, variant: `${item.action} ${item.datetime}` }));
      return { references, hasNextPage: false };
    },

    async fetchActivity(session, { externalId }) {
      const url = `${apiUrl}/trips/${encodeURIComponent(externalId)}.json`;
      const reply = await ignoreErrors(['notFound'], http.requestJson(tripReplySchema, { url, session }));
      return reply ? convertTrip(reply.trip) : { kind: 'references', references: [] };
    },

    sendRoute: createRouteSender(http, apiUrl),
  };
}
