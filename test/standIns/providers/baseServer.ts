import { createHmac } from 'node:crypto';
import { createServer } from 'node:http';
import express, { type RequestHandler, type Response } from 'express';
import multer from 'multer';
import type { CloudProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { listenOnLoopback } from '../../support/ports';
import { createAccountStore, type StandInAccount } from './accounts';
import { CLIENT_OPTIONS, createOAuthRouter, hasClientCredentials, type OAuthContract } from './oauthRouter';

type Handler = RequestHandler<Record<string, string>>;

/** A webhook request as a provider sends it. */
export interface WebhookDelivery {
  path: string;
  headers?: Record<string, string>;
  body: string;
}

export async function deliverWebhook(serverUrl: string, { path, headers, body }: WebhookDelivery): Promise<number> {
  const response = await fetch(serverUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

export const signBody = (body: string, secret = CLIENT_OPTIONS.webhookSecret): string =>
  createHmac('sha256', secret).update(body).digest('hex');

export function getPage<T>(items: T[], pageNumber: number, pageSize: number): T[] {
  return items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
}

/** The account that `requireToken` authenticated. */
export const getAccount = (res: Response): StandInAccount => res.locals.account;

/** What the stand-ins share: a loopback server, accounts, OAuth, a request log and fault injection. */
export async function startBaseServer(name: CloudProviderName, contract: OAuthContract) {
  const accounts = createAccountStore(name);
  const requestLog: { accountId: string | undefined; line: string }[] = [];
  const interceptors = new Set<{ pattern: RegExp; handler: Handler; remainingCount: number }>();
  let lastRouteId = 0;

  const logAndIntercept: Handler = (req, res, next) => {
    const line = `${req.method} ${req.originalUrl}`;
    requestLog.push({ accountId: req.get('Authorization')?.split('.')[1], line });
    const interceptor = [...interceptors].find(({ pattern }) => pattern.test(line));
    if (!interceptor) return next();
    if (--interceptor.remainingCount === 0) interceptors.delete(interceptor);
    return interceptor.handler(req, res, next);
  };

  const app = express().use(
    logAndIntercept,
    express.json({ limit: '20mb' }),
    express.urlencoded({ limit: '20mb' }),
    multer({ defParamCharset: 'utf8' }).single('file'),
    createOAuthRouter(SOURCE_LABELS[name], contract, accounts),
  );
  const server = createServer(app);
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;

  function requireToken(permission?: StandInAccount['deniedPermissions'][number]): Handler {
    return (req, res, next) => {
      const account = accounts.findAccountByToken('access', req.get('Authorization')?.match(/^Bearer (.+)/)?.[1]);
      if (!account || account.isAccessTokenExpired) return res.status(401).json({ error: 'Unauthorized' });
      if (permission && account.deniedPermissions.includes(permission))
        return res.sendStatus(name === 'garmin' ? 412 : 403);
      res.locals.account = account;
      next();
    };
  }

  const requireClientCredentials: Handler = (req, res, next) =>
    hasClientCredentials(req.body) ? next() : res.sendStatus(401);

  /** Revokes the authenticated account, or else the account of the body's `token`. */
  const revokeAccess: Handler = (req, res) => {
    const account = getAccount(res) ?? accounts.findAccountByToken('access', req.body.token);
    if (!account) return res.sendStatus(401);
    account.isRevoked = true;
    res.json({});
  };

  return {
    app,
    url,
    requireToken,
    requireClientCredentials,
    revokeAccess,
    createRouteId: () => ++lastRouteId,

    /** What tests use. */
    controls: {
      url,
      createAccount: accounts.createAccount,
      getAccount: accounts.getAccount,

      /** The "METHOD /path?query" lines that match `pattern`, of the requests with this account's bearer token. */
      listRequests: (account: StandInAccount, pattern: RegExp): string[] =>
        requestLog
          .filter(({ accountId, line }) => accountId === account.id && pattern.test(line))
          .map(({ line }) => line),

      /** Passes the next `count` requests whose "METHOD /path?query" matches `pattern` to `handler` first. */
      interceptRequests(pattern: RegExp, handler: Handler, count = Infinity): void {
        interceptors.add({ pattern, handler, remainingCount: count });
      },

      clearInterceptors: () => interceptors.clear(),
      close: () => server.close().closeAllConnections(),
    },
  };
}
