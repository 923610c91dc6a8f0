import { Logger as JobLogger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Context, Feature } from '../context';

/** The worker's own lines quote error messages, which can hold private data, so only their errors pass. */
export const jobLogger = (log: Logger) =>
  new JobLogger((scope) => (level, _message, meta) => {
    if (String(level) === 'error') log.error({ task: scope.taskIdentifier, err: meta?.error }, 'job failed');
  });

export function startJobs({ pool, log }: Context, features: Feature[]): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    // Only batched job results are retried. Unbatched, a database outage is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: jobLogger(log),
    taskList: Object.assign({}, ...features.map((feature) => feature.tasks)) as TaskList,
    parsedCronItems: parseCronItems(features.flatMap((feature) => feature.schedule ?? [])),
  });
}
