export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** Large variants scale less than body text, so that a long word fits a 320-point screen. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  headline: 1.5,
  heading: 1.8,
  tab: 1.1,
};
