import type { Locale } from '@/core/locale';

import { SAMPLE_TEXTS } from '../../dev/sampleJournal';

/** Returns exactly `length` characters of prose in `locale`. */
export function createLongText(locale: Locale, length: number): string {
  return `${''.padEnd(length - 1, `${SAMPLE_TEXTS[locale].dreams.join(' ')} `)}.`;
}
