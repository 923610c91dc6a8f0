import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Stat } from './Stat';

/** Figures in three aligned columns. A figure that needs more width takes it, and the row wraps. */
export function StatGrid({ stats }: { stats: ComponentProps<typeof Stat>[] }) {
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.label} style={styles.cell}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { minWidth: '33.3%', paddingRight: space.xs },
});
