import { describe, expect, it } from 'vitest';
import { readSyncStates } from '@/services/sync/queue/queue-state';
import { SUBMISSION, createFakeOrg, createPhotoBytes } from '@/test/fake/fake-org';
import {
  buildAssetItem,
  buildCreateItem,
  buildJobItem,
  buildSiteItem,
  buildUpdateItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';

/** The office has registered serial `SN-1` at another site, and the phone has not pulled it. */
async function createOrgWithUnpulledAsset() {
  const org = await createFakeOrg();
  const otherSite = buildSiteItem();
  const installed = buildAssetItem(org.siteId, { serial: 'OLD' });
  const installJob = buildJobItem(org.siteId, org.surveyor.id, { type: 'wifi_install' });
  await org.pushFromOffice(otherSite, installed, installJob);
  await org.phone.sync();
  const existing = buildAssetItem(otherSite.entityId, { serial: 'SN-1', mountHeightM: 6 });
  await org.pushFromOffice(existing);
  return {
    ...org,
    existingId: existing.entityId,
    installedId: installed.entityId,
    installJobId: installJob.entityId,
    duplicate: buildAssetItem(org.siteId, { serial: 'sn-1', type: 'cpe', make: 'Osprey' }),
  };
}

async function createOrgWithRejectedAsset() {
  const org = await createOrgWithUnpulledAsset();
  const assetId = org.duplicate.entityId;
  await org.phone.store.save([org.duplicate]);
  const photoId = await org.phone.addPhoto(createPhotoBytes(), {
    parentType: 'asset',
    parentId: assetId,
  });
  await org.phone.sync();
  const [entry] = await org.phone.listAttentionEntries();
  return { ...org, assetId, photoId, entry, queue: org.phone.session.queue };
}

describe('a rejected item', () => {
  it('waits in one entry with its reason and its dependents', async () => {
    const { phone, entry } = await createOrgWithRejectedAsset();

    expect(entry).toMatchObject({
      problems: [{ code: 'duplicate_serial' }],
      items: [{ entity: 'asset' }, { entity: 'photo' }],
    });
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 1 });
  });

  it('stays on screen', async () => {
    const { phone, assetId } = await createOrgWithRejectedAsset();

    expect(await phone.store.findRecord('asset', assetId)).toMatchObject({ make: 'Osprey' });
    expect(await readSyncStates(phone.store.db, 'asset')).toEqual({ [assetId]: 'attention' });
  });

  it('does not block later items', async () => {
    const { backend, phone, siteId } = await createOrgWithRejectedAsset();
    const asset = buildAssetItem(siteId);

    await phone.store.save([asset]);
    await phone.sync();

    expect(backend.findRecord('asset', asset.entityId)).toBeDefined();
  });

  it('is removed once a later edit of the same fields is accepted', async () => {
    const { phone, installedId } = await createOrgWithUnpulledAsset();
    await phone.updateRecord('asset', installedId, { serial: 'SN-1' });
    await phone.sync();

    await phone.updateRecord('asset', installedId, { serial: 'SN-2' });
    await phone.sync();

    expect(phone.status.attentionCount).toBe(0);
    expect((await phone.store.findRecord('asset', installedId)).serial).toBe('SN-2');
  });
});

describe('resend', () => {
  it.each([
    ['still queued', false],
    ['rejected too', true],
  ])('folds in a fix that is %s', async (_, syncsFirst) => {
    const { backend, phone, queue, entry, assetId, photoId } = await createOrgWithRejectedAsset();
    await phone.updateRecord('asset', assetId, { serial: 'SN-2' });
    if (syncsFirst) {
      await phone.sync();
    }

    await queue.resend(entry.id);
    await phone.sync();

    expect(backend.findRecord('asset', assetId)).toMatchObject({ serial: 'SN-2', make: 'Osprey' });
    expect(backend.storage.files.has(photoId)).toBe(true);
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });

  it('returns an unfixed item to "Needs attention"', async () => {
    const { phone, queue, entry } = await createOrgWithRejectedAsset();

    await queue.resend(entry.id);
    await phone.sync();

    expect(await phone.listAttentionEntries()).toMatchObject([
      { id: entry.id, problems: entry.problems },
    ]);
  });
});

