import { randomUUID } from 'node:crypto';
import type { DestinationStream } from 'pino';
import type { SessionReply } from '@bikeskilog/core/api';
import type { ServerServices } from '@bikeskilog/server/context';
import { createLogger } from '@bikeskilog/server/log';
import { startServer } from '@bikeskilog/server/server';
import { readSettings, serverSettings } from '@bikeskilog/server/settings';
import { Mailbox } from '../standIns/mailbox';
import { createThrowawayDatabase } from './database';
import { freePort } from './ports';
import { createRider, httpClient, type Rider } from './rider';

export interface TestServerOptions extends Partial<Pick<ServerServices, 'mailer' | 'providers'>> {
  /** Settings. Without `DATABASE_URL` it gets a throwaway database. */
  env?: NodeJS.ProcessEnv;
  openTiles?(services: Pick<ServerServices, 'settings' | 'log'>): Promise<ServerServices['tiles']>;
  logTo?: DestinationStream;
}

export const TEST_SECRET_KEY = 'a key for development and tests only';

/** The real server, in this process, on loopback. */
export async function startTestServer({ env = {}, mailer, providers = [], openTiles, logTo }: TestServerOptions = {}) {
  const database = env.DATABASE_URL ? null : await createThrowawayDatabase();
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const defaults = {
    DATABASE_URL: database?.url,
    PUBLIC_URL: url,
    SECRET_KEY: TEST_SECRET_KEY,
    SIGN_INS_PER_CLIENT_HOUR: '100000',
  };
  const settings = readSettings(serverSettings, { ...defaults, ...env, PORT, HOST: '127.0.0.1' });
  const logs: string[] = [];
  const log = createLogger(settings.LOG_LEVEL, logTo ?? { write: (line) => void logs.push(line) });
  const mailbox = new Mailbox();
  const tiles = (await openTiles?.({ settings, log })) ?? null;
  const server = await startServer({ settings, log, mailer: mailer ?? mailbox, providers, tiles });
  const anonymous = httpClient(url);

  return {
    ...server,
    url,
    logs,
    mailbox,
    anonymous,

    /** Signs in through the API, as a new user unless an address is given. */
    async signUp(email = `${randomUUID().slice(0, 13)}@example.com`): Promise<Rider> {
      await anonymous.must('POST', '/auth/session', { email });
      return createRider(
        url,
        await anonymous.must<SessionReply>('POST', '/auth/session', { email, code: mailbox.codeFor(email) }),
      );
    },

    async close(): Promise<void> {
      await server.close();
      await database?.drop();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
