import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { QuranIstikharaResult } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { spacing } from '@/theme/layout';

import { getLetterMeaning } from '../data/letters';
import { mushaf } from '../data/mushaf';
import { getSurahName } from '../data/surahs';
import { getLine } from '../domain/mushaf';
import { LetterBadge } from './LetterBadge';
import { EnlargedLine } from './mushaf/EnlargedLine';
import { MushafPageView } from './mushaf/MushafPageView';

/** The target line: its first letter and reference, the line enlarged, and the page with the line marked. */
export function TargetLineView({ result }: { result: QuranIstikharaResult }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { page, allahCount, lineNumber, letter } = result;
  const { kind, text, surah, verse } = getLine(mushaf.getPage(page), lineNumber);
  const referenceKind = kind === 'header' || kind === 'basmala' ? kind : 'verse';

  return (
    <>
      <Card variant="feature">
        <View style={styles.row}>
          <LetterBadge letter={letter} size="small" />
          <View style={styles.labels}>
            <Text variant="subheading">
              {t('quran.line.firstLetter', { letterName: getLetterMeaning(letter).name[locale] })}
            </Text>
            <Text variant="caption" color="goldLight">
              {t(`quran.line.references.${referenceKind}`, { surahName: getSurahName(surah, locale), verse })}
            </Text>
          </View>
        </View>
        <Text color="textSecondary">
          {t(allahCount === lineNumber ? 'quran.line.derivation' : 'quran.line.wrappedDerivation', {
            allahCount,
            lineNumber,
          })}
        </Text>
      </Card>
      <EnlargedLine text={text} />
      <MushafPageView pageNumber={page} targetLineNumber={lineNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
