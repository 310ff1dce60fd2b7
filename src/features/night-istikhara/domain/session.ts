import dayjs from 'dayjs';

import type { NightIstikhara, NightStep } from '@/core/entry';

export const NIGHT_STEPS: NightStep[] = ['ablution', 'prayer', 'supplication', 'intention'];

const MAX_OPEN_HOURS = 48;

export function isSessionOverdue(
  { state, createdAt }: Pick<NightIstikhara, 'state' | 'createdAt'>,
  now: Date,
): boolean {
  return state === 'open' && dayjs(createdAt).add(MAX_OPEN_HOURS, 'hour').isBefore(now);
}

/** Returns `completedSteps` with `step` added or removed, in the order of `NIGHT_STEPS`. */
export function toggleStep(completedSteps: NightStep[], step: NightStep): NightStep[] {
  return NIGHT_STEPS.filter((candidate) => completedSteps.includes(candidate) !== (candidate === step));
}

export function findNextStep(completedSteps: NightStep[]): NightStep | undefined {
  return NIGHT_STEPS.find((step) => !completedSteps.includes(step));
}
