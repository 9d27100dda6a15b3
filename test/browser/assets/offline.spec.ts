import { expect, type Page } from '@playwright/test';
import {
  expectServerRecords,
  fillEquipment,
  openSiteTab,
  saveEditor,
} from '@/test/browser/support/assets';
import { test } from '@/test/browser/support/fixtures';
import { getRow, returnToJobs, waitForPendingCount } from '@/test/browser/support/jobs';
import { getButton, getInput, getText, openTab, setDevice } from '@/test/browser/support/phone';
import { getThumbnails, takePhotos } from '@/test/browser/support/photos';
import { buildSiteItem } from '@/test/support/push-items';

async function addAssetOffline(page: Page, serial: string) {
  await setDevice(page, { isOffline: true });
  await openSiteTab(page, 'Assets');
  await getButton(page, 'Add asset').click();
  await fillEquipment(page, { serial });
  await takePhotos(page, page, 2);
  await saveEditor(page);
}

test('acceptance check 7: an asset with two photos and a message sync after airplane mode', async ({
  org,
  openPhone,
}) => {
  await org.coordinator.seedItems([buildSiteItem()]);
  const page = await openPhone(org.surveyor);
  await addAssetOffline(page, 'KR1');
  await openTab(page, 'Messages');
  await getInput(page, 'Message').fill('Radio is up');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Queued')).toBeVisible();
  await returnToJobs(page);
  await waitForPendingCount(page, 4);

  await setDevice(page, { isOffline: false });
  await waitForPendingCount(page, 0);
  await openSiteTab(page, 'Assets');
  await getRow(page, 'KR1').click();
  await expect(getThumbnails(page, 'Uploaded')).toHaveCount(2);
  await expectServerRecords(org, 'message').toMatchObject([{ text: 'Radio is up' }]);
});

test('two offline phones that register one serial end with one asset and all photos', async ({
  org,
  openPhone,
}) => {
  await org.coordinator.seedItems([buildSiteItem()]);
  const firstPage = await openPhone(org.surveyor);
  const secondPage = await openPhone(org.installer);
  await addAssetOffline(firstPage, 'KR1');
  await addAssetOffline(secondPage, 'kr1');
  await getRow(secondPage, 'kr1').click();

  await setDevice(firstPage, { isOffline: false });
  const uploadedPhoto = { remoteUrl: expect.any(String) };
  await expectServerRecords(org, 'photo').toMatchObject([uploadedPhoto, uploadedPhoto]);
  await setDevice(secondPage, { isOffline: false });
  await getButton(secondPage, 'Resolve').click();
  await getButton(secondPage, 'Merge').click();
  await returnToJobs(secondPage);
  await waitForPendingCount(secondPage, 0);

  await expectServerRecords(org, 'asset').toMatchObject([{ serial: 'KR1' }]);
  await openSiteTab(secondPage, 'Assets');
  await expect(getRow(secondPage, 'Kestrel')).toHaveCount(1);
  await getRow(secondPage, 'KR1').click();
  await expect(getThumbnails(secondPage, 'Uploaded')).toHaveCount(4);
});
