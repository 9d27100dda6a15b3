import { expect, type Page } from '@playwright/test';
import {
  expectServerRecords,
  fillEquipment,
  fillWifiTest,
  openSiteTab,
  saveEditor,
  seedAssets,
} from '@/test/browser/support/assets';
import { scanBarcode } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getRow, openJob, seedJob } from '@/test/browser/support/jobs';
import { chooseOption, getButton, getField, getInput } from '@/test/browser/support/phone';
import { takePhotos } from '@/test/browser/support/photos';
import { buildWifiDetailItem } from '@/test/support/push-items';

async function startInstall(page: Page) {
  await openJob(page);
  await getButton(page, 'Start install').click();
}

test('acceptance check 9: a Wi-Fi install rejects the MAC "12:34"', async ({ org, openPhone }) => {
  await seedJob(org, { type: 'wifi_install', assigneeId: org.installer.id });
  const page = await openPhone(org.installer);
  await startInstall(page);
  await getButton(page, 'Add device').click();
  await fillEquipment(page, { serial: 'HG1', type: 'CPE' });
  await getInput(page, 'MAC address').fill('12:34');
  await getInput(page, 'Network name (SSID)').fill('Harbor');
  await fillWifiTest(page);
  await getButton(page, 'Save').click();
  await expect(getField(page, 'MAC address').getByRole('alert')).toHaveText(
    'Enter the MAC address as XX:XX:XX:XX:XX:XX.',
  );

  await getInput(page, 'MAC address').fill('0000.5e00.53a1');
  await saveEditor(page);
  await expectServerRecords(org, 'wifiDetail').toMatchObject([{ mac: '00:00:5E:00:53:A1' }]);
});

test('an install with two scanned devices and a photo is submitted by Complete', async ({
  org,
  openPhone,
}) => {
  const { jobId } = await seedJob(org, { type: 'wifi_install', assigneeId: org.installer.id });
  const page = await openPhone(org.installer);
  await startInstall(page);
  for (const index of [1, 2]) {
    await getButton(page, 'Add device').click();
    await getButton(page, 'Scan Serial').click();
    await scanBarcode(page, `SN:HG${index};MAC:00005E0053A${index};MODEL:GW-710;SSID:Harbor`);
    await getInput(page, 'Make').fill('Harbor');
    await fillWifiTest(page);
    await expect(getField(page, 'Signal')).toContainText('Good');
    await saveEditor(page);
  }
  await takePhotos(page, page);
  await getButton(page, 'Complete').click();

  await expectServerRecords(org, 'job').toMatchObject([
    { status: 'submitted', insideGeofence: true },
  ]);
  const results = { ssid: 'Harbor', band: '5', channel: 44, signalDbm: -58, downMbps: 412.5 };
  await expectServerRecords(org, 'wifiDetail').toMatchObject([
    { ...results, mac: '00:00:5E:00:53:A1' },
    { ...results, mac: '00:00:5E:00:53:A2' },
  ]);
  await expectServerRecords(org, 'photo').toMatchObject([
    { parentType: 'install', parentId: jobId },
  ]);
});

test("changing an asset's band later requires a channel of the new band", async ({
  org,
  openPhone,
}) => {
  const { assetIds } = await seedAssets(org, { serial: 'HG1', type: 'cpe' });
  await org.coordinator.seedItems([buildWifiDetailItem(assetIds[0])]);
  const page = await openPhone(org.installer);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'HG1').click();
  await getButton(page, 'Edit Wi-Fi details').click();
  await chooseOption(page, 'Band', '2.4 GHz');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Channel')).toContainText('This is required.');

  await getButton(page, /^Channel/).click();
  await expect(getField(page, '2.4 GHz').getByRole('radio')).toHaveCount(14);
  await chooseOption(page, '2.4 GHz', '11');
  await saveEditor(page);
  await expectServerRecords(org, 'wifiDetail').toMatchObject([{ band: '2.4', channel: 11 }]);
});
