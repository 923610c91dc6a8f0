import { StyleSheet, View } from 'react-native';
import type { Activity } from '@bikeskilog/core/api';
import { countOf, deviceDay } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAccount, useFormat, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useActivityExport } from '../../hooks/useActivityExport';
import { planDiscard } from '../../store/queue/dependencies';
import type { Write } from '../../store/queue/write';
import { Button, ButtonRow, Chip, Row, useDialog } from '../common';

export function UnsentRow({ write }: { write: Write }) {
  const account = useAccount();
  const format = useFormat();
  const { confirm } = useDialog();
  const activity = useRecord('activities', write.trackRef);
  const retry = useAction(() => account.retryWrite(write.seq));

  const discard = useAction(async () => {
    const others = planDiscard(account.store.getState().queue, write).dropped.length - 1;
    const along = others > 0 ? `, along with ${countOf(others, 'later change')} to it` : '';
    const message = `“${write.title}” is only on this phone. It will be gone for good${along}.`;
    if (await confirm({ title: 'Discard this change?', message, action: 'Discard', destructive: true })) {
      await account.discardWrite(write.seq);
    }
  });

  return (
    <>
      <Row
        title={write.title}
        detail={write.problem ?? `Made ${format.day(deviceDay(write.queuedAt))}`}
        trailing={write.state === 'failed' ? <Chip label="Failed" tone="due" /> : <Chip label="Waiting" />}
      />
      {write.problem !== undefined && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button label="Retry" kind="secondary" size="thumb" disabled={retry.busy} onPress={retry.run} />
            {activity && <ExportButton activity={activity} />}
            <Button label="Discard" kind="destructive" size="thumb" onPress={discard.run} />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

function ExportButton({ activity }: { activity: Activity }) {
  const { run, busy } = useActivityExport(activity);
  return <Button label="Export" kind="secondary" size="thumb" disabled={busy} onPress={() => run('gpx')} />;
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingBottom: space.md },
});
