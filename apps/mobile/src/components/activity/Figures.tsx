import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Figure } from '../../lib/activity/figures';
import { Card, Stat, StatRow } from '../common';

/** The narrowest window, in points at the default font scale, that fits three grid columns. */
const THREE_COLUMN_MIN_WIDTH = 370;

export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <StatRow>
      {figures.map((figure) => (
        <Stat key={figure.label} {...figure} />
      ))}
    </StatRow>
  );
}

export function FigureGrid({ figures }: { figures: Figure[] }) {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? styles.third : styles.half;
  return (
    <Card style={styles.grid}>
      {figures.map((figure) => (
        <View key={figure.label} style={cellStyle}>
          <Stat {...figure} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: space.lg },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
