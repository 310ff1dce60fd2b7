import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { useLocale } from '@/core/hooks/useSettings';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';
import { joinLabels } from '@/i18n/formatDate';
import { spacing } from '@/theme/layout';
import { transitions } from '@/theme/motion';

import { getPreviousState, NUMBERED_STEPS } from '../domain/flowState';
import { CountStep } from './CountStep';
import { FlowFooter } from './FlowFooter';
import { IntentionStep } from './IntentionStep';
import { OpenPageStep } from './OpenPageStep';
import { ResultView } from './ResultView';
import { TargetLineView } from './TargetLineView';
import { DRAFT_KEY, useIstikharaFlow, type IstikharaFlow, type IstikharaDraft } from './useIstikharaFlow';

function StepContent({ flow }: { flow: IstikharaFlow }): ReactElement {
  const { state } = flow;
  switch (state.step) {
    case 'intention':
      return <IntentionStep control={flow.control} draftWriter={flow.draftWriter} />;
    case 'open':
      return (
        <OpenPageStep
          pageText={flow.pageText}
          onChangePageText={flow.setPageText}
          onSubmitPage={flow.openEnteredPage}
          onOpenRandomPage={flow.openRandomPage}
        />
      );
    case 'count':
      return <CountStep result={state.result} />;
    case 'line':
      return <TargetLineView result={state.result} />;
    case 'result':
      return <ResultView result={state.result} matter={flow.matter} />;
  }
}

function FlowScreen({ storedDraft }: { storedDraft: IstikharaDraft | null }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const flow = useIstikharaFlow(storedDraft);
  const { state } = flow;
  const title = t(`quran.${state.step}.title`);
  const progress =
    state.step === 'result'
      ? undefined
      : { completed: NUMBERED_STEPS.indexOf(state.step) + 1, total: NUMBERED_STEPS.length };
  const pageLabel = 'result' in state ? t('quran.page', { page: state.result.page }) : '';

  // The steps share one route, so the platform announces no change of screen.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      title={title}
      subtitle={
        progress ? joinLabels([t('quran.step', progress), pageLabel], locale) : t('journal.kinds.quranIstikhara')
      }
      progress={progress}
      onBack={state.step === 'intention' ? undefined : () => flow.setState(getPreviousState(state))}
      contentKey={state.step}
      footer={
        <DoubleTapGuard key={state.step}>
          <FlowFooter flow={flow} />
        </DoubleTapGuard>
      }
    >
      <Animated.View entering={transitions.riseIn} style={styles.content}>
        <StepContent flow={flow} />
      </Animated.View>
    </Screen>
  );
}

export function QuranIstikharaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useStoredDraft<IstikharaDraft>(DRAFT_KEY)} title={t('quran.intention.title')}>
      {(storedDraft) => <FlowScreen storedDraft={storedDraft} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
