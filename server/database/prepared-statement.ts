import { hash } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import type { Queryable } from '@/server/database/connection';

/** Generated statements vary with the entities of a write, and a connection keeps each one's plan. */
const MAX_STATEMENT_COUNT = 200;

const statementNames = new Map<string, string>();

/** Runs `text` as a prepared statement, which each connection parses and plans only once. */
export async function queryPrepared<Row extends QueryResultRow>(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, hash('sha256', text, 'base64url'));
  }
  const { rows } = await database.$client.query<Row>({
    name: statementNames.get(text),
    text,
    values,
  });
  return rows;
}
