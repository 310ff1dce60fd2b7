import type { Verdict } from '@/core/entry';
import type { Localized } from '@/core/locale';

export interface LetterMeaning {
  letter: string;
  verdict: Verdict;
  name: Localized;
  /** A whole sentence that attributes the reading to the table. */
  text: Localized;
}
