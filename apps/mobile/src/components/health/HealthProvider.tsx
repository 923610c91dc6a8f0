import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { createHealthSync, selectHealthConnection, type HealthSync } from '../../lib/health/healthSync';
import type { HealthStore } from '../../lib/services/transfer';

/** Null where Apple Health does not exist. */
export const HealthSyncContext = createContext<HealthSync | null>(null);

/** Syncs when Health is connected, when the app becomes active and when Health reports a change. */
function HealthWatcher({ health, healthSync }: { health: HealthStore; healthSync: HealthSync }) {
  const { crashes } = useServices();
  const hasCheckpoint = useObservable(healthSync.checkpoint) !== null;
  const isConnected = useAppSelector(selectHealthConnection) !== undefined && hasCheckpoint;

  useEffect(() => {
    healthSync.loadCheckpoint().catch((error: unknown) => crashes.report(error, 'storage'));
  }, [healthSync, crashes]);

  useEffect(() => {
    // HealthKit crashes the app if a type is observed before access to it was requested.
    if (!isConnected) return;
    const controller = new AbortController();
    function startSync() {
      healthSync.syncWorkouts(controller.signal).catch((error: unknown) => crashes.report(error, 'storage'));
    }
    startSync();
    const unsubscribeHealth = health.subscribe(startSync);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startSync();
    });
    return () => {
      controller.abort();
      unsubscribeHealth();
      appStateSubscription.remove();
    };
  }, [isConnected, health, healthSync, crashes]);

  return null;
}

export function HealthProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const { health, crashes } = useServices();
  const healthSync = useMemo(() => health && createHealthSync(account, health, crashes), [account, health, crashes]);
  return (
    <HealthSyncContext value={healthSync}>
      {children}
      {health && healthSync && <HealthWatcher health={health} healthSync={healthSync} />}
    </HealthSyncContext>
  );
}
