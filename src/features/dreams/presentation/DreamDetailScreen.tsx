import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useWrite } from '@/components/feedback/useWrite';
import { ListRow } from '@/components/ListRow';
import { useOpenEntry } from '@/components/screen/useOpenEntry';
import { Text } from '@/components/Text';
import type { Dream } from '@/core/entry';
import { useEntry } from '@/core/hooks/useEntry';
import { useLocale } from '@/core/hooks/useSettings';
import type { Locale } from '@/core/locale';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { EntryDetailScreen } from '@/features/journal/presentation/EntryDetailScreen';
import { DICTIONARY_VERSION } from '@/features/symbols/data/dictionary';
import { interpretDream } from '@/features/symbols/data/interpreter';

import { InterpretationView } from './InterpretationView';

function SessionLink({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const query = useEntry('nightIstikhara', sessionId);
  return (
    <Card variant="list">
      <ListRow
        icon="link-outline"
        title={t('dreams.detail.linkedSession')}
        userText={query.status === 'ready' ? query.data?.matter : undefined}
        onPress={() => openEntry('nightIstikhara', sessionId)}
      />
    </Card>
  );
}

function DreamDetail({ dream }: { dream: Dream }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const locale = useLocale();
  const { journal } = useServices();
  const runWrite = useWrite();
  const { id, text, mood, sessionId, interpretation } = dream;
  const hasLocaleChanged = interpretation.locale !== locale;

  function interpretAgain(keywordLocale: Locale): void {
    void runWrite(() => journal.replaceInterpretation(id, interpretDream(text, locale, keywordLocale)));
  }

  return (
    <InterpretationView
      text={text}
      mood={mood}
      interpretation={interpretation}
      onSelectKeywordLocale={interpretAgain}
      onEditText={() => router.navigate(routes.editEntry('dream', id))}
    >
      {sessionId !== null && <SessionLink sessionId={sessionId} />}
      {(hasLocaleChanged || interpretation.dictionaryVersion !== DICTIONARY_VERSION) && (
        <Card variant="emphasis">
          <Text>{t(hasLocaleChanged ? 'dreams.detail.languageChanged' : 'dreams.detail.dictionaryChanged')}</Text>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('dreams.detail.interpretAgain')}
            onPress={() => interpretAgain(interpretation.keywordLocale)}
          />
        </Card>
      )}
    </InterpretationView>
  );
}

export function DreamDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EntryDetailScreen
      kind="dream"
      renderFooter={(dream) => (
        <Button
          icon="image-outline"
          label={t('dreams.createCard')}
          onPress={() => router.navigate(routes.entryCard(dream.id))}
        />
      )}
    >
      {(dream) => <DreamDetail dream={dream} />}
    </EntryDetailScreen>
  );
}
