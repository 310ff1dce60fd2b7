import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES, resolveLocale, type Locale } from '@/core/locale';
import type { Services } from '@/core/services/ServicesContext';
import { colors } from '@/theme/colors';

const PHONE_WIDTH = 430;

/** Holds the app to a phone's width, and sets `dir`, which does in a browser what `I18nManager` does on a phone. */
export function PreviewFrame({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const [locale, setLocale] = useState<Locale>(resolveLocale(services.deviceLanguageCode));

  useEffect(() => {
    function readLocale(): void {
      services.settings.getSettings().then(
        (settings) => setLocale(settings.locale ?? resolveLocale(services.deviceLanguageCode)),
        // The app itself reports a database that cannot be read.
        () => undefined,
      );
    }
    readLocale();
    return services.dataStore.subscribe(readLocale);
  }, [services]);

  const webProps = { dir: LANGUAGES[locale].direction, lang: locale };
  return (
    <View style={styles.backdrop}>
      <View {...webProps} style={styles.phone}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.raised },
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden', backgroundColor: colors.page },
});
