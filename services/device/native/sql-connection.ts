import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/device/database';

const MAX_IDLE_STATEMENT_COUNT = 200;

/** Queries stay prepared, because preparing and finalizing are each a round trip to native code. */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  const idleStatements = new Map<string, SQLiteStatement>();

  function canKeepStatement(sql: string): boolean {
    const hasRoom = idleStatements.size < MAX_IDLE_STATEMENT_COUNT && !idleStatements.has(sql);
    return hasRoom && sql.startsWith('select');
  }

  return {
    async execute(sql, params = []) {
      const idleStatement = idleStatements.get(sql);
      idleStatements.delete(sql);
      const statement = idleStatement ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...params,
        ]);
        const rows = await result.getAllAsync();
        if (canKeepStatement(sql)) {
          idleStatements.set(sql, statement);
        }
        return rows;
      } finally {
        if (idleStatements.get(sql) !== statement) {
          await statement.finalizeAsync();
        }
      }
    },
    async close() {
      for (const statement of idleStatements.values()) {
        await statement.finalizeAsync();
      }
      await database.closeAsync();
    },
  };
}
