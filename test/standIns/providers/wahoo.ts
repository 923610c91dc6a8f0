import type { Request, Response } from 'express';
import { createWahooProvider } from '@bikeskilog/providers';
import type { StandInAccount } from './accounts';
import { summarizeActivity, type StandInActivity } from './activity';
import { getAccount, getPage, startBaseServer, type WebhookDelivery } from './baseServer';
import { CLIENT_OPTIONS, type RequestFields } from './oauthRouter';

const WORKOUT_TYPE_IDS = { ride: 13, ski: 29, snowboard: 27, run: 1 };
const REQUIRED_ROUTE_FIELDS = [
  'file',
  'external_id',
  'provider_updated_at',
  'name',
  'workout_type_family_id',
  'start_lat',
  'start_lng',
  'distance',
  'ascent',
];

function saveRoute(id: string, req: Request, res: Response) {
  const { routes } = getAccount(res);
  const content = { ...(routes.get(id)?.content as RequestFields), ...req.body };
  if (!REQUIRED_ROUTE_FIELDS.every((field) => content[`route[${field}]`])) return res.sendStatus(422);
  routes.set(id, { name: content['route[name]'], content });
  res.json({ id: Number(id) });
}

export async function startWahooStandIn() {
  const { app, url, requireToken, revokeAccess, createRouteId, controls } = await startBaseServer('wahoo', {
    authorizePath: '/oauth/authorize',
    tokenPath: '/oauth/token',
    tokenBodyType: 'urlencoded',
    requiredScopes: ['user_read', 'workouts_read', 'offline_data', 'routes_read', 'routes_write'],
    tokenLifetimeSec: 7200,
  });

  function renderWorkout(account: StandInAccount, activity: StandInActivity) {
    const { startAt, durationSec, distanceM, climbM, points } = summarizeActivity(activity);
    return {
      id: Number(activity.id),
      name: activity.title,
      starts: startAt,
      workout_type_id: WORKOUT_TYPE_IDS[activity.sport],
      workout_summary: {
        id: 88,
        distance_accum: distanceM.toFixed(2),
        ascent_accum: climbM.toFixed(2),
        duration_active_accum: durationSec.toFixed(2),
        duration_total_accum: durationSec.toFixed(2),
        time_zone: 'Etc/GMT-1',
        file: { url: points.length > 0 ? `${url}/files/${account.id}/${activity.id}` : null },
      },
      ...activity.overrides,
    };
  }

  app.get('/v1/user', requireToken(), (_req, res) => res.json({ id: Number(getAccount(res).id) }));
  app.delete('/v1/permissions', requireToken(), revokeAccess);

  app.get('/v1/workouts', requireToken('activities'), (req, res) => {
    const account = getAccount(res);
    const [page, perPage] = [Number(req.query.page ?? 1), Number(req.query.per_page ?? 30)];
    const newestFirst = account.activities.toSorted((a, b) => b.startMs - a.startMs);
    const workouts = getPage(newestFirst, page, perPage).map((activity) => renderWorkout(account, activity));
    res.json({ workouts, total: newestFirst.length, page, per_page: perPage, order: 'descending', sort: 'starts' });
  });

  app.get('/files/:accountId/:activityId', (req, res) => {
    const account = controls.getAccount(req.params.accountId);
    const file = account?.activities.find(({ id }) => id === req.params.activityId)?.getFile();
    if (!file) return res.sendStatus(404);
    res.send(Buffer.from(file));
  });

  app.get('/v1/routes', requireToken('routes'), (req, res) => {
    const matches = [...getAccount(res).routes].filter(
      ([, { content }]) => (content as RequestFields)['route[external_id]'] === req.query.external_id,
    );
    res.json(matches.map(([id, { name }]) => ({ id: Number(id), name, deleted: false })));
  });
  app.post('/v1/routes', requireToken('routes'), (req, res) => saveRoute(String(createRouteId()), req, res));
  app.put('/v1/routes/:id', requireToken('routes'), (req, res) => saveRoute(req.params.id, req, res));

  return {
    ...controls,
    provider: createWahooProvider({ ...CLIENT_OPTIONS, apiUrl: url, downloadUrls: [url] }),

    createWebhook: (body: unknown, secret = CLIENT_OPTIONS.webhookSecret): WebhookDelivery => ({
      path: '/webhooks/wahoo',
      body: JSON.stringify({ ...(body as object), webhook_token: secret }),
    }),

    renderNotification(account: StandInAccount, activity: StandInActivity) {
      const { workout_summary: summary, ...workout } = renderWorkout(account, activity);
      return {
        event_type: 'workout_summary',
        user: { id: Number(account.id) },
        workout_summary: { ...summary, workout },
      };
    },
  };
}
