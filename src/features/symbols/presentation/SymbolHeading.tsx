import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/DirectionView';
import { Icon, type IconName } from '@/components/Icon';
import { StarBadge } from '@/components/StarBadge';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/hooks/useSettings';
import { spacing } from '@/theme/layout';

import type { DreamSymbol, SymbolCategory } from '../domain/dreamSymbol';

const CATEGORY_ICONS: Record<SymbolCategory, IconName> = {
  animals: 'paw-outline',
  nature: 'leaf-outline',
  body: 'body-outline',
  people: 'people-outline',
  worship: 'moon-outline',
  food: 'restaurant-outline',
  clothing: 'shirt-outline',
  home: 'home-outline',
  objects: 'cube-outline',
  places: 'business-outline',
  travel: 'compass-outline',
  wealth: 'diamond-outline',
  actions: 'walk-outline',
  events: 'calendar-outline',
  feelings: 'heart-outline',
  colors: 'color-palette-outline',
};

export function CategoryBadge({ category }: { category: SymbolCategory }): ReactElement {
  return (
    <StarBadge>
      <Icon name={CATEGORY_ICONS[category]} size="iconSmall" />
    </StarBadge>
  );
}

/** A symbol's badge and name, with its Arabic name beside it in the other languages. `children` go under the name. */
export function SymbolHeading({ symbol, children }: { symbol: DreamSymbol; children?: ReactNode }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.heading}>
      <CategoryBadge category={symbol.category} />
      <View style={styles.labels}>
        <View style={styles.names}>
          <Text variant="heading" style={styles.name}>
            {symbol.name[locale]}
          </Text>
          {locale !== 'ar' && (
            <DirectionView aria-hidden direction="rtl" style={styles.name}>
              <Text variant="subheading" color="gold">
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
