import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { formatClock } from '@bikeskilog/core/format';
import { colors, space, touch } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import { Icon, Tap, Text } from '../common';
import { getDisplayStatus, STATUS_BADGES } from './labels';
import { useRecorderState, useRecordingProgress } from './useRecorder';
import { useRecordingWarning, WARNINGS } from './warnings';

function ActiveStrip() {
  const format = useFormat();
  const progress = useRecordingProgress();
  const warning = useRecordingWarning(progress);
  if (!progress) return null;

  const isLosingData = warning !== null && WARNINGS[warning].tone === 'due';
  const { label, tone, icon } = isLosingData
    ? { ...WARNINGS[warning], label: WARNINGS[warning].title }
    : STATUS_BADGES[getDisplayStatus(progress)];
  return (
    <Tap testID="recording-strip" onPress={() => router.navigate('/record')} style={styles.strip}>
      <Icon name={icon} tone={tone} size={24} />
      <Text kind="button" tone={tone} style={styles.label}>
        {label}
      </Text>
      {!isLosingData && (
        <Text kind="smallFigure">
          {formatClock(progress.durationSec)} · {format.distance(progress.totals.distanceM).text}
        </Text>
      )}
      <Icon name="chevron-right" tone="secondary" size={18} />
    </Tap>
  );
}

/** Shown above the tab bar on the other tabs while there is an unsaved recording. */
export function RecordingStrip() {
  const { header } = useRecorderState();
  return header && <ActiveStrip key={header.id} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.glove,
    paddingHorizontal: space.lg,
    backgroundColor: colors.raised,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
