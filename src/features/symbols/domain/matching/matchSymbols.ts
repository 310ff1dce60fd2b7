import type { SymbolMatch } from '@/core/interpretation';

import { analyzeText } from './analyzeText';
import { attachCues } from './attachCues';
import { resolveDeceasedPersons } from './deceasedPersons';
import { resolveEarlierDeaths } from './earlierDeaths';
import { findKeywords } from './findKeywords';
import { removeInfidelity } from './infidelity';
import type { Lexicon } from './lexicon';
import { findMarkers } from './markers';
import { isAbsent, isIncomplete, isOnlyIntended, isPredicateNegated } from './negation';
import { isActionWithAnimal, isDrivingOtherVehicle } from './otherSenses';
import { createParsedText } from './parsedText';
import { hasImpersonalSubject, isChaseOfOther, isNonHumanDeath } from './personalActions';
import { rankMatches } from './rankMatches';
import { resolveCues } from './resolveCues';
import { resolveSymbols } from './resolveSymbols';
import { removeSimiles } from './similes';
import { removeWakingRemarks } from './wakingRemarks';

/** Returns the ranked symbols of a dream, each with its spans in `text` and the cues that apply to it. */
export function matchSymbols(text: string, lexicon: Lexicon): SymbolMatch[] {
  const tokens = analyzeText(text, lexicon);
  const candidates = findKeywords(tokens, lexicon.grammar);
  const { mentions, phrases } = resolveSymbols(tokens, candidates, lexicon);
  const scope = { tokens, phrases, lexicon };

  const resolvedMentions = resolveDeceasedPersons(
    tokens,
    removeInfidelity(tokens, mentions, lexicon),
    candidates,
    lexicon,
  );
  const markers = findMarkers(tokens, lexicon.markers);
  const dream = removeWakingRemarks(
    text,
    {
      tokens,
      markers,
      mentions: resolveEarlierDeaths(tokens, resolvedMentions, lexicon),
      cues: resolveCues(tokens, candidates, phrases, lexicon),
    },
    lexicon,
  );
  const presentMentions = removeSimiles(tokens, dream.mentions, markers, lexicon.grammar).filter((mention) =>
    mention.keyword.isVerb
      ? !isPredicateNegated(scope, mention) && !isOnlyIntended(scope, mention)
      : !isAbsent(scope, mention),
  );
  const cues = dream.cues.filter((cue) => !isPredicateNegated(scope, cue) && !isIncomplete(scope, cue));
  const parsedText = createParsedText(tokens, presentMentions);
  const shownMentions = presentMentions.filter(
    (mention) =>
      !hasImpersonalSubject(parsedText, mention, lexicon) &&
      !isChaseOfOther(parsedText, mention, lexicon) &&
      !isActionWithAnimal(parsedText, mention, lexicon) &&
      !isDrivingOtherVehicle(parsedText, mention) &&
      !isNonHumanDeath(parsedText, mention, lexicon),
  );
  return rankMatches(tokens, shownMentions, attachCues(parsedText, shownMentions, cues, lexicon));
}
