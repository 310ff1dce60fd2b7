import type { GrammaticalCase } from '../cue';
import type { MarkerRules } from './markers';

/** The members of these classes are function words as well. */
export const FUNCTION_WORD_CLASSES = [
  'adverbs',
  'auxiliaries',
  'conjunctions',
  'coordinators',
  'determiners',
  'dreamerPronouns',
  'negators',
  'numbers',
  'personPronouns',
  'pronouns',
  'relativePronouns',
] as const;

export const WORD_CLASSES = [
  ...FUNCTION_WORD_CLASSES,
  'abbreviations',
  'absenceMarkers',
  'attemptWords',
  'comparisonWords',
  'contrastNegators',
  'deceasedMarkers',
  'fearWords',
  'greetings',
  'intentWords',
  'linkingWords',
  'negationFillers',
  'nounSignals',
  'partnerNouns',
  'passiveAuxiliaries',
  'pastTimeMarkers',
  'personalNames',
  'phraseFillers',
  'presentTenseWords',
  'separableParticles',
  'sightVerbs',
  'speechVerbs',
  'verbSignals',
  'wakingContextWords',
] as const;

export type WordClass = (typeof WORD_CLASSES)[number];

/** Rows of space-separated words. `$name` stands for the members of that word class. */
export type WordList = string[];

/** Holds when any one of its lists has a match. */
export interface NeighborCondition {
  previous?: WordList;
  next?: WordList;
  afterNext?: WordList;
  /** Lemmas, written like the context words of a keyword. */
  nearby?: WordList;
}

interface HomographRule {
  /** The lemmas to which the rule applies when one of them is a whole keyword. */
  lemmas: WordList;
  /** Limits the rule to these inflected forms. */
  forms?: WordList;
  partOfSpeech?: 'noun' | 'verb';
  requires?: NeighborCondition;
  excludes?: NeighborCondition;
}

/** The contents of `assets/data/languages/<locale>.json`. docs/interpretation.md describes each field. */
export interface LanguageRules {
  wordClasses: Partial<Record<WordClass, WordList>>;
  prepositions: Partial<Record<GrammaticalCase | 'other', WordList>>;
  functionWords: WordList;
  commonWords: WordList;
  commonVerbs: WordList;
  ignoredPhrases: string[];
  ignoredVerbPhrases: string[];
  /** Each row is a lemma followed by its irregular stems or forms. */
  irregularNouns: string[];
  irregularVerbs?: string[];
  /** Turkic loanwords whose suffixes have front vowels after a back vowel. */
  frontHarmonyNouns?: WordList;
  markers: MarkerRules;
  homographs: HomographRule[];
}

export function expandWordList(list: WordList | undefined, rules: LanguageRules): string[] {
  return (list ?? [])
    .flatMap((row) => row.split(' '))
    .flatMap((word) =>
      word.startsWith('$') ? expandWordList(rules.wordClasses[word.slice(1) as WordClass], rules) : word,
    );
}

/** Maps the first word of each row to the remaining words. */
export function parseIrregularForms(rows: string[] | undefined): Map<string, string[]> {
  return new Map(
    (rows ?? []).map((row) => {
      const [lemma = '', ...forms] = row.split(' ');
      return [lemma, forms];
    }),
  );
}
