import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { RandomService } from '@/services/device/random';

export const nativeRandom: RandomService = {
  createId: randomUUID,
  getRandomBytes: getRandomBytesAsync,
};
