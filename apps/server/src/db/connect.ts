import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { jobLogger } from '../jobs/runner';

/** The database, or a transaction in it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

/** Connects and brings the schema up to date. The caller ends the pool. */
export async function openDatabase(url: string, log: Logger, poolSize = 10): Promise<{ db: Db; pool: pg.Pool }> {
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000 });
  // Without these listeners, a restart of PostgreSQL would end the process.
  const onLost = (err: Error) => log.warn({ err }, 'lost a database connection');
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
  try {
    await migrateOnce(pool, log);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}

/** Processes that start together take turns. Closing the connection gives up the lock. */
async function migrateOnce(pool: pg.Pool, log: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) });
    await runMigrations({ pgPool: pool, logger: jobLogger(log) });
  } finally {
    client.release(true);
  }
}
