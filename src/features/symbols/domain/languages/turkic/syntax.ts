import type { GrammaticalCase } from '../../cue';
import type { PrepositionCases, Syntax, VerbArguments } from '../../matching/grammar';
import { getAdjacentToken, getClauseRange, MAX_TOKEN_DISTANCE, skipTokens } from '../../matching/neighbors';
import { acceptsObjectCase, findAntecedent, isNounPrefix, listNounMentions } from '../../matching/nounPhrases';
import type { CueMatch, Keyword, Mention, ParsedText, Reading, Token } from '../../matching/token';

interface CaseMarkedNoun {
  mention: Mention;
  cases: GrammaticalCase[];
}

/** The past and present endings, by which a verb that the lexicon lacks is recognized. */
const FINITE_ENDING_PATTERN = /...(?:[dt][iu](?:[mkq]|l[ae]r)?|yor(?:um|uz|lar)?|[iu]r[ae]m)$/;

/** Returns the cases that `mention` can have: "yılanı" is an accusative or a possessed nominative. */
function listCases({ tokens }: ParsedText, mention: Mention, prepositions: PrepositionCases): GrammaticalCase[] {
  const postposition = getAdjacentToken(tokens, mention.last, 1);
  const postpositionCases = prepositions.get(postposition?.folded ?? '');
  if (postpositionCases) return postpositionCases;
  const readings = tokens[mention.last]?.readings.filter(({ lemma }) => lemma === mention.reading.lemma) ?? [];
  return readings.map((reading) => reading.case ?? 'nominative');
}

/** A converb has no person, and takes that of the next finite verb: "yılanı öldürüp kaçtım". */
function findPerson(tokens: Token[], verb: CueMatch): Reading['person'] {
  if (verb.reading.person) return verb.reading.person;
  for (let index = verb.last + 1; index <= verb.last + MAX_TOKEN_DISTANCE; index += 1) {
    const token = tokens[index];
    if (!token || token.boundary === 'sentence') break;
    // The person of "gördüm" is that of the dream frame, and says nothing about who acts in the dream.
    if (token.classes.has('sightVerbs')) break;
    if (token.bestReading?.lemma.isVerb && token.bestReading.person) return token.bestReading.person;
  }
  return undefined;
}

/** Returns the noun that a participle modifies: "uçan kuş", "kırılmış bir ayna", "öldürdüğüm yılan". */
function findModifiedNoun({ tokens, nounMentions }: ParsedText, { reading, last }: CueMatch): Mention | undefined {
  const isAttributive = reading.verbForm === 'participle' || (reading.verbForm && reading.person && !reading.case);
  if (!isAttributive) return undefined;
  return nounMentions[skipTokens(tokens, last, 1, (token, index) => !nounMentions[index] && isNounPrefix(token))];
}

/** Whether every word of the clause before `verb` is known, so that a missing argument is omitted, not unrecognized. */
function isClauseKnown({ tokens, nounMentions }: ParsedText, first: number, verb: CueMatch): boolean {
  return tokens.slice(first, verb.first).every((token, offset) => {
    return token.isFunctionWord || nounMentions[first + offset] || token.isModifier || token.bestReading?.case;
  });
}

/** Whether only particles and coordinated nouns separate `mention` from `verb`: "ekmek ve bal yedim". */
function isBeforeVerb({ tokens, nounMentions }: ParsedText, mention: Mention, verb: CueMatch): boolean {
  const index = skipTokens(tokens, mention.last, 1, ({ classes }, tokenIndex) => {
    const isConjunct = nounMentions[tokenIndex] && tokens[tokenIndex - 1]?.classes.has('coordinators');
    return (
      tokenIndex < verb.first && Boolean(isConjunct || classes.has('coordinators') || classes.has('phraseFillers'))
    );
  });
  return index === verb.first;
}

