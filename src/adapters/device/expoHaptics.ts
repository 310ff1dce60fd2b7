import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/core/services/deviceServices';

export const expoHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void impactAsync(ImpactFeedbackStyle.Light),
};
