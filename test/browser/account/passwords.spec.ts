import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { SmtpSink } from '@/dev/mail/smtp-sink';
import { test } from '@/test/browser/support/fixtures';
import { chooseOption, getButton, getInput, getText, openTab } from '@/test/browser/support/phone';
import { TEST_PASSWORD, signIn } from '@/test/support/server-org';

const NEW_PASSWORD = 'a new password';

async function setPasswordWithMailedCode(page: Page, mail: SmtpSink, email: string) {
  const findMail = () => mail.messages.find(({ to }) => to.includes(email));
  await expect.poll(findMail).toBeDefined();
  await getInput(page, 'Code').fill(
    /\d{4} ?\d{4}\b/.exec(findMail().text.replaceAll(email, ''))[0],
  );
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

test('an invited user reads the code from the mail and signs in', async ({
  server,
  org,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const adminPage = await openPhone(org.admin);
  await openTab(adminPage, 'Profile');
  await getButton(adminPage, 'People').click();
  await getButton(adminPage, 'Invite someone').click();
  await getInput(adminPage, 'Name').fill('Inés Peña');
  await getInput(adminPage, 'Email').fill(email.toUpperCase());
  await chooseOption(adminPage, 'Role', 'Installer');
  await getButton(adminPage, 'Send invitation').click();
  await expect(getButton(adminPage, /Inés Peña/)).toBeVisible();

  const page = await openPhone(null);
  await getInput(page, 'Email').fill(email);
  await getButton(page, 'I have a code').click();
  await setPasswordWithMailedCode(page, server.mail, email);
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
