import { Children, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, tint, touch } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  primary: { tone: 'onAction', backgroundColor: colors.action, borderColor: colors.action },
  secondary: { tone: 'text', backgroundColor: colors.raised, borderColor: colors.hairline },
  destructive: { tone: 'due', backgroundColor: tint('due', 0.1), borderColor: tint('due', 0.45) },
  plain: { tone: 'text', backgroundColor: 'transparent', borderColor: 'transparent' },
} as const;

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
}

export function Button(props: ButtonProps & { busy?: boolean; size?: keyof typeof touch; spokenLabel?: string }) {
  const { label, spokenLabel = label, onPress, kind = 'primary', icon, disabled, busy, size = 'button' } = props;
  const { tone, ...fill } = KINDS[kind];
  const gloved = size === 'glove';
  return (
    <Tap
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.pill, styles.button, fill, { minHeight: touch[size] }]}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={gloved ? 28 : 20} />
      )}
      <Text kind={gloved ? 'headline' : 'button'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** A round button whose label is spoken and not shown. */
export function IconButton({ label, icon, onPress, kind = 'plain', disabled }: ButtonProps & { icon: IconName }) {
  const { tone, ...fill } = KINDS[kind];
  return (
    <Tap aria-label={label} disabled={disabled} onPress={onPress} style={[styles.pill, styles.round, fill]}>
      <Icon name={icon} tone={tone} size={24} />
    </Tap>
  );
}

/** Buttons of equal width side by side. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  button: { flexDirection: 'row', gap: 6, paddingHorizontal: space.md, paddingVertical: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  round: { width: touch.thumb, height: touch.thumb },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
});
