import type { SymbolCategory } from '../../dreamSymbol';
import type { AnalyzedWord, Reading, Token } from '../../matching/token';
import { createWordSet } from './wordSet';

/** Dialect forms of "white" that are spelled like "eggs". */
const WHITE_FORMS = createWordSet('بيض بيضة البيضة بالبيضة ببيضة');
const COLORED_CATEGORIES: SymbolCategory[] = ['animals', 'body', 'clothing', 'objects', 'travel'];
const NAMING_WORDS = createWordSet('اسمه اسمها اسمي اسمو يدعى تدعى سميته سميتها');
/** على is missing because it is spelled like علي, "on me", after which a verb can follow. */
const NOUN_SIGNALS = createWordSet('في من عن مع');
const FEELING_VERBS = createWordSet('حسيت أحس بحس أحسست شعرت أشعر حاسس حاسة ماحستش محستش ماحسيت ماحسيتش');
const FIRST_PERSON_SIGNALS = createWordSet('أنا أني أنني بأني بأنني كأني كأنني كنت جنت راني');
/** Makes a first-person verb win over a noun that needs a proclitic: بولد after أني is "I give birth". */
const FIRST_PERSON_BONUS = 0.5;

/** Whether `reading` of the word `folded` can be the first person. A verb in hamza lacks its prefix: كنت اكل. */
function canBeFirstPerson({ lemma, person, objectSuffix }: Reading, folded: string): boolean {
  if (!lemma.isVerb || objectSuffix === 'dreamer') return false;
  return person !== 'other' || (folded.startsWith('ا') && lemma.text.includes('/يأ'));
}

function hasCategory(reading: Reading | undefined, categories: SymbolCategory[]): boolean {
  const keywords = reading?.lemma.keywords ?? [];
  return keywords.some(({ pattern, symbol }) => pattern.length === 1 && symbol && categories.includes(symbol.category));
}

/** Returns the readings of `word` that are possible after `previous`. */
export function reviseReadings(word: AnalyzedWord, previous: Token | undefined): Reading[] {
  const { readings, folded } = word;
  if (!previous || readings.length === 0) return readings;

  if (NAMING_WORDS.has(previous.folded)) return [];
  if (WHITE_FORMS.has(folded)) {
    const isColor = !folded.startsWith('و') && hasCategory(previous.bestReading, COLORED_CATEGORIES);
    return readings.filter((reading) => hasCategory(reading, ['food']) !== isColor);
  }
  // After a definite noun, عم is the Levantine progressive: "ابني عم يلعب" has no cousin.
  if (folded === 'عم' && previous.readings.some(({ isDefinite }) => isDefinite)) return [];
  // After the Levantine progressive عم, the first person drops its prefix and resembles a noun: عم سوق.
  if (previous.folded === 'عم' && !folded.startsWith('ي')) return readings.filter(({ lemma }) => lemma.isVerb);
  // A word with a conjunction does not depend on the previous word.
  if (NOUN_SIGNALS.has(previous.folded) && readings.some(({ lemma }) => !lemma.isVerb)) {
    return readings.filter(({ lemma, hasConjunction }) => !lemma.isVerb || hasConjunction);
  }
  // The ب after "to feel" marks its object, which a negator makes absent: ما حسيت بألم.
  if (FEELING_VERBS.has(previous.folded)) {
    return readings.map((reading) =>
      reading.case === 'instrumental' ? { ...reading, case: undefined, isDefinite: false } : reading,
    );
  }
  if (!FIRST_PERSON_SIGNALS.has(previous.folded)) return readings;
  return readings.map((reading) =>
    canBeFirstPerson(reading, folded) && !reading.hasConjunction
      ? { ...reading, person: 'first', cost: reading.cost - FIRST_PERSON_BONUS }
      : reading,
  );
}
