import type { Grammar } from './grammar';
import type { Marker } from './markers';
import { getAdjacentToken, skipTokens } from './neighbors';
import type { Mention, Token } from './token';

/** Whether the word at `index` compares: "fell like snow", but not "looked like a snake" or "I was in like a cave". */
function isComparisonWord(tokens: Token[], index: number): boolean {
  if (!tokens[index]?.classes.has('comparisonWords')) return false;
  const previous = getAdjacentToken(tokens, index, -1);
  if (!previous || previous.classes.has('linkingWords') || previous.classes.has('sightVerbs')) return false;
  if (previous.bestReading?.lemma.keywords.some(({ isVerb, symbol }) => isVerb && symbol)) return true;
  const isObjectPronoun = previous.classes.has('phraseFillers') && !previous.classes.has('determiners');
  return (!previous.isFunctionWord || isObjectPronoun) && Boolean(tokens[index + 1]?.classes.has('determiners'));
}

/** Removes each mention that is only the standard of a comparison: "as tall as a tower", "dağ gibi", "مثل القمر". */
export function removeSimiles(tokens: Token[], mentions: Mention[], markers: Marker[], grammar: Grammar): Mention[] {
  const similes = markers.filter(({ kind }) => kind === 'similes');
  const edges = new Set(similes.map(({ first, last }) => (grammar.isHeadFinal ? first : last)));
  const isPrefix = ({ classes, isModifier }: Token, index: number): boolean =>
    !edges.has(index) && (isModifier || classes.has('determiners') || classes.has('auxiliaries'));

  return mentions.filter(({ keyword, reading, first, last }) => {
    // After a case suffix the postposition means "as far as", and after a verb "as soon as".
    if (grammar.isHeadFinal) {
      return keyword.isVerb || !!reading.case || !edges.has(last + 1) || !getAdjacentToken(tokens, last, 1);
    }
    if (reading.hasConjunction) return true;
    const index = skipTokens(tokens, first, -1, isPrefix);
    return !edges.has(index) && (keyword.isVerb || !isComparisonWord(tokens, index));
  });
}
