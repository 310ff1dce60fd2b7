import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/DirectionView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/hooks/useSettings';
import { spacing } from '@/theme/layout';

import type { DreamSymbol } from '../domain/dreamSymbol';
import { SymbolBadge } from './SymbolBadge';

/** A longer Arabic name, such as one with an honorific, would not fit beside the translated one. */
const MAX_ARABIC_NAME_LENGTH = 10;

/** A symbol's badge and name, with its Arabic name beside it in the other languages. `children` go under the name. */
export function SymbolHeading({ symbol, children }: { symbol: DreamSymbol; children?: ReactNode }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.heading}>
      <SymbolBadge symbol={symbol} />
      <View style={styles.labels}>
        <View style={styles.names}>
          <Text variant="heading" style={styles.name}>
            {symbol.name[locale]}
          </Text>
          {locale !== 'ar' && symbol.name.ar.length <= MAX_ARABIC_NAME_LENGTH && (
            <DirectionView aria-hidden direction="rtl">
              <Text variant="prose" color="gold">
                {symbol.name.ar}
              </Text>
            </DirectionView>
          )}
        </View>
        {children}
      </View>
      <Icon name="chevron-forward" size="iconSmall" color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  names: {
    flexDirection: 'row',

    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
