import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAppStateChange } from '@/core/hooks/useAppStateChange';
import { artwork } from '@/theme/artwork';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

const IMAGE_SIZE = 168;

/** Covers the screen while the app is not in the foreground, so that the iOS app switcher does not show the journal. */
export function PrivacyCover(): ReactElement | null {
  const [isForeground, setIsForeground] = useState(true);
  useAppStateChange(setIsForeground);
  if (isForeground) return null;
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Image source={artwork.dream} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page, pointerEvents: 'none' },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.sheet },
});
