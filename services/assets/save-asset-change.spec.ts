import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  buildAddition,
  buildAuditChecks,
  buildEdit,
  buildMove,
  buildReplacement,
  buildWifiEdit,
} from '@/domain/assets/asset-changes';
import { buildJobMove } from '@/domain/sync/write';
import { saveAssetChange } from '@/services/assets/save-asset-change';
import { createFakeOrg } from '@/test/fake/fake-org';
import {
  SITE_POINT,
  buildAssetItem,
  buildSiteItem,
  buildUpdateItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';

async function createScenario() {
  const org = await createFakeOrg();
  const { backend, phone, siteId } = org;
  const item = buildAssetItem(siteId, { ...SITE_POINT, mountHeightM: 6, mac: '00:00:5E:00:53:01' });
  await org.pushFromOffice(item);
  await phone.sync();
  const newId = randomUUID();
  return {
    ...org,
    store: phone.store,
    asset: await phone.store.findRecord('asset', item.entityId),
    newId,
    addition: buildAddition(newId, {
      siteId,
      type: 'radio',
      make: 'A',
      model: 'B',
      serial: 'NEW1',
    }),
    async syncActions() {
      await phone.sync();
      return backend.listRecords('jobAsset').map(({ action }) => action);
    },
  };
}

it('records work for the job that the user has started at the site', async () => {
  const { store, jobId, addition, syncActions } = await createScenario();
  await store.save([buildJobMove(jobId, 'in_progress')]);
  await saveAssetChange(store, addition);
  expect(await syncActions()).toEqual(['added']);
});

it('records nothing for a job that is neither opened nor started', async () => {
  const { store, addition, syncActions } = await createScenario();
  await saveAssetChange(store, addition);
  expect(await syncActions()).toEqual([]);
});

it('records repeated edits once', async () => {
  const { store, jobId, asset, syncActions } = await createScenario();
  await saveAssetChange(store, buildEdit(asset, { make: 'X' }), jobId);
  await saveAssetChange(store, buildEdit(asset, { make: 'Y' }), jobId);
  expect(await syncActions()).toEqual(['edited']);
});

it('records nothing for an edit without changes', async () => {
  const { store, jobId, asset, syncActions } = await createScenario();
  await saveAssetChange(store, buildEdit(asset, {}), jobId);
  expect(await syncActions()).toEqual([]);
});

it('keeps only the last audit check of an asset', async () => {
  const { store, siteId, jobId, asset, syncActions } = await createScenario();
  await saveAssetChange(store, buildAuditChecks(siteId, [asset], 'missing'), jobId);
  await saveAssetChange(store, buildAuditChecks(siteId, [asset], 'confirmed'), jobId);
  expect(await syncActions()).toEqual(['confirmed']);
});

it.each(['cancelled', 'reassigned'])(
  'syncs work for a job that was %s meanwhile',
  async (event) => {
    const { store, jobId, coordinator, addition, pushFromOffice, syncActions } =
      await createScenario();
    await saveAssetChange(store, addition, jobId);
    const fields = event === 'cancelled' ? { status: 'cancelled' } : { assigneeId: coordinator.id };
    await pushFromOffice(buildUpdateItem('job', jobId, fields));
    expect(await syncActions()).toEqual(['added']);
  },
);

it('links a replacement back and copies the location before any sync', async () => {
  const { store, asset, newId, addition } = await createScenario();
  await saveAssetChange(store, buildReplacement(asset, newId, addition));
  expect(await store.findRecord('asset', newId)).toMatchObject({
    replacesId: asset.id,
    ...SITE_POINT,
  });
});

it('clears the position and heights of a moved asset', async () => {
  const { store, phone, asset, pushFromOffice } = await createScenario();
  const site = buildSiteItem();
  await pushFromOffice(site);
  await phone.sync();
  await saveAssetChange(store, buildMove(asset, site.entityId));
  expect(await store.findRecord('asset', asset.id)).toMatchObject({
    siteId: site.entityId,
    lat: null,
    mountHeightM: null,
  });
});

it('corrects the MAC of the asset together with that of its Wi-Fi details', async () => {
  const { store, asset } = await createScenario();
  const wifiFields = buildWifiDetailItem(asset.id, { mac: asset.mac }).payload;
  await saveAssetChange(store, buildWifiEdit(asset, null, wifiFields));
  const mac = '00:00:5E:00:53:FF';
  await saveAssetChange(
    store,
    buildWifiEdit(asset, await store.findRecord('wifiDetail', asset.id), { mac }),
  );
  expect(await store.findRecord('asset', asset.id)).toMatchObject({ mac });
});
