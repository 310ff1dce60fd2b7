// Each weight is imported from its own path: a package's index would bundle all of its weights.
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';

export const fontSources = {
  AmiriQuran_400Regular,
  Amiri_400Regular,
  Amiri_700Bold,
  CormorantGaramond_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
};

export const fontFamilies = {
  serif: 'CormorantGaramond_600SemiBold',
  sans: 'Inter_400Regular',
  sansStrong: 'Inter_600SemiBold',
  arabicSerif: 'Amiri_400Regular',
  arabicSerifStrong: 'Amiri_700Bold',
  arabicSans: 'NotoSansArabic_400Regular',
  arabicSansStrong: 'NotoSansArabic_600SemiBold',
  quran: 'AmiriQuran_400Regular',
} satisfies Record<string, keyof typeof fontSources>;
