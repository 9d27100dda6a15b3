import { expect, it } from 'vitest';
import { searchAssets } from '@/services/queries/asset-search';
import { findAssetByLabel } from '@/services/queries/assets';
import { createFakeOrg } from '@/test/fake/fake-org';
import { buildAssetItem, buildWifiDetailItem } from '@/test/support/push-items';

async function createDb() {
  const { phone, siteId, pushFromOffice } = await createFakeOrg();
  const gateway = buildAssetItem(siteId, {
    serial: 'HWTC1A2B3C4D',
    make: 'Harbor',
    model: 'GW-710',
  });
  await pushFromOffice(
    buildAssetItem(siteId, { serial: 'KR2419', mac: '00:00:5E:00:53:B2' }),
    gateway,
    buildWifiDetailItem(gateway.entityId, { mac: '00:00:5E:00:53:A1' }),
  );
  await phone.sync();
  return phone.store.db;
}

it.each([
  ['', ['HWTC1A2B3C4D', 'KR2419']],
  ['r241', ['KR2419']],
  ['gw harbor', ['HWTC1A2B3C4D']],
  ['0000.5e00.53b2', ['KR2419']],
  ['53-a1', ['HWTC1A2B3C4D']],
  ['485754431A2B3C4D', ['HWTC1A2B3C4D']],
  ['%', []],
])('searches for %j', async (search, serials) => {
  const results = await searchAssets(await createDb(), search, 50);
  expect(results.map(({ asset }) => asset.serial)).toEqual(serials);
});

it.each([
  [{ serial: ' kr2419 ' }, 'KR2419'],
  [{ mac: '00:00:5E:00:53:A1' }, 'HWTC1A2B3C4D'],
  [{ serial: 'OTHER', mac: '00:00:5E:00:53:B2' }, undefined],
])('finds the asset of the label %j', async (label, serial) => {
  expect((await findAssetByLabel(await createDb(), label))?.serial).toBe(serial);
});
