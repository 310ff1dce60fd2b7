import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/core/hooks/useSettings';
import type { SymbolMatch } from '@/core/interpretation';
import { routes } from '@/core/routes';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { findSymbol } from '../data/dictionary';
import { ConditionalMeaningView, GeneralMeanings } from './Meanings';
import { SymbolHeading } from './SymbolHeading';

/** A symbol of a dream: first the meanings that the dream's cues select, then the general ones. */
export function MatchedSymbolCard({ match }: { match: SymbolMatch }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const locale = useLocale();
  const symbol = findSymbol(match.symbolId);
  if (!symbol) return null;

  const selectedMeanings = match.cueIds.flatMap(
    (cueId) => symbol.conditionalMeanings?.filter((meaning) => meaning.cueId === cueId) ?? [],
  );
  return (
    <Card testID={`symbol-${symbol.id}`}>
      <Touchable
        role="link"
        accessibilityLabel={symbol.name[locale]}
        accessibilityHint={t('symbols.openSymbol')}
        onPress={() => router.navigate(routes.symbol(symbol.id))}
      >
        <SymbolHeading symbol={symbol} />
      </Touchable>
      {selectedMeanings.map((meaning) => (
        <View key={meaning.cueId} style={styles.selectedMeaning}>
          <ConditionalMeaningView
            meaning={meaning}
            title={t('symbols.inYourDream', { condition: meaning.condition[locale] })}
          />
        </View>
      ))}
      <GeneralMeanings symbol={symbol} />
    </Card>
  );
}

const styles = StyleSheet.create({
  selectedMeaning: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.goldTint },
});
