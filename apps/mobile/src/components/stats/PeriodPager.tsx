import { StyleSheet, View } from 'react-native';
import type { PeriodKind } from '@bikeskilog/core/stats';
import { space, touch } from '../../constants/theme';
import { IconButton, Tap, Text } from '../common';

interface PeriodPagerProps {
  kind: PeriodKind;
  title: string;
  isCurrent: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage(periodCount: -1 | 1): void;
  onReset(): void;
}

export function PeriodPager({ kind, title, isCurrent, hasPrevious, hasNext, onPage, onReset }: PeriodPagerProps) {
  const heading = (
    <Text kind="heading" style={styles.centered}>
      {title}
    </Text>
  );
  return (
    <View style={styles.pager}>
      <IconButton
        label={`Previous ${kind}`}
        icon="chevron-left"
        kind="secondary"
        disabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      {isCurrent ? (
        <View style={styles.title}>
          {heading}
          <Text kind="detail">This {kind}</Text>
        </View>
      ) : (
        <Tap style={styles.title} onPress={onReset}>
          {heading}
          <Text kind="detail" tone="action">
            Back to this {kind}
          </Text>
        </Tap>
      )}
      <IconButton
        label={`Next ${kind}`}
        icon="chevron-right"
        kind="secondary"
        disabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, minHeight: touch.thumb, alignItems: 'center', justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
