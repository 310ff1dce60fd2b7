import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/core/hooks/useSettings';
import { LANGUAGES } from '@/core/locale';
import { getI18n } from '@/i18n/i18n';
import { colors } from '@/theme/colors';

import { DirectionView } from '../DirectionView';

/** Gives its children the translations and the direction of the current locale. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const locale = useLocale();
  const { direction } = LANGUAGES[locale];
  return (
    <I18nextProvider i18n={getI18n(locale)}>
      <LocaleProvider direction={direction}>
        <StatusBar style="light" />
        <DirectionView testID="layout-root" direction={direction} style={styles.root}>
          {children}
        </DirectionView>
      </LocaleProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
