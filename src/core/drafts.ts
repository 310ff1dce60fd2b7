import type { LocalDate } from './dates';
import type { EntryKind, Mood } from './entry';

export type DraftKey = `new:${EntryKind}` | `edit:${string}`;

export function getNewDraftKey(kind: EntryKind): DraftKey {
  return `new:${kind}`;
}

export function getEditDraftKey(entryId: string): DraftKey {
  return `edit:${entryId}`;
}

/** An unsaved dream, shared by Dream Input, Dream Result and Card Composer. */
export interface DreamDraft {
  /** The id that the entry has, or will have. It makes a repeated save an update. */
  entryId: string;
  text: string;
  entryDate: LocalDate;
  mood: Mood | null;
  sessionId: string | null;
}
