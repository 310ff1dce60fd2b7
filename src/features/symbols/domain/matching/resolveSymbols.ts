import type { KeywordCandidates } from './findKeywords';
import { isSightObject, isWrittenAsName, passesHomographRules } from './homographs';
import type { Lexicon } from './lexicon';
import { hasNearbyPattern } from './neighbors';
import type { KeywordMatch, Mention, Token } from './token';

/** A context keyword whose context holds wins over a plain keyword with up to two affix letters fewer. */
const CONTEXT_BONUS = 2.5;
/** It wins over a common word with one affix letter fewer. */
const CONTEXT_TOLERANCE = 1;

export interface ResolvedSymbols {
  /** In text order. */
  mentions: Mention[];
  /** By token index, the phrase that covers the token. A phrase without a symbol is an ignored phrase. */
  phrases: (KeywordMatch | undefined)[];
}

function toMention({ keyword, first, last, reading }: KeywordMatch): Mention | undefined {
  return keyword.symbol && { keyword, first, last, reading, symbol: keyword.symbol };
}

function coversText(tokens: Token[], match: KeywordMatch): boolean {
  return match.first === 0 && match.last === tokens.length - 1;
}

function hasContext(tokens: Token[], match: KeywordMatch): boolean {
  return !match.keyword.context || hasNearbyPattern(tokens, match, match.keyword.context);
}

/**
 * Longest first; then a context keyword, a plain keyword, an ignored phrase; then one that starts with a content word,
 * so that "the prophet Noah" is not "the Prophet"; then the least inflected.
 */
function comparePhrases(tokens: Token[], left: KeywordMatch, right: KeywordMatch): number {
  const getPriority = ({ keyword }: KeywordMatch): number => Number(!!keyword.context) + Number(!!keyword.symbol);
  return (
    right.keyword.pattern.length - left.keyword.pattern.length ||
    getPriority(right) - getPriority(left) ||
    Number(tokens[left.first]?.isFunctionWord) - Number(tokens[right.first]?.isFunctionWord) ||
    left.reading.cost - right.reading.cost ||
    left.first - right.first
  );
}

function selectPhrases(tokens: Token[], candidates: KeywordMatch[]): ResolvedSymbols['phrases'] {
  const phrases = new Array<KeywordMatch | undefined>(tokens.length).fill(undefined);
  const eligible = candidates.filter((match) => !match.keyword.cue && hasContext(tokens, match));
  if (eligible.length === 0)
    eligible.push(...candidates.filter((match) => match.keyword.symbol && coversText(tokens, match)));
  for (const match of eligible.sort((left, right) => comparePhrases(tokens, left, right))) {
    if (!phrases.slice(match.first, match.last + 1).some(Boolean)) phrases.fill(match, match.first, match.last + 1);
  }
  return phrases;
}

/** Returns the match with the lowest cost, or undefined when matches of different symbols share it. */
function selectCheapest(matches: KeywordMatch[]): KeywordMatch | undefined {
  if (matches.length <= 1) return matches[0];
  const getCost = ({ keyword, reading }: KeywordMatch): number => reading.cost - (keyword.context ? CONTEXT_BONUS : 0);
  const best = matches.reduce((left, right) => (getCost(right) < getCost(left) ? right : left));
  const isAmbiguous = matches.some(
    (match) => getCost(match) === getCost(best) && match.keyword.symbol !== best.keyword.symbol,
  );
  return isAmbiguous ? undefined : best;
}

/** "Flying" is both a noun keyword and a form of the verb. Only the verb can have a subject or be negated. */
function preferParticiple(match: KeywordMatch | undefined, matches: KeywordMatch[]): KeywordMatch | undefined {
  const participle = matches.find(
    ({ keyword, reading }) => reading.verbForm === 'participle' && keyword.symbol === match?.keyword.symbol,
  );
  return match && participle ? { ...participle, reading: { ...participle.reading, cost: match.reading.cost } } : match;
}

/** Whether a known word that is not a symbol here explains the token with fewer affixes than `match` does. */
function isDisplaced(match: KeywordMatch, competitors: KeywordMatch[]): boolean {
  const isContextNoun = match.keyword.context && !match.keyword.isVerb;
  const cost = match.reading.cost - (isContextNoun ? CONTEXT_TOLERANCE : 0);
  return competitors.some(({ keyword, reading }) => {
    if (keyword.symbol === match.keyword.symbol || keyword.cue?.role === 'circumstance') return false;
    // A form that a common verb shares with another verb is the common verb: شفت is "I saw", not "she healed".
    const isSharedVerbForm =
      !keyword.cue && keyword.isVerb && match.keyword.isVerb && reading.lemma !== match.reading.lemma;
    return reading.cost < cost || (isSharedVerbForm && reading.cost === cost);
  });
}

function selectWord(
  tokens: Token[],
  token: Token,
  candidates: KeywordMatch[],
  lexicon: Lexicon,
): KeywordMatch | undefined {
  const { grammar, homographs, personalNames } = lexicon;
  const eligible: KeywordMatch[] = [];
  const contextless: KeywordMatch[] = [];
  const competitors: KeywordMatch[] = [];
  for (const match of candidates) {
    const { keyword, reading } = match;
    if (keyword.symbol && reading.isDerived) continue;
    if (keyword.symbol && personalNames.has(reading.lemma) && isWrittenAsName(token)) return undefined;
    if (!passesHomographRules(tokens, match, homographs, grammar)) continue;
    if (!keyword.symbol) competitors.push(match);
    else if (!hasContext(tokens, match)) contextless.push(match);
    else if (!token.isFunctionWord || keyword.context) eligible.push(match);
  }

  const best = preferParticiple(selectCheapest(eligible), eligible);
  if (best && !isDisplaced(best, competitors) && !isDisplaced(best, best.keyword.context ? [] : contextless))
    return best;
  const fallback = token.isFunctionWord ? undefined : selectCheapest(contextless);
  return fallback && isSightObject(tokens, fallback, grammar) && !isDisplaced(fallback, competitors)
    ? fallback
    : undefined;
}

/** A text of one word has no neighbors to consult, so the word is taken for its symbol: a plain keyword first. */
function selectOnlyWord(token: Token, candidates: KeywordMatch[]): KeywordMatch | undefined {
  const matches = candidates.filter(({ keyword, reading }) => keyword.symbol && !reading.isDerived);
  const lowestCost = Math.min(...matches.map(({ reading }) => reading.cost));
  const cheapest = matches.filter(({ reading }) => reading.cost === lowestCost);
  const best = selectCheapest(cheapest.filter(({ keyword }) => !keyword.context)) ?? selectCheapest(cheapest);
  return best && (best.reading.cost === 0 || (best.reading.cost < 1 && !token.isFunctionWord)) ? best : undefined;
}

/** Decides which symbol, if any, each token names. A phrase wins over its words, and an ambiguous word names none. */
export function resolveSymbols(tokens: Token[], candidates: KeywordCandidates, lexicon: Lexicon): ResolvedSymbols {
  const phrases = selectPhrases(tokens, candidates.phrases);
  const mentions: Mention[] = [];
  tokens.forEach((token, index) => {
    const words = candidates.words[index] ?? [];
    let match = phrases[index];
    if (!match && words.some(({ keyword }) => keyword.symbol)) {
      match =
        (tokens.length === 1 ? selectOnlyWord(token, words) : undefined) ?? selectWord(tokens, token, words, lexicon);
    }
    const mention = match?.first === index ? toMention(match) : undefined;
    if (mention) mentions.push(mention);
  });
  return { mentions, phrases };
}
