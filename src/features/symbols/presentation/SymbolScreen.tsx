import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { Notice } from '@/components/Notice';
import { Overline } from '@/components/Overline';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/hooks/useSettings';
import { capitalizeText } from '@/core/text/letterCase';
import { spacing } from '@/theme/layout';

import { findSymbol } from '../data/dictionary';
import { ConditionalMeaningView, GeneralMeanings } from './Meanings';
import { SymbolBadge } from './SymbolBadge';
import { SymbolDreamList } from './SymbolDreamList';

export function SymbolScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const symbol = findSymbol(useLocalSearchParams<{ symbolId: string }>().symbolId);
  if (!symbol) return <NotFoundScreen />;

  // Two cues can select one reading, as leaving and getting off a car do.
  const conditionalMeanings = (symbol.conditionalMeanings ?? []).filter(
    (meaning, index, meanings) =>
      meanings.findIndex(({ condition }) => condition.en === meaning.condition.en) === index,
  );
  return (
    <Screen title={symbol.name[locale]} subtitle={t(`symbols.categories.${symbol.category}`)}>
      <Card variant="feature" style={styles.hero}>
        <SymbolBadge symbol={symbol} />
        <DirectionView direction="rtl">
          <Text variant="display" color="goldLight" isCentered>
            {symbol.name.ar}
          </Text>
        </DirectionView>
        <Text variant="subheading" isCentered>
          {capitalizeText(symbol.summaryText[locale], locale)}
        </Text>
      </Card>
      <Card>
        <Overline role="heading">{t('symbols.generalMeanings')}</Overline>
        <GeneralMeanings symbol={symbol} />
      </Card>
      {conditionalMeanings.length > 0 && (
        <Card>
          <Overline role="heading">{t('symbols.conditionalMeanings')}</Overline>
          {conditionalMeanings.map((meaning, index) => (
            <Fragment key={meaning.cueId}>
              {index > 0 && <Divider />}
              <ConditionalMeaningView meaning={meaning} title={capitalizeText(meaning.condition[locale], locale)} />
            </Fragment>
          ))}
        </Card>
      )}
      <SymbolDreamList symbolId={symbol.id} />
      <Notice text={t('common.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl } });
