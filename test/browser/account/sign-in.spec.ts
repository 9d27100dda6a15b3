import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getText, openTab, setDevice, submitSignIn } from '@/test/browser/support/phone';
import { buildUpdateItem } from '@/test/support/push-items';
import { addTestAccount } from '@/test/support/server-org';

const NOT_AUTHORIZED = 'Account not authorized, contact your admin';

test('acceptance check 1: an unauthorized account sees the message and stays on Sign-in', async ({
  server,
  org,
  openPhone,
}) => {
  const account = await addTestAccount(server, org.id, 'surveyor', { authorized: false });
  const page = await openPhone(null);
  await submitSignIn(page, account);
  await expect(getText(page, NOT_AUTHORIZED)).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
});

test('a wrong password is reported', async ({ org, openPhone }) => {
  const page = await openPhone(null);
  await submitSignIn(page, { email: org.surveyor.email, password: 'not the password' });
  await expect(getText(page, 'Wrong email or password.')).toBeVisible();
});

test('a fresh sign-in while offline asks to try again', async ({ org, openPhone }) => {
  const page = await openPhone(null, { device: { isOffline: true } });
  await submitSignIn(page, org.surveyor);
  await expect(getText(page, "Can't reach the server")).toBeVisible();
});

test('a signed-in user starts offline, and Sync says why it cannot run', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.surveyor);
  await setDevice(page, { isOffline: true });
  await page.goto('/profile');
  await getButton(page, /^Sync now/).click();
  await expect(getText(page, "Can't sync while offline")).toBeVisible();
});

test('a disabled user is signed out on the next request', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Profile');
  await org.admin.seedItems([buildUpdateItem('user', org.surveyor.id, { authorized: false })]);
  await page.reload();
  await expect(getText(page, NOT_AUTHORIZED)).toBeVisible();
});

test('a crew member cannot open an admin screen', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await page.goto('/admin/people');
  await expect(page.getByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();
});
