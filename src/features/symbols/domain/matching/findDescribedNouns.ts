import type { Lexicon } from './lexicon';
import { getAdjacentToken, NOT_FOUND, skipTokens } from './neighbors';
import { findAntecedent, findPreposition } from './nounPhrases';
import type { CueMatch, Mention, ParsedText, Reading, Token } from './token';

/** A possessed nominative is spelled like an accusative, and the subject of "olduğunu" is a genitive. */
const SUBJECT_CASES: Reading['case'][] = [undefined, 'accusative', 'genitive'];

/** Returns the noun that follows an attributive adjective: "a black, very hungry cat", "siyah bir kedi". */
function findFollowingNoun(
  { tokens, nounMentions }: ParsedText,
  adjective: CueMatch,
  isHeadFinal: boolean,
): Mention | undefined {
  if (adjective.reading.hasCopula) return undefined;
  let unknownWordCount = 0;
  const index = skipTokens(tokens, adjective.last, 1, (token, tokenIndex) => {
    const { classes } = token;
    if (nounMentions[tokenIndex]) return false;
    if (token.isModifier || classes.has('coordinators') || classes.has('adverbs')) return !token.bestReading?.hasCopula;
    if (isHeadFinal) return classes.has('determiners') || classes.has('numbers');
    return !token.isFunctionWord && !token.bestReading?.lemma.isVerb && (unknownWordCount += 1) === 1;
  });
  return nounMentions[index];
}

/** Whether the adjective does not modify a following word that the dictionary lacks: "a black thing". */
function isPredicative(tokens: Token[], adjective: CueMatch): boolean {
  const next = getAdjacentToken(tokens, adjective.last, 1);
  if (!next || adjective.reading.hasCopula || next.isModifier || next.classes.has('linkingWords')) return true;
  return next.isFunctionWord && !next.classes.has('determiners');
}

function isLink({ classes, isModifier }: Token): boolean {
  return (
    isModifier ||
    classes.has('linkingWords') ||
    classes.has('auxiliaries') ||
    classes.has('adverbs') ||
    classes.has('coordinators') ||
    classes.has('relativePronouns')
  );
}

/** Returns the subject of a predicative adjective, or the noun before an Arabic adjective. */
function findPrecedingNouns(text: ParsedText, adjective: CueMatch, { prepositions, grammar }: Lexicon): Mention[] {
  const { tokens, nounMentions } = text;
  const index = skipTokens(tokens, adjective.first, -1, (token, tokenIndex) => {
    return !nounMentions[tokenIndex] && !token.classes.has('pronouns') && isLink(token);
  });
  if (index === NOT_FOUND || tokens[index]?.classes.has('pronouns')) {
    return findAntecedent(text, adjective.first, adjective.cue, prepositions);
  }
  const noun = nounMentions[index];
  if (!noun || (grammar.isHeadFinal && !SUBJECT_CASES.includes(noun.reading.case))) return [];

  // In "the water in the pool was clear" the subject precedes the preposition.
  const prepositionIndex =
    grammar.adjectivePosition === 'beforeNoun' ? findPreposition(text, noun, prepositions) : undefined;
  const subject = prepositionIndex === undefined ? undefined : nounMentions[prepositionIndex - 1];
  return [subject ?? noun];
}

/** Returns the mentions that the adjective cue describes. */
export function findDescribedNouns(text: ParsedText, adjective: CueMatch, lexicon: Lexicon): Mention[] {
  const { grammar } = lexicon;
  const { reading, first, last } = adjective;
  if (first === last && (reading.case || (grammar.isHeadFinal && reading.isDefinite))) return [];
  if (grammar.adjectivePosition === 'afterNoun') return findPrecedingNouns(text, adjective, lexicon);

  const noun = findFollowingNoun(text, adjective, grammar.isHeadFinal);
  if (noun) return [noun];
  return isPredicative(text.tokens, adjective) ? findPrecedingNouns(text, adjective, lexicon) : [];
}
