import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Overline } from '@/components/Overline';
import { VerdictTag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { UserText } from '@/components/UserText';
import type { QuranIstikharaResult } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { formatNumber } from '@/i18n/formatNumber';
import { spacing } from '@/theme/layout';

import { getLetterMeaning } from '../data/letters';
import { LetterBadge } from './LetterBadge';
import { SkippedPageNotice } from './SkippedPageNotice';

const FIGURE_NAMES = ['page', 'allahCount', 'lineNumber'] as const;

function UnfavourableAdvice(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card variant="emphasis">
      <Text color="textSecondary">{t('quran.result.unfavourableAdvice')}</Text>
      <Button
        variant="secondary"
        icon="moon-outline"
        label={t('quran.result.openPrayerGuide')}
        onPress={() => router.navigate(routes.nightIstikhara)}
      />
    </Card>
  );
}

export function ResultView({ result, matter }: { result: QuranIstikharaResult; matter: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const meaning = getLetterMeaning(result.letter);
  return (
    <>
      <View style={styles.hero}>
        <LetterBadge letter={result.letter} size="large" />
        <Text role="heading" variant="display" isCentered>
          {t('quran.result.letter', { letterName: meaning.name[locale] })}
        </Text>
        <VerdictTag verdict={result.verdict} />
        <Text variant="heading" isCentered>
          {meaning.text[locale]}
        </Text>
      </View>
      <Notice text={t('common.disclaimer')} />
      {result.verdict === 'unfavourable' && <UnfavourableAdvice />}
      <Card>
        {matter !== '' && (
          <>
            <Overline role="heading">{t('journal.istikhara.matter')}</Overline>
            <UserText text={matter} variant="bodyLarge" selectable />
            <Divider />
          </>
        )}
        <View style={styles.figures}>
          {FIGURE_NAMES.map((name) => (
            <View key={name} accessible testID={`figure-${name}`} style={styles.figure}>
              <Text variant="heading" color="goldLight">
                {formatNumber(result[name], locale)}
              </Text>
              <Text variant="caption" color="textMuted" isCentered>
                {t(`quran.result.figures.${name}`)}
              </Text>
            </View>
          ))}
        </View>
        <SkippedPageNotice result={result} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, alignItems: 'center' },
});
