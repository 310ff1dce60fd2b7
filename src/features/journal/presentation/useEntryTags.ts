import { useTranslation } from 'react-i18next';

import { VERDICT_APPEARANCE, type TagProps } from '@/components/Tag';
import type { Dream, JournalEntry, NightIstikhara } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import type { SymbolMatch } from '@/core/interpretation';
import { findSymbol, getCueName } from '@/features/symbols/data/dictionary';
import { formatDate, joinLabels } from '@/i18n/formatDate';

const MAX_SYMBOL_TAG_COUNT = 3;

/** Returns the tags that sum up `entry` in the timeline. */
export function useEntryTags(entry: JournalEntry): TagProps[] {
  const { t } = useTranslation();
  const locale = useLocale();

  function getSymbolTags({ symbolId, cueIds }: SymbolMatch): TagProps[] {
    const symbol = findSymbol(symbolId);
    const cueNames = cueIds.slice(0, 1).map((cueId) => getCueName(cueId, locale));
    return symbol ? [{ label: joinLabels([symbol.name[locale], ...cueNames], locale) }] : [];
  }

  function getDreamTags({ interpretation, sessionId }: Dream): TagProps[] {
    const symbolTags = interpretation.matches.slice(0, MAX_SYMBOL_TAG_COUNT).flatMap(getSymbolTags);
    if (sessionId === null) return symbolTags;
    return [...symbolTags, { tone: 'neutral', icon: 'link-outline', label: t('journal.linkedToSession') }];
  }

  function getSessionTag({ linkedDream, state }: NightIstikhara): TagProps {
    if (linkedDream) {
      const date = formatDate(linkedDream.entryDate, 'dayMonth', locale);
      return { tone: 'neutral', icon: 'link-outline', label: t('journal.dreamRecorded', { date }) };
    }
    if (state === 'open') return { icon: 'hourglass-outline', label: t('journal.sessionOpen') };
    return { tone: 'neutral', icon: 'checkmark', label: t('journal.sessionClosed') };
  }

  switch (entry.kind) {
    case 'dream':
      return getDreamTags(entry);
    case 'quranIstikhara': {
      const { letter, verdict } = entry.result;
      return [{ label: letter }, { ...VERDICT_APPEARANCE[verdict], label: t(`common.verdicts.${verdict}`) }];
    }
    case 'nightIstikhara':
      return [getSessionTag(entry)];
    case 'note':
      return [];
  }
}
