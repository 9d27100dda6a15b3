import { getTableName, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import { RECORD_TABLES, getRecordColumns } from '@/server/database/record-tables';

/** SQL fragments that read an entity's records as JSON. */
type RecordSql = {
  readonly table: string;
  /** The JSON text of the record in the row with the alias `stored`. */
  readonly json: string;
};

export function quoteColumn(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function buildOutputExpression(field: string, column: Column): string {
  const value = `stored.${quoteColumn(field)}`;
  return column.getSQLType() === 'timestamp with time zone'
    ? `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : value;
}

function buildRecordSql(entity: EntityName): RecordSql {
  const table = RECORD_TABLES[entity];
  const columns = Object.entries<Column>(getRecordColumns(table));
  const output = columns.map(
    ([field, column]) => `${buildOutputExpression(field, column)} as "${field}"`,
  );
  return {
    table: getTableName(table),
    json: `(select row_to_json(record)::text from (select ${output.join(', ')}) record)`,
  };
}

export const RECORD_SQL = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, buildRecordSql(entity)]),
) as Record<EntityName, RecordSql>;
