import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { useOpenEntry } from '@/components/screen/useOpenEntry';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import type { EntryKind, JournalEntry } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { createExcerpt, PREVIEW_LENGTH } from '@/core/text/excerpt';
import { formatDate, joinLabels } from '@/i18n/formatDate';
import { spacing } from '@/theme/layout';

import { useEntryTags } from './useEntryTags';

export const ENTRY_ICONS: Record<EntryKind, IconName> = {
  dream: 'moon-outline',
  note: 'document-text-outline',
  quranIstikhara: 'book-outline',
  nightIstikhara: 'flame-outline',
};

function getMainText(entry: JournalEntry): string {
  if (entry.kind === 'dream') return entry.text;
  return entry.kind === 'note' ? entry.body : entry.matter;
}

export function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const locale = useLocale();
  const kindLabel = t(`journal.kinds.${entry.kind}`);
  const moodLabel = entry.kind === 'dream' && entry.mood ? t(`common.moods.${entry.mood}`) : '';
  const title = entry.kind === 'note' ? entry.title : '';
  const previewText = createExcerpt(getMainText(entry), PREVIEW_LENGTH);
  const tags = useEntryTags(entry);

  return (
    <Touchable
      testID="journal-entry"
      accessibilityLabel={[kindLabel, formatDate(entry.entryDate, 'full', locale), title, previewText]
        .filter(Boolean)
        .join(', ')}
      aria-valuetext={[moodLabel, ...tags.map((tag) => tag.label)].filter(Boolean).join(', ')}
      onPress={() => openEntry(entry.kind, entry.id)}
    >
      <Card style={styles.card}>
        <View style={styles.kindRow}>
          <Icon name={ENTRY_ICONS[entry.kind]} size="iconSmall" />
          <Overline style={styles.kindLabel}>{joinLabels([kindLabel, moodLabel], locale)}</Overline>
        </View>
        {title ? <UserText text={title} variant="bodyStrong" numberOfLines={2} /> : null}
        {previewText ? (
          <UserText text={previewText} color={title ? 'textSecondary' : 'text'} numberOfLines={2} />
        ) : null}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  kindRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  kindLabel: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
