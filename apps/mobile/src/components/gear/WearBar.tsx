import { StyleSheet, View } from 'react-native';
import { DUE_PERCENT, SOON_PERCENT, type PartWear } from '@bikeskilog/core/wear';
import { colors, radius } from '../../constants/theme';

/** Decorative: the adjacent text states the same values. The notch marks the "soon" threshold. */
export function WearBar({ wear }: { wear: PartWear }) {
  const width = `${Math.min(wear.percent, DUE_PERCENT)}%` as const;
  const backgroundColor = wear.part.enabled ? colors[wear.status] : colors.uplift;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor }]} />
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.hairline, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  notch: { position: 'absolute', left: `${SOON_PERCENT}%`, width: 2, height: '100%', backgroundColor: colors.card },
});
