import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  ProviderError,
  type ActivityProvider,
  type Grant,
  type ProviderSession,
  type Tokens,
} from '@bikeskilog/providers';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { decryptJson, encryptJson } from './encryption';
import { assertNotRateLimited } from './providerRateLimits';
import { providerCredentials } from './tables';

const EXPIRY_MARGIN_MS = 10 * 60_000;

function isUsable({ accessToken, expiresAtMs }: Tokens, rejectedToken: string | undefined): boolean {
  return accessToken !== rejectedToken && (expiresAtMs === null || expiresAtMs - EXPIRY_MARGIN_MS > Date.now());
}

/** Resolves with the credential's id. */
export async function insertCredential(
  db: Db,
  secretKey: string,
  provider: ActivityProvider,
  grant: Grant,
): Promise<string> {
  const id = randomUUID();
  await db.insert(providerCredentials).values({
    id,
    provider: provider.name,
    providerUserId: grant.providerUserId,
    encryptedTokens: encryptJson(secretKey, id, grant.tokens),
  });
  return id;
}

export async function deleteCredential(db: Db, credentialId: string): Promise<void> {
  await db.delete(providerCredentials).where(eq(providerCredentials.id, credentialId));
}

/** A session for one request or job. It caches the tokens, and checks the provider's rate limit on first use. */
export function createProviderSession(
  { db, settings }: Context,
  provider: ActivityProvider,
  { credentialId, providerUserId }: { credentialId: string; providerUserId: string },
): ProviderSession {
  const isThisCredential = eq(providerCredentials.id, credentialId);
  let cachedTokens: Tokens | undefined;

  /** The row lock serializes refreshes across processes. A waiter then reads the tokens that the holder stored. */
  function loadUsableTokens(rejectedToken: string | undefined): Promise<Tokens> {
    return db.transaction(async (tx) => {
      const [row] = await tx.select().from(providerCredentials).where(isThisCredential).for('no key update');
      if (!row) throw new ProviderError('revoked', 'The credential was deleted');
      const storedTokens = decryptJson(settings.SECRET_KEY, credentialId, row.encryptedTokens) as Tokens;
      if (isUsable(storedTokens, rejectedToken)) return storedTokens;

      const tokens = await provider.refreshTokens(storedTokens);
      const encryptedTokens = encryptJson(settings.SECRET_KEY, credentialId, tokens);
      await tx.update(providerCredentials).set({ encryptedTokens }).where(isThisCredential);
      return tokens;
    });
  }

  return {
    providerUserId,
    async getAccessToken(rejectedToken) {
      if (!cachedTokens) await assertNotRateLimited(db, provider.name);
      if (!cachedTokens || !isUsable(cachedTokens, rejectedToken)) cachedTokens = await loadUsableTokens(rejectedToken);
      return cachedTokens.accessToken;
    },
  };
}
