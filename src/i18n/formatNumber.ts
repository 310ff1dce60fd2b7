import type { Locale, Localized } from '@/core/locale';
import { toArabicDigits } from '@/core/text/digits';

const GROUP_SEPARATORS: Localized = { en: ',', tr: '.', az: '.', ar: '' };

export function localizeDigits(text: string, locale: Locale): string {
  return locale === 'ar' ? toArabicDigits(text) : text;
}

/** Formats an integer. `Intl.NumberFormat` is avoided because its Arabic digits differ between platforms. */
export function formatNumber(value: number, locale: Locale): string {
  return localizeDigits(String(value).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[locale]), locale);
}
