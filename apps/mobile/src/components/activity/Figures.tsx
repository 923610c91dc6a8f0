import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Figure } from '../../lib/activity/figures';
import { Card, Stat, StatRow } from '../common';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** The most value characters that fit in one row of four figures at the regular size and width. */
const MAX_REGULAR_CHARACTER_COUNT = 17;

export function FigureRow({ figures }: { figures: Figure[] }) {
  const isNarrow = useIsNarrowWindow();
  const characterCount = figures.reduce((sum, { value }) => sum + value.length, 0);
  const size = isNarrow || characterCount > MAX_REGULAR_CHARACTER_COUNT ? 'compactFigure' : 'figure';
  return (
    <StatRow>
      {figures.map((figure) => (
        <Stat key={figure.label} {...figure} size={size} />
      ))}
    </StatRow>
  );
}

export function FigureGrid({ figures }: { figures: Figure[] }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={styles.grid}>
      {figures.map((figure) => (
        <View key={figure.label} style={isNarrow ? styles.half : styles.third}>
          <Stat {...figure} size="compactFigure" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: space.md },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
