import type { Grammar } from './grammar';
import type { WordClass } from './languageRules';
import type { Lexicon } from './lexicon';
import type { AnalyzedWord, Reading, Token } from './token';
import { foldWord, removeElongation, tokenize } from './tokenize';

/** No keyword has a longer form, so a longer word is not analysed and the running time stays linear. */
const MAX_WORD_LENGTH = 64;
const DIGIT_PATTERN = /^\p{Nd}/u;
const NO_CLASSES: ReadonlySet<WordClass> = new Set();
const UNKNOWN_WORD: AnalyzedWord = { text: '', folded: '', readings: [], classes: NO_CLASSES, isFunctionWord: false };
/** Every number in digits behaves like the word "0" of the `numbers` class. */
const NUMBER_PLACEHOLDER = '0';

function analyzeWord(source: string, typedLetters: string, lexicon: Lexicon): AnalyzedWord {
  if (source.length > MAX_WORD_LENGTH) return UNKNOWN_WORD;
  const { grammar, functionWordSpellings, classWordSpellings, wordClasses } = lexicon;
  const text = DIGIT_PATTERN.test(source) ? NUMBER_PLACEHOLDER : removeElongation(grammar.normalizeWord(source));
  const word = { text, folded: foldWord(text) };
  const readings = lexicon.analyzeWord(word, typedLetters);
  const functionWord = grammar.matchFunctionWord(word, functionWordSpellings);

  // An exact dictionary form wins over an inexact function word: "su" is not "şu", and "وجه" is not "و" + "جه".
  if (functionWord && (functionWord.isExact || !readings.some((reading) => reading.cost === 0))) {
    return {
      text,
      folded: functionWord.folded,
      readings: readings.filter((reading) => reading.cost < 1 || reading.lemma.isVerb),
      classes: wordClasses.get(functionWord.folded) ?? NO_CLASSES,
      isFunctionWord: true,
    };
  }
  const spellings = functionWordSpellings.has(word.folded) ? undefined : classWordSpellings.get(word.folded);
  const isClassWord = spellings?.some((spelling) => grammar.matchesSpelling?.(text, spelling, typedLetters) ?? true);
  const classes = isClassWord ? wordClasses.get(word.folded) : undefined;
  return { text, folded: word.folded, readings, classes: classes ?? NO_CLASSES, isFunctionWord: false };
}

function findBestReading(readings: Reading[]): Reading | undefined {
  let best: Reading | undefined;
  for (const reading of readings) {
    if (reading.isRuledOut || (best && reading.cost >= best.cost)) continue;
    if (reading.lemma.keywords.some(({ pattern, cue }) => pattern.length === 1 && cue?.role !== 'circumstance')) {
      best = reading;
    }
  }
  return best;
}

function isAdjective(reading: Reading | undefined): boolean {
  if (!reading || reading.lemma.isVerb || reading.case) return false;
  return reading.lemma.keywords.some(
    ({ pattern, cue }) => pattern.length === 1 && cue && cue.role !== 'object' && cue.role !== 'variant',
  );
}

/** Whether the comma or coordinator at `index` only joins two adjectives: "a big, black and white dog". */
function joinsModifiers(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const conjunct = token?.classes.has('coordinators') ? tokens[index + 1] : token;
  return Boolean(tokens[index - 1]?.isModifier && conjunct?.isModifier);
}

function assignClauses(tokens: Token[], grammar: Grammar): void {
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (!previous) return;
    const startsSentence = token.boundary === 'sentence';
    const isSeparated = token.boundary === 'clause' || grammar.startsClause(token, previous);
    const startsClause = startsSentence || (isSeparated && !joinsModifiers(tokens, index));
    token.sentenceIndex = previous.sentenceIndex + Number(startsSentence);
    token.clauseIndex = previous.clauseIndex + Number(startsClause);
  });
}

/** Returns the tokens of `text` with their readings, sentences and clauses. */
export function analyzeText(text: string, lexicon: Lexicon): Token[] {
  const { grammar } = lexicon;
  const typedLetters = grammar.findTypedLetters?.(text) ?? '';
  const wordsBySource = new Map<string, AnalyzedWord>();
  const tokens: Token[] = [];
  let previous: Token | undefined;

  for (const rawToken of tokenize(text)) {
    const { source } = rawToken;
    const word = wordsBySource.get(source) ?? analyzeWord(source, typedLetters, lexicon);
    wordsBySource.set(source, word);
    const boundary = previous?.classes.has('abbreviations') ? 'none' : rawToken.boundary;
    const readings = grammar.reviseReadings?.(word, boundary === 'none' ? previous : undefined) ?? word.readings;
    const bestReading = word.isFunctionWord ? undefined : findBestReading(readings);
    // The fields are listed because object spread is several times slower without a JIT compiler.
    previous = {
      text: word.text,
      folded: word.folded,
      classes: word.classes,
      isFunctionWord: word.isFunctionWord,
      source,
      start: rawToken.start,
      end: rawToken.end,
      boundary,
      readings,
      bestReading,
      isModifier: isAdjective(bestReading),
      sentenceIndex: 0,
      clauseIndex: 0,
    };
    tokens.push(previous);
  }
  assignClauses(tokens, grammar);
  return tokens;
}
