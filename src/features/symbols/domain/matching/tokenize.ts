import { foldText } from '@/core/text/foldText';

import type { Token } from './token';

const WORD_PATTERN = /\p{L}[\p{L}\p{M}\u00ad\u200c\u200d]*(?:['’‘`´]\p{L}[\p{L}\p{M}]*)*|\p{Nd}+/gu;
const APOSTROPHE_PATTERN = /[’‘`´ʼʻʿʾ]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200c\u200d]/g;
const ELONGATION_PATTERN = /(\D)\1{2,}/g;
const NON_ASCII_PATTERN = /[^ -~]/;
/** Every character except lower-case ASCII and the Arabic letters that `foldText` leaves unchanged. */
const FOLDABLE_PATTERN = /[^ -@[-~\u0621\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/g;
const SENTENCE_END_PATTERN = /[.!?؟…]/;
/** Spaces, format characters and quotation marks, or one hyphen that joins two words. */
const NO_BOUNDARY_PATTERN = /^(?:[\s\p{Cf}'’‘"“”«»]*|[-‐‑])$/u;

const foldedCharacters = new Map<string, string>();

type RawToken = Pick<Token, 'source' | 'start' | 'end' | 'boundary'>;

function classifyBoundary(separator: string): Token['boundary'] {
  if (separator === ' ' || NO_BOUNDARY_PATTERN.test(separator)) return 'none';
  return SENTENCE_END_PATTERN.test(separator) ? 'sentence' : 'clause';
}

/** Splits `text` into words and numbers. An apostrophe inside a word is part of the word. */
export function tokenize(text: string): RawToken[] {
  const tokens: RawToken[] = [];
  let previousEnd = 0;
  WORD_PATTERN.lastIndex = 0;
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const boundary = tokens.length === 0 ? 'sentence' : classifyBoundary(text.slice(previousEnd, match.index));
    previousEnd = WORD_PATTERN.lastIndex;
    tokens.push({ source: match[0], start: match.index, end: previousEnd, boundary });
  }
  return tokens;
}

/** Composes `word`, unifies its apostrophes and removes its invisible characters. */
export function cleanWord(word: string): string {
  if (!NON_ASCII_PATTERN.test(word)) return word.replace('`', "'");
  return word.replace(APOSTROPHE_PATTERN, "'").replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFKC');
}

/** Shortens a letter that is repeated three or more times for emphasis. */
export function removeElongation(word: string): string {
  return word.replace(ELONGATION_PATTERN, '$1');
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** `foldText` for a normalized word. It folds only the characters that can change, which avoids normalizing `word`. */
export function foldWord(word: string): string {
  return word.replace(FOLDABLE_PATTERN, foldCharacter);
}
