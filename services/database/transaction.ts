import type { SqlConnection } from '@/services/device/database';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
