import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/services/ServicesContext';
import { StorageError } from '@/core/StorageError';

import { useShowToast } from './Toast';

/** Returns a function that shows "Could not save" for the error of a failed write. */
export function useReportWriteError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) => {
    const isFull = error instanceof StorageError && error.code === 'full';
    showToast({
      tone: 'danger',
      message: t('common.saveFailed'),
      detail: t(isFull ? 'common.storageFull' : 'common.retryHint'),
    });
  };
}

type RunWrite = (write: () => Promise<void>, options?: { successMessage?: string }) => Promise<boolean>;

/**
 * Returns a function that runs `write` and resolves to whether it succeeded. A failure shows "Could not save".
 * A call made while another is running is ignored and resolves to false, so a double tap writes once.
 */
export function useWrite(): RunWrite {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const reportWriteError = useReportWriteError();
  const isRunning = useRef(false);

  return async (write, { successMessage } = {}) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    const hasSucceeded = await write().then(
      () => true,
      (error: unknown) => {
        reportWriteError(error);
        return false;
      },
    );
    isRunning.current = false;

    if (hasSucceeded && successMessage) {
      haptics.playSuccess();
      showToast({ tone: 'success', message: successMessage });
    }
    return hasSucceeded;
  };
}
