import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useFormState, useWatch, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useWrite } from '@/components/feedback/useWrite';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { useDraftWriter } from '@/components/forms/useDraftWriter';
import { Screen } from '@/components/screen/Screen';
import { useCloseScreens } from '@/components/screen/useCloseScreens';
import type { DraftKey } from '@/core/drafts';

interface EntryFormProps<Values extends FieldValues> {
  title: string;
  subtitle: string;
  draftKey: DraftKey;
  initialValues: Values;
  /** The entry's saved values, for an edit. Leaving with other values asks first; a new entry just keeps its draft. */
  savedValues?: Values;
  /** Must clear the draft in its transaction. */
  saveValues(values: Values): Promise<void>;
  /** Adds to the draft what the fields do not hold. */
  toDraft?(values: Values): object;
  children(control: Control<Values>, draftHint: string): ReactNode;
}

/** A screen of text fields with a stored draft and a Save button. It closes after saving. */
export function EntryForm<Values extends FieldValues>({
  title,
  subtitle,
  draftKey,
  initialValues,
  savedValues,
  saveValues,
  toDraft,
  children,
}: EntryFormProps<Values>): ReactElement {
  const { t } = useTranslation();

  const runWrite = useWrite();
  const form = useForm<Values>({ mode: 'onChange', defaultValues: initialValues as DefaultValues<Values> });
  const { control } = form;
  const { isValid } = useFormState({ control });
  const values = useWatch({ control });
  const { hasDraftFailed, draftHint, finishDraft, discardDraft } = useDraftWriter(draftKey, form, toDraft);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = Object.entries(savedValues ?? {}).some(([name, savedValue]) => values[name] !== savedValue);

  // The screen closes in an effect, after the guard has seen that nothing is unsaved.
  const closeScreen = useEffectEvent(useCloseScreens());
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  async function saveForm(): Promise<void> {
    const hasSucceeded = await runWrite(() => finishDraft(() => saveValues(form.getValues())), {
      successMessage: t('common.saved'),
    });
    if (hasSucceeded) setIsSaved(true);
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Button icon="bookmark" label={t('common.save')} disabled={!isValid || isSaved} onPress={saveForm} />}
    >
      {children(control, draftHint)}
      <DiscardGuard hasChanges={(hasChanges || hasDraftFailed) && !isSaved} discardChanges={discardDraft} />
    </Screen>
  );
}
