import * as fc from 'fast-check';

import { toArabicDigits, toLatinDigits } from './digits';
import { capitalizeText, toUpperCase } from './letterCase';
import { toSearchText } from './searchText';
import { detectDirection } from './textDirection';
import { countCharacters, findLengthError, TEXT_LIMITS } from './textLength';

const PROPERTY_OPTIONS = { seed: 1448, numRuns: 200 };
const typedText = fc.string({ unit: fc.constantFrom(..."abcçəgğıiîoösşuüxâ ابتأإآؤئةى'%7٧🌙") });

test.each([
  ['  snake\n', 5],
  ['🌙🌙', 2],
  ['a\r\nb', 3],
])('countCharacters(%j) is %i', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  [9, 'tooShort'],
  [10, undefined],
  [2000, undefined],
  [2001, 'tooLong'],
])('a dream of %i emoji has the length error %s', (length, expectedError) => {
  expect(findLengthError('🌙'.repeat(length), TEXT_LIMITS.dream)).toBe(expectedError);
});

test.each([
  ['رأيت ثعبانا (3 مرات)!', 'rtl'],
  ['3 🐍 «ثعابين»', 'rtl'],
  ['٣ snakes', 'ltr'],
  ['Şu yılan', 'ltr'],
  ['123 !', undefined],
])('detectDirection(%j) is %s', (text, expectedDirection) => {
  expect(detectDirection(text)).toBe(expectedDirection);
});

test.each([
  ['tr', 'İSTİHARE KAYDI'],
  ['az', 'İSTİHARE KAYDI'],
  ['en', 'ISTIHARE KAYDI'],
] as const)('toUpperCase follows the rule of %s for i', (locale, expectedText) => {
  expect(toUpperCase('istihare kaydı', locale)).toBe(expectedText);
});

test('capitalizeText changes only the first letter', () => {
  expect(capitalizeText('iyi bir iş', 'tr')).toBe('İyi bir iş');
});

test('toLatinDigits converts Persian digits', () => {
  expect(toLatinDigits('۶۰۴')).toBe('604');
});

test('toLatinDigits reverses toArabicDigits', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => toLatinDigits(toArabicDigits(String(value))) === String(value)),
    PROPERTY_OPTIONS,
  );
});

describe('toSearchText', () => {
  test.each([
    ['decomposition', (text) => text.normalize('NFD')],
    ['Turkish capitals', (text) => toUpperCase(text, 'tr')],
    ['English capitals', (text) => toUpperCase(text, 'en')],
    ['extra whitespace', (text) => `\t${text.replaceAll(' ', ' \r\n')} `],
    ['harakat and tatweel', (text) => text.replaceAll('ب', 'بَـ')],
  ])('ignores %s', (_name, transformText) => {
    fc.assert(
      fc.property(typedText, (text) => toSearchText(transformText(text)) === toSearchText(text)),
      PROPERTY_OPTIONS,
    );
  });
});
