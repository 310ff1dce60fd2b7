import type { Locale } from './locale';

/** UTF-16 offsets into the dream text; `end` is exclusive. */
export type Span = [start: number, end: number];

export interface SymbolMatch {
  symbolId: string;
  spans: Span[];
  /** The cues that select a conditional meaning of the symbol, in display order. */
  cueIds: string[];
  cueSpans: Span[];
}

export interface Interpretation {
  /** Ranked by weight, then by first position in the text. */
  matches: SymbolMatch[];
  /** Empty when `matches` is empty. */
  summary: string;
  /** The locale in which `summary` is written. */
  locale: Locale;
  /** The locale whose keywords were matched. */
  keywordLocale: Locale;
  dictionaryVersion: number;
}
