import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { User } from '@/domain/records/user';
import type { Write } from '@/domain/sync/write';
import type { Db, LocalDatabase } from '@/services/database/local-database';
import { findRecord } from '@/services/database/records';
import type { CorrectedClock } from '@/services/sync/corrected-clock';
import { saveGroups } from '@/services/sync/outbox/save-writes';

/** One user's records on this phone. Every write goes through `save` or `saveEach`. */
export class LocalStore {
  /** For reads. */
  readonly db: Db;
  readonly userState: StoreApi<User>;

  constructor(
    readonly database: LocalDatabase,
    readonly clock: CorrectedClock,
    readonly createId: () => string,
    user: User,
  ) {
    this.db = database.db;
    this.userState = createStore(() => user);
  }

  getUser(): User {
    return this.userState.getState();
  }

  async reloadUser(): Promise<void> {
    const user = await this.findRecord('user', this.getUser().id);
    if (user && !isEqual(user, this.getUser())) {
      this.userState.setState(user, true);
    }
  }

  /** The corrected clock, as an ISO instant. */
  getNow(): string {
    return this.clock.getNow();
  }

  findRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): Promise<EntityRecord<Entity> | null> {
    return findRecord(this.db, entity, id);
  }

  /** Saves `writes` as one group, which the server applies together or not at all. Throws `RuleError`. */
  save(writes: readonly Write[]): Promise<void> {
    return this.saveEach([writes]);
  }

  /**
   * Saves all of `changes` or none. Each is a write or a group of writes, and the server judges
   * each by itself. Throws `RuleError`.
   */
  saveEach(changes: readonly (Write | readonly Write[])[]): Promise<void> {
    const groups = changes.map((change) => ('entity' in change ? [change] : change));
    return this.database.runTransaction((transaction) => saveGroups(transaction, this, groups));
  }
}
