import type { Analyzer, Morphology } from '../../matching/grammar';
import { type LanguageRules, parseIrregularForms } from '../../matching/languageRules';
import { appendValue } from '../../matching/multimap';
import type { Inflection, Lemma, Reading } from '../../matching/token';
import { cleanWord, foldWord } from '../../matching/tokenize';

/** An apostrophe is kept only in a possessive or a contraction, so "Ka'bah" is "kabah" but "we'll" is not "well". */
const SILENT_APOSTROPHE_PATTERN = /'(?!(?:s|t|d|m|ll|re|ve)$)/g;
const BRITISH_SPELLING_PATTERN = /(?<=\w{3})our(?=s?$|ed$|ing$|ful$|hood$)|(?<=\w{3})tre(?=s?$)|^grey/;
const AMERICAN_SPELLINGS: Record<string, string> = { our: 'or', tre: 'ter', grey: 'gray' };
const ES_PLURAL_PATTERN = /(?:[sxzo]|[cs]h)es$/;
const DOUBLED_CONSONANT_PATTERN = /([^aeiou])\1$/;
/** One syllable that ends in one vowel and one consonant: it doubles the consonant, so "hoping" is not "hop". */
const DOUBLING_STEM_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;
/** Dying, lying and tying. */
const YING_PATTERN = /^.ying$/;
const INFLECTION_COST = 1;
/** Makes a noun the default when a word is also a verb. */
const VERB_COST = 0.25;

function normalizeWord(word: string): string {
  return foldWord(cleanWord(word))
    .replace(SILENT_APOSTROPHE_PATTERN, '')
    .replace(BRITISH_SPELLING_PATTERN, (spelling) => AMERICAN_SPELLINGS[spelling] ?? spelling);
}

/** Returns the possible stems of a plural or of a third person singular. */
function removeSuffixS(word: string): string[] {
  if (!word.endsWith('s') || word.endsWith('ss') || word.length < 4) return [];
  const stems = [word.slice(0, -1)];
  if (word.endsWith('ies')) stems.push(`${word.slice(0, -3)}y`);
  if (ES_PLURAL_PATTERN.test(word)) stems.push(word.slice(0, -2));
  return stems;
}

/** Returns the possible verbs for what remains of a word without -ed or -ing. */
function restoreVerbStem(stem: string): string[] {
  const stems = [`${stem}e`];
  if (!DOUBLING_STEM_PATTERN.test(stem)) stems.push(stem);
  if (DOUBLED_CONSONANT_PATTERN.test(stem)) stems.push(stem.slice(0, -1));
  if (stem.endsWith('i')) stems.push(`${stem.slice(0, -1)}y`);

  return stems;
}

function invertIrregularForms(rows: string[] | undefined): Map<string, string[]> {
  const lemmasByForm = new Map<string, string[]>();
  for (const [lemma, forms] of parseIrregularForms(rows))
    forms.forEach((form) => appendValue(lemmasByForm, form, lemma));
  return lemmasByForm;
}

function createAnalyzer(lemmas: Lemma[], rules: LanguageRules): Analyzer {
  const nouns = new Map<string, Lemma>();
  const verbs = new Map<string, Lemma>();
  for (const lemma of lemmas) (lemma.isVerb ? verbs : nouns).set(lemma.text, lemma);
  const irregularPlurals = invertIrregularForms(rules.irregularNouns);
  const irregularPasts = invertIrregularForms(rules.irregularVerbs);

  return ({ folded }) => {
    const readings: Reading[] = [];
    const addReadings = (
      index: Map<string, Lemma>,
      stems: string[] = [],
      cost: number,
      inflection?: Inflection,
    ): void => {
      for (const stem of stems) {
        const lemma = index.get(stem);
        if (lemma) readings.push({ lemma, cost, ...inflection });
      }
    };

    addReadings(nouns, [folded], 0);
    if (folded.endsWith("'s")) {
      const owner = folded.slice(0, -2);
      addReadings(nouns, [owner, ...(irregularPlurals.get(owner) ?? [])], INFLECTION_COST, { case: 'genitive' });
      return readings;
    }
    const singulars = removeSuffixS(folded);
    addReadings(nouns, irregularPlurals.get(folded) ?? singulars, INFLECTION_COST, { isPlural: true });

    const inflectedVerbCost = VERB_COST + INFLECTION_COST;
    addReadings(verbs, [folded], VERB_COST, { verbForm: 'base' });
    addReadings(verbs, singulars, inflectedVerbCost, { verbForm: 'base', person: 'other' });
    const isRegularPast = folded.length > 3 && folded.endsWith('ed') && (folded.length > 4 || !folded.endsWith('eed'));
    const presents = irregularPasts.get(folded) ?? (isRegularPast ? restoreVerbStem(folded.slice(0, -2)) : undefined);
    addReadings(verbs, presents, inflectedVerbCost, { verbForm: 'past' });
    if (folded.length > 4 && folded.endsWith('ing')) {
      const stems = YING_PATTERN.test(folded) ? [`${folded.charAt(0)}ie`] : restoreVerbStem(folded.slice(0, -3));
      addReadings(verbs, stems, inflectedVerbCost, { verbForm: 'participle' });
    }
    return readings;
  };
}

export const englishMorphology: Morphology = {
  normalizeWord,
  createAnalyzer,
  matchFunctionWord: ({ folded }, spellings) => (spellings.has(folded) ? { folded, isExact: true } : undefined),
};
