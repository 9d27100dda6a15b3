import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Payload } from '@/domain/sync/protocol';
import { LOOKUP_FIELDS, type LookupField } from '@/domain/sync/record-source';

type FieldIndex = {
  readonly loadedValues: Set<string>;
  /** Ids that have held each value. `listRecords` drops those that no longer hold it. */
  readonly idsByValue: Map<unknown, Set<string>>;
};

/** Records of one entity in memory, by id and by each of its lookup fields. */
export class EntityCache {
  private readonly records = new Map<string, EntityRecord>();
  private readonly indexes: Partial<Record<LookupField, FieldIndex>> = {};

  constructor(private readonly entity: EntityName) {}

  /** The values of `field` for which every matching record is cached. */
  getLoadedValues(field: LookupField): Set<string> {
    return this.getIndex(field).loadedValues;
  }

  getRecord(id: string): EntityRecord | undefined {
    return this.records.get(id);
  }

  listRecords(field: LookupField, value: string): EntityRecord[] {
    const records: EntityRecord[] = [];
    for (const id of this.getIndex(field).idsByValue.get(value) ?? []) {
      const record = this.records.get(id);
      if (record && (record as Payload)[field] === value) {
        records.push(record);
      }
    }
    return records;
  }

  setRecord(record: EntityRecord): void {
    this.records.set(record.id, record);
    this.getLoadedValues('id').add(record.id);
    for (const field of LOOKUP_FIELDS[this.entity]) {
      const { idsByValue } = this.getIndex(field);
      const value = (record as Payload)[field];
      idsByValue.set(value, (idsByValue.get(value) ?? new Set<string>()).add(record.id));
    }
  }

  deleteRecord(id: string): void {
    this.records.delete(id);
  }

  private getIndex(field: LookupField): FieldIndex {
    return (this.indexes[field] ??= { loadedValues: new Set(), idsByValue: new Map() });
  }
}
