import { useEffect, useState } from 'react';
import { configuredProvidersReply, type CloudProviderName } from '@bikeskilog/core/api';
import { useAccount, useAppSelector } from '../../hooks/useAccount';

/** The providers that the server's operator has set up, or null while that is unknown. */
export function useConfiguredProviders(): CloudProviderName[] | null {
  const { api } = useAccount();
  const isOnline = useAppSelector((state) => state.sync.online);
  const [providers, setProviders] = useState<CloudProviderName[] | null>(null);

  useEffect(() => {
    if (!isOnline) return;
    api.json(configuredProvidersReply, 'GET', '/connections/providers').then(
      (reply) => setProviders(reply.providers),
      // Every switch then stays enabled, and the server explains a provider that is not set up.
      () => setProviders(null),
    );
  }, [api, isOnline]);

  return providers;
}
