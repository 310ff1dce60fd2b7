import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { useWrite } from '@/components/feedback/useWrite';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDraftWriter } from '@/components/forms/useDraftWriter';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { toLocalDate } from '@/core/dates';
import { getNewDraftKey } from '@/core/drafts';
import type { NightIstikhara } from '@/core/entry';
import { useOpenSession } from '@/core/hooks/useOpenSession';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';
import { useServices } from '@/core/services/ServicesContext';
import { TEXT_LIMITS } from '@/core/text/textLength';

import { GuideScreen } from './GuideScreen';
import { SessionCard, WakeUpButton } from './SessionCard';

type SessionDraft = Pick<NightIstikhara, 'matter' | 'completedSteps'>;

const DRAFT_KEY = getNewDraftKey('nightIstikhara');

function NewSessionForm({ initialValues }: { initialValues: SessionDraft }): ReactElement {
  const { t } = useTranslation();
  const { journal, clock, random } = useServices();
  const runWrite = useWrite();
  const form = useForm<SessionDraft>({ mode: 'onChange', defaultValues: initialValues });
  const { control } = form;
  const { isValid } = useFormState({ control });
  const [typedMatter, completedSteps] = useWatch({ control, name: ['matter', 'completedSteps'] });
  const { hasDraftFailed, draftHint, finishDraft, discardDraft } = useDraftWriter(DRAFT_KEY, form);
  const matter = typedMatter.trim();

  function startSession(): void {
    const session = { id: random.createUuid(), entryDate: toLocalDate(clock.getNow()), matter, completedSteps };
    void runWrite(() => finishDraft(() => journal.startSession(session)), { successMessage: t('night.started') });
  }

  return (
    <GuideScreen
      matter={matter}
      completedSteps={completedSteps}
      onChangeSteps={(steps) => form.setValue('completedSteps', steps)}
      footer={<Button icon="moon" label={t('night.start')} disabled={!isValid} onPress={startSession} />}
    >
      <FormTextField
        control={control}
        name="matter"
        limits={TEXT_LIMITS.matter}
        size="paragraph"
        label={t('journal.istikhara.matter')}
        placeholder={t('night.matterPlaceholder')}
        hint={draftHint}
      />
      <DiscardGuard hasChanges={hasDraftFailed} discardChanges={discardDraft} />
    </GuideScreen>
  );
}

function NewSessionGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useStoredDraft<SessionDraft>(DRAFT_KEY)} title={t('night.title')}>
      {(draft) => <NewSessionForm initialValues={draft ?? { matter: '', completedSteps: [] }} />}
    </QueryScreen>
  );
}

function OpenSessionGuide({ session }: { session: NightIstikhara }): ReactElement {
  const { journal } = useServices();
  const runWrite = useWrite();
  return (
    <GuideScreen
      matter={session.matter}
      completedSteps={session.completedSteps}
      onChangeSteps={(steps) => runWrite(() => journal.setCompletedSteps(session.id, steps))}
      footer={
        <DoubleTapGuard>
          <WakeUpButton />
        </DoubleTapGuard>
      }
    >
      <SessionCard session={session} hasWakeUpButton={false} />
    </GuideScreen>
  );
}

export function NightIstikharaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useOpenSession()} title={t('night.title')}>
      {(session) => (session ? <OpenSessionGuide session={session} /> : <NewSessionGuide />)}
    </QueryScreen>
  );
}
