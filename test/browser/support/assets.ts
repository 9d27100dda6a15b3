import { expect, type Page } from '@playwright/test';
import type { EntityName } from '@/domain/records/entity-name';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { chooseOption, getButton, getInput, getText, openTab } from '@/test/browser/support/phone';
import { buildAssetItem } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';

/** Adds a site with an audit job and one asset for each of `assetFields`. */
export async function seedAssets(org: TestOrg, ...assetFields: object[]) {
  const { siteId, jobId } = await seedJob(org);
  const items = assetFields.map((fields) => buildAssetItem(siteId, fields));
  await org.coordinator.seedItems(items);
  return { siteId, jobId, assetIds: items.map(({ entityId }) => entityId) };
}

/** A polling assertion on the server's records of `entity`. */
export function expectServerRecords(org: TestOrg, entity: EntityName) {
  return expect.poll(async (): Promise<object[]> => [
    ...(await org.coordinator.pullAll()).changes[entity],
  ]);
}

/** From any tab. */
export async function openSiteTab(page: Page, tab: string, siteName = 'Larimer rooftop') {
  await openTab(page, 'Sites');
  await getRow(page, siteName).click();
  await openTab(page, new RegExp(`^${tab}`));
}

export async function fillEquipment(page: Page, { serial = '', type = 'Radio' } = {}) {
  if (serial) {
    await getInput(page, 'Serial').fill(serial);
  }
  await chooseOption(page, 'Type', type);
  await getInput(page, 'Make').fill('Kestrel');
  await getInput(page, 'Model').fill('SC-4800');
}

export async function saveEditor(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Fills the Wi-Fi fields that no label supplies. */
export async function fillWifiTest(page: Page) {
  await chooseOption(page, 'Band', '5 GHz');
  await getButton(page, /^Channel/).click();
  await chooseOption(page, '5 GHz', '44');
  await expect(getText(page, 'Choose a channel')).toHaveCount(0);
  await getInput(page, 'Signal').fill('-58');
  await getInput(page, 'Download').fill('412,5');
  await getInput(page, 'Upload').fill('38');
}
