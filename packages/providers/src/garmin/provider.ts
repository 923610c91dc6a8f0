import { z } from 'zod';
import { DAY_MS } from '@bikeskilog/core/api';
import { ignoreErrors, ProviderError } from '../errors';
import { createHttpClient, createJsonBody } from '../http';
import { remoteIdField } from '../json';
import { createOAuthClient } from '../oauth';
import { upsertRoute } from '../routes';
import type { ActivityProvider, ClientCredentials, ProviderSession, RouteUpload } from '../types';
import { convertSummary } from './activities';
import { parseNotification, pingResponseSchema, type GarminReference } from './notifications';

export interface GarminOptions extends ClientCredentials {
  /** The last segment of the webhook's path. */
  webhookSecret: string;
  /** Requests the last 30 days when a user connects. Only Garmin's Enterprise tier allows it. */
  isBackfillEnabled?: boolean;
  authorizeUrl?: string;
  tokenUrl?: string;
  apiUrl?: string;
  userApiUrl?: string;
}

const MAX_NOTIFICATION_BYTES = 100 * 1024 * 1024;
const BACKFILL_WINDOW_SEC = 30 * 86_400;

const permissionsSchema = z.union([
  z.array(z.string()),
  z.object({ permissions: z.array(z.string()) }).transform((reply) => reply.permissions),
]);
const courseIdSchema = z.object({ courseId: remoteIdField }).transform((reply) => reply.courseId);

/** Garmin requires both elevation totals, so an unknown climb is sent as 0. */
function createCourse({ name, distanceM, climbM, points }: RouteUpload): object {
  const elevations = points.flatMap(({ ele }) => ele ?? []);
  const netClimbM = (elevations.at(-1) ?? 0) - (elevations.at(0) ?? 0);
  return {
    courseName: name,
    distance: distanceM,
    elevationGain: climbM ?? 0,
    elevationLoss: Math.max(0, (climbM ?? 0) - netClimbM),
    activityType: 'MOUNTAIN_BIKING',
    coordinateSystem: 'WGS84',
    geoPoints: points.map(({ lat, lon, ele }) => ({ latitude: lat, longitude: lon, elevation: ele ?? undefined })),
  };
}

export function createGarminProvider(options: GarminOptions): ActivityProvider {
  const {
    authorizeUrl = 'https://connect.garmin.com/oauth2Confirm',
    tokenUrl = 'https://diauth.garmin.com/di-oauth2-service/oauth/token',
    apiUrl = 'https://apis.garmin.com',
    userApiUrl = `${apiUrl}/partner-gateway/rest/user`,
  } = options;
  const http = createHttpClient({ allowedUrls: [tokenUrl, apiUrl, userApiUrl] });

  /** Garmin refuses a repeated window (409) and a user who did not share history (403, 412). Neither is a failure. */
  async function requestBackfill(session: ProviderSession): Promise<void> {
    const endSec = Math.floor(Date.now() / 1000);
    const query = { summaryStartTimeInSeconds: endSec - BACKFILL_WINDOW_SEC, summaryEndTimeInSeconds: endSec };
    const url = `${apiUrl}/wellness-api/rest/backfill/activityDetails`;
    await ignoreErrors(['rejected', 'forbidden'], http.sendRequest({ url, query, session }));
  }

  return {
    name: 'garmin',
    // Each poll refreshes the tokens, which otherwise expire after about 90 idle days.
    pollIntervalMs: 7 * DAY_MS,
    webhook: {
      pathSecret: options.webhookSecret,
      maxBodyBytes: MAX_NOTIFICATION_BYTES,
      parseEvents: parseNotification,
    },

    ...createOAuthClient(http, {
      ...options,
      authorizeUrl,
      tokenUrl,
      usesPkce: true,
      profileUrl: `${userApiUrl}/id`,
      userIdSchema: z.object({ userId: remoteIdField }).transform((reply) => reply.userId),
    }),

    revokeAccess: (session) => http.sendRequest({ method: 'DELETE', url: `${userApiUrl}/registration`, session }),

    /** Garmin forbids unprompted pulls of activities, so a poll only checks the permission. */
    async listActivities(session, { isFirstSync }) {
      const permissions = await http.requestJson(permissionsSchema, { url: `${userApiUrl}/permissions`, session });
      if (!permissions.includes('ACTIVITY_EXPORT')) {
        throw new ProviderError('forbidden', 'The ACTIVITY_EXPORT permission is missing');
      }
      if (isFirstSync && options.isBackfillEnabled) await requestBackfill(session);
      return { references: [], hasNextPage: false };
    },

    async fetchActivity(session, reference) {
      const { externalId, variant, payload } = reference as GarminReference;
      switch (variant) {
        case 'summary':
        case 'details':
          return convertSummary(payload.summary, payload.samples);
        case 'ping':
          return {
            kind: 'references',
            references: await http.requestJson(pingResponseSchema, { ...payload, session }),
          };
        case 'fileLink': {
          // The link works once, so the bytes are queued before anything parses them.
          const base64 = (await http.downloadFile({ ...payload, session })).toString('base64');
          return { kind: 'references', references: [{ externalId, variant: 'file', payload: { base64 } }] };
        }
        case 'file':
          return { kind: 'activity', activity: { file: Buffer.from(payload.base64, 'base64') } };
      }
    },

    sendRoute(session, route, delivery) {
      const url = `${apiUrl}/training-api/courses/v1/course`;
      const body = createJsonBody(createCourse(route));
      return upsertRoute(delivery, {
        createRoute: () => http.requestJson(courseIdSchema, { method: 'POST', url, body, session }),
        replaceRoute: (id) =>
          http.sendRequest({ method: 'PUT', url: `${url}/${encodeURIComponent(id)}`, body, session }),
      });
    },
  };
}
