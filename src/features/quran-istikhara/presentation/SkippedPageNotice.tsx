import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { QuranIstikharaResult } from '@/core/entry';

/** Names both pages when the count was made on a later page than the one opened. */
export function SkippedPageNotice({ result }: { result: QuranIstikharaResult }): ReactElement | null {
  const { t } = useTranslation();
  const { openedPage, page } = result;
  if (openedPage === page) return null;
  return <Notice icon="play-skip-forward-outline" text={t('quran.count.skipped', { openedPage, page })} />;
}
