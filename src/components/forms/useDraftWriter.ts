import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftKey } from '@/core/drafts';
import { useAppStateChange } from '@/core/hooks/useAppStateChange';
import { useServices } from '@/core/services/ServicesContext';

import { useReportWriteError } from '../feedback/useWrite';

/** Counted from the first unstored change, so that continuous typing cannot postpone the write. */
const DRAFT_DELAY_MS = 400;

export interface DraftWriter {
  /** True while the last write of the draft has failed: the typed text is then only on screen. */
  hasDraftFailed: boolean;
  /** Tells the user whether the draft is stored. */
  draftHint: string;
  /** Stores the form's values now. Rejects when the write fails. */
  flushDraft(): Promise<void>;
  /**
   * Runs `save`, which stores the entry and deletes its draft, so that no delayed write brings the draft back. When
   * `save` rejects, the values are stored as a draft again.
   */
  finishDraft(save: () => Promise<void>): Promise<void>;
  /** Deletes the draft. It never rejects: a draft that cannot be deleted only comes back when the form next opens. */
  discardDraft(): Promise<void>;
}

/**
 * Stores the values of `form` under `draftKey` shortly after each change, when the app leaves the foreground and when
 * the screen closes. `toDraft` maps the values to the stored form.
 */
export function useDraftWriter<Values extends FieldValues>(
  draftKey: DraftKey,
  form: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
  toDraft?: (values: Values) => object,
): DraftWriter {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const reportWriteError = useReportWriteError();
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasUnstoredChanges = useRef(false);
  const [hasDraftFailed, setHasDraftFailed] = useState(false);

  function cancelDelayedWrite(): void {
    clearTimeout(timeoutId.current);
    timeoutId.current = undefined;
    hasUnstoredChanges.current = false;
  }

  function flushDraft(): Promise<void> {
    cancelDelayedWrite();
    const values = form.getValues();
    return drafts.saveDraft(draftKey, toDraft ? toDraft(values) : values).then(
      () => setHasDraftFailed(false),
      (error: unknown) => {
        hasUnstoredChanges.current = true;
        setHasDraftFailed(true);
        return Promise.reject(error);
      },
    );
  }

  /** A run of failures is reported once, not on each keystroke. */
  function storeChanges(): void {
    if (hasUnstoredChanges.current) flushDraft().catch((error: unknown) => hasDraftFailed || reportWriteError(error));
  }

  function finishDraft(save: () => Promise<void>): Promise<void> {
    cancelDelayedWrite();
    return save().catch((error: unknown) => {
      hasUnstoredChanges.current = true;
      storeChanges();
      return Promise.reject(error);
    });
  }

  function discardDraft(): Promise<void> {
    cancelDelayedWrite();
    return drafts.deleteDraft(draftKey).catch(() => undefined);
  }

  const storeLatestChanges = useEffectEvent(storeChanges);
  const { subscribe } = form;
  useAppStateChange((isForeground) => isForeground || storeChanges());
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        hasUnstoredChanges.current = true;
        if (timeoutId.current === undefined) timeoutId.current = setTimeout(() => storeLatestChanges(), DRAFT_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      storeLatestChanges();
    };
  }, [subscribe]);

  const draftHint = t(hasDraftFailed ? 'common.draftNotKept' : 'common.draftKept');
  return { hasDraftFailed, draftHint, flushDraft, finishDraft, discardDraft };
}
