import type { TokenRange } from './neighbors';
import type { Mention, ParsedText, Token } from './token';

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

export function createParsedText(tokens: Token[], mentions: Mention[]): ParsedText {
  const mentionsByIndex = indexMentions(tokens, mentions);
  const nounMentions = mentionsByIndex.map((covering) => covering?.find((mention) => isNoun(tokens, mention)));
  return { tokens, mentionsByIndex, nounMentions };
}

/** Returns the mentions that overlap `range`. One that covers several of its tokens is repeated. */
export function listOverlappingMentions({ mentionsByIndex }: ParsedText, { first, last }: TokenRange): Mention[] {
  return mentionsByIndex.slice(first, last + 1).flatMap((covering) => covering ?? []);
}
