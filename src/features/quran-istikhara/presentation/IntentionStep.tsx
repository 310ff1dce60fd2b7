import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { Text } from '@/components/Text';
import { routes } from '@/core/routes';
import { TEXT_LIMITS } from '@/core/text/textLength';

import type { MatterDraft } from './useIstikharaFlow';

export function IntentionStep({ control }: { control: Control<MatterDraft> }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <Card variant="feature">
        <Overline>{t('quran.intention.label')}</Overline>
        <Text variant="heading" color="goldLight">
          {t('quran.intention.text')}
        </Text>
        <Text color="textSecondary">{t('quran.intention.guidance')}</Text>
      </Card>
      <FormTextField
        control={control}
        name="matter"
        limits={TEXT_LIMITS.matter}
        size="paragraph"
        label={t('quran.intention.matter')}
        placeholder={t('quran.intention.matterPlaceholder')}
        hint={t('common.draftKept')}
      />
      <Card variant="list">
        <ListRow
          icon="library-outline"
          title={t('quran.intention.aboutMethod')}
          subtitle={t('quran.intention.aboutMethodHint')}
          onPress={() => router.navigate(routes.aboutSources)}
        />
      </Card>
    </>
  );
}
