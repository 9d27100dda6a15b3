import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Actor } from '@/domain/records/user';
import type { Payload, PushItem } from '@/domain/sync/protocol';
import type { Lookup } from '@/domain/sync/record-source';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

export type RuleContext = {
  readonly actor: Actor;
  readonly records: UnitOfWork;
  /** An ISO instant. Later timestamps are clamped to it. */
  readonly now: string;
  readonly createId: () => string;
};

export type WriteRequest<Entity extends EntityName> = RuleContext & {
  readonly item: PushItem;
  /** Null when the item creates the record. */
  readonly current: EntityRecord<Entity> | null;
};

type FieldName<Entity extends EntityName> = keyof EntityRecord<Entity> & string;

/**
 * How one kind of write is judged. `applyItem` runs the steps in the order declared here.
 * A step refuses the write by throwing a `RuleError`. Steps run within `UnitOfWork.runStep`, and so
 * may run more than once.
 */
export type Rule<Entity extends EntityName> = {
  isAllowed(request: WriteRequest<Entity>): boolean;
  /** Refuses any write to a record in its current state, whatever the payload. */
  checkState?(request: WriteRequest<Entity>, current: EntityRecord<Entity>): void;
  /** Payload fields that only a create sets. */
  readonly immutableFields?: readonly FieldName<Entity>[];
  /** Payload fields that a create or an update sets. All other payload fields are ignored. */
  readonly mutableFields: readonly FieldName<Entity>[];
  /** The values of a new record before the payload is merged in. */
  getDefaults?(request: WriteRequest<Entity>): Partial<EntityRecord<Entity>>;
  /** Exempts the write from last-write-wins, and leaves the record's `updatedAt` unchanged. */
  readonly ignoresUpdatedAt?: boolean;
  /** Validates the merged record against other records, and returns it with its derived fields. */
  apply?(request: WriteRequest<Entity>, next: EntityRecord<Entity>): EntityRecord<Entity>;
  /** Runs once every item of the group is applied, for invariants that span the group. */
  finishGroup?(request: WriteRequest<Entity>, record: EntityRecord<Entity>): void;
  /** Handles `delete`. Without it the record cannot be deleted. */
  remove?(request: WriteRequest<Entity>, current: EntityRecord<Entity>): void;
  /**
   * What the other steps will read for a record with these unvalidated `fields`, so that a batch
   * loads it in bulk. A missing lookup costs one query and changes no result.
   */
  listLookups?(fields: Payload, records: UnitOfWork): Lookup[];
};
