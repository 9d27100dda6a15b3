import type { SecureStoreService } from '@/services/device/secure-store';

function toStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key "${key}"`);
  return `mastline-secure-store:${key}`;
}

export const browserSecureStore: SecureStoreService = {
  getItem: async (key) => localStorage.getItem(toStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(toStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(toStorageKey(key)),
};
