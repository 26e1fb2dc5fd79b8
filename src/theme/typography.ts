import type {TextStyle} from 'react-native';

/** Each weight is its own family, named like its file, so `fontWeight` is never set. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  mono: 'JetBrainsMono-Regular',
} as const;

/** The code font would otherwise draw `<=` and `!=` as single signs. */
const NO_LIGATURES: TextStyle['fontVariant'] = ['no-contextual'];

export const typography = {
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  cell: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums']},
  smallLabel: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  tiny: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 14},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: {fontFamily: fonts.mono, fontSize: 13, lineHeight: 19, fontVariant: NO_LIGATURES},
  smallMono: {fontFamily: fonts.mono, fontSize: 11, lineHeight: 16, fontVariant: NO_LIGATURES},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
