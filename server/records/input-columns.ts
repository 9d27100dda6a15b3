import type { Column } from 'drizzle-orm';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { Audience } from '@/domain/sync/audience';
import type { Payload } from '@/domain/sync/protocol';
import type { RecordChange } from '@/domain/sync/unit-of-work';
import { toArrayLiteral } from '@/server/database/array-literal';
import { RECORD_TABLES, getRecordColumns } from '@/server/database/record-tables';
import { quoteColumn } from '@/server/records/record-sql';

export type Change = RecordChange & { readonly audience: Audience };

/** A column whose values for many changes are sent as one array parameter. */
type InputColumn = {
  readonly name: string;
  /** The SQL that yields a row for each element of `parameter`. */
  readonly buildUnnest: (parameter: string) => string;
  readonly buildParameter: (changes: readonly Change[]) => unknown;
};

function createInputColumn(
  field: string,
  column: Column,
  getValue: (change: Change) => unknown,
): InputColumn {
  const type = column.getSQLType();
  return {
    name: quoteColumn(field),
    // `unnest` would flatten an array of arrays.
    buildUnnest: (parameter) =>
      type.endsWith('[]')
        ? `unnest(${parameter}::text[])::${type}`
        : `unnest(${parameter}::${type}[])`,
    buildParameter(changes) {
      const values = changes.map((change) => {
        const value = getValue(change) ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      });
      return type === 'text' ? values : toArrayLiteral(values);
    },
  };
}

function listInputColumns(entity: EntityName): InputColumn[] {
  const table = RECORD_TABLES[entity];
  const { orgId, ...columns } = getRecordColumns(table);
  return [
    ...Object.entries<Column>(columns).map(([field, column]) =>
      createInputColumn(field, column, ({ record }) => (record as Payload)[field]),
    ),
    createInputColumn('audience', table.audience, ({ audience }) => audience),
  ];
}

/** Without `org_id` and `stamp`, which the statement derives. */
export const INPUT_COLUMNS = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, listInputColumns(entity)]),
) as Record<EntityName, InputColumn[]>;
