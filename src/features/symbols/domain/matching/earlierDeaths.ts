import type { DreamSymbol } from '../dreamSymbol';
import type { Lexicon } from './lexicon';
import { MAX_TOKEN_DISTANCE } from './neighbors';
import { isAnimate } from './nounPhrases';
import type { Mention, Token } from './token';

export const DEATH_SYMBOL_ID = 'death';
/** In tokens, from the verb to its time marker: "died a couple of years ago". */
const MAX_MARKER_DISTANCE = 5;
/** In tokens, from the person to the verb: "my father, who sadly died". */
const MAX_PERSON_DISTANCE = 5;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;

/** Returns the index of the last past-time marker that follows `mention` in its clause: "ago", "2019". */
function findTimeMarker(tokens: Token[], { last }: Mention): number | undefined {
  let markerIndex: number | undefined;
  for (let index = last + 1; index <= last + MAX_MARKER_DISTANCE; index += 1) {
    const token = tokens[index];
    if (!token || token.clauseIndex !== tokens[last]?.clauseIndex || token.classes.has('dreamerPronouns')) break;
    if (token.classes.has('pastTimeMarkers') || YEAR_PATTERN.test(token.source)) markerIndex = index;
  }
  return markerIndex;
}

/** Returns `mention` as a mention of `deadPerson` if it says that someone died before the dream. */
function toEarlierDeath(tokens: Token[], mention: Mention, deadPerson: DreamSymbol): Mention | undefined {
  const isRelativeClause = mention.symbol === deadPerson && tokens[mention.first]?.classes.has('relativePronouns');
  const isPastDeath = mention.symbol.id === DEATH_SYMBOL_ID && mention.reading.verbForm === 'past';
  if (!isRelativeClause && !isPastDeath) return undefined;
  const last = findTimeMarker(tokens, mention) ?? (isRelativeClause ? mention.last : undefined);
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
export function resolveEarlierDeaths(tokens: Token[], mentions: Mention[], { deadPersonSymbol }: Lexicon): Mention[] {
  if (!deadPersonSymbol) return mentions;
  const deceasedSymbols = new Set<DreamSymbol>();
  const resolved = mentions.flatMap((mention, index) => {
    const death = toEarlierDeath(tokens, mention, deadPersonSymbol);
    if (!death) return [mention];
    const subject = findDeceased(tokens, mentions, index, deadPersonSymbol);
    if (subject?.category === 'animals') return [];
    if (subject) deceasedSymbols.add(subject);
    return [death];
  });
  return resolved.flatMap((mention) =>
    deceasedSymbols.has(mention.symbol) ? [{ ...mention, symbol: deadPersonSymbol }, mention] : [mention],
  );
}
