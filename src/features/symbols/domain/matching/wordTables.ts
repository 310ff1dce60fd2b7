import { GRAMMATICAL_CASES } from '../cue';
import type { Grammar, PrepositionCases } from './grammar';
import {
  expandWordList,
  FUNCTION_WORD_CLASSES,
  type LanguageRules,
  WORD_CLASSES,
  type WordClass,
} from './languageRules';
import { appendValue } from './multimap';
import { foldWord } from './tokenize';

/** The closed word lists of a language. Every key is a folded word. */
export interface WordTables {
  functionWordSpellings: Map<string, string[]>;
  classWordSpellings: Map<string, string[]>;
  wordClasses: Map<string, Set<WordClass>>;
  prepositions: PrepositionCases;
}

export function compileWordTables(rules: LanguageRules, grammar: Grammar): WordTables {
  const listWords = (list: string[] | undefined): string[] => expandWordList(list, rules).map(grammar.normalizeWord);

  const functionWordSpellings = new Map<string, string[]>();
  const functionWordRows = [
    ...rules.functionWords,
    ...Object.values(rules.prepositions).flat(),
    ...FUNCTION_WORD_CLASSES.flatMap((wordClass) => rules.wordClasses[wordClass] ?? []),
  ];
  for (const word of listWords(functionWordRows)) appendValue(functionWordSpellings, foldWord(word), word);

  const classWordSpellings = new Map<string, string[]>();
  const wordClasses = new Map<string, Set<WordClass>>();
  for (const wordClass of WORD_CLASSES) {
    for (const word of listWords(rules.wordClasses[wordClass])) {
      const folded = foldWord(word);
      appendValue(classWordSpellings, folded, word);
      wordClasses.set(folded, (wordClasses.get(folded) ?? new Set<WordClass>()).add(wordClass));
    }
  }

  const prepositions: PrepositionCases = new Map(
    listWords(rules.prepositions.other).map((word) => [foldWord(word), []]),
  );
  for (const grammaticalCase of GRAMMATICAL_CASES) {
    for (const word of listWords(rules.prepositions[grammaticalCase])) {
      appendValue(prepositions, foldWord(word), grammaticalCase);
    }
  }
  return { functionWordSpellings, classWordSpellings, wordClasses, prepositions };
}
