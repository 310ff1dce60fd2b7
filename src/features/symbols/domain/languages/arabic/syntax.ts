import type { GrammaticalCase } from '../../cue';
import type { PrepositionCases, Syntax, VerbArguments } from '../../matching/grammar';
import { getAdjacentToken, NOT_FOUND, skipTokens } from '../../matching/neighbors';
import { acceptsObjectCase, findAntecedent, findPreposition } from '../../matching/nounPhrases';
import type { CueMatch, Keyword, Mention, ParsedText, Reading, Token } from '../../matching/token';

interface FollowingNoun {
  mention: Mention;
  cases: GrammaticalCase[];
}

const MAX_FOLLOWING_NOUN_COUNT = 3;

function isTransparent({ classes, isModifier }: Token): boolean {
  return isModifier || classes.has('adverbs') || classes.has('auxiliaries') || classes.has('determiners');
}

/** Returns the cases that a preposition or a proclitic gives `mention`. A noun after و has those of `conjunct`. */
function listCases(
  text: ParsedText,
  mention: Mention,
  conjunct: FollowingNoun | undefined,
  prepositions: PrepositionCases,
): GrammaticalCase[] {
  const preposition = text.tokens[findPreposition(text, mention, prepositions) ?? NOT_FOUND];
  if (preposition) return prepositions.get(preposition.folded) ?? [];
  const { case: proclitic, hasConjunction } = mention.reading;
  // The proclitic ب means "in" and "into" as well as "with".
  if (proclitic === 'instrumental') return [proclitic, 'locative', 'dative'];
  if (proclitic) return [proclitic];
  return hasConjunction ? (conjunct?.cases ?? []) : ['accusative'];
}

/** Returns the consecutive nouns after `verb`. */
function listFollowingNouns(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): FollowingNoun[] {
  const { tokens, nounMentions } = text;
  const nouns: FollowingNoun[] = [];
  while (nouns.length < MAX_FOLLOWING_NOUN_COUNT) {
    const previous = nouns.at(-1);
    const index = skipTokens(tokens, (previous?.mention ?? verb).last, 1, (token, tokenIndex) => {
      const isFiller = prepositions.has(token.folded) || token.classes.has('dreamerPronouns');
      return !nounMentions[tokenIndex] && (isFiller || isTransparent(token));
    });
    const mention = nounMentions[index];
    if (!mention) break;
    nouns.push({ mention, cases: listCases(text, mention, previous, prepositions) });
  }
  return nouns;
}

/** Returns the noun directly before `verb`, which is its subject in "الحية لدغتني" and in "رأيت كلبا يطاردني". */
function findPrecedingNoun({ tokens, nounMentions }: ParsedText, verb: CueMatch): Mention | undefined {
  const index = skipTokens(tokens, verb.first, -1, (token, tokenIndex) => {
    const { classes } = token;
    return (
      !nounMentions[tokenIndex] && (isTransparent(token) || classes.has('relativePronouns') || classes.has('pronouns'))
    );
  });
  return nounMentions[index];
}

/** A past tense in ت is "she" when a subject precedes it, or when a feminine subject and an object both follow. */
function isDreamerAgent(verb: CueMatch, precedingNoun: Mention | undefined, directNouns: Mention[]): boolean {
  const { person } = verb.reading;
  if (person === 'first' || person === 'other') return person === 'first';
  if (precedingNoun) return false;
  const [firstNoun, secondNoun] = directNouns;
  const isFeminineSubject = firstNoun?.reading.isDefinite && firstNoun.reading.lemma.text.endsWith('ة');
  return !(isFeminineSubject && secondNoun && !secondNoun.reading.hasConjunction);
}

/** Returns the subject that follows `verb`. In "أعطاني خبزا" the only noun is the gift, not the giver. */
function findFollowingSubject({ reading }: CueMatch, directNouns: Mention[]): Mention | undefined {
  const [firstNoun] = directNouns;
  const isGiving = reading.lemma.keywords.some(({ cue }) => cue?.converseCueId);
  const isGift = isGiving && reading.objectSuffix && directNouns.length === 1 && !firstNoun?.reading.isDefinite;
  return isGift ? undefined : firstNoun;
}

function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  const { cue, reading } = verb;
  const followingNouns = listFollowingNouns(text, verb, prepositions);
  const directNouns = followingNouns.filter(({ cases }) => cases.includes('accusative')).map(({ mention }) => mention);
  const precedingNoun = findPrecedingNoun(text, verb);
  const isAgentDreamer = isDreamerAgent(verb, precedingNoun, directNouns);
  const subject = reading.person === 'first' ? undefined : (precedingNoun ?? findFollowingSubject(verb, directNouns));
  const findOmitted = (): Mention[] => findAntecedent(text, verb.first, cue, prepositions);

  const next = getAdjacentToken(text.tokens, verb.last, 1);
  const hasUnknownSubject = next && !next.isFunctionWord && !next.bestReading;
  const omittedAgents = subject || isAgentDreamer || hasUnknownSubject ? [] : findOmitted();
  const agents = subject ? [subject] : omittedAgents;

  const objects = followingNouns
    .filter(({ mention, cases }) => (isAgentDreamer || mention !== subject) && acceptsObjectCase(cue, cases))
    .map(({ mention }) => mention);
  const hasPronounObject = reading.objectSuffix === 'other' || next?.classes.has('personPronouns');
  if (objects.length > 0 || !hasPronounObject) return { isAgentDreamer, agents, objects };
  return { isAgentDreamer, agents, objects: precedingNoun && isAgentDreamer ? [precedingNoun] : findOmitted() };
}

/** A conjunction can precede only the first word of a phrase, and a noun phrase has no preposition inside it. */
function fitsPhrase(reading: Reading, position: number, { isVerb }: Keyword): boolean {
  if (position === 0) return !reading.isDerived;
  return !reading.hasConjunction && (isVerb || !reading.case);
}

/** The proclitics و and ف start a clause before a verb or a function word, and only join two nouns or adjectives. */
function startsClause({ classes, bestReading, isFunctionWord, text, folded }: Token): boolean {
  if (isFunctionWord) return classes.has('conjunctions') || text.length > folded.length;
  return Boolean(bestReading?.hasConjunction && bestReading.lemma.isVerb);
}

export const arabicSyntax: Syntax = {
  isHeadFinal: false,
  adjectivePosition: 'afterNoun',
  fitsPhrase,
  startsClause,
  findArguments,
};
