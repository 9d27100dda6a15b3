import { runSqlTransaction } from '@/services/database/transaction';
import type { SqlConnection } from '@/services/device/database';

/** Runs each of `migrations`, a list of statements, that the database has not run yet. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const version = Number(row?.[0]);
  if (version > migrations.length) {
    throw new Error(
      `Database version ${version} is newer than the app's version ${migrations.length}.`,
    );
  }
  for (const [index, statements] of migrations.slice(version).entries()) {
    await runSqlTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
