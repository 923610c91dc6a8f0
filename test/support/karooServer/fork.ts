import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRider } from '../rider';

/** Runs the server in a child process, with a client for the Karoo stand-in at `karooUrl` and one signed-in user. */
export async function forkKarooServer(databaseUrl: string, karooUrl: string) {
  const child = fork(new URL('main.ts', import.meta.url), [databaseUrl, karooUrl], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
  if (!message) throw new Error(`The server process exited with code ${child.exitCode} during startup`);

  return {
    rider: createRider(message.url, message.session),
    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
