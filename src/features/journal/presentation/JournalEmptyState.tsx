import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ENTRY_TYPE_BY_KIND, type EntryKind, type EntryType } from '@/core/entry';
import type { EntryFilter } from '@/core/hooks/useEntryPages';
import { routes } from '@/core/routes';
import type { ArtworkName } from '@/theme/artwork';

import { ENTRY_ICONS } from './EntryCard';

/** A note has none, because the journal's own button adds one. */
const SHORTCUTS: { kind: Exclude<EntryKind, 'note'>; route: string }[] = [
  { kind: 'dream', route: routes.newDream },
  { kind: 'quranIstikhara', route: routes.quranIstikhara },
  { kind: 'nightIstikhara', route: routes.nightIstikhara },
];

const ARTWORK_BY_TYPE: Record<EntryType, ArtworkName> = {
  dream: 'dream',
  istikhara: 'quranIstikhara',
  note: 'journal',
};

export function JournalEmptyState({ filter: { type, searchText } }: { filter: EntryFilter }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (searchText) {
    return (
      <EmptyState
        artworkName="journal"
        title={t('journal.empty.search.title')}
        message={t('journal.empty.search.message')}
      />
    );
  }

  const shortcuts = SHORTCUTS.filter(({ kind }) => !type || ENTRY_TYPE_BY_KIND[kind] === type).map(
    ({ kind, route }) => ({
      icon: ENTRY_ICONS[kind],
      label: t(`journal.shortcuts.${kind}`),
      onPress: () => router.navigate(route),
    }),
  );
  return (
    <EmptyState
      artworkName={type ? ARTWORK_BY_TYPE[type] : 'journal'}
      title={t(`journal.empty.${type ?? 'all'}.title`)}
      message={t(`journal.empty.${type ?? 'all'}.message`)}
      shortcuts={shortcuts}
    />
  );
}
