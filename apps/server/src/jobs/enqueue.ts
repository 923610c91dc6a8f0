import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect';

interface JobOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(db: Db, task: string, payload: object, options: JobOptions = {}): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${task}, ${JSON.stringify(payload)}::json,
    job_key => ${options.key ?? null},
    run_at => ${options.runAt?.toISOString() ?? null}::timestamptz,
    max_attempts => ${options.maxAttempts ?? 25}::int)`);
}
