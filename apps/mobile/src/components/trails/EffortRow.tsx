import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isCounted } from '@bikeskilog/core/activity';
import { formatStopwatch } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectPersonalBests, type EffortDetails } from '../../store/trailSelectors';
import { Icon, Row, Text } from '../common';

/** Below this width, at normal text size, the time and its comparison leave too little room for the title. */
const MIN_INLINE_WIDTH = 360;

function EffortComparison({ effort }: { effort: EffortDetails }) {
  const best = useAppSelector(selectPersonalBests).get(effort.trailId);
  if (!best || !isCounted(effort.activity)) return <Text kind="detail">Not counted</Text>;
  if (best.id !== effort.id) return <Text kind="detail">+{formatStopwatch(effort.elapsedSec - best.elapsedSec)}</Text>;
  return (
    <View style={styles.best}>
      <Icon name="trophy" tone="track" size={15} />
      <Text kind="chip" tone="track">
        Personal best
      </Text>
    </View>
  );
}

interface EffortRowProps {
  effort: EffortDetails;
  title: string;
  detail?: string;
  onPress(): void;
}

export function EffortRow({ effort, ...row }: EffortRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const result = (
    <View style={width / fontScale < MIN_INLINE_WIDTH ? styles.stacked : styles.inline}>
      <EffortComparison effort={effort} />
      <Text kind="smallFigure">{formatStopwatch(effort.elapsedSec)}</Text>
    </View>
  );
  return <Row {...row} testID="effort-row" trailing={result} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  best: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
