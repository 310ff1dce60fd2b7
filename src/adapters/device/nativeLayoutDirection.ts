import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirectionService } from '@/core/services/deviceServices';

export const nativeLayoutDirection: LayoutDirectionService = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setDirection(direction) {
    // Without `allowRTL(false)`, a device set to Arabic would mirror the other three languages.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
