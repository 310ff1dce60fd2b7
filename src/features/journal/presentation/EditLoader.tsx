import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen, RecordScreen } from '@/components/screen/QueryScreen';
import { getEditDraftKey } from '@/core/drafts';
import type { EntryKind, EntryOfKind } from '@/core/entry';
import { useEntry } from '@/core/hooks/useEntry';
import { useStoredDraft } from '@/core/hooks/useStoredDraft';

interface EditLoaderProps<Kind extends EntryKind, Draft> {
  kind: Kind;
  title: string;
  children(entry: EntryOfKind<Kind>, storedDraft: Draft | null): ReactElement;
}

/** Loads the route's `entryId` and the draft of an unfinished edit of it. */
export function EditLoader<Kind extends EntryKind, Draft>({
  kind,
  title,
  children,
}: EditLoaderProps<Kind, Draft>): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useEntry(kind, entryId);
  const draftQuery = useStoredDraft<Draft>(getEditDraftKey(entryId));
  return (
    <RecordScreen query={entryQuery} title={title}>
      {(entry: EntryOfKind<Kind>) => (
        <QueryScreen query={draftQuery} title={title}>
          {(storedDraft) => children(entry, storedDraft)}
        </QueryScreen>
      )}
    </RecordScreen>
  );
}
