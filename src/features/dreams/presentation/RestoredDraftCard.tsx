import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Dialog } from '@/components/feedback/Dialog';
import { useWrite } from '@/components/feedback/useWrite';
import type { DraftWriter } from '@/components/forms/useDraftWriter';
import { ListRow } from '@/components/ListRow';
import type { DreamDraft } from '@/core/drafts';
import { useLocale } from '@/core/hooks/useSettings';
import { useServices } from '@/core/services/ServicesContext';
import { interpretDream } from '@/features/symbols/data/interpreter';
import { formatDate } from '@/i18n/formatDate';

import { toDreamInput } from '../domain/dreamInput';

interface RestoredDraftCardProps extends Pick<DraftWriter, 'finishDraft' | 'discardDraft'> {
  draft: DreamDraft;
  isValid: boolean;
  /** Called once the draft is saved or discarded. */
  onStartNew(): void;
}

/** Offers an empty form, so that a new dream does not overwrite an unsaved one and inherit its date and mood. */
export function RestoredDraftCard({
  draft,
  isValid,
  finishDraft,
  discardDraft,
  onStartNew,
}: RestoredDraftCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { journal } = useServices();
  const runWrite = useWrite();
  const [isAsking, setIsAsking] = useState(false);

  async function saveAndStartNew(): Promise<void> {
    setIsAsking(false);
    const dream = toDreamInput(draft, (text) => interpretDream(text, locale));
    const hasSucceeded = await runWrite(() => finishDraft(() => journal.saveDream(dream)), {
      successMessage: t('common.saved'),
    });
    if (hasSucceeded) onStartNew();
  }

  return (
    <Card variant="list">
      <ListRow
        icon="add"
        title={t('dreams.restored.startNew')}
        subtitle={t('dreams.restored.notice', { date: formatDate(draft.entryDate, 'dayMonth', locale) })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('dreams.restored.question')}
          alternativeButton={{
            icon: 'bookmark',
            label: t('dreams.restored.save'),
            disabled: !isValid,
            onPress: saveAndStartNew,
          }}
          confirmButton={{
            variant: 'danger',
            label: t('dreams.restored.discard'),
            onPress: () => discardDraft().then(onStartNew),
          }}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
