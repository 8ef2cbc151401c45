// Each weight is its own family: Android ignores `fontWeight` for fonts that ship as assets.
export const FONTS = {
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semiBold: 'Onest-SemiBold',
  bold: 'Onest-Bold',
};

export const MAX_FONT_SCALE = 1.6;
/** For text that has no room to wrap, such as a badge or one of four labels in a row. */
export const COMPACT_FONT_SCALE = 1.25;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
};
