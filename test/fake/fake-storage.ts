import { randomUUID } from 'node:crypto';
import type { EntityRecord } from '@/domain/records/entities';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import { getPhotoRemoteUrl } from '@/domain/records/photo';
import type { Actor } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { getReadableRecord } from '@/domain/sync/audience';
import { parsePushEntry } from '@/domain/sync/parse-push';
import type { Changes, PullResponse, PushResponse, PushResult } from '@/domain/sync/protocol';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import { MemoryRecords } from '@/test/support/memory-records';

type Change = { readonly entity: EntityName; readonly id: string; readonly stamp: number };

/** The fake backend's records, change stamps, receipts and photo files, for one org. */
export class FakeStorage {
  readonly records = new MemoryRecords();
  files = new Map<string, Uint8Array>();
  private readonly epoch = randomUUID();
  private readonly changes = new Map<string, Change>();
  private receiptsByUser = new Map<string, Map<string, PushResult>>();
  private lastStamp = 0;

  constructor(readonly orgId: string) {}

  putRecord(entity: EntityName, record: EntityRecord) {
    const key = `${entity}/${record.id}`;
    this.records.putRecord(entity, record);
    this.lastStamp += 1;
    // Deleting first keeps the map in stamp order.
    this.changes.delete(key);
    this.changes.set(key, { entity, id: record.id, stamp: this.lastStamp });
  }

  /** A copy under a new epoch, as a restored backup is. */
  createBackup() {
    const backup = new FakeStorage(this.orgId);
    for (const { entity, id } of this.changes.values()) {
      backup.putRecord(entity, this.records.findRecord(entity, id));
    }
    backup.files = new Map(this.files);
    backup.receiptsByUser = structuredClone(this.receiptsByUser);
    return backup;
  }

  async pull(actor: Actor, since: string | null, pageSize: number): Promise<PullResponse> {
    const sinceStamp = since ? Date.parse(since) : 0;
    const newChanges = [...this.changes.values()].filter(({ stamp }) => stamp > sinceStamp);
    const page = newChanges.slice(0, pageSize);
    const records = this.createUnitOfWork();
    const changes = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, []]));
    for (const { entity, id } of page) {
      const record = await records.runStep(() => getReadableRecord(actor, entity, id, records));
      changes[entity].push(...(record ? [record] : []));
    }
    return {
      changes: changes as unknown as Changes,
      cursor: new Date(page.at(-1)?.stamp ?? sinceStamp).toISOString(),
      hasMore: newChanges.length > pageSize,
      epoch: `${this.epoch}/${actor.role}`,
      serverTime: new Date().toISOString(),
    };
  }

  async push(actor: Actor, items: readonly unknown[]): Promise<PushResponse> {
    const now = new Date().toISOString();
    const records = this.createUnitOfWork();
    const receipts = this.receiptsByUser.get(actor.id) ?? new Map();
    const context = { actor, records, now, createId: randomUUID };
    const { results, newReceipts } = await applyPush(items.map(parsePushEntry), receipts, context);
    this.receiptsByUser.set(actor.id, new Map([...receipts, ...newReceipts]));
    for (const { entity, record } of records.listChanges()) {
      this.putRecord(entity, record);
    }
    return { results, serverTime: now };
  }

  storeFile(fileId: string, content: Uint8Array) {
    this.files.set(fileId, content);
    for (const photo of this.records.listRecords('photo', this.orgId)) {
      if (photo.fileId === fileId) {
        this.putRecord('photo', { ...photo, remoteUrl: getPhotoRemoteUrl(photo.id) });
      }
    }
  }

  private createUnitOfWork() {
    return new UnitOfWork(this.orgId, this.records.createSource(this.orgId));
  }
}
