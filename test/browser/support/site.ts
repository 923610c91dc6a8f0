import { createServer } from 'node:http';
import type { BrowserContext } from '@playwright/test';
import express from 'express';
import { PHONE_STORAGE_VERSION } from '@bikeskilog/mobile/src/store/accountStorage';
import { listenOnLoopback } from '../../support/ports';
import type { Rider } from '../../support/rider';
import { startStandInServer } from '../../support/standInServer';
import { APP_BUILD } from './build';

/** The built app and a server with its own database. */
export async function startSite(env: NodeJS.ProcessEnv = {}) {
  const pages = express().use(express.static(APP_BUILD), (_req, res) =>
    res.sendFile('index.html', { root: APP_BUILD }),
  );
  const host = createServer(pages);
  const appUrl = `http://127.0.0.1:${await listenOnLoopback(host)}`;
  const server = await startStandInServer({ env: { ...env, CORS_ORIGINS: appUrl } });

  /** Sets a value once, as if an earlier launch had stored it. */
  const preset = (context: BrowserContext, key: string, value: string) =>
    context.addInitScript(
      ([origin, key, value]) => {
        if (location.origin !== origin || localStorage.getItem(`preset/${key}`)) return;
        localStorage.setItem(key, value);
        localStorage.setItem(`preset/${key}`, 'done');
      },
      [appUrl, key, value],
    );

  return {
    appUrl,
    server,
    /** Makes a browser context a phone that talks to this server, signed in if a rider is given. */
    async install(context: BrowserContext, rider?: Rider): Promise<void> {
      await preset(context, 'dev/apiUrl', server.url);
      if (rider)
        await preset(context, 'secure/session', JSON.stringify({ version: PHONE_STORAGE_VERSION, ...rider.session }));
    },
    async close(): Promise<void> {
      host.close().closeAllConnections();
      await server.close();
    },
  };
}
export type Site = Awaited<ReturnType<typeof startSite>>;
