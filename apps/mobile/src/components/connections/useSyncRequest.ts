import type { CloudProviderName } from '@bikeskilog/core/api';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

/** Asks the server to sync recent activities or the full history. The progress arrives through the change feed. */
export function useSyncRequest(provider: CloudProviderName, kind: 'sync' | 'history') {
  const { api, sync } = useAccount();
  return useAction(async () => {
    await api.send('POST', `/connections/${provider}/${kind}`);
    await sync.now();
  });
}
