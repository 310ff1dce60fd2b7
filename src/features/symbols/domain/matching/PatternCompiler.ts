import type { Grammar } from './grammar';
import type { Lemma, Pattern } from './token';
import { foldWord } from './tokenize';

const KEYWORD_SEPARATOR_PATTERN = /[\s.-]+/;

/** Turns the text of a keyword into a pattern, and collects the lemmas of all the patterns. */
export class PatternCompiler {
  private readonly nouns = new Map<string, Lemma>();
  private readonly verbs = new Map<string, Lemma>();

  constructor(private readonly grammar: Grammar) {}

  compileKeyword(text: string, isVerb: boolean): Pattern {
    const words = this.splitWords(text);
    const verbIndex = isVerb ? this.getVerbIndex(words) : -1;
    const lemmaTexts = this.grammar.listLemmaTexts?.(words, isVerb) ?? words.map((word) => [word]);
    return lemmaTexts.map((texts, index) => texts.map((lemmaText) => this.getLemma(lemmaText, index === verbIndex)));
  }

  /** Returns a pattern for each part of speech that `text` can have. */
  compileContextWord(text: string): Pattern[] {
    if (this.grammar.isVerbLemma) return [this.compileKeyword(text, this.isVerbPhrase(text))];
    return [this.compileKeyword(text, false), this.compileKeyword(text, true)];
  }

  isVerbPhrase(text: string): boolean {
    return this.grammar.isVerbLemma?.(text) ?? false;
  }

  foldWord(word: string): string {
    return foldWord(this.grammar.normalizeWord(word));
  }

  getLemmas(): Lemma[] {
    return [...this.nouns.values(), ...this.verbs.values()];
  }

  private splitWords(text: string): string[] {
    if (!KEYWORD_SEPARATOR_PATTERN.test(text)) return [this.grammar.normalizeWord(text)];
    return text.split(KEYWORD_SEPARATOR_PATTERN).filter(Boolean).map(this.grammar.normalizeWord);
  }

  private getVerbIndex(words: string[]): number {
    return this.grammar.isHeadFinal ? words.length - 1 : 0;
  }

  private getLemma(text: string, isVerb: boolean): Lemma {
    const lemmas = isVerb ? this.verbs : this.nouns;
    let lemma = lemmas.get(text);
    if (!lemma) {
      lemma = { text, isVerb, keywords: [] };
      lemmas.set(text, lemma);
    }
    return lemma;
  }
}
