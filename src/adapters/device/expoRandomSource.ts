import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/core/services/deviceServices';

export const expoRandomSource: RandomSource = {
  createUuid: () => randomUUID(),
  getUint32: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
};
