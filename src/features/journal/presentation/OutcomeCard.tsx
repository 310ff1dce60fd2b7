import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { UserText } from '@/components/UserText';
import type { NightIstikhara, QuranIstikhara } from '@/core/entry';
import { routes } from '@/core/routes';

/** What was decided after an istikhara, or the invitation to write it. */
export function OutcomeCard({
  istikhara: { kind, id, outcome },
}: {
  istikhara: QuranIstikhara | NightIstikhara;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (outcome === '') {
    return (
      <Card variant="list">
        <ListRow
          icon="create-outline"
          title={t('journal.istikhara.addOutcome')}
          subtitle={t('journal.istikhara.outcomePrompt')}
          onPress={() => router.navigate(routes.editEntry(kind, id))}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Overline role="heading">{t('journal.istikhara.outcome')}</Overline>
      <UserText text={outcome} selectable />
    </Card>
  );
}
