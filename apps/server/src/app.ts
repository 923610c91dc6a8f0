import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { requireRider } from './auth/sessions';
import type { Context, Feature } from './context';
import { answerErrors, notFound } from './http/errors';

/** Logs the route's pattern and never the address, which can hold a tile's place or a one-time code. */
const logRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const began = performance.now();
    res.on('finish', () => {
      const route = (req.route as { path?: string } | undefined)?.path;
      log.info(
        { method: req.method, route, status: res.statusCode, ms: Math.round(performance.now() - began) },
        'request',
      );
    });
    next();
  };

const noStore: RequestHandler = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};

export function createApp({ db, pool, log, settings }: Context, features: Feature[]): Express {
  const app = express().set('trust proxy', settings.TRUSTED_PROXIES).set('etag', false);
  app.use(
    logRequests(log),
    // API responses load nothing. The web pages replace this policy with their own.
    helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } } }),
    cors({ origin: settings.CORS_ORIGINS, exposedHeaders: '*', maxAge: 3600 }),
    compression({ threshold: '4kb' }),
    noStore,
  );

  app.get('/health', async (_req, res) => {
    await pool.query('select 1');
    res.json({ status: 'ok' });
  });
  for (const { openRoutes } of features) if (openRoutes) app.use(openRoutes);

  app.use(requireRider(db));
  // An activity carries its track; every other body is small.
  app.use('/activities', express.json({ limit: '5mb' }));
  app.use(express.json({ limit: '1mb' }));
  for (const { routes } of features) if (routes) app.use(routes);

  app.use(() => {
    throw notFound();
  });
  app.use(answerErrors(log));
  return app;
}
