import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { useLocale, useSettings } from '@/core/hooks/useSettings';
import { findSymbol } from '@/features/symbols/data/dictionary';

import { Timeline } from './Timeline';

export function SymbolDreamsScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isAscending = useSettings().journalSortAsc;
  const { symbolId } = useLocalSearchParams<{ symbolId: string }>();
  const filter = useMemo(() => ({ isAscending, symbolId }), [isAscending, symbolId]);
  const symbol = findSymbol(symbolId);
  if (!symbol) return <NotFoundScreen />;

  return (
    <Screen title={symbol.name[locale]} subtitle={t('journal.dreamsWithSymbol')} isScrollable={false}>
      <Timeline
        filter={filter}
        renderEmptyState={() => (
          <EmptyState
            artworkName="dream"
            title={t('journal.empty.dream.title')}
            message={t('journal.empty.dream.message')}
          />
        )}
      />
    </Screen>
  );
}
