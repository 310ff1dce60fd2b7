import { useEffect } from 'react';

import { useLocale, useSettings } from '@/core/hooks/useSettings';
import { LANGUAGES } from '@/core/locale';
import { useServices } from '@/core/services/ServicesContext';

/**
 * Keeps the native layout direction, which governs transitions and gestures, equal to the locale's. It changes only
 * on a reload. The attempt is stored first, so a platform that ignores the request is not reloaded in a loop.
 */
export function useNativeDirection(): void {
  const { layoutDirection, settings } = useServices();
  const { reloadedDirection } = useSettings();
  const { direction } = LANGUAGES[useLocale()];

  useEffect(() => {
    layoutDirection.setDirection(direction);
    if (reloadedDirection === direction) return;
    const needsReload = layoutDirection.getDirection() !== direction;
    if (!needsReload && reloadedDirection === null) return;

    settings.updateSettings({ reloadedDirection: direction }).then(
      () => (needsReload ? layoutDirection.reloadApp() : undefined),
      // Without the stored attempt a reload could loop. The direction applies at the next start instead.
      () => undefined,
    );
  }, [direction, reloadedDirection, layoutDirection, settings]);
}
