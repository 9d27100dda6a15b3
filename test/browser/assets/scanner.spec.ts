import { expect } from '@playwright/test';
import {
  expectServerRecords,
  fillEquipment,
  openSiteTab,
  saveEditor,
  seedAssets,
} from '@/test/browser/support/assets';
import { scanBarcode, showBarcode } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { getButton, getField, getInput, getText, openTab } from '@/test/browser/support/phone';

test('acceptance check 11: a denied camera shows a blocked message with a settings link', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.surveyor, { device: { permissions: { camera: 'denied' } } });
  await openTab(page, 'Scan');
  await expect(getText(page, 'Camera access is blocked')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => window.mastlineDevice.getState().settingsOpenCount)).toBe(1);

  await getInput(page, 'Or type the serial').fill('KR/50%25&1');
  await getButton(page, 'Continue').click();
  await expect(getInput(page, 'Serial')).toHaveValue('KR/50%25&1');
});

test('a product code becomes the serial only if the user overrules', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Scan');
  await showBarcode(page, '9524177301841', 'ean13');
  await expect(getText(page, "That's a product code, not a serial")).toBeVisible();
  await getButton(page, 'Use it as the serial').click();
  await expect(getInput(page, 'Serial')).toHaveValue('9524177301841');
});

test("a label's Wi-Fi password reaches neither the route nor the server", async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Scan');
  await scanBarcode(page, 'SN:HG24A1;SSID:Harbor;PASSWORD:made-up-phrase');
  await expect(getField(page, 'Site')).toContainText('Larimer rooftop');
  expect(page.url()).not.toContain('made-up');
  await fillEquipment(page);
  await saveEditor(page);
  await expectServerRecords(org, 'asset').toMatchObject([{ serial: 'HG24A1', barcode: null }]);
});

test('"Save and scan next" keeps the site, type, make and model', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openSiteTab(page, 'Assets');
  await getButton(page, 'Add asset').click();
  await fillEquipment(page, { serial: 'RACK1', type: 'Antenna' });
  await getButton(page, 'Save and scan next').click();
  await scanBarcode(page, 'RACK2');
  await expect(getInput(page, 'Serial')).toHaveValue('RACK2');
  await saveEditor(page);

  const shared = { siteId, type: 'antenna', make: 'Kestrel', model: 'SC-4800' };
  await expectServerRecords(org, 'asset').toMatchObject([
    { ...shared, serial: 'RACK1' },
    { ...shared, serial: 'RACK2' },
  ]);
});

test('search finds an asset by its MAC in another spelling', async ({ org, openPhone }) => {
  await seedAssets(org, { serial: 'KR1', mac: '00:00:5E:00:53:B2' }, { serial: 'KR2' });
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Scan');
  await getButton(page, 'Search assets').click();
  await expect(getRow(page, 'KR2')).toBeVisible();
  await page.getByRole('searchbox').fill('0000.5e00.53b2');
  await expect(getRow(page, 'Kestrel')).toHaveText([/KR1/]);
});
