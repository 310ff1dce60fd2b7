import type { LocalDate } from './dates';
import type { Interpretation } from './interpretation';

export const MOODS = ['calm', 'anxious', 'joyful', 'neutral'] as const;

export type Mood = (typeof MOODS)[number];
export type Verdict = 'favourable' | 'neutral' | 'unfavourable';
export type SessionState = 'open' | 'dreamRecorded' | 'closed';
export type NightStep = 'ablution' | 'prayer' | 'supplication' | 'intention';

interface BaseEntry {
  id: string;
  /** The calendar date that the form showed. It does not depend on the time zone. */
  entryDate: LocalDate;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** ISO 8601, in UTC. */
  updatedAt: string;
}

export interface Dream extends BaseEntry {
  kind: 'dream';
  text: string;
  mood: Mood | null;
  sessionId: string | null;
  interpretation: Interpretation;
}

export interface Note extends BaseEntry {
  kind: 'note';
  title: string;
  body: string;
}

/** The fields of an istikhara that stay editable after it is saved. */
export interface IstikharaNotes {
  matter: string;
  outcome: string;
}

export interface QuranIstikharaResult {
  openedPage: number;
  /** The page that was counted: the first from `openedPage` on that has the divine name. */
  page: number;
  allahCount: number;
  lineNumber: number;
  letter: string;
  verdict: Verdict;
}

export interface QuranIstikhara extends BaseEntry, IstikharaNotes {
  kind: 'quranIstikhara';
  result: QuranIstikharaResult;
}

export interface NightIstikhara extends BaseEntry, IstikharaNotes {
  kind: 'nightIstikhara';
  state: SessionState;
  completedSteps: NightStep[];
  linkedDream: { id: string; entryDate: LocalDate } | null;
}

export type JournalEntry = Dream | Note | QuranIstikhara | NightIstikhara;
export type EntryKind = JournalEntry['kind'];
export type EntryOfKind<Kind extends EntryKind> = Extract<JournalEntry, { kind: Kind }>;
export type EntryType = 'dream' | 'istikhara' | 'note';

export const ENTRY_TYPE_BY_KIND: Record<EntryKind, EntryType> = {
  dream: 'dream',
  note: 'note',
  quranIstikhara: 'istikhara',
  nightIstikhara: 'istikhara',
};
