import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { RuleError } from '@bikeskilog/core/activity';
import type { TaskRequest, TaskResponse, Tasks } from './tasks';

const MAX_THREAD_COUNT = 4;

export interface WorkerPool {
  run<Name extends keyof Tasks>(name: Name, ...args: Parameters<Tasks[Name]>): Promise<ReturnType<Tasks[Name]>>;
  close(): Promise<void>;
}

/** Runs file parsing, track analysis and export off the event loop. Threads start on first use. */
export function createWorkerPool(): WorkerPool {
  const pool = new Piscina<TaskRequest, TaskResponse>({
    filename: new URL('bootstrap.mjs', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2)),
    idleTimeout: Infinity,
  });

  return {
    async run(name, ...args) {
      const response = await pool.run({ name, args });
      if ('ruleError' in response) throw new RuleError(response.ruleError.field, response.ruleError.message);
      return response.result as ReturnType<Tasks[typeof name]>;
    },
    close: () => pool.destroy(),
  };
}
