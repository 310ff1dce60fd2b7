import type { PrepositionCases, Syntax, VerbArguments } from '../../matching/grammar';
import { MAX_TOKEN_DISTANCE, NOT_FOUND, skipTokens } from '../../matching/neighbors';
import {
  acceptsObjectCase,
  findAntecedent,
  findPreposition,
  isNounPrefix,
  isVerbToken,
} from '../../matching/nounPhrases';
import type { CueMatch, Mention, ParsedText } from '../../matching/token';
import { reviseReadings } from './partOfSpeech';
import { isAdverb, isInanimateSubject, isSubject } from './subjects';

interface VerbContext {
  text: ParsedText;
  verb: CueMatch;
  prepositions: PrepositionCases;
}

interface Referent {
  isDreamer: boolean;
  isInanimate?: boolean;
  mentions: Mention[];
}

const DREAMER: Referent = { isDreamer: true, mentions: [] };

/** Resolves the noun or pronoun at token `index`. "It" is not a person, and "he" is a person or an animal. */
function resolveReferent({ text, verb, prepositions }: VerbContext, index: number): Referent {
  const classes = text.tokens[index]?.classes;
  const mention = text.nounMentions[index];
  if (mention) return { isDreamer: false, mentions: [mention] };
  if (classes?.has('dreamerPronouns')) return DREAMER;
  const isInanimate = isInanimateSubject(text, index, prepositions);
  if (!classes?.has('pronouns')) return { isDreamer: false, isInanimate, mentions: [] };

  const isCandidate = ({ symbol: { category }, reading }: Mention): boolean =>
    classes.has('personPronouns')
      ? ['people', 'animals', 'worship'].includes(category)
      : category !== 'people' || Boolean(reading.isPlural) || text.tokens[index]?.folded !== 'it';
  return { isDreamer: false, isInanimate, mentions: findAntecedent(text, index, verb.cue, prepositions, isCandidate) };
}

/** Returns the subject that a clause without one shares with an earlier clause: "a snake came and bit me". */
function findSharedSubject(context: VerbContext): Referent {
  const { text, verb } = context;
  const { tokens } = text;
  const sentenceIndex = tokens[verb.first]?.sentenceIndex;
  for (let index = verb.first - 1; index > verb.first - 2 * MAX_TOKEN_DISTANCE; index -= 1) {
    if (tokens[index]?.sentenceIndex !== sentenceIndex) break;
    if (isSubject(text, index, context.prepositions)) return resolveReferent(context, index);
  }
  return DREAMER;
}

function findSubject(context: VerbContext): Referent {
  const { text, verb, prepositions } = context;
  const index = skipTokens(text.tokens, verb.first, -1, (token, tokenIndex) => {
    const { classes } = token;
    if (text.nounMentions[tokenIndex] || classes.has('dreamerPronouns') || classes.has('pronouns')) return false;
    const isConnective = classes.has('relativePronouns') || classes.has('conjunctions') || classes.has('coordinators');
    return isConnective || classes.has('auxiliaries') || isAdverb(token) || isVerbToken(token);
  });
  if (index === NOT_FOUND) return findSharedSubject(context);

  // In "a dog in the street bit me" the subject precedes the preposition.
  const noun = text.nounMentions[index];
  const prepositionIndex = noun && findPreposition(text, noun, prepositions);
  const head = prepositionIndex === undefined ? undefined : text.nounMentions[prepositionIndex - 1];
  return head ? { isDreamer: false, mentions: [head] } : resolveReferent(context, index);
}

/** Returns the head of the noun phrase after token `origin`, skipping determiners, adjectives and possessors. */
function findNounPhraseHead({ text, verb }: VerbContext, origin: number): number {
  const { tokens, nounMentions } = text;
  let unknownWordCount = 0;
  return skipTokens(tokens, origin, 1, (token, index) => {
    const mention = nounMentions[index];
    if (mention) return mention.reading.case === 'genitive' || index <= verb.last;
    // "Her" is a determiner only before a noun phrase.
    if (token.classes.has('pronouns')) return token.classes.has('determiners') && isNounAhead(text, index);
    if (token.folded === 'of') return index > origin + 1;
    return isNounPrefix(token) || (!token.isFunctionWord && !isVerbToken(token) && (unknownWordCount += 1) === 1);
  });
}

function isNounAhead({ tokens, nounMentions }: ParsedText, index: number): boolean {
  return Boolean(nounMentions[skipTokens(tokens, index, 1, (token, next) => !nounMentions[next] && token.isModifier)]);
}

