import type { Localized } from '@/core/locale';

/** The relation of a noun to its verb: a suffix in Turkish and Azerbaijani, a preposition in English and Arabic. */
export const GRAMMATICAL_CASES = [
  'nominative',
  'accusative',
  'dative',
  'locative',
  'ablative',
  'instrumental',
  'genitive',
] as const;

export type GrammaticalCase = (typeof GRAMMATICAL_CASES)[number];

/**
 * How a symbol relates to a cue:
 * - `object`: the dreamer does it to the symbol (kill).
 * - `subject`: the symbol does it (bite).
 * - `patient`: it happens to the symbol, whoever does it (break).
 * - `mutual`: the dreamer and the symbol do it in either direction (embrace).
 * - `state`: it describes the symbol (black).
 * - `variant`: its keyword names a kind of the symbol (the dawn prayer).
 * - `circumstance`: it describes the whole clause (at home).
 */
export const CUE_ROLES = ['object', 'subject', 'patient', 'mutual', 'state', 'variant', 'circumstance'] as const;

type CueRole = (typeof CUE_ROLES)[number];

/** An action or a state that selects a conditional meaning of a symbol. */
export interface Cue {
  id: string;
  role: CueRole;
  name: Localized;
  keywords?: Partial<Localized<string[]>>;
  verbKeywords?: Partial<Localized<string[]>>;
  /** The cases that the symbol may have as the object of the verb. The default is `['accusative']`. */
  objectCases?: GrammaticalCase[];
  /** The cue that the object gets when the agent is not the dreamer: `receive` for `give`. */
  converseCueId?: string;
  /** A `subject` cue that does not apply when its object is another person or an animal: "the dog bit a cat". */
  isAimedAtDreamer?: boolean;
}
