import type { Lemma, Pattern, Token } from './token';

/** Every search is limited to this many tokens, so that a text without punctuation still takes linear time. */
export const MAX_TOKEN_DISTANCE = 12;
export const NOT_FOUND = -1;

export type Step = 1 | -1;

export interface TokenRange {
  first: number;
  last: number;
}

export function hasOverlap(left: TokenRange, right: TokenRange): boolean {
  return left.first <= right.last && right.first <= left.last;
}

/** Returns the token next to `index` in the direction of `step`, unless punctuation separates the two. */
export function getAdjacentToken(tokens: Token[], index: number, step: Step): Token | undefined {
  return tokens[step === 1 ? index + 1 : index]?.boundary === 'none' ? tokens[index + step] : undefined;
}

/**
 * Returns the index of the nearest token beyond `origin`, in the direction of `step`, for which `isSkipped` is false,
 * or `NOT_FOUND` when the clause ends first.
 */
export function skipTokens(
  tokens: Token[],
  origin: number,
  step: Step,
  isSkipped: (token: Token, index: number) => boolean,
): number {
  const clauseIndex = tokens[origin]?.clauseIndex;
  for (let distance = 1; distance <= MAX_TOKEN_DISTANCE; distance += 1) {
    const index = origin + step * distance;
    const token = tokens[index];
    if (!token || token.clauseIndex !== clauseIndex) break;
    if (!isSkipped(token, index)) return index;
  }
  return NOT_FOUND;
}

/** Returns the tokens around `origin` that are in the same clause. */
export function getClauseRange(tokens: Token[], origin: number): TokenRange {
  const clauseIndex = tokens[origin]?.clauseIndex;
  let first = origin;
  let last = origin;
  while (origin - first < MAX_TOKEN_DISTANCE && tokens[first - 1]?.clauseIndex === clauseIndex) first -= 1;
  while (last - origin < MAX_TOKEN_DISTANCE && tokens[last + 1]?.clauseIndex === clauseIndex) last += 1;
  return { first, last };
}

/** Whether every word of one of `patterns` occurs in the sentence near `range`, outside `range` itself. */
export function hasNearbyPattern(tokens: Token[], range: TokenRange, patterns: Pattern[]): boolean {
  if (patterns.length === 0) return false;
  const sentenceIndex = tokens[range.first]?.sentenceIndex;
  const lemmas = new Set<Lemma>();
  for (let index = range.first - MAX_TOKEN_DISTANCE; index <= range.last + MAX_TOKEN_DISTANCE; index += 1) {
    const token = tokens[index];
    if (!token || token.sentenceIndex !== sentenceIndex || (index >= range.first && index <= range.last)) continue;
    for (const { lemma } of token.readings) lemmas.add(lemma);
  }
  const isPresent = (lemma: Lemma): boolean => lemmas.has(lemma);
  return patterns.some((pattern) => pattern.every((alternatives) => alternatives.some(isPresent)));
}
