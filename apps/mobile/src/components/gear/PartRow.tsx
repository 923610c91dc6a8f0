import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Gear } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';
import type { PartWear } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { Tap, Text } from '../common';
import { SplitLine } from './SplitLine';
import { StatusChip } from './StatusChip';
import { WearBar } from './WearBar';
import { formatForecast, formatRemainingHours, formatUsage } from './wearText';

interface PartRowProps {
  gear: Gear;
  wear: PartWear;
  /** For lists that mix the parts of several items. */
  showGearName?: boolean;
}

/** A part's wear. Pressing it opens the part's ledger. */
export function PartRow({ gear, wear, showGearName }: PartRowProps) {
  const forecast = formatForecast(wear, gear);
  const remainingHours = <Text kind="detail">{formatRemainingHours(wear)}</Text>;
  return (
    <Tap testID="part-row" onPress={() => router.push(`/part/${wear.part.id}`)} style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text kind="strong">{partLabel(wear.part)}</Text>
          {showGearName && <Text kind="detail">{gear.name}</Text>}
        </View>
        {forecast ? remainingHours : null}
        <StatusChip wear={wear} />
      </View>
      <WearBar wear={wear} />
      <SplitLine>
        <Text kind="detail">{formatUsage(wear)}</Text>
        {forecast ? <Text kind="detail">{forecast}</Text> : remainingHours}
      </SplitLine>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 11 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
