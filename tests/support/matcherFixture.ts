import type { SymbolMatch } from '@/core/interpretation';
import type { Locale, Localized } from '@/core/locale';
import { createLexicon } from '@/features/symbols/data/lexicons';
import type { DreamSymbol, SymbolCategory } from '@/features/symbols/domain/dreamSymbol';
import { matchSymbols } from '@/features/symbols/domain/matching/matchSymbols';

interface SymbolFixture {
  keywords?: string[];
  verbKeywords?: string[];
  contextKeywords?: Record<string, string[]>;
  cueIds?: string[];
  category?: SymbolCategory;
  weight?: number;
}

interface FixtureMatcher {
  match(text: string): SymbolMatch[];
  /** Returns each match as its symbol id followed by its cue ids: `snake+kill`. */
  describeMatches(text: string): string[];
}

function localize<Value>(value: Value): Localized<Value> {
  return { tr: value, az: value, en: value, ar: value };
}

export function createSymbol(id: string, fixture: SymbolFixture = {}): DreamSymbol {
  const { keywords = [], verbKeywords = [], contextKeywords = {}, cueIds = [] } = fixture;
  const meaning = { source: 'nabulsi', citation: { volume: 1, page: 1, term: id } } as const;
  return {
    id,
    category: fixture.category ?? 'objects',
    weight: fixture.weight ?? 3,
    name: localize(id),
    nameInSentence: localize(id),
    keywords: localize(keywords),
    verbKeywords: localize(verbKeywords),
    contextKeywords: localize(Object.entries(contextKeywords).map(([keyword, context]) => ({ keyword, context }))),
    meanings: [{ ...meaning, text: localize(`${id} text`) }],
    summaryText: localize(`${id}-meaning`),
    conditionalMeanings: cueIds.map((cueId) => ({
      ...meaning,
      cueId,
      condition: localize(`${id}-${cueId}`),
      text: localize(`${id}-${cueId}-meaning`),
    })),
  };
}

/** Returns a matcher for a small dictionary, with the app's own cues and language rules. */
export function createMatcher(locale: Locale, fixtures: Record<string, SymbolFixture>): FixtureMatcher {
  const symbols = Object.entries(fixtures).map(([id, fixture]) => createSymbol(id, fixture));
  const lexicon = createLexicon(locale, symbols);
  const match = (text: string): SymbolMatch[] => matchSymbols(text, lexicon);
  return {
    match,
    describeMatches: (text) => match(text).map(({ symbolId, cueIds }) => [symbolId, ...cueIds].join('+')),
  };
}
