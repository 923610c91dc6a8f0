import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

/** Aligns two children to opposite edges, and wraps the second when they do not fit. */
export function SplitLine({ children }: PropsWithChildren) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
