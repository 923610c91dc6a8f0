import type { ProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDialog, useToast } from '../common';

/** Removing a long history recomputes every activity that another source also has. */
const DISCONNECT_TIMEOUT_MS = 60_000;

export function useDisconnect(provider: ProviderName) {
  const { api, sync } = useAccount();
  const { ask } = useDialog();
  const showToast = useToast();
  const label = SOURCE_LABELS[provider];
  const routeWarning = provider === 'karoo' ? ' Either way, Karoo deletes the routes you sent to it.' : '';

  return useAction(async () => {
    const activities = await ask({
      title: `Disconnect ${label}?`,
      message: `Nothing new will be imported. You can keep the activities from ${label}, or remove them and their wear.${routeWarning}`,
      answers: [
        { label: 'Keep activities', value: 'keep' },
        { label: 'Remove activities', value: 'remove', kind: 'destructive' },
      ],
      cancel: 'Stay connected',
    });
    if (!activities) return;
    // Uploads queued activities first, so that a removal includes them.
    await sync.now();
    await api.send('DELETE', `/connections/${provider}?activities=${activities}`, { timeoutMs: DISCONNECT_TIMEOUT_MS });
    await sync.now();
    showToast(`${label} is disconnected`);
  });
}
