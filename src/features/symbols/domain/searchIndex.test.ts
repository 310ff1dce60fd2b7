import type { Locale } from '@/core/locale';

import { createSymbol } from '../../../../tests/support/matcherFixture';
import { createSearchEntries, rankSearchEntries, sortSymbolsByName } from './searchIndex';

it.each<[Locale, string[]]>([
  ['tr', ['Cami', 'Çay', 'Işık', 'İnek', 'Kâbe', 'Kedi', 'Su', 'Şeker']],
  ['az', ['Ev', 'Əl', 'Hamam', 'Xalça', 'İlan', 'Kitab', 'Qapı', 'Lampa']],
  ['en', ['Ant', 'Black seed', 'Blackbird', 'Zebra']],
  ['ar', ['أسد', 'بحر', 'الجنة', 'حية', 'يد']],
])('sorts names in the alphabetical order of %s', (locale, names) => {
  const symbols = names.map((name) => createSymbol(name)).reverse();
  expect(sortSymbolsByName(symbols, locale).map(({ id }) => id)).toEqual(names);
});

describe('rankSearchEntries', () => {
  const symbols = [
    createSymbol('Black cat'),
    createSymbol('Bobcat'),
    createSymbol('Cat'),
    createSymbol('Caterpillar'),
    createSymbol('Cow', { keywords: ['cattle'] }),
    createSymbol('Köpek'),
    createSymbol('الجنة'),
  ];
  const entries = createSearchEntries(symbols, 'en');

  it.each([
    ['cat', ['Cat', 'Caterpillar', 'Black cat', 'Cow', 'Bobcat']],
    [' KOPEK ', ['Köpek']],
    ['جنه', ['الجنة']],
    ['|', []],
    ['zzz', []],
  ])('ranks the results for "%s"', (query, expected) => {
    expect(rankSearchEntries(entries, query, []).map(({ id }) => id)).toEqual(expected);
  });
});
