import type { Grammar } from './grammar';
import { expandWordList, type LanguageRules, type NeighborCondition, type WordList } from './languageRules';
import { appendValue } from './multimap';
import { getAdjacentToken, hasNearbyPattern, NOT_FOUND, skipTokens } from './neighbors';
import type { PatternCompiler } from './PatternCompiler';
import type { KeywordMatch, Lemma, Pattern, Token } from './token';

interface CompiledCondition {
  previous: Set<string>;
  next: Set<string>;
  afterNext: Set<string>;
  nearby: Pattern[];
}

interface CompiledRule {
  forms: Set<string> | undefined;
  requires: CompiledCondition | undefined;
  excludes: CompiledCondition | undefined;
}

export type HomographIndex = Map<Lemma, CompiledRule[]>;

const CAPITALIZED_PATTERN = /^\p{Lu}\p{M}*\p{Ll}/u;
const APOSTROPHE_PATTERN = /['’]/;

export function compileHomographRules(rules: LanguageRules, compiler: PatternCompiler): HomographIndex {
  const compileWords = (list: WordList | undefined): Set<string> =>
    new Set(expandWordList(list, rules).map((word) => compiler.foldWord(word)));
  const compileLemmas = (list: WordList | undefined): Pattern[] =>
    expandWordList(list, rules).flatMap((word) => compiler.compileContextWord(word));
  const compileCondition = (condition: NeighborCondition | undefined): CompiledCondition | undefined =>
    condition && {
      previous: compileWords(condition.previous),
      next: compileWords(condition.next),
      afterNext: compileWords(condition.afterNext),
      nearby: compileLemmas(condition.nearby),
    };

  const index: HomographIndex = new Map();
  for (const { lemmas, forms, partOfSpeech, requires, excludes } of rules.homographs) {
    const rule = {
      forms: forms && compileWords(forms),
      requires: compileCondition(requires),
      excludes: compileCondition(excludes),
    };
    for (const lemma of compileLemmas(lemmas).flat(2)) {
      if (!partOfSpeech || lemma.isVerb === (partOfSpeech === 'verb')) appendValue(index, lemma, rule);
    }
  }
  return index;
}

function meetsCondition(tokens: Token[], index: number, condition: CompiledCondition): boolean {
  const { previous, next, afterNext, nearby } = condition;
  const nextToken = getAdjacentToken(tokens, index, 1);
  return (
    previous.has(getAdjacentToken(tokens, index, -1)?.folded ?? '') ||
    next.has(nextToken?.folded ?? '') ||
    afterNext.has((nextToken && getAdjacentToken(tokens, index + 1, 1))?.folded ?? '') ||
    hasNearbyPattern(tokens, { first: index, last: index }, nearby)
  );
}

/** Whether `match` is by itself what the dreamer saw: "I saw a spring", "rüyamda yüz gördüm". */
export function isSightObject(tokens: Token[], match: KeywordMatch, grammar: Grammar): boolean {
  const { reading, first, last } = match;
  if (reading.lemma.isVerb || (reading.case && reading.case !== 'accusative')) return false;
  if (grammar.isHeadFinal) return getAdjacentToken(tokens, last, 1)?.classes.has('sightVerbs') ?? false;

  const verbIndex = skipTokens(tokens, first, -1, (token) => token.classes.has('determiners'));
  if (verbIndex === NOT_FOUND || !tokens[verbIndex]?.classes.has('sightVerbs')) return false;
  const next = getAdjacentToken(tokens, last, 1);
  return !next || next.isFunctionWord || grammar.adjectivePosition === 'afterNoun';
}

/** Whether the rules for the lemma of the one-word `match` permit it where it stands. */
export function passesHomographRules(
  tokens: Token[],
  match: KeywordMatch,
  homographs: HomographIndex,
  grammar: Grammar,
): boolean {
  const rules = homographs.get(match.reading.lemma);
  if (!rules) return true;
  return rules.every(({ forms, requires, excludes }) => {
    if (forms && !forms.has(tokens[match.first]?.folded ?? '')) return true;
    if (excludes && meetsCondition(tokens, match.first, excludes)) return false;
    return !requires || meetsCondition(tokens, match.first, requires) || isSightObject(tokens, match, grammar);
  });
}

/** Whether `token`, a word that is also a personal name, is written as one: "I met Rose", "Deniz'e". */
export function isWrittenAsName(token: Token): boolean {
  return (
    CAPITALIZED_PATTERN.test(token.source) && (token.boundary !== 'sentence' || APOSTROPHE_PATTERN.test(token.source))
  );
}
