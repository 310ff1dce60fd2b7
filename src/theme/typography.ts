import type { TextStyle } from 'react-native';

import type { Direction } from '@/core/locale';

import { fontFamilies } from './fonts';

function createSerifStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: fontFamilies.serif, fontSize, lineHeight, fontVariant: ['lining-nums'] };
}

/** Amiri clips its marks under a tight line height, and its first letter without side padding. */
function createArabicSerifStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: fontFamilies.arabicSerif, fontSize, lineHeight, paddingHorizontal: 2 };
}

function createArabicHeadingStyle(fontSize: number, lineHeight: number): TextStyle {
  return { ...createArabicSerifStyle(fontSize, lineHeight), fontFamily: fontFamilies.arabicSerifStrong };
}

/** Fully vowelled Arabic, in any interface language. */
const scripture = createArabicSerifStyle(26, 52);

const latinStyles = {
  scripture,
  wordmark: { ...createSerifStyle(30, 36), letterSpacing: 4 },
  display: createSerifStyle(34, 40),
  title: createSerifStyle(28, 32),
  heading: createSerifStyle(23, 28),
  subheading: createSerifStyle(20, 24),
  prose: createSerifStyle(21, 27),
  bodyLarge: { fontFamily: fontFamilies.sans, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.sansStrong, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fontFamilies.sansStrong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.sansStrong, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fontFamilies.sansStrong, fontSize: 12, lineHeight: 16, letterSpacing: 1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof latinStyles;

/** No style here sets `letterSpacing`, which breaks Arabic joining. */
const arabicStyles: Record<TextVariant, TextStyle> = {
  scripture,
  wordmark: createArabicHeadingStyle(34, 58),
  display: createArabicHeadingStyle(34, 58),
  title: createArabicHeadingStyle(26, 42),
  heading: createArabicHeadingStyle(22, 38),
  subheading: createArabicHeadingStyle(19, 32),
  prose: createArabicSerifStyle(21, 38),
  bodyLarge: { fontFamily: fontFamilies.arabicSans, fontSize: 17, lineHeight: 31 },
  body: { fontFamily: fontFamilies.arabicSans, fontSize: 15, lineHeight: 27 },
  bodyStrong: { fontFamily: fontFamilies.arabicSansStrong, fontSize: 15, lineHeight: 27 },
  button: { fontFamily: fontFamilies.arabicSansStrong, fontSize: 16, lineHeight: 28 },
  caption: { fontFamily: fontFamilies.arabicSans, fontSize: 13, lineHeight: 23 },
  captionStrong: { fontFamily: fontFamilies.arabicSansStrong, fontSize: 13, lineHeight: 23 },
  overline: { fontFamily: fontFamilies.arabicSansStrong, fontSize: 13, lineHeight: 23 },
};

export const typography: Record<Direction, Record<TextVariant, TextStyle>> = { ltr: latinStyles, rtl: arabicStyles };

/** Large type is already legible, and at 200% one long Turkish word would not fit a 320 dp line. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  scripture: 1.6,
  wordmark: 1.2,
  display: 1.3,
  title: 1.3,
  heading: 1.5,
  subheading: 1.6,
  prose: 1.6,
};
