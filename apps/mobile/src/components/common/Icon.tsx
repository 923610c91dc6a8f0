import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tint, type Tone } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'text', size = 22 }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}

export function IconTile({ name, tone = 'action', size = 52 }: IconProps) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(tone, 0.12) }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
