import { tagRecord, type EntityRecord } from '@/domain/records/entities';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { RecordSource } from '@/domain/sync/record-source';

/** Record storage in memory, for any number of orgs. */
export class MemoryRecords {
  /** The number of calls to the sources' `loadRecords`. */
  loadCount = 0;
  private readonly tables = new Map(
    ENTITY_NAMES.map((entity) => [entity, new Map<string, EntityRecord>()]),
  );

  putRecord(entity: EntityName, record: EntityRecord) {
    this.tables.get(entity).set(record.id, record);
  }

  findRecord<Entity extends EntityName>(entity: Entity, id: string) {
    return this.tables.get(entity).get(id) as EntityRecord<Entity> | undefined;
  }

  listRecords<Entity extends EntityName>(entity: Entity, orgId: string) {
    const records = [...this.tables.get(entity).values()];
    return records.filter((record) => record.orgId === orgId) as EntityRecord<Entity>[];
  }

  createSource(orgId: string): RecordSource {
    return {
      loadRecords: async (queries) => {
        this.loadCount += 1;
        return queries.flatMap(({ entity, field, values }) => {
          const records =
            field === 'id'
              ? values.flatMap((id) => this.findRecord(entity, id) ?? [])
              : this.listRecords(entity, orgId).filter((record) => values.includes(record[field]));
          return records.map((record) => tagRecord(entity, record));
        });
      },
    };
  }
}
