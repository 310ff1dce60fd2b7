import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@/core/routes';

import { EmptyState } from '../feedback/EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        artworkName="dream"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        shortcuts={[{ label: t('common.goHome'), icon: 'home-outline', onPress: () => router.dismissTo(routes.home) }]}
      />
    </Screen>
  );
}
