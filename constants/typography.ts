export const FONT_FAMILIES = {
  regular: 'MonaSans_400Regular',
  medium: 'MonaSans_500Medium',
  semibold: 'MonaSans_600SemiBold',
  bold: 'MonaSans_700Bold',
  wordmark: 'Galada_400Regular',
};

export const TEXT_STYLES = {
  wordmark: { fontFamily: FONT_FAMILIES.wordmark, fontSize: 32, lineHeight: 52 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  detailMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For text in toolbars and over a canvas, which cannot scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.25;
