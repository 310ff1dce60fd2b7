import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/screen/QueryScreen';
import { getNewDraftKey } from '@/core/drafts';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';

import { NoteForm, type NoteDraft } from './NoteForm';

export function NewNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('notes.newTitle');
  return (
    <QueryScreen query={useStoredDraft<NoteDraft>(getNewDraftKey('note'))} title={title}>
      {(storedDraft) => <NoteForm title={title} storedDraft={storedDraft} />}
    </QueryScreen>
  );
}
