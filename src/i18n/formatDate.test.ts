import { formatDate, formatHijriDate, formatHijriMonthRange } from './formatDate';
import { formatNumber } from './formatNumber';

test.each([
  ['en', 'Monday 11 January', '3 Sha‘ban 1448'],
  ['tr', '11 Ocak Pazartesi', '3 Şaban 1448'],
  ['az', '11 yanvar, Bazar ertəsi', '3 Şaban 1448'],
  ['ar', 'الاثنين ١١ يناير', '٣ شعبان ١٤٤٨'],
] as const)('11 January 2027 in %s is %s and %s', (locale, expectedDate, expectedHijriDate) => {
  expect([formatDate('2027-01-11', 'weekdayDayMonth', locale), formatHijriDate('2027-01-11', locale)]).toEqual([
    expectedDate,
    expectedHijriDate,
  ]);
});

test('an Azerbaijani month that starts a line takes a dotted capital', () => {
  expect(formatDate('2027-06-01', 'monthYear', 'az')).toBe('İyun 2027');
});

test('a date outside the Umm al-Qura tables has no Hijri date', () => {
  expect(formatHijriDate('2099-01-01', 'en')).toBe('');
});

test.each([
  ['2027-01-11', 'Rajab – Sha‘ban 1448'],
  ['2026-06-11', 'Dhu al-Hijjah 1447 – Muharram 1448'],
])('the month of %s overlaps %s', (date, expectedRange) => {
  expect(formatHijriMonthRange(date, 'en')).toBe(expectedRange);
});

test.each([
  ['en', '2,000'],
  ['tr', '2.000'],
  ['ar', '٢٠٠٠'],
] as const)('two thousand in %s is %s', (locale, expectedText) => {
  expect(formatNumber(2000, locale)).toBe(expectedText);
});