/** Returns the objects that follow `object`: "bread and honey", "gave my father bread", "sea water". */
function findFurtherObjects(context: VerbContext, object: Mention): Mention[] {
  const { tokens, nounMentions } = context.text;
  const next = tokens[object.last + 1];
  if (next?.boundary !== 'none') return [];
  const isCoordinated = next.classes.has('coordinators');
  if (!isCoordinated && !context.verb.cue.converseCueId && !nounMentions[object.last + 1]) return [];

  const further = nounMentions[findNounPhraseHead(context, object.last + Number(isCoordinated))];
  const successor = further && tokens[further.last + 1];
  const startsClause =
    successor?.boundary === 'none' && (isVerbToken(successor) || successor.classes.has('auxiliaries'));
  return further && !startsClause ? [further] : [];
}

function findObjects(context: VerbContext): Mention[] {
  const { text, verb, prepositions } = context;
  // An object pronoun can stand inside a phrasal verb: "took it off".
  if (verb.last > verb.first + 1 && text.tokens[verb.first + 1]?.classes.has('pronouns')) {
    return resolveReferent(context, verb.first + 1).mentions;
  }
  const innerObject = verb.last > verb.first + 1 ? text.nounMentions[verb.last - 1] : undefined;
  if (innerObject) return [innerObject];
  const index = skipTokens(text.tokens, verb.last, 1, (token) => {
    const isRecipient =
      token.classes.has('dreamerPronouns') || (!!verb.cue.converseCueId && token.classes.has('personPronouns'));
    return !prepositions.has(token.folded) && (isAdverb(token) || isRecipient);
  });
  if (index === NOT_FOUND) return [];
  const cases = prepositions.get(text.tokens[index]?.folded ?? '');
  if (!acceptsObjectCase(verb.cue, cases ?? ['accusative'])) return [];

  const headIndex = findNounPhraseHead(context, cases ? index : index - 1);
  const object = text.nounMentions[headIndex];
  if (!object) return resolveReferent(context, headIndex).mentions;
  const furtherObjects = findFurtherObjects(context, object);
  // The object in "I ate the chicken soup" is the last noun of the compound.
  const isCompound = !verb.cue.converseCueId && furtherObjects[0]?.first === object.last + 1;
  return isCompound ? furtherObjects : [object, ...furtherObjects];
}

function isPassive({ text, verb }: VerbContext): boolean {
  const auxiliary = text.tokens[skipTokens(text.tokens, verb.first, -1, isAdverb)];
  return verb.reading.verbForm === 'past' && Boolean(auxiliary?.classes.has('passiveAuxiliaries'));
}

/** Returns the agent that follows "by" in a passive clause. */
function findPassiveAgent(context: VerbContext): Referent | undefined {
  const { tokens } = context.text;
  const index = skipTokens(tokens, context.verb.last, 1, (token) => token.folded !== 'by');
  return index === NOT_FOUND ? undefined : resolveReferent(context, findNounPhraseHead(context, index));
}

function findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments {
  // "Clean" in "I drank clean water" is the adjective, although the verb has the same form.
  const isOtherPartOfSpeech = text.tokens[verb.first]?.bestReading?.lemma.isVerb === false;
  if (isOtherPartOfSpeech && verb.first === verb.last && verb.reading.verbForm === 'base') {
    return { isAgentDreamer: false, agents: [], objects: [] };
  }
  const context = { text, verb, prepositions };
  const subject = findSubject(context);
  const objects = findObjects(context);
  if (isPassive(context)) {
    const agent = findPassiveAgent(context);
    // "I was scared of it" and "I got married to him" have the form of a passive but an active meaning.
    const isActive = subject.isDreamer && objects.length > 0 && !verb.cue.converseCueId;
    if (!isActive) {
      return {
        isAgentDreamer: agent?.isDreamer ?? false,
        agents: agent?.mentions ?? [],
        objects: [...subject.mentions, ...objects],
      };
    }
  }
  // The dreamer is not the giver in "and gave me a ring", whatever subject was found.
  if (verb.cue.converseCueId && subject.isDreamer && text.tokens[verb.last + 1]?.folded === 'me') {
    return { isAgentDreamer: false, agents: [], objects };
  }
  // A participle before a noun describes it: "a barking dog", "a stolen car".
  const noun = text.tokens[verb.first - 1]?.classes.has('nounSignals') ? text.nounMentions[verb.last + 1] : undefined;
  if (!noun)
    return {
      isAgentDreamer: subject.isDreamer,
      isAgentInanimate: subject.isInanimate,
      agents: subject.mentions,
      objects,
    };
  const isPastParticiple = verb.reading.verbForm === 'past';
  return { isAgentDreamer: false, agents: isPastParticiple ? [] : [noun], objects: isPastParticiple ? [noun] : [] };
}

export const englishSyntax: Syntax = {
  isHeadFinal: false,
  adjectivePosition: 'beforeNoun',
  reviseReadings,
  fitsPhrase: (reading, position, { pattern, isVerb }) =>
    isVerb || position === pattern.length - 1 || !reading.isPlural || pattern.length > 2,
  startsClause: ({ classes }) =>
    classes.has('conjunctions') || (classes.has('coordinators') && !classes.has('negationFillers')),
  findArguments,
};
