import type { Tokens } from '@/services/api/authenticated-client';
import type { SecureStoreService } from '@/services/device/secure-store';

const CREDENTIALS_KEY = 'credentials';

export type Credentials = Tokens & { readonly userId: string };

export async function readCredentials(
  secureStore: SecureStoreService,
): Promise<Credentials | null> {
  return JSON.parse((await secureStore.getItem(CREDENTIALS_KEY)) ?? 'null');
}

export function writeCredentials(
  secureStore: SecureStoreService,
  { userId, accessToken, refreshToken }: Credentials,
): Promise<void> {
  return secureStore.setItem(
    CREDENTIALS_KEY,
    JSON.stringify({ userId, accessToken, refreshToken }),
  );
}

export function removeCredentials(secureStore: SecureStoreService): Promise<void> {
  return secureStore.removeItem(CREDENTIALS_KEY);
}
