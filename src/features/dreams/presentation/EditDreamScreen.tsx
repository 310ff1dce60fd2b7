import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEditDraftKey, type DreamDraft } from '@/core/drafts';
import { EditLoader } from '@/features/journal/presentation/EditLoader';

import { DreamForm } from './DreamForm';

export function EditDreamScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('dreams.input.editTitle');
  return (
    <EditLoader kind="dream" title={title}>
      {(dream, storedDraft: DreamDraft | null) => (
        <DreamForm title={title} draftKey={getEditDraftKey(dream.id)} storedDraft={storedDraft} savedDream={dream} />
      )}
    </EditLoader>
  );
}
