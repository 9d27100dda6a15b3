import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { File } from 'expo-file-system';

const directory = mkdtempSync(path.join(tmpdir(), 'mastline-sqlite-'));
afterAll(() => rmSync(directory, { recursive: true }));

export const sqliteState = {
  hasSqlCipher: true,
  isKeyIgnored: false,
  openConnectionCount: 0,
  openStatementCount: 0,
};

export function readDatabaseBytes(name: string) {
  return readFileSync(path.join(directory, name));
}

/** Answers the pragmas that differ between SQLCipher and better-sqlite3-multiple-ciphers. */
class NativeDatabase {
  private database;
  private isKeyed = false;

  constructor(private readonly databasePath: string) {}

  async initAsync() {
    // The mock file system decides which databases exist. Their content is on disk.
    const file = new File(`file://${this.databasePath}`);
    const diskPath = path.join(directory, file.name);
    if (!file.exists) {
      rmSync(diskPath, { force: true });
      file.create({ intermediates: true });
    }
    this.database = new Database(diskPath);
    this.database.pragma("cipher = 'sqlcipher'");
    sqliteState.openConnectionCount += 1;
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
    sqliteState.openStatementCount += 1;
  }

  async closeAsync() {
    this.database.close();
    sqliteState.openConnectionCount -= 1;
  }

  query(sql: string, params: unknown[]) {
    if (/^PRAGMA (key|cipher_)/.test(sql) && !sqliteState.hasSqlCipher) return [];
    if (sql === 'PRAGMA cipher_version') return [['4.7.0 community']];
    if (sql === 'PRAGMA cipher_provider') return this.isKeyed ? [['openssl']] : [];
    if (sql.startsWith('PRAGMA key')) {
      if (sqliteState.isKeyIgnored) return [];
      this.isKeyed = true;
    }
    const statement = this.database.prepare(sql);
    if (statement.reader) return statement.raw().all(...params);
    statement.run(...params);
    return [];
  }
}

class NativeStatement {
  sql = '';
  private remainingRows = [];

  async runAsync(database: NativeDatabase, paramsByIndex: object) {
    try {
      const rows = database.query(this.sql, Object.values(paramsByIndex));
      const [firstRowValues = [], ...remainingRows] = Array.from(rows, (row: unknown[]) => [
        ...row,
      ]);
      this.remainingRows = remainingRows;
      return { firstRowValues };
    } catch (error) {
      // The addon's arrays and errors belong to another realm, which Jest's matchers reject.
      throw new Error(error.message);
    }
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return [];
  }

  async finalizeAsync() {
    sqliteState.openStatementCount -= 1;
  }
}

// Import this file before expo-sqlite, which then runs unchanged on really encrypted SQLite.
globalThis.expo.modules.ExpoSQLite = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};
