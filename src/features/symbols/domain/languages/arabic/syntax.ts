import type { GrammaticalCase } from '../../cue';
import type { PrepositionCases, Syntax, VerbArguments } from '../../matching/grammar';
import { getAdjacentToken, MAX_TOKEN_DISTANCE, NOT_FOUND, skipTokens } from '../../matching/neighbors';
import {
  acceptsObjectCase,
  findAntecedent,
  findPreposition,
  isPersonOrAnimal,
  listNounMentions,
} from '../../matching/nounPhrases';
import type { CueMatch, Keyword, Mention, ParsedText, Reading, Token } from '../../matching/token';
import { reviseReadings } from './reviseReadings';
import { createWordSet } from './wordSet';

interface FollowingNoun {
  mention: Mention;
  cases: GrammaticalCase[];
}

const MAX_FOLLOWING_NOUN_COUNT = 3;
const FIND_CUE_ID = 'find';
const FIRST_PERSON_AUXILIARIES = createWordSet('كنت كنا جنت صرت');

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

/** Whether `token` is a definite word that the dictionary lacks, after a definite noun: "أسناني الأمامية". */
function isUnknownAdjective({ folded, bestReading, isFunctionWord }: Token, noun: Mention | undefined): boolean {
  return !bestReading && !isFunctionWord && folded.startsWith('ال') && Boolean(noun?.reading.isDefinite);
}

/** Returns the noun directly before `verb`, which is its subject in "الحية لدغتني" and in "رأيت كلبا يطاردني". */
function findPrecedingNoun({ tokens, nounMentions }: ParsedText, verb: CueMatch): Mention | undefined {
  const index = skipTokens(tokens, verb.first, -1, (token, tokenIndex) => {
    const { classes } = token;
    if (nounMentions[tokenIndex]) return false;
    const isPronoun = classes.has('relativePronouns') || classes.has('pronouns');
    return isPronoun || isTransparent(token) || isUnknownAdjective(token, nounMentions[tokenIndex - 1]);
  });
  return nounMentions[index];
}

/** Returns the head of the genitive construction that ends in the person `noun` ("أسنان بنتي"), or else `noun`. */
function findHeadNoun(text: ParsedText, noun: Mention, prepositions: PrepositionCases): Mention {
  const { reading, symbol, first } = noun;
  if (symbol.category !== 'people' || reading.case || reading.hasConjunction) return noun;
  const head = getAdjacentToken(text.tokens, first, -1) && text.nounMentions[first - 1];
  if (!head || head.symbol.category === 'people' || head.reading.isDefinite || head.reading.case) return noun;
  return findPreposition(text, head, prepositions) === undefined ? head : noun;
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
  const isOneArgument = directNouns.slice(1).every((noun) => noun.reading.hasConjunction);
  const isGift = isGiving && reading.objectSuffix && isOneArgument && !firstNoun?.reading.isDefinite;
  return isGift ? undefined : firstNoun;
}

/** Returns the omitted subject of a verb that opens its clause, when the last animate noun is an animal: "غراب… ثم طار". */
function findAnimalSubject(text: ParsedText, { first, reading }: CueMatch): Mention[] {
  if (!reading.hasConjunction && !text.tokens[first - 1]?.classes.has('conjunctions')) return [];
  const nouns = listNounMentions(text, { first: first - MAX_TOKEN_DISTANCE, last: first - 1 });
  const noun = nouns.filter(({ symbol }) => isPersonOrAnimal(symbol)).at(-1);
  return noun?.symbol.category === 'animals' ? [noun] : [];
}

/** Whether the participle `verb` describes someone other than the dreamer: "أبي جاء لابس ثوب". */
function isParticipleOfOther({ tokens, nounMentions }: ParsedText, { keyword, first }: CueMatch): boolean {
  if (keyword.isVerb) return false;
  for (let index = first - 1; index >= first - MAX_TOKEN_DISTANCE; index -= 1) {
    const token = tokens[index];
    if (!token || token.classes.has('dreamerPronouns') || FIRST_PERSON_AUXILIARIES.has(token.folded)) return false;
    if (token.classes.has('pronouns') || nounMentions[index]?.symbol.category === 'people') return true;
  }
  return false;
}

/** Whether `object` of "to find" is the subject of a predicate: "لقيت الباب مكسور" reports a state, not a find. */
function isFoundInState({ tokens }: ParsedText, { cue }: CueMatch, object: Mention): boolean {
  const next = getAdjacentToken(tokens, object.last, 1);
  if (cue.id !== FIND_CUE_ID || !object.reading.isDefinite || !next) return false;
  if (next.classes.has('negators')) return true;
  const reading = next.bestReading;
  return !!reading && !reading.hasConjunction && (reading.lemma.isVerb || (next.isModifier && !reading.isDefinite));
}

function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  const { cue, reading } = verb;
  const followingNouns = listFollowingNouns(text, verb, prepositions);
  const directNouns = followingNouns.filter(({ cases }) => cases.includes('accusative')).map(({ mention }) => mention);
  const adjacentNoun = findPrecedingNoun(text, verb);
  const precedingNoun = adjacentNoun && findHeadNoun(text, adjacentNoun, prepositions);
  const isAgentDreamer = isDreamerAgent(verb, precedingNoun, directNouns) && !isParticipleOfOther(text, verb);
  const subject = reading.person === 'first' ? undefined : (precedingNoun ?? findFollowingSubject(verb, directNouns));
  const findOmitted = (): Mention[] => findAntecedent(text, verb.first, cue, prepositions);

  const next = getAdjacentToken(text.tokens, verb.last, 1);
  const hasUnknownSubject = next && !next.isFunctionWord && !next.bestReading;
  const isSubjectOmitted = !subject && !isAgentDreamer && !hasUnknownSubject;
  const antecedents = isSubjectOmitted ? findOmitted() : [];
  const omittedAgents = isSubjectOmitted && antecedents.length === 0 ? findAnimalSubject(text, verb) : antecedents;
  const hasOtherVictim =
    cue.isAimedAtDreamer &&
    reading.objectSuffix !== 'dreamer' &&
    directNouns.some((noun) => noun !== subject && noun.symbol.category === 'people');
  if (hasOtherVictim) return { isAgentDreamer, agents: [], objects: [] };
  const agents = subject ? [subject] : omittedAgents;

  const objects = followingNouns
    .filter(({ mention, cases }) => (isAgentDreamer || mention !== subject) && acceptsObjectCase(cue, cases))
    .map(({ mention }) => mention)
    .filter((mention) => !isFoundInState(text, verb, mention));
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
  reviseReadings,
  fitsPhrase,
  startsClause,
  findArguments,
};
