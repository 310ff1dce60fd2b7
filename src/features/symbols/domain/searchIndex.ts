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
    .replaceAll('-', ' ')
    .replaceAll('/', SEPARATOR)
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

function listKeywords({ keywords, verbKeywords, contextKeywords }: DreamSymbol, locale: Locale): string[] {
  return keywords[locale].concat(
    verbKeywords?.[locale] ?? [],
    contextKeywords?.[locale]?.map(({ keyword }) => keyword) ?? [],
  );
}

export function createSearchEntries(symbols: DreamSymbol[], locale: Locale): SearchEntry[] {
  // One call for the whole dictionary is several times faster than one for each symbol.
  const foldLines = (createLine: (symbol: DreamSymbol) => string): string[] =>
    foldSearchText(symbols.map((symbol) => SEPARATOR + createLine(symbol) + SEPARATOR).join('\n')).split('\n');
  const names = foldLines((symbol) => symbol.name[locale]);
  const keywords = foldLines((symbol) => listKeywords(symbol, locale).join(SEPARATOR));
  return symbols.map((symbol, index) => ({ symbol, name: names[index] ?? '', keywords: keywords[index] ?? '' }));
}

/**
 * Returns the symbols that match `query`, best first, and in the order of `entries` within one rank.
 * `inflectedSymbolIds` are the symbols that the matcher finds in `query`.
 */
export function rankSearchEntries(entries: SearchEntry[], query: string, inflectedSymbolIds: string[]): DreamSymbol[] {
  const folded = foldSearchText(query.replace(/[\s|/]+/g, ' ').trim());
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
