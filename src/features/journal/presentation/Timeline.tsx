import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useShowToast } from '@/components/feedback/Toast';
import { useListProps } from '@/components/screen/useListProps';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/core/dates';
import { useEntryPages, type EntryFilter } from '@/core/hooks/useEntryPages';
import { useLocale } from '@/core/hooks/useSettings';
import { formatDate, formatHijriMonthRange } from '@/i18n/formatDate';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { createTimeline, type TimelineItem } from '../domain/timeline';
import { EntryCard } from './EntryCard';

/** The day column has a fixed width. Each card's label gives a screen reader the date. */
const MAX_DAY_FONT_SCALE = 1.2;

function MonthHeader({ date }: { date: LocalDate }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.monthHeader}>
      <Text role="heading" variant="heading">
        {formatDate(date, 'monthYear', locale)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatHijriMonthRange(date, locale)}
      </Text>
    </View>
  );
}

function EntryRow({
  entry,
  isFirstOfDay,
}: Omit<Extract<TimelineItem, { type: 'entry' }>, 'key' | 'type'>): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.entryRow}>
      <View aria-hidden style={styles.dayColumn}>
        {isFirstOfDay && (
          <>
            <Text variant="heading" color="gold" maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
              {formatDate(entry.entryDate, 'day', locale)}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
              {formatDate(entry.entryDate, 'weekday', locale)}
            </Text>
          </>
        )}
        <View style={styles.dayLine} />
      </View>
      <View style={styles.cardColumn}>
        <EntryCard entry={entry} />
      </View>
    </View>
  );
}

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  return item.type === 'month' ? (
    <MonthHeader date={item.date} />
  ) : (
    <EntryRow entry={item.entry} isFirstOfDay={item.isFirstOfDay} />
  );
}

interface TimelineProps {
  /** Must be memoized. */
  filter: EntryFilter;
  renderEmptyState(filter: EntryFilter): ReactElement;
  bottomClearance?: number;
}

export function Timeline({ filter, renderEmptyState, bottomClearance }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();

  const { query, loadNextPage } = useEntryPages(filter);
  const pages = query.status === 'ready' ? query.data : undefined;
  const listProps = useListProps<TimelineItem>(pages?.filter, bottomClearance);
  const items = useMemo(() => createTimeline(pages?.entries ?? []), [pages]);

  if (query.status !== 'ready')
    return (
      <View style={styles.fallback}>
        <QueryFallback query={query} />
      </View>
    );
  return (
    <FlashList
      {...listProps}
      // Recycled rows keep their old position in the view tree, which is the order that a screen reader follows.
      key={`${query.data.filter.isAscending}:${query.data.filter.type}`}
      testID="timeline"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.type === 'month' ? 'month' : item.entry.kind)}
      renderItem={renderItem}
      onEndReachedThreshold={1}
      onEndReached={() =>
        loadNextPage().catch(() => showToast({ tone: 'danger', message: t('common.loadFailed.title') }))
      }
      ListEmptyComponent={renderEmptyState(query.data.filter)}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingHorizontal: spacing.gutter },
  monthHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  entryRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  dayColumn: { width: sizes.touchTarget, alignItems: 'center' },
  dayLine: { flex: 1, width: sizes.border, marginTop: spacing.sm, backgroundColor: colors.borderStrong },
  cardColumn: { flex: 1 },
});
