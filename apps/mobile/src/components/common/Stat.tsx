import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, space, type Tone } from '../../constants/theme';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  size?: 'compactFigure' | 'figure' | 'largeFigure' | 'clock';
  centered?: boolean;
}

/** A figure over its label. A `Measure` from the formatter can be spread into it. */
export function Stat({ label, value, unit, tone, size = 'figure', centered }: StatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      style={[styles.stat, centered && styles.centered]}
    >
      <Text kind={size} tone={tone} numberOfLines={1}>
        {value}
        {unit ? <Text kind="detail" style={styles.unit}>{` ${unit}`}</Text> : null}
      </Text>
      <Text kind="label">{label}</Text>
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  stat: { flexGrow: 1 },
  centered: { alignItems: 'center' },
  unit: { fontFamily: fonts.figures },
});
