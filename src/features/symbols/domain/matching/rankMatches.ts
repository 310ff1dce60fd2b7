import type { Span, SymbolMatch } from '@/core/interpretation';

import type { DreamSymbol } from '../dreamSymbol';
import type { Attachment } from './attachCues';
import { appendValue } from './multimap';
import type { TokenRange } from './neighbors';
import type { Mention, Token } from './token';

export const MAX_SYMBOL_COUNT = 8;

function listSpans(tokens: Token[], ranges: TokenRange[]): Span[] {
  const endsByStart = new Map<number, number>();
  for (const { first, last } of ranges) {
    const start = tokens[first]?.start ?? 0;
    endsByStart.set(start, Math.max(endsByStart.get(start) ?? 0, tokens[last]?.end ?? 0));
  }
  return [...endsByStart].sort(([left], [right]) => left - right);
}

/** Actions before variants and states, then in text order. */
function compareAttachments(left: Attachment, right: Attachment): number {
  const getRank = ({ match }: Attachment): number => ['variant', 'state', 'circumstance'].indexOf(match.cue.role);
  return getRank(left) - getRank(right) || left.match.first - right.match.first;
}

function rankSymbols(mentions: Mention[]): [DreamSymbol, Mention[]][] {
  const mentionsBySymbol = new Map<DreamSymbol, Mention[]>();
  for (const mention of mentions) appendValue(mentionsBySymbol, mention.symbol, mention);
  // The sort is stable and `mentions` is in text order, so equal weights stay in order of first position.
  return [...mentionsBySymbol].sort(([left], [right]) => right.weight - left.weight).slice(0, MAX_SYMBOL_COUNT);
}

/** Removes each action or color whose word is already shown as the cue of a symbol that has a greater weight. */
function removeCueMentions(mentions: Mention[], attachments: Attachment[]): Mention[] {
  const shownSymbols = new Set(rankSymbols(mentions).map(([symbol]) => symbol));
  const hostsByIndex = new Map<number, DreamSymbol[]>();
  for (const { symbol, match } of attachments) {
    if (shownSymbols.has(symbol)) appendValue(hostsByIndex, match.first, symbol);
  }
  return mentions.filter(({ symbol, keyword, first }) => {
    if (!keyword.isVerb && symbol.category !== 'actions' && symbol.category !== 'colors') return true;
    return !hostsByIndex.get(first)?.some((host) => host.weight > symbol.weight);
  });
}

/** Groups `mentions`, which are in text order, by symbol, and ranks the symbols by weight, then by first position. */
export function rankMatches(tokens: Token[], mentions: Mention[], attachments: Attachment[]): SymbolMatch[] {
  return rankSymbols(removeCueMentions(mentions, attachments)).map(([symbol, symbolMentions]) => {
    const symbolAttachments = attachments.filter((attachment) => attachment.symbol === symbol).sort(compareAttachments);
    return {
      symbolId: symbol.id,
      spans: listSpans(tokens, symbolMentions),
      cueIds: [...new Set(symbolAttachments.map(({ cueId }) => cueId))],
      cueSpans: listSpans(
        tokens,
        symbolAttachments.map(({ match }) => match),
      ),
    };
  });
}
