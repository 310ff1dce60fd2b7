import dayjs from 'dayjs';

import { toLocalDate, type LocalDate } from '@/core/dates';

export const STATISTICS_PERIODS = ['month', 'year', 'allTime'] as const;

export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

/** Returns the first date of the `period` that ends `today`, or `undefined` for all time. */
export function getPeriodStart(period: StatisticsPeriod, today: LocalDate): LocalDate | undefined {
  return period === 'allTime' ? undefined : toLocalDate(dayjs(today).subtract(1, period).toDate());
}
