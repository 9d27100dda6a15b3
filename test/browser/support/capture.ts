import { expect, type Page } from '@playwright/test';
import {
  POLE_BASE_POSITION,
  POLE_TOP_POSITION,
  type ScreenPoint,
} from '@/dev/stand-ins/ar/pole-scene';
import { getButton, getText, setDevice } from '@/test/browser/support/phone';

export function showBarcode(page: Page, payload: string, format = 'qr') {
  return setDevice(page, { barcodeInView: { payload, format } });
}

/** Holds a barcode in view of the open scanner until the scanner closes. */
export async function scanBarcode(page: Page, payload: string, format = 'qr') {
  const torchButton = getButton(page, 'Turn flashlight on');
  await expect(torchButton).toBeVisible();
  await showBarcode(page, payload, format);
  await expect(torchButton).toBeHidden();
  await setDevice(page, { barcodeInView: null });
}

async function tapScene(page: Page, { x, y }: ScreenPoint) {
  const box = await page.getByTestId('ar-scene').boundingBox();
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
}

/** Taps the base and then the top of the pole in the open AR tool. */
export async function tapPole(page: Page) {
  await expect(getText(page, 'Tap the base')).toBeVisible();
  await tapScene(page, POLE_BASE_POSITION);
  await expect(getText(page, 'Now tap the top')).toBeVisible();
  await tapScene(page, POLE_TOP_POSITION);
}
