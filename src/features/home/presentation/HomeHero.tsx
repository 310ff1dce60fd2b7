import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '@/components/DirectionView';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useToday } from '@/core/hooks/useNow';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { toUpperCase } from '@/core/text/letterCase';
import { formatDate, formatHijriDate } from '@/i18n/formatDate';
import { artwork, HERO_ASPECT_RATIO } from '@/theme/artwork';
import { gradients } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** The dates sit on the picture, and must stay clear of the mosque. */
const MAX_DATE_FONT_SCALE = 1.3;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const today = useToday();
  // Mirrored so that the moon clears the title.
  const isMirrored = useDirection() === 'rtl';

  return (
    <View style={styles.hero}>
      <Image aria-hidden source={artwork.hero} style={[styles.image, isMirrored && styles.mirrored]} />
      <LinearGradient colors={gradients.fadeToPage} style={styles.fade} />
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.titles}>
          <Text role="heading" variant="wordmark" color="gold">
            {toUpperCase(t('common.appName'), locale)}
          </Text>
          {[formatDate(today, 'weekdayDayMonth', locale), formatHijriDate(today, locale)].map((label) => (
            <Text key={label} variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
              {label}
            </Text>
          ))}
        </View>
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => router.navigate(routes.settings)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { width: '100%', aspectRatio: HERO_ASPECT_RATIO },
  image: { position: 'absolute', width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '20%' },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingHorizontal: spacing.gutter },
  titles: { flex: 1 },
});
