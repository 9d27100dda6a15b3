import { expect } from '@playwright/test';
import {
  expectServerRecords,
  fillEquipment,
  openSiteTab,
  saveEditor,
  seedAssets,
} from '@/test/browser/support/assets';
import { scanBarcode } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getRow } from '@/test/browser/support/jobs';
import { getButton, getField, getInput, getText } from '@/test/browser/support/phone';
import { POINT_400_M_AWAY, buildAssetItem, buildSiteItem } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';

async function seedSpare(org: TestOrg) {
  const depot = buildSiteItem({ name: 'Depot' });
  const spare = buildAssetItem(depot.entityId, { serial: 'SPARE1', model: 'SC-9600' });
  await org.coordinator.seedItems([depot, spare]);
  return { depotId: depot.entityId, spareId: spare.entityId };
}

function expectServerAsset(org: TestOrg, fields: Record<string, unknown>) {
  return expectServerRecords(org, 'asset').toContainEqual(expect.objectContaining(fields));
}

test('acceptance check 6: a replaced asset links to a new active asset', async ({
  org,
  openPhone,
}) => {
  const { siteId, assetIds } = await seedAssets(org, { serial: 'OLD1', ...POINT_400_M_AWAY });
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'OLD1').click();
  await getButton(page, 'Replace').click();
  await getButton(page, 'Scan Serial').click();
  await scanBarcode(page, 'NEW1');
  await saveEditor(page);

  await expect(getText(page, /^Replaced$/)).toBeVisible();
  await expect(getRow(page, 'NEW1')).toContainText('Active');
  await getRow(page, 'NEW1').click();
  await expect(getRow(page, 'OLD1')).toContainText('Replaced');
  await expectServerAsset(org, {
    serial: 'NEW1',
    siteId,
    replacesId: assetIds[0],
    ...POINT_400_M_AWAY,
  });
});

test('a spare from another site can be the replacement', async ({ org, openPhone }) => {
  const { siteId, assetIds } = await seedAssets(org, { serial: 'OLD1' });
  const { spareId } = await seedSpare(org);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'OLD1').click();
  await getButton(page, 'Replace').click();
  await getInput(page, 'Serial').fill('spare1');
  await getButton(page, 'Use it as the replacement').click();
  await expect(getText(page, /^Replaced$/)).toBeVisible();
  await expectServerAsset(org, { id: spareId, siteId, model: 'SC-9600', replacesId: assetIds[0] });
});

test('a duplicate serial is refused and leads to the existing asset', async ({
  org,
  openPhone,
}) => {
  await seedAssets(org, { serial: 'KR1' });
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getButton(page, 'Add asset').click();
  await fillEquipment(page, { serial: ' kr1' });
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Serial')).toContainText('Serial KR1 is already registered.');
  await getButton(page, 'Open that asset').click();
  await expect(getButton(page, 'Replace')).toBeVisible();
});

test('an edit appears in the history of the asset', async ({ org, openPhone }) => {
  await seedAssets(org, { serial: 'KR1' }, { serial: 'KR2', model: 'SC-9600' });
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'KR1').click();
  await getButton(page, 'Edit').click();
  await getInput(page, 'Model').fill('96');
  await getButton(page, 'SC-9600').click();
  await saveEditor(page);
  await expect(getText(page, /SC-4800.*SC-9600/)).toBeVisible();
});

test('a decommissioned asset is read-only, and hidden until the filter shows it', async ({
  org,
  openPhone,
}) => {
  await seedAssets(org, { serial: 'KR1' });
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'KR1').click();
  await getButton(page, 'Decommission').click();
  await getInput(page, 'Reason').fill('Lightning damage');
  await page.getByRole('dialog').getByRole('button', { name: 'Decommission' }).click();
  await expect(getText(page, /^Reason: Lightning damage$/)).toBeVisible();
  await expect(getButton(page, /^(Edit|Replace|Return to service|Take photo)$/)).toHaveCount(0);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('switch')).toBeVisible();
  await expect(getRow(page, 'KR1')).toBeHidden();
  await page.getByRole('switch', { name: 'Show decommissioned (1)' }).click();
  await expect(getRow(page, 'KR1')).toContainText('Decommissioned');
});

test('the office returns a decommissioned asset to service', async ({ org, openPhone }) => {
  await seedAssets(org, { serial: 'KR1', status: 'decommissioned', decommissionReason: 'Mistake' });
  const page = await openPhone(org.coordinator);
  await openSiteTab(page, 'Assets');
  await getButton(page, 'Scan label').click();
  await scanBarcode(page, 'KR1');
  await getButton(page, 'Return to service').click();
  await getButton(page, 'Put in service').click();
  await expectServerAsset(org, { status: 'active', decommissionReason: null });
});

test('an asset scanned at another site can be moved there', async ({ org, openPhone }) => {
  const { siteId } = await seedAssets(org, { serial: 'KR1' });
  const { spareId } = await seedSpare(org);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getButton(page, 'Scan label').click();
  await scanBarcode(page, 'SPARE1');
  await getButton(page, 'Move it here').click();
  await getButton(page, 'Put in service').click();
  await expectServerAsset(org, { id: spareId, siteId });
});

test('an asset moves to a site chosen from the list', async ({ org, openPhone }) => {
  await seedAssets(org, { serial: 'KR1' });
  const { depotId } = await seedSpare(org);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'KR1').click();
  await getButton(page, 'Move to another site').click();
  await getRow(page, 'Depot').click();
  await getButton(page, 'Put in service').click();
  await expectServerAsset(org, { serial: 'KR1', siteId: depotId });
});
