import { randomUUID } from 'node:crypto';
import { RECORD_SCHEMAS, type EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Actor, Role } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { listValidItems, parsePushEntry } from '@/domain/sync/parse-push';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import type { PushResult } from '@/domain/sync/protocol';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import { MemoryRecords } from '@/test/support/memory-records';
import { createTimestamp } from '@/test/support/push-items';

const CREATED_AT = '2020-01-01T00:00:00.000Z';

/** One org in memory, for tests of the rules. */
export function createMemoryOrg(storage = new MemoryRecords()) {
  const orgId = randomUUID();
  const receiptsByUser = new Map<string, Map<string, PushResult>>();

  function insertRecord<Entity extends EntityName>(entity: Entity, fields: object) {
    const base = { id: randomUUID(), orgId, createdAt: CREATED_AT, updatedAt: CREATED_AT };
    const record = RECORD_SCHEMAS[entity].parse({ ...base, ...fields }) as EntityRecord<Entity>;
    storage.putRecord(entity, record);
    return record;
  }

  function insertUser(role: Role, fields: object = {}) {
    const email = `${randomUUID()}@example.com`;
    return insertRecord('user', { name: role, email, role, authorized: true, ...fields });
  }

  async function pushItems(actor: Actor, items: readonly unknown[]) {
    const records = new UnitOfWork(orgId, storage.createSource(orgId));
    const receipts = receiptsByUser.get(actor.id) ?? new Map();
    const context = { actor, records, now: createTimestamp(), createId: randomUUID };
    const entries = items.map(parsePushEntry);
    await prefetchItems(listValidItems(entries), context);
    const { results, newReceipts } = await applyPush(entries, receipts, context);
    receiptsByUser.set(actor.id, new Map([...receipts, ...newReceipts]));
    for (const { entity, record } of records.listChanges()) {
      storage.putRecord(entity, record);
    }
    return results;
  }

  return {
    org: insertRecord('org', { id: orgId, name: 'Test org' }),
    admin: insertUser('admin'),
    coordinator: insertUser('coordinator'),
    surveyor: insertUser('surveyor'),
    installer: insertUser('installer'),
    insertRecord,
    insertUser,
    pushItems,
    pushItem: async (actor: Actor, item: unknown) => (await pushItems(actor, [item]))[0],
    getRecord: <Entity extends EntityName>(entity: Entity, id: string) =>
      storage.findRecord(entity, id),
    listRecords: <Entity extends EntityName>(entity: Entity) => storage.listRecords(entity, orgId),
  };
}
