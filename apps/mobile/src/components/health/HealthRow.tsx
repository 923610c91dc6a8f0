import { use } from 'react';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { selectHealthConnection, type HealthSync } from '../../lib/health/healthSync';
import { Group, Hint, IconTile, SwitchRow, Text, useDialog } from '../common';
import { describeLastSync } from '../connections/statusText';
import { useDisconnect } from '../connections/useDisconnect';
import { HealthSyncContext } from './HealthProvider';

function HealthConnection({ healthSync }: { healthSync: HealthSync }) {
  const { clock } = useAccount();
  const { confirm } = useDialog();
  const checkpoint = useObservable(healthSync.checkpoint);
  const connection = useAppSelector(selectHealthConnection);
  const isConnected = checkpoint !== null && connection !== undefined;
  const hasError = isConnected && connection.state === 'error';
  const connectedTone = hasError ? 'due' : 'action';

  const disconnect = useDisconnect('health');
  const connect = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Connect Apple Health?',
      message:
        'Your rides and snow days, with their routes, are uploaded to your Bike Ski Log account. Nothing else is.',
      action: 'Continue',
    });
    if (isConfirmed) await healthSync.connectHealth();
  });

  return (
    <>
      <Group role="group" aria-label="Apple Health">
        <SwitchRow
          title="Apple Health"
          detail={
            isConnected
              ? describeLastSync(checkpoint.lastSyncAt, clock.now())
              : 'Rides and snow days from your Apple Watch'
          }
          leading={<IconTile name="heart-pulse" tone={isConnected ? connectedTone : 'secondary'} size={44} />}
          value={isConnected}
          onChange={isConnected ? disconnect.run : connect.run}
        >
          {hasError && (
            <Text kind="detail" tone="due">
              Sync failed
            </Text>
          )}
        </SwitchRow>
      </Group>
      {isConnected && connection.state === 'connected' && (
        <Hint>
          Missing a workout? In the Health app, open Sharing, then Apps, and allow Workouts and Workout Routes.
        </Hint>
      )}
    </>
  );
}

export function HealthRow() {
  const healthSync = use(HealthSyncContext);
  return healthSync && <HealthConnection healthSync={healthSync} />;
}
