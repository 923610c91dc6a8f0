import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>; onPress(): void };

/** Anything pressed: it has a role, and shows that it is pressed or disabled. */
export function Tap({ style, onPress, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
