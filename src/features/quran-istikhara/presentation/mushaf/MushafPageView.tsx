import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/DirectionView';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/formatNumber';
import { fontFamilies } from '@/theme/fonts';
import { radii, sizes, spacing } from '@/theme/layout';
import { mushafColors } from '@/theme/mushafColors';

import { mushaf } from '../../data/mushaf';
import { getSurahName } from '../../data/surahs';
import { getLine } from '../../domain/mushaf';
import { MushafLines } from './MushafLines';

/** Paper with a gilded border. Its content runs right to left in every interface. */
export function MushafPaper({ children }: { children: ReactNode }): ReactElement {
  return (
    <DirectionView direction="rtl" style={styles.paper}>
      <View style={styles.border}>{children}</View>
    </DirectionView>
  );
}

interface MushafPageViewProps {
  pageNumber: number;
  targetLineNumber?: number;
}

/** A page as printed. It scales with its width, like a picture, and not with the system text size. */
export function MushafPageView({ pageNumber, targetLineNumber }: MushafPageViewProps): ReactElement {
  const { t } = useTranslation();
  const page = mushaf.getPage(pageNumber);
  const runningHeads = [getSurahName(getLine(page, 1).surah, 'ar'), formatNumber(pageNumber, 'ar')];
  return (
    <View style={styles.page}>
      <MushafPaper>
        <View style={styles.runningHeads}>
          {runningHeads.map((text) => (
            <Text key={text} allowFontScaling={false} accessibilityLanguage="ar" style={styles.runningHead}>
              {text}
            </Text>
          ))}
        </View>
        <MushafLines key={pageNumber} lines={page.lines} targetLineNumber={targetLineNumber} />
      </MushafPaper>
      <Text variant="caption" color="textMuted" isCentered>
        {t('quran.edition')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xs },
  // The paper takes half of the screen's gutter, for a larger font.
  paper: {
    marginHorizontal: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: mushafColors.paper,
    overflow: 'hidden',
  },
  border: {
    padding: spacing.sm,
    borderRadius: radii.control - spacing.xs,
    borderWidth: sizes.border,
    borderColor: mushafColors.gilding,
  },
  runningHeads: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: mushafColors.gilding,
  },
  runningHead: { paddingHorizontal: spacing.xs, fontFamily: fontFamilies.arabicSerif, color: mushafColors.ornamentInk },
});
