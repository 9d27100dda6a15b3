import { expect, type Page } from '@playwright/test';
import { openJob } from '@/test/browser/support/jobs';
import { getButton, getInput, getText, openTab } from '@/test/browser/support/phone';

/** From Jobs to the review of the site's submitted job. */
export async function openReview(page: Page, siteName?: string) {
  await openTab(page, 'Submitted');
  await openJob(page, siteName);
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
}

/** On a review, where it also ends. */
export async function returnJob(page: Page, note: string) {
  await getButton(page, 'Return').click();
  await getInput(page, 'What needs correcting').fill(note);
  await getButton(page, 'Return job').click();
  await expect(getText(page, 'Job returned')).toBeVisible();
}

/** On a review, where it also ends. Waits until every photo has arrived. */
export async function approveJob(page: Page) {
  await expect(getText(page, /photos? ha(s|ve) arrived/)).toHaveCount(0);
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Job approved')).toBeVisible();
}
