import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { artwork, type ArtworkName } from '@/theme/artwork';
import { colors, gradients } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

interface HomeTileProps {
  artworkName: ArtworkName;
  title: string;
  hint: string;
  route: string;
}

export function HomeTile({ artworkName, title, hint, route }: HomeTileProps): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={hint}
      onPress={() => router.navigate(route)}
      style={[styles.tile, isLargeText && styles.fullWidthTile]}
    >
      <View style={styles.imageFrame}>
        <Image aria-hidden source={artwork[artworkName]} style={styles.image} />
        <LinearGradient colors={gradients.fadeToPage} locations={[0.5, 0.76]} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.imageSpace} />
      <View style={styles.labels}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.borderGold,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  fullWidthTile: { flexBasis: '100%' },
  imageFrame: { position: 'absolute', width: '100%', aspectRatio: 1 },
  image: { width: '100%', height: '100%' },
  // The labels start over the faded part of the picture and grow downwards.
  imageSpace: { width: '100%', aspectRatio: 1.42 },
  labels: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
