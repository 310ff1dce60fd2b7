import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/core/hooks/useNow';
import { useQuery } from '@/core/hooks/useQuery';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import type { SymbolCount } from '@/core/services/repositories';
import type { Services } from '@/core/services/ServicesContext';
import { findSymbol } from '@/features/symbols/data/dictionary';
import { SymbolBadge } from '@/features/symbols/presentation/SymbolBadge';
import { colors, gradients } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { getPeriodStart, STATISTICS_PERIODS, type StatisticsPeriod } from '../domain/statisticsPeriod';

const MAX_BAR_COUNT = 12;

function SymbolBar({
  symbolId,
  dreamCount,
  maxDreamCount,
}: SymbolCount & { maxDreamCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const locale = useLocale();
  const symbol = findSymbol(symbolId);
  if (!symbol) return null;

  const countLabel = t('journal.statistics.dreamCount', { count: dreamCount });
  return (
    <Touchable
      accessibilityLabel={`${symbol.name[locale]}, ${countLabel}`}
      onPress={() => router.navigate(routes.symbolDreams(symbolId))}
      style={styles.row}
    >
      <SymbolBadge symbol={symbol} />
      <View style={styles.chart}>
        <View style={styles.labels}>
          <Text variant="subheading" style={styles.name}>
            {symbol.name[locale]}
          </Text>
          <Text variant="caption" color="textMuted">
            {countLabel}
          </Text>
        </View>
        <View style={styles.track}>
          <LinearGradient
            colors={gradients.gold}
            style={[styles.bar, { width: `${(100 * dreamCount) / maxDreamCount}%` }]}
          />
        </View>
      </View>
      <Icon name="chevron-forward" size="iconSmall" color="textMuted" />
    </Touchable>
  );
}

function SymbolChart({ symbolCounts }: { symbolCounts: SymbolCount[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [mostFrequent] = symbolCounts;
  if (!mostFrequent) {
    return (
      <EmptyState
        artworkName="dream"
        title={t('journal.statistics.emptyTitle')}
        message={t('journal.statistics.emptyMessage')}
        shortcuts={[
          {
            icon: 'moon-outline',
            label: t('journal.shortcuts.dream'),
            onPress: () => router.navigate(routes.newDream),
          },
        ]}
      />
    );
  }
  return (
    <Card style={styles.card}>
      {symbolCounts.map((symbolCount) => (
        <SymbolBar key={symbolCount.symbolId} {...symbolCount} maxDreamCount={mostFrequent.dreamCount} />
      ))}
    </Card>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<StatisticsPeriod>('year');
  const since = getPeriodStart(period, useToday());
  const query = useQuery(
    useCallback(({ journal }: Services) => journal.countSymbols({ since, limit: MAX_BAR_COUNT }), [since]),
  );

  return (
    <Screen title={t('journal.statistics.title')} subtitle={t('journal.statistics.subtitle')}>
      <ChipGroup
        options={STATISTICS_PERIODS.map((value) => ({ value, label: t(`journal.statistics.periods.${value}`) }))}
        selectedValue={period}
        onSelect={setPeriod}
      />
      {query.status === 'ready' ? <SymbolChart symbolCounts={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chart: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.highest },
  bar: { height: spacing.sm, borderRadius: radii.full },
});
