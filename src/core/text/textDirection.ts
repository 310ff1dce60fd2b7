import type { Direction } from '../locale';

const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter, as both platforms do, or `undefined` when `text` has no letter. */
export function detectDirection(text: string): Direction | undefined {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) return undefined;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
