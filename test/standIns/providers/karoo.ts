import type { Request, Response } from 'express';
import { createKarooProvider, type ActivityProvider } from '@bikeskilog/providers';
import type { StandInAccount } from './accounts';
import type { StandInActivity } from './activity';
import { getAccount, getPage, signBody, startBaseServer, type WebhookDelivery } from './baseServer';
import { CLIENT_OPTIONS } from './oauthRouter';

const MAX_PAGE_SIZE = 100;

const formatActivityId = ({ id }: StandInActivity) => `42.activity.${id}`;

function saveRoute(id: string, { file }: Request, res: Response) {
  const name = file?.originalname.match(/^(.*)\.(gpx|fit|tcx)$/)?.[1];
  if (!file || !name) return res.sendStatus(400);
  getAccount(res).routes.set(id, { name, content: file.buffer.toString() });
  res.json({ id, name });
}

/** The real client, for the stand-in at `url`. */
export const createKarooStandInClient = (url: string): ActivityProvider =>
  createKarooProvider({ ...CLIENT_OPTIONS, oauthUrl: `${url}/v1/auth/oauth`, apiUrl: `${url}/v1/api` });

export async function startKarooStandIn() {
  const { app, url, requireToken, requireClientCredentials, revokeAccess, createRouteId, controls } =
    await startBaseServer('karoo', {
      authorizePath: '/v1/auth/oauth/authorize',
      tokenPath: '/v1/auth/oauth/token',
      tokenBodyType: 'urlencoded',
      requiredScopes: ['activity:read', 'route:write'],
      tokenLifetimeSec: 40_000,
      describeUser: ({ id }) => ({ user_id: id }),
    });

  app.post('/v1/auth/oauth/deauthorize', requireClientCredentials, revokeAccess);

  app.get('/v1/api/activities', requireToken('activities'), (req, res) => {
    const [currentPage, perPage] = [Number(req.query.page ?? 1), Number(req.query.perPage ?? 10)];
    const startDate = String(req.query.startDate ?? '1970-01-01');
    if (perPage > MAX_PAGE_SIZE || !/^\d{4}-\d\d-\d\d$/.test(startDate)) return res.sendStatus(400);
    const activities = getAccount(res).activities.filter(({ startMs }) => startMs >= Date.parse(startDate));
    const data = getPage(activities, currentPage, perPage).map((activity) => ({
      id: formatActivityId(activity),
      name: activity.title,
      createdAt: new Date(activity.startMs).toISOString(),
    }));
    res.json({
      totalItems: activities.length,
      totalPages: Math.ceil(activities.length / perPage),
      perPage,
      currentPage,
      data,
    });
  });

  app.get('/v1/api/activities/:id/file', requireToken('activities'), (req, res) => {
    const activity = getAccount(res).activities.find((candidate) => formatActivityId(candidate) === req.params.id);
    const file = activity?.getFile();
    if (!file) return res.sendStatus(404);
    res.type('application/vnd.ant.fit').send(Buffer.from(file));
  });

  app.post('/v1/api/routes/file', requireToken('routes'), (req, res) =>
    saveRoute(`42.route.${createRouteId()}`, req, res.status(201)),
  );

  app.put('/v1/api/routes/:id/file', requireToken('routes'), (req, res) => {
    if (!getAccount(res).routes.has(req.params.id)) return res.sendStatus(404);
    saveRoute(req.params.id, req, res);
  });

  return {
    ...controls,
    provider: createKarooStandInClient(url),

    createWebhook(content: unknown, secret?: string): WebhookDelivery {
      const body = JSON.stringify(content);
      return { path: '/webhooks/karoo', headers: { 'X-Hmac-Signature': signBody(body, secret) }, body };
    },

    renderNotification: (account: StandInAccount, activity: StandInActivity) => ({
      activityId: formatActivityId(activity),
      userId: account.id,
    }),
  };
}
