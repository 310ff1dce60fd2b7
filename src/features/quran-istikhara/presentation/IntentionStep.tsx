import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { Text } from '@/components/Text';
import { routes } from '@/core/routes';
import { TEXT_LIMITS } from '@/core/text/textLength';

import type { IstikharaFlow } from './useIstikharaFlow';

export function IntentionStep({ control, draftWriter }: Pick<IstikharaFlow, 'control' | 'draftWriter'>): ReactElement {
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
        hint={draftWriter.draftHint}
      />
      <DiscardGuard hasChanges={draftWriter.hasDraftFailed} discardChanges={draftWriter.discardDraft} />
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
