import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { MOODS, type Mood } from '@/core/entry';
import { useServices } from '@/core/services/ServicesContext';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

const MOOD_ICONS: Record<Mood, IconName> = {
  calm: 'leaf-outline',
  anxious: 'thunderstorm-outline',
  joyful: 'sunny-outline',
  neutral: 'ellipse-outline',
};

/** The mood is optional: pressing the selected one clears it. */
export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange(mood: Mood | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" accessibilityLabel={t('dreams.input.mood')} style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t(`common.moods.${mood}`)}
            onPress={() => {
              haptics.playSelection();
              onChange(isSelected ? null : mood);
            }}
            style={[styles.option, isLargeText && styles.wideOption, isSelected && styles.selectedOption]}
          >
            <Icon name={MOOD_ICONS[mood]} color={isSelected ? 'textOnGold' : 'gold'} />
            <Text variant="caption" color={isSelected ? 'textOnGold' : 'textSecondary'}>
              {t(`common.moods.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  wideOption: { flexBasis: '40%' },
  selectedOption: { borderColor: colors.gold, backgroundColor: colors.gold },
});
