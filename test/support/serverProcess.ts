import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { SessionReply } from '@bikeskilog/core/api';
import { projectPath } from './expo';
import { freePort } from './ports';
import { createRider, httpClient, type Rider } from './rider';
import { TEST_SECRET_KEY } from './server';
import type { SmtpServer } from './smtp';
import { waitUntil } from './waitUntil';

/** Runs the production entry point in a child process whose only settings are `env`. */
export function spawnServerProcess(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], { cwd: projectPath(''), env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, exitCode, getOutput: () => output };
}

/** Starts the production server on loopback and waits until it listens. */
export async function startServerProcess(databaseUrl: string, smtp: SmtpServer, env: NodeJS.ProcessEnv = {}) {
  const port = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const { child, exitCode, getOutput } = spawnServerProcess({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    PORT: port,
    SECRET_KEY: TEST_SECRET_KEY,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Bike Ski Log <codes@example.com>',
    ...env,
  });
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited with exitCode=${child.exitCode}: ${getOutput()}`);
    return getOutput().includes('"listening"');
  });

  return {
    url,
    port,
    pid: child.pid!,
    getOutput,

    async signUp(email: string): Promise<Rider> {
      const client = httpClient(url);
      await client.must('POST', '/auth/session', { email });
      const code = smtp.getSignInCode(email);
      return createRider(url, await client.must<SessionReply>('POST', '/auth/session', { email, code }));
    },

    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return exitCode;
    },
  };
}
