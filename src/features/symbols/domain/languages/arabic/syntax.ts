import type { GrammaticalCase } from '../../cue';
import type { PrepositionCases, Syntax, VerbArguments } from '../../matching/grammar';
import { NOT_FOUND, skipTokens } from '../../matching/neighbors';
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

/** Returns the consecutive nouns after `verb`, each with the cases that its preposition gives it. */
function listFollowingNouns(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): FollowingNoun[] {
  const { tokens, nounMentions } = text;
  const nouns: FollowingNoun[] = [];
  let origin = verb.last;
  while (nouns.length < MAX_FOLLOWING_NOUN_COUNT) {
    const index = skipTokens(tokens, origin, 1, (token, tokenIndex) => {
      const isFiller = prepositions.has(token.folded) || token.classes.has('dreamerPronouns');
      return !nounMentions[tokenIndex] && (isFiller || isTransparent(token));
    });
    const mention = nounMentions[index];
    if (!mention) break;
    const preposition = tokens[findPreposition(text, mention, prepositions) ?? NOT_FOUND];
    const { case: proclitic, hasConjunction } = mention.reading;
    // The proclitic ب means both "with" and "in".
    const procliticCases: GrammaticalCase[] | undefined =
      proclitic === 'instrumental' ? [proclitic, 'locative', 'dative'] : proclitic && [proclitic];
    const conjunctCases = hasConjunction ? (nouns.at(-1)?.cases ?? []) : undefined;
    nouns.push({
      mention,
      cases: prepositions.get(preposition?.folded ?? '') ?? procliticCases ?? conjunctCases ?? ['accusative'],
    });
    origin = mention.last;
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

function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  const { cue, reading } = verb;
  const followingNouns = listFollowingNouns(text, verb, prepositions);
  const directNouns = followingNouns.filter(({ cases }) => cases.includes('accusative')).map(({ mention }) => mention);
  const precedingNoun = findPrecedingNoun(text, verb);
  const isAgentDreamer = isDreamerAgent(verb, precedingNoun, directNouns);
  const findOmitted = (): Mention[] => findAntecedent(text, verb.first, cue, prepositions);

  // In "أعطاني خبزا" the indefinite noun is the gift, not the giver.
  const isGift =
    Boolean(cue.converseCueId ?? cue.id === 'bestow') &&
    !directNouns[0]?.reading.isDefinite &&
    directNouns.length === 1;
  const mayFollow = reading.person !== 'first' && !(isGift && reading.objectSuffix);
  const subject = reading.person === 'first' ? undefined : (precedingNoun ?? (mayFollow ? directNouns[0] : undefined));
  const objects = followingNouns
    .filter(({ mention, cases }) => (isAgentDreamer || mention !== subject) && acceptsObjectCase(cue, cases))
    .map(({ mention }) => mention);

  const next = text.tokens[verb.last + 1];
  const hasPronounObject =
    reading.objectSuffix === 'other' || (next?.boundary === 'none' && next.classes.has('personPronouns'));
  const hasUnknownSubject =
    next?.clauseIndex === text.tokens[verb.last]?.clauseIndex && next && !next.isFunctionWord && !next.bestReading;
  const pronounObjects = (): Mention[] => (precedingNoun && isAgentDreamer ? [precedingNoun] : findOmitted());
  return {
    isAgentDreamer,
    agents: subject ? [subject] : isAgentDreamer || hasUnknownSubject ? [] : findOmitted(),
    objects: hasPronounObject && objects.length === 0 ? pronounObjects() : objects,
  };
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
