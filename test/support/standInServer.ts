import { startProviderStandIns } from '../standIns/providers';
import { openStandInTiles } from '../standIns/serverTiles';
import { startTestServer, type TestServerOptions } from './server';

/** The server with every stand-in handed in, as `npm run dev` and the browser tests use it. */
export async function startStandInServer(options: Pick<TestServerOptions, 'env' | 'logTo'>) {
  const standIns = await startProviderStandIns();
  const server = await startTestServer({ ...options, providers: standIns.providers, openTiles: openStandInTiles });
  return {
    ...server,
    standIns,
    async close(): Promise<void> {
      await server.close();
      await standIns.close();
    },
  };
}
export type StandInServer = Awaited<ReturnType<typeof startStandInServer>>;
