import { LOCALES } from '@/core/locale';

import { sections } from './catalogues';
import { getI18n } from './i18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value, path) {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${path}.${key}`));
}

function getEntries(locale) {
  return Object.entries(sections).flatMap(([name, section]) => flattenEntries(section[locale], name));
}

function getKeys(locale) {
  return [...new Set(getEntries(locale).map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, '')))].sort();
}

function getPlaceholdersByKey(locale) {
  // Arabic writes "one" and "two" as words, so only the general plural form must hold the number.
  const entries = getEntries(locale).filter(([key]) => !PLURAL_SUFFIX_PATTERN.test(key) || key.endsWith('_other'));
  return Object.fromEntries(entries.map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]));
}

describe.each(LOCALES.filter((locale) => locale !== 'en'))('the %s catalogue', (locale) => {
  test('has the keys of the English one', () => {
    expect(getKeys(locale)).toEqual(getKeys('en'));
  });

  test('has the placeholders of the English one', () => {
    expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey('en'));
  });
});

test('every Arabic plural has all six forms', () => {
  const keys = getEntries('ar').map(([key]) => key);
  const stems = keys.filter((key) => key.endsWith('_other')).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
  const expectedKeys = stems.flatMap((stem) => ['zero', 'one', 'two', 'few', 'many'].map((form) => `${stem}_${form}`));
  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

test.each([
  [1, 'رمز واحد'],
  [2, 'رمزان'],
  [3, '٣ رموز'],
  [11, '١١ رمزًا'],
  [100, '١٠٠ رمز'],
])('the Arabic count of %i symbols reads %s', (count, expectedText) => {
  expect(getI18n('ar').t('symbols.symbolCount', { count })).toBe(expectedText);
});

test('an interpolated value stays plain text', () => {
  const condition = '<b> & {{page}} $t(common.save)';
  expect(getI18n('en').t('symbols.inYourDream', { condition })).toBe(`In your dream: ${condition}`);
});
