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
const SUBJECT_FRAME: CueFrame = { id: '', role: 'subject' };

/** Whether `mention` is a personal action whose subject is an animal or a thing: "the birds were flying". */
export function hasImpersonalSubject(text: ParsedText, mention: Mention, { grammar, prepositions }: Lexicon): boolean {
  if (!mention.keyword.isVerb || !PERSONAL_ACTION_IDS.has(mention.symbol.id)) return false;
  const { agents } = grammar.findArguments(text, { ...mention, cue: SUBJECT_FRAME }, prepositions);
  return agents.some(({ symbol }) => symbol.category !== 'people');
}
