import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { QueryState } from '@/core/hooks/useQuery';
import { StorageError } from '@/core/StorageError';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { EmptyState } from './EmptyState';

/** The loading and failed states of a query. */
export function QueryFallback({ query }: { query: Exclude<QueryState<unknown>, { status: 'ready' }> }): ReactElement {
  const { t } = useTranslation();
  if (query.status === 'loading') {
    return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.gold} style={styles.indicator} />;
  }

  const isNewerSchema = query.error instanceof StorageError && query.error.code === 'newerSchema';
  return (
    <EmptyState
      artworkName="journal"
      title={t('common.loadFailed.title')}
      message={t(isNewerSchema ? 'common.loadFailed.newerVersion' : 'common.loadFailed.message')}
      shortcuts={[{ label: t('common.retry'), icon: 'refresh', onPress: query.retry }]}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxl } });
