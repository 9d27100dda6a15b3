const DEFAULT_POSTGRES_URL = 'postgres://postgres@127.0.0.1:5432/postgres';

/** The PostgreSQL on which development and tests create their own databases. */
export function getPostgresUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_POSTGRES_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getPostgresUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}
