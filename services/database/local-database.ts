import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { EntityName } from '@/domain/records/entity-name';
import { migrateDatabase } from '@/services/database/migrate';
import migrations from '@/services/database/migrations/statements.json';
import { runSqlTransaction } from '@/services/database/transaction';
import type { DatabaseService, SqlConnection } from '@/services/device/database';
import type { Unsubscribe } from '@/services/device/subscription';

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A write that the app has reported as saved must survive a power loss.
  'PRAGMA synchronous = FULL',
  // 32 MB: each cache miss decrypts a page.
  'PRAGMA cache_size = -32768',
  // Checkpoints at 40 MB, so that a large pull copies each index page once for many commits.
  'PRAGMA wal_autocheckpoint = 10000',
  'PRAGMA journal_size_limit = 4194304',
  // Statement journals and sorts would otherwise go to temporary files.
  'PRAGMA temp_store = MEMORY',
];

export type Db = SqliteRemoteDatabase;

/** `outbox` is any change to an item or an upload. `queuedItem` is new work for the next push. */
export type ChangeTopic = EntityName | 'outbox' | 'queuedItem';
type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export type Transaction = {
  readonly db: Db;
  /** Reports `topic` to the change listeners after the commit. */
  markChanged(topic: ChangeTopic): void;
};

export function createDb(execute: SqlConnection['execute']): Db {
  return drizzle(async (statement, params, method) => {
    const rows = await execute(statement, params);
    // For `get`, Drizzle expects the row itself, and undefined if there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** One user's database. All access is queued, so no read sees part of a transaction. */
export class LocalDatabase {
  /** For single statements. Inside a transaction it would deadlock: use `Transaction.db`. */
  readonly db: Db;
  private readonly transactionDb: Db;
  private readonly enqueue = pLimit(1);
  private readonly listeners = new Set<ChangeListener>();

  private constructor(private readonly connection: SqlConnection) {
    this.db = createDb((...call) => this.enqueue(() => connection.execute(...call)));
    this.transactionDb = createDb((...call) => connection.execute(...call));
  }

  static async open(
    service: DatabaseService,
    name: string,
    hexKey: string,
  ): Promise<LocalDatabase> {
    const connection = await service.open(name, hexKey);
    try {
      for (const pragma of CONNECTION_PRAGMAS) {
        await connection.execute(pragma);
      }
      await migrateDatabase(connection, migrations);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new LocalDatabase(connection);
  }

  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const topics = new Set<ChangeTopic>();
    const transaction: Transaction = {
      db: this.transactionDb,
      markChanged: (topic) => topics.add(topic),
    };
    const result = await this.enqueue(() =>
      runSqlTransaction(this.connection, () => operation(transaction)),
    );
    if (topics.size > 0) {
      this.listeners.forEach((listener) => listener(topics));
    }
    return result;
  }

  /** Runs several queries with no write in between. */
  runReads<Result>(read: (db: Db) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => read(this.transactionDb));
  }

  /** Whether a statement or a transaction is queued behind the one that is running. */
  hasWaitingOperation(): boolean {
    return this.enqueue.pendingCount > 0;
  }

  watchChanges(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `lastQuery` and closes the connection, with no write in between. */
  closeAfter<Result>(lastQuery: (db: Db) => Promise<Result>): Promise<Result> {
    this.listeners.clear();
    return this.runReads((db) => lastQuery(db).finally(() => this.connection.close()));
  }
}
