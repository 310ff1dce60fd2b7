import type { Interpretation, Span } from '@/core/interpretation';
import type { Locale } from '@/core/locale';

import { DICTIONARY_VERSION, getSymbols } from './dictionary';

export function prepareInterpreter(_locale: Locale): void {
  getSymbols();
}

export function interpretDream(text: string, locale: Locale, keywordLocale: Locale = locale): Interpretation {
  const words = [...text.matchAll(/\p{L}+/gu)];
  const found = getSymbols()
    .map((symbol) => ({
      symbol,
      spans: words
        .filter(([word]) => symbol.keywords[keywordLocale].includes(word.toLowerCase()))
        .map((word): Span => [word.index, word.index + word[0].length]),
    }))
    .filter(({ spans }) => spans.length > 0)
    .slice(0, 8);
  return {
    matches: found.map(({ symbol, spans }) => ({ symbolId: symbol.id, spans, cueIds: [], cueSpans: [] })),
    summary: found.map(({ symbol }) => symbol.summaryText[locale]).join(', '),
    locale,
    keywordLocale,
    dictionaryVersion: DICTIONARY_VERSION,
  };
}
