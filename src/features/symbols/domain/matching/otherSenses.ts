import type { Lexicon } from './lexicon';
import { getAdjacentToken, MAX_TOKEN_DISTANCE } from './neighbors';
import { listNounMentions } from './nounPhrases';
import type { CueFrame, Mention, ParsedText } from './token';

/** The books read these actions between people. With an animal they are cues of that animal. */
const INTERPERSONAL_ACTION_IDS = new Set(['biting', 'hitting', 'killing']);
const BITING_SYMBOL_ID = 'biting';
const CAR_SYMBOL_ID = 'car';
const OTHER_VEHICLE_IDS = new Set(['truck', 'bus', 'train', 'boat', 'ship', 'motorcycle', 'tractor', 'ambulance']);
/** In tokens, from "drive" to its vehicle: "driving my dad's old truck". */
const MAX_VEHICLE_DISTANCE = 4;
const OBJECT_FRAME: CueFrame = { id: '', role: 'object' };

function isAnimal({ symbol }: Mention): boolean {
  return symbol.category === 'animals';
}

function isPerson({ symbol }: Mention): boolean {
  return symbol.category === 'people';
}

function hasDreamerObject({ tokens }: ParsedText, { reading, first, last }: Mention, isHeadFinal: boolean): boolean {
  const neighbor = isHeadFinal ? getAdjacentToken(tokens, first, -1) : getAdjacentToken(tokens, last, 1);
  const hasPronoun = [neighbor, ...tokens.slice(first, last + 1)].some((token) =>
    token?.classes.has('dreamerPronouns'),
  );
  return hasPronoun || reading.objectSuffix === 'dreamer';
}

/** Whether `mention` is killing, biting or hitting whose agent or victim is an animal: "the snake killed a bird". */
export function isActionWithAnimal(text: ParsedText, mention: Mention, { grammar, prepositions }: Lexicon): boolean {
  if (!INTERPERSONAL_ACTION_IDS.has(mention.symbol.id)) return false;
  // An Arabic verb with an object suffix is spelled like its noun with a possessive: قتله.
  const hasObjectSuffix = text.tokens[mention.first]?.readings.some(({ objectSuffix }) => objectSuffix === 'other');
  if (!mention.keyword.isVerb && !hasObjectSuffix) return false;
  const { agents, objects } = grammar.findArguments(text, { ...mention, cue: OBJECT_FRAME }, prepositions);
  if (agents.some(isAnimal) || objects.some(isAnimal)) return true;

  // An argument that is omitted or a pronoun is taken for a recent animal: the biter, or the victim of the other two.
  const recentNouns = listNounMentions(text, { first: mention.first - 2 * MAX_TOKEN_DISTANCE, last: mention.first });
  if (!recentNouns.some(isAnimal)) return false;
  if (mention.symbol.id === BITING_SYMBOL_ID) return !agents.some(isPerson);
  if (hasObjectSuffix) return true;
  // Only English has separate pronouns for persons.
  const marksPersons = grammar.adjectivePosition === 'beforeNoun' && !grammar.isHeadFinal;
  const hasPersonPronoun = marksPersons && text.tokens[mention.last + 1]?.classes.has('personPronouns');
  return !hasPersonPronoun && !objects.some(isPerson) && !hasDreamerObject(text, mention, grammar.isHeadFinal);
}

/** Whether `mention` is the car that "drive" implies, although another vehicle is named. */
export function isDrivingOtherVehicle(text: ParsedText, { symbol, keyword, first, last }: Mention): boolean {
  if (symbol.id !== CAR_SYMBOL_ID || !keyword.isVerb) return false;
  return listNounMentions(text, { first: first - MAX_VEHICLE_DISTANCE, last: last + MAX_VEHICLE_DISTANCE }).some(
    (noun) => OTHER_VEHICLE_IDS.has(noun.symbol.id),
  );
}
