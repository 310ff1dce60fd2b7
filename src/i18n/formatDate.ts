import dayjs, { extend } from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/az';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';

import { toHijriDate, type HijriDate, type LocalDate } from '@/core/dates';
import type { Locale } from '@/core/locale';
import { capitalizeText } from '@/core/text/letterCase';

import { dates } from './catalogues/dates';
import { localizeDigits } from './formatNumber';

// Day.js misspells Monday with a hamza.
extend(updateLocale);
dayjs.updateLocale('ar', {
  weekdays: ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'],
  weekdaysShort: ['أحد', 'اثنين', 'ثلاثاء', 'أربعاء', 'خميس', 'جمعة', 'سبت'],
});

type DateStyle = keyof typeof dates.en.patterns;

function getHijriMonthName({ month }: HijriDate, locale: Locale): string {
  return dates[locale].hijriMonths[month - 1] ?? '';
}

export function formatDate(date: LocalDate, style: DateStyle, locale: Locale): string {
  const text = dayjs(date).locale(locale).format(dates[locale].patterns[style]);
  return capitalizeText(localizeDigits(text, locale), locale);
}

/** Returns an empty string for a `date` outside the Umm al-Qura tables. */
export function formatHijriDate(date: LocalDate, locale: Locale): string {
  const hijriDate = toHijriDate(date);
  if (!hijriDate) return '';
  return localizeDigits(`${hijriDate.day} ${getHijriMonthName(hijriDate, locale)} ${hijriDate.year}`, locale);
}

/** Joins short labels. A middle dot would read as a zero beside Arabic-Indic digits. */
export function joinLabels(labels: string[], locale: Locale): string {
  return labels.filter(Boolean).join(locale === 'ar' ? '، ' : ' · ');
}

export function formatDateWithHijri(date: LocalDate, style: DateStyle, locale: Locale): string {
  // No-break spaces make a narrow line wrap between the two dates, not inside one.
  const labels = [formatDate(date, style, locale), formatHijriDate(date, locale)];
  return joinLabels(
    labels.map((label) => label.replaceAll(' ', '\u00A0')),
    locale,
  );
}

/** Names the Hijri months that the Gregorian month of `date` overlaps, such as "Rajab – Sha‘ban 1448". */
export function formatHijriMonthRange(date: LocalDate, locale: Locale): string {
  const first = toHijriDate(dayjs(date).startOf('month').format('YYYY-MM-DD'));
  const last = toHijriDate(dayjs(date).endOf('month').format('YYYY-MM-DD'));
  if (!first || !last) return '';
  const lastLabel = `${getHijriMonthName(last, locale)} ${last.year}`;
  if (first.month === last.month) return localizeDigits(lastLabel, locale);
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  return localizeDigits(`${getHijriMonthName(first, locale)}${firstYear} – ${lastLabel}`, locale);
}
