/** PostScript names, which match the file names in `assets/fonts` so that both platforms agree. */
export const FONTS = {
  medium: 'Barlow-Medium',
  mediumItalic: 'Barlow-MediumItalic',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  numeric: 'BarlowSemiCondensed-SemiBold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const TYPOGRAPHY = {
  readoutLarge: createTextStyle(FONTS.numeric, 80, 80),
  readoutMedium: createTextStyle(FONTS.numeric, 36, 44),
  readoutSmall: createTextStyle(FONTS.numeric, 26, 32),
  /** Text inside a shape of fixed size, such as a sign or a square button. */
  badge: createTextStyle(FONTS.numeric, 19, 24),
  display: createTextStyle(FONTS.bold, 32, 36),
  alert: createTextStyle(FONTS.bold, 28, 30),
  title: createTextStyle(FONTS.semiBold, 22, 28),
  headline: createTextStyle(FONTS.semiBold, 19, 24),
  body: createTextStyle(FONTS.medium, 17, 24),
  bodyStrong: createTextStyle(FONTS.semiBold, 17, 24),
  label: createTextStyle(FONTS.semiBold, 15, 18),
  caption: createTextStyle(FONTS.medium, 14, 18),
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Readouts are already large, so they follow the system's text size only up to 130%. */
export function getMaxFontScale(fontFamily: string | undefined): number {
  return fontFamily === FONTS.numeric ? 1.3 : 2;
}
