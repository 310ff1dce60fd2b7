import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/screen/QueryScreen';
import type { DraftKey, DreamDraft } from '@/core/drafts';
import { useQuery } from '@/core/hooks/useQuery';
import { useLocale } from '@/core/hooks/useSettings';
import { resolveLocale } from '@/core/locale';
import type { Services } from '@/core/services/ServicesContext';
import { interpretDream } from '@/features/symbols/data/interpreter';

import { CardComposer } from './CardComposer';
import type { CardDream } from './DreamCard';

/** Opens on a saved dream (`entryId`) or on an unsaved result (`draftKey` and `keywordLocale`). */
export function CardComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    entryId = '',
    draftKey,
    keywordLocale = locale,
  } = useLocalSearchParams<{ entryId?: string; draftKey?: DraftKey; keywordLocale?: string }>();

  const loadDream = useCallback(
    async ({ journal, drafts }: Services): Promise<CardDream | null> => {
      if (!draftKey) {
        const entry = await journal.findEntry(entryId);
        return entry?.kind === 'dream' ? entry : null;
      }
      const draft = await drafts.findDraft<DreamDraft>(draftKey);
      return (
        draft && { ...draft, interpretation: interpretDream(draft.text.trim(), locale, resolveLocale(keywordLocale)) }
      );
    },
    [entryId, draftKey, locale, keywordLocale],
  );

  return (
    <RecordScreen query={useQuery(loadDream)} title={t('cards.title')}>
      {(dream) => <CardComposer dream={dream} />}
    </RecordScreen>
  );
}
