import type { Grammar } from './grammar';
import type { Keyword, KeywordMatch, Reading, Token } from './token';

const MAX_FILLER_COUNT = 2;

export interface KeywordCandidates {
  phrases: KeywordMatch[];
  /** By token index, the one-word keywords. */
  words: KeywordMatch[][];
}

/** An ignored noun phrase is an idiom, so only its last word can be inflected, and only for number: "hot dogs". */
function fitsPhrase(reading: Reading, position: number, keyword: Keyword, grammar: Grammar): boolean {
  const isIdiom = !keyword.symbol && !keyword.cue && !keyword.isVerb;
  const isFinalPlural = position === keyword.pattern.length - 1 && reading.isPlural && !reading.isDefinite;
  const isUninflected = reading.cost - (reading.preferenceCost ?? 0) < 1;
  return Boolean(!isIdiom || isUninflected || isFinalPlural) && grammar.fitsPhrase(reading, position, keyword);
}

function findPhraseReading(token: Token, keyword: Keyword, position: number, grammar: Grammar): Reading | undefined {
  const lemmas = keyword.pattern[position];
  return token.readings.find(
    (reading) => lemmas?.includes(reading.lemma) && fitsPhrase(reading, position, keyword, grammar),
  );
}

/** Whether the token at `index` is the object between the verb of a cue and its particle: "put the fire out". */
function isSeparatingObject(tokens: Token[], index: number, { cue, isVerb, pattern }: Keyword): boolean {
  if (!cue || !isVerb || pattern.length !== 2 || !tokens[index + 1]?.classes.has('separableParticles')) return false;
  const successor = tokens[index + 2];
  const isPreposition = successor?.boundary === 'none' && successor.classes.has('determiners');
  return !isPreposition && Boolean(tokens[index - 1]?.classes.has('phraseFillers'));
}

/** Matches the words of `keyword` after the first. A verb phrase may be interrupted by fillers: "cut my hair". */
function matchPhrase(tokens: Token[], start: KeywordMatch, grammar: Grammar): KeywordMatch | undefined {
  const { keyword, first } = start;
  const isHeadLast = grammar.isHeadFinal || (!keyword.isVerb && grammar.adjectivePosition === 'beforeNoun');
  let { reading, last } = start;
  let fillerCount = 0;
  let position = 1;
  while (position < keyword.pattern.length) {
    last += 1;
    const token = tokens[last];
    if (token?.boundary !== 'none') return undefined;
    const wordReading = findPhraseReading(token, keyword, position, grammar);
    if (wordReading) {
      position += 1;
      if (isHeadLast) reading = wordReading;
    } else if (keyword.isVerb && fillerCount < MAX_FILLER_COUNT && token.classes.has('phraseFillers')) {
      fillerCount += 1;
    } else if (!isSeparatingObject(tokens, last, keyword)) {
      return undefined;
    }
  }
  return fitsPhrase(start.reading, 0, keyword, grammar) ? { keyword, first, last, reading } : undefined;
}

/** Returns every keyword that the readings of `tokens` allow, before any ambiguity is resolved. */
export function findKeywords(tokens: Token[], grammar: Grammar): KeywordCandidates {
  const phrases: KeywordMatch[] = [];
  const words = tokens.map((token, index) => {
    const matches: KeywordMatch[] = [];
    const hasKnownSuccessor = (tokens[index + 1]?.readings.length ?? 0) > 0;
    const hasFillerSuccessor = tokens[index + 1]?.classes.has('phraseFillers');
    for (const reading of token.readings) {
      if (reading.isRuledOut) continue;
      for (const keyword of reading.lemma.keywords) {
        const match = { keyword, first: index, last: index, reading };
        if (keyword.pattern.length === 1) {
          matches.push(match);
        } else if (hasKnownSuccessor || hasFillerSuccessor) {
          const phrase = matchPhrase(tokens, match, grammar);
          if (phrase) phrases.push(phrase);
        }
      }
    }
    return matches;
  });
  return { phrases, words };
}
