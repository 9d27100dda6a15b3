import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  acceptInvitation,
  invitePerson,
  NEW_PASSWORD,
  setPasswordWithMailedCode,
} from '@/test/browser/support/accounts';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getInput, getText, openTab } from '@/test/browser/support/phone';
import { TEST_PASSWORD, signIn } from '@/test/support/server-org';

test('an invited user reads the code from the mail and signs in', async ({
  server,
  org,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const adminPage = await openPhone(org.admin);
  await openTab(adminPage, 'Profile');
  await getButton(adminPage, 'People').click();
  await invitePerson(adminPage, {
    name: 'Inés Peña',
    email: email.toUpperCase(),
    role: 'Installer',
  });

  const page = await openPhone(null);
  await acceptInvitation(page, server.mail, email);
  await openTab(page, 'Profile');
  await expect(getText(page, 'Installer · Test org')).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ server, org, openPhone }) => {
  const page = await openPhone(null);
  await getButton(page, 'Forgot password?').click();
  await getInput(page, 'Email').fill(org.surveyor.email);
  await getButton(page, 'Send code').click();
  await setPasswordWithMailedCode(page, server.mail, org.surveyor.email);
  await expect(getText(page, 'No jobs assigned')).toBeVisible();
});

test('a signed-in user changes the password', async ({ server, org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Profile');
  await getButton(page, 'Change password').click();
  await getInput(page, 'Current password').fill(TEST_PASSWORD);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  expect((await signIn(server.url, org.surveyor.email, NEW_PASSWORD)).id).toBe(org.surveyor.id);
});

test('an address with + and % reaches the next screen unchanged', async ({ openPhone }) => {
  const email = 'a+b%41@example.com';
  const page = await openPhone(null);
  await getInput(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(getInput(page, 'Email')).toHaveValue(email);
});
