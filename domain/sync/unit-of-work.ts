import type { EntityRecord, TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { EntityCache } from '@/domain/sync/entity-cache';
import type { Lookup, LookupField, RecordQuery, RecordSource } from '@/domain/sync/record-source';

type ListField<Entity extends EntityName> = Exclude<LookupField<Entity>, 'id'>;

/** `previous` is the version that the change replaced, and undefined for a new record. */
export type RecordChange = TaggedRecord & { readonly previous: EntityRecord | undefined };

/** Thrown by a synchronous read, and caught by `UnitOfWork.runStep`. */
class CacheMissError extends Error {
  constructor(readonly lookups: readonly Lookup[]) {
    super('A lookup that is not loaded was read outside UnitOfWork.runStep.');
  }
}

/**
 * One org's records as the rules see them within a transaction: a read-through cache of the
 * source with uncommitted changes on top. The caller stores `listChanges()` in bulk at the end.
 */
export class UnitOfWork {
  private readonly caches: Partial<Record<EntityName, EntityCache>> = {};
  private readonly undoLog: RecordChange[] = [];

  constructor(
    private readonly orgId: string,
    private readonly source: RecordSource,
  ) {}

  /** Loads all of `lookups` that are not cached, with one call to the source. */
  async prefetch(lookups: readonly Lookup[]): Promise<void> {
    const queries = new Map<Set<string>, RecordQuery & { values: string[] }>();
    for (const { entity, field, value } of lookups) {
      const loadedValues = this.getCache(entity).getLoadedValues(field);
      if (!loadedValues.has(value)) {
        loadedValues.add(value);
        const query = queries.get(loadedValues) ?? { entity, field, values: [] };
        query.values.push(value);
        queries.set(loadedValues, query);
      }
    }
    if (queries.size === 0) {
      return;
    }
    for (const { entity, record } of await this.source.loadRecords([...queries.values()])) {
      const cache = this.getCache(entity);
      if (!cache.getRecord(record.id)) {
        cache.setRecord(record);
      }
    }
  }

  /**
   * Runs `step`, which may call `getRecord`, `getRecords` and `assertLoaded`. When one of them needs
   * what is not cached, the step's changes are undone, and it runs again once that is loaded. It
   * must therefore have no effect other than `putRecord`.
   */
  async runStep<Result>(step: () => Result): Promise<Result> {
    const savepoint = this.createSavepoint();
    try {
      return step();
    } catch (error) {
      if (!(error instanceof CacheMissError)) {
        throw error;
      }
      this.rollBackTo(savepoint);
      await this.prefetch(error.lookups);
      return this.runStep(step);
    }
  }

  /** Within a step. Loads `lookups` together, where reading them in turn would load each by itself. */
  assertLoaded(lookups: readonly Lookup[]): void {
    if (!lookups.every(({ entity, field, value }) => this.isLoaded(entity, field, value))) {
      throw new CacheMissError(lookups);
    }
  }

  /** Within a step. */
  getRecord<Entity extends EntityName>(entity: Entity, id: string): EntityRecord<Entity> | null {
    if (!this.isLoaded(entity, 'id', id)) {
      throw new CacheMissError([{ entity, field: 'id', value: id }]);
    }
    return this.peekRecord(entity, id);
  }

  /** Within a step. */
  getRecords<Entity extends EntityName>(
    entity: Entity,
    field: ListField<Entity>,
    value: string,
  ): EntityRecord<Entity>[] {
    this.assertLoaded([{ entity, field, value }]);
    return this.peekRecords(entity, field, value);
  }

  findRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): Promise<EntityRecord<Entity> | null> {
    return this.runStep(() => this.getRecord(entity, id));
  }

  listRecords<Entity extends EntityName>(
    entity: Entity,
    field: ListField<Entity>,
    value: string,
  ): Promise<EntityRecord<Entity>[]> {
    return this.runStep(() => this.getRecords(entity, field, value));
  }

  /** The cached record, without querying the source. Another org's record reads as null. */
  peekRecord<Entity extends EntityName>(entity: Entity, id: string): EntityRecord<Entity> | null {
    const record = this.getCache(entity).getRecord(id);
    return record?.orgId === this.orgId ? (record as EntityRecord<Entity>) : null;
  }

  /** The cached records whose `field` equals `value`. The source may hold more. */
  peekRecords<Entity extends EntityName>(
    entity: Entity,
    field: ListField<Entity>,
    value: string,
  ): EntityRecord<Entity>[] {
    return this.getCache(entity)
      .listRecords(field, value)
      .filter(({ orgId }) => orgId === this.orgId) as EntityRecord<Entity>[];
  }

  /** Call after `getRecord(entity, id)`. */
  isOwnedByOtherOrg(entity: EntityName, id: string): boolean {
    const record = this.getCache(entity).getRecord(id);
    return record !== undefined && record.orgId !== this.orgId;
  }

  putRecord<Entity extends EntityName>(entity: Entity, record: EntityRecord<Entity>): void {
    const cache = this.getCache(entity);
    this.undoLog.push({ entity, record, previous: cache.getRecord(record.id) } as RecordChange);
    cache.setRecord(record);
  }

  createSavepoint(): number {
    return this.undoLog.length;
  }

  rollBackTo(savepoint: number): void {
    for (const { entity, record, previous } of this.undoLog.splice(savepoint).reverse()) {
      if (previous) {
        this.getCache(entity).setRecord(previous);
      } else {
        this.getCache(entity).deleteRecord(record.id);
      }
    }
  }

  /** One change for each record that was put since `savepoint`, in order of first change. */
  listChanges(savepoint = 0): RecordChange[] {
    const changes = new Map<string, RecordChange>();
    for (const change of this.undoLog.slice(savepoint)) {
      const key = `${change.entity}/${change.record.id}`;
      const firstChange = changes.get(key);
      changes.set(key, firstChange ? { ...change, previous: firstChange.previous } : change);
    }
    return [...changes.values()];
  }

  private isLoaded(entity: EntityName, field: LookupField, value: string): boolean {
    return this.getCache(entity).getLoadedValues(field).has(value);
  }

  private getCache(entity: EntityName): EntityCache {
    return (this.caches[entity] ??= new EntityCache(entity));
  }
}
