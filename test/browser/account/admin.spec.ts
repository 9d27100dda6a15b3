import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { chooseOption, getButton, getInput, getText } from '@/test/browser/support/phone';

test("an admin changes a person's role and authorization", async ({ org, openPhone }) => {
  const page = await openPhone(org.admin);
  await page.goto(`/admin/people/${org.surveyor.id}`);
  await chooseOption(page, 'Role', 'Coordinator');
  await page.getByRole('switch', { name: 'Authorized' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => org.admin.pullRecord('user', org.surveyor.id))
    .toMatchObject({ role: 'coordinator', authorized: false });
});

test('the last admin cannot be removed', async ({ org, openPhone }) => {
  const page = await openPhone(org.admin);
  await page.goto(`/admin/people/${org.admin.id}`);
  await chooseOption(page, 'Role', 'Surveyor');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'needs at least one active admin')).toBeVisible();
});

test("an admin changes the organization's settings", async ({ org, openPhone }) => {
  const page = await openPhone(org.admin);
  await page.goto('/admin/organization');
  await getInput(page, 'Default geofence radius').fill('500 ft');
  await getInput(page, 'SAS user ID').fill(' front-range ');
  await getInput(page, /^Height above a road/).fill(`18' 6"`);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => org.admin.pullRecord('org', org.id))
    .toMatchObject({
      geofenceRadiusM: 152,
      sasUserId: 'front-range',
      clearanceMinimumsM: { road: 5.6388 },
    });
});
