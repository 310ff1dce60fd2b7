import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CardThemeIndex } from '@/core/settings';
import { CARD_THEME_NAMES } from '@/theme/cardThemes';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { CANVAS, CardArtwork } from './CardArtwork';

const THEME_INDEXES: CardThemeIndex[] = [0, 1, 2];

export function ThemePicker({
  selectedIndex,
  onSelect,
}: {
  selectedIndex: CardThemeIndex;
  onSelect(index: CardThemeIndex): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.row}>
      {THEME_INDEXES.map((index) => {
        const themeName = CARD_THEME_NAMES[index];
        const label = t(`cards.themes.${themeName}`);
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(index)}
            style={styles.option}
          >
            <View style={[styles.swatch, isSelected && styles.selectedSwatch]}>
              <View style={styles.canvas}>
                <CardArtwork themeName={themeName} />
              </View>
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'gold' : 'textMuted'}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  swatch: {
    width: '100%',
    aspectRatio: 2.1,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  selectedSwatch: { borderColor: colors.gold },
  canvas: { position: 'absolute', width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
});
