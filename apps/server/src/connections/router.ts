import { Router, type Request, type RequestHandler } from 'express';
import {
  authorizationInput,
  cloudProviderField,
  connectionInput,
  disconnectQuery,
  FULL_HISTORY_PROVIDER,
  sendRouteInput,
} from '@bikeskilog/core/api';
import { Account } from '../account/account';
import { writeAccount } from '../account/write';
import { removeSource } from '../activities/remove';
import { riderId } from '../auth/sessions';
import type { Context } from '../context';
import { parseInput } from '../http/errors';
import { reading, writing } from '../http/handlers';
import { createUserRateLimit } from '../http/rateLimit';
import { buildAppReturnUrl, redeemAuthorization, startAuthorization } from './authorization';
import { enqueueRevocations } from './jobs';
import { connectProvider, disconnectProvider, requestFullHistory, requestSync } from './lifecycle';
import { getAuthorizedSync, getProvider } from './lookup';
import { sendRoute } from './sendRoute';
import { connections } from './tables';

/** Per user. These requests spend provider quotas that all users share. */
const PROVIDER_REQUESTS_PER_HOUR = 60;

type Params = Record<string, string>;

/** A router that leaves a path to other features when `:provider` is not a cloud provider, as with Apple Health. */
function createProviderRouter(): Router {
  return Router().param('provider', (_req, _res, next, value) => {
    next(cloudProviderField.safeParse(value).success ? undefined : 'route');
  });
}

const getProviderName = ({ params }: Pick<Request<Params>, 'params'>) => cloudProviderField.parse(params.provider);

export function createCallbackRouter(context: Context): Router {
  return createProviderRouter().get('/connections/:provider/callback', async (req, res) => {
    const returnUrl = await buildAppReturnUrl(context, getProviderName(req), req.query);
    // A sign-in that runs in a pop-up window must keep its opener across this response.
    res.set('Cross-Origin-Opener-Policy', 'unsafe-none');
    if (returnUrl) return res.redirect(returnUrl);
    res.status(400).type('text').send('This sign-in has expired. Close this page and try again in Bike Ski Log.');
  });
}

export function createConnectionsRouter(context: Context): Router {
  const { db } = context;
  const limitRequests = createUserRateLimit(context, 'provider-requests', PROVIDER_REQUESTS_PER_HOUR, 3600);

  const listConnections = reading(db, (account) => account.list(connections));
  const listProviders = reading(db, async () => ({ providers: context.providers.map(({ name }) => name) }));

  const startSignIn = reading(db, async (account, req) => {
    const { returnUrl } = parseInput(authorizationInput, req.body);
    const provider = getProvider(context, getProviderName(req));
    return { authorizationUrl: await startAuthorization(context, account, provider, returnUrl) };
  });

  // The code is exchanged outside the transaction, so a slow provider does not block the user's other writes.
  const createConnection: RequestHandler<Params> = async (req, res) => {
    const input = parseInput(connectionInput, req.body);
    const provider = getProvider(context, input.provider);
    const grant = await redeemAuthorization(context, new Account(db, riderId(res)), provider, input);
    const connection = await writeAccount(db, riderId(res), (account) =>
      connectProvider(context, account, provider, grant),
    );
    res.status(201).json(connection);
  };

  const startSync = writing(db, async (account, req, res) => {
    const sync = await getAuthorizedSync(account, getProvider(context, getProviderName(req)).name);
    res.status(202);
    return requestSync(account, sync.id);
  });

  const startHistoryImport = writing(db, async (account, _req, res) => {
    const sync = await getAuthorizedSync(account, getProvider(context, FULL_HISTORY_PROVIDER).name);
    res.status(202);
    return requestFullHistory(account, sync);
  });

  const deleteConnection = writing(db, async (account, req) => {
    const { activities } = parseInput(disconnectQuery, req.query);
    await disconnectProvider(account, getProviderName(req));
    if (activities === 'remove') await removeSource(account, getProviderName(req));
    await enqueueRevocations(account.db);
  });

  const sendRouteToProvider: RequestHandler<Params> = async (req, res) => {
    const { provider } = parseInput(sendRouteInput, req.body);
    await sendRoute(context, new Account(db, riderId(res)), req.params.id, provider);
    res.status(204).end();
  };

  return createProviderRouter()
    .get('/connections', listConnections)
    .get('/connections/providers', listProviders)
    .post('/connections', createConnection)
    .post('/connections/:provider/authorize', limitRequests, startSignIn)
    .post('/connections/:provider/sync', limitRequests, startSync)
    .post(`/connections/${FULL_HISTORY_PROVIDER}/history`, limitRequests, startHistoryImport)
    .delete('/connections/:provider', deleteConnection)
    .post('/routes/:id/send', limitRequests, sendRouteToProvider);
}
