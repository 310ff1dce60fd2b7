import { useEffect, useState } from 'react';

import { useServices, type Services } from '../services/ServicesContext';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'error'; error: unknown; retry(): void } | { status: 'ready'; data: Data };

/**
 * Runs `load` on mount, when it changes and after each commit. The previous result stays until the next one arrives,
 * and also when a rerun fails, since an error screen would unmount a form that is being typed in.
 * `load` must be a module-level function or come from `useCallback`.
 */
export function useQuery<Data>(load: (services: Services) => Promise<Data>): QueryState<Data> {
  const services = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useEffect(() => {
    let latestRunId = 0;
    let hasLoaded = false;

    function runQuery(): void {
      latestRunId += 1;
      const runId = latestRunId;
      load(services).then(
        (data) => {
          if (runId !== latestRunId) return;
          hasLoaded = true;
          setState({ status: 'ready', data });
        },
        (error: unknown) => {
          if (runId === latestRunId && !hasLoaded) setState({ status: 'error', error, retry: runQuery });
        },
      );
    }

    runQuery();
    const unsubscribe = services.dataStore.subscribe(runQuery);
    return () => {
      latestRunId += 1;
      unsubscribe();
    };
  }, [load, services]);

  return state;
}
