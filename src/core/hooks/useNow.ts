import { useEffect, useState } from 'react';

import { toLocalDate, type LocalDate } from '../dates';
import { useServices } from '../services/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed each minute and on return to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useAppStateChange((isForeground) => isForeground && setNow(clock.getNow()));
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getNow()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  return now;
}

export function useToday(): LocalDate {
  return toLocalDate(useNow());
}
