import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { DraftKey } from '@/core/drafts';
import { useAppStateChange } from '@/core/hooks/useAppStateChange';
import { useServices } from '@/core/services/ServicesContext';

import { useReportWriteError } from '../feedback/useWrite';

/** Counted from the first unstored change, so that continuous typing cannot postpone the write. */
const DRAFT_DELAY_MS = 400;

export interface DraftWriter {
  /** Stores the form's values now. Rejects when the write fails. */
  flushDraft(): Promise<void>;
  /**
   * Runs `write`, which saves or discards the entry and deletes its draft, so that no delayed write brings the draft
   * back. When `write` rejects, the values are stored as a draft again.
   */
  finishDraft(write: () => Promise<void>): Promise<void>;
}

/**
 * Stores the values of `form` under `draftKey` shortly after each change, when the app leaves the foreground and when
 * the screen closes. `toDraft` maps the values to the stored form.
 */
export function useDraftWriter<Values extends FieldValues>(
  draftKey: DraftKey,
  form: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
  toDraft: (values: Values) => object = (values) => values,
): DraftWriter {
  const { drafts } = useServices();
  const reportWriteError = useReportWriteError();
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasUnstoredChanges = useRef(false);
  const hasReportedFailure = useRef(false);

  function cancelDelayedWrite(): void {
    clearTimeout(timeoutId.current);
    timeoutId.current = undefined;
    hasUnstoredChanges.current = false;
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    cancelDelayedWrite();
    try {
      await write();
    } catch (error) {
      hasUnstoredChanges.current = true;
      throw error;
    }
  }

  function flushDraft(): Promise<void> {
    return runWrite(() => drafts.saveDraft(draftKey, toDraft(form.getValues())));
  }

  /** A run of failures is reported once, not on each keystroke. */
  function storeChanges(): void {
    if (!hasUnstoredChanges.current) return;
    flushDraft().then(
      () => (hasReportedFailure.current = false),
      (error: unknown) => {
        if (!hasReportedFailure.current) reportWriteError(error);
        hasReportedFailure.current = true;
      },
    );
  }

  async function finishDraft(write: () => Promise<void>): Promise<void> {
    try {
      await runWrite(write);
    } catch (error) {
      storeChanges();
      throw error;
    }
  }

  const storeLatestChanges = useEffectEvent(storeChanges);
  const { subscribe } = form;
  useAppStateChange((isForeground) => isForeground || storeChanges());
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        hasUnstoredChanges.current = true;
        timeoutId.current ??= setTimeout(() => storeLatestChanges(), DRAFT_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      storeLatestChanges();
    };
  }, [subscribe]);

  return { flushDraft, finishDraft };
}
