import type { ActivityProvider, ActivityReference, ProviderSession } from '@bikeskilog/providers';
import type { CloudProviderName } from '@bikeskilog/core/api';
import type { ProviderStandIns, StandInActivity } from '../standIns/providers';
import { submitConsent } from '../support/connections';

/** The tests read the code from the redirect and never request `redirectUri`. */
export const AUTHORIZATION_REQUEST = {
  state: 'state',
  redirectUri: 'bikeskilog://callback',
  codeVerifier: 'v'.repeat(43),
};

/** Signs a real client in to a new stand-in account, with the tokens held in memory. */
export async function openSession(standIn: ProviderStandIns[CloudProviderName], activities: StandInActivity[] = []) {
  const { provider } = standIn;
  const account = standIn.createAccount(activities);
  const callbackUrl = await submitConsent(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST), account);
  const grant = await provider.exchangeCode({ ...AUTHORIZATION_REQUEST, code: callbackUrl.searchParams.get('code')! });

  let { tokens } = grant;
  const session: ProviderSession = {
    providerUserId: grant.providerUserId,
    async getAccessToken(rejectedToken) {
      if (rejectedToken) tokens = await provider.refreshTokens(tokens);
      return tokens.accessToken;
    },
  };
  return { provider, account, session, tokens };
}

export async function listAllReferences(
  { provider, session }: { provider: ActivityProvider; session: ProviderSession },
  sinceMs: number | null = null,
): Promise<ActivityReference[]> {
  const references = [];
  for (let pageNumber = 1; ; pageNumber++) {
    const page = await provider.listActivities(session, { sinceMs, pageNumber, isFirstSync: false });
    references.push(...page.references);
    if (!page.hasNextPage) return references;
  }
}
