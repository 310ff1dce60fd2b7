import type { Locale, Localized } from '@/core/locale';

import type { DreamSymbol } from '../domain/dreamSymbol';
import { GRAMMARS } from '../domain/languages/grammars';
import type { LanguageRules } from '../domain/matching/languageRules';
import { buildLexicon, type Lexicon } from '../domain/matching/lexicon';
import { getCues, getSymbols } from './dictionary';

const RULE_LOADERS: Localized<() => LanguageRules> = {
  tr: () => require('@assets/data/languages/tr.json'),
  az: () => require('@assets/data/languages/az.json'),
  en: () => require('@assets/data/languages/en.json'),
  ar: () => require('@assets/data/languages/ar.json'),
};

const lexicons: Partial<Localized<Lexicon>> = {};

export function getLanguageRules(locale: Locale): LanguageRules {
  return RULE_LOADERS[locale]();
}

/** Builds an index of `symbols` with the bundled cues and language rules. */
export function createLexicon(locale: Locale, symbols: DreamSymbol[]): Lexicon {
  return buildLexicon({ locale, grammar: GRAMMARS[locale], rules: getLanguageRules(locale), symbols, cues: getCues() });
}

/** Returns the index of the whole dictionary, which is built on first use. */
export function getLexicon(locale: Locale): Lexicon {
  return (lexicons[locale] ??= createLexicon(locale, getSymbols()));
}
