import type { Localized } from '@/core/locale';

export const SYMBOL_CATEGORIES = [
  'animals',
  'nature',
  'body',
  'people',
  'worship',
  'food',
  'clothing',
  'home',
  'objects',
  'places',
  'travel',
  'wealth',
  'actions',
  'events',
  'feelings',
  'colors',
] as const;

export type SymbolCategory = (typeof SYMBOL_CATEGORIES)[number];
export type Source = 'ibnSirin' | 'nabulsi';

export interface Meaning {
  source: Source;
  /** `term` is spelled as on the cited page. */
  citation: { volume: number; page: number; term: string };
  text: Localized;
}

/** What a book says when the dream has a cue. `condition` and `text` are noun phrases that fit in the summary. */
export interface ConditionalMeaning extends Meaning {
  cueId: string;
  condition: Localized;
}

/** A homograph that matches only in a sentence that has one of the `context` lemmas. */
interface ContextKeyword {
  keyword: string;
  context: string[];
}

export interface DreamSymbol {
  /** Stored in journals, so it is never renamed or removed. */
  id: string;
  category: SymbolCategory;
  /** From 5 (what a dream is about) to 1 (background). */
  weight: number;
  name: Localized;
  nameInSentence: Localized;
  keywords: Localized<string[]>;
  verbKeywords?: Partial<Localized<string[]>>;
  contextKeywords?: Partial<Localized<ContextKeyword[]>>;
  meanings: Meaning[];
  /** The first meaning as a noun phrase. */
  summaryText: Localized;
  conditionalMeanings?: ConditionalMeaning[];
  /** For a modern thing, the classical entry under which it is read. */
  classicalAnalogue?: Localized;
}
