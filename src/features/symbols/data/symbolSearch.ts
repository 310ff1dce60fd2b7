import type { Locale, Localized } from '@/core/locale';

import type { DreamSymbol, SymbolCategory } from '../domain/dreamSymbol';
import { matchSymbols } from '../domain/matching/matchSymbols';
import { createSearchEntries, rankSearchEntries, type SearchEntry, sortSymbolsByName } from '../domain/searchIndex';
import { getSymbols } from './dictionary';
import { getLexicon } from './lexicons';

const sortedSymbols: Partial<Localized<DreamSymbol[]>> = {};
const searchEntries: Partial<Localized<SearchEntry[]>> = {};

function getSortedSymbols(locale: Locale): DreamSymbol[] {
  return (sortedSymbols[locale] ??= sortSymbolsByName(getSymbols(), locale));
}

function findSymbolsByQuery(query: string, locale: Locale): DreamSymbol[] {
  const entries = (searchEntries[locale] ??= createSearchEntries(getSortedSymbols(locale), locale));
  const inflectedSymbolIds = matchSymbols(query, getLexicon(locale)).map(({ symbolId }) => symbolId);
  return rankSearchEntries(entries, query, inflectedSymbolIds);
}

/** Returns the symbols that match `query`, best first. For an empty `query` it returns all, in alphabetical order. */
export function searchSymbols(query: string, locale: Locale, category?: SymbolCategory): DreamSymbol[] {
  const symbols = query.trim() ? findSymbolsByQuery(query, locale) : getSortedSymbols(locale);
  return symbols.filter((symbol) => !category || symbol.category === category);
}
