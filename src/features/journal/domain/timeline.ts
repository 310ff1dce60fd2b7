import type { LocalDate } from '@/core/dates';
import type { JournalEntry } from '@/core/entry';

export type TimelineItem =
  | { type: 'month'; key: string; date: LocalDate }
  | { type: 'entry'; key: string; entry: JournalEntry; isFirstOfDay: boolean };

function getMonth(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Inserts a header before the first entry of each month. `entries` are sorted by date, in either order. */
export function createTimeline(entries: JournalEntry[]): TimelineItem[] {
  return entries.flatMap((entry, index): TimelineItem[] => {
    const previousDate = entries[index - 1]?.entryDate ?? '';
    const month = getMonth(entry.entryDate);
    const entryItem: TimelineItem = {
      type: 'entry',
      key: entry.id,
      entry,
      isFirstOfDay: entry.entryDate !== previousDate,
    };
    return month === getMonth(previousDate)
      ? [entryItem]
      : [{ type: 'month', key: month, date: entry.entryDate }, entryItem];
  });
}
