import { useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { useDraftWriter, type DraftWriter } from '@/components/forms/useDraftWriter';
import type { LocalDate } from '@/core/dates';
import type { DraftKey, DreamDraft } from '@/core/drafts';
import type { Dream, Mood, NightIstikhara } from '@/core/entry';
import { useToday } from '@/core/hooks/useNow';
import { useServices } from '@/core/services/ServicesContext';

interface DreamFormValues {
  text: string;
  mood: Mood | null;
  /** The date that the user picked, or that the saved dream has. */
  chosenDate: LocalDate | null;
  /** The date shown when the text was begun. It keeps the dream's date from moving at midnight. */
  startDate: LocalDate | null;
  /** `null` until the user sets the switch. */
  isLinked: boolean | null;
}

export interface DreamFormOptions {
  draftKey: DraftKey;
  storedDraft: DreamDraft | null;
  savedDream?: Dream;
  /** The open night istikhara to which a new dream can be linked. */
  openSession?: NightIstikhara | null;
  isLinkedByDefault?: boolean;
}

interface DreamForm {
  draftWriter: DraftWriter;
  form: UseFormReturn<DreamFormValues>;
  /** The dream as the form shows it. */
  draft: DreamDraft;
  today: LocalDate;
  isValid: boolean;
  /** True when the text was restored, or has been on screen since an earlier day. */
  hasEarlierText: boolean;
  updateStartDate(text: string): void;
}

function getInitialValues({ storedDraft, savedDream, openSession }: DreamFormOptions): DreamFormValues {
  // A draft with no text holds nothing worth restoring, and its date is stale.
  const source = storedDraft?.text.trim() ? storedDraft : savedDream;
  return {
    text: source?.text ?? '',
    mood: source?.mood ?? null,
    chosenDate: savedDream ? (source?.entryDate ?? null) : null,
    startDate: source?.entryDate ?? null,
    isLinked: source?.sessionId && source.sessionId === openSession?.id ? true : null,
  };
}

export function useDreamForm(options: DreamFormOptions): DreamForm {
  const { draftKey, savedDream, openSession, isLinkedByDefault = false } = options;
  const { random } = useServices();
  const today = useToday();
  const [entryId] = useState(() => savedDream?.id ?? random.createUuid());
  const form = useForm<DreamFormValues>({ mode: 'onChange', defaultValues: getInitialValues(options) });
  const { control } = form;
  const { isValid } = useFormState({ control });

  function toDraft({ text, mood, chosenDate, startDate, isLinked }: DreamFormValues): DreamDraft {
    // A dream begun before the session is not its dream, however the form was reached.
    const predatesSession = !!startDate && !!openSession && startDate < openSession.entryDate;
    const sessionId = (isLinked ?? (isLinkedByDefault && !predatesSession)) ? (openSession?.id ?? null) : null;
    return { entryId, text, mood, entryDate: chosenDate ?? startDate ?? today, sessionId };
  }

  function updateStartDate(text: string): void {
    form.setValue('startDate', text.trim() === '' ? null : (form.getValues('startDate') ?? today));
  }

  const values = useWatch({ control, compute: (currentValues: DreamFormValues) => currentValues });
  const hasEarlierText = !!values.startDate && (values.startDate < today || !!options.storedDraft?.text.trim());
  const draftWriter = useDraftWriter(draftKey, form, toDraft);
  return { draftWriter, form, draft: toDraft(values), today, isValid, hasEarlierText, updateStartDate };
}
