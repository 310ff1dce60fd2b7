import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useWrite } from '@/components/feedback/useWrite';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { SwitchRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { Screen } from '@/components/screen/Screen';
import type { DreamDraft } from '@/core/drafts';
import type { Dream } from '@/core/entry';
import { routes } from '@/core/routes';
import { TEXT_LIMITS } from '@/core/text/textLength';
import { spacing } from '@/theme/layout';

import { DreamDateField } from './DreamDateField';
import { MoodPicker } from './MoodPicker';
import { RestoredDraftCard } from './RestoredDraftCard';
import { useDreamForm, type DreamFormOptions } from './useDreamForm';

interface DreamFormProps extends DreamFormOptions {
  title: string;

  /** Replaces an unsaved dream with an empty form. An edit has none. */
  onStartNew?(): void;
}

function hasChanges(draft: DreamDraft, dream: Dream): boolean {
  return draft.text.trim() !== dream.text || draft.mood !== dream.mood || draft.entryDate !== dream.entryDate;
}

export function DreamForm({ title, onStartNew, ...options }: DreamFormProps): ReactElement {
  const { draftKey, savedDream, openSession } = options;
  const { t } = useTranslation();
  const router = useRouter();

  const runWrite = useWrite();
  const { form, draft, today, isValid, hasEarlierText, updateStartDate, draftWriter } = useDreamForm(options);

  async function showResult(): Promise<void> {
    Keyboard.dismiss();
    if (await runWrite(draftWriter.flushDraft)) router.navigate(routes.dreamResult(draftKey));
  }

  return (
    <Screen
      title={title}
      subtitle={t('dreams.input.subtitle')}
      footer={<Button icon="sparkles" label={t('dreams.input.interpret')} disabled={!isValid} onPress={showResult} />}
    >
      {onStartNew && hasEarlierText ? (
        <RestoredDraftCard {...draftWriter} draft={draft} isValid={isValid} onStartNew={onStartNew} />
      ) : null}
      <FormTextField
        control={form.control}
        name="text"
        limits={TEXT_LIMITS.dream}
        size="page"
        label={t('dreams.input.title')}
        isLabelHidden
        placeholder={t('dreams.input.placeholder')}
        hint={draftWriter.draftHint}
        onChangeText={updateStartDate}
      />
      {openSession && (
        <Card variant="list">
          <SwitchRow
            icon="link-outline"
            title={t('dreams.input.linkToSession')}
            userText={openSession.matter}
            isOn={draft.sessionId !== null}
            onChange={(isLinked) => form.setValue('isLinked', isLinked)}
          />
        </Card>
      )}
      <Overline style={styles.sectionTitle}>{t('dreams.input.mood')}</Overline>
      <MoodPicker value={draft.mood} onChange={(mood) => form.setValue('mood', mood)} />
      <Overline style={styles.sectionTitle}>{t('dreams.input.date')}</Overline>
      <DreamDateField value={draft.entryDate} today={today} onChange={(date) => form.setValue('chosenDate', date)} />
      <DiscardGuard
        hasChanges={savedDream ? hasChanges(draft, savedDream) : draftWriter.hasDraftFailed}
        discardChanges={draftWriter.discardDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionTitle: { marginTop: spacing.sm } });
