import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** An org's records, or only those of them that have one of `ids`. */
export type ExportScope = { readonly orgId: string; readonly ids?: readonly string[] };

/** Unlike `inArray`, this binds one parameter however many `ids` there are. */
export function isAnyOf(column: PgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function isInScope(
  table: { id: PgColumn; orgId: PgColumn },
  { orgId, ids }: ExportScope,
): SQL | undefined {
  return and(eq(table.orgId, orgId), ids && isAnyOf(table.id, ids));
}
