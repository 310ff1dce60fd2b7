import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Overline } from '@/components/Overline';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { routes } from '@/core/routes';
import { spacing } from '@/theme/layout';

import { BadgeHeading } from './BadgeHeading';
import { DeleteAllCard } from './DeleteAllCard';
import { LanguagePicker } from './LanguagePicker';
import { ReminderCard } from './ReminderCard';

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Overline role="heading" style={styles.sectionTitle}>
      {title}
    </Overline>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('home.settings')}>
      <SectionTitle title={t('settings.language.title')} />
      <LanguagePicker />
      <Notice text={t('settings.language.restart')} />

      <SectionTitle title={t('settings.reminder.section')} />
      <ReminderCard />

      <SectionTitle title={t('settings.privacy.section')} />
      <Card variant="feature">
        <BadgeHeading icon="lock-closed-outline" title={t('settings.privacy.title')} />
        <Text color="textSecondary">{t('settings.privacy.message')}</Text>
        <Text color="goldLight">{t('settings.privacy.warning')}</Text>
      </Card>
      <DeleteAllCard />

      <SectionTitle title={t('settings.aboutSection')} />
      <Card variant="list">
        <ListRow
          icon="library-outline"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => router.navigate(routes.aboutSources)}
        />
      </Card>
      <Notice text={t('common.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionTitle: { marginTop: spacing.sm } });
