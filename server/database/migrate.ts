import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { openDatabase } from '@/server/database/connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, 2);
  try {
    const lockClient = await database.$client.connect();
    try {
      await lockClient.query(`select pg_advisory_lock(hashtext('mastline migrations'))`);
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
      await runMigrations({ pgPool: database.$client });
    } finally {
      // Closing the connection releases the lock.
      lockClient.release(true);
    }
  } finally {
    await database.$client.end();
  }
}
