import { use } from 'react';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { selectHealthConnection, type HealthSync } from '../../lib/health/healthSync';
import { Button, Group, Hint, IconTile, Notice, SwitchRow, useDialog } from '../common';
import { describeLastSync } from '../connections/statusText';
import { useDisconnect } from '../connections/useDisconnect';
import { HealthSyncContext } from './HealthProvider';

function HealthConnection({ healthSync }: { healthSync: HealthSync }) {
  const { clock } = useAccount();
  const { confirm } = useDialog();
  const checkpoint = useObservable(healthSync.checkpoint);
  const connection = useAppSelector(selectHealthConnection);
  const isConnected = checkpoint !== null && connection !== undefined;

  const retry = useAction(() => healthSync.syncWorkouts());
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
          leading={<IconTile name="heart-pulse" tone={isConnected ? 'action' : 'secondary'} size={44} />}
          value={isConnected}
          onChange={isConnected ? disconnect.run : connect.run}
        />
      </Group>
      {isConnected && connection.state === 'error' && (
        <Notice
          icon="sync-alert"
          tone="due"
          title="Apple Health sync failed"
          detail="New workouts may be missing. Those already here are safe."
        >
          <Button
            label="Retry"
            spokenLabel="Retry Apple Health"
            kind="secondary"
            size="thumb"
            busy={retry.busy}
            onPress={retry.run}
          />
        </Notice>
      )}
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
