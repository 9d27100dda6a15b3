import { expect, type Page } from '@playwright/test';
import { SEED_SITES } from '@/dev/seed/sites';
import { DEFAULT_DEVICE_STATE, type DeviceStatePatch } from '@/dev/stand-ins/device-state';
import { offsetPoint } from '@/domain/geo/point';
import { test } from '@/test/browser/support/fixtures';
import { getButton, setDevice, signInAndSync } from '@/test/browser/support/phone';
import { getEndPath, type Entry, type EntryGroup } from '@/test/screens/support/entry';
import { waitForRendering } from '@/test/screens/support/rendering';
import { findSampleIds } from '@/test/screens/support/sample-ids';
import { applyVariant, VARIANTS } from '@/test/screens/support/variants';

const ENTRY_TIMEOUT_MS = 60_000;

const INITIAL_DEVICE_STATE: DeviceStatePatch = {
  ...DEFAULT_DEVICE_STATE,
  isPanelHidden: true,
  position: offsetPoint(SEED_SITES[0].point, 12, -8),
  permissions: { camera: 'granted', location: 'granted', motion: 'granted' },
};

/** Closes every dialog, sheet and stacked screen. */
async function closeEntry(page: Page) {
  await setDevice(page, { databaseMode: 'working' });
  await applyVariant(page, VARIANTS.phone);
  const dialogs = page.getByRole('dialog');
  const closeButton = dialogs.getByRole('button', { name: /^(Close|Discard)$/ }).last();
  await expect(async () => {
    if (await closeButton.isVisible()) {
      await closeButton.dispatchEvent('click', {}, { timeout: 1000 });
    } else if ((await dialogs.count()) > 0) {
      await page.keyboard.press('Escape');
    } else {
      await page.evaluate(() => window.mastlineRouter.canDismiss() && window.mastlineRouter.back());
    }
    await waitForRendering(page);
    expect(await dialogs.count()).toBe(0);
    expect(await page.evaluate(() => window.mastlineRouter.canDismiss())).toBe(false);
  }).toPass({ intervals: [0], timeout: ENTRY_TIMEOUT_MS });
}

async function openEntry(page: Page, entry: Entry, ids: Record<string, string>) {
  const insertIds = (path: string) => path.replace(/:(\w+)/g, (_match, name) => ids[name]);
  await setDevice(page, { ...INITIAL_DEVICE_STATE, ...entry.device });
  await page.evaluate((href) => window.mastlineRouter.navigate(href), insertIds(entry.link));
  await waitForRendering(page);
  for (const step of entry.steps ?? []) {
    await (typeof step === 'function' ? step(page) : getButton(page, step).first().click());
    await waitForRendering(page);
  }
  const expectedPath = insertIds(getEndPath(entry));
  await expect(page).toHaveURL(({ pathname }) => pathname === expectedPath);
}

/** Declares a test that opens each entry of `group` in turn, and calls `visitEntry` on it. */
export function testEntries(
  { name, account, editChanges, entries }: EntryGroup,
  visitEntry: (page: Page, entry: Entry) => Promise<void>,
) {
  test(name, async ({ openPhone, sampleOrg, server }, testInfo) => {
    test.setTimeout(testInfo.timeout + entries.length * ENTRY_TIMEOUT_MS);
    const ids = await findSampleIds(server.url);
    const page = await openPhone(null, { device: INITIAL_DEVICE_STATE, reducedMotion: 'reduce' });
    if (editChanges) {
      await page.route(/\/sync(\?|$)/, async (route) => {
        const response = await route.fetch();
        const body = await response.json();
        await route.fulfill({ response, json: { ...body, changes: editChanges(body.changes) } });
      });
    }
    await expect(getButton(page, 'Sign in')).toBeVisible();
    if (account) {
      await signInAndSync(page, sampleOrg[account]);
    }
    for (const entry of entries) {
      const visit = test.step(entry.name, async () => {
        await openEntry(page, entry, ids);
        await visitEntry(page, entry);
      });
      await expect.soft(visit, entry.name).resolves.toBeUndefined();
      await closeEntry(page);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
