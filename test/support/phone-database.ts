import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import type { DatabaseService, SqlConnection, SqlValue } from '@/services/device/database';

const FILE_SUFFIXES = ['', '-wal', '-shm'];

function openConnection(path: string, hexKey: string): SqlConnection {
  const database = new Database(path);
  // These settings write the file format of SQLCipher 4, which the phone uses.
  database.pragma("cipher = 'sqlcipher'");
  database.pragma('legacy = 4');
  database.pragma(`key = "x'${hexKey}'"`);
  return {
    async execute(sql, params = []) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return statement.raw().all(...params) as SqlValue[][];
      }
      statement.run(...params);
      return [];
    },
    close: async () => void database.close(),
  };
}

/** Encrypted SQLite databases in `directory`. */
export function createNodeDatabaseService(directory: string): DatabaseService {
  const listFiles = (name: string) =>
    FILE_SUFFIXES.map((suffix) => join(directory, name + suffix)).filter((path) =>
      existsSync(path),
    );
  return {
    open: async (name, hexKey) => openConnection(join(directory, name), hexKey),
    exists: async (name) => existsSync(join(directory, name)),
    remove: async (name) => listFiles(name).forEach((path) => rmSync(path)),
    archive: async (name) =>
      listFiles(name).forEach((path) => renameSync(path, `${path}.archived`)),
  };
}
