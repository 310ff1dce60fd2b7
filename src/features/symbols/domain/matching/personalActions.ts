import type { SymbolCategory } from '../dreamSymbol';
import { DEATH_SYMBOL_ID } from './earlierDeaths';
import type { Lexicon } from './lexicon';
import { skipTokens } from './neighbors';
import type { CueFrame, Mention, ParsedText, Token } from './token';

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
/** The category `worship` has the prophets, and `body` has words such as "hasta" (ill, a patient). */
const HUMAN_CATEGORIES: SymbolCategory[] = ['people', 'worship', 'body'];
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

/** Returns the possessor of the noun `mention`: "my cat's death", "the death of my cat", "kedimin ölümü". */
function findPossessor(
  { tokens, nounMentions }: ParsedText,
  { first, last }: Mention,
  lexicon: Lexicon,
): Mention | undefined {
  const preceding = nounMentions[first - 1];
  if (preceding?.reading.case === 'genitive') return preceding;
  if (lexicon.grammar.isHeadFinal) return undefined;
  const isLink = ({ classes, folded }: Token): boolean =>
    classes.has('determiners') || lexicon.prepositions.get(folded)?.includes('genitive') === true;
  return nounMentions[skipTokens(tokens, last, 1, isLink)];
}

/** Whether `mention` is the death of an animal or a thing: "the cat died", "my torch was dying". */
export function isNonHumanDeath(text: ParsedText, mention: Mention, lexicon: Lexicon): boolean {
  if (mention.symbol.id !== DEATH_SYMBOL_ID) return false;
  if (!mention.keyword.isVerb) return findPossessor(text, mention, lexicon)?.symbol.category === 'animals';
  const { grammar, prepositions } = lexicon;
  const { agents, isAgentInanimate } = grammar.findArguments(text, { ...mention, cue: SUBJECT_FRAME }, prepositions);
  if (agents.length === 0) return isAgentInanimate === true;
  return agents.every(({ symbol }) => !HUMAN_CATEGORIES.includes(symbol.category));
}
