import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsContext, useStoredSettings } from '@/core/hooks/useSettings';
import { DEFAULT_SETTINGS } from '@/core/settings';

import { EmptyState } from '../feedback/EmptyState';
import { StandaloneScreen } from './StandaloneScreen';

function RecoveryMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      artworkName="nightIstikhara"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      shortcuts={[{ label: t('common.retry'), icon: 'refresh', onPress: retry }]}
    />
  );
}

/** Replaces the whole root layout after a render error, so it reads the language for itself. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const query = useStoredSettings();
  return (
    <SettingsContext value={query.status === 'ready' ? query.data : DEFAULT_SETTINGS}>
      <StandaloneScreen>{query.status !== 'loading' && <RecoveryMessage retry={retry} />}</StandaloneScreen>
    </SettingsContext>
  );
}
