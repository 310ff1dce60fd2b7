import { DEATH_SYMBOL_ID } from './earlierDeaths';
import type { Lexicon } from './lexicon';
import type { CueFrame, Mention, ParsedText } from './token';

/** The books read these actions as things that a person does, so rain that falls is not a dream of falling. */
const PERSONAL_ACTION_IDS = new Set([
  'crawling',
  'diving',
  'drowning',
  'falling',
  'flying',
  'jumping',
  'running',
  'singing',
  'sitting',
  'sleeping',
  'swimming',
  'walking',
]);
const BEING_CHASED_SYMBOL_ID = 'being-chased';
const DEVICE_IDS = new Set(['candle', 'car', 'clock', 'computer', 'fire', 'lamp', 'telephone']);
const SUBJECT_FRAME: CueFrame = { id: '', role: 'subject' };

/** Whether `mention` is a personal action whose subject is an animal or a thing: "the birds were flying". */
export function hasImpersonalSubject(text: ParsedText, mention: Mention, { grammar, prepositions }: Lexicon): boolean {
  if (!mention.keyword.isVerb || !PERSONAL_ACTION_IDS.has(mention.symbol.id)) return false;
  const { agents, isAgentInanimate } = grammar.findArguments(text, { ...mention, cue: SUBJECT_FRAME }, prepositions);
  return isAgentInanimate === true || agents.some(({ symbol }) => symbol.category !== 'people');
}

/** Whether `mention` is a chase in which the dreamer is not the one chased: "I chased it", "a dog chased a cat". */
export function isChaseOfOther(text: ParsedText, mention: Mention, { grammar, prepositions }: Lexicon): boolean {
  if (mention.symbol.id !== BEING_CHASED_SYMBOL_ID || !mention.keyword.isVerb || mention.first < mention.last)
    return false;
  // Only English marks the agent and the object reliably enough to drop the symbol.
  if (grammar.isHeadFinal || grammar.adjectivePosition === 'afterNoun') return false;
  const { isAgentDreamer, objects } = grammar.findArguments(text, { ...mention, cue: SUBJECT_FRAME }, prepositions);
  const nextClasses = text.tokens[mention.last + 1]?.classes;
  if (nextClasses?.has('dreamerPronouns')) return false;
  return (
    isAgentDreamer ||
    Boolean(nextClasses?.has('pronouns')) ||
    objects.some(({ symbol }) => symbol.category === 'animals')
  );
}

/** Whether `mention` is the death of a device: "my torch was dying". */
export function isDeviceFailure(text: ParsedText, mention: Mention, { grammar, prepositions }: Lexicon): boolean {
  if (mention.symbol.id !== DEATH_SYMBOL_ID || !mention.keyword.isVerb) return false;
  const { agents } = grammar.findArguments(text, { ...mention, cue: SUBJECT_FRAME }, prepositions);
  return agents.length > 0 && agents.every(({ symbol }) => DEVICE_IDS.has(symbol.id));
}
