import type { Grammar } from './grammar';
import { appendValue } from './multimap';
import type { TokenRange } from './neighbors';
import type { Token } from './token';
import { foldWord } from './tokenize';

export const MARKER_KINDS = [
  'openers',
  'frames',
  'sleep',
  'narration',
  'scenes',
  'waking',
  'realLife',
  'questions',
  'closing',
  'similes',
  'exceptions',
] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

/**
 * Uninflected phrases by kind. In a phrase, `|` separates the alternatives of a word, and `_` is any word.
 * `proclitics` are the letters that can be prefixed to the first word, and `presentEndings` the folded
 * endings of the present tense.
 */
export type MarkerRules = Partial<Record<MarkerKind | 'proclitics' | 'presentEndings', string[]>>;

interface MarkerPattern {
  kind: MarkerKind;
  /** The number of wildcards before `words`. */
  leadingCount: number;
  /** The folded alternatives of each word, or undefined for a wildcard. */
  words: (Set<string> | undefined)[];
}

export interface MarkerIndex {
  patternsByFirstWord: Map<string, MarkerPattern[]>;
  proclitics: string[];
  presentEnding: RegExp | undefined;
}

export interface Marker extends TokenRange {
  kind: MarkerKind;
}

const WILDCARD = '_';

export function compileMarkers(rules: MarkerRules, grammar: Grammar): MarkerIndex {
  const compileWord = (word: string): Set<string> | undefined =>
    word === WILDCARD ? undefined : new Set(word.split('|').map((text) => foldWord(grammar.normalizeWord(text))));
  const patternsByFirstWord = new Map<string, MarkerPattern[]>();
  for (const kind of MARKER_KINDS) {
    for (const phrase of rules[kind] ?? []) {
      const words = phrase.split(' ').map(compileWord);
      const leadingCount = words.findIndex(Boolean);
      const pattern = { kind, leadingCount, words: words.slice(leadingCount) };
      words[leadingCount]?.forEach((word) => appendValue(patternsByFirstWord, word, pattern));
    }
  }
  const presentEnding = rules.presentEndings && new RegExp(`.(?:${rules.presentEndings.join('|')})$`);
  return { patternsByFirstWord, proclitics: rules.proclitics ?? [], presentEnding };
}

function listPatterns(token: Token, { patternsByFirstWord, proclitics }: MarkerIndex): MarkerPattern[] | undefined {
  // The `folded` form of a function word lacks its proclitic.
  const word = token.text.length > token.folded.length ? foldWord(token.text) : token.folded;
  const patterns = patternsByFirstWord.get(word);
  const stemPatterns = proclitics.includes(word.charAt(0)) ? patternsByFirstWord.get(word.slice(1)) : undefined;
  return patterns && stemPatterns ? [...patterns, ...stemPatterns] : (patterns ?? stemPatterns);
}

function matchesPattern(tokens: Token[], start: number, { words }: MarkerPattern): boolean {
  for (let offset = 1; offset < words.length; offset += 1) {
    const token = tokens[start + offset];
    if (token?.boundary !== 'none' || words[offset]?.has(token.folded) === false) return false;
  }
  return true;
}

/** Returns the markers of the text in order. Of those that start at one word, the longest wins. */
export function findMarkers(tokens: Token[], index: MarkerIndex): Marker[] {
  const markers: Marker[] = [];
  let last = -1;
  tokens.forEach((token, start) => {
    const patterns = start > last ? listPatterns(token, index) : undefined;
    if (!patterns) return;
    let longest: MarkerPattern | undefined;
    for (const pattern of patterns) {
      if (pattern.words.length > (longest?.words.length ?? 0) && matchesPattern(tokens, start, pattern)) {
        longest = pattern;
      }
    }
    if (!longest) return;
    const minFirst = Math.max(last + 1, start - longest.leadingCount);
    let first = start;
    while (first > minFirst && tokens[first]?.boundary === 'none') first -= 1;
    last = start + longest.words.length - 1;
    markers.push({ kind: longest.kind, first, last });
  });
  return markers;
}
