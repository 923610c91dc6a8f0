import type { Router } from 'express';
import type { CronItem, TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { TileSource } from '@bikeskilog/core/tiles';
import type { ActivityProvider } from '@bikeskilog/providers';
import type { Db } from './db/connect';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { WorkerPool } from './workers/pool';

/** What an entry point hands in. */
export interface ServerServices {
  settings: Settings;
  log: Logger;
  mailer: Mailer;
  /** The providers that the operator has configured. */
  providers: ActivityProvider[];
  tiles: TileSource | null;
}

export interface Context extends ServerServices {
  db: Db;
  pool: pg.Pool;
  workers: WorkerPool;
}

/** What one feature folder adds to the server. Routers use whole paths. */
export interface Feature {
  /** Needs a rider's token. JSON bodies are already parsed. */
  routes?: Router;
  /** Needs no rider's token, and parses its own bodies. */
  openRoutes?: Router;
  tasks?: TaskList;
  schedule?: CronItem[];
  close?(): Promise<void>;
}
