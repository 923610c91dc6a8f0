import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { colors, space, touch } from '../../constants/theme';
import { Icon, Tap, Text } from '../common';
import { useSyncStatus } from './useSyncStatus';

/** A quiet line above the tabs while syncing is held up. It opens the list of unsent changes. */
export function SyncStrip() {
  const status = useSyncStatus();
  if (!status) return null;
  return (
    <Tap onPress={() => router.push('/settings/sync')} style={styles.strip}>
      <Icon name={status.icon} tone={status.tone} size={18} />
      <Text kind="detail" tone={status.tone} style={styles.text}>
        {status.title}
      </Text>
      <Icon name="chevron-right" tone="secondary" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.thumb,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
