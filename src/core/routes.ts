import type { DraftKey } from './drafts';
import type { EntryKind } from './entry';
import type { Locale } from './locale';

const ENTRY_PATH_BY_KIND: Record<EntryKind, string> = {
  dream: '/dreams',
  note: '/notes',
  quranIstikhara: '/quran-istikhara',
  nightIstikhara: '/night-istikhara',
};

/** Every path of the app. A path carries ids, never user text. */
export const routes = {
  home: '/',
  newDream: '/dreams/new',
  /** Dream Input with the link to the open night istikhara switched on. */
  newLinkedDream: '/dreams/new?link=session',
  newNote: '/notes/new',
  quranIstikhara: '/quran-istikhara',
  nightIstikhara: '/night-istikhara',
  journal: '/journal',
  statistics: '/journal/statistics',
  dictionary: '/symbols',
  settings: '/settings',
  aboutSources: '/settings/sources',
  entry: (kind: EntryKind, entryId: string): string => `${ENTRY_PATH_BY_KIND[kind]}/${entryId}`,
  editEntry: (kind: EntryKind, entryId: string): string => `${ENTRY_PATH_BY_KIND[kind]}/${entryId}/edit`,
  dreamResult: (draftKey: DraftKey): string => `/dreams/result?draftKey=${encodeURIComponent(draftKey)}`,
  entryCard: (entryId: string): string => `/card?entryId=${entryId}`,
  draftCard: (draftKey: DraftKey, keywordLocale: Locale): string =>
    `/card?draftKey=${encodeURIComponent(draftKey)}&keywordLocale=${keywordLocale}`,
  symbol: (symbolId: string): string => `/symbols/${symbolId}`,
  symbolDreams: (symbolId: string): string => `/journal/symbols/${symbolId}`,
};
