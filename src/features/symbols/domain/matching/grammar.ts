import type { GrammaticalCase } from '../cue';
import type { LanguageRules } from './languageRules';
import type { AnalyzedWord, CueMatch, Keyword, Lemma, Mention, ParsedText, Reading, Token, Word } from './token';

/** Returns every valid reading of `word`. `typedLetters` is what `findTypedLetters` gives for the text. */
export type Analyzer = (word: Word, typedLetters: string) => Reading[];

export interface FunctionWordMatch {
  folded: string;
  /** False when the word lacks a special letter of the function word, or has a proclitic. */
  isExact: boolean;
}

export interface Morphology {
  /** Returns the spelling in which keywords and dream words are compared. */
  normalizeWord(word: string): string;
  /** Returns the special letters that the writer of `text` is known to use. */
  findTypedLetters?(text: string): string;
  /** Whether `text` is a way to type `spelling`, which has the same folded form. The default is true. */
  matchesSpelling?(text: string, spelling: string, typedLetters: string): boolean;
  /** Returns, for each normalized word of a keyword, the lemma texts that satisfy it. The default is the word itself. */
  listLemmaTexts?(words: string[], isVerb: boolean): string[][];
  /** Recognizes a verb in a list of context words. When it is absent, each word may be a noun or a verb. */
  isVerbLemma?(word: string): boolean;
  createAnalyzer(lemmas: Lemma[], rules: LanguageRules): Analyzer;
  /** `spellings` maps each folded function word to its normalized spellings. */
  matchFunctionWord(word: Word, spellings: Map<string, string[]>): FunctionWordMatch | undefined;
}

export interface VerbArguments {
  isAgentDreamer: boolean;
  /** The mentions that perform the action. */
  agents: Mention[];
  /** The agent is a thing without a mention: "it flew away", "bombs were falling". */
  isAgentInanimate?: boolean;
  /** The mentions that undergo it. */
  objects: Mention[];
}

/** Maps a folded preposition to the cases that it expresses. */
export type PrepositionCases = Map<string, GrammaticalCase[]>;

export interface Syntax {
  /** In a head-final language the verb, the negator and the inflected word of a phrase come last. */
  isHeadFinal: boolean;
  adjectivePosition: 'beforeNoun' | 'afterNoun';
  /** Returns the readings of `word` that are possible after `previous`, with their costs adjusted. */
  reviseReadings?(word: AnalyzedWord, previous: Token | undefined): Reading[];
  /** Whether `reading` may stand at `position` in the phrase `keyword`. */
  fitsPhrase(reading: Reading, position: number, keyword: Keyword): boolean;
  /** Whether a clause starts at `token` although no punctuation precedes it. */
  startsClause(token: Token, previous: Token): boolean;
  findArguments(text: ParsedText, verb: CueMatch, prepositions: PrepositionCases): VerbArguments;
}

export interface Grammar extends Morphology, Syntax {}
