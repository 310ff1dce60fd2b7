import { toLatinDigits } from '@/core/text/digits';

import { PAGE_COUNT } from './mushaf';

const UINT32_VALUE_COUNT = 2 ** 32;
/** Values from here on are rejected: they would make the first pages more likely than the others. */
const REJECTION_THRESHOLD = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % PAGE_COUNT);

/** Returns `undefined` unless `text` is an integer from 1 to 604, in Latin, Arabic-Indic or Persian digits. */
export function parsePageNumber(text: string): number | undefined {
  const digits = toLatinDigits(text.trim());
  const pageNumber = Number(digits);
  return /^\d+$/.test(digits) && pageNumber >= 1 && pageNumber <= PAGE_COUNT ? pageNumber : undefined;
}

/** Returns a uniformly distributed page number, given a uniform `getUint32`. */
export function drawPageNumber(getUint32: () => number): number {
  let value = getUint32();
  while (value >= REJECTION_THRESHOLD) value = getUint32();
  return (value % PAGE_COUNT) + 1;
}
