import type { ReactElement } from 'react';

import type { QueryState } from '@/core/hooks/useQuery';

import { QueryFallback } from '../feedback/QueryFallback';
import { NotFoundScreen } from './NotFoundScreen';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** Shown while the query loads and when it fails. */
  title: string;
  children(data: Data): ReactElement;
}

/** Renders the screen that `children` returns once `query` has its data. */
export function QueryScreen<Data>({ query, title, children }: QueryScreenProps<Data>): ReactElement {
  if (query.status === 'ready') return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

/** A `QueryScreen` that shows the not-found state for `null`. */
export function RecordScreen<Data>({
  children,
  ...props
}: Omit<QueryScreenProps<Data | null>, 'children'> & Pick<QueryScreenProps<Data>, 'children'>): ReactElement {
  return <QueryScreen {...props}>{(data) => (data === null ? <NotFoundScreen /> : children(data))}</QueryScreen>;
}
