import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { space, touch } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectActiveGear } from '../../store/selectors';
import type { AppState } from '../../store/store';
import { selectPartsNeedingService, selectUnresolvedActivities } from '../../store/wearSelectors';
import { Icon, Tap, Text } from '../common';
import { formatVerdict } from '../gear/wearText';
import { selectPossibleDuplicates } from './possibleDuplicates';

const INCOMPLETE_VERDICT = { title: 'Still fetching your log', detail: 'Wear may be higher than shown.' };
const ALL_RETIRED_VERDICT = { title: 'All your gear is retired', detail: 'Add gear, or open an item to restore it.' };

function selectVerdict(state: AppState) {
  if (!state.records.complete) return INCOMPLETE_VERDICT;
  if (selectActiveGear(state).length === 0) return ALL_RETIRED_VERDICT;
  const { inReview, unconfirmed, withoutGear } = selectUnresolvedActivities(state);
  const uncountedCount =
    inReview.length + unconfirmed.length + withoutGear.length + selectPossibleDuplicates(state).length;
  return formatVerdict(selectPartsNeedingService(state), uncountedCount);
}

/** Answers "can I ride today?", and opens the due list when that has entries. */
export function Verdict() {
  const parts = useAppSelector(selectPartsNeedingService);
  const { title, detail } = useAppSelector(selectVerdict, shallowEqual);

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
