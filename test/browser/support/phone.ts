import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { SERVER_URL_KEY } from '@/dev/server-url';
import { DEVICE_STATE_KEY, type DeviceStatePatch } from '@/dev/stand-ins/device-state';
import { SITE_POINT } from '@/test/support/push-items';
import { TEST_PASSWORD } from '@/test/support/server-org';

export type PhoneOptions = BrowserContextOptions & { device?: DeviceStatePatch };
export type Credentials = { email: string; password?: string };

/** A fresh install, in a browser context of its own, positioned at `SITE_POINT`. */
export async function installApp(
  browser: Pick<Browser, 'newContext'>,
  serverUrl: string,
  { device, ...contextOptions }: PhoneOptions = {},
) {
  const context = await browser.newContext({ baseURL: process.env.WEB_APP_URL, ...contextOptions });
  const state = { isPanelHidden: true, position: SITE_POINT, ...device };
  await context.addInitScript(
    (entries) => {
      for (const [key, value] of entries) {
        localStorage[key] ??= value;
      }
    },
    [
      [SERVER_URL_KEY, serverUrl],
      [DEVICE_STATE_KEY, JSON.stringify({ state, version: 0 })],
    ] as const,
  );
  return context.newPage();
}

export async function submitSignIn(page: Page, { email, password = TEST_PASSWORD }: Credentials) {
  await getInput(page, /^(Email|Correo)$/).fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

/** Signs in, and waits until the first sync has stored everything. */
export async function signInAndSync(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab').first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.mastlineDatabase.hasCompletedSync()))
    .toBe(true);
}

export function setDevice(page: Page, patch: DeviceStatePatch) {
  return page.evaluate((state) => window.mastlineDevice.setState(state), patch);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, label: string | RegExp) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** A field's label, control and messages. */
export function getField(page: Page, label: string) {
  return page.getByRole('group', { name: label, exact: true });
}

/** Text on the open screen. Screens beneath it in the stack stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function chooseOption(page: Page, label: string, option: string) {
  return getField(page, label).getByRole('radio', { name: option, exact: true }).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}
