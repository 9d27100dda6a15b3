import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A table with one row for each of `values`, in its `value` column. It takes one SQL parameter. */
export function toJsonTable(values: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** Like Drizzle's `inArray`, but without SQLite's limit on the number of parameters. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from ${toJsonTable(values)})`;
}
