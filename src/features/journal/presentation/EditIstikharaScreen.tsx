import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { getEditDraftKey } from '@/core/drafts';
import type { IstikharaNotes } from '@/core/entry';
import { useServices } from '@/core/services/ServicesContext';
import { TEXT_LIMITS } from '@/core/text/textLength';

import { EditLoader } from './EditLoader';
import { EntryForm } from './EntryForm';

function EditIstikharaScreen({ kind }: { kind: 'quranIstikhara' | 'nightIstikhara' }): ReactElement {
  const { t } = useTranslation();
  const { journal } = useServices();
  const title = t('journal.istikhara.editTitle');
  return (
    <EditLoader kind={kind} title={title}>
      {({ id, matter, outcome }, storedDraft: IstikharaNotes | null) => (
        <EntryForm
          title={title}
          subtitle={t(`journal.kinds.${kind}`)}
          draftKey={getEditDraftKey(id)}
          initialValues={storedDraft ?? { matter, outcome }}
          savedValues={{ matter, outcome }}
          saveValues={(notes) =>
            journal.saveIstikharaNotes(id, { matter: notes.matter.trim(), outcome: notes.outcome.trim() })
          }
        >
          {(control, draftHint) => (
            <>
              <FormTextField
                control={control}
                name="matter"
                limits={TEXT_LIMITS.matter}
                size="paragraph"
                label={t('journal.istikhara.matter')}
              />
              <FormTextField
                control={control}
                name="outcome"
                limits={TEXT_LIMITS.outcome}
                size="page"
                label={t('journal.istikhara.outcome')}
                placeholder={t('journal.istikhara.outcomePrompt')}
                hint={draftHint}
              />
            </>
          )}
        </EntryForm>
      )}
    </EditLoader>
  );
}

export function EditQuranIstikharaScreen(): ReactElement {
  return <EditIstikharaScreen kind="quranIstikhara" />;
}

export function EditNightIstikharaScreen(): ReactElement {
  return <EditIstikharaScreen kind="nightIstikhara" />;
}
