import { createHash, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { formatToken, type AccountStore, type StandInAccount } from './accounts';
import { renderConsentPage } from './consentPage';

export const CLIENT_OPTIONS = {
  clientId: 'stand-in-client-id',
  clientSecret: 'stand-in-client-secret',
  webhookSecret: 'stand-in-webhook-secret',
};

export type RequestFields = Record<string, string | undefined>;

export const hasClientCredentials = (body: RequestFields): boolean =>
  body.client_id === CLIENT_OPTIONS.clientId && body.client_secret === CLIENT_OPTIONS.clientSecret;

export interface OAuthContract {
  authorizePath: string;
  tokenPath: string;
  tokenBodyType: 'urlencoded' | 'json';
  requiredScopes?: string[];
  requiresPkce?: boolean;
  /** The redirect lists the granted scopes. */
  reportsScope?: boolean;
  /** Null for tokens that never expire and have no refresh token. */
  tokenLifetimeSec: number | null;
  /** The fields that name the user in the response to a code exchange. */
  describeUser?(account: StandInAccount): object;
  errorBodies?: { invalidClient: object; invalidGrant: object };
}

const STANDARD_ERROR_BODIES = { invalidClient: { error: 'invalid_client' }, invalidGrant: { error: 'invalid_grant' } };

export function createOAuthRouter(label: string, contract: OAuthContract, accounts: AccountStore): Router {
  const { errorBodies = STANDARD_ERROR_BODIES, requiredScopes = [] } = contract;
  const issuedCodes = new Map<string | undefined, { account: StandInAccount; query: RequestFields }>();

  function isValidAuthorizationRequest(query: RequestFields): boolean {
    const scopes = query.scope?.split(/[ ,]/) ?? [];
    return (
      query.response_type === 'code' &&
      query.client_id === CLIENT_OPTIONS.clientId &&
      requiredScopes.every((scope) => scopes.includes(scope)) &&
      (!contract.requiresPkce || query.code_challenge_method === 'S256')
    );
  }

  function redeemCode(body: RequestFields): StandInAccount | undefined {
    const issued = issuedCodes.get(body.code);
    issuedCodes.delete(body.code);
    if (!issued || issued.query.redirect_uri !== body.redirect_uri) return undefined;
    const challenge = createHash('sha256')
      .update(body.code_verifier ?? '')
      .digest('base64url');
    return !contract.requiresPkce || challenge === issued.query.code_challenge ? issued.account : undefined;
  }

  return Router()
    .all(contract.authorizePath, (req, res, next) => {
      if (isValidAuthorizationRequest(req.query as RequestFields)) next();
      else res.status(400).json({ error: 'invalid_request' });
    })
    .get(contract.authorizePath, (_req, res) => res.send(renderConsentPage(label)))
    .post(contract.authorizePath, (req, res) => {
      const query = req.query as RequestFields;
      const result = new URLSearchParams({ state: query.state! });
      if (req.body.decision === 'allow') {
        const account = accounts.getAccount(req.body.accountId) ?? accounts.createAccount();
        account.serverUrl = new URL(query.redirect_uri!).origin;
        const code = randomUUID();
        issuedCodes.set(code, { account, query });
        result.set('code', code);
        if (contract.reportsScope)
          result.set('scope', account.deniedPermissions.includes('activities') ? 'read' : `read,${query.scope}`);
      } else {
        result.set('error', 'access_denied');
      }
      res.redirect(303, `${query.redirect_uri}?${result}`);
    })
    .post(contract.tokenPath, (req, res) => {
      if (!req.is(contract.tokenBodyType)) return res.sendStatus(415);
      const body = req.body as RequestFields;
      if (!hasClientCredentials(body)) return res.status(401).json(errorBodies.invalidClient);
      const isRefresh = body.grant_type === 'refresh_token';
      const account = isRefresh ? accounts.findAccountByToken('refresh', body.refresh_token) : redeemCode(body);
      if (!account) return res.status(400).json(errorBodies.invalidGrant);

      account.tokenGeneration++;
      account.isAccessTokenExpired = false;
      account.isRevoked = false;
      const { tokenLifetimeSec } = contract;
      res.json({
        token_type: 'Bearer',
        access_token: formatToken('access', account),
        ...(tokenLifetimeSec && { refresh_token: formatToken('refresh', account), expires_in: tokenLifetimeSec }),
        ...(!isRefresh && contract.describeUser?.(account)),
      });
    });
}
