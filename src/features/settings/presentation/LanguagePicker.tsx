import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { useWrite } from '@/components/feedback/useWrite';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useLocale } from '@/core/hooks/useSettings';
import { LANGUAGES, LOCALES, type Locale } from '@/core/locale';
import { useServices } from '@/core/services/ServicesContext';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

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
    <Card variant="list" role="radiogroup" accessibilityLabel={t('settings.language.title')}>
      {LOCALES.map((locale, index) => {
        const isSelected = locale === currentLocale;
        const { nativeName } = LANGUAGES[locale];
        return (
          <Fragment key={locale}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={nativeName}
              accessibilityLanguage={locale}
              onPress={() => selectLocale(locale)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <UserText text={nativeName} color={isSelected ? 'goldLight' : 'text'} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'gold' : 'borderInput'}
                size="iconLarge"
              />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectedOption: { backgroundColor: colors.goldTint },
});
