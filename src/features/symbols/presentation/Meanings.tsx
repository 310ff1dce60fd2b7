import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/hooks/useSettings';
import { capitalizeText } from '@/core/text/letterCase';
import { joinLabels } from '@/i18n/formatDate';
import { spacing } from '@/theme/layout';

import type { ConditionalMeaning, DreamSymbol, Meaning } from '../domain/dreamSymbol';

/** Nabulsi's book has one volume, so its citations give only the page. */
function formatCitation({ source, citation: { volume, page } }: Meaning, t: TFunction): string {
  return source === 'nabulsi' ? t('symbols.page', { page }) : t('symbols.volumeAndPage', { volume, page });
}

/** What each book says of `symbol`, with its page, and the classical entry under which a modern thing is read. */
export function GeneralMeanings({ symbol }: { symbol: DreamSymbol }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      {symbol.classicalAnalogue && (
        <Notice icon="swap-horizontal" text={t('symbols.analogue', { analogue: symbol.classicalAnalogue[locale] })} />
      )}
      {symbol.meanings.map((meaning, index) => (
        <Fragment key={meaning.source}>
          {index > 0 && <Divider />}
          <View style={styles.meaning}>
            <View style={styles.sourceRow}>
              <Text variant="bodyStrong">{t(`symbols.sources.${meaning.source}`)}</Text>
              <Text variant="caption" color="textMuted">
                {formatCitation(meaning, t)}
              </Text>
            </View>
            <Text color="textSecondary">{meaning.text[locale]}</Text>
          </View>
        </Fragment>
      ))}
    </>
  );
}

export function ConditionalMeaningView({
  meaning,
  title,
}: {
  meaning: ConditionalMeaning;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View style={styles.meaning}>
      <Text variant="captionStrong" color="gold">
        {title}
      </Text>
      <Text>{capitalizeText(t('symbols.conditionalReading', { reading: meaning.text[locale] }), locale)}</Text>
      <Text variant="caption" color="textMuted">
        {joinLabels([t(`symbols.sources.${meaning.source}`), formatCitation(meaning, t)], locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: spacing.xs },
  sourceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
