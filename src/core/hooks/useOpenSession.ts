import type { NightIstikhara } from '../entry';
import type { Services } from '../services/ServicesContext';
import { useQuery, type QueryState } from './useQuery';

function loadOpenSession({ journal }: Services): Promise<NightIstikhara | null> {
  return journal.findOpenSession();
}

export function useOpenSession(): QueryState<NightIstikhara | null> {
  return useQuery(loadOpenSession);
}
