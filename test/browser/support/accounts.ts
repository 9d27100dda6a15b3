import { expect, type Page } from '@playwright/test';
import type { SmtpSink } from '@/dev/mail/smtp-sink';
import { chooseOption, getButton, getInput } from '@/test/browser/support/phone';

export const NEW_PASSWORD = 'a new password';

/** From People, where it also ends. */
export async function invitePerson(page: Page, { name, email, role }) {
  await getButton(page, 'Invite someone').click();
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Email').fill(email);
  await chooseOption(page, 'Role', role);
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, new RegExp(name))).toBeVisible();
}

export async function setPasswordWithMailedCode(page: Page, mail: SmtpSink, email: string) {
  const findMail = () => mail.messages.find(({ to }) => to.includes(email));
  await expect.poll(findMail).toBeDefined();
  await getInput(page, 'Code').fill(
    /\d{4} ?\d{4}\b/.exec(findMail().text.replaceAll(email, ''))[0],
  );
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

/** From Sign-in to Jobs. */
export async function acceptInvitation(page: Page, mail: SmtpSink, email: string) {
  await getInput(page, 'Email').fill(email);
  await getButton(page, 'I have a code').click();
  await setPasswordWithMailedCode(page, mail, email);
}
