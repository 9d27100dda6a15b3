import { LRUCache } from 'lru-cache';
import { tagRecord, type EntityRecord, type TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { RecordQuery, RecordSource } from '@/domain/sync/record-source';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Queryable } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { RECORD_SQL, quoteColumn } from '@/server/records/record-sql';

type RecordRow = { readonly entity: EntityName; readonly json: string };

const TEMPLATE_CACHE_CHARACTER_COUNT = 2_000_000;

/** By JSON text, so never stale. Parsing a template takes longer than validating a survey with it. */
const parsedTemplates = new LRUCache<string, EntityRecord>({
  maxSize: TEMPLATE_CACHE_CHARACTER_COUNT,
  sizeCalculation: (_, json) => json.length,
  memoMethod: (json) => JSON.parse(json),
});

function buildSelect({ entity, field }: RecordQuery, index: number, orgParameter: string): string {
  const { table, json } = RECORD_SQL[entity];
  // Unlike `=`, this operator cannot use the stamp index, which would scan the whole org.
  const orgFilter = field === 'id' ? '' : `and org_id is not distinct from ${orgParameter}`;
  return `select '${entity}' as entity, ${json} as json from ${table} stored
    where ${quoteColumn(field)} = any($${index + 1}) ${orgFilter}`;
}

export class PostgresRecordSource implements RecordSource {
  private readonly loadedRecords = new Map<string, EntityRecord>();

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
    return rows.map(({ entity, json }) => {
      const record: EntityRecord =
        entity === 'formTemplate' ? parsedTemplates.memo(json) : JSON.parse(json);
      this.loadedRecords.set(
        `${entity}/${record.id}`,
        this.getLoadedRecord(entity, record.id) ?? record,
      );
      return tagRecord(entity, record);
    });
  }

  /** The first version of a record that `loadRecords` returned. */
  getLoadedRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): EntityRecord<Entity> | undefined {
    return this.loadedRecords.get(`${entity}/${id}`) as EntityRecord<Entity> | undefined;
  }
}

/** Reads an org's records without taking its lock. Changes to the result are never stored. */
export function createRecordReader(database: Queryable, orgId: string): UnitOfWork {
  return new UnitOfWork(orgId, new PostgresRecordSource(database, orgId));
}
