import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../constants/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentedProps<T extends string> {
  label: string;
  /** Each value with its word, in order. */
  options: Partial<Record<T, string>>;
  value: T | null;
  onChange(value: T): void;
  /** Tabs switch what the screen shows. Otherwise it is a choice in a form. */
  tabs?: boolean;
  disabled?: boolean;
}

export function Segmented<T extends string>({ label, options, value, onChange, tabs, disabled }: SegmentedProps<T>) {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {(Object.entries(options) as [T, string][]).map(([option, word]) => {
        const chosen = option === value;
        return (
          <Tap
            key={option}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text kind="button" tone={chosen ? 'text' : 'secondary'} style={styles.word}>
                {word}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.card, borderRadius: radius.pill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: touch.thumb, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.hairline },
  word: { fontSize: 15, textAlign: 'center' },
});
