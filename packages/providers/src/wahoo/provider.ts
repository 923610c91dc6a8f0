import { z } from 'zod';
import { sanitizeFileName, writeRouteFit } from '@bikeskilog/core/export';
import { WebhookError } from '../errors';
import { createHttpClient } from '../http';
import { makeLenient, makeLenientArray, parseJson, remoteIdField, resourceIdSchema } from '../json';
import { createOAuthClient } from '../oauth';
import { upsertRoute } from '../routes';
import type { ActivityProvider, ClientCredentials, RouteUpload } from '../types';
import { isEqualSecret, MAX_NOTIFICATION_BYTES } from '../webhooks';
import { convertWorkout, createReference, summarySchema, workoutSchema, type WorkoutPayload } from './workouts';

export interface WahooOptions extends ClientCredentials {
  /** The `webhook_token` that each notification carries. */
  webhookSecret: string;
  apiUrl?: string;
  /** The origins that FIT files may be downloaded from. */
  downloadUrls?: string[];
}

const PAGE_SIZE = 100;
const BIKING_FAMILY_ID = '0';

/** A workout has no summary until it has results. */
const listedWorkoutSchema = workoutSchema.extend({ workout_summary: makeLenient(summarySchema) });
const pageSchema = z.object({
  workouts: makeLenientArray(listedWorkoutSchema),
  total: z.number(),
  per_page: z.number(),
});
const routeListSchema = makeLenientArray(z.object({ id: remoteIdField, deleted: makeLenient(z.boolean()) }));

const webhookTokenSchema = z.object({ webhook_token: z.string() }).transform((body) => body.webhook_token);
const notificationSchema = z.object({
  event_type: z.literal('workout_summary'),
  user: z.object({ id: remoteIdField }),
  workout_summary: summarySchema.extend({ workout: workoutSchema }),
});

/** Wahoo requires an ascent, so an unknown climb is sent as 0. */
function createRouteFields(route: RouteUpload): Record<string, string> {
  return {
    'route[file]': `data:application/vnd.fit;base64,${Buffer.from(writeRouteFit(route)).toString('base64')}`,
    'route[filename]': `${sanitizeFileName(route.name)}.fit`,
    'route[provider_updated_at]': route.updatedAt,
    'route[name]': route.name,
    'route[workout_type_family_id]': BIKING_FAMILY_ID,
    'route[start_lat]': String(route.points[0].lat),
    'route[start_lng]': String(route.points[0].lon),
    'route[distance]': String(route.distanceM),
    'route[ascent]': String(route.climbM ?? 0),
  };
}

export function createWahooProvider(options: WahooOptions): ActivityProvider {
  const { apiUrl = 'https://api.wahooligan.com', downloadUrls = ['https://cdn.wahooligan.com'] } = options;
  const downloadHttp = createHttpClient({ allowedUrls: downloadUrls });
  const http = createHttpClient({
    allowedUrls: [apiUrl],
    getRateLimitResetSec: (headers) => Number(headers.get('X-RateLimit-Reset')),
  });

  return {
    name: 'wahoo',
    // All users share 5,000 requests a day, and Wahoo redelivers webhooks.
    pollIntervalMs: 12 * 3_600_000,

    webhook: {
      maxBodyBytes: MAX_NOTIFICATION_BYTES,
      parseEvents({ body }) {
        if (!isEqualSecret(parseJson(webhookTokenSchema, body), options.webhookSecret))
          throw new WebhookError('forged');
        const notification = parseJson(notificationSchema, body);
        if (!notification) return [];
        const { workout, ...summary } = notification.workout_summary;
        const reference = createReference({ workout, summary });
        return [{ kind: 'activity', providerUserId: notification.user.id, reference }];
      },
    },

    ...createOAuthClient(http, {
      ...options,
      authorizeUrl: `${apiUrl}/oauth/authorize`,
      tokenUrl: `${apiUrl}/oauth/token`,
      scope: 'user_read workouts_read offline_data routes_read routes_write',
      profileUrl: `${apiUrl}/v1/user`,
      userIdSchema: resourceIdSchema,
    }),

    revokeAccess: (session) => http.sendRequest({ method: 'DELETE', url: `${apiUrl}/v1/permissions`, session }),

    /** The API has no date filter. It lists the newest first, so paging stops at the first workout before `sinceMs`. */
    async listActivities(session, { sinceMs, pageNumber }) {
      const query = { page: pageNumber, per_page: PAGE_SIZE };
      const page = await http.requestJson(pageSchema, { url: `${apiUrl}/v1/workouts`, query, session });
      const recentWorkouts = page.workouts.filter(({ starts }) => Date.parse(starts) >= (sinceMs ?? 0));
      return {
        references: recentWorkouts.flatMap(({ workout_summary: summary, ...workout }) =>
          summary ? [createReference({ workout, summary })] : [],
        ),
        hasNextPage: recentWorkouts.length === page.workouts.length && pageNumber * page.per_page < page.total,
      };
    },

    async fetchActivity(_session, reference) {
      const payload = reference.payload as WorkoutPayload;
      const activity = convertWorkout(payload);
      if (!activity) return { kind: 'otherSport' };
      const file = payload.summary.file && (await downloadHttp.downloadFile({ url: payload.summary.file.url }));
      return { kind: 'activity', activity: { ...activity, file } };
    },

    async sendRoute(session, route, delivery) {
      const url = `${apiUrl}/v1/routes`;
      const fields = createRouteFields(route);
      const matches = await http.requestJson(routeListSchema, { url, query: { external_id: route.id }, session });
      const remoteId = matches.find((match) => !match.deleted)?.id ?? null;
      await upsertRoute(
        { ...delivery, remoteId },
        {
          createRoute() {
            const body = new URLSearchParams({ ...fields, 'route[external_id]': route.id });
            return http.requestJson(resourceIdSchema, { method: 'POST', url, body, session });
          },
          replaceRoute(id) {
            const body = new URLSearchParams(fields);
            return http.sendRequest({ method: 'PUT', url: `${url}/${encodeURIComponent(id)}`, body, session });
          },
        },
      );
    },
  };
}
