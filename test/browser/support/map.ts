import { expect, type Page } from '@playwright/test';
import { getButton } from '@/test/browser/support/phone';

export function getMap(page: Page) {
  return page.getByTestId('map').filter({ visible: true });
}

export function getMarker(page: Page, name: string | RegExp) {
  return getMap(page).getByRole('button', { name });
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** From the Map tab, where it also ends. */
export async function toggleLayer(page: Page, name: string) {
  await getButton(page, 'Layers').click();
  await page.getByRole('switch', { name }).click();
  await closeSheet(page);
}
