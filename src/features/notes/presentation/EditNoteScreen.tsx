import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditLoader } from '@/features/journal/presentation/EditLoader';

import { NoteForm, type NoteDraft } from './NoteForm';

export function EditNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('notes.editTitle');
  return (
    <EditLoader kind="note" title={title}>
      {(note, storedDraft: NoteDraft | null) => (
        <NoteForm
          title={title} // An emptied draft would hide the saved note.
          storedDraft={storedDraft?.body.trim() ? storedDraft : null}
          savedNote={note}
        />
      )}
    </EditLoader>
  );
}
