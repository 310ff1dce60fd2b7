import { useRouter } from 'expo-router';
import { Fragment, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { useOpenEntry } from '@/components/screen/useOpenEntry';
import { useQuery } from '@/core/hooks/useQuery';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import type { Services } from '@/core/services/ServicesContext';
import { formatDate } from '@/i18n/formatDate';
import { spacing } from '@/theme/layout';

const MAX_DREAM_COUNT = 3;

/** The user's latest dreams that had the symbol. */
export function SymbolDreamList({ symbolId }: { symbolId: string }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const openEntry = useOpenEntry();
  const locale = useLocale();
  const query = useQuery(
    useCallback(
      ({ journal }: Services) => journal.listEntries({ symbolId, isAscending: false, limit: MAX_DREAM_COUNT + 1 }),
      [symbolId],
    ),
  );
  const dreams = query.status === 'ready' ? query.data.filter((entry) => entry.kind === 'dream') : [];
  if (dreams.length === 0) return null;

  return (
    <Card variant="list">
      <Overline role="heading" style={styles.title}>
        {t('symbols.yourDreams')}
      </Overline>
      {dreams.slice(0, MAX_DREAM_COUNT).map((dream, index) => (
        <Fragment key={dream.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={formatDate(dream.entryDate, 'full', locale)}
            userText={dream.text}
            onPress={() => openEntry('dream', dream.id)}
          />
        </Fragment>
      ))}
      {dreams.length > MAX_DREAM_COUNT && (
        <Button
          variant="plain"
          label={t('symbols.allDreams')}
          onPress={() => router.navigate(routes.symbolDreams(symbolId))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg } });
