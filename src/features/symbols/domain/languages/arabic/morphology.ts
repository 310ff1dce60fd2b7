import type { Analyzer, FunctionWordMatch, Morphology } from '../../matching/grammar';
import { type LanguageRules, parseIrregularForms } from '../../matching/languageRules';
import { appendValue } from '../../matching/multimap';
import type { Lemma, Reading, Word } from '../../matching/token';
import { cleanWord } from '../../matching/tokenize';
import {
  createNounPrefixes,
  createNounSuffixes,
  createVerbPrefixes,
  createVerbSuffixes,
  type NounPrefix,
  type NounStemKind,
  type NounSuffix,
  type VerbPrefix,
  type VerbStemKind,
  type VerbSuffix,
  WAW_COST,
} from './affixes';
import { createSegmenter, type Segmentation } from './segmenter';
import { listNounStems, listVerbStems, type Stem } from './stems';

const NORMALIZED_PATTERN = /^[\u0621-\u063a\u0641-\u064a/]*$/;
const HARAKAT_AND_TATWEEL_PATTERN = /[\p{M}\u0640]/gu;
const HAMZA_LETTERS = 'أإآ';
const MEDIAL_HAMZA_PATTERN = /.[أإآؤئ]/;
/** Verbs whose first letter only looks like the conjunction ف before a function word: فتحت is not ف and تحت. */
const FALSE_CONJUNCTION_PATTERN = /^ف(?:تحت|رح)/;
const THIRD_PERSON_ENDING_PATTERN = /ت(?:ه|ها|هم|و)$/;
const MAX_STRICT_STEM_LENGTH = 4;
const SPELLING_COST = 0.1;
/** Makes a noun the default when a word is also a verb. */
const VERB_COST = 0.25;

function normalizeWord(word: string): string {
  return NORMALIZED_PATTERN.test(word) ? word : cleanWord(word).replace(HARAKAT_AND_TATWEEL_PATTERN, '').toLowerCase();
}

/** Whether the two spellings of one folded word have different hamza letters at one position: إمام and أمام. */
function hasHamzaConflict(left: string, right: string): boolean {
  for (let index = 0; index < left.length && index < right.length; index += 1) {
    const letter = left.charAt(index);
    const otherLetter = right.charAt(index);
    if (letter !== otherLetter && HAMZA_LETTERS.includes(letter) && HAMZA_LETTERS.includes(otherLetter)) return true;
  }
  return false;
}

/** Whether a typed hamza shows that a short stem is not `spelling`: بأب is not باب. An initial one is often misspelled. */
function isOtherWord(typedStem: string, spelling: string): boolean {
  if (typedStem === spelling || spelling.length > MAX_STRICT_STEM_LENGTH) return false;
  return (
    hasHamzaConflict(typedStem, spelling) ||
    (MEDIAL_HAMZA_PATTERN.test(typedStem) && !MEDIAL_HAMZA_PATTERN.test(spelling))
  );
}

function matchFunctionWord({ text, folded }: Word, spellings: Map<string, string[]>): FunctionWordMatch | undefined {
  const candidates = spellings.get(folded);
  if (candidates) {
    // A typed ة shows that the word does not end in the pronoun ه.
    const hasConflict = (spelling: string): boolean =>
      hasHamzaConflict(text, spelling) || (text.endsWith('ة') && !spelling.endsWith('ة'));
    return { folded, isExact: !candidates.every(hasConflict) };
  }
  const hasConjunction = folded.startsWith('و') || (folded.startsWith('ف') && !FALSE_CONJUNCTION_PATTERN.test(folded));
  return hasConjunction && spellings.has(folded.slice(1)) ? { folded: folded.slice(1), isExact: false } : undefined;
}

