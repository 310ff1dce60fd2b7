import type { Lexicon } from './lexicon';
import type { Mention, Token } from './token';

/** The words of these symbols also mean a partner's infidelity, which the dictionary does not interpret. */
const DISLOYALTY_SYMBOL_IDS = new Set(['betrayal', 'deceiving']);

/** Removes betrayal and deceit from `mentions` when `tokens` name a partner, who would seem to be accused. */
export function removeInfidelity(tokens: Token[], mentions: Mention[], { partnerNouns }: Lexicon): Mention[] {
  const otherMentions = mentions.filter(({ symbol }) => !DISLOYALTY_SYMBOL_IDS.has(symbol.id));
  if (otherMentions.length === mentions.length) return mentions;
  const hasPartner = tokens.some(({ readings }) => readings.some(({ lemma }) => partnerNouns.has(lemma)));
  return hasPartner ? otherMentions : mentions;
}
