import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWrite } from '@/components/feedback/useWrite';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useLocale } from '@/core/hooks/useSettings';
import { LANGUAGES, LOCALES, type Locale } from '@/core/locale';
import { useServices } from '@/core/services/ServicesContext';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

const LOCALE_ROWS = [LOCALES.slice(0, 2), LOCALES.slice(2)];

/** Each language is named in itself, so that a user who cannot read the interface still finds theirs. */
export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  const { haptics, settings } = useServices();
  const runWrite = useWrite();

  function selectLocale(locale: Locale): void {
    haptics.playSelection();
    void runWrite(() => settings.updateSettings({ locale }));
  }

  return (
    <View role="radiogroup" accessibilityLabel={t('settings.language.title')} style={styles.group}>
      {LOCALE_ROWS.map((locales) => (
        <View key={locales.join()} style={styles.row}>
          {locales.map((locale) => {
            const isSelected = locale === currentLocale;
            const { nativeName } = LANGUAGES[locale];
            return (
              <Touchable
                key={locale}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={nativeName}
                accessibilityLanguage={locale}
                onPress={() => selectLocale(locale)}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'gold' : 'borderInput'}
                />
                <UserText text={nativeName} color={isSelected ? 'goldLight' : 'text'} />
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    // Two options share a row until a name needs more than this, and then each takes a row.
    minWidth: '47%',
    minHeight: sizes.button,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.gold, backgroundColor: colors.goldTint },
});
