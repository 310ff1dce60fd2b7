import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import dayjs from 'dayjs';

/** A calendar date as YYYY-MM-DD, with no time zone. */
export type LocalDate = string;

export interface HijriDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

/** The Umm al-Qura tables cover 1343 to 1500 AH. */
export const FIRST_HIJRI_DATE: LocalDate = '1924-08-01';
const LAST_HIJRI_DATE: LocalDate = '2077-11-16';

export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local noon, which exists on every date whatever the daylight-saving rules. */
export function parseLocalDate(date: LocalDate): Date {
  return dayjs(date).hour(12).toDate();
}

/** Returns `undefined` for a `date` outside the Umm al-Qura tables. */
export function toHijriDate(date: LocalDate): HijriDate | undefined {
  if (date < FIRST_HIJRI_DATE || date > LAST_HIJRI_DATE) return undefined;
  const gregorianDate = dayjs(date);
  return gregorianToHijri({ year: gregorianDate.year(), month: gregorianDate.month() + 1, day: gregorianDate.date() });
}