/** Prefers a noun that cannot be an accusative. One that can is the subject only of a verb that needs no object. */
function findSubject(
  nouns: CaseMarkedNoun[],
  { reading, cue }: CueMatch,
  person: Reading['person'],
): Mention | undefined {
  if (reading.person === 'first' || (person === 'first' && cue.role === 'object')) return undefined;
  // The subject of a nominalized verb is in the genitive: "dişlerimin döküldüğünü gördüm".
  const allowsGenitive = reading.verbForm === 'nominalized' && reading.person !== undefined;
  const candidates = nouns.filter(
    ({ cases }) => cases.includes('nominative') || (allowsGenitive && cases.includes('genitive')),
  );
  const unambiguous = candidates.find(({ cases }) => !cases.includes('accusative'));
  return (unambiguous ?? (cue.role === 'object' || person === 'first' ? undefined : candidates[0]))?.mention;
}

function findObjects(
  text: ParsedText,
  nouns: CaseMarkedNoun[],
  verb: CueMatch,
  subject: Mention | undefined,
): Mention[] {
  const isObject = ({ mention, cases }: CaseMarkedNoun): boolean => {
    // An indefinite object has no case suffix, and stands directly before its verb.
    const isIndefiniteObject = cases.includes('nominative') && isBeforeVerb(text, mention, verb);
    // In "bana ekmek verdi" the only nominative is the gift, not the giver.
    const isGift = isIndefiniteObject && verb.cue.converseCueId !== undefined;
    if (mention === subject && !isGift && !cases.includes('accusative')) return false;
    return acceptsObjectCase(verb.cue, isIndefiniteObject ? [...cases, 'accusative'] : cases);
  };
  return nouns.filter(isObject).map(({ mention }) => mention);
}

function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  const { first } = getClauseRange(text.tokens, verb.first);
  const nouns = listNounMentions(text, { first, last: verb.first - 1 }).map((mention) => ({
    mention,
    cases: listCases(text, mention, prepositions),
  }));
  // An omitted object is a subject or a direct object of the earlier clause, not its setting.
  const isCandidate = ({ reading }: Mention): boolean =>
    verb.cue.role !== 'object' || !reading.case || reading.case === 'accusative';
  const findOmitted = (): Mention[] =>
    isClauseKnown(text, first, verb) ? findAntecedent(text, verb.first, verb.cue, prepositions, isCandidate) : [];

  // A participle modifies its subject (uçan kuş), and a nominalized verb its object (öldürdüğüm yılan).
  const modifiedNoun = findModifiedNoun(text, verb);
  const modifiedSubject = verb.reading.verbForm === 'nominalized' ? undefined : modifiedNoun;
  const person = modifiedSubject ? 'other' : findPerson(text.tokens, verb);
  const subject = modifiedSubject ?? findSubject(nouns, verb, person);
  const isAgentDreamer = person === 'first' || (!person && !subject);
  const omittedAgents = subject || isAgentDreamer ? [] : findOmitted();
  const agents = subject ? [subject] : omittedAgents;
  if (verb.reading.isPassive) return { isAgentDreamer: false, agents: [], objects: agents };

  const objects = modifiedNoun && !modifiedSubject ? [modifiedNoun] : findObjects(text, nouns, verb, subject);
  const isObjectOmitted =
    isAgentDreamer && objects.length === 0 && !nouns.some(({ cases }) => cases.includes('accusative'));
  return { isAgentDreamer, agents, objects: isObjectOmitted ? findOmitted() : objects };
}

/** Only the last word of a compound is inflected. The noun of a verb phrase may be inflected too: "namazımı kıldım". */
function fitsPhrase(reading: Reading, position: number, { pattern, isVerb }: Keyword): boolean {
  if (reading.cost < 1 || position === pattern.length - 1) return true;
  return isVerb && !reading.hasCopula && (!reading.case || reading.case === 'accusative');
}

/** A clause ends with its predicate. A participle, or an infinitive that another verb governs, does not end one. */
function startsClause(token: Token, previous: Token): boolean {
  if (token.classes.has('conjunctions') || previous.classes.has('auxiliaries'))
    return !token.classes.has('auxiliaries');
  const reading = previous.bestReading;
  if (previous.isFunctionWord) return previous.classes.has('negators') && !token.classes.has('auxiliaries');
  if (!reading) return FINITE_ENDING_PATTERN.test(previous.folded);
  return Boolean(reading.hasCopula) || (reading.lemma.isVerb && !reading.verbForm);
}

export const turkicSyntax: Syntax = {
  isHeadFinal: true,
  adjectivePosition: 'beforeNoun',
  fitsPhrase,
  startsClause,
  findArguments,
};
