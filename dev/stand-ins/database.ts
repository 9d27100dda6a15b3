import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { getDeviceState } from '@/dev/stand-ins/device-store';
import type { DatabaseService } from '@/services/device/database';
import { nativeRandom } from '@/services/device/native/random';
import { createSqlConnection } from '@/services/device/native/sql-connection';

const STALL_POLL_INTERVAL_MS = 50;

// expo-sqlite's browser build cannot list its files and limits a path to 64 characters, so
// localStorage maps each database name to a short file name.
function toStorageKey(name: string): string {
  return `mastline-database:${name}`;
}

async function removeDatabase(name: string): Promise<void> {
  const fileName = localStorage.getItem(toStorageKey(name));
  if (fileName === null) return;
  await deleteDatabaseAsync(fileName);
  localStorage.removeItem(toStorageKey(name));
}

async function applyDatabaseMode(): Promise<void> {
  while (getDeviceState().databaseMode === 'stalled') {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
  if (getDeviceState().databaseMode === 'failing') {
    throw new Error('The statement failed because databaseMode is "failing".');
  }
}

/** Unencrypted: the browser build has no SQLCipher. */
export const browserDatabase: DatabaseService = {
  async open(name) {
    const fileName = localStorage.getItem(toStorageKey(name)) ?? nativeRandom.createId();
    localStorage.setItem(toStorageKey(name), fileName);
    const connection = createSqlConnection(await openDatabaseAsync(fileName));
    return {
      ...connection,
      async execute(...statement) {
        await applyDatabaseMode();
        return connection.execute(...statement);
      },
    };
  },
  exists: async (name) => localStorage.getItem(toStorageKey(name)) !== null,
  remove: removeDatabase,
  // The browser build holds at most six files, so no archive is kept.
  archive: removeDatabase,
};
