import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, type ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textOnGold',
  secondary: 'text',
  danger: 'danger',
  plain: 'gold',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  iconPosition?: 'start' | 'end';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant: enabledVariant = 'primary',
  icon,
  iconPosition = 'start',
  style,
  ...props
}: ButtonProps): ReactElement {
  // Dimmed gold looks muddy.
  const variant = props.disabled ? 'secondary' : enabledVariant;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable {...props} accessibilityLabel={label} style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && <LinearGradient colors={gradients.gold} style={StyleSheet.absoluteFill} />}
      <View style={[styles.content, iconPosition === 'end' && styles.reversed]}>
        {icon && <Icon name={icon} color={color} />}
        <Text variant="button" color={color} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Sets `buttons` side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.rowItem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.gold },
  secondary: { backgroundColor: colors.raised, borderWidth: sizes.border, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.dangerTint, borderWidth: sizes.border, borderColor: colors.danger },
  plain: { minHeight: sizes.touchTarget },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1, flexShrink: 1 },
});
