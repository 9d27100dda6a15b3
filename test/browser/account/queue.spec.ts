import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import {
  getButton,
  getInput,
  getText,
  openTab,
  setDevice,
  signInAndSync,
  type Credentials,
} from '@/test/browser/support/phone';
import { buildSiteItem, buildUpdateItem } from '@/test/support/push-items';

async function editSite(page: Page, siteId: string, label: RegExp, text: string) {
  await page.goto(`/office/site-editor?id=${siteId}`);
  await getInput(page, label).fill(text);
  await getButton(page, /^Save/).click();
  await expect(page).not.toHaveURL(/site-editor/);
}

async function switchUser(page: Page, user: Credentials) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);
  await setDevice(page, { isOffline: false });
  await signInAndSync(page, user);
}

test('acceptance check 12: signing out with 3 queued items shows the count', async ({
  org,
  openPhone,
}) => {
  const siteItems = [buildSiteItem(), buildSiteItem(), buildSiteItem()];
  await org.coordinator.seedItems(siteItems);
  const page = await openPhone(org.coordinator, {
    device: { permissions: { notifications: 'denied' } },
  });
  await setDevice(page, { isOffline: true });
  for (const { entityId } of siteItems) {
    await editSite(page, entityId, /name$/i, 'Renamed offline');
  }
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Sign out with 3 unsynced items?');

  await test.step('the items are sent after the next sign-in', async () => {
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await setDevice(page, { isOffline: false });
    await signInAndSync(page, org.coordinator);
    await expect
      .poll(() => org.admin.pullRecord('site', siteItems[2].entityId))
      .toMatchObject({ name: 'Renamed offline' });
  });
});

test("a conflict's loser sees both values and applies theirs again", async ({ org, openPhone }) => {
  const siteItem = buildSiteItem();
  await org.admin.seedItems([siteItem]);
  const page = await openPhone(org.coordinator);
  await setDevice(page, { isOffline: true });
  await editSite(page, siteItem.entityId, /name$/i, 'Older name');
  await page.goto('/queue');
  await org.admin.seedItems([buildUpdateItem('site', siteItem.entityId, { name: 'Newer name' })]);
  await setDevice(page, { isOffline: false });
  await expect(getText(page, 'Yours: Older name')).toBeVisible();
  await expect(getText(page, 'Kept: Newer name')).toBeVisible();
  await getButton(page, 'Use mine').click();
  await expect
    .poll(() => org.admin.pullRecord('site', siteItem.entityId))
    .toMatchObject({ name: 'Older name' });
});

test.describe('a refused change', () => {
  let page: Page;
  let siteId: string;

  test.beforeEach(async ({ org, openPhone }) => {
    const siteItem = buildSiteItem({ code: 'DEN-1' });
    siteId = siteItem.entityId;
    await org.admin.seedItems([siteItem]);
    page = await openPhone(org.coordinator);
    await setDevice(page, { isOffline: true });
    await editSite(page, siteId, /code$/i, 'DEN-2');
    await org.admin.seedItems([buildSiteItem({ code: 'DEN-2' })]);
    await setDevice(page, { isOffline: false });
    await page.goto('/queue');
    await expect(getText(page, 'Another site already has the code DEN-2.')).toBeVisible();
  });

  test('is corrected and resent', async ({ org }) => {
    // Online, the accepted correction would clear the entry by itself.
    await setDevice(page, { isOffline: true });
    await editSite(page, siteId, /code$/i, 'DEN-3');
    await page.goto('/queue');
    await getButton(page, 'Resend').click();
    await setDevice(page, { isOffline: false });
    await expect(getText(page, 'Everything is sent')).toBeVisible();
    expect(await org.admin.pullRecord('site', siteId)).toMatchObject({ code: 'DEN-3' });
  });

  test("is discarded, which restores the server's copy", async () => {
    await getButton(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(getText(page, 'Everything is sent')).toBeVisible();
    await page.goto(`/office/site-editor?id=${siteId}`);
    await expect(getInput(page, /code$/i)).toHaveValue('DEN-1');
  });
});

test("the next user of a shared phone neither sees nor sends the last user's work", async ({
  org,
  openPhone,
}) => {
  const siteItem = buildSiteItem();
  const fetchSiteName = async () => (await org.admin.pullRecord('site', siteItem.entityId)).name;
  await org.coordinator.seedItems([siteItem]);
  const page = await openPhone(org.coordinator);
  await setDevice(page, { isOffline: true });
  await editSite(page, siteItem.entityId, /name$/i, 'Renamed offline');

  await switchUser(page, org.admin);
  await openTab(page, 'Sites');
  await expect(getText(page, 'Larimer rooftop')).toBeVisible();
  expect(await fetchSiteName()).toBe('Larimer rooftop');

  await switchUser(page, org.coordinator);
  await expect.poll(fetchSiteName).toBe('Renamed offline');
});
