import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { Text } from '@/components/Text';
import { UserText } from '@/components/UserText';
import { useLocale } from '@/core/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { SUPPLICATION_PHRASES } from '../data/supplication';

/** The supplication phrase by phrase, with `matter` at the two points where it is named. */
export function Supplication({ matter }: { matter: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      {SUPPLICATION_PHRASES.map(({ arabic, transliteration, translation, isFollowedByMatter }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.phrase}>
            <DirectionView direction="rtl">
              <Text variant="scripture" color="goldLight" accessibilityLanguage="ar">
                {arabic}
              </Text>
            </DirectionView>
            {locale !== 'ar' && (
              <>
                <Text color="textMuted">{transliteration[locale]}</Text>
                <Text>{translation[locale]}</Text>
              </>
            )}
          </View>
          {isFollowedByMatter && (
            <View testID="matter-marker" style={styles.matter}>
              <Text variant="captionStrong" color="gold">
                {t('night.nameMatter')}
              </Text>
              {matter !== '' && <UserText text={matter} />}
            </View>
          )}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  phrase: { gap: spacing.xs },
  matter: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.small,
    borderWidth: sizes.border,
    borderColor: colors.borderGold,
    backgroundColor: colors.goldTint,
  },
});
