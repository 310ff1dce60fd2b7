import { useTranslation } from 'react-i18next';

import { VERDICT_APPEARANCE, type TagProps } from '@/components/Tag';
import type { Dream, JournalEntry, NightIstikhara } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { findSymbol } from '@/features/symbols/data/dictionary';
import { formatDate } from '@/i18n/formatDate';

const MAX_SYMBOL_TAG_COUNT = 3;

/** Returns the tags that sum up `entry` in the timeline. */
export function useEntryTags(entry: JournalEntry): TagProps[] {
  const { t } = useTranslation();
  const locale = useLocale();

  function getDreamTags({ interpretation, sessionId }: Dream): TagProps[] {
    const symbols = interpretation.matches
      .slice(0, MAX_SYMBOL_TAG_COUNT)
      .flatMap(({ symbolId }) => findSymbol(symbolId) ?? []);
    const symbolTags = symbols.map((symbol) => ({ label: symbol.name[locale] }));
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
