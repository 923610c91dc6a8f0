import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app';
import type { Context, ServerServices } from './context';
import { openDatabase } from './db/connect';
import { FEATURES } from './features';
import { startJobs } from './jobs/runner';
import { createWorkerPool } from './workers/pool';

export interface RunningServer {
  port: number;
  app: Express;
  context: Context;
  /** Lets requests and jobs in progress finish, then releases everything. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;
/** Node's default of 5 minutes is too short to receive an account export over a slow uplink. */
const REQUEST_TIMEOUT_MS = 3_600_000;

export async function startServer(services: ServerServices): Promise<RunningServer> {
  const { settings, log } = services;
  const database = await openDatabase(settings.DATABASE_URL, log, settings.DATABASE_POOL_SIZE);
  const context = { ...services, ...database, workers: createWorkerPool() };
  const features = FEATURES.map((feature) => feature(context));
  const app = createApp(context, features);
  const http = app.listen(settings.PORT, settings.HOST);
  http.requestTimeout = REQUEST_TIMEOUT_MS;
  try {
    await once(http, 'listening');
  } catch (error) {
    await context.pool.end();
    throw error;
  }
  const jobs = await startJobs(context, features);

  async function close() {
    const cutOff = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    await Promise.all([once(http.close(), 'close'), jobs.stop()]);
    clearTimeout(cutOff);
    clearInterval(sweep);
    for (const feature of features) await feature.close?.();
    await context.workers.close();
    await context.pool.end();
  }

  return { port: (http.address() as AddressInfo).port, app, context, close };
}
