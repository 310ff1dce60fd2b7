import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useOpenSession } from '@/core/hooks/useOpenSession';
import { useQuery } from '@/core/hooks/useQuery';
import { routes } from '@/core/routes';
import type { Services } from '@/core/services/ServicesContext';
import { SessionCard } from '@/features/night-istikhara/presentation/SessionCard';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { HomeHero } from './HomeHero';
import { HomeTile } from './HomeTile';

function countEntries({ journal }: Services): Promise<number> {
  return journal.countEntries();
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const entryCountQuery = useQuery(countEntries);
  const entryCount = entryCountQuery.status === 'ready' ? entryCountQuery.data : 0;
  const sessionQuery = useOpenSession();
  const openSession = sessionQuery.status === 'ready' ? sessionQuery.data : null;

  return (
    <View style={styles.screen}>
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.column}>
        <HomeHero />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {openSession ? (
            <SessionCard session={openSession} hasWakeUpButton />
          ) : (
            <Card variant="emphasis">
              <Text variant="heading" isCentered>
                {t('home.prompt')}
              </Text>
              <Button
                icon="create-outline"
                label={t('home.recordDream')}
                onPress={() => router.navigate(routes.newDream)}
              />
            </Card>
          )}
          <View style={styles.tiles}>
            <HomeTile
              artworkName="quranIstikhara"
              title={t('home.quranIstikhara')}
              hint={t('home.quranIstikharaHint')}
              route={routes.quranIstikhara}
            />
            <HomeTile
              artworkName="dream"
              title={t('home.dreams')}
              hint={t('home.dreamsHint')}
              route={routes.newDream}
            />
            <HomeTile
              artworkName="nightIstikhara"
              title={t('home.nightIstikhara')}
              hint={t('home.nightIstikharaHint')}
              route={routes.nightIstikhara}
            />
            <HomeTile
              artworkName="journal"
              title={t('home.journal')}
              hint={entryCount > 0 ? t('home.entryCount', { count: entryCount }) : t('home.journalHint')}
              route={routes.journal}
            />
          </View>
          <Card variant="list">
            <ListRow
              icon="library-outline"
              title={t('home.dictionary')}
              subtitle={t('home.dictionaryHint')}
              onPress={() => router.navigate(routes.dictionary)}
            />
          </Card>
          <Text variant="caption" color="textMuted" isCentered style={styles.disclaimer}>
            {t('common.disclaimer')}
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  // The first card overlaps the water at the foot of the picture, whose height follows the width.
  content: { marginTop: '-17%', gap: spacing.md, paddingHorizontal: spacing.gutter },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  disclaimer: { paddingHorizontal: spacing.lg },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scrim },
});
