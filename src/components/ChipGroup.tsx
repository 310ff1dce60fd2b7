import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/core/services/ServicesContext';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice as one scrolling row of chips. It extends over the screen's gutter. */
export function ChipGroup<Value>({ options, selectedValue, onSelect }: ChipGroupProps<Value>): ReactElement {
  const { haptics } = useServices();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => {
              haptics.playSelection();
              onSelect(value);
            }}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'textOnGold' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.gold, backgroundColor: colors.gold },
});
