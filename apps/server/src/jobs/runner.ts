import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as JobLogger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Context, Feature } from '../context';

/** The worker's own lines quote error messages, which can hold private data, so only their errors pass. */
export const jobLogger = (log: Logger) =>
  new JobLogger((scope) => (level, _message, meta) => {
    if (String(level) === 'error') log.error({ task: scope.taskIdentifier, err: meta?.error }, 'job failed');
  });

const RESTART_DELAY_MS = 5000;

function startRunner({ pool, log }: Context, features: Feature[]): Promise<Runner> {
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

/** Starts the job runner, and restarts it when it stops itself, as it does after a database outage of some minutes. */
export async function startJobs(context: Context, features: Feature[]): Promise<{ stop(): Promise<void> }> {
  const controller = new AbortController();
  const stopRequested = once(controller.signal, 'abort');

  async function superviseRunner(runner: Runner | null): Promise<void> {
    for (;;) {
      if (runner) {
        const hasStoppedItself = await Promise.race([runner.promise.then(() => true), stopRequested.then(() => false)]);
        if (!hasStoppedItself) return runner.stop();
      }
      await Promise.race([sleep(RESTART_DELAY_MS), stopRequested]);
      if (controller.signal.aborted) return;
      runner = await startRunner(context, features).catch((err: unknown) => {
        context.log.error({ err }, 'job runner restart failed');
        return null;
      });
    }
  }

  const supervision = superviseRunner(await startRunner(context, features));
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
