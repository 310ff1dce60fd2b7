import type { Locale } from '../locale';

function hasDottedCapitalI(locale: Locale): boolean {
  return locale === 'tr' || locale === 'az';
}

/** Hermes delegates `toLocaleUpperCase` to the platform, so the Turkic rule for i is applied explicitly. */
export function toUpperCase(text: string, locale: Locale): string {
  return (hasDottedCapitalI(locale) ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

export function capitalizeText(text: string, locale: Locale): string {
  return toUpperCase(text.slice(0, 1), locale) + text.slice(1);
}
