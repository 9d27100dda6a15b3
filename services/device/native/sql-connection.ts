import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/device/database';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...params,
        ]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
