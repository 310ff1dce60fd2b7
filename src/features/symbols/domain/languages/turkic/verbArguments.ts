import type { GrammaticalCase } from '../../cue';
import type { PrepositionCases, VerbArguments } from '../../matching/grammar';
import { getAdjacentToken, getClauseRange, MAX_TOKEN_DISTANCE, skipTokens } from '../../matching/neighbors';
import {
  acceptsObjectCase,
  findAntecedent,
  isNounPrefix,
  isPersonOrAnimal,
  listNounMentions,
} from '../../matching/nounPhrases';
import type { CueMatch, Mention, ParsedText, Reading, Token } from '../../matching/token';

interface CaseMarkedNoun {
  mention: Mention;
  cases: GrammaticalCase[];
}

const INFINITIVE_ENDING_PATTERN = /m[ae][kq]$/;
const QUESTION_PARTICLE_PATTERN = /^m[iu]$/;
const ATTRIBUTIVE_ENDING_PATTERN = /[dt][ae]ki$/;
const GIVING_CUE_IDS = new Set(['bestow', 'give']);
/** What these cues do to a body part, they do to its possessor. */
const CONTACT_CUE_IDS = new Set(['hit', 'kill', 'kiss', 'slaughter']);
/** A bare noun before these verbs is the thing that is transferred, unless it can be an agent: "benden su istedi". */
const TRANSFER_CUE_IDS = new Set(['bestow', 'take-away']);
/** The accusative of a noun in d or t is spelled like a past tense: "paketi". */
const AMBIGUOUS_ACCUSATIVE_PATTERN = /[dt][iu]$/;
const INDEFINITE_OBJECT_PATTERN = /^(?:bir?)?sey(?:ler)?$|^nese$/;
const VOICE_SYMBOL_ID = 'voice';
const NO_ARGUMENTS: VerbArguments = { isAgentDreamer: false, agents: [], objects: [] };

/** The category `worship` has the prophets and the angels. */
function canBeAgent({ mention }: CaseMarkedNoun): boolean {
  return isPersonOrAnimal(mention.symbol) || mention.symbol.category === 'worship';
}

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

/** Whether `verb`, whose clause starts at index `first`, has an object that is not a symbol: "bir şey yedim". */
function hasUnlistedObject({ tokens }: ParsedText, first: number, verb: CueMatch): boolean {
  if (tokens.slice(first, verb.first).some(({ bestReading }) => bestReading?.case === 'accusative')) return true;
  const previous = getAdjacentToken(tokens, verb.first, -1);
  if (!previous) return false;
  const isUnknown = !previous.isFunctionWord && previous.readings.length === 0;
  return (
    INDEFINITE_OBJECT_PATTERN.test(previous.folded) || (isUnknown && AMBIGUOUS_ACCUSATIVE_PATTERN.test(previous.folded))
  );
}

/** Whether only particles and coordinated nouns separate `mention` from `verb`: "ekmek ve bal yedim". */
function isBeforeVerb({ tokens, nounMentions }: ParsedText, mention: Mention, verb: CueMatch): boolean {
  if (mention.last >= verb.first) return true;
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
  // An infinitive has the subject of the verb that governs it: "yüzmeye çalışıyorum".
  const isInfinitive = reading.verbForm === 'nominalized' && !reading.person;
  if (reading.person === 'first' || (person === 'first' && (isInfinitive || cue.role === 'object'))) return undefined;
  // The subject of a nominalized verb is in the genitive: "dişlerimin döküldüğünü gördüm".
  const allowsGenitive = reading.verbForm === 'nominalized' && reading.person !== undefined;
  const nominatives = nouns.filter(
    ({ cases }) => cases.includes('nominative') || (allowsGenitive && cases.includes('genitive')),
  );
  const candidates = TRANSFER_CUE_IDS.has(cue.id) ? nominatives.filter(canBeAgent) : nominatives;
  const unambiguous = candidates.find(({ cases }) => !cases.includes('accusative'));
  return (unambiguous ?? (cue.role === 'object' || person === 'first' ? undefined : candidates[0]))?.mention;
}

/** Whether `mention` only modifies another noun: "köydeki ev", "evin bahçesi". A sound stands for its source. */
function isAttribute({ tokens, nounMentions }: ParsedText, { reading, last }: Mention): boolean {
  if (reading.case !== 'genitive') return false;
  const head = nounMentions[last + 1];
  return ATTRIBUTIVE_ENDING_PATTERN.test(tokens[last]?.folded ?? '') || (!!head && head.symbol.id !== VOICE_SYMBOL_ID);
}

/** Returns the person or animal whose body part `mention` is: "yılanın kafasını ezdim", "annemin elini öptüm". */
function listPossessors({ nounMentions }: ParsedText, mention: Mention): Mention[] {
  const possessor = mention.symbol.category === 'body' ? nounMentions[mention.first - 1] : undefined;
  return possessor?.reading.case === 'genitive' && isPersonOrAnimal(possessor.symbol) ? [possessor] : [];
}

