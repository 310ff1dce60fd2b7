import type { Interpretation } from '@/core/interpretation';
import type { Locale } from '@/core/locale';

import { createSummary } from '../domain/createSummary';
import { matchSymbols } from '../domain/matching/matchSymbols';
import { DICTIONARY_VERSION, findSymbol } from './dictionary';
import { getLexicon } from './lexicons';

/** Loads the dictionary and builds the index of `locale`, so that the first interpretation does not wait for them. */
export function prepareInterpreter(locale: Locale): void {
  getLexicon(locale);
}

/** Matches `text` against the keywords of `keywordLocale`, and writes the summary in `locale`. */
export function interpretDream(text: string, locale: Locale, keywordLocale: Locale = locale): Interpretation {
  const matches = matchSymbols(text, getLexicon(keywordLocale));
  const topics = matches.flatMap(({ symbolId, cueIds }) => {
    const symbol = findSymbol(symbolId);
    return symbol ? [{ symbol, cueId: cueIds[0] }] : [];
  });
  return {
    matches,
    summary: createSummary(topics, locale),
    locale,
    keywordLocale,
    dictionaryVersion: DICTIONARY_VERSION,
  };
}
