import type { AnalyzedWord, Reading, Token } from '../../matching/token';

/** Larger than the cost of an inflection, so that "was building" is the verb although "building" is a noun. */
const PREFERENCE_COST = 2;

function hasNounReading({ readings }: AnalyzedWord): boolean {
  return readings.some(({ lemma }) => !lemma.isVerb);
}

/** Whether `previous` is a noun with which `verb` agrees in number: "the phone rings", "birds fly". */
function agreesWithSubject(verb: Reading, previous: Token): boolean {
  const subject = previous.bestReading;
  if (!subject || subject.lemma.isVerb || subject.case || previous.isModifier) return false;
  return (
    verb.verbForm === 'past' || (verb.verbForm === 'base' && Boolean(subject.isPlural) !== (verb.person === 'other'))
  );
}

function isLikelyVerb(verb: Reading, previous: Token): boolean {
  if (previous.classes.has('passiveAuxiliaries')) return verb.verbForm !== 'base';
  if (previous.folded === 'to') return verb.verbForm === 'base' && !verb.person;
  const { classes } = previous;
  return classes.has('pronouns') || classes.has('relativePronouns') || agreesWithSubject(verb, previous);
}

/** Chooses between the noun and the verb readings of `word` by the word before it: "a fly", "I fly". */
export function reviseReadings(word: AnalyzedWord, previous: Token | undefined): Reading[] {
  const { readings } = word;
  if (!previous || word.isFunctionWord || readings.length === 0) return readings;
  if (previous.classes.has('verbSignals')) {
    return readings.map((reading) => (reading.lemma.isVerb ? reading : { ...reading, isRuledOut: true }));
  }
  if (previous.classes.has('nounSignals')) return readings.filter(({ verbForm }) => verbForm !== 'base');
  if (readings.length === 1 || !hasNounReading(word)) return readings;

  const prefersVerb = readings.some((reading) => reading.lemma.isVerb && isLikelyVerb(reading, previous));
  if (!prefersVerb) return readings;
  return readings.map((reading) =>
    reading.lemma.isVerb
      ? reading
      : { ...reading, cost: reading.cost + PREFERENCE_COST, preferenceCost: PREFERENCE_COST },
  );
}
