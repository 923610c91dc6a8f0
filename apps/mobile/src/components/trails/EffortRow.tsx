import { StyleSheet, View } from 'react-native';
import { isCounted } from '@bikeskilog/core/activity';
import { formatStopwatch } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectPersonalBests, type EffortDetails } from '../../store/trailSelectors';
import { Icon, Row, Text } from '../common';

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
  const result = (
    <View style={styles.result}>
      <EffortComparison effort={effort} />
      <Text kind="smallFigure">{formatStopwatch(effort.elapsedSec)}</Text>
    </View>
  );
  return <Row {...row} testID="effort-row" trailing={result} />;
}

const styles = StyleSheet.create({
  result: {
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  best: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
