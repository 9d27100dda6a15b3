// First, because it installs the native module that expo-sqlite reads on import.
import { readDatabaseBytes, sqliteState } from '@/test/native/support/native-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { nativeDatabase } from '@/services/device/native/database';
import { resetFileSystem } from '@/test/native/support/file-system';

const NAME = 'user.db';
const KEY = 'ab'.repeat(32);
const OTHER_KEY = 'cd'.repeat(32);

async function createDatabase() {
  const connection = await nativeDatabase.open(NAME, KEY);
  await connection.execute('CREATE TABLE site (name TEXT UNIQUE, height REAL, note TEXT)');
  await connection.execute('INSERT INTO site VALUES (?, ?, ?)', ['Elm Street', 7.5, null]);
  await connection.close();
}

function listFileNames() {
  return new Directory(Paths.document, 'SQLite')
    .list()
    .map(({ name }) => name)
    .sort();
}

beforeEach(() => {
  resetFileSystem();
  Object.assign(sqliteState, {
    hasSqlCipher: true,
    isKeyIgnored: false,
    openConnectionCount: 0,
    openStatementCount: 0,
  });
});

describe('open', () => {
  it('reads stored rows as arrays', async () => {
    await createDatabase();
    const connection = await nativeDatabase.open(NAME, KEY);
    expect(await connection.execute('SELECT * FROM site')).toEqual([['Elm Street', 7.5, null]]);
  });

  it('writes no plaintext to the file', async () => {
    await createDatabase();
    expect(readDatabaseBytes(NAME).toString('latin1')).not.toMatch(/SQLite format|Elm Street/);
  });

  it('refuses a build without SQLCipher', async () => {
    sqliteState.hasSqlCipher = false;
    await expect(nativeDatabase.open(NAME, KEY)).rejects.toThrow(/unencrypted.*cipher_version/);
  });

  it('refuses a connection that did not take the key', async () => {
    sqliteState.isKeyIgnored = true;
    await expect(nativeDatabase.open(NAME, KEY)).rejects.toThrow(/unencrypted.*cipher_provider/);
  });

  it('rejects a wrong key', async () => {
    await createDatabase();
    await expect(nativeDatabase.open(NAME, OTHER_KEY)).rejects.toThrow('file is not a database');
  });

  it.each(['', 'passphrase', KEY.slice(1), `${KEY}0`])(
    'rejects the malformed key "%s"',
    async (key) => {
      await expect(nativeDatabase.open(NAME, key)).rejects.toThrow('64 hexadecimal digits');
    },
  );

  it('closes a connection that it refuses', async () => {
    sqliteState.hasSqlCipher = false;
    await expect(nativeDatabase.open(NAME, KEY)).rejects.toThrow();
    expect(sqliteState.openConnectionCount).toBe(0);
  });

  it('finalizes a statement that fails', async () => {
    await createDatabase();
    const connection = await nativeDatabase.open(NAME, KEY);
    await expect(
      connection.execute('INSERT INTO site (name) VALUES (?)', ['Elm Street']),
    ).rejects.toThrow('UNIQUE');
    expect(sqliteState.openStatementCount).toBe(0);
  });
});

describe('a repeated query', () => {
  const SELECT_HEIGHT = 'select height from site where name = ?';

  async function openAndQuery() {
    await createDatabase();
    const connection = await nativeDatabase.open(NAME, KEY);
    await connection.execute(SELECT_HEIGHT, ['Oak Street']);
    return connection;
  }

  it('reuses its prepared statement', async () => {
    const connection = await openAndQuery();
    expect(await connection.execute(SELECT_HEIGHT, ['Elm Street'])).toEqual([[7.5]]);
    expect(sqliteState.openStatementCount).toBe(1);
  });

  it('leaves no statement open after concurrent runs and a close', async () => {
    const connection = await openAndQuery();
    await Promise.all(['A', 'B'].map((name) => connection.execute(SELECT_HEIGHT, [name])));
    await connection.close();
    expect(sqliteState.openStatementCount).toBe(0);
  });
});

describe('exists', () => {
  it('is false before the first open', async () => {
    expect(await nativeDatabase.exists(NAME)).toBe(false);
  });

  it('is true after it', async () => {
    await createDatabase();
    expect(await nativeDatabase.exists(NAME)).toBe(true);
  });
});

describe('a database with a write-ahead log', () => {
  beforeEach(async () => {
    await createDatabase();
    new File(Paths.document, 'SQLite', `${NAME}-wal`).create();
  });

  it('is removed together with its log', async () => {
    await nativeDatabase.remove(NAME);
    expect(listFileNames()).toEqual([]);
  });

  it('is kept when a missing database is removed', async () => {
    await nativeDatabase.remove('other.db');
    expect(listFileNames()).toEqual([NAME, `${NAME}-wal`]);
  });

  it('is archived together with its log', async () => {
    await nativeDatabase.archive(NAME);
    expect(listFileNames()).toEqual([
      expect.stringMatching(/^archived-\d+-user\.db$/),
      expect.stringMatching(/^archived-\d+-user\.db-wal$/),
    ]);
  });
});
