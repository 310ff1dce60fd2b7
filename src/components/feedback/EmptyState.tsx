import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { artwork, type ArtworkName } from '@/theme/artwork';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

const IMAGE_SIZE = 148;

interface EmptyStateProps {
  artworkName: ArtworkName;
  title: string;
  message: string;
  /** The first is the primary button unless it names a variant. */
  shortcuts?: ButtonProps[];
}

export function EmptyState({ artworkName, title, message, shortcuts = [] }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image aria-hidden source={artwork[artworkName]} style={styles.image} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {shortcuts.map((shortcut, index) => (
        <Button key={shortcut.label} variant={index === 0 ? 'primary' : 'secondary'} {...shortcut} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  image: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.borderGold,
  },
  message: { marginBottom: spacing.lg },
});
