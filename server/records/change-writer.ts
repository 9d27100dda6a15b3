import { getAudience } from '@/domain/sync/audience';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Transaction } from '@/server/database/connection';
import { PostgresRecordSource } from '@/server/records/postgres-record-source';
import { storeChanges, type Change } from '@/server/records/store-changes';

const CHUNK_SIZE = 100;

/** Stores what is put in `records`. PostgreSQL writes one chunk while the rules produce the next. */
export class ChangeWriter {
  readonly source: PostgresRecordSource;
  readonly records: UnitOfWork;
  /** A record that changed again after its chunk was sent is listed twice. */
  readonly storedChanges: Change[] = [];

  private readonly storedKeys = new Set<string>();
  private readonly writes: Promise<void>[] = [];
  private savepoint = 0;

  /** `baseStamp` is as for `storeChanges`. */
  constructor(
    private readonly transaction: Transaction,
    private readonly orgId: string,
    private readonly baseStamp?: number,
  ) {
    this.source = new PostgresRecordSource(transaction, orgId);
    this.records = new UnitOfWork(orgId, this.source);
  }

  /** Sends a chunk if there is one, without waiting for it. Its changes must not be rolled back. */
  async storeFullChunk(): Promise<void> {
    if (this.records.createSavepoint() - this.savepoint >= CHUNK_SIZE) {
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
    const changes: Change[] = [];
    for (const tagged of this.records.listChanges(this.savepoint)) {
      const key = `${tagged.entity}/${tagged.record.id}`;
      const isNew =
        !this.storedKeys.has(key) && !this.source.getLoadedRecord(tagged.entity, tagged.record.id);
      this.storedKeys.add(key);
      changes.push({ isNew, audience: await getAudience(tagged, this.records), ...tagged });
    }
    const baseStamp = this.baseStamp && this.baseStamp + this.storedChanges.length;
    const write = storeChanges(this.transaction, this.orgId, changes, baseStamp);
    // Marks the rejection as handled until `waitForChunks` reports it.
    write.catch(() => {});
    this.writes.push(write);
    changes.forEach((change) => this.storedChanges.push(change));
    this.savepoint = this.records.createSavepoint();
  }
}
