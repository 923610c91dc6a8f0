import { StyleSheet, View } from 'react-native';
import { FULL_HISTORY_PROVIDER, type CloudProviderName, type Connection } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { Button, IconTile, SwitchRow, Text, type IconName } from '../common';
import { HistoryImport } from './HistoryImport';
import { describeFailed, describeLastSync, describeSkipped, describeSyncInProgress } from './statusText';
import { useDisconnect } from './useDisconnect';
import { useSignIn } from './useSignIn';
import { useSyncRequest } from './useSyncRequest';

const PROVIDER_DETAILS: Record<CloudProviderName, { icon: IconName; summary: string }> = {
  garmin: { icon: 'watch', summary: 'Rides and snow days' },
  wahoo: { icon: 'speedometer', summary: 'Rides from your ELEMNT' },
  karoo: { icon: 'cellphone-marker', summary: 'Rides from Hammerhead' },
  rwgps: { icon: 'map-marker-path', summary: 'Rides from your library' },
  strava: { icon: 'chart-timeline-variant', summary: 'Rides and snow days' },
};

interface ProviderRowProps {
  provider: CloudProviderName;
  /** Undefined while the provider is off. */
  connection: Connection | undefined;
  isConfigured: boolean;
}

function describeStatus({ provider, connection, isConfigured }: ProviderRowProps, nowMs: number): string {
  if (!isConfigured) return 'Not set up on this server';
  if (!connection) return PROVIDER_DETAILS[provider].summary;
  if (connection.importStatus?.isSyncing) return describeSyncInProgress(connection.importStatus);
  return describeLastSync(connection.lastSyncAt, nowMs);
}

export function ProviderRow(props: ProviderRowProps) {
  const { provider, connection, isConfigured } = props;
  const { clock } = useAccount();
  const signIn = useSignIn(provider);
  const disconnect = useDisconnect(provider);
  const retry = useSyncRequest(provider, 'sync');

  const label = SOURCE_LABELS[provider];
  const importStatus = isConfigured ? connection?.importStatus : null;
  const { skippedCount = 0, failedCount = 0, isSyncing = false } = importStatus ?? {};
  const hasError = connection?.state === 'error';
  const connectedTone = hasError ? 'due' : 'action';

  return (
    <View role="group" aria-label={label}>
      <SwitchRow
        title={label}
        detail={signIn.busy ? 'Connecting…' : describeStatus(props, clock.now())}
        leading={
          <IconTile name={PROVIDER_DETAILS[provider].icon} tone={connection ? connectedTone : 'secondary'} size={44} />
        }
        value={connection !== undefined || signIn.busy}
        disabled={!isConfigured && !connection}
        onChange={connection ? disconnect.run : signIn.run}
      >
        {hasError && (
          <Text kind="detail" tone="due">
            {connection.errorKind === 'unavailable' ? 'Sync failed' : 'Needs reconnecting'}
          </Text>
        )}
        {failedCount > 0 && (
          <Text kind="detail" tone="soon">
            {describeFailed(failedCount)}
          </Text>
        )}
        {skippedCount > 0 && <Text kind="detail">{describeSkipped(skippedCount)}</Text>}
      </SwitchRow>
      {failedCount > 0 && !hasError && (
        <View style={styles.action}>
          <Button
            label="Try again"
            spokenLabel={`Try ${label} again`}
            kind="secondary"
            size="thumb"
            busy={retry.busy || isSyncing}
            onPress={retry.run}
          />
        </View>
      )}
      {provider === FULL_HISTORY_PROVIDER && importStatus && (
        <View style={styles.action}>
          <HistoryImport history={importStatus.history} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 14, paddingBottom: space.md },
});
