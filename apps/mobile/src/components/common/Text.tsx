import { Text as NativeText, type TextProps } from 'react-native';
import { colors, type, type Tone } from '../../constants/theme';

/** Large text settings enlarge everything, but what is already large stops at about this size. */
const LARGEST_SCALED_SIZE = 34;
export const MAX_FONT_SCALE = 2;

export function Text({ kind = 'body', tone, style, ...rest }: TextProps & { kind?: keyof typeof type; tone?: Tone }) {
  const color = colors[tone ?? (kind === 'detail' || kind === 'label' ? 'secondary' : 'text')];
  const maxScale = Math.min(MAX_FONT_SCALE, Math.max(1, LARGEST_SCALED_SIZE / (type[kind].fontSize ?? 16)));
  return <NativeText maxFontSizeMultiplier={maxScale} {...rest} style={[type[kind], { color }, style]} />;
}
