import { beforeEach, describe, expect, it } from 'vitest';
import { createMemoryOrg } from '@/test/support/memory-org';
import { MemoryRecords } from '@/test/support/memory-records';
import {
  buildAssetItem,
  buildItem,
  buildSiteItem,
  buildUpdateItem,
  createTimestamp,
  groupItems,
} from '@/test/support/push-items';

let storage: MemoryRecords;
let org: ReturnType<typeof createMemoryOrg>;
let siteId: string;

beforeEach(async () => {
  storage = new MemoryRecords();
  org = createMemoryOrg(storage);
  const siteItem = buildSiteItem();
  await org.pushItem(org.coordinator, siteItem);
  siteId = siteItem.entityId;
});

describe('malformed items', () => {
  it('rejects only the malformed item', async () => {
    const results = await org.pushItems(org.surveyor, [null, buildAssetItem(siteId)]);
    expect(results).toMatchObject([{ status: 'rejected', reason: 'invalid' }, { status: 'ok' }]);
  });

  it('names the text limit', async () => {
    const item = buildAssetItem(siteId, { make: 'x'.repeat(10_001) });
    expect(await org.pushItem(org.surveyor, item)).toMatchObject({
      reason: 'limit',
      message: 'make: The limit is 10,000 characters.',
    });
  });

  it.each(['\u0000', '\ud83d'])('rejects text that PostgreSQL cannot store: %j', async (make) => {
    const result = await org.pushItem(org.surveyor, buildAssetItem(siteId, { make }));
    expect(result.problems).toMatchObject([{ code: 'invalid_character', field: 'make' }]);
  });

  it('gives a field that a create sets to null its default', async () => {
    const item = buildAssetItem(siteId, { status: null });
    await org.pushItem(org.surveyor, item);
    expect(org.getRecord('asset', item.entityId).status).toBe('active');
  });

  it('accepts emoji', async () => {
    const result = await org.pushItem(org.surveyor, buildAssetItem(siteId, { make: '📡' }));
    expect(result.status).toBe('ok');
  });
});

describe('replay', () => {
  it('returns the first result for a repeated id', async () => {
    const rename = buildUpdateItem('site', siteId, { name: 'First' });
    const firstResult = await org.pushItem(org.coordinator, rename);
    await org.pushItem(org.coordinator, buildUpdateItem('site', siteId, { name: 'Second' }));
    expect(await org.pushItem(org.coordinator, rename)).toEqual(firstResult);
  });

  it('applies an id that is repeated within one push once', async () => {
    const item = buildAssetItem(siteId);
    const results = await org.pushItems(org.surveyor, [
      item,
      { ...buildAssetItem(siteId), id: item.id },
    ]);
    expect(results).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
    expect(org.listRecords('asset')).toHaveLength(1);
  });
});

describe('groups', () => {
  it('rolls back every member when one is refused', async () => {
    const items = groupItems([buildAssetItem(siteId), buildAssetItem(siteId, { serial: ' ' })]);
    const results = await org.pushItems(org.surveyor, items);
    expect(results.map(({ reason }) => reason)).toEqual(['group_failed', 'invalid']);
    expect(org.listRecords('asset')).toEqual([]);
  });

  it('fails the group of a malformed member', async () => {
    const results = await org.pushItems(org.surveyor, groupItems([buildAssetItem(siteId), {}]));
    expect(results.map(({ reason }) => reason)).toEqual(['group_failed', 'invalid']);
  });
});

describe('last write wins', () => {
  async function pushOlderAfterNewer() {
    const older = buildUpdateItem('site', siteId, { name: 'Older' });
    await org.pushItem(org.admin, buildUpdateItem('site', siteId, { name: 'Newer' }));
    return org.pushItem(org.coordinator, older);
  }

  it('answers an older item with the server copy', async () => {
    expect(await pushOlderAfterNewer()).toMatchObject({
      status: 'conflict',
      server: { name: 'Newer' },
    });
  });

  it('keeps the losing values in history', async () => {
    await pushOlderAfterNewer();
    expect(org.listRecords('history').at(-1)).toMatchObject({
      action: 'conflict',
      actorId: org.coordinator.id,
      previousValues: { name: 'Newer' },
      values: { name: 'Older' },
    });
  });

  it.each(['2999-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
    'clamps %s to now',
    async (updatedAt) => {
      const item = buildUpdateItem('site', siteId, { name: 'Future' });
      await org.pushItem(org.coordinator, { ...item, updatedAt });
      expect(org.getRecord('site', siteId).updatedAt < createTimestamp()).toBe(true);
    },
  );
});

describe('ownership', () => {
  it('sets orgId and createdBy whatever the payload says', async () => {
    const item = buildAssetItem(siteId, { orgId: siteId, createdBy: org.admin.id });
    await org.pushItem(org.surveyor, item);
    expect(org.getRecord('asset', item.entityId)).toMatchObject({
      orgId: org.org.id,
      createdBy: org.surveyor.id,
    });
  });

  it.each(['create', 'update', 'delete'])("refuses to %s another org's record", async (op) => {
    const otherOrg = createMemoryOrg(storage);
    const item = buildItem('site', op, siteId, buildSiteItem().payload);
    const result = await otherOrg.pushItem(otherOrg.admin, item);
    expect(result.reason).toBe('not_found');
    expect(result.server).toBeUndefined();
  });

  it('refuses to delete a record that is not a draft', async () => {
    const result = await org.pushItem(org.admin, buildItem('site', 'delete', siteId));
    expect(result.reason).toBe('forbidden');
  });
});
