const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Cf}\u0640]/gu;
const FOLDED_LETTER_PATTERN = /[ıəٱىةیک]/g;
const BASE_LETTERS: Record<string, string> = { ı: 'i', ə: 'e', ٱ: 'ا', ى: 'ي', ة: 'ه', ی: 'ي', ک: 'ك' };

/**
 * Returns the locale-independent comparison form of `text`: lower case, with no diacritics, harakat, hamza carriers,
 * tatweel or invisible format characters. Dotted and dotless i both become i.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}
