import { LocalDatabase } from '@/services/database/local-database';
import type { DeviceServices } from '@/services/device/device-services';
import { getUserDirectory } from '@/services/photos/photo-paths';

const KEY_BYTE_COUNT = 32;

type StorageDevice = Pick<DeviceServices, 'database' | 'files' | 'random' | 'secureStore'>;

const getDatabaseName = (userId: string): string => `mastline-${userId}.db`;
const getKeyName = (userId: string): string => `database-key.${userId}`;

/** False after a reinstall that kept the keychain, or a device restore that kept only the files. */
export async function hasUserDatabase(device: StorageDevice, userId: string): Promise<boolean> {
  const hexKey = await device.secureStore.getItem(getKeyName(userId));
  return hexKey !== null && device.database.exists(getDatabaseName(userId));
}

async function createKey(device: StorageDevice, userId: string): Promise<string> {
  const name = getDatabaseName(userId);
  if (await device.database.exists(name)) {
    await device.database.archive(name);
  }
  const bytes = await device.random.getRandomBytes(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await device.secureStore.setItem(getKeyName(userId), hexKey);
  return hexKey;
}

export async function openUserDatabase(
  device: StorageDevice,
  userId: string,
): Promise<LocalDatabase> {
  const hexKey =
    (await device.secureStore.getItem(getKeyName(userId))) ?? (await createKey(device, userId));
  return LocalDatabase.open(device.database, getDatabaseName(userId), hexKey);
}

export async function removeUserData(device: StorageDevice, userId: string): Promise<void> {
  await device.database.remove(getDatabaseName(userId));
  await device.files.remove(getUserDirectory(userId));
  await device.secureStore.removeItem(getKeyName(userId));
}
