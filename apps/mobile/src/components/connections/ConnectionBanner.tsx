import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { Button, Notice } from '../common';
import { useCloudConnections, type CloudConnection } from './useCloudConnections';
import { useSignIn } from './useSignIn';
import { useSyncRequest } from './useSyncRequest';

function RetryNotice({ connection }: { connection: CloudConnection }) {
  const retry = useSyncRequest(connection.provider, 'sync');
  const label = SOURCE_LABELS[connection.provider];
  const isBusy = retry.busy || connection.importStatus?.isSyncing;
  return (
    <Notice
      icon="sync-alert"
      tone="due"
      title={`${label} sync failed`}
      detail="New activities may be missing. Those already here are safe."
    >
      <Button
        label="Retry"
        spokenLabel={`Retry ${label}`}
        kind="secondary"
        size="thumb"
        busy={isBusy}
        onPress={retry.run}
      />
    </Notice>
  );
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
  return useCloudConnections()
    .filter((connection) => connection.state === 'error')
    .map((connection) => {
      const FailureNotice = connection.errorKind === 'unavailable' ? RetryNotice : ReconnectNotice;
      return <FailureNotice key={connection.id} connection={connection} />;
    });
}
