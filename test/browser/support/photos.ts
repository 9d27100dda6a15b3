import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton, getText } from '@/test/browser/support/phone';

/** An EXIF `orientation` of 6 marks landscape pixels as a portrait photo, as a phone's camera does. */
export function createJpeg({ width = 640, height = 480, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Opens the camera from the photo field in `scope`, takes the photos and closes it. */
export async function takePhotos(page: Page, scope: Page | Locator, count = 1) {
  await scope.getByRole('button', { name: 'Take photo' }).click();
  for (let shotCount = 1; shotCount <= count; shotCount += 1) {
    await getButton(page, 'Shutter').click();
    await expect(getText(page, new RegExp(`^${shotCount} photos? taken$`))).toBeVisible();
  }
  await getButton(page, 'Done').click();
}

export async function pickPhotos(page: Page, scope: Page | Locator, jpegs: readonly Buffer[]) {
  const chooserPromise = page.waitForEvent('filechooser');
  await scope.getByRole('button', { name: 'Choose from gallery' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export function getThumbnails(scope: Page | Locator, uploadState = '') {
  return scope.getByRole('button', { name: new RegExp(`^Photo: .*${uploadState}$`) });
}
