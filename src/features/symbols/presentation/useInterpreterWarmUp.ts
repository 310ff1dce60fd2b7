import { useEffect } from 'react';

import { useLocale } from '@/core/hooks/useSettings';

import { prepareInterpreter } from '../data/interpreter';

/** Long enough for Home to paint and for the splash screen to fade. */
const WARM_UP_DELAY_MS = 800;

/** Loads the dictionary and builds the current locale's index after start-up, so that "Interpret" does not wait for it. */
export function useInterpreterWarmUp(): void {
  const locale = useLocale();
  useEffect(() => {
    const timeoutId = setTimeout(() => prepareInterpreter(locale), WARM_UP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [locale]);
}
