import type { DreamSymbol } from '../dreamSymbol';
import { findDescribedNouns } from './findDescribedNouns';
import type { Lexicon } from './lexicon';
import { getClauseRange, hasOverlap } from './neighbors';
import { hasConditionalMeaning, listNounMentions } from './nounPhrases';
import type { CueMatch, Mention, ParsedText, Token } from './token';

/** A cue that selects a conditional meaning of `symbol`. */
export interface Attachment {
  symbol: DreamSymbol;
  cueId: string;
  match: CueMatch;
}

interface CueTargets {
  cueId: string | undefined;
  mentions: Mention[];
}

/** Returns, by token index, every mention that covers the token. */
function indexMentions(tokens: Token[], mentions: Mention[]): (Mention[] | undefined)[] {
  const mentionsByIndex = new Array<Mention[] | undefined>(tokens.length).fill(undefined);
  for (const mention of mentions) {
    for (let index = mention.first; index <= mention.last; index += 1) (mentionsByIndex[index] ??= []).push(mention);
  }
  return mentionsByIndex;
}

/** Colors and words such as "golden" are symbols too, but as adjectives they are not arguments of a verb. */
function isNoun(tokens: Token[], { keyword, symbol, first, last }: Mention): boolean {
  if (keyword.isVerb || symbol.category === 'colors') return false;
  if (first < last || !tokens[first]?.isModifier) return true;
  const next = tokens[first + 1];
  return (
    symbol.category !== 'feelings' &&
    (next?.boundary !== 'none' || next.isFunctionWord || !!next.bestReading?.lemma.isVerb)
  );
}

function findVerbTargets(text: ParsedText, match: CueMatch, { grammar, prepositions }: Lexicon): CueTargets {
  const { isAgentDreamer, agents, objects } = grammar.findArguments(text, match, prepositions);
  const { id, role, converseCueId } = match.cue;
  switch (role) {
    case 'object':
      return { cueId: isAgentDreamer ? id : converseCueId, mentions: objects };
    case 'mutual':
      return { cueId: id, mentions: isAgentDreamer ? objects : objects.length === 0 ? agents : [] };
    case 'patient':
    case 'state':
      return { cueId: id, mentions: objects.length > 0 ? objects : agents };
    default:
      return { cueId: id, mentions: agents };
  }
}

function findTargets(text: ParsedText, match: CueMatch, lexicon: Lexicon): CueTargets {
  const { id, role } = match.cue;
  if (role === 'circumstance') {
    const mentions = listNounMentions(text, getClauseRange(text.tokens, match.first));
    return { cueId: id, mentions: mentions.filter((mention) => !hasOverlap(mention, match)) };
  }
  if (match.keyword.isVerb || role === 'object') return findVerbTargets(text, match, lexicon);
  return { cueId: id, mentions: findDescribedNouns(text, match, lexicon) };
}

/** Returns the cues that belong to a mention whose symbol has a conditional meaning for them. */
export function attachCues(tokens: Token[], mentions: Mention[], cues: CueMatch[], lexicon: Lexicon): Attachment[] {
  const availableCueIds = new Set<string | undefined>();
  for (const symbol of new Set(mentions.map((mention) => mention.symbol))) {
    symbol.conditionalMeanings?.forEach(({ cueId }) => availableCueIds.add(cueId));
  }
  const mentionsByIndex = indexMentions(tokens, mentions);
  const nounMentions = mentionsByIndex.map((covering) => covering?.find((mention) => isNoun(tokens, mention)));
  const text = { tokens, nounMentions };

  return cues.flatMap((match) => {
    const { cue } = match;
    if (!availableCueIds.has(cue.id) && !availableCueIds.has(cue.converseCueId)) return [];
    const enclosing = mentionsByIndex[match.first]?.find(
      (mention) => mention.last - mention.first > match.last - match.first,
    );
    // "Dead" in "my dead father" names the dead person; it does not say that the father dies in the dream.
    if (enclosing && enclosing.symbol === lexicon.deadPersonSymbol) return [];

    const { cueId, mentions: targets } = findTargets(text, match, lexicon);
    // A target is extended to the mentions that overlap it, so that "my late father smiled" reaches both symbols.
    const related = targets.flatMap(({ first, last }) =>
      mentionsByIndex.slice(first, last + 1).flatMap((covering) => covering ?? []),
    );
    if (enclosing?.keyword.isVerb) related.push(enclosing);
    if (targets.length === 0 && cue.role === 'state') {
      const { first, last } = getClauseRange(tokens, match.first);
      const actions = mentionsByIndex.slice(first, last + 1).flatMap((covering) => covering ?? []);
      related.push(...actions.filter((mention) => mention.keyword.isVerb && !hasOverlap(mention, match)));
    }

    const symbols = [...new Set(related.map(({ symbol }) => symbol))];
    return symbols.flatMap((symbol) =>
      cueId && hasConditionalMeaning(symbol, cueId) ? [{ symbol, cueId, match }] : [],
    );
  });
}
