import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, space, type Tone } from '../../constants/theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface RowProps extends Partial<
  Pick<TapProps, 'onPress' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'testID'>
> {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A pressable row ends in a chevron unless this is given. Null leaves the end empty. */
  trailing?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
}

export function Row({ title, detail, tone, leading, trailing, children, onPress, ...rest }: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {detail ? <Text kind="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" tone="secondary" /> : trailing}
    </>
  );
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View testID={rest.testID} style={styles.row}>
      {content}
    </View>
  );
}

type ChoiceProps = Omit<RowProps, 'onPress' | 'role'> & { value: boolean; onChange(value: boolean): void };

export function CheckRow({ value, onChange, ...row }: ChoiceProps) {
  const box = (
    <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={value ? 'action' : 'secondary'} size={24} />
  );
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={value}
      leading={box}
      trailing={row.trailing ?? null}
      onPress={() => onChange(!value)}
    />
  );
}

export function SwitchRow({ value, onChange, disabled, ...row }: ChoiceProps) {
  const toggle = (
    <Switch
      // Unlike View, Switch ignores aria-label on iOS and Android.
      accessibilityLabel={row.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled ?? false}
      hitSlop={space.md}
      trackColor={{ false: colors.hairline, true: colors.action }}
      {...THUMB_COLORS}
      style={styles.toggle}
    />
  );
  return <Row {...row} trailing={toggle} />;
}

/** react-native-web has a second color for the thumb of a switch that is on. */
const THUMB_COLORS = { thumbColor: colors.text, activeThumbColor: colors.text };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  words: { flex: 1, gap: space.xxs },
  toggle: { height: 28 },
});
