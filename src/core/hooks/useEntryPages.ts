import { useCallback, useRef, useState } from 'react';

import type { JournalEntry } from '../entry';
import type { EntryQuery } from '../services/repositories';
import { useServices, type Services } from '../services/ServicesContext';
import { useQuery, type QueryState } from './useQuery';

const PAGE_SIZE = 40;

export type EntryFilter = Omit<EntryQuery, 'limit' | 'afterEntryId'>;

interface EntryPages {
  /** The filter that produced `entries`. It lags the requested filter while a query runs. */
  filter: EntryFilter;
  entries: JournalEntry[];
  hasNextPage: boolean;
}

/**
 * Reads the journal a page at a time. After a commit it rereads all that was loaded, so the scroll position holds.
 * `filter` must be memoized.
 */
export function useEntryPages(filter: EntryFilter): { query: QueryState<EntryPages>; loadNextPage(): Promise<void> } {
  const { journal } = useServices();
  const loadedRange = useRef({ filter, entryCount: PAGE_SIZE });
  const [extension, setExtension] = useState<{ base: EntryPages; pages: EntryPages }>();

  const loadRange = useCallback(
    async (services: Services): Promise<EntryPages> => {
      const limit = loadedRange.current.filter === filter ? loadedRange.current.entryCount : PAGE_SIZE;
      const entries = await services.journal.listEntries({ ...filter, limit });
      return { filter, entries, hasNextPage: entries.length === limit };
    },
    [filter],
  );
  const baseQuery = useQuery(loadRange);
  if (baseQuery.status !== 'ready') return { query: baseQuery, loadNextPage: () => Promise.resolve() };

  const base = baseQuery.data;
  const pages = extension?.base === base ? extension.pages : base;

  async function loadNextPage(): Promise<void> {
    if (!pages.hasNextPage) return;
    const afterEntryId = pages.entries.at(-1)?.id;
    const nextEntries = await journal.listEntries({ ...pages.filter, limit: PAGE_SIZE, afterEntryId });
    const entries = [...pages.entries, ...nextEntries];
    loadedRange.current = { filter: pages.filter, entryCount: pages.entries.length + PAGE_SIZE };
    setExtension({ base, pages: { filter: pages.filter, entries, hasNextPage: nextEntries.length === PAGE_SIZE } });
  }

  return { query: { status: 'ready', data: pages }, loadNextPage };
}
