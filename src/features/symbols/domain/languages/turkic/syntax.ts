import type { Syntax } from '../../matching/grammar';
import type { AnalyzedWord, Keyword, Reading, Token } from '../../matching/token';
import { findArguments } from './verbArguments';

/** The past and present endings, by which a verb that the lexicon lacks is recognized. */
const FINITE_ENDING_PATTERN = /...(?:[dt][iu](?:[mkq]|l[ae]r)?|yor(?:um|uz|lar)?|[iu]r[ae]m)$/;

/** Without special letters, "olmus" is "ölmüş" (dead) only if no complement can precede it, as in "hasta olmus annem". */
function reviseReadings({ text, folded, readings }: AnalyzedWord, previous: Token | undefined): Reading[] {
  if (folded !== 'olmus' || text.startsWith('ö')) return readings;
  if (!previous || previous.isFunctionWord) return readings;
  if (previous.bestReading?.lemma.isVerb || previous.bestReading?.case) return readings;
  return readings.filter(({ lemma }) => !lemma.text.startsWith('öl'));
}

/** Only the last word of a compound is inflected. The noun of a verb phrase may be inflected too: "namazımı kıldım". */
function fitsPhrase(reading: Reading, position: number, { pattern, isVerb }: Keyword): boolean {
  if (reading.cost < 1 || position === pattern.length - 1) return true;
  return isVerb && !reading.hasCopula && (!reading.case || reading.case === 'accusative');
}

/** A clause ends with its predicate. A participle, or an infinitive that another verb governs, does not end one. */
function startsClause(token: Token, previous: Token): boolean {
  if (token.classes.has('conjunctions') || previous.classes.has('auxiliaries'))
    return !token.classes.has('auxiliaries');
  const reading = previous.bestReading;
  if (previous.isFunctionWord) return previous.classes.has('negators') && !token.classes.has('auxiliaries');
  if (!reading) return FINITE_ENDING_PATTERN.test(previous.folded);
  return Boolean(reading.hasCopula) || (reading.lemma.isVerb && !reading.verbForm);
}

export const turkicSyntax: Syntax = {
  isHeadFinal: true,
  adjectivePosition: 'beforeNoun',
  reviseReadings,
  fitsPhrase,
  startsClause,
  findArguments,
};
