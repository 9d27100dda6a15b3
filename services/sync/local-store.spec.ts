import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildDelete } from '@/domain/sync/write';
import { readQueue } from '@/services/sync/queue/queue-state';
import { SUBMISSION, createFakeOrg } from '@/test/fake/fake-org';
import type { Phone } from '@/test/support/phone';
import { buildAssetItem, buildSiteItem, buildUpdateItem } from '@/test/support/push-items';

const listPendingItems = async (phone: Phone) => (await readQueue(phone.store.db)).pendingItems;

describe('save', () => {
  it('keeps the record and its outbox item across a restart', async () => {
    const { phone, siteId } = await createFakeOrg();
    const asset = buildAssetItem(siteId, { serial: ' ab-1 ' });
    phone.device.setOnline(false);

    await phone.store.save([asset]);
    await phone.restart();

    const record = await phone.store.findRecord('asset', asset.entityId);
    expect(record).toMatchObject({ serial: 'ab-1', serialKey: 'AB-1', status: 'active' });
    expect(await listPendingItems(phone)).toMatchObject([{ op: 'create', payload: record }]);
  });

  it('writes no plain text to the database files', async () => {
    const { phone, siteId } = await createFakeOrg();

    await phone.store.save([buildAssetItem(siteId, { serial: 'SECRET-SERIAL' })]);

    const content = Buffer.concat(
      readdirSync(phone.directory).map((name) => readFileSync(join(phone.directory, name))),
    );
    expect(content.length).toBeGreaterThan(0);
    expect(content.includes('SECRET-SERIAL') || content.includes('SQLite format')).toBe(false);
  });

  it('queues only the changed fields of an update', async () => {
    const { phone, siteId } = await createFakeOrg();
    const asset = buildAssetItem(siteId);
    await phone.store.save([asset]);
    await phone.sync();

    await phone.updateRecord('asset', asset.entityId, { make: 'Osprey', model: 'SC-4800' });

    const [item] = await listPendingItems(phone);
    expect(item.payload).toEqual({ make: 'Osprey', updatedAt: item.updatedAt });
  });

  it('stores nothing of a group when a rule refuses one write', async () => {
    const { phone, siteId } = await createFakeOrg();

    await expect(phone.store.save([buildAssetItem(siteId), buildSiteItem()])).rejects.toMatchObject(
      { reason: 'forbidden' },
    );

    expect(await phone.listRecords('asset')).toEqual([]);
    expect(await listPendingItems(phone)).toEqual([]);
  });

  it('queues one item when Save is tapped twice', async () => {
    const { phone, siteId } = await createFakeOrg();
    const asset = buildAssetItem(siteId);

    await Promise.all([phone.store.save([asset]), phone.store.save([asset])]);

    expect(await listPendingItems(phone)).toHaveLength(1);
  });

  it('syncs a group that writes one record twice', async () => {
    const { backend, phone, jobId } = await createFakeOrg();

    await phone.store.save([
      buildUpdateItem('job', jobId, { status: 'in_progress' }),
      buildUpdateItem('job', jobId, { ...SUBMISSION, failedVisitReason: 'Gate locked' }),
    ]);
    await phone.sync();

    expect(backend.findRecord('job', jobId)).toMatchObject({
      status: 'submitted',
      failedVisitReason: 'Gate locked',
    });
  });

  it('refuses a group that exceeds one push', async () => {
    const { phone, siteId } = await createFakeOrg();
    const writes = Array.from({ length: 501 }, () => buildAssetItem(siteId));

    await expect(phone.store.save(writes)).rejects.toMatchObject({
      problems: [{ code: 'change_too_large' }],
    });
  });
});

describe('autosave', () => {
  it('collapses into one item until that item is sent', async () => {
    const { phone, buildSurveyItem } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'first' });
    await phone.store.save([survey]);

    await phone.updateRecord('surveyResponse', survey.entityId, { values: { note: 'second' } });

    expect(await listPendingItems(phone)).toMatchObject([
      { op: 'create', payload: { values: { note: 'second' } } },
    ]);
  });

  it('does not change an item whose reply was lost', async () => {
    const { backend, phone, buildSurveyItem } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'first' });
    await phone.store.save([survey]);
    backend.intercept('/sync/push', 'lostReply');
    await phone.sync();

    await phone.updateRecord('surveyResponse', survey.entityId, { values: { note: 'second' } });
    await phone.sync();

    expect(backend.findRecord('surveyResponse', survey.entityId).values).toEqual({
      note: 'second',
    });
  });

  it('restores a deleted draft with an item of its own', async () => {
    const { backend, phone, buildSurveyItem } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'first' });
    await phone.store.save([survey]);
    await phone.store.save([buildDelete('surveyResponse', survey.entityId)]);

    await phone.updateRecord('surveyResponse', survey.entityId, { values: { note: 'second' } });
    await phone.sync();

    expect(backend.findRecord('surveyResponse', survey.entityId)).toMatchObject({
      deletedAt: null,
      values: { note: 'second' },
    });
  });
});

describe('with full storage', () => {
  async function createOrgWithFullPhone() {
    const org = await createFakeOrg();
    const setPageLimit = (pageCount: number) =>
      org.phone.store.db.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`));
    await setPageLimit(1);
    const largeAsset = buildAssetItem(org.siteId, { model: 'x'.repeat(9000) });
    return { ...org, largeAsset, freeStorage: () => setPageLimit(1_000_000) };
  }

  it('rejects a save and stores no part of it', async () => {
    const { phone, largeAsset } = await createOrgWithFullPhone();

    await expect(phone.store.save([largeAsset])).rejects.toMatchObject({
      cause: { code: 'SQLITE_FULL' },
    });

    expect(await phone.listRecords('asset')).toEqual([]);
    expect(await listPendingItems(phone)).toEqual([]);
  });

  it('saves again once there is room, without a restart', async () => {
    const { backend, phone, largeAsset, freeStorage } = await createOrgWithFullPhone();
    await expect(phone.store.save([largeAsset])).rejects.toThrow();

    await freeStorage();
    await phone.store.save([largeAsset]);
    await phone.sync();

    expect(backend.listRecords('asset')).toHaveLength(1);
  });

  it('reports a page that it cannot store, and pulls it later', async () => {
    const { phone, largeAsset, pushFromOffice, freeStorage } = await createOrgWithFullPhone();
    await pushFromOffice(largeAsset);

    expect(await phone.sync()).toBe('storage');
    await freeStorage();

    expect(await phone.sync()).toBe('completed');
    expect(await phone.listRecords('asset')).toHaveLength(1);
  });
});
