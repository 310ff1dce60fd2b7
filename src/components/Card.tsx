import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, gradients } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

interface CardProps extends ViewProps {
  /** `emphasis` has a gold border; `feature` adds the violet gradient; `list` holds edge-to-edge rows. */
  variant?: 'plain' | 'emphasis' | 'feature' | 'list';
}

export function Card({ variant = 'plain', style, children, ...props }: CardProps): ReactElement {
  return (
    <View {...props} style={[styles.card, styles[variant], style]}>
      {variant === 'feature' && (
        <LinearGradient
          colors={gradients.feature}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  plain: {},
  emphasis: { borderColor: colors.borderGold },
  feature: { borderColor: colors.borderGold },
  list: { padding: 0, gap: 0 },
  divider: { height: sizes.border, backgroundColor: colors.border },
});
