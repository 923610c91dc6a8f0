import { use } from 'react';
import { useAppSelector } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { selectHealthConnection, type HealthSync } from '../../lib/health/healthSync';
import { SyncFailureNotice } from '../connections/SyncFailureNotice';
import { HealthSyncContext } from './HealthProvider';

function HealthRetryNotice({ healthSync }: { healthSync: HealthSync }) {
  const isConnectedOnThisPhone = useObservable(healthSync.checkpoint) !== null;
  const hasFailed = useAppSelector(selectHealthConnection)?.state === 'error';
  const retry = useAction(() => healthSync.syncWorkouts());
  if (!isConnectedOnThisPhone || !hasFailed) return null;
  return <SyncFailureNotice provider="health" isRetrying={retry.busy} onRetry={retry.run} />;
}

export function HealthBanner() {
  const healthSync = use(HealthSyncContext);
  return healthSync && <HealthRetryNotice healthSync={healthSync} />;
}
