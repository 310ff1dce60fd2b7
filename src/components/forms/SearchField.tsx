import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BaseTextInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <View style={styles.iconSlot}>
        <Icon name="search" />
      </View>
      <BaseTextInput
        {...inputProps}
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <Touchable
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.iconSlot}
        >
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.card,
  },
  iconSlot: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  input: { minHeight: sizes.button, width: '100%' },
});
