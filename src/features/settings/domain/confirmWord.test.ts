import { settings } from '@/i18n/catalogues/settings';

import { matchesConfirmWord } from './confirmWord';

test.each([
  ['en', 'DELETE', true],
  ['en', ' delete ', true],
  ['en', 'delet', false],
  ['en', '', false],
  ['tr', 'SİL', true],
  ['tr', 'sil', true],
  ['tr', 'SI\u0307L', true],
  ['tr', 'SIL', false],
  ['tr', 'sıl', false],
  ['tr', 'delete', false],
  ['az', 'Sil', true],
  ['ar', 'حذف ', true],
  ['ar', 'حذ', false],
] as const)('in %s, the match of "%s" is %s', (locale, input, expectedResult) => {
  expect(matchesConfirmWord(input, settings[locale].deleteAll.confirmWord, locale)).toBe(expectedResult);
});
