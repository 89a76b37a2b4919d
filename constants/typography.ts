/** Each name is also the base name of a file in assets/fonts, which is how the widget finds it. */
export const fonts = { regular: 'Nunito-SemiBold', bold: 'Nunito-ExtraBold' } as const;

export const textVariants = {
  gauge: { fontSize: 48, lineHeight: 56, fontFamily: fonts.bold },
  amount: { fontSize: 34, lineHeight: 42, fontFamily: fonts.bold },
  screenTitle: { fontSize: 26, lineHeight: 34, fontFamily: fonts.bold },
  title: { fontSize: 20, lineHeight: 27, fontFamily: fonts.bold },
  heading: { fontSize: 17, lineHeight: 23, fontFamily: fonts.bold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 11, lineHeight: 15, fontFamily: fonts.bold },
} as const;

export type TextVariant = keyof typeof textVariants;

/** The largest system font scale that the layouts hold. */
export const MAX_FONT_SCALE = 1.4;
