import type { DreamSymbol } from '../dreamSymbol';
import { findDescribedNouns } from './findDescribedNouns';
import type { Lexicon } from './lexicon';
import { getClauseRange, hasOverlap } from './neighbors';
import { hasConditionalMeaning, isAnimate, listNounMentions } from './nounPhrases';
import { listOverlappingMentions } from './parsedText';
import type { CueMatch, Mention, ParsedText } from './token';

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

function hasOtherVictim(agents: Mention[], objects: Mention[]): boolean {
  return objects.some((object) => isAnimate(object) && agents.every(({ symbol }) => symbol !== object.symbol));
}

function findVerbTargets(text: ParsedText, match: CueMatch, { grammar, prepositions }: Lexicon): CueTargets {
  const { isAgentDreamer, agents, objects } = grammar.findArguments(text, match, prepositions);
  const { id, role, converseCueId, isAimedAtDreamer } = match.cue;
  switch (role) {
    case 'object':
      return { cueId: isAgentDreamer ? id : converseCueId, mentions: objects };
    case 'mutual':
      if (isAgentDreamer) return { cueId: id, mentions: objects };
      return { cueId: id, mentions: objects.length === 0 ? agents : [] };
    case 'patient':
    case 'state':
      return { cueId: id, mentions: objects.length > 0 ? objects : agents };
    default:
      return { cueId: id, mentions: isAimedAtDreamer && hasOtherVictim(agents, objects) ? [] : agents };
  }
}

function findTargets(text: ParsedText, match: CueMatch, lexicon: Lexicon): CueTargets {
  const { id, role } = match.cue;
  if (role === 'variant') return { cueId: id, mentions: listOverlappingMentions(text, match) };
  if (role === 'circumstance') {
    const mentions = listNounMentions(text, getClauseRange(text.tokens, match.first));
    return { cueId: id, mentions: mentions.filter((mention) => !hasOverlap(mention, match)) };
  }
  if (match.keyword.isVerb || role === 'object') return findVerbTargets(text, match, lexicon);
  return { cueId: id, mentions: findDescribedNouns(text, match, lexicon) };
}

function attachCue(text: ParsedText, match: CueMatch, lexicon: Lexicon): Attachment[] {
  const enclosing = text.mentionsByIndex[match.first]?.find(
    ({ first, last }) => last - first > match.last - match.first,
  );
  // "Dead" in "my dead father" names the dead person; it does not say that the father dies in the dream.
  if (text.mentionsByIndex[match.first]?.some(({ symbol }) => symbol === lexicon.deadPersonSymbol)) return [];

  // An adjective inside a compound noun describes only that noun: "baby boy".
  const isInsideNoun = enclosing && !enclosing.keyword.isVerb && !match.keyword.isVerb && match.cue.role === 'state';
  const { cueId, mentions: targets } = isInsideNoun
    ? { cueId: match.cue.id, mentions: [] }
    : findTargets(text, match, lexicon);
  // A target is extended to the mentions that overlap it, so that "my late father smiled" reaches both symbols.
  const related = targets.flatMap((target) => listOverlappingMentions(text, target));
  // The verb of a phrase is a cue of the phrase's own symbol: "cut my hair".
  if (isInsideNoun || enclosing?.keyword.isVerb) related.push(enclosing);
  // A state that describes no noun describes the action of its clause: "crying loudly".
  if (targets.length === 0 && match.cue.role === 'state') {
    const clauseMentions = listOverlappingMentions(text, getClauseRange(text.tokens, match.first));
    related.push(...clauseMentions.filter((mention) => mention.keyword.isVerb && !hasOverlap(mention, match)));
  }

  const symbols = [...new Set(related.map(({ symbol }) => symbol))];
  return symbols.flatMap((symbol) => (cueId && hasConditionalMeaning(symbol, cueId) ? [{ symbol, cueId, match }] : []));
}

/** Returns the cues that belong to one of `mentions` whose symbol has a conditional meaning for them. */
export function attachCues(text: ParsedText, mentions: Mention[], cues: CueMatch[], lexicon: Lexicon): Attachment[] {
  const availableCueIds = new Set<string | undefined>();
  for (const symbol of new Set(mentions.map((mention) => mention.symbol))) {
    symbol.conditionalMeanings?.forEach(({ cueId }) => availableCueIds.add(cueId));
  }
  return cues
    .filter(({ cue }) => availableCueIds.has(cue.id) || availableCueIds.has(cue.converseCueId))
    .flatMap((match) => attachCue(text, match, lexicon));
}
