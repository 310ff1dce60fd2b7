export const LOCALES = ['tr', 'az', 'en', 'ar'] as const;

export type Locale = (typeof LOCALES)[number];
export type Localized<Value = string> = Record<Locale, Value>;
export type Direction = 'ltr' | 'rtl';

export const LANGUAGES: Localized<{ nativeName: string; direction: Direction }> = {
  tr: { nativeName: 'Türkçe', direction: 'ltr' },
  az: { nativeName: 'Azərbaycanca', direction: 'ltr' },
  en: { nativeName: 'English', direction: 'ltr' },
  ar: { nativeName: 'العربية', direction: 'rtl' },
};

/** Returns `languageCode` when the app supports it, otherwise English. */
export function resolveLocale(languageCode: string | null): Locale {
  return LOCALES.find((locale) => locale === languageCode) ?? 'en';
}
