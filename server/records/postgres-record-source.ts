import { tagRecord, type TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { RecordQuery, RecordSource } from '@/domain/sync/record-source';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Queryable } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { RECORD_SQL, quoteColumn } from '@/server/records/record-sql';
import { TEMPLATE_KEY, loadTemplate } from '@/server/records/template-cache';

/** `text` is the record's JSON, or for a template its cache key. */
type RecordRow = { readonly entity: EntityName; readonly text: string };

function buildSelect({ entity, field }: RecordQuery, index: number, orgParameter: string): string {
  const { table, json } = RECORD_SQL[entity];
  const text = entity === 'formTemplate' ? TEMPLATE_KEY : json;
  // Unlike `=`, this operator cannot use the stamp index, which would scan the whole org.
  const orgFilter = field === 'id' ? '' : `and org_id is not distinct from ${orgParameter}`;
  return `select '${entity}' as entity, ${text} as text from ${table} stored
    where ${quoteColumn(field)} = any($${index + 1}) ${orgFilter}`;
}

export class PostgresRecordSource implements RecordSource {
  constructor(
    private readonly database: Queryable,
    private readonly orgId: string,
  ) {}

  async loadRecords(unsortedQueries: readonly RecordQuery[]): Promise<TaggedRecord[]> {
    // The same set of queries gives the same prepared statement.
    const queries = unsortedQueries.toSorted((first, second) =>
      first.entity + first.field < second.entity + second.field ? -1 : 1,
    );
    const orgParameter = `$${queries.length + 1}`;
    const orgValues = queries.some(({ field }) => field !== 'id') ? [this.orgId] : [];
    const rows = await queryPrepared<RecordRow>(
      this.database,
      queries.map((query, index) => buildSelect(query, index, orgParameter)).join(' union all '),
      [...queries.map(({ values }) => values), ...orgValues],
    );
    const records: TaggedRecord[] = [];
    for (const { entity, text } of rows) {
      const record =
        entity === 'formTemplate' ? await loadTemplate(this.database, text) : JSON.parse(text);
      records.push(tagRecord(entity, record));
    }
    return records;
  }
}

/** Reads an org's records without taking its lock. Changes to the result are never stored. */
export function createRecordReader(database: Queryable, orgId: string): UnitOfWork {
  return new UnitOfWork(orgId, new PostgresRecordSource(database, orgId));
}