describe('discard', () => {
  it('removes a new record with its dependents and their files', async () => {
    const { phone, queue, entry, assetId, photoId } = await createOrgWithRejectedAsset();

    await queue.discard(entry.id);
    await phone.sync();

    expect(await phone.store.findRecord('asset', assetId)).toBeNull();
    expect(await phone.listRecords('photo')).toEqual([]);
    expect(
      await phone.session.photos.findUri({ fileId: photoId, remoteUrl: null }, 'full'),
    ).toBeNull();
  });

  it("shows the server's latest copy of an edited record", async () => {
    const { backend, phone, installedId } = await createOrgWithUnpulledAsset();
    await phone.updateRecord('asset', installedId, { serial: 'SN-1' });
    await phone.sync();
    backend.patchRecord('asset', installedId, { model: 'From the office' });
    await phone.sync();

    await phone.session.queue.discard((await phone.listAttentionEntries())[0].id);

    expect(await phone.store.findRecord('asset', installedId)).toEqual(
      backend.findRecord('asset', installedId),
    );
  });
});

describe('mergeDuplicateAsset', () => {
  async function mergeAfterSync({ phone }) {
    await phone.sync();
    await phone.session.queue.mergeDuplicateAsset((await phone.listAttentionEntries())[0].id);
    await phone.sync();
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  }

  it('moves the photos and details to the existing asset', async () => {
    const { backend, phone, siteId, existingId, assetId, photoId } =
      await createOrgWithRejectedAsset();

    await mergeAfterSync({ phone });

    expect(backend.findRecord('asset', existingId)).toMatchObject({
      siteId,
      serial: 'SN-1',
      make: 'Osprey',
      mountHeightM: 6,
    });
    expect(backend.findRecord('photo', photoId)).toMatchObject({
      parentId: existingId,
      remoteUrl: expect.any(String),
    });
    expect(await phone.store.findRecord('asset', assetId)).toBeNull();
  });

  it('completes a Wi-Fi install that was submitted with the duplicate', async () => {
    const { backend, phone, duplicate, existingId, installJobId } =
      await createOrgWithUnpulledAsset();
    const assetId = duplicate.entityId;
    await phone.store.saveEach([
      buildUpdateItem('job', installJobId, { status: 'in_progress' }),
      [
        duplicate,
        buildWifiDetailItem(assetId),
        buildCreateItem('jobAsset', { jobId: installJobId, assetId, action: 'added' }),
      ],
      buildUpdateItem('job', installJobId, SUBMISSION),
    ]);

    await mergeAfterSync({ phone });

    expect(await phone.listRecords('wifiDetail')).toMatchObject([{ id: existingId }]);
    expect(backend.listRecords('jobAsset')).toMatchObject([{ assetId: existingId }]);
    expect(backend.findRecord('job', installJobId).status).toBe('submitted');
  });

  it('makes the existing asset the replacement', async () => {
    const { backend, phone, duplicate, existingId, installedId } =
      await createOrgWithUnpulledAsset();
    await phone.store.save([
      duplicate,
      buildUpdateItem('asset', installedId, {
        status: 'replaced',
        replacedById: duplicate.entityId,
      }),
    ]);

    await mergeAfterSync({ phone });

    expect(backend.findRecord('asset', installedId)).toMatchObject({
      status: 'replaced',
      replacedById: existingId,
    });
    expect(backend.findRecord('asset', existingId).replacesId).toBe(installedId);
  });

  it('refuses a crew member when the existing asset is decommissioned', async () => {
    const { backend, phone, queue, entry, existingId } = await createOrgWithRejectedAsset();
    backend.patchRecord('asset', existingId, { status: 'decommissioned' });
    await phone.sync();

    await expect(queue.mergeDuplicateAsset(entry.id)).rejects.toMatchObject({
      problems: [{ code: 'asset_decommissioned' }],
    });
  });
});

describe('deleteQueuedMessage', () => {
  it('removes an unsent message and its photo', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    const photoId = phone.store.createId();
    const message = buildCreateItem('message', { siteId, photoId });
    const sourceUri = phone.captureFile(createPhotoBytes());
    await phone.session.photos.addPhoto(
      { id: photoId, sourceUri, parentType: 'message', parentId: message.entityId },
      [message],
    );

    expect(await phone.session.queue.deleteQueuedMessage(message.entityId)).toBe(true);

    await phone.sync();
    expect([await phone.listRecords('message'), await phone.listRecords('photo')]).toEqual([
      [],
      [],
    ]);
    expect(backend.listRequests('/sync/push')).toEqual([]);
  });

  it('keeps a message that the server may have', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    const message = buildCreateItem('message', { siteId, text: 'On site' });
    await phone.store.save([message]);
    backend.intercept('/sync/push', 'lostReply');
    await phone.sync();

    expect(await phone.session.queue.deleteQueuedMessage(message.entityId)).toBe(false);

    expect(await phone.listRecords('message')).toHaveLength(1);
  });
});
