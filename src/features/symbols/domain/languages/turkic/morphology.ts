import type { Analyzer, FunctionWordMatch, Morphology } from '../../matching/grammar';
import { expandWordList, type LanguageRules, parseIrregularForms } from '../../matching/languageRules';
import { appendValue } from '../../matching/multimap';
import type { Inflection, Lemma, Reading, Word } from '../../matching/token';
import { cleanWord, foldWord } from '../../matching/tokenize';
import { getStemPhonology, isVowel } from './phonology';
import { isCausativeForm, listNounStems, listVerbStems, removePossessiveSuffix, type Stem } from './stems';
import type { TurkicLocale } from './suffixes';
import { createSuffixParser } from './suffixParser';

const SPECIAL_LETTERS = 'çğıöşüə';
/** Capital I is kept, because it is ı on a Turkish keyboard and i on an English one. */
const NORMALIZED_PATTERN = /^[a-zçğıöşüə]*$/;
const CAPITAL_PATTERN = /[^I]+/g;
const CIRCUMFLEX_PATTERN = /[âîûä']/g;
const PLAIN_LETTERS: Record<string, string> = { â: 'a', î: 'i', û: 'u', ä: 'ə', "'": '' };
const DIGRAPH_PATTERN = /[scg]h|w/g;
const DIGRAPH_LETTERS: Record<string, string> = { sh: 'ş', ch: 'ç', gh: 'ğ', w: 'ş' };
/** "Öldürmeden" is the negative converb "without killing", not the ablative of the verbal noun. */
const NEGATIVE_CONVERB_PATTERN = /m[ae]d[ae]n$/;
const INFINITIVE_PATTERN = /..m[aeə][kq]$/;
/** Nouns that end like an infinitive. In a list of context words they are read as nouns. */
const INFINITIVE_LIKE_NOUNS = new Set(['ekmek', 'parmak', 'barmaq', 'ırmak', 'kaymak', 'qaymaq', 'çakmak', 'yamaq']);

/** A short word that omits a special letter which its writer could type is another word: tas is not taş. */
const MAX_STRICT_STEM_LENGTH = 4;
const MAX_STRICT_WORD_LENGTH = 7;
/** A word of any length that starts with "öl" (die) is strict, because "ol" (become) has the same forms. */
const DIE_VERB_STEM = 'öl';
const OMITTED_LETTER_COST = 0.1;
const SPOKEN_SPELLING_COST = 0.3;
/** "Attım" is the verb "I threw" rather than the noun predicate "I was a horse". */
const COPULA_COST = 1.5;
/** The plural counts as one letter, so "dişlerim" is "my teeth" rather than "I bite". */
const PLURAL_DISCOUNT = 2;
/** The d of "sırada" starts a case suffix more often than it ends the stem of "sırat". */
const SOFTENED_T_COST = 1.1;
const PASSIVE_COST = 0.5;
const VERB_COST = 0.25;

function normalizeWord(word: string, locale: TurkicLocale): string {
  const text = NORMALIZED_PATTERN.test(word)
    ? word
    : cleanWord(word)
        .replace(/İ/g, 'i')
        .replace(CAPITAL_PATTERN, (letters) => letters.toLowerCase())
        .replace(CIRCUMFLEX_PATTERN, (letter) => PLAIN_LETTERS[letter] ?? letter);
  if (locale === 'az') return text.replace(DIGRAPH_PATTERN, (digraph) => DIGRAPH_LETTERS[digraph] ?? digraph);
  // "Bi" is the colloquial spelling of the indefinite article.
  return text === 'bi' || text === 'bI' ? 'bir' : text;
}

/** Returns the special letters that the writer of `text` could type. A text in capitals cannot show ı. */
function findTypedLetters(text: string): string {
  const lowerCaseText = text.normalize('NFC').toLowerCase();
  const keyboardLetters = /[çğş]/.test(lowerCaseText) ? 'çğıöşü' : '';
  return keyboardLetters + [...'öüə'].filter((letter) => lowerCaseText.includes(letter)).join('');
}

/**
 * Returns how many special letters of `spelling` the start of `typed` omits, or undefined when the two conflict: `typed`
 * has a special letter that `spelling` lacks, or omits one of `requiredLetters`. Their folded forms must be equal.
 */
function countOmittedLetters(typed: string, spelling: string, requiredLetters: string): number | undefined {
  if (typed.startsWith(spelling)) return 0;
  let count = 0;
  for (let index = 0; index < spelling.length; index += 1) {
    const typedLetter = typed.charAt(index);
    const letter = spelling.charAt(index);
    if (typedLetter === letter || (typedLetter === 'I' && letter === 'ı')) continue;
    if (SPECIAL_LETTERS.includes(typedLetter) || requiredLetters.includes(letter)) return undefined;
    count += 1;
  }
  return count;
}

/** Returns the special letters of `spelling` that the word `text` must have. */
function getRequiredLetters(text: string, spelling: string, typedLetters: string): string {
  const isShort = spelling.length <= MAX_STRICT_STEM_LENGTH && text.length <= MAX_STRICT_WORD_LENGTH;
  return isShort || spelling.startsWith(DIE_VERB_STEM) ? typedLetters : '';
}

function matchesSpelling(text: string, spelling: string, typedLetters: string): boolean {
  return countOmittedLetters(text, spelling, getRequiredLetters(text, spelling, typedLetters)) !== undefined;
}

function matchFunctionWord({ text, folded }: Word, spellings: Map<string, string[]>): FunctionWordMatch | undefined {
  const counts = spellings.get(folded)?.map((spelling) => countOmittedLetters(text, spelling, ''));
  return counts?.some((count) => count !== undefined) ? { folded, isExact: counts.includes(0) } : undefined;
}

function getInflectionCost({ lemma, text, precedesVowel }: Stem, inflection: Inflection): number {
  const { hasCopula, isPassive, isPlural } = inflection;
  if (lemma.isVerb) return VERB_COST + (isPassive ? PASSIVE_COST : 0);
  const softeningCost = text.endsWith('d') && lemma.text.endsWith('t') ? SOFTENED_T_COST : 0;
  const spellingCost = precedesVowel === false ? SPOKEN_SPELLING_COST : 0;
  return (
    softeningCost + spellingCost + (hasCopula && !inflection.case ? COPULA_COST : 0) - (isPlural ? PLURAL_DISCOUNT : 0)
  );
}

function createAnalyzer(lemmas: Lemma[], rules: LanguageRules, locale: TurkicLocale): Analyzer {
  const irregularStems = parseIrregularForms(rules.irregularNouns);
  const frontHarmonyNouns = new Set(expandWordList(rules.frontHarmonyNouns, rules));
  const parseSuffixes = createSuffixParser(locale);
  const stemsByFoldedText = new Map<string, Stem[]>();
  for (const lemma of lemmas) {
    const stems = lemma.isVerb
      ? listVerbStems(lemma, locale)
      : listNounStems(lemma, locale, irregularStems.get(lemma.text));
    for (const stem of stems) appendValue(stemsByFoldedText, foldWord(stem.text), stem);
  }

  const appendReadings = (readings: Reading[], { text, folded }: Word, stem: Stem, typedLetters: string): void => {
    const { lemma, state } = stem;
    const { length } = stem.text;
    if (stem.precedesVowel !== undefined && stem.precedesVowel !== isVowel(folded[length])) return;
    if (locale === 'tr' && isCausativeForm(stem, folded)) return;
    const omittedCount = countOmittedLetters(text, stem.text, getRequiredLetters(text, stem.text, typedLetters));
    if (omittedCount === undefined) return;

    stem.phonology ??= getStemPhonology(stem.text, frontHarmonyNouns.has(lemma.text));
    // The suffix of an infinitive is part of its dictionary form.
    const suffixLength = text === lemma.text ? 0 : folded.length - length;
    for (const inflection of parseSuffixes(folded, length, state, stem.phonology)) {
      if (inflection.isHousehold && !lemma.keywords.some(({ symbol }) => symbol?.category === 'people')) continue;
      const cost = suffixLength + omittedCount * OMITTED_LETTER_COST + getInflectionCost(stem, inflection);
      readings.push(Object.assign(inflection, { lemma, cost }));
    }
  };

  return (word, typedLetters) => {
    const readings: Reading[] = [];
    for (let length = word.folded.length; length > 0; length -= 1) {
      const stems = stemsByFoldedText.get(word.folded.slice(0, length));
      if (stems) for (const stem of stems) appendReadings(readings, word, stem, typedLetters);
    }
    const converbs = NEGATIVE_CONVERB_PATTERN.test(word.folded) ? readings.filter(({ isNegated }) => isNegated) : [];
    return converbs.length > 0 ? converbs : readings;
  };
}

/** The head of a compound also matches without its possessive suffix: "köpek balıkları", "doğum günüm". */
function listLemmaTexts(words: string[], isVerb: boolean, locale: TurkicLocale): string[][] {
  return words.map((word, index) => {
    const isHead = index === words.length - (isVerb ? 2 : 1);
    const bareHead = isHead && words.length > 1 ? removePossessiveSuffix(word, locale) : undefined;
    return bareHead ? [word, bareHead] : [word];
  });
}

export function createTurkicMorphology(locale: TurkicLocale): Morphology {
  return {
    normalizeWord: (word) => normalizeWord(word, locale),
    findTypedLetters,
    matchesSpelling,
    listLemmaTexts: (words, isVerb) => listLemmaTexts(words, isVerb, locale),
    isVerbLemma: (word) => INFINITIVE_PATTERN.test(word) && !INFINITIVE_LIKE_NOUNS.has(word),
    createAnalyzer: (lemmas, rules) => createAnalyzer(lemmas, rules, locale),
    matchFunctionWord,
  };
}
