import type { QuranIstikharaResult } from '@/core/entry';

/** The steps that the progress bar counts. The result follows them. */
export const NUMBERED_STEPS = ['intention', 'open', 'count', 'line'] as const;

export type FlowState =
  { step: 'intention' } | { step: 'open' } | { step: 'count' | 'line' | 'result'; result: QuranIstikharaResult };

export function getPreviousState(state: FlowState): FlowState {
  switch (state.step) {
    case 'result':
      return { ...state, step: 'line' };
    case 'line':
      return { ...state, step: 'count' };
    case 'count':
      return { step: 'open' };
    default:
      return { step: 'intention' };
  }
}
