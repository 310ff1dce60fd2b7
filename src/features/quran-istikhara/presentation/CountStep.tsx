import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarBadge } from '@/components/StarBadge';
import { Text } from '@/components/Text';
import type { QuranIstikharaResult } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { formatNumber } from '@/i18n/formatNumber';
import { spacing } from '@/theme/layout';

import { MushafPageView } from './mushaf/MushafPageView';
import { SkippedPageNotice } from './SkippedPageNotice';

export function CountStep({ result }: { result: QuranIstikharaResult }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <SkippedPageNotice result={result} />
      <View style={styles.count}>
        <StarBadge>
          <Text aria-hidden variant="subheading" color="goldLight" allowFontScaling={false}>
            {formatNumber(result.allahCount, locale)}
          </Text>
        </StarBadge>
        <Text style={styles.sentence}>{t('quran.count.occurrences', { count: result.allahCount })}</Text>
      </View>
      <MushafPageView pageNumber={result.page} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sentence: { flex: 1 },
});
