import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { getEditDraftKey, getNewDraftKey } from '@/core/drafts';
import type { Note } from '@/core/entry';
import { useToday } from '@/core/hooks/useNow';
import { useLocale } from '@/core/hooks/useSettings';
import { useServices } from '@/core/services/ServicesContext';
import { TEXT_LIMITS } from '@/core/text/textLength';
import { EntryForm } from '@/features/journal/presentation/EntryForm';
import { formatDateWithHijri } from '@/i18n/formatDate';

export type NoteDraft = Pick<Note, 'title' | 'body' | 'entryDate'>;

interface NoteFormProps {
  title: string;
  storedDraft: NoteDraft | null;
  savedNote?: Note;
}

export function NoteForm({ title, storedDraft, savedNote }: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { journal, random } = useServices();
  const today = useToday();
  const [id] = useState(() => savedNote?.id ?? random.createUuid());
  // Set while the body has text, so that the date does not move at midnight.
  const [startDate, setStartDate] = useState(
    savedNote?.entryDate ?? (storedDraft?.body.trim() ? storedDraft.entryDate : undefined),
  );
  const entryDate = startDate ?? today;
  const savedValues = savedNote && { title: savedNote.title, body: savedNote.body };

  return (
    <EntryForm
      title={title}
      subtitle={formatDateWithHijri(entryDate, 'full', locale)}
      draftKey={savedNote ? getEditDraftKey(id) : getNewDraftKey('note')}
      initialValues={storedDraft ?? savedValues ?? { title: '', body: '' }}
      savedValues={savedValues}
      toDraft={(note) => ({ ...note, entryDate })}
      saveValues={(note) => journal.saveNote({ id, entryDate, title: note.title.trim(), body: note.body.trim() })}
    >
      {(control, draftHint) => (
        <>
          <FormTextField
            control={control}
            name="title"
            limits={TEXT_LIMITS.noteTitle}
            label={t('notes.title')}
            placeholder={t('notes.titlePlaceholder')}
          />
          <FormTextField
            control={control}
            name="body"
            limits={TEXT_LIMITS.noteBody}
            size="page"
            label={t('notes.body')}
            placeholder={t('notes.bodyPlaceholder')}
            hint={draftHint}
            onChangeText={(body) => setStartDate(savedNote || body.trim() ? entryDate : undefined)}
          />
        </>
      )}
    </EntryForm>
  );
}
