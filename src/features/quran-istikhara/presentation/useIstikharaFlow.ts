import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/components/feedback/useWrite';
import { useDraftWriter, type DraftWriter } from '@/components/forms/useDraftWriter';
import { toLocalDate, type LocalDate } from '@/core/dates';
import { getNewDraftKey } from '@/core/drafts';
import type { QuranIstikharaResult } from '@/core/entry';
import { useToday } from '@/core/hooks/useNow';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { findLengthError, TEXT_LIMITS } from '@/core/text/textLength';
import { formatNumber } from '@/i18n/formatNumber';

import { getIstikharaResult } from '../data/istikhara';
import { getPreviousState, type FlowState } from '../domain/flowState';
import { drawPageNumber, parsePageNumber } from '../domain/pageNumber';

export const DRAFT_KEY = getNewDraftKey('quranIstikhara');

/** The navigation actions of the Android back button and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export interface IstikharaDraft {
  matter: string;
  /** Kept from step 3 on, because a random draw cannot be repeated. It is restored only on the same day. */
  opening: { page: number; date: LocalDate } | null;
}

export interface IstikharaFlow {
  state: FlowState;
  setState(state: FlowState): void;
  control: Control<IstikharaDraft>;
  /** Trimmed. */
  matter: string;
  isMatterValid: boolean;
  draftWriter: DraftWriter;
  pageText: string;
  setPageText(text: string): void;
  isPageValid: boolean;
  openEnteredPage(): void;
  openRandomPage(): void;
  /** Replaces the flow with the saved entry. */
  saveResult(result: QuranIstikharaResult): Promise<void>;
  /** Deletes the draft and returns to Home. */
  discardResult(): Promise<void>;
}

export function useIstikharaFlow(storedDraft: IstikharaDraft | null): IstikharaFlow {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const locale = useLocale();
  const { clock, haptics, journal, random } = useServices();
  const runWrite = useWrite();
  const form = useForm<IstikharaDraft>({
    mode: 'onChange',
    defaultValues: storedDraft ?? { matter: '', opening: null },
  });
  const draftWriter = useDraftWriter(DRAFT_KEY, form);
  const matter = useWatch({ control: form.control, name: 'matter' }).trim();
  const [entryId] = useState(() => random.createUuid());
  const today = useToday();
  const restoredPage = storedDraft?.opening?.date === today ? storedDraft.opening.page : undefined;
  const [state, setFlowState] = useState<FlowState>(() =>
    restoredPage ? { step: 'count', result: getIstikharaResult(restoredPage) } : { step: 'intention' },
  );
  const [pageText, setPageText] = useState(restoredPage ? formatNumber(restoredPage, locale) : '');
  const enteredPage = parsePageNumber(pageText);

  function setState(nextState: FlowState): void {
    form.setValue('opening', 'result' in nextState ? { page: nextState.result.openedPage, date: today } : null);
    setFlowState(nextState);
  }

  usePreventRemove(state.step !== 'intention', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setState(getPreviousState(state));
    else navigation.dispatch(action);
  });

  function openPage(pageNumber: number): void {
    haptics.playSelection();
    setState({ step: 'count', result: getIstikharaResult(pageNumber) });
  }

  function openEnteredPage(): void {
    if (enteredPage !== undefined) openPage(enteredPage);
  }

  function openRandomPage(): void {
    const pageNumber = drawPageNumber(() => random.getUint32());
    // The field keeps the drawn page, so that going back does not lose it.
    setPageText(formatNumber(pageNumber, locale));
    openPage(pageNumber);
  }

  async function saveResult(result: QuranIstikharaResult): Promise<void> {
    const istikhara = { id: entryId, entryDate: toLocalDate(clock.getNow()), matter, result };
    const hasSucceeded = await runWrite(() => draftWriter.finishDraft(() => journal.saveQuranIstikhara(istikhara)), {
      successMessage: t('common.saved'),
    });
    if (hasSucceeded) router.replace(routes.entry('quranIstikhara', entryId));
  }

  async function discardResult(): Promise<void> {
    await draftWriter.discardDraft();
    router.dismissTo(routes.home);
  }

  return {
    state,
    setState,
    control: form.control,
    matter,
    isMatterValid: findLengthError(matter, TEXT_LIMITS.matter) === undefined,
    draftWriter,
    pageText,
    setPageText,
    isPageValid: enteredPage !== undefined,
    openEnteredPage,
    openRandomPage,
    saveResult,
    discardResult,
  };
}
