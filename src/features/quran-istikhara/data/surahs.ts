import type { Locale, Localized } from '@/core/locale';

/** Returns the name without the word "surah". `surahNumber` counts from 1. */
export function getSurahName(surahNumber: number, locale: Locale): string {
  const names: Localized[] = require('@assets/data/surahs.json');
  const name = names[surahNumber - 1];
  if (!name) throw new RangeError(`surahNumber must be from 1 to ${names.length}, received ${surahNumber}`);
  return name[locale];
}
