import type { Locale } from '@/core/locale';

import { getSymbols } from './dictionary';
import { searchSymbols } from './symbolSearch';

it.each<[string, Locale, string]>([
  ['wolves', 'en', 'wolf'],
  ['serpent', 'en', 'snake'],
  ['köpeği', 'tr', 'dog'],
  ['yilan', 'tr', 'snake'],
  ['dişlərim', 'az', 'tooth'],
  ['بالثعبان', 'ar', 'snake'],
  ['البحر', 'ar', 'sea'],
])('finds "%s" in %s first', (query, locale, expectedId) => {
  expect(searchSymbols(query, locale)[0]?.id).toBe(expectedId);
});

it('returns every symbol for a blank query', () => {
  expect(searchSymbols('  ', 'en')).toHaveLength(getSymbols().length);
});

it('limits the results to a category', () => {
  expect(new Set(searchSymbols('s', 'en', 'animals').map(({ category }) => category))).toEqual(new Set(['animals']));
});
