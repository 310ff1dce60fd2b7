import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/screen/QueryScreen';
import { getNewDraftKey, type DreamDraft } from '@/core/drafts';
import { useOpenSession } from '@/core/hooks/useOpenSession';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';

import { DreamForm } from './DreamForm';

const DRAFT_KEY = getNewDraftKey('dream');

export function NewDreamScreen(): ReactElement {
  const { t } = useTranslation();
  const { link } = useLocalSearchParams<{ link?: string }>();
  const draftQuery = useStoredDraft<DreamDraft>(DRAFT_KEY);
  const sessionQuery = useOpenSession();
  const [resetCount, setResetCount] = useState(0);
  const title = t('dreams.input.title');

  return (
    <QueryScreen query={draftQuery} title={title}>
      {(storedDraft) => (
        <QueryScreen query={sessionQuery} title={title}>
          {(openSession) => (
            <DreamForm
              key={resetCount}
              title={title}
              draftKey={DRAFT_KEY}
              storedDraft={resetCount > 0 ? null : storedDraft}
              openSession={openSession}
              isLinkedByDefault={link === 'session'}
              onStartNew={() => setResetCount(resetCount + 1)}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
