import type { DreamSymbol } from '../dreamSymbol';
import type { Grammar } from './grammar';
import type { Lexicon } from './lexicon';
import { MAX_TOKEN_DISTANCE, type Step } from './neighbors';
import { isAnimate } from './nounPhrases';
import type { Mention, Token } from './token';

export const DEATH_SYMBOL_ID = 'death';
/** In tokens, from the verb to its time marker: "died a couple of years ago". */
const MAX_MARKER_DISTANCE = 5;
/** In tokens, from the person to the verb: "my father, who sadly died". */
const MAX_PERSON_DISTANCE = 5;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;

function isPersonToken({ bestReading }: Token): boolean {
  return (
    bestReading?.lemma.keywords.some(({ symbol, pattern }) => pattern.length === 1 && symbol?.category === 'people') ??
    false
  );
}

/** Returns the index of the farthest past-time marker from `origin`, in its clause and the direction of `step`. */
function findTimeMarker(tokens: Token[], origin: number, step: Step): number | undefined {
  let markerIndex: number | undefined;
  for (let distance = 0; distance <= MAX_MARKER_DISTANCE; distance += 1) {
    const index = origin + step * distance;
    const token = tokens[index];
    if (!token || token.clauseIndex !== tokens[origin]?.clauseIndex || token.classes.has('dreamerPronouns')) break;
    // A marker before the subject usually dates the dream: "geçen ay annemin öldüğünü gördüm".
    if (index < origin && isPersonToken(token)) break;
    if (token.classes.has('pastTimeMarkers') || YEAR_PATTERN.test(token.source)) markerIndex = index;
  }
  return markerIndex;
}

/** Whether `mention` is a death that a time marker can date. Only English marks the past in `verbForm`. */
function canBePastDeath({ symbol, reading }: Mention, { isHeadFinal }: Grammar): boolean {
  if (symbol.id !== DEATH_SYMBOL_ID) return false;
  return isHeadFinal
    ? !reading.isIrrealis && !reading.isNegated && reading.person !== 'first'
    : reading.verbForm === 'past';
}

/** Returns `mention` as a mention of `deadPerson` if it says that someone died before the dream. */
function toEarlierDeath(
  tokens: Token[],
  mention: Mention,
  deadPerson: DreamSymbol,
  grammar: Grammar,
): Mention | undefined {
  const isRelativeClause = mention.symbol === deadPerson && tokens[mention.first]?.classes.has('relativePronouns');
  if (!isRelativeClause && !canBePastDeath(mention, grammar)) return undefined;
  const isDated = isRelativeClause || (grammar.isHeadFinal && findTimeMarker(tokens, mention.first, -1) !== undefined);
  const last = findTimeMarker(tokens, mention.last, 1) ?? (isDated ? mention.last : undefined);
  if (last === undefined) return undefined;
  return { ...mention, last, keyword: { ...mention.keyword, isVerb: false }, symbol: deadPerson };
}

/** Returns the person or the animal that is the subject of `mentions[index]`, directly or through a pronoun. */
function findDeceased(
  tokens: Token[],
  mentions: Mention[],
  index: number,
  deadPerson: DreamSymbol,
): DreamSymbol | undefined {
  const first = mentions[index]?.first ?? 0;
  const hasPronoun = tokens[first - 1]?.classes.has('personPronouns');
  const maxDistance = hasPronoun ? 2 * MAX_TOKEN_DISTANCE : MAX_PERSON_DISTANCE;
  for (let candidateIndex = index - 1; candidateIndex >= 0; candidateIndex -= 1) {
    const candidate = mentions[candidateIndex];
    if (!candidate || first - candidate.last > maxDistance) break;
    if (isAnimate(candidate) && candidate.symbol !== deadPerson) return candidate.symbol;
  }
  return undefined;
}

/**
 * Reads "my father died two years ago" and "my father who passed away" as the dead person, not as a death in the dream.
 * Every mention of that father gets an overlapping mention of the dead person, so that his cues reach both symbols.
 */
export function resolveEarlierDeaths(
  tokens: Token[],
  mentions: Mention[],
  { deadPersonSymbol, grammar }: Lexicon,
): Mention[] {
  if (!deadPersonSymbol) return mentions;
  const deceasedSymbols = new Set<DreamSymbol>();
  const resolved = mentions.flatMap((mention, index) => {
    const death = toEarlierDeath(tokens, mention, deadPersonSymbol, grammar);
    if (!death) return [mention];
    // A Turkic participle precedes its subject: "geçen yıl ölen dedem".
    const next = mentions[index + 1];
    const isAttributive =
      grammar.isHeadFinal && mention.reading.verbForm && next?.first === mention.last + 1 && isAnimate(next);
    const subject = isAttributive ? next.symbol : findDeceased(tokens, mentions, index, deadPersonSymbol);
    if (subject?.category === 'animals') return [];
    if (subject) deceasedSymbols.add(subject);
    return [death];
  });
  return resolved.flatMap((mention) =>
    deceasedSymbols.has(mention.symbol) ? [{ ...mention, symbol: deadPersonSymbol }, mention] : [mention],
  );
}
