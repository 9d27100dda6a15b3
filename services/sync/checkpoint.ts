import type { Db } from '@/services/database/local-database';
import { findLocalValue, putLocalValue } from '@/services/database/local-values';
import type { ClockState } from '@/services/sync/corrected-clock';

const CHECKPOINT_KEY = 'sync.checkpoint';

/** The stored progress of sync. */
export type Checkpoint = {
  readonly cursor: string | null;
  readonly epoch: string | null;
  /** Counts epoch changes. A record that the current generation has not delivered is stale. */
  readonly generation: number;
  /** True from an epoch change until everything has been pulled again. */
  readonly isResyncing: boolean;
  readonly lastSyncAt: string | null;
  readonly hasNotifiedFailure: boolean;
  readonly clock: ClockState;
};

const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: null,
  epoch: null,
  generation: 0,
  isResyncing: false,
  lastSyncAt: null,
  hasNotifiedFailure: false,
  clock: { offsetMs: 0, minimumMs: 0 },
};

export async function readCheckpoint(db: Db): Promise<Checkpoint> {
  return { ...INITIAL_CHECKPOINT, ...(await findLocalValue<Checkpoint>(db, CHECKPOINT_KEY)) };
}

/** Call inside a transaction. */
export async function updateCheckpoint(db: Db, changes: Partial<Checkpoint>): Promise<void> {
  await putLocalValue(db, CHECKPOINT_KEY, { ...(await readCheckpoint(db)), ...changes });
}
