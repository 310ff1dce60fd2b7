import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { Icon, type IconName } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { Tag, VerdictTag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import type { Dream, EntryKind, JournalEntry, NightIstikhara } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { findSymbol } from '@/features/symbols/data/dictionary';
import { formatDate, joinLabels } from '@/i18n/formatDate';
import { spacing } from '@/theme/layout';

const MAX_SYMBOL_TAG_COUNT = 3;
/** More than two lines can show. Laying out a whole 5,000-character note would slow scrolling. */
const MAX_PREVIEW_LENGTH = 200;

export const ENTRY_ICONS: Record<EntryKind, IconName> = {
  dream: 'moon-outline',
  note: 'document-text-outline',
  quranIstikhara: 'book-outline',
  nightIstikhara: 'flame-outline',
};

function getPreviewText(entry: JournalEntry): string {
  const text = entry.kind === 'dream' ? entry.text : entry.kind === 'note' ? entry.body : entry.matter;
  return Array.from(text.replace(/\s+/g, ' ').slice(0, 2 * MAX_PREVIEW_LENGTH))
    .slice(0, MAX_PREVIEW_LENGTH)
    .join('');
}

function DreamTags({ dream }: { dream: Dream }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const symbols = dream.interpretation.matches
    .slice(0, MAX_SYMBOL_TAG_COUNT)
    .flatMap(({ symbolId }) => findSymbol(symbolId) ?? []);
  if (symbols.length === 0 && dream.sessionId === null) return null;
  return (
    <View style={styles.tags}>
      {symbols.map((symbol) => (
        <Tag key={symbol.id} label={symbol.name[locale]} />
      ))}
      {dream.sessionId !== null && <Tag tone="neutral" icon="link-outline" label={t('journal.linkedToSession')} />}
    </View>
  );
}

function SessionTag({ session: { linkedDream, state } }: { session: NightIstikhara }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  if (linkedDream) {
    const date = formatDate(linkedDream.entryDate, 'dayMonth', locale);
    return <Tag tone="neutral" icon="link-outline" label={t('journal.dreamRecorded', { date })} />;
  }
  if (state === 'open') return <Tag icon="hourglass-outline" label={t('journal.sessionOpen')} />;
  return <Tag tone="neutral" icon="checkmark" label={t('journal.sessionClosed')} />;
}

export function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const locale = useLocale();
  const kindLabel = t(`journal.kinds.${entry.kind}`);
  const moodLabel = entry.kind === 'dream' && entry.mood ? t(`common.moods.${entry.mood}`) : '';
  const title = entry.kind === 'note' ? entry.title : '';
  const previewText = getPreviewText(entry);

  return (
    <Touchable
      testID="journal-entry"
      accessibilityLabel={[kindLabel, formatDate(entry.entryDate, 'full', locale), title, previewText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(routes.entry(entry.kind, entry.id))}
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
        {entry.kind === 'dream' && <DreamTags dream={entry} />}
        {entry.kind === 'quranIstikhara' && (
          <View style={styles.tags}>
            <DirectionView direction="rtl">
              <Tag label={entry.result.letter} />
            </DirectionView>
            <VerdictTag verdict={entry.result.verdict} />
          </View>
        )}
        {entry.kind === 'nightIstikhara' && (
          <View style={styles.tags}>
            <SessionTag session={entry} />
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
