import { and, eq, notExists, type SQL } from 'drizzle-orm';
import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { getRetryDelayMs, ignoreErrors, MAX_ATTEMPT_COUNT } from '@bikeskilog/providers';
import type { Context } from '../context';
import { now } from '../db/columns';
import { isDue } from './conditions';
import { createProviderSession, deleteCredential } from './credentials';
import { enqueueRevocations } from './jobs';
import { findProvider, isAuthorized } from './lookup';
import { logProviderFailure } from './logging';
import { recordRateLimit } from './providerRateLimits';
import { providerCredentials, providerSyncs } from './tables';

/** Revocations run concurrently in batches that hold all of one user's providers. */
const BATCH_SIZE = CLOUD_PROVIDERS.length;

type Credential = typeof providerCredentials.$inferSelect;

/** Counts the attempt before it is made. Resolves with false if another job has claimed the same attempt. */
async function claimAttempt({ db }: Context, { id, revokeAttemptCount }: Credential): Promise<boolean> {
  const attemptCount = revokeAttemptCount + 1;
  const claimedRows = await db
    .update(providerCredentials)
    .set({ revokeAttemptCount: attemptCount, revokeRetryAt: now(getRetryDelayMs(attemptCount)) })
    .where(and(eq(providerCredentials.id, id), eq(providerCredentials.revokeAttemptCount, revokeAttemptCount)))
    .returning({ id: providerCredentials.id });
  return claimedRows.length > 0;
}

/** Providers revoke all of an account's tokens at once, which would end a newer connection to the same account. */
async function isProviderAccountInUse({ db }: Context, { provider, providerUserId }: Credential): Promise<boolean> {
  const syncs = await db
    .select()
    .from(providerSyncs)
    .where(and(eq(providerSyncs.provider, provider), eq(providerSyncs.providerUserId, providerUserId)));
  return syncs.some(isAuthorized);
}

async function revokeCredential(context: Context, credential: Credential): Promise<void> {
  if (!(await claimAttempt(context, credential))) return;
  const provider = findProvider(context, credential.provider);
  if (provider && !(await isProviderAccountInUse(context, credential))) {
    try {
      const session = createProviderSession(context, provider, { ...credential, credentialId: credential.id });
      await ignoreErrors(['revoked', 'forbidden', 'notFound'], provider.revokeAccess(session));
    } catch (error) {
      logProviderFailure(context, provider.name, 'token revocation', error);
      await recordRateLimit(context.db, provider.name, error);
      if (credential.revokeAttemptCount + 1 < MAX_ATTEMPT_COUNT) return;
    }
  }
  await deleteCredential(context.db, credential.id);
}

/** Revokes and deletes the credentials that no sync references, optionally only those that match `condition`. */
export async function revokeUnusedCredentials(context: Context, condition?: SQL): Promise<void> {
  const { db } = context;
  const referencingSyncs = db
    .select()
    .from(providerSyncs)
    .where(eq(providerSyncs.credentialId, providerCredentials.id));
  const credentials = await db
    .select()
    .from(providerCredentials)
    .where(and(condition, notExists(referencingSyncs), isDue(providerCredentials.revokeRetryAt)))
    .limit(BATCH_SIZE);
  await Promise.all(credentials.map((credential) => revokeCredential(context, credential)));
  if (credentials.length === BATCH_SIZE) await enqueueRevocations(db);
}