function findObjects(
  text: ParsedText,
  nouns: CaseMarkedNoun[],
  verb: CueMatch,
  subject: Mention | undefined,
): Mention[] {
  const isObject = ({ mention, cases }: CaseMarkedNoun): boolean => {
    if (isAttribute(text, mention)) return false;
    // An indefinite object has no case suffix, and stands directly before its verb.
    const isIndefiniteObject = cases.includes('nominative') && isBeforeVerb(text, mention, verb);
    // In "bana ekmek verdi" the only nominative is the gift, not the giver.
    const isGift = isIndefiniteObject && verb.cue.converseCueId !== undefined;
    if (mention === subject && !isGift && !cases.includes('accusative')) return false;
    return acceptsObjectCase(verb.cue, isIndefiniteObject ? [...cases, 'accusative'] : cases);
  };
  const objects = nouns.filter(isObject).map(({ mention }) => mention);
  if (!CONTACT_CUE_IDS.has(verb.cue.id)) return objects;
  return objects.flatMap((mention) => [mention, ...listPossessors(text, mention)]);
}

/** Whether the action of `verb` does not take place: "ısırır mı", and the "istedi" of "gitmek istedi". */
function isUnrealized({ tokens, nounMentions }: ParsedText, { last }: CueMatch): boolean {
  if (QUESTION_PARTICLE_PATTERN.test(getAdjacentToken(tokens, last, 1)?.folded ?? '')) return true;
  const followsInfinitive =
    !nounMentions[last - 1] && INFINITIVE_ENDING_PATTERN.test(getAdjacentToken(tokens, last, -1)?.folded ?? '');
  return followsInfinitive && Boolean(tokens[last]?.classes.has('intentWords'));
}

/** Whether a person or an animal other than `subject` is the target or the recipient: "köpek kediyi ısırdı". */
function hasThirdPartyTarget(nouns: CaseMarkedNoun[], { cue }: CueMatch, subject: Mention | undefined): boolean {
  // The accusative of a verb of giving is the gift.
  const isTransfer = GIVING_CUE_IDS.has(cue.id);
  if (!isTransfer && !cue.isAimedAtDreamer) return false;
  return nouns.some(({ mention, cases }) => {
    if (mention === subject || !isPersonOrAnimal(mention.symbol) || cases.includes('nominative')) return false;
    return cases.includes('dative') || (!isTransfer && cases.includes('accusative'));
  });
}

/** Returns the animals of the previous clause, unless that clause also has a person: "bir kuş geldi, sonra uçtu". */
function findPrecedingAnimals(text: ParsedText, clauseStart: number): Mention[] {
  if (clauseStart === 0) return [];
  const mentions = listNounMentions(text, getClauseRange(text.tokens, clauseStart - 1)).filter(({ symbol }) =>
    isPersonOrAnimal(symbol),
  );
  return mentions.some(({ symbol }) => symbol.category === 'people') ? [] : mentions;
}

export function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  if (verb.keyword.cue && isUnrealized(text, verb)) return NO_ARGUMENTS;
  const { first } = getClauseRange(text.tokens, verb.first);
  // A cue phrase can contain its object: "araba aldım".
  const last = (verb.keyword.cue ? verb.last : verb.first) - 1;
  const nouns = listNounMentions(text, { first, last }).map((mention) => ({
    mention,
    cases: listCases(text, mention, prepositions),
  }));
  // An omitted object is a subject or a direct object of the earlier clause, not its setting.
  const isCandidate = ({ reading }: Mention): boolean =>
    verb.cue.role !== 'object' || !reading.case || reading.case === 'accusative';
  const hasPronounSubject = text.tokens.slice(first, verb.first).some(({ classes }) => classes.has('personPronouns'));
  const findOmitted = (): Mention[] =>
    !hasPronounSubject && isClauseKnown(text, first, verb)
      ? findAntecedent(text, verb.first, verb.cue, prepositions, isCandidate)
      : [];

  // A participle modifies its subject (uçan kuş), and a nominalized verb its object (öldürdüğüm yılan).
  const modifiedNoun = findModifiedNoun(text, verb);
  const modifiedSubject = verb.reading.verbForm === 'nominalized' ? undefined : modifiedNoun;
  const person = modifiedSubject ? 'other' : findPerson(text.tokens, verb);
  const subject = modifiedSubject ?? findSubject(nouns, verb, person);
  const isAgentDreamer = hasPronounSubject
    ? verb.reading.person === 'first'
    : person === 'first' || (!person && !subject);
  if (!isAgentDreamer && hasThirdPartyTarget(nouns, verb, subject)) return NO_ARGUMENTS;
  // The verb of a symbol has no cue by which to select an antecedent.
  const findOmittedAgents = (): Mention[] =>
    verb.keyword.cue || hasPronounSubject ? findOmitted() : findPrecedingAnimals(text, first);
  const omittedAgents = subject || isAgentDreamer ? [] : findOmittedAgents();
  const agents = subject ? [subject] : omittedAgents;
  if (verb.reading.isPassive) return { isAgentDreamer: false, agents: [], objects: agents };

  const objects = modifiedNoun && !modifiedSubject ? [modifiedNoun] : findObjects(text, nouns, verb, subject);
  const isObjectOmitted =
    isAgentDreamer &&
    objects.length === 0 &&
    !nouns.some(({ cases }) => cases.includes('accusative')) &&
    !hasUnlistedObject(text, first, verb);
  return { isAgentDreamer, agents, objects: isObjectOmitted ? findOmitted() : objects };
}
