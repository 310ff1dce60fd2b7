import type { Lexicon } from './lexicon';
import { getAdjacentToken, NOT_FOUND, skipTokens, type Step } from './neighbors';
import type { ResolvedSymbols } from './resolveSymbols';
import type { KeywordMatch, Token } from './token';

interface NegationScope {
  tokens: Token[];
  phrases: ResolvedSymbols['phrases'];
  lexicon: Lexicon;
}

function isNegator({ tokens, phrases }: NegationScope, index: number): boolean {
  return index !== NOT_FOUND && !phrases[index] && Boolean(tokens[index]?.classes.has('negators'));
}

function getOrigin({ lexicon }: NegationScope, match: KeywordMatch): [origin: number, step: Step] {
  return lexicon.grammar.isHeadFinal ? [match.last, 1] : [match.first, -1];
}

/** Whether the subject at `subjectIndex` follows a negator and "of": "none of them", "not one of the big dogs". */
function hasNegativeQuantifier(scope: NegationScope, subjectIndex: number): boolean {
  const { tokens, lexicon } = scope;
  if (subjectIndex === NOT_FOUND || lexicon.grammar.adjectivePosition !== 'beforeNoun') return false;
  const isDeterminer = ({ classes }: Token): boolean => classes.has('determiners') || classes.has('numbers');
  const index = skipTokens(tokens, subjectIndex, -1, (token) => isDeterminer(token) || token.isModifier);
  if (!lexicon.prepositions.get(tokens[index]?.folded ?? '')?.includes('genitive')) return false;
  return isNegator(scope, skipTokens(tokens, index, -1, isDeterminer));
}

/** Whether a verb or an adjective is negated by its own suffix or by a negator: "ısırmadı", "did not bite". */
export function isPredicateNegated(scope: NegationScope, match: KeywordMatch): boolean {
  if (match.reading.isNegated) return true;
  if (match.reading.hasConjunction || match.reading.hasCopula) return false;
  const [origin, step] = getOrigin(scope, match);
  // The subject stands between an Arabic negator and its adjective: "لم يكن الماء صافيا".
  const skipsSubject =
    !match.keyword.isVerb && !match.reading.isDefinite && scope.lexicon.grammar.adjectivePosition === 'afterNoun';
  const index = skipTokens(scope.tokens, origin, step, ({ classes, bestReading }) => {
    if (classes.has('negators')) return false;
    return classes.has('auxiliaries') || classes.has('adverbs') || (skipsSubject && Boolean(bestReading?.isDefinite));
  });
  return isNegator(scope, index) || (step === -1 && match.keyword.isVerb && hasNegativeQuantifier(scope, index));
}

/** Returns the classes of the word that governs `match`, such as "tried" in "tried to bite me". */
function findGovernorClasses(scope: NegationScope, match: KeywordMatch): Token['classes'] | undefined {
  const { tokens, lexicon } = scope;
  const [origin, step] = getOrigin(scope, match);
  const index = skipTokens(tokens, origin, step, ({ classes, folded, isFunctionWord }, tokenIndex) => {
    if (!isFunctionWord || classes.has('intentWords')) return false;
    if (classes.has('auxiliaries')) return true;
    if (step === 1) return false;
    // The dreamer can stand before the auxiliary: "told me to kill it".
    if (classes.has('dreamerPronouns')) return tokens[tokenIndex + 1]?.classes.has('auxiliaries') ?? false;
    // A preposition or a complementizer links the two verbs: "afraid of falling", "أريد أن أطير".
    return (
      match.keyword.isVerb &&
      (classes.has('relativePronouns') || lexicon.prepositions.get(folded)?.includes('genitive') === true)
    );
  });
  return tokens[index]?.classes;
}

/** Whether the action of a cue is not completed: "tried to bite me", "öldürmek istedim", "ısıracaktı". */
export function isIncomplete(scope: NegationScope, match: KeywordMatch): boolean {
  return Boolean(match.reading.isIrrealis || findGovernorClasses(scope, match)?.has('intentWords'));
}

/** Whether an action is only wanted, feared or expected. One that is attempted is part of the dream: "tried to run". */
export function isOnlyIntended(scope: NegationScope, match: KeywordMatch): boolean {
  if (match.reading.isIrrealis) return true;
  const classes = findGovernorClasses(scope, match);
  if (!classes?.has('intentWords') || classes.has('attemptWords')) return false;
  // "About" marks an intention in "about to fly", but not in "a dream about flying".
  return match.reading.verbForm !== 'participle' || classes.has('fearWords');
}

/** Whether the token at `index` follows an Arabic preposition of place: "لم يكن في البئر ماء". */
function isInLocativePhrase({ tokens, lexicon }: NegationScope, index: number): boolean {
  const isLocative = (token: Token | undefined): boolean =>
    lexicon.prepositions.get(token?.folded ?? '')?.includes('locative') ?? false;
  return lexicon.grammar.adjectivePosition === 'afterNoun' && isLocative(tokens[index - 1]);
}

/** Whether the token at `index` is the other noun of a coordination: "no trees or houses", "su ve ekmek yoktu". */
function isConjunct(tokens: Token[], index: number, step: Step): boolean {
  const coordinator = getAdjacentToken(tokens, index, step === 1 ? -1 : 1);
  return Boolean(coordinator?.classes.has('coordinators') && coordinator.classes.has('negationFillers'));
}

/** Whether a thing is said to be absent: "there was no water", "su yoktu", "لم يكن هناك ماء". */
export function isAbsent(scope: NegationScope, match: KeywordMatch): boolean {
  const { tokens, lexicon } = scope;
  const { reading } = match;
  // "Okulda değildim" denies the school, although "okulda yoktum" does not.
  if (reading.case && getAdjacentToken(tokens, match.last, 1)?.classes.has('contrastNegators')) return true;
  if (reading.hasCopula || reading.hasConjunction || (reading.case && reading.case !== 'accusative')) return false;
  // "لم يكن الماء صافيا" negates the adjective, not the water.
  if (reading.isDefinite && !lexicon.grammar.isHeadFinal) return false;

  // "Hiç kan akmadı" says that there was no blood.
  const hasMarker = getAdjacentToken(tokens, match.first, -1)?.classes.has('absenceMarkers');
  if (hasMarker && !reading.isDefinite && getAdjacentToken(tokens, match.last, 1)?.bestReading?.isNegated) return true;

  const [origin, step] = getOrigin(scope, match);
  const skipsAdjectives = step === -1 && lexicon.grammar.adjectivePosition === 'beforeNoun';
  const index = skipTokens(tokens, origin, step, (token, tokenIndex) => {
    if (token.classes.has('negators')) return false;
    return (
      token.classes.has('negationFillers') ||
      (skipsAdjectives && token.isModifier) ||
      isConjunct(tokens, tokenIndex, step) ||
      isInLocativePhrase(scope, tokenIndex)
    );
  });
  return isNegator(scope, index);
}
