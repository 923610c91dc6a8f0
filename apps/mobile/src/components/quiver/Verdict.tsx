import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space, touch } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectPartsNeedingService, selectUnresolvedActivities } from '../../store/wearSelectors';
import { Icon, Tap, Text } from '../common';
import { formatVerdict } from '../gear/wearText';

const INCOMPLETE_VERDICT = { title: 'Still fetching your log', detail: 'Wear may be higher than shown.' };

/** Answers "can I ride today?", and opens the due list when that has entries. */
export function Verdict() {
  const isComplete = useAppSelector((state) => state.records.complete);
  const parts = useAppSelector(selectPartsNeedingService);
  const { inReview, unconfirmed, withoutGear } = useAppSelector(selectUnresolvedActivities);
  const uncountedCount = inReview.length + unconfirmed.length + withoutGear.length;
  const { title, detail } = isComplete ? formatVerdict(parts, uncountedCount) : INCOMPLETE_VERDICT;

  const text = (
    <View testID="verdict" style={styles.text}>
      <Text kind="headline">{title}</Text>
      <Text kind="detail">{detail}</Text>
    </View>
  );
  if (parts.length === 0) return <View style={styles.verdict}>{text}</View>;
  return (
    <Tap onPress={() => router.push('/due')} style={styles.verdict}>
      {text}
      <Icon name="chevron-right" tone="secondary" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: touch.thumb },
  text: { flex: 1 },
});
