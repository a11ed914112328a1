// The type scale. Each weight is a font family, since Android cannot pick a loaded font by weight.
import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Has no line height, which shifts the text of a single-line input on iOS. */
export const inputTypography = {
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
} as const;
