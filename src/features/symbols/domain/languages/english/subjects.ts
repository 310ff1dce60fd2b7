import type { PrepositionCases } from '../../matching/grammar';
import { getClauseRange, NOT_FOUND, skipTokens } from '../../matching/neighbors';
import { findPreposition, isNounPrefix, isVerbToken } from '../../matching/nounPhrases';
import type { ParsedText, Token } from '../../matching/token';

/** The regular past of a verb that the lexicon lacks: "tapped", but not "red" or "seed". */
const REGULAR_PAST_PATTERN = /^.{2,}[^e]ed$/;
const HUMAN_NOUNS = new Set(
  'person people others partner spouse colleague coworker classmate roommate landlord patient passenger victim'.split(
    ' ',
  ),
);

export function isAdverb({ classes, folded, bestReading }: Token): boolean {
  return classes.has('adverbs') || (!bestReading && folded.endsWith('ly'));
}

function isPastTense({ bestReading, folded, isFunctionWord }: Token): boolean {
  return bestReading ? bestReading.verbForm === 'past' : !isFunctionWord && REGULAR_PAST_PATTERN.test(folded);
}

/** Whether only determiners, adjectives and connectives precede the token at `index` in its clause. */
function opensClause(tokens: Token[], index: number): boolean {
  const isOpening = (token: Token): boolean =>
    isNounPrefix(token) || token.classes.has('coordinators') || token.classes.has('conjunctions');
  return skipTokens(tokens, index, -1, isOpening) === NOT_FOUND;
}

/** Whether the token at `index` is a noun or a pronoun that a finite verb or an auxiliary follows. */
export function isSubject(text: ParsedText, index: number, prepositions: PrepositionCases): boolean {
  const { tokens, nounMentions } = text;
  const token = tokens[index];
  const mention = nounMentions[index];
  if (!token || (mention && findPreposition(text, mention, prepositions) !== undefined)) return false;
  const next = tokens[skipTokens(tokens, index, 1, isAdverb)];
  const isAuxiliary = next?.classes.has('auxiliaries') && next.folded !== 'to';
  const precedesFiniteVerb = next !== undefined && (isAuxiliary || isPastTense(next));

  if (!mention && !token.classes.has('dreamerPronouns') && !token.classes.has('pronouns')) {
    // A word without a symbol can be the subject too: "Sara came and killed it".
    const isPossibleNoun = token.classes.size === 0 && !isVerbToken(token) && !isAdverb(token);
    return isPossibleNoun && precedesFiniteVerb && opensClause(tokens, index);
  }
  if (index === getClauseRange(tokens, index).first || precedesFiniteVerb) return true;
  return isVerbToken(next) && next?.bestReading?.verbForm !== 'participle';
}

/** Whether the token at `index`, which has no mention, is "it" or a common noun that is the subject of its clause. */
export function isInanimateSubject(text: ParsedText, index: number, prepositions: PrepositionCases): boolean {
  const token = text.tokens[index];
  if (!token || token.isFunctionWord) return token?.folded === 'it' || token?.folded === 'one';
  // A personal name has no determiner and no plural, whatever its capitalization.
  const isCommonNoun = token.folded.endsWith('s') || Boolean(text.tokens[index - 1]?.classes.has('determiners'));
  return isCommonNoun && !HUMAN_NOUNS.has(token.folded) && isSubject(text, index, prepositions);
}
