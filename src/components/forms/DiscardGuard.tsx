import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../feedback/Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;

  discardChanges(): Promise<void>;
}

/**
 * Asks before the user leaves a screen with unsaved changes, by the header, a gesture or the Android back button.
 * A screen further up the stack can still close this one after saving its changes.
 */
export function DiscardGuard({ hasChanges, discardChanges }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  async function discardAndLeave(action: NavigationAction): Promise<void> {
    setBlockedAction(undefined);
    await discardChanges();
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmButton={{
        variant: 'danger',
        label: t('common.discard.confirm'),
        onPress: () => discardAndLeave(blockedAction),
      }}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
