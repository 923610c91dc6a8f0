import { randomUUID } from 'node:crypto';
import { eq, ne } from 'drizzle-orm';
import type { CloudProviderName } from '@bikeskilog/core/api';
import type { ActivityProvider, Grant } from '@bikeskilog/providers';
import { writeAccount, type AccountWrite } from '../account/write';
import type { Context } from '../context';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { deleteCredential, insertCredential } from './credentials';
import { requeueFailedImports } from './importQueue';
import { enqueueSync } from './jobs';
import type { AuthorizedSync } from './lookup';
import { publishStatus } from './status';
import { connections, providerSyncs, type ProviderSync } from './tables';

/** Polls now, and retries every import that has failed. */
export async function requestSync(account: AccountWrite, syncId: string, changes: Partial<ProviderSync> = {}) {
  await account.db
    .update(providerSyncs)
    .set({ ...changes, nextPollAt: now(), retryAt: null })
    .where(account.owns(providerSyncs, eq(providerSyncs.id, syncId)));
  await requeueFailedImports(account.db, syncId);
  await enqueueSync(account.db, syncId);
  return publishStatus(account, syncId);
}

export function requestFullHistory(account: AccountWrite, sync: ProviderSync) {
  return requestSync(account, sync.id, { isHistoryRequested: true, historyPageNumber: sync.historyPageNumber ?? 1 });
}

/** Reconnecting the same provider account keeps its queue and `connectedAt`. Another account starts a new sync. */
export async function connectProvider(
  { settings }: Context,
  account: AccountWrite,
  provider: ActivityProvider,
  grant: Grant,
) {
  const { db, userId } = account;
  const { providerUserId } = grant;
  const [connection] = await account.list(connections, eq(connections.provider, provider.name));
  if (!connection)
    await account.insert('connections', { id: randomUUID(), provider: provider.name, state: 'connected' });

  const isOtherProviderAccount = ne(providerSyncs.providerUserId, providerUserId);
  await db
    .delete(providerSyncs)
    .where(account.owns(providerSyncs, eq(providerSyncs.provider, provider.name), isOtherProviderAccount));

  const credentialId = await insertCredential(db, settings.SECRET_KEY, provider, grant);
  const [sync] = await db
    .insert(providerSyncs)
    .values({
      id: randomUUID(),
      userId,
      provider: provider.name,
      providerUserId,
      credentialId,
      connectedAt: now(),
      nextPollAt: now(),
    })
    .onConflictDoUpdate({
      target: [providerSyncs.userId, providerSyncs.provider],
      set: { credentialId, errorKind: null, failureCount: 0 },
    })
    .returning();
  return requestSync(account, sync.id);
}

/** Stops imports at once. It leaves the tokens to `revokeUnusedCredentials`, so it works during an outage. */
export async function disconnectProvider(account: AccountWrite, name: CloudProviderName): Promise<void> {
  await account.db.delete(providerSyncs).where(account.owns(providerSyncs, eq(providerSyncs.provider, name)));
  await account.update('connections', eq(connections.provider, name), {
    state: 'off',
    lastSyncAt: null,
    errorKind: null,
    importStatus: null,
  });
}

/** Drops the tokens that the user has revoked at the provider. The connection then asks to be reconnected. */
export async function markRevoked(db: Db, sync: AuthorizedSync): Promise<void> {
  await writeAccount(db, sync.userId, async (account) => {
    await deleteCredential(account.db, sync.credentialId);
    await publishStatus(account, sync.id);
  });
}
