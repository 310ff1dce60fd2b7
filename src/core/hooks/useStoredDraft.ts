import { useEffect, useState } from 'react';

import type { DraftKey } from '../drafts';
import { useServices } from '../services/ServicesContext';
import type { QueryState } from './useQuery';

/**
 * Reads the draft once. Unlike `useQuery` it ignores later commits: the save that clears the draft must not empty the
 * screen that is still showing it.
 */
export function useStoredDraft<Draft>(key: DraftKey): QueryState<Draft | null> {
  const { drafts } = useServices();
  const [state, setState] = useState<QueryState<Draft | null>>({ status: 'loading' });

  useEffect(() => {
    function loadDraft(): void {
      drafts.findDraft<Draft>(key).then(
        (data) => setState({ status: 'ready', data }),
        (error: unknown) => setState({ status: 'error', error, retry: loadDraft }),
      );
    }
    loadDraft();
  }, [drafts, key]);

  return state;
}
