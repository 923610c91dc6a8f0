import { randomUUID } from 'node:crypto';
import { createGarminProvider } from '@bikeskilog/providers';
import type { StandInAccount } from './accounts';
import { summarizeActivity, type StandInActivity } from './activity';
import { deliverWebhook, getAccount, startBaseServer, type WebhookDelivery } from './baseServer';
import { CLIENT_OPTIONS } from './oauthRouter';

const ACTIVITY_TYPES = { ride: 'MOUNTAIN_BIKING', ski: 'RESORT_SKIING', snowboard: 'SNOWBOARDING_WS', run: 'RUNNING' };
const USER_PATH = '/partner-gateway/rest/user';
const COURSE_PATH = '/training-api/courses/v1/course';

function renderDetails(account: StandInAccount, activity: StandInActivity) {
  const { durationSec, distanceM, climbM, points } = summarizeActivity(activity);
  return {
    userId: account.id,
    summaryId: `${activity.id}-detail`,
    activityId: Number(activity.id),
    summary: {
      activityName: activity.title,
      activityType: ACTIVITY_TYPES[activity.sport],
      startTimeInSeconds: activity.startMs / 1000,
      startTimeOffsetInSeconds: 3600,
      durationInSeconds: durationSec,
      distanceInMeters: distanceM,
      totalElevationGainInMeters: climbM,
      deviceName: activity.sport === 'ride' ? 'Edge 540' : 'fenix 8',
      ...activity.overrides,
    },
    samples: points.map((point) => ({
      startTimeInSeconds: point.t,
      latitudeInDegree: point.lat,
      longitudeInDegree: point.lon,
      elevationInMeters: point.ele,
      bikeCadenceInRPM: point.cadence,
    })),
  };
}

function renderSummary(account: StandInAccount, activity: StandInActivity) {
  const { userId, activityId, summary } = renderDetails(account, activity);
  return { userId, summaryId: activity.id, activityId, ...summary };
}

function createWebhook(body: unknown, secret = CLIENT_OPTIONS.webhookSecret): WebhookDelivery {
  return { path: `/webhooks/garmin/${secret}`, body: JSON.stringify(body) };
}

export async function startGarminStandIn() {
  const { app, url, requireToken, revokeAccess, createRouteId, controls } = await startBaseServer('garmin', {
    authorizePath: '/oauth2Confirm',
    tokenPath: '/oauth/token',
    tokenBodyType: 'urlencoded',
    requiresPkce: true,
    tokenLifetimeSec: 86_400,
  });
  const callbackBodies = new Map<string, Buffer>();

  app.get(`${USER_PATH}/id`, requireToken(), (_req, res) => res.json({ userId: getAccount(res).id }));
  app.delete(`${USER_PATH}/registration`, requireToken(), revokeAccess);

  app.get(`${USER_PATH}/permissions`, requireToken(), (_req, res) => {
    res.json({ permissions: getAccount(res).deniedPermissions.includes('activities') ? [] : ['ACTIVITY_EXPORT'] });
  });

  app.get('/wellness-api/rest/backfill/activityDetails', requireToken('activities'), async (req, res) => {
    const account = getAccount(res);
    const activityDetails = account.activities
      .filter(({ startMs }) => startMs / 1000 >= Number(req.query.summaryStartTimeInSeconds))
      .map((activity) => renderDetails(account, activity));
    if (account.serverUrl) await deliverWebhook(account.serverUrl, createWebhook({ activityDetails }));
    res.sendStatus(202);
  });

  app.get('/callback', requireToken('activities'), (req, res) => {
    const token = String(req.query.token);
    if (!callbackBodies.has(token)) return res.sendStatus(410);
    res.send(callbackBodies.get(token));
    callbackBodies.delete(token);
  });

  app.post(COURSE_PATH, requireToken('routes'), (req, res) => {
    const courseId = createRouteId();
    getAccount(res).routes.set(String(courseId), { name: req.body.courseName, content: req.body });
    res.json({ courseId });
  });

  app.put(`${COURSE_PATH}/:id`, requireToken('routes'), (req, res) => {
    const { routes } = getAccount(res);
    if (!routes.has(req.params.id)) return res.sendStatus(404);
    routes.set(req.params.id, { name: req.body.courseName, content: req.body });
    res.sendStatus(204);
  });

  const urls = { authorizeUrl: `${url}/oauth2Confirm`, tokenUrl: `${url}/oauth/token`, apiUrl: url };
  return {
    ...controls,
    provider: createGarminProvider({ ...CLIENT_OPTIONS, ...urls, isBackfillEnabled: true }),
    createWebhook,
    renderSummary,
    renderDetails,
    renderNotification: (account: StandInAccount, activity: StandInActivity) => ({
      activityDetails: [renderDetails(account, activity)],
    }),

    /** A URL that serves `content` once, as a ping's or a file's `callbackURL` does. */
    createCallbackUrl(content: string | Uint8Array): string {
      const token = randomUUID();
      callbackBodies.set(token, Buffer.from(content));
      return `${url}/callback?token=${token}`;
    },
  };
}
