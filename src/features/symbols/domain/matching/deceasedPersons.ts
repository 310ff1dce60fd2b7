import type { DreamSymbol } from '../dreamSymbol';
import type { KeywordCandidates } from './findKeywords';
import type { Grammar } from './grammar';
import type { Lexicon } from './lexicon';
import { getAdjacentToken, type Step, type TokenRange } from './neighbors';
import { isPersonOrAnimal } from './nounPhrases';
import type { Mention, Token } from './token';

/** A person of a lower weight ("a dead man") adds nothing to the dead person. */
const MIN_RELATIVE_WEIGHT = 3;
const DIE_CUE_ID = 'die';

function isPerson(symbol: DreamSymbol | undefined, deadPerson: DreamSymbol): symbol is DreamSymbol {
  return symbol?.category === 'people' && symbol !== deadPerson;
}

/** Returns the relative inside a keyword of the dead person: "father" in "late father". */
function findEnclosedRelative(mention: Mention, candidates: KeywordCandidates): Mention[] {
  if (mention.first === mention.last) return [];
  for (const match of candidates.words.slice(mention.first, mention.last + 1).flat()) {
    const { symbol } = match.keyword;
    if (isPerson(symbol, mention.symbol) && symbol.weight >= MIN_RELATIVE_WEIGHT) return [{ ...match, symbol }];
  }
  return [];
}

/** Whether `token` is the Turkic past participle of "to die". Its readings, unlike a word class, exclude "olmuş". */
function isDeathParticiple({ readings }: Token): boolean {
  return readings.some(
    ({ lemma, verbForm, isNegated }) =>
      verbForm === 'past' &&
      !isNegated &&
      lemma.keywords.some(({ cue, pattern }) => cue?.id === DIE_CUE_ID && pattern.length === 1),
  );
}

/** Returns the one or two words next to `mention` that say that it has died: "late", "vefat eden". */
function findMarker(tokens: Token[], mention: Mention, grammar: Grammar): TokenRange | undefined {
  const steps: Step[] = grammar.adjectivePosition === 'beforeNoun' ? [-1] : [1, -1];
  for (const step of steps) {
    const edge = step === 1 ? mention.last : mention.first;
    const neighbor = getAdjacentToken(tokens, edge, step);
    if (!neighbor) continue;
    const isMarker = neighbor.classes.has('deceasedMarkers') || (grammar.isHeadFinal && isDeathParticiple(neighbor));
    if (isMarker) return { first: edge + step, last: edge + step };
    const isParticiple = step === -1 && neighbor.readings.some(({ verbForm }) => verbForm);
    if (isParticiple && getAdjacentToken(tokens, edge - 1, -1)?.classes.has('deceasedMarkers')) {
      return { first: edge - 2, last: edge - 1 };
    }
  }
  return undefined;
}

/**
 * Makes "my late father" two overlapping mentions, the dead person and the father, and removes the dead person from
 * "a dead fish". Returns the mentions in text order.
 */
export function resolveDeceasedPersons(
  tokens: Token[],
  mentions: Mention[],
  candidates: KeywordCandidates,
  { deadPersonSymbol, grammar }: Lexicon,
): Mention[] {
  if (!deadPersonSymbol) return mentions;
  const markerEndsByStart = new Map<number, number>();
  const additions = mentions.flatMap((mention): Mention[] => {
    const { symbol, keyword } = mention;
    if (symbol === deadPersonSymbol) return findEnclosedRelative(mention, candidates);
    if (keyword.isVerb || !isPersonOrAnimal(symbol)) return [];
    const marker = findMarker(tokens, mention, grammar);
    if (!marker) return [];
    markerEndsByStart.set(marker.first, marker.last);
    if (symbol.category === 'animals') return [];
    const range = { first: Math.min(mention.first, marker.first), last: Math.max(mention.last, marker.last) };
    return [{ ...mention, ...range, symbol: deadPersonSymbol }];
  });
  if (additions.length === 0 && markerEndsByStart.size === 0) return mentions;

  const isMarker = ({ first, last }: Mention): boolean => markerEndsByStart.get(first) === last;
  return [...mentions.filter((mention) => !isMarker(mention)), ...additions].sort(
    (left, right) => left.first - right.first || right.last - left.last,
  );
}
