import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import type { NightStep } from '@/core/entry';
import { useServices } from '@/core/services/ServicesContext';

import { findNextStep, NIGHT_STEPS, toggleStep } from '../domain/session';
import { StepCard } from './StepCard';
import { Supplication } from './Supplication';

interface GuideScreenProps {
  matter: string;
  completedSteps: NightStep[];
  onChangeSteps(completedSteps: NightStep[]): void;
  footer: ReactNode;
  /** Shown above the steps. */
  children: ReactNode;
}

/** The four steps, before and during a session. Marking a step done opens the next one. */
export function GuideScreen({
  matter,
  completedSteps,
  onChangeSteps,
  footer,
  children,
}: GuideScreenProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [expandedStep, setExpandedStep] = useState(findNextStep(completedSteps));
  const progress = { completed: completedSteps.length, total: NIGHT_STEPS.length };

  function toggleCompleted(step: NightStep): void {
    const nextCompletedSteps = toggleStep(completedSteps, step);
    haptics.playSelection();
    setExpandedStep(findNextStep(nextCompletedSteps));
    onChangeSteps(nextCompletedSteps);
  }

  return (
    <Screen title={t('night.title')} subtitle={t('night.progress', progress)} progress={progress} footer={footer}>
      {children}
      {NIGHT_STEPS.map((step, index) => (
        <StepCard
          key={step}
          step={step}
          stepNumber={index + 1}
          isCompleted={completedSteps.includes(step)}
          isExpanded={step === expandedStep}
          onToggleCompleted={() => toggleCompleted(step)}
          onToggleExpanded={() => setExpandedStep(step === expandedStep ? undefined : step)}
        >
          {step === 'supplication' && <Supplication matter={matter} />}
        </StepCard>
      ))}
      <Notice text={t('night.supplicationAlone')} />
    </Screen>
  );
}
