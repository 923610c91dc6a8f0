import { and, eq, gt, lte } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import type { CloudProviderName, ConnectionInput } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { hasErrorKind, type ActivityProvider, type AuthorizationRequest, type Grant } from '@bikeskilog/providers';
import type { Account } from '../account/account';
import { keyedHash, newToken, tokenHash } from '../auth/secrets';
import type { Context } from '../context';
import { now } from '../db/columns';
import { HttpError } from '../http/errors';
import { convertProviderOutage } from './httpErrors';
import { logProviderFailure } from './logging';
import { providerAuthorizations } from './tables';

const AUTHORIZATION_TTL_MS = 15 * 60_000;
const APP_PROTOCOL = 'bikeskilog:';
const FORWARDED_PARAMETERS = ['code', 'scope', 'error'];

/** The PKCE verifier is derived from `state` with the secret key, so it needs no storage. */
function createAuthorizationRequest(
  { settings }: Context,
  name: CloudProviderName,
  state: string,
): AuthorizationRequest {
  return {
    state,
    redirectUri: `${settings.PUBLIC_URL}/connections/${name}/callback`,
    codeVerifier: keyedHash(settings.SECRET_KEY, `pkce ${state}`),
  };
}

function isPendingAuthorization(name: CloudProviderName, state: string) {
  return and(
    eq(providerAuthorizations.stateHash, tokenHash(state)),
    eq(providerAuthorizations.provider, name),
    gt(providerAuthorizations.expiresAt, now()),
  );
}

/** Resolves with the URL of the provider's sign-in page. */
export async function startAuthorization(
  context: Context,
  account: Account,
  provider: ActivityProvider,
  returnUrl: string,
): Promise<string> {
  const { protocol, origin } = new URL(returnUrl);
  if (protocol !== APP_PROTOCOL && !context.settings.CORS_ORIGINS.includes(origin)) {
    throw new RuleError('returnUrl', 'Sign-in can only return to Bike Ski Log');
  }
  const state = newToken();
  await account.db.insert(providerAuthorizations).values({
    stateHash: tokenHash(state),
    userId: account.userId,
    provider: provider.name,
    returnUrl,
    expiresAt: now(AUTHORIZATION_TTL_MS),
  });
  return provider.buildAuthorizationUrl(createAuthorizationRequest(context, provider.name, state));
}

/**
 * Resolves with the URL that passes the provider's callback on to the app, or null for an unknown `state`.
 *
 * The callback carries no session, so it must not exchange the code: anyone could otherwise send their sign-in URL to
 * another person and receive that person's activities. The app submits the code with its session token instead.
 */
export async function buildAppReturnUrl(
  { db }: Context,
  name: CloudProviderName,
  query: Record<string, unknown>,
): Promise<string | null> {
  const { state } = query;
  if (typeof state !== 'string') return null;
  const [authorization] = await db.select().from(providerAuthorizations).where(isPendingAuthorization(name, state));
  if (!authorization) return null;

  const url = new URL(authorization.returnUrl);
  url.search = new URLSearchParams({ provider: name, state }).toString();
  for (const parameter of FORWARDED_PARAMETERS) {
    const value = query[parameter];
    if (typeof value === 'string') url.searchParams.set(parameter, value);
  }
  return url.href;
}

/** Consumes `state`, which must belong to `account`, and exchanges the code for tokens. */
export async function redeemAuthorization(
  context: Context,
  account: Account,
  provider: ActivityProvider,
  { state, code, scope }: ConnectionInput,
): Promise<Grant> {
  const label = SOURCE_LABELS[provider.name];
  const expiredError = new HttpError(400, 'signInExpired', `The ${label} sign-in has expired. Try again`);
  const consumedRows = await account.db
    .delete(providerAuthorizations)
    .where(account.owns(providerAuthorizations, isPendingAuthorization(provider.name, state)))
    .returning();
  if (consumedRows.length === 0) throw expiredError;

  try {
    return await provider.exchangeCode({ ...createAuthorizationRequest(context, provider.name, state), code, scope });
  } catch (error) {
    logProviderFailure(context, provider.name, 'authorization code exchange', error);
    if (hasErrorKind(error, 'revoked')) throw expiredError;
    if (hasErrorKind(error, 'forbidden')) {
      throw new HttpError(400, 'permissionMissing', `Connect ${label} again and allow access to your activities`);
    }
    throw convertProviderOutage(provider.name, error);
  }
}

export async function deleteExpiredAuthorizations({ db }: Context): Promise<void> {
  await db.delete(providerAuthorizations).where(lte(providerAuthorizations.expiresAt, now()));
}
