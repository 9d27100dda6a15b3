import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/dev/chromium';
import { expectServerRecords, fillEquipment, saveEditor } from '@/test/browser/support/assets';
import { writeBarcodeVideo } from '@/test/browser/support/barcode-video';
import { test } from '@/test/browser/support/fixtures';
import { seedJob } from '@/test/browser/support/jobs';
import { getButton, getField, getInput, getText, openTab } from '@/test/browser/support/phone';
import { SITE_POINT } from '@/test/support/push-items';

const SERIAL = 'KR2419X00731';
const VIDEO_PATH = join(tmpdir(), `mastline-barcode-${process.pid}.y4m`);

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});
test.beforeAll(() => writeBarcodeVideo(VIDEO_PATH, SERIAL));
test.afterAll(() => rm(VIDEO_PATH));

test('acceptance check 5: an unknown barcode opens a prefilled editor, and then the saved asset', async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedJob(org);
  const page = await openPhone(org.surveyor, { permissions: ['camera'] });

  await openTab(page, 'Scan');
  await expect(getInput(page, 'Serial')).toHaveValue(SERIAL);
  await expect(getField(page, 'Site')).toContainText('Larimer rooftop');
  await fillEquipment(page);
  await saveEditor(page);

  // Saving returns to the scanner, where the barcode is still in view.
  await expect(getButton(page, 'Replace')).toBeVisible();
  await expect(getText(page, SERIAL)).toBeVisible();
  await expectServerRecords(org, 'asset').toMatchObject([
    { siteId, serial: SERIAL, barcode: SERIAL, ...SITE_POINT },
  ]);
});
