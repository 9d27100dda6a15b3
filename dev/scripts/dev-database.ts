import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { getDatabaseUrl, getPostgresUrl } from '@/dev/database-url';

export const DATA_DIRECTORY = path.resolve(__dirname, '../.data');

/** Names this checkout's database. It is written only after a complete seed. */
const NAME_FILE = path.join(DATA_DIRECTORY, 'database-name');

type DevDatabase = { readonly url: string; readonly isSeeded: boolean; markSeeded(): void };

async function connectToPostgres(): Promise<Client> {
  try {
    const client = new Client({
      connectionString: getPostgresUrl(),
      connectionTimeoutMillis: 5000,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): set DATABASE_URL to a user that may create databases, such as postgres://user:password@localhost:5432/postgres`,
    );
  }
}

/** Finds this checkout's database on the PostgreSQL at `DATABASE_URL`, or creates an empty one. */
export async function prepareDevDatabase(): Promise<DevDatabase> {
  const client = await connectToPostgres();
  try {
    const storedName = existsSync(NAME_FILE) ? readFileSync(NAME_FILE, 'utf8') : '';
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      storedName,
    ]);
    const isSeeded = rowCount === 1;
    const name = isSeeded ? storedName : `mastline_dev_${randomBytes(4).toString('hex')}`;
    if (!isSeeded) {
      await client.query(`create database ${name}`);
    }
    return {
      url: getDatabaseUrl(name),
      isSeeded,
      markSeeded: () => writeFileSync(NAME_FILE, name),
    };
  } finally {
    await client.end();
  }
}
