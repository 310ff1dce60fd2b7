import type { GrammaticalCase } from '../cue';
import type { DreamSymbol } from '../dreamSymbol';
import type { PrepositionCases } from './grammar';
import { getClauseRange, MAX_TOKEN_DISTANCE, skipTokens, type TokenRange } from './neighbors';
import type { CueFrame, Mention, ParsedText, Token } from './token';

const DEFAULT_OBJECT_CASES: GrammaticalCase[] = ['accusative'];

export function hasConditionalMeaning(symbol: DreamSymbol, cueId: string | undefined): boolean {
  return symbol.conditionalMeanings?.some((meaning) => meaning.cueId === cueId) ?? false;
}

export function isPersonOrAnimal({ category }: DreamSymbol): boolean {
  return category === 'people' || category === 'animals';
}

/** Whether `mention` is a person or an animal that is not a possessor. */
export function isAnimate({ symbol, reading }: Mention): boolean {
  return isPersonOrAnimal(symbol) && reading.case !== 'genitive';
}

export function acceptsObjectCase(cue: CueFrame, cases: GrammaticalCase[]): boolean {
  return (cue.objectCases ?? DEFAULT_OBJECT_CASES).some((objectCase) => cases.includes(objectCase));
}

export function isVerbToken(token: Token | undefined): boolean {
  return token?.bestReading?.lemma.isVerb ?? false;
}

/** Whether `token` can stand between a preposition or a verb and its noun. */
export function isNounPrefix({ classes, isModifier }: Token): boolean {
  return isModifier || classes.has('determiners') || classes.has('numbers') || classes.has('adverbs');
}

/** Returns the noun mentions in `range`, in text order. */
export function listNounMentions({ nounMentions }: ParsedText, { first, last }: TokenRange): Mention[] {
  const mentions: Mention[] = [];
  for (let index = first; index <= last; index += 1) {
    const mention = nounMentions[index];
    if (mention && mention !== mentions[mentions.length - 1]) mentions.push(mention);
  }
  return mentions;
}

/** Returns the index of the preposition that governs `mention`, if there is one. */
export function findPreposition(
  { tokens }: ParsedText,
  mention: Mention,
  prepositions: PrepositionCases,
): number | undefined {
  const index = skipTokens(
    tokens,
    mention.first,
    -1,
    (token) => !prepositions.has(token.folded) && isNounPrefix(token),
  );
  return prepositions.has(tokens[index]?.folded ?? '') ? index : undefined;
}

function isOblique(text: ParsedText, mention: Mention, prepositions: PrepositionCases): boolean {
  const grammaticalCase = mention.reading.case;
  if (grammaticalCase) return grammaticalCase !== 'accusative';
  return findPreposition(text, mention, prepositions) !== undefined;
}

/**
 * Returns what a pronoun or an omitted argument at token `index` refers to, as a list of at most one mention. It is in
 * the nearest earlier clause that has a subject or an object, and has a conditional meaning for `cue`.
 */
export function findAntecedent(
  text: ParsedText,
  index: number,
  cue: CueFrame,
  prepositions: PrepositionCases,
  isCandidate: (mention: Mention) => boolean = () => true,
): Mention[] {
  const { tokens } = text;
  const isRelevant = ({ symbol }: Mention): boolean =>
    hasConditionalMeaning(symbol, cue.id) || hasConditionalMeaning(symbol, cue.converseCueId);
  const minSentenceIndex = (tokens[index]?.sentenceIndex ?? 0) - 1;
  let last = getClauseRange(tokens, index).first - 1;

  while (index - last <= 2 * MAX_TOKEN_DISTANCE && (tokens[last]?.sentenceIndex ?? -Infinity) >= minSentenceIndex) {
    const { first } = getClauseRange(tokens, last);
    const mentions = listNounMentions(text, { first, last }).filter(isCandidate);
    const coreMentions = mentions.filter((mention) => !isOblique(text, mention, prepositions));
    const antecedent = (coreMentions.length > 0 ? coreMentions : mentions).find(isRelevant);
    if (antecedent) return [antecedent];
    if (coreMentions.length > 0) break;
    last = first - 1;
  }
  return [];
}
