import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useSession } from '../../hooks/useSession';
import { selectUnsent } from '../../store/selectors';
import { Button, EmptyState, GroupItem, Notice, Screen } from '../common';
import { UnsentRow } from './UnsentRow';
import { useSyncStatus } from './useSyncStatus';

const TITLE = 'Unsent changes';

export function SyncScreen() {
  const unsent = useAppSelector(selectUnsent);
  const needsSignIn = useAppSelector((state) => state.sync.problem === 'signIn');
  const status = useSyncStatus();
  const { refreshing, onRefresh } = useRefresh();
  const signInAgain = useAction(useSession().signOut);

  const footer = needsSignIn ? (
    <Button label="Sign in again" busy={signInAgain.busy} onPress={signInAgain.run} />
  ) : (
    <Button label="Sync now" icon="sync" busy={refreshing} onPress={onRefresh} />
  );

  const statusNotice = status && <Notice {...status} />;

  if (unsent.length === 0) {
    return (
      <Screen title={TITLE} footer={footer}>
        {statusNotice}
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing is waiting"
          message="Every change on this phone has been uploaded."
        />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} bare footer={footer}>
      <FlashList
        data={unsent}
        keyExtractor={(write) => String(write.seq)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{statusNotice}</View>}
        renderItem={({ item, index }) => (
          <GroupItem first={index === 0} last={index === unsent.length - 1}>
            <UnsentRow key={item.seq} write={item} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
});
