import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/Button';
import { useWrite } from '@/components/feedback/useWrite';
import { QueryScreen, RecordScreen } from '@/components/screen/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { useCloseScreens } from '@/components/screen/useCloseScreens';
import { useGoBack } from '@/components/screen/useGoBack';
import type { DraftKey, DreamDraft } from '@/core/drafts';
import type { Dream } from '@/core/entry';
import { useEntry } from '@/core/hooks/useEntry';
import { useLocale } from '@/core/hooks/useSettings';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { interpretDream } from '@/features/symbols/data/interpreter';
import { formatDate, joinLabels } from '@/i18n/formatDate';

import { toDreamInput } from '../domain/dreamInput';
import { InterpretationView } from './InterpretationView';

/** Dream Input and Dream Result. */
const FLOW_SCREEN_COUNT = 2;

interface DreamResultProps {
  draftKey: DraftKey;
  draft: DreamDraft;
}

function DreamResult({ draftKey, draft, savedDream }: DreamResultProps & { savedDream: Dream | null }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const closeFlow = useCloseScreens(FLOW_SCREEN_COUNT);
  const locale = useLocale();
  const { journal } = useServices();
  const runWrite = useWrite();
  const [isSaved, setIsSaved] = useState(false);
  // An edit keeps the keywords that the dream was read with, whatever the interface language is now.
  const [keywordLocale, setKeywordLocale] = useState(savedDream?.interpretation.keywordLocale ?? locale);
  const dream = useMemo(
    () => toDreamInput(draft, (text) => interpretDream(text, locale, keywordLocale)),
    [draft, locale, keywordLocale],
  );
  const { text, entryDate, mood, interpretation } = dream;

  async function saveDream(): Promise<void> {
    if (!(await runWrite(() => journal.saveDream(dream), { successMessage: t('common.saved') }))) return;
    setIsSaved(true);
    closeFlow();
    // An edit returns to the detail screen that it came from.
    if (!savedDream) router.push(routes.entry('dream', dream.id));
  }

  return (
    <Screen
      title={t('dreams.result.title')}
      subtitle={joinLabels([formatDate(entryDate, 'dayMonth', locale), mood ? t(`common.moods.${mood}`) : ''], locale)}
      actions={[{ icon: 'pencil', label: t('dreams.result.editText'), onPress: goBack }]}
      footer={
        <ButtonRow
          buttons={[
            {
              variant: 'secondary',
              icon: 'image-outline',
              label: t('dreams.createCard'),
              onPress: () => router.navigate(routes.draftCard(draftKey, keywordLocale)),
            },
            { icon: 'bookmark', label: t('common.save'), disabled: isSaved, onPress: saveDream },
          ]}
        />
      }
    >
      <InterpretationView
        text={text}
        mood={mood}
        interpretation={interpretation}
        onSelectKeywordLocale={setKeywordLocale}
        onEditText={goBack}
      />
    </Screen>
  );
}

function SavedDreamLoader(props: DreamResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEntry('dream', props.draft.entryId)} title={t('dreams.result.title')}>
      {(savedDream) => <DreamResult {...props} savedDream={savedDream} />}
    </QueryScreen>
  );
}

export function DreamResultScreen(): ReactElement {
  const { t } = useTranslation();
  const { draftKey } = useLocalSearchParams<{ draftKey: DraftKey }>();
  return (
    <RecordScreen query={useStoredDraft<DreamDraft>(draftKey)} title={t('dreams.result.title')}>
      {(draft) => <SavedDreamLoader draftKey={draftKey} draft={draft} />}
    </RecordScreen>
  );
}
