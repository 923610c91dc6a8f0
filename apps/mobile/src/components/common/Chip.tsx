import { StyleSheet, View } from 'react-native';
import { colors, radius, tint, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status as a word and a color. */
export function Chip({ label, tone = 'secondary', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <View style={[styles.chip, { backgroundColor: tint(tone, 0.12), borderColor: tint(tone, 0.45) }]}>
      {icon ? (
        <Icon name={icon} tone={tone} size={14} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      <Text kind="chip" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
