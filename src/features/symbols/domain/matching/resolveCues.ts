import type { KeywordCandidates } from './findKeywords';
import { passesHomographRules } from './homographs';
import type { Lexicon } from './lexicon';
import { hasConditionalMeaning } from './nounPhrases';
import type { ResolvedSymbols } from './resolveSymbols';
import type { CueMatch, KeywordMatch, Token } from './token';

/** A word can be a cue and a symbol at once, so a cue needs only a reading about as cheap as the best one. */
const COST_TOLERANCE = 1;

function toCueMatches(matches: KeywordMatch[]): CueMatch[] {
  const cueMatches: CueMatch[] = [];
  for (const { keyword, first, last, reading } of matches) {
    if (keyword.cue) cueMatches.push({ keyword, first, last, reading, cue: keyword.cue });
  }
  return cueMatches;
}

/** A circumstance and a variant share their words with other cues and with phrases. */
function isExclusive({ cue }: CueMatch): boolean {
  return cue.role !== 'circumstance' && cue.role !== 'variant';
}

/**
 * A word of an ignored phrase or of a compound noun is not a cue: "fell asleep", "the Black Stone". The exception is a
 * state for which the compound's own symbol has a meaning: "baby boy".
 */
function isInsideOtherPhrase(match: CueMatch, phrases: ResolvedSymbols['phrases']): boolean {
  const phrase = phrases[match.first];
  if (!phrase || !isExclusive(match)) return false;
  const { symbol, isVerb } = phrase.keyword;
  if (!symbol) return true;
  if (isVerb || match.keyword.isVerb) return false;
  return match.cue.role !== 'state' || !hasConditionalMeaning(symbol, match.cue.id);
}

/** Returns the cues of the text. One word can be several cues ("fell"), but a cue phrase wins over its words. */
export function resolveCues(
  tokens: Token[],
  candidates: KeywordCandidates,
  phrases: ResolvedSymbols['phrases'],
  { homographs, grammar }: Lexicon,
): CueMatch[] {
  const cuePhrases = toCueMatches(candidates.phrases);
  const coveredIndexes = new Set<number>();
  for (const { first, last } of cuePhrases.filter(isExclusive)) coveredIndexes.add(first).add(last);

  const cueWords = toCueMatches(candidates.words.flat()).filter((match) => {
    const token = tokens[match.first];
    if (!token || token.isFunctionWord || coveredIndexes.has(match.first)) return false;
    const { bestReading } = token;
    // A passive can be a keyword in its own right (oğurlanmaq) and still be the cue's verb (oğurlamaq).
    const isPassiveOfBest = match.reading.isPassive && bestReading?.lemma.isVerb;
    if (bestReading && !isPassiveOfBest && match.reading.cost >= bestReading.cost + COST_TOLERANCE) return false;
    return passesHomographRules(tokens, match, homographs, grammar);
  });
  return [...cuePhrases, ...cueWords].filter((match) => !isInsideOtherPhrase(match, phrases));
}
