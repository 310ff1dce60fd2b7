import type { MarkerIndex } from './markers';
import { MAX_TOKEN_DISTANCE, type TokenRange } from './neighbors';
import { countMentions, findSentenceStart, isQuoted, type RemarkScope } from './remarkScope';
import type { Token } from './token';

const FINAL_QUESTION_PATTERN = /^[\s!.]*[?؟]/;
/** An afterword starts only after this many mentions, and this close to the end in tokens. */
const MIN_DREAM_MENTION_COUNT = 3;
const MAX_AFTERWORD_LENGTH = 20;
/** In an unpunctuated text, the number of tokens before the verb that are taken for its subject. */
const SUBJECT_LENGTH = 1;

function isNarratedFrom({ markers }: RemarkScope, start: number): boolean {
  return markers.some(
    ({ kind, first }) => first >= start && ['openers', 'frames', 'sleep', 'narration'].includes(kind),
  );
}

/** Returns the last sentence of `text` if it is a short question that follows the dream. */
export function findFinalQuestion(scope: RemarkScope, text: string, dreamStart: number): TokenRange | undefined {
  const last = scope.tokens.length - 1;
  if (!FINAL_QUESTION_PATTERN.test(text.slice(scope.tokens[last]?.end))) return undefined;
  const first = findSentenceStart(scope.tokens, last, MAX_TOKEN_DISTANCE);
  if (first === undefined || isNarratedFrom(scope, first)) return undefined;
  return countMentions(scope, dreamStart, first) > 0 ? { first, last } : undefined;
}

function isPresentTense(
  { classes, folded, isFunctionWord, bestReading }: Token,
  { presentEnding }: MarkerIndex,
): boolean {
  if (classes.has('presentTenseWords')) return true;
  const canBePredicate = !isFunctionWord && (!bestReading || bestReading.lemma.isVerb || !!bestReading.hasCopula);
  return canBePredicate && (presentEnding?.test(folded) ?? false);
}

/** Returns the rest of the text from the sentence of token `index`, or else from `fallbackStart`, if the dream is over. */
function toAfterword(
  scope: RemarkScope,
  dreamStart: number,
  index: number,
  fallbackStart: number,
): TokenRange | undefined {
  const { tokens } = scope;
  if (index < 0 || tokens.length - index > MAX_AFTERWORD_LENGTH) return undefined;
  const first = findSentenceStart(tokens, index, MAX_TOKEN_DISTANCE / 2) ?? fallbackStart;
  const isAfterword =
    first - dreamStart >= (tokens.length - first) / 2 &&
    countMentions(scope, dreamStart, first) >= MIN_DREAM_MENTION_COUNT &&
    !isNarratedFrom(scope, first - 2);
  return isAfterword ? { first, last: tokens.length - 1 } : undefined;
}

/** Returns the end of a dream told in the past, from its first present tense: "…and it bit me. My sister says…". */
export function findPresentAfterword(
  scope: RemarkScope,
  dreamStart: number,
  index: MarkerIndex,
): TokenRange | undefined {
  const { tokens } = scope;
  const verbIndex = tokens.findIndex(
    (token, tokenIndex) => tokenIndex >= dreamStart && isPresentTense(token, index) && !isQuoted(tokens, tokenIndex),
  );
  return toAfterword(scope, dreamStart, verbIndex, verbIndex - SUBJECT_LENGTH);
}

/** Returns the afterwords that start at a marker which means waking life only near the end: "…probably my exams". */
export function listClosingAfterwords(scope: RemarkScope, dreamStart: number): TokenRange[] {
  return scope.markers
    .filter(({ kind, first }) => kind === 'closing' && !isQuoted(scope.tokens, first))
    .flatMap(({ first }) => toAfterword(scope, dreamStart, first, first) ?? []);
}
