import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { Button, Notice } from '../common';
import { HealthBanner } from '../health/HealthBanner';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useCloudConnections, type CloudConnection } from './useCloudConnections';
import { useSignIn } from './useSignIn';
import { useSyncRequest } from './useSyncRequest';

function RetryNotice({ connection }: { connection: CloudConnection }) {
  const retry = useSyncRequest(connection.provider, 'sync');
  const isRetrying = retry.busy || connection.importStatus?.isSyncing === true;
  return <SyncFailureNotice provider={connection.provider} isRetrying={isRetrying} onRetry={retry.run} />;
}

function ReconnectNotice({ connection }: { connection: CloudConnection }) {
  const signIn = useSignIn(connection.provider);
  const label = SOURCE_LABELS[connection.provider];
  const title =
    connection.errorKind === 'revoked' ? `Access to ${label} has ended` : `${label} is not sharing activities`;
  return (
    <Notice icon="link-variant-off" tone="due" title={title} detail="Sign in again and allow access to keep importing.">
      <Button
        label="Reconnect"
        spokenLabel={`Reconnect ${label}`}
        kind="secondary"
        size="thumb"
        busy={signIn.busy}
        onPress={signIn.run}
      />
    </Notice>
  );
}

/** One notice for each provider whose sync has failed. */
export function ConnectionBanner() {
  const failedConnections = useCloudConnections().filter((connection) => connection.state === 'error');
  return (
    <>
      {failedConnections.map((connection) => {
        const FailureNotice = connection.errorKind === 'unavailable' ? RetryNotice : ReconnectNotice;
        return <FailureNotice key={connection.id} connection={connection} />;
      })}
      <HealthBanner />
    </>
  );
}
