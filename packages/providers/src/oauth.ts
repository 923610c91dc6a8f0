import { createHash } from 'node:crypto';
import { z } from 'zod';
import { ProviderError } from './errors';
import { appendQuery, createJsonBody, type HttpClient, type HttpResponse } from './http';
import { makeLenient, optionalNumberField } from './json';
import type { ActivityProvider, ClientCredentials, Tokens } from './types';

interface OAuthOptions extends ClientCredentials {
  authorizeUrl: string;
  tokenUrl: string;
  scope?: string;
  usesPkce?: boolean;
  /** The token endpoint takes JSON instead of a form. */
  usesJsonBody?: boolean;
  /** Reads the user's id from the response of `profileUrl` or, without one, from the token response. */
  userIdSchema: z.ZodType<string>;
  profileUrl?: string;
}

type OAuthClient = Pick<ActivityProvider, 'buildAuthorizationUrl' | 'exchangeCode' | 'refreshTokens'>;

const tokensSchema = z
  .object({
    access_token: z.string().min(1),
    refresh_token: makeLenient(z.string().min(1)),
    expires_in: optionalNumberField,
  })
  .transform((reply): Tokens => ({
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? null,
    expiresAtMs: reply.expires_in === undefined ? null : Date.now() + reply.expires_in * 1000,
  }));

/** RFC 6749's and Strava's errors for wrong client credentials, which say nothing about the user's grant. */
const INVALID_CLIENT_PATTERN = /"(invalid_client|unauthorized_client|Application)"/;

/** The authorization-code flow of a confidential client. */
export function createOAuthClient(http: HttpClient, options: OAuthOptions): OAuthClient {
  const { clientId, clientSecret, usesPkce, userIdSchema, profileUrl } = options;

  async function requestTokens(grantParameters: Record<string, string>): Promise<HttpResponse> {
    const parameters = { client_id: clientId, client_secret: clientSecret, ...grantParameters };
    const body = options.usesJsonBody ? createJsonBody(parameters) : new URLSearchParams(parameters);
    const response = await http.requestUnchecked({ method: 'POST', url: options.tokenUrl, body });
    const { status } = response;
    if (![400, 401, 403].includes(status)) return response;
    throw INVALID_CLIENT_PATTERN.test(response.body.toString())
      ? new ProviderError('unavailable', 'The token endpoint rejected clientId or clientSecret', { status })
      : new ProviderError('revoked', `The token endpoint rejected the ${grantParameters.grant_type}`, { status });
  }

  return {
    buildAuthorizationUrl({ state, redirectUri, codeVerifier }) {
      const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
      return appendQuery(options.authorizeUrl, {
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        scope: options.scope,
        state,
        ...(usesPkce && { code_challenge: codeChallenge, code_challenge_method: 'S256' }),
      });
    },

    async exchangeCode({ code, redirectUri, codeVerifier }) {
      const response = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        ...(usesPkce && { code_verifier: codeVerifier }),
      });
      const tokens = http.parseResponse(tokensSchema, response);
      if (!profileUrl) return { tokens, providerUserId: http.parseResponse(userIdSchema, response) };
      const session = { getAccessToken: async () => tokens.accessToken };
      return { tokens, providerUserId: await http.requestJson(userIdSchema, { url: profileUrl, session }) };
    },

    async refreshTokens({ refreshToken }) {
      if (!refreshToken) throw new ProviderError('revoked', 'The access token is invalid and has no refresh token');
      const response = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
      const tokens = http.parseResponse(tokensSchema, response);
      return { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken };
    },
  };
}
