import { and, eq } from 'drizzle-orm';
import express, { Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { isEqualSecret, WebhookError, type ActivityProvider, type WebhookEvent } from '@bikeskilog/providers';
import { oneOf } from '../account/account';
import type { Context } from '../context';
import { now } from '../db/columns';
import { HttpError, notFound } from '../http/errors';
import { queueImports } from './importQueue';
import { enqueueSync } from './jobs';
import { markRevoked } from './lifecycle';
import { findProvider, isAuthorized, type AuthorizedSync } from './lookup';
import { providerSyncs } from './tables';

type WebhookParams = { provider: string; secret?: string };

async function applyEvents({ db, settings }: Context, sync: AuthorizedSync, events: WebhookEvent[]): Promise<void> {
  if (events.some(({ kind }) => kind === 'revoked')) return markRevoked(db, sync);
  if (events.some(({ kind }) => kind === 'poll')) {
    await db.update(providerSyncs).set({ nextPollAt: now() }).where(eq(providerSyncs.id, sync.id));
  }
  const references = events.flatMap((event) => (event.kind === 'activity' ? [event.reference] : []));
  await queueImports(db, settings.SECRET_KEY, sync.id, references);
  await enqueueSync(db, sync.id);
}

/** Stores the events for jobs to process, and calls no provider. Events for unknown users are dropped. */
async function storeEvents(context: Context, provider: ActivityProvider, events: WebhookEvent[]): Promise<void> {
  const providerUserIds = events.map((event) => event.providerUserId);
  const syncs = await context.db
    .select()
    .from(providerSyncs)
    .where(and(eq(providerSyncs.provider, provider.name), oneOf(providerSyncs.providerUserId, providerUserIds)));
  for (const sync of syncs.filter(isAuthorized)) {
    const userEvents = events.filter((event) => event.providerUserId === sync.providerUserId);
    await applyEvents(context, sync, userEvents);
  }
}

const convertWebhookError: ErrorRequestHandler<WebhookParams> = (error: unknown, _req, _res, next) => {
  if (!(error instanceof WebhookError)) return next(error);
  next(new HttpError(error.kind === 'forged' ? 401 : 400, error.kind, error.message));
};

export function createWebhookRouter(context: Context): Router {
  function authenticatePath({ params }: Request<WebhookParams>): ActivityProvider {
    const provider = findProvider(context, params.provider);
    if (!provider) throw notFound();
    if (!isEqualSecret(params.secret ?? '', provider.webhook.pathSecret ?? '')) throw new WebhookError('forged');
    return provider;
  }

  const answerHandshake: RequestHandler<WebhookParams> = (req, res) => {
    const { webhook } = authenticatePath(req);
    if (!webhook.answerHandshake) throw notFound();
    res.json(webhook.answerHandshake(req.query));
  };

  const readRawBody: RequestHandler<WebhookParams> = (req, res, next) => {
    express.raw({ type: () => true, limit: authenticatePath(req).webhook.maxBodyBytes })(req, res, next);
  };

  const receiveEvents: RequestHandler<WebhookParams> = async (req, res) => {
    const provider = authenticatePath(req);
    const body = (req.body as Buffer | undefined) ?? Buffer.alloc(0);
    await storeEvents(context, provider, provider.webhook.parseEvents({ headers: req.headers, body }));
    res.json({ received: true });
  };

  return Router()
    .get('/webhooks/:provider{/:secret}', answerHandshake, convertWebhookError)
    .post('/webhooks/:provider{/:secret}', readRawBody, receiveEvents, convertWebhookError);
}
