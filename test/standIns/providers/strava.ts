import { createStravaProvider } from '@bikeskilog/providers';
import type { StandInAccount } from './accounts';
import { summarizeActivity, type StandInActivity } from './activity';
import { getAccount, getPage, startBaseServer, type WebhookDelivery } from './baseServer';
import { CLIENT_OPTIONS } from './oauthRouter';

const SPORT_TYPES = { ride: 'MountainBikeRide', ski: 'AlpineSki', snowboard: 'Snowboard', run: 'Run' };
const SUBSCRIPTION_ID = 12;
const MAX_PAGE_SIZE = 200;
const BASIC_AUTHORIZATION = `Basic ${btoa(`${CLIENT_OPTIONS.clientId}:${CLIENT_OPTIONS.clientSecret}`)}`;

const renderError = (resource: string) => ({ message: 'Bad Request', errors: [{ resource, code: 'invalid' }] });

function renderSummary(activity: StandInActivity) {
  const { startAt, durationSec, distanceM, climbM } = summarizeActivity(activity);
  return {
    id: Number(activity.id),
    name: activity.title,
    sport_type: SPORT_TYPES[activity.sport],
    start_date: startAt,
    start_date_local: new Date(activity.startMs + 3_600_000).toISOString(),
    distance: distanceM,
    moving_time: durationSec,
    elapsed_time: durationSec,
    total_elevation_gain: climbM,
    trainer: false,
    ...activity.overrides,
  };
}

export async function startStravaStandIn() {
  const { app, url, requireToken, revokeAccess, controls } = await startBaseServer('strava', {
    authorizePath: '/oauth/authorize',
    tokenPath: '/oauth/token',
    tokenBodyType: 'urlencoded',
    requiredScopes: ['activity:read_all'],
    reportsScope: true,
    tokenLifetimeSec: 21_600,
    describeUser: ({ id }) => ({ athlete: { id: Number(id) } }),
    errorBodies: { invalidClient: renderError('Application'), invalidGrant: renderError('RefreshToken') },
  });

  app.post('/oauth/revoke', (req, res, next) => {
    if (req.get('Authorization') !== BASIC_AUTHORIZATION) return res.status(401).json(renderError('Application'));
    revokeAccess(req, res, next);
  });

  app.get('/api/v3/athlete/activities', requireToken('activities'), (req, res) => {
    const activities = getAccount(res).activities.filter(
      ({ startMs }) => startMs / 1000 > Number(req.query.after ?? 0),
    );
    const pageSize = Math.min(Number(req.query.per_page ?? 30), MAX_PAGE_SIZE);
    res.json(getPage(activities, Number(req.query.page ?? 1), pageSize).map(renderSummary));
  });

  app.get('/api/v3/activities/:id', requireToken('activities'), (req, res) => {
    const activity = getAccount(res).activities.find(({ id }) => id === req.params.id);
    if (!activity) return res.status(404).json(renderError('Activity'));
    res.json(renderSummary(activity));
  });

  app.get('/api/v3/activities/:id/streams', requireToken('activities'), (req, res) => {
    const points = getAccount(res)
      .activities.find(({ id }) => id === req.params.id)
      ?.getTrack()?.points;
    if (!points) return res.status(404).json(renderError('Activity'));
    res.json({
      time: { data: points.map(({ t }) => t - points[0].t) },
      latlng: { data: points.map(({ lat, lon }) => [lat, lon]) },
      altitude: { data: points.map(({ ele }) => ele) },
    });
  });

  const urls = { oauthUrl: `${url}/oauth`, apiUrl: `${url}/api/v3` };
  return {
    ...controls,
    provider: createStravaProvider({ ...CLIENT_OPTIONS, ...urls, subscriptionId: String(SUBSCRIPTION_ID) }),

    createWebhook: (body: unknown, secret = CLIENT_OPTIONS.webhookSecret): WebhookDelivery => ({
      path: `/webhooks/strava/${secret}`,
      body: JSON.stringify(body),
    }),

    renderNotification: (account: StandInAccount, activity: StandInActivity) => ({
      object_type: 'activity',
      object_id: Number(activity.id),
      aspect_type: 'create',
      owner_id: Number(account.id),
      subscription_id: SUBSCRIPTION_ID,
      updates: {},
    }),
  };
}
