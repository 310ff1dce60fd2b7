import { toLatinDigits } from './digits';
import { foldText } from './foldText';

/**
 * Returns the form in which journal text is stored for search, and in which a query is compared with it.
 * The result is stored, so a change here or in `foldText` needs a migration that rebuilds `entries.search_text`.
 */
export function toSearchText(text: string): string {
  return toLatinDigits(foldText(text)).replace(/[‘’ʼ]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
}
