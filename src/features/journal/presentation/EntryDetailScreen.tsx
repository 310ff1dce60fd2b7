import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/feedback/Dialog';
import { useShowToast } from '@/components/feedback/Toast';
import { useWrite } from '@/components/feedback/useWrite';
import { Notice } from '@/components/Notice';
import { RecordScreen } from '@/components/screen/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { useCloseScreens } from '@/components/screen/useCloseScreens';
import type { EntryKind, EntryOfKind } from '@/core/entry';
import { useEntry } from '@/core/hooks/useEntry';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { formatDateWithHijri } from '@/i18n/formatDate';

interface EntryDetailScreenProps<Kind extends EntryKind> {
  kind: Kind;
  renderFooter?(entry: EntryOfKind<Kind>): ReactNode;
  children(entry: EntryOfKind<Kind>): ReactNode;
}

/** The detail layout that every kind shares: it loads the route's `entryId`, and offers edit and a confirmed delete. */
export function EntryDetailScreen<Kind extends EntryKind>({
  kind,
  renderFooter,
  children,
}: EntryDetailScreenProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreens();
  const locale = useLocale();
  const { journal, cardSharer } = useServices();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useEntry(kind, entryId);
  const [deletion, setDeletion] = useState<'none' | 'confirming' | 'started'>('none');
  const title = t(`journal.kinds.${kind as EntryKind}`);

  async function deleteEntry(): Promise<void> {
    setDeletion('started');
    if (!(await runWrite(() => journal.deleteEntry(entryId)))) return setDeletion('none');
    showToast({ tone: 'success', message: t('journal.deleted') });
    closeScreen();
    // A shared card holds the dream's text. An image that cannot be deleted now goes with "Delete all data".
    if (kind === 'dream') await cardSharer.deleteImages().catch(() => undefined);
  }

  return (
    // A screen that is closing after its own deletion must not flash the not-found state.
    <RecordScreen query={deletion === 'started' ? { status: 'loading' } : query} title={title}>
      {(entry: EntryOfKind<Kind>) => (
        <Screen
          title={title}
          actions={[
            {
              icon: 'pencil',
              label: t('common.edit'),
              onPress: () => router.navigate(routes.editEntry(kind, entryId)),
            },
            { icon: 'trash-outline', label: t('common.delete'), onPress: () => setDeletion('confirming') },
          ]}
          footer={renderFooter?.(entry)}
        >
          <Notice icon="calendar-outline" text={formatDateWithHijri(entry.entryDate, 'full', locale)} />
          {children(entry)}
          {deletion === 'confirming' && (
            <Dialog
              title={t('journal.deleteTitle')}
              message={t('journal.deleteMessage')}
              confirmButton={{ variant: 'danger', label: t('journal.deleteConfirm'), onPress: deleteEntry }}
              cancelLabel={t('common.cancel')}
              onCancel={() => setDeletion('none')}
            />
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}
