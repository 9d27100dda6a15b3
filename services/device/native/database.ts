import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseService, SqlConnection } from '@/services/device/database';
import { createSqlConnection } from '@/services/device/native/sql-connection';

const HEX_KEY_PATTERN = /^[0-9a-f]{64}$/i;
/** The main file is last, so that an interrupted removal leaves no log for a new database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function getDatabaseFile(name: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

function listDatabaseFiles(name: string): File[] {
  return FILE_SUFFIXES.map((suffix) => getDatabaseFile(name + suffix)).filter(
    (file) => file.exists,
  );
}

async function applyKey(connection: SqlConnection, hexKey: string): Promise<void> {
  await connection.execute(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores all three pragmas without an error.
  for (const pragma of ['cipher_version', 'cipher_provider']) {
    const rows = await connection.execute(`PRAGMA ${pragma}`);
    if (rows.length === 0) {
      throw new Error(`Refusing an unencrypted database: PRAGMA ${pragma} returned no row`);
    }
  }
  // SQLCipher verifies the key on the first read.
  await connection.execute('SELECT count(*) FROM sqlite_master');
}

export const nativeDatabase: DatabaseService = {
  async open(name, hexKey) {
    // SQLCipher would take a malformed key as a passphrase.
    if (!HEX_KEY_PATTERN.test(hexKey)) throw new Error('hexKey must be 64 hexadecimal digits');
    const connection = createSqlConnection(
      await openDatabaseAsync(name, { useNewConnection: true }),
    );
    try {
      await applyKey(connection, hexKey);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  },
  exists: async (name) => getDatabaseFile(name).exists,
  // expo-sqlite's deleteDatabaseAsync would leave the write-ahead log behind.
  remove: async (name) => listDatabaseFiles(name).forEach((file) => file.delete()),
  async archive(name) {
    const prefix = `archived-${Date.now()}-`;
    listDatabaseFiles(name).forEach((file) => file.rename(prefix + file.name));
  },
};
