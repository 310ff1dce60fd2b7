import { useEffect, useState } from 'react';

import { useServices, type Services } from '../services/ServicesContext';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'error'; error: unknown; retry(): void } | { status: 'ready'; data: Data };

/**
 * Runs `load` on mount, when it changes and after each commit. The previous result stays until the next one arrives.
 * `load` must be a module-level function or come from `useCallback`.
 */
export function useQuery<Data>(load: (services: Services) => Promise<Data>): QueryState<Data> {
  const services = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useEffect(() => {
    let latestRunId = 0;

    function runQuery(): void {
      latestRunId += 1;
      const runId = latestRunId;
      load(services).then(
        (data) => runId === latestRunId && setState({ status: 'ready', data }),
        (error: unknown) => runId === latestRunId && setState({ status: 'error', error, retry: runQuery }),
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
