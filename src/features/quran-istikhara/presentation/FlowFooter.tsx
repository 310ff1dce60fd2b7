import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonProps } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import type { QuranIstikharaResult } from '@/core/entry';

import type { IstikharaFlow } from './useIstikharaFlow';

function NextButton(props: ButtonProps): ReactElement {
  return <Button icon="arrow-forward" iconPosition="end" {...props} />;
}

function ResultActions({ flow, result }: { flow: IstikharaFlow; result: QuranIstikharaResult }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardResult(): void {
    setIsConfirming(false);
    void flow.discardResult();
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            label: t('common.done'),
            // Typed text is not discarded without a question.
            onPress: flow.matter === '' ? discardResult : () => setIsConfirming(true),
          },
          { icon: 'bookmark', label: t('quran.result.save'), onPress: () => flow.saveResult(result) },
        ]}
      />
      {isConfirming && (
        <Dialog
          title={t('quran.result.discard.title')}
          message={t('quran.result.discard.message')}
          confirmButton={{ variant: 'danger', label: t('quran.result.discard.confirm'), onPress: discardResult }}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function FlowFooter({ flow }: { flow: IstikharaFlow }): ReactElement {
  const { t } = useTranslation();
  const { state, setState } = flow;
  switch (state.step) {
    case 'intention':
      return (
        <NextButton
          label={t('quran.intention.next')}
          disabled={!flow.isMatterValid}
          onPress={() => setState({ step: 'open' })}
        />
      );
    case 'open':
      return <NextButton label={t('quran.open.next')} disabled={!flow.isPageValid} onPress={flow.openEnteredPage} />;
    case 'count':
      return <NextButton label={t('quran.count.next')} onPress={() => setState({ ...state, step: 'line' })} />;
    case 'line':
      return <NextButton label={t('quran.line.next')} onPress={() => setState({ ...state, step: 'result' })} />;
    case 'result':
      return <ResultActions flow={flow} result={state.result} />;
  }
}
