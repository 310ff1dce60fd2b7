import { StyleSheet, type TextStyle } from 'react-native';

import { fontFamilies } from '@/theme/fonts';
import { mushafColors } from '@/theme/mushafColors';

/** Ink reaches 1.8 em above the baseline and 0.95 em below. A platform clips what leaves a shorter line box. */
export const INK_HEIGHT_EM = 3.2;

export const tokenColorStyles = StyleSheet.create({
  word: { color: mushafColors.ink },
  divineName: { color: mushafColors.divineName },
  ornament: { color: mushafColors.ornamentInk },
});

export function getQuranTextStyle(fontSize: number): TextStyle {
  return { fontFamily: fontFamilies.quran, fontSize, lineHeight: fontSize * INK_HEIGHT_EM, writingDirection: 'rtl' };
}
