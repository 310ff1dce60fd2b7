import { useNavigation, useRouter } from 'expo-router';

import type { EntryKind } from '@/core/entry';
import { routes } from '@/core/routes';

/**
 * Returns a function that shows an entry. It goes back to the entry, or to its edit, when that is already in the stack:
 * a second copy would let two edits of one entry overwrite each other.
 */
export function useOpenEntry(): (kind: EntryKind, entryId: string) => void {
  const router = useRouter();
  const navigation = useNavigation();

  return (kind, entryId) => {
    const stack = navigation.getState()?.routes ?? [];
    const entryIds = stack.map(
      ({ name, params }) => name.includes('[entryId]') && (params as { entryId: string }).entryId,
    );
    const index = entryIds.lastIndexOf(entryId);
    if (index === -1) router.push(routes.entry(kind, entryId));
    else if (index < stack.length - 1) router.dismiss(stack.length - 1 - index);
  };
}
