import { getAudience } from '@/domain/sync/audience';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Transaction } from '@/server/database/connection';
import type { Change } from '@/server/records/input-columns';
import { PostgresRecordSource } from '@/server/records/postgres-record-source';
import { storeChanges } from '@/server/records/store-changes';

/** The first chunk is small so that PostgreSQL starts early. Later ones grow to save statements. */
const MIN_CHUNK_SIZE = 120;
const CHUNK_GROWTH_FACTOR = 1.5;

/** Stores what is put in `records`. PostgreSQL writes one chunk while the rules produce the next. */
export class ChangeWriter {
  readonly records: UnitOfWork;
  /** A record that changed again after its chunk was sent is listed twice. */
  readonly storedChanges: Change[] = [];

  private readonly writes: Promise<void>[] = [];
  private savepoint = 0;

  /** `baseStamp` is as for `storeChanges`. */
  constructor(
    private readonly transaction: Transaction,
    private readonly orgId: string,
    private readonly baseStamp?: number,
  ) {
    this.records = new UnitOfWork(orgId, new PostgresRecordSource(transaction, orgId));
  }

  /** Sends a chunk if there is one, without waiting for it. Its changes must not be rolled back. */
  async storeFullChunk(): Promise<void> {
    const chunkSize = Math.max(MIN_CHUNK_SIZE, this.savepoint * CHUNK_GROWTH_FACTOR);
    if (this.records.createSavepoint() - this.savepoint >= chunkSize) {
      await this.sendChanges();
    }
  }

  async storeRemainingChanges(): Promise<void> {
    await this.sendChanges();
    await this.waitForChunks();
  }

  /** Rejects with a failed chunk's error. Later statements report only an aborted transaction. */
  async waitForChunks(): Promise<void> {
    await Promise.all(this.writes);
  }

  private async sendChanges(): Promise<void> {
    const { records } = this;
    const changes = await records.runStep(() =>
      records
        .listChanges(this.savepoint)
        .map((change): Change => ({ audience: getAudience(change, records), ...change })),
    );
    const baseStamp = this.baseStamp && this.baseStamp + this.storedChanges.length;
    const write = storeChanges(this.transaction, this.orgId, changes, baseStamp);
    // Marks the rejection as handled until `waitForChunks` reports it.
    write.catch(() => {});
    this.writes.push(write);
    changes.forEach((change) => this.storedChanges.push(change));
    this.savepoint = records.createSavepoint();
  }
}
