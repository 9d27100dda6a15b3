import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';

export type Database = NodePgDatabase & { readonly $client: Pool };
export type Transaction = NodePgDatabase & { readonly $client: PoolClient };
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 20_000;
/** Releases an org's lock when the process that holds it hangs or loses its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

// A lost connection also rejects its queries, and the pool replaces it. An `error` event without
// a listener would end the process.
function ignoreConnectionError(): void {}

function createPool(databaseUrl: string, poolSize: number): Pool {
  return new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    application_name: 'mastline',
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    keepAlive: true,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export function wrapClient<Client extends Pool | PoolClient>(
  client: Client,
): NodePgDatabase & { readonly $client: Client } {
  return drizzle({ client, casing: 'snake_case' }) as NodePgDatabase & { $client: Client };
}

/** Connects lazily. Close with `database.$client.end()`. */
export function openDatabase(databaseUrl: string, poolSize: number): Database {
  return wrapClient(createPool(databaseUrl, poolSize));
}
