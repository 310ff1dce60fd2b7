import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Dialog } from '@/components/feedback/Dialog';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/core/hooks/useSettings';

import { matchesConfirmWord } from '../domain/confirmWord';
import { useDeleteAllData } from './useDeleteAllData';

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const deleteAllData = useDeleteAllData();
  const [input, setInput] = useState('');
  const word = t('settings.deleteAll.confirmWord');

  return (
    <Dialog
      title={t('settings.deleteAll.question')}
      message={t('settings.deleteAll.warning')}
      confirmButton={{
        variant: 'danger',
        icon: 'trash-outline',
        label: t('settings.deleteAll.confirm'),
        disabled: !matchesConfirmWord(input, word, locale),
        onPress: () => {
          onClose();
          void deleteAllData();
        },
      }}
      cancelLabel={t('common.cancel')}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.deleteAll.inputLabel', { word })}
        value={input}
        onChangeText={setInput}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}

export function DeleteAllCard(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card variant="list">
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('settings.deleteAll.title')}
        subtitle={t('settings.deleteAll.hint')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </Card>
  );
}
