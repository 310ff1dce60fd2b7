import { toArabicDigits } from '@/core/text/digits';

export const VERSE_MARKER = '\u06DD';

/** Everything but the space and the base letters: marks, tatweel, small letters, ornaments and digits. */
const NON_LETTER_PATTERN = /[^ \u0621-\u063A\u0641-\u064A\u0671]+/g;
const ALIF_FORM_PATTERN = /[ءأإآٱؤئ]/;
const SUKUN = '\u0652';
const QURANIC_SUKUN = '\u06E1';

/** Every spelling of the divine name in the Mushaf, without marks. */
const DIVINE_NAME_FORMS = new Set([
  'ٱلله',
  'وٱلله',
  'بٱلله',
  'لله',
  'ولله',
  'تٱلله',
  'فٱلله',
  'فلله',
  'ءالله',
  'أبٱلله',
  'وتٱلله',
  'ٱللهم',
]);

export interface Token {
  /** `ornament` is a verse marker, the hizb sign ۞ or the prostration sign ۩. */
  kind: 'word' | 'divineName' | 'ornament';
  displayText: string;
}

function removeNonLetters(text: string): string {
  return text.replace(NON_LETTER_PATTERN, '');
}

/** Amiri Quran draws U+0652 like the circle of a silent letter, and U+06E1 as the sukun of the printed Mushaf. */
export function toDisplayText(text: string): string {
  return toArabicDigits(text).replaceAll(SUKUN, QURANIC_SUKUN);
}

export function tokenizeLine(text: string): Token[] {
  if (text === '') return [];
  return text.split(' ').map((tokenText) => {
    const letters = removeNonLetters(tokenText);
    const wordKind = DIVINE_NAME_FORMS.has(letters) ? 'divineName' : 'word';
    return { kind: letters === '' ? 'ornament' : wordKind, displayText: toDisplayText(tokenText) };
  });
}

export function countDivineNames(text: string): number {
  return removeNonLetters(text)
    .split(' ')
    .filter((letters) => DIVINE_NAME_FORMS.has(letters)).length;
}

/** Returns the first letter of the first word of `text`, with each hamza form mapped to alif. */
export function getFirstLetter(text: string): string {
  return removeNonLetters(text).trimStart().charAt(0).replace(ALIF_FORM_PATTERN, 'ا');
}
