import { createRideWithGpsProvider } from '@bikeskilog/providers';
import type { StandInAccount } from './accounts';
import { summarizeActivity, type StandInActivity } from './activity';
import { getAccount, signBody, startBaseServer, type WebhookDelivery } from './baseServer';
import { CLIENT_OPTIONS } from './oauthRouter';

const ACTIVITY_TYPES = {
  ride: 'cycling:mountain',
  ski: 'snow:alpine_skiing',
  snowboard: 'snow:snowboarding',
  run: 'running:road',
};

function renderTrip(activity: StandInActivity) {
  const { durationSec, distanceM, climbM, points } = summarizeActivity(activity);
  return {
    id: Number(activity.id),
    name: activity.title,
    departed_at: new Date(activity.startMs + 3_600_000).toISOString().replace('Z', '+01:00'),
    activity_type: ACTIVITY_TYPES[activity.sport],
    is_stationary: false,
    distance: distanceM,
    duration: durationSec,
    moving_time: durationSec,
    elevation_gain: climbM,
    gear: null,
    track_points: points.map(({ t, lat, lon, ele, cadence }) => ({ t, x: lon, y: lat, e: ele, c: cadence })),
    ...activity.overrides,
  };
}

function renderChange(account: StandInAccount, activity: StandInActivity) {
  const datetime = new Date(activity.startMs).toISOString();
  return {
    item_type: 'trip',
    item_id: Number(activity.id),
    item_user_id: Number(account.id),
    action: 'created',
    datetime,
  };
}

export async function startRideWithGpsStandIn() {
  const { app, url, requireToken, requireClientCredentials, revokeAccess, createRouteId, controls } =
    await startBaseServer('rwgps', {
      authorizePath: '/oauth/authorize',
      tokenPath: '/oauth/token.json',
      tokenBodyType: 'json',
      tokenLifetimeSec: null,
      describeUser: ({ id }) => ({ user_id: Number(id) }),
    });

  app.post('/oauth/revoke.json', requireClientCredentials, revokeAccess);

  app.get('/api/v1/sync.json', requireToken('activities'), (req, res) => {
    const account = getAccount(res);
    const activities = account.activities.filter(({ startMs }) => startMs >= Date.parse(String(req.query.since)));
    const items = activities.map((activity) => renderChange(account, activity));
    res.json({ items, meta: { rwgps_datetime: new Date().toISOString() } });
  });

  app.get('/api/v1/trips/:id.json', requireToken('activities'), (req, res) => {
    const activity = getAccount(res).activities.find(({ id }) => id === req.params.id);
    if (!activity) return res.status(404).json({ error: 'Not found' });
    res.json({ trip: renderTrip(activity) });
  });

  // A route has the id of the task that created it.
  app.post('/api/v1/routes.json', requireToken('routes'), (req, res) => {
    if (!req.file) return res.sendStatus(422);
    const id = createRouteId();
    getAccount(res).routes.set(String(id), { name: req.body.name, content: req.file.buffer.toString() });
    res.status(202).json({ task: { id, status: 'pending', items: [], errors: [] } });
  });

  app.get('/api/v1/tasks/:id.json', requireToken('routes'), (req, res) => {
    const id = Number(req.params.id);
    res.json({ task: { id, status: 'completed', items: [{ item_type: 'route', item_id: id }], errors: [] } });
  });

  app.get('/api/v1/routes/:id.json', requireToken('routes'), (req, res) => {
    const route = getAccount(res).routes.get(req.params.id);
    if (!route) return res.sendStatus(404);
    res.json({ route: { id: Number(req.params.id), name: route.name } });
  });

  app.delete('/api/v1/routes/:id.json', requireToken('routes'), (req, res) => {
    res.sendStatus(getAccount(res).routes.delete(req.params.id) ? 204 : 404);
  });

  return {
    ...controls,
    provider: createRideWithGpsProvider({ ...CLIENT_OPTIONS, oauthUrl: `${url}/oauth`, apiUrl: `${url}/api/v1` }),

    createWebhook(content: unknown, secret?: string): WebhookDelivery {
      const body = JSON.stringify(content);
      return { path: '/webhooks/rwgps', headers: { 'x-rwgps-signature': signBody(body, secret) }, body };
    },

    renderNotification: (account: StandInAccount, activity: StandInActivity) => ({
      notifications: [{ user_id: Number(account.id), ...renderChange(account, activity) }],
    }),
  };
}
