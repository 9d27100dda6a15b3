import { tagRecord, type EntityRecord, type TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Payload } from '@/domain/sync/protocol';
import {
  LOOKUP_FIELDS,
  type Lookup,
  type LookupField,
  type RecordQuery,
  type RecordSource,
} from '@/domain/sync/record-source';

type FieldIndex = {
  /** Values for which the source has been queried. */
  readonly loadedValues: Set<string>;
  /** Ids that have held each value. Readers drop those that no longer hold it. */
  readonly idsByValue: Map<unknown, Set<string>>;
};

type EntityCache = {
  readonly records: Map<string, EntityRecord>;
  readonly indexes: Map<LookupField, FieldIndex>;
};

type UndoEntry = { readonly change: TaggedRecord; readonly previous: EntityRecord | undefined };

function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

/**
 * One org's records as the rules see them within a transaction: a read-through cache of the
 * source with uncommitted changes on top. The caller stores `listChanges()` in bulk at the end.
 */
export class UnitOfWork {
  private readonly caches = new Map<EntityName, EntityCache>();
  private readonly undoLog: UndoEntry[] = [];

  constructor(
    private readonly orgId: string,
    private readonly source: RecordSource,
  ) {}

  /** Loads all of `lookups` that are not cached, with one call to the source. */
  async prefetch(lookups: readonly Lookup[]): Promise<void> {
    const queries = new Map<FieldIndex, RecordQuery & { values: string[] }>();
    for (const { entity, field, value } of lookups) {
      const index = this.getIndex(entity, field);
      if (!index.loadedValues.has(value)) {
        index.loadedValues.add(value);
        getOrCreate(queries, index, () => ({ entity, field, values: [] })).values.push(value);
      }
    }
    if (queries.size === 0) {
      return;
    }
    for (const { entity, record } of await this.source.loadRecords([...queries.values()])) {
      if (!this.getCache(entity).records.has(record.id)) {
        this.cacheRecord(entity, record);
      }
    }
  }

  /** The cached record, without querying the source. Another org's record reads as null. */
  peekRecord<Entity extends EntityName>(entity: Entity, id: string): EntityRecord<Entity> | null {
    const record = this.getCache(entity).records.get(id);
    return record?.orgId === this.orgId ? (record as EntityRecord<Entity>) : null;
  }

  async findRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): Promise<EntityRecord<Entity> | null> {
    if (!this.getIndex(entity, 'id').loadedValues.has(id)) {
      await this.prefetch([{ entity, field: 'id', value: id }]);
    }
    return this.peekRecord(entity, id);
  }

  async listRecords<Entity extends EntityName>(
    entity: Entity,
    field: Exclude<LookupField<Entity>, 'id'>,
    value: string,
  ): Promise<EntityRecord<Entity>[]> {
    const { loadedValues, idsByValue } = this.getIndex(entity, field);
    if (!loadedValues.has(value)) {
      await this.prefetch([{ entity, field, value }]);
    }
    const records: EntityRecord<Entity>[] = [];
    for (const id of idsByValue.get(value) ?? []) {
      const record = this.peekRecord(entity, id);
      if (record && (record as Payload)[field] === value) {
        records.push(record);
      }
    }
    return records;
  }

  /** Call after `findRecord(entity, id)`. */
  isOwnedByOtherOrg(entity: EntityName, id: string): boolean {
    return this.getCache(entity).records.has(id) && this.peekRecord(entity, id) === null;
  }

  putRecord<Entity extends EntityName>(entity: Entity, record: EntityRecord<Entity>): void {
    const previous = this.getCache(entity).records.get(record.id);
    this.undoLog.push({ change: tagRecord(entity, record), previous });
    this.cacheRecord(entity, record);
  }

  createSavepoint(): number {
    return this.undoLog.length;
  }

  rollBackTo(savepoint: number): void {
    for (const { change, previous } of this.undoLog.splice(savepoint).reverse()) {
      const { records } = this.getCache(change.entity);
      if (previous) {
        records.set(previous.id, previous);
      } else {
        records.delete(change.record.id);
      }
    }
  }

  /** The last version of each record that was put since `savepoint`, in order of first change. */
  listChanges(savepoint = 0): TaggedRecord[] {
    const changes = new Map<string, TaggedRecord>();
    for (const { change } of this.undoLog.slice(savepoint)) {
      changes.set(`${change.entity}/${change.record.id}`, change);
    }
    return [...changes.values()];
  }

  private cacheRecord(entity: EntityName, record: EntityRecord): void {
    this.getCache(entity).records.set(record.id, record);
    this.getIndex(entity, 'id').loadedValues.add(record.id);
    for (const field of LOOKUP_FIELDS[entity]) {
      const { idsByValue } = this.getIndex(entity, field);
      getOrCreate(idsByValue, (record as Payload)[field], () => new Set()).add(record.id);
    }
  }

  private getCache(entity: EntityName): EntityCache {
    return getOrCreate(this.caches, entity, () => ({ records: new Map(), indexes: new Map() }));
  }

  private getIndex(entity: EntityName, field: LookupField): FieldIndex {
    return getOrCreate(this.getCache(entity).indexes, field, () => ({
      loadedValues: new Set(),
      idsByValue: new Map(),
    }));
  }
}
