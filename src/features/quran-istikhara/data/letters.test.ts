import { LOCALES } from '@/core/locale';

import { PAGE_COUNT } from '../domain/mushaf';
import { getIstikharaResult } from './istikhara';
import { getLetterMeanings } from './letters';

test.each([
  ['favourable', 'ابثجحدذرسضطعفقلنوي'],
  ['neutral', 'تظه'],
  ['unfavourable', 'خزشصغكم'],
])('the %s letters are %s', (verdict, expectedLetters) => {
  const meanings = getLetterMeanings().filter((meaning) => meaning.verdict === verdict);
  expect(meanings.map(({ letter }) => letter).join('')).toBe(expectedLetters);
});

test.each(LOCALES)('each of the 28 letters has a distinct name and text in %s', (locale) => {
  expect(new Set(getLetterMeanings().map(({ name }) => name[locale])).size).toBe(28);
  expect(new Set(getLetterMeanings().map(({ text }) => text[locale])).size).toBe(28);
});

test('every page leads to a letter of the table', () => {
  const results = Array.from({ length: PAGE_COUNT }, (_, index) => getIstikharaResult(index + 1));
  const letters = getLetterMeanings().map(({ letter }) => letter);
  expect(results.filter(({ letter }) => !letters.includes(letter))).toEqual([]);
});
