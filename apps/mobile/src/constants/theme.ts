import type { TextStyle } from 'react-native';
import { colors, mapColors } from '@bikeskilog/core/look';

export { colors, mapColors };

export type Tone = Exclude<keyof typeof colors, 'canvas' | 'card' | 'raised' | 'hairline'>;

/** A role's color as a see-through fill or border. */
export const tint = (tone: keyof typeof colors, opacity: number): string =>
  colors[tone] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const scrim = '#000000B3';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 14, card: 18, sheet: 24, pill: 999 } as const;

/** The least height and width of anything pressed, in points. */
export const touch = { thumb: 44, button: 50, glove: 66 } as const;

export const fonts = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  figures: 'BarlowSemiCondensed_600SemiBold',
} as const;

const figures = (fontSize: number): TextStyle => ({
  fontFamily: fonts.figures,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
  fontVariant: ['tabular-nums'],
});

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 1.1, textTransform: 'uppercase' },
  smallFigure: figures(18),
  compactFigure: figures(21),
  figure: figures(27),
  largeFigure: figures(34),
  heroFigure: figures(52),
  clock: figures(70),
} satisfies Record<string, TextStyle>;
