import type { Cue, GrammaticalCase } from '../cue';
import type { DreamSymbol } from '../dreamSymbol';
import type { WordClass } from './languageRules';

/** A dictionary form. The lexicon creates one object for each, so lemmas are compared by identity. */
export interface Lemma {
  /** Normalized, with its special letters. */
  text: string;
  /** False for every other part of speech. */
  isVerb: boolean;
  /** The keywords that start with this lemma. */
  keywords: Keyword[];
}

/** For each word of a keyword, the lemmas that satisfy it. */
export type Pattern = Lemma[][];

/** A keyword with neither `symbol` nor `cue` is a common word or an ignored phrase: it only displaces other keywords. */
export interface Keyword {
  pattern: Pattern;
  isVerb: boolean;
  symbol?: DreamSymbol;
  cue?: Cue;
  context?: Pattern[];
}

export interface Inflection {
  /** Undefined for the nominative, and in languages that do not mark the case. */
  case?: GrammaticalCase;
  /** An Arabic past tense that ends in ت is `firstOrFeminine`. Undefined for a verb form that has no person. */
  person?: 'first' | 'other' | 'firstOrFeminine';
  verbForm?: 'base' | 'past' | 'participle' | 'nominalized';
  /** The referent of an Arabic object suffix. */
  objectSuffix?: 'dreamer' | 'other';
  isNegated?: boolean;
  /** A future, a necessitative, an optative or a second person, none of which narrates an event of the dream. */
  isIrrealis?: boolean;
  isPassive?: boolean;
  isPlural?: boolean;
  /** Has an article or a possessive suffix. */
  isDefinite?: boolean;
  /** An Arabic feminine of a masculine lemma: the same adjective, but often another noun. */
  isDerived?: boolean;
  /** A Turkic form that names the household of a person: annemler, nənəmgil. */
  isHousehold?: boolean;
  hasCopula?: boolean;
  hasConjunction?: boolean;
}

/** One morphological analysis of a word. */
export interface Reading extends Inflection {
  lemma: Lemma;
  /** The previous word rules out this part of speech, so the reading can only be part of a phrase. */
  isRuledOut?: boolean;
  /** 0 for the dictionary form, about 1 for each affix letter. The reading with the lowest cost is preferred. */
  cost: number;
  /** The part of `cost` that is not for affixes: the previous word suggests another part of speech. */
  preferenceCost?: number;
}

export interface Word {
  /** Normalized, with the special letters that were typed. */
  text: string;
  folded: string;
}

export interface AnalyzedWord extends Word {
  readings: Reading[];
  classes: ReadonlySet<WordClass>;
  isFunctionWord: boolean;
}

export interface Token extends AnalyzedWord {
  /** The word as it stands in the dream text, from `start` to `end`. */
  source: string;
  start: number;
  end: number;
  /** The punctuation between the previous token and this one. */
  boundary: 'none' | 'clause' | 'sentence';
  sentenceIndex: number;
  clauseIndex: number;
  /** The cheapest reading that is a keyword by itself. */
  bestReading: Reading | undefined;
  /** The word is the adjective of a cue. */
  isModifier: boolean;
}

/** An occurrence of a keyword, from token index `first` to `last` inclusive. */
export interface KeywordMatch {
  keyword: Keyword;
  first: number;
  last: number;
  /** The reading of the word that carries the inflection. */
  reading: Reading;
}

export interface Mention extends KeywordMatch {
  symbol: DreamSymbol;
}

/** The part of a cue that decides which nouns it can attach to. */
export type CueFrame = Pick<Cue, 'id' | 'role' | 'objectCases' | 'converseCueId' | 'isAimedAtDreamer'>;

export interface CueMatch extends KeywordMatch {
  cue: CueFrame;
}

export interface ParsedText {
  tokens: Token[];
  /** By token index, the mentions that cover the token. */
  mentionsByIndex: (Mention[] | undefined)[];
  /** By token index, the noun mention that covers the token. */
  nounMentions: (Mention | undefined)[];
}
