import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useCloudConnections, type CloudConnection } from './useCloudConnections';

const PROGRESS_POLL_INTERVAL_MS = 1500;

function ProviderWatcher({ connection }: { connection: CloudConnection }) {
  const { crashes } = useServices();
  const { sync, store, clock } = useAccount();
  const { provider, errorKind } = connection;
  const { isSyncing, rateLimitedUntil } = connection.importStatus ?? {};

  useEffect(() => {
    if (errorKind) crashes.report(new Error(`The ${provider} sync failed: ${errorKind}`), 'provider sync');
  }, [crashes, provider, errorKind]);

  useEffect(() => {
    if (!isSyncing) return;
    const timer = setInterval(() => {
      const isRateLimited = rateLimitedUntil && Date.parse(rateLimitedUntil) > clock.now();
      if (AppState.currentState === 'active' && !isRateLimited && !store.getState().sync.problem) sync.soon();
    }, PROGRESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sync, store, clock, isSyncing, rateLimitedUntil]);

  return null;
}

/** Reports each failed sync to the crash reporter, and reads the change feed more often while an import runs. */
export function ConnectionWatcher() {
  return useCloudConnections().map((connection) => <ProviderWatcher key={connection.id} connection={connection} />);
}