function readNoun(
  text: string,
  typedLetters: string,
  segmentation: Segmentation<NounPrefix, NounStemKind, NounSuffix>,
): Reading | undefined {
  const { prefix, stem, suffix, prefixLength, suffixLength } = segmentation;
  const { lemma } = stem;
  if ((prefix.hasArticle && !suffix.allowsArticle) || stem.folded.length < suffix.minStemLength) return undefined;
  // A lemma in ة takes a suffix only on its other stems, and a typed ة is never the pronoun ه.
  const isFeminine = lemma.text.endsWith('ة');
  if (isFeminine && stem.kind === 'free' && suffixLength > 0) return undefined;
  if (text.endsWith('ة') && suffixLength > 0 && !suffix.inflection.isDerived && stem.kind !== 'bound') return undefined;
  // A final وا is the plural of a verb, not an accusative: فسروا.
  if (suffixLength === 1 && text.endsWith('وا')) return undefined;

  const typedStem = text.slice(prefixLength, text.length - suffixLength);
  if (stem.kind === 'free' && isOtherWord(typedStem, lemma.text)) return undefined;
  // A letter that the word lacks counts as an affix letter: a dropped hamza, or ه for ة from a writer who types ة.
  const lacksLetter =
    stem.kind === 'free' &&
    (typedStem.length < lemma.text.length || (isFeminine && typedLetters !== '' && !text.endsWith('ة')));
  // So does the ت of a feminine stem, as in a verb: وجدته is "I found it" rather than "and his grandmother".
  const extraLetterCount = Number(lacksLetter || stem.kind === 'feminine');
  // Before a third-person pronoun the verb wins a tie: قريتها is "I read it" rather than "her village".
  const verbPreference = stem.kind === 'feminine' && THIRD_PERSON_ENDING_PATTERN.test(text) ? VERB_COST : 0;
  const spellingCost = typedStem === lemma.text ? 0 : SPELLING_COST;
  const cost = prefix.cost + suffixLength + extraLetterCount + verbPreference + spellingCost;
  return { lemma, cost, ...prefix.inflection, ...suffix.inflection };
}

function readVerb(text: string, segmentation: Segmentation<VerbPrefix, VerbStemKind, VerbSuffix>): Reading | undefined {
  const { prefix, stem, suffix, prefixLength, suffixLength } = segmentation;
  const isPresent = stem.kind === 'present' || stem.kind === 'presentWithoutWeakLetter';
  if (isPresent !== (prefix.tense === 'present') || text.endsWith('ة')) return undefined;
  if (prefix.isAmbiguous && stem.folded.length < 3) return undefined;
  const affixCost =
    prefixLength - (prefix.inflection.hasConjunction && text.startsWith('و') ? 1 - WAW_COST : 0) + suffixLength;
  const cost = VERB_COST + affixCost + (prefix.isAmbiguous ? SPELLING_COST : 0);
  const reading = { lemma: stem.lemma, cost, ...prefix.inflection, ...suffix.inflection };
  // The first person of a verb that starts with hamza is spelled like its past tense, but with madda: آكل.
  return text.charAt(prefixLength) === 'آ' ? { ...reading, person: 'first' } : reading;
}

function createAnalyzer(lemmas: Lemma[], rules: LanguageRules): Analyzer {
  const irregularStems = parseIrregularForms(rules.irregularNouns);
  const nounStems = new Map<string, Stem<NounStemKind>[]>();
  const verbStems = new Map<string, Stem<VerbStemKind>[]>();
  for (const lemma of lemmas) {
    if (lemma.isVerb) listVerbStems(lemma).forEach((stem) => appendValue(verbStems, stem.folded, stem));
    else
      listNounStems(lemma, irregularStems.get(lemma.text)).forEach((stem) => appendValue(nounStems, stem.folded, stem));
  }
  const segmentNoun = createSegmenter(createNounPrefixes(), nounStems, createNounSuffixes());
  const segmentVerb = createSegmenter(createVerbPrefixes(), verbStems, createVerbSuffixes());

  return ({ text, folded }, typedLetters) => {
    const readings: Reading[] = [];
    for (const segmentation of segmentNoun(folded)) {
      const reading = readNoun(text, typedLetters, segmentation);
      if (reading) readings.push(reading);
    }
    for (const segmentation of segmentVerb(folded)) {
      const reading = readVerb(text, segmentation);
      if (reading) readings.push(reading);
    }
    return readings;
  };
}

/** Inside a phrase the article is optional: "فستان الزفاف" also matches "فستان زفاف". */
function listLemmaTexts(words: string[]): string[][] {
  return words.map((word) => {
    const hasArticle = word.startsWith('ال') && word.length > 3 && word !== 'الله' && !word.includes('/');
    return hasArticle && words.length > 1 ? [word.slice(2)] : [word];
  });
}

export const arabicMorphology: Morphology = {
  normalizeWord,
  findTypedLetters: (text) => (text.includes('ة') ? 'ة' : ''),
  listLemmaTexts,
  isVerbLemma: (word) => word.includes('/'),
  createAnalyzer,
  matchFunctionWord,
};
