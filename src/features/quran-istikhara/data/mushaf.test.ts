import { createHash } from 'node:crypto';

import { LOCALES } from '@/core/locale';

import { getLine, PAGE_COUNT } from '../domain/mushaf';
import { countDivineNames, tokenizeLine } from '../domain/mushafText';
import { mushaf } from './mushaf';
import { getSurahName } from './surahs';

const pages = Array.from({ length: PAGE_COUNT }, (_, index) => mushaf.getPage(index + 1));
const printedLines = pages.flatMap(({ lines }) => lines).filter(({ kind }) => kind !== 'empty');

/** The number of verses of each surah, in the Kufan count. */
const VERSE_COUNTS = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112, 78, 118, 64, 77,
  227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55,
  78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52, 44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36,
  25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8, 8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

test('has 604 pages of 15 lines', () => {
  expect(pages.map(({ page, lines }) => [page, lines.length])).toEqual(
    Array.from({ length: 604 }, (_, index) => [index + 1, 15]),
  );
});

test.each([0, 605])('has no page %i', (pageNumber) => {
  expect(() => mushaf.getPage(pageNumber)).toThrow(RangeError);
});

test('prints 9,046 lines', () => {
  expect(printedLines).toHaveLength(9046);
});

test('has 6,236 verse markers in order', () => {
  const markers = printedLines.flatMap(({ surah, text }) =>
    [...text.matchAll(/\u06DD(\d+)/g)].map(([, verse]) => `${surah}:${verse}`),
  );
  expect(markers).toHaveLength(6236);
  expect(markers).toEqual(
    VERSE_COUNTS.flatMap((count, surahIndex) =>
      Array.from({ length: count }, (_, verseIndex) => `${surahIndex + 1}:${verseIndex + 1}`),
    ),
  );
});

test('highlights the divine name 2,816 times', () => {
  const tokens = printedLines.flatMap(({ text }) => tokenizeLine(text));
  expect(tokens.filter(({ kind }) => kind === 'divineName')).toHaveLength(2816);
});

test('matches the checksum of the verified text', () => {
  const text = printedLines.map((line) => line.text.replace(/\s/g, '')).join('\n');
  expect(createHash('sha256').update(text).digest('hex')).toBe(
    '3f3376347a08602a9624d1e7fe3af1ad83a33bd725f9bb5087f47d8b7b950858',
  );
});

describe('counting', () => {
  const words = printedLines.flatMap(({ text }) => text.split(' '));
  const spellings = words.map((word) => word.replace(/[\p{M}\u0640\u06E5\u06E6]/gu, '').replaceAll('ٱ', 'ا'));
  const findWords = (spelling: string) => words.filter((_, index) => spellings[index] === spelling);

  test.each([
    // 2,153 in the verses and 112 in the basmala lines.
    ['الله', 2265],
    ['والله', 240],
    ['بالله', 139],
    ['لله', 116],
    ['ولله', 27],
    ['تالله', 8],
    ['فالله', 6],
    ['فلله', 6],
    ['اللهم', 5],
    ['ءالله', 2],
    ['أبالله', 1],
    ['وتالله', 1],
  ])('counts %s %i times', (spelling, expectedCount) => {
    expect(countDivineNames(findWords(spelling).join(' '))).toBe(expectedCount);
  });

  test.each(['اللهو', 'اللهب', 'يضلله', 'ظلله', 'خلله', 'للهدى', 'إله', 'فله', 'وله'])(
    'does not count %s',
    (spelling) => {
      const similarWords = findWords(spelling);
      expect(similarWords).not.toHaveLength(0);
      expect(countDivineNames(similarWords.join(' '))).toBe(0);
    },
  );
});

test.each([
  ['the basmala of al-Fatihah as its first verse', 1, 2, { kind: 'centred', surah: 1, verse: 1 }],
  ['the basmala of another surah as no verse', 2, 2, { kind: 'basmala', surah: 2, verse: null }],
  ['a header on line 15 by the surah that follows', 76, 15, { kind: 'header', surah: 4, verse: null }],
  ['a line that starts with a marker by the next verse', 187, 8, { kind: 'justified', surah: 9, verse: 4 }],
  ['a short closing line as centred', 604, 15, { kind: 'centred', surah: 114, verse: 6 }],
])('describes %s', (_, pageNumber, lineNumber, expected) => {
  expect(getLine(mushaf.getPage(pageNumber), lineNumber)).toMatchObject(expected);
});

test('names each surah in Arabic as its header does', () => {
  const headers = printedLines.filter(({ kind }) => kind === 'header').map(({ text }) => text);
  expect(headers).toEqual(VERSE_COUNTS.map((_, index) => `سورة ${getSurahName(index + 1, 'ar')}`));
});

test.each(LOCALES)('gives each surah a distinct name in %s', (locale) => {
  expect(new Set(VERSE_COUNTS.map((_, index) => getSurahName(index + 1, locale))).size).toBe(114);
});
