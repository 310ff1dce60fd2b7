import type { Locale, Localized } from '@/core/locale';
import { foldText } from '@/core/text/foldText';

import type { DreamSymbol } from './dreamSymbol';

/** Each text is folded and has a separator before and after every name or keyword, so `includes` finds whole ones. */
export interface SearchEntry {
  symbol: DreamSymbol;
  name: string;
  keywords: string;
}

const SEPARATOR = '|';
const ARABIC_ARTICLE_PATTERN = /(^|[ |])ال(?=[^ |]{2})/g;
const IGNORED_PUNCTUATION_PATTERN = /['’.()]/g;
const WORD_SEPARATOR_PATTERN = /[\s-]+/g;
const MIN_INFIX_LENGTH = 3;

const ALPHABETS: Localized = {
  tr: ' abcçdefgğhıijklmnoöpqrsştuüvwxyz',
  az: ' abcçdeəfgğhxıijkqlmnoöprsştuüvwyz',
  en: ' abcdefghijklmnopqrstuvwxyz',
  ar: ' ءابتثجحخدذرزسشصضطظعغفقكلمنهوي',
};

function foldSearchText(text: string): string {
  return foldText(text)
    .replace(IGNORED_PUNCTUATION_PATTERN, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(ARABIC_ARTICLE_PATTERN, '$1');
}

/** Returns a string whose code unit order is the alphabetical order of `locale`. Hermes has no reliable `Intl.Collator`. */
function createSortKey(name: string, locale: Locale): string {
  const isTurkic = locale === 'tr' || locale === 'az';
  const letters = isTurkic ? name.replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase() : foldSearchText(name);
  const alphabet = ALPHABETS[locale];
  let key = '';
  for (const letter of letters) {
    const index = alphabet.indexOf(letter);
    const rank = index === -1 ? alphabet.indexOf(foldText(letter) || SEPARATOR) : index;
    if (rank !== -1) key += String.fromCharCode(rank + 1);
  }
  return key;
}

export function sortSymbolsByName(symbols: DreamSymbol[], locale: Locale): DreamSymbol[] {
  return symbols
    .map((symbol) => ({ symbol, key: createSortKey(symbol.name[locale], locale) }))
    .sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)))
    .map(({ symbol }) => symbol);
}

export function createSearchEntry(symbol: DreamSymbol, locale: Locale): SearchEntry {
  const keywords = [
    ...symbol.keywords[locale],
    ...(symbol.verbKeywords?.[locale] ?? []).map((verb) => verb.replace('/', SEPARATOR)),
    ...(symbol.contextKeywords?.[locale] ?? []).map(({ keyword }) => keyword),
  ];
  return {
    symbol,
    name: foldSearchText(SEPARATOR + symbol.name[locale] + SEPARATOR),
    keywords: foldSearchText(SEPARATOR + keywords.join(SEPARATOR) + SEPARATOR),
  };
}

/**
 * Returns the symbols that match `query`, best first, and in the order of `entries` within one rank.
 * `inflectedSymbolIds` are the symbols that the matcher finds in `query`.
 */
export function rankSearchEntries(entries: SearchEntry[], query: string, inflectedSymbolIds: string[]): DreamSymbol[] {
  const folded = foldSearchText(query.replaceAll(SEPARATOR, ' ').trim());
  if (!folded) return [];
  const prefix = SEPARATOR + folded;
  const whole = prefix + SEPARATOR;
  const wordPrefix = ` ${folded}`;
  const criteria: ((entry: SearchEntry) => boolean)[] = [
    ({ name, symbol }) => name === whole && inflectedSymbolIds.includes(symbol.id),
    ({ name }) => name === whole,
    ({ keywords }) => keywords.includes(whole),
    ({ name }) => name.startsWith(prefix),
    ({ symbol }) => inflectedSymbolIds.includes(symbol.id),
    ({ name }) => name.includes(wordPrefix),
    ({ keywords }) => keywords.includes(prefix) || keywords.includes(wordPrefix),
    ({ name }) => folded.length >= MIN_INFIX_LENGTH && name.includes(folded),
  ];

  const symbolsByRank = criteria.map((): DreamSymbol[] => []);
  for (const entry of entries) {
    const isCandidate =
      entry.keywords.includes(folded) || entry.name.includes(folded) || inflectedSymbolIds.includes(entry.symbol.id);
    if (isCandidate) symbolsByRank[criteria.findIndex((meetsCriterion) => meetsCriterion(entry))]?.push(entry.symbol);
  }
  return symbolsByRank.flat();
}
