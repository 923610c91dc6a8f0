import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStopwatch, type Formatter } from '@bikeskilog/core/format';
import { isUplift, type SegmentKind } from '@bikeskilog/core/track';
import { colors } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useAccount';
import { formatGrade } from '../../../lib/activity/figures';
import { isFlat, type SegmentSummary } from '../../../lib/activity/segments';
import { IconTile, Row, Text, type IconName } from '../../common';

const KIND_ICONS: Record<SegmentKind, IconName> = {
  pedaled: 'arrow-top-right',
  descent: 'arrow-bottom-right',
  lift: 'gondola',
  shuttle: 'van-passenger',
};

function formatMeasures({ distanceM, gainM }: SegmentSummary, format: Formatter): string {
  const length = format.distance(distanceM).text;
  if (gainM === null || distanceM === 0) return length;
  return `${length} · ${gainM >= 0.5 ? '+' : ''}${format.height(gainM).text} · ${formatGrade(gainM / distanceM)}`;
}

interface SegmentRowProps {
  segment: SegmentSummary;
  isSelected: boolean;
  onPress(): void;
}

export function SegmentRow({ segment, isSelected, onPress, children }: PropsWithChildren<SegmentRowProps>) {
  const format = useFormat();
  const icon = isFlat(segment) ? 'arrow-right' : KIND_ICONS[segment.kind];
  return (
    <View style={isSelected && styles.selected}>
      <Row
        testID="segment-row"
        aria-expanded={isSelected}
        title={segment.name}
        detail={formatMeasures(segment, format)}
        leading={<IconTile name={icon} tone={isUplift(segment.kind) ? 'uplift' : 'track'} size={40} />}
        trailing={<Text kind="smallFigure">{formatStopwatch(segment.movingSec)}</Text>}
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.raised },
});
