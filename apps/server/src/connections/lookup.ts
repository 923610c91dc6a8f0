import { eq } from 'drizzle-orm';
import type { CloudProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import type { ActivityProvider } from '@bikeskilog/providers';
import type { Account } from '../account/account';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { createReconnectError } from './httpErrors';
import { providerSyncs, type ProviderSync } from './tables';

export type AuthorizedSync = ProviderSync & { credentialId: string };

export const isAuthorized = (sync: ProviderSync | undefined): sync is AuthorizedSync => Boolean(sync?.credentialId);

export function findProvider({ providers }: Context, name: string): ActivityProvider | undefined {
  return providers.find((provider) => provider.name === name);
}

/** Answers 409 if the operator has not configured the provider. */
export function getProvider(context: Context, name: CloudProviderName): ActivityProvider {
  const provider = findProvider(context, name);
  if (!provider) throw new HttpError(409, 'notConfigured', `${SOURCE_LABELS[name]} is not set up on this server`);
  return provider;
}

/** Answers 409 unless the user has connected the provider and has not revoked access since. */
export async function getAuthorizedSync(account: Account, name: CloudProviderName): Promise<AuthorizedSync> {
  const [sync] = await account.list(providerSyncs, eq(providerSyncs.provider, name));
  if (!sync) throw new HttpError(409, 'notConnected', `Connect ${SOURCE_LABELS[name]} first`);
  if (!isAuthorized(sync)) throw createReconnectError(name);
  return sync;
}
