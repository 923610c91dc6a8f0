import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

/** Blocks of these heights, in the shape of what is loading. */
export function Skeleton({ heights = [72, 120, 120] }: { heights?: number[] }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {heights.map((height, at) => (
        <View key={at} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  block: { backgroundColor: colors.card, borderRadius: radius.card },
});
