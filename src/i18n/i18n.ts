// Hermes has no Intl.PluralRules; without the polyfill i18next would give Arabic only two plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/core/locale';

import { sections } from './catalogues';
import { formatNumber } from './formatNumber';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof sections]: (typeof sections)[Name]['en'] } };
  }
}

const instanceByLocale = new Map<Locale, i18n>();

function createI18n(locale: Locale): i18n {
  const translation = Object.fromEntries(Object.entries(sections).map(([name, section]) => [name, section[locale]]));
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    resources: { [locale]: { translation } },
    // React renders values as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  // `{{value, numeral}}` writes a number in the locale's digits.
  instance.services.formatter?.add('numeral', (value: number) => formatNumber(value, locale));
  return instance;
}

/** Each locale has its own instance, so a change of language is a synchronous change of provider value. */
export function getI18n(locale: Locale): i18n {
  const instance = instanceByLocale.get(locale) ?? createI18n(locale);
  instanceByLocale.set(locale, instance);
  return instance;
}
