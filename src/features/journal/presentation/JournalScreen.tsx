import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { useWrite } from '@/components/feedback/useWrite';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/screen/Screen';
import type { EntryType } from '@/core/entry';
import { useSettings } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { radii, sizes, spacing } from '@/theme/layout';

import { JournalEmptyState } from './JournalEmptyState';
import { Timeline } from './Timeline';

const TYPE_FILTERS = [undefined, 'dream', 'istikhara', 'note'] as const;

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { settings } = useServices();
  const runWrite = useWrite();
  const isAscending = useSettings().journalSortAsc;
  const [type, setType] = useState<EntryType>();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const filter = useMemo(() => ({ isAscending, type, searchText }), [isAscending, type, searchText]);

  return (
    <Screen
      title={t('journal.title')}
      subtitle={t(isAscending ? 'journal.oldestFirst' : 'journal.newestFirst')}
      isScrollable={false}
      actions={[
        {
          icon: 'stats-chart-outline',
          label: t('journal.statistics.title'),
          onPress: () => router.navigate(routes.statistics),
        },
        {
          icon: 'swap-vertical',
          label: t(isAscending ? 'journal.showNewestFirst' : 'journal.showOldestFirst'),
          onPress: () => runWrite(() => settings.updateSettings({ journalSortAsc: !isAscending })),
        },
      ]}
    >
      <View style={styles.controls}>
        <SearchField label={t('journal.search')} value={typedText} onChangeText={setTypedText} />
        <ChipGroup
          options={TYPE_FILTERS.map((value) => ({ value, label: t(`journal.filters.${value ?? 'all'}`) }))}
          selectedValue={type}
          onSelect={setType}
        />
      </View>
      <Timeline
        filter={filter}
        bottomClearance={sizes.button + spacing.lg}
        renderEmptyState={(loadedFilter) => <JournalEmptyState filter={loadedFilter} />}
      />
      <View style={[styles.floatingRow, { bottom: insets.bottom + spacing.lg }]}>
        <Button
          icon="add"
          label={t('journal.kinds.note')}
          onPress={() => router.navigate(routes.newNote)}
          style={styles.floatingButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  floatingRow: { position: 'absolute', end: spacing.gutter },
  floatingButton: { paddingHorizontal: spacing.xl, borderRadius: radii.full },
});
