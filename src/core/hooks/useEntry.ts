import { useCallback } from 'react';

import type { EntryKind, EntryOfKind, JournalEntry } from '../entry';
import type { Services } from '../services/ServicesContext';
import { useQuery, type QueryState } from './useQuery';

function isOfKind<Kind extends EntryKind>(entry: JournalEntry | null, kind: Kind): entry is EntryOfKind<Kind> {
  return entry?.kind === kind;
}

/** The data is `null` when `entryId` is missing or belongs to an entry of another kind. */
export function useEntry<Kind extends EntryKind>(kind: Kind, entryId: string): QueryState<EntryOfKind<Kind> | null> {
  const loadEntry = useCallback(
    async ({ journal }: Services) => {
      const entry = await journal.findEntry(entryId);
      return isOfKind(entry, kind) ? entry : null;
    },
    [kind, entryId],
  );
  return useQuery(loadEntry);
}
