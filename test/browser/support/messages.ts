import { expect, type Page } from '@playwright/test';
import { openJob } from '@/test/browser/support/jobs';
import { getButton, getInput, openTab } from '@/test/browser/support/phone';

/** From Jobs to the Messages tab of the job's site. */
export async function openThread(page: Page) {
  await openJob(page);
  await openTab(page, /^Messages/);
}

export function getMessage(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function sendMessage(page: Page, text: string) {
  await getInput(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessage(page, text)).toBeVisible();
}
