import { oneOf } from '../account/account';
import { writeAccount } from '../account/write';
import type { Context } from '../context';
import { disconnectProvider } from './lifecycle';
import { revokeUnusedCredentials } from './revocation';
import { providerCredentials, providerSyncs } from './tables';

/**
 * Disconnects every cloud provider of a user whose account is about to be deleted. A revocation that fails does not
 * reject: a job retries it after the account is gone. Call it outside `writeAccount`, whose lock it takes.
 */
export async function revokeAllConnections(context: Context, userId: string): Promise<void> {
  const credentialIds = await writeAccount(context.db, userId, async (account) => {
    const syncs = await account.list(providerSyncs);
    for (const { provider } of syncs) await disconnectProvider(account, provider);
    return syncs.flatMap((sync) => sync.credentialId ?? []);
  });
  await revokeUnusedCredentials(context, oneOf(providerCredentials.id, credentialIds));
}
