import { describe, expect, it } from 'vitest';
import { createFakeOrg } from '@/test/fake/fake-org';
import { buildAssetItem, buildUpdateItem } from '@/test/support/push-items';

function buildReplacement(assetId: string, replacement: ReturnType<typeof buildAssetItem>) {
  const fields = { status: 'replaced', replacedById: replacement.entityId };
  return [replacement, buildUpdateItem('asset', assetId, fields)];
}

/** The phone has pulled two assets. The office has since changed their serials to `SN-1` and `SN-2`. */
async function createOrgWithChangedSerials() {
  const org = await createFakeOrg();
  const assets = [buildAssetItem(org.siteId), buildAssetItem(org.siteId)];
  const [firstId, secondId] = assets.map(({ entityId }) => entityId);
  await org.pushFromOffice(...assets);
  await org.phone.sync();
  org.backend.patchRecord('asset', firstId, { serial: 'SN-1', serialKey: 'SN-1' });
  org.backend.patchRecord('asset', secondId, { serial: 'SN-2', serialKey: 'SN-2' });
  return { ...org, firstId, secondId, queue: org.phone.session.queue };
}

describe('a merge', () => {
  it('is refused while a Replace of the existing asset needs attention', async () => {
    const { phone, queue, siteId, firstId } = await createOrgWithChangedSerials();
    await phone.store.save(buildReplacement(firstId, buildAssetItem(siteId, { serial: 'SN-2' })));
    await phone.store.save([buildAssetItem(siteId, { serial: 'SN-1' })]);
    await phone.sync();
    const [, duplicateEntry] = await phone.listAttentionEntries();

    await expect(queue.mergeDuplicateAsset(duplicateEntry.id)).rejects.toMatchObject({
      problems: [{ code: 'asset_unsynced' }],
    });
  });

  it('keeps its refused values when an older edit of the existing asset is replayed', async () => {
    const { backend, phone, queue, surveyor, siteId, firstId, secondId } =
      await createOrgWithChangedSerials();
    const duplicate = buildAssetItem(siteId, { serial: 'SN-1', model: 'Merged' });
    await phone.store.save(buildReplacement(secondId, duplicate));
    await phone.updateRecord('asset', firstId, { model: 'Edited' });
    await phone.sync();
    backend.patchRecord('asset', secondId, { status: 'decommissioned' });
    await queue.mergeDuplicateAsset((await phone.listAttentionEntries())[0].id);
    await phone.sync();

    backend.patchRecord('user', surveyor.id, { role: 'installer' });
    await phone.sync();

    expect((await phone.store.findRecord('asset', firstId)).model).toBe('Merged');
  });
});

describe('a resend', () => {
  it('keeps the order of two later status changes', async () => {
    const { backend, phone, queue, siteId } = await createOrgWithChangedSerials();
    const duplicate = buildAssetItem(siteId, { serial: 'SN-1' });
    const assetId = duplicate.entityId;
    await phone.store.save([duplicate]);
    await phone.store.save(buildReplacement(assetId, buildAssetItem(siteId)));
    await phone.updateRecord('asset', assetId, { status: 'active' });
    await phone.updateRecord('asset', assetId, { serial: 'SN-3' });
    await phone.sync();

    await queue.resend((await phone.listAttentionEntries())[0].id);
    await phone.sync();

    expect(backend.findRecord('asset', assetId)).toMatchObject({
      serial: 'SN-3',
      status: 'active',
    });
  });

  it('keeps a refused fix when an older edit of that field is replayed', async () => {
    const { backend, phone, queue, surveyor, firstId, secondId } =
      await createOrgWithChangedSerials();
    await phone.updateRecord('asset', firstId, { serial: 'SN-2' });
    await phone.updateRecord('asset', firstId, { model: 'Accepted' });
    await phone.sync();
    await phone.updateRecord('asset', firstId, { serial: 'SN-3', model: 'Fixed' });
    backend.patchRecord('asset', secondId, { serial: 'SN-3', serialKey: 'SN-3' });
    await queue.resend((await phone.listAttentionEntries())[0].id);
    await phone.sync();

    backend.patchRecord('user', surveyor.id, { role: 'installer' });
    await phone.sync();

    expect((await phone.store.findRecord('asset', firstId)).model).toBe('Fixed');
  });
});
