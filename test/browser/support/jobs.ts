import { expect, type Page } from '@playwright/test';
import { formatPoint } from '@/domain/geo/point';
import { buildJobItem, buildSiteItem, SITE_POINT } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';
import {
  chooseOption,
  getButton,
  getField,
  getInput,
  getText,
  openTab,
} from '@/test/browser/support/phone';

/** Adds a site and a job for the org's surveyor through the API. */
export async function seedJob(org: TestOrg, jobFields: object = {}, siteFields: object = {}) {
  const site = buildSiteItem(siteFields);
  const job = buildJobItem(site.entityId, org.surveyor.id, jobFields);
  await org.coordinator.seedItems([site, job]);
  return { siteId: site.entityId, jobId: job.entityId };
}

/** A list row whose text contains `text`. */
export function getRow(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

/** Goes back from any screen without unsaved changes to the Jobs tab. */
export async function returnToJobs(page: Page) {
  const jobsTab = page.getByRole('tab', { name: 'Jobs', exact: true });
  const backButton = getButton(page, 'Back');
  await expect(async () => {
    if (await backButton.isVisible()) {
      await backButton.click({ timeout: 2000 });
    }
    await jobsTab.click({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

/** From Jobs to the job's Site detail. */
export async function openJob(page: Page, siteName = 'Larimer rooftop') {
  await getRow(page, siteName).click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}

/** From any tab. Ends on the new site's detail. */
export async function createSite(page: Page, { code, name, point = SITE_POINT }) {
  await openTab(page, 'Sites');
  await getButton(page, 'New site').click();
  await getInput(page, 'Site code').fill(code);
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Latitude').fill(formatPoint(point));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function pickFromSheet(page: Page, fieldLabel: string, optionText: string) {
  await getField(page, fieldLabel).getByRole('button').click();
  const sheet = page.getByRole('dialog', { name: /^Choose/ });
  await sheet.getByRole('button', { name: optionText }).click();
  await expect(sheet).toHaveCount(0);
}

/** From Jobs or a Site detail, where it also ends. */
export async function createJob(
  page: Page,
  { siteName, type = 'CBRS survey', assigneeName = 'Test surveyor' },
) {
  await getButton(page, 'New job').click();
  await pickFromSheet(page, 'Site', siteName);
  await chooseOption(page, 'Type', type);
  await pickFromSheet(page, 'Assignee', assigneeName);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Job assigned')).toBeVisible();
}

export async function openCandidate(page: Page, candidateName = 'Primary') {
  await getField(page, candidateName).getByRole('button').first().click();
  await expect(getInput(page, 'Latitude')).toBeVisible();
}

/** From Site detail, where it also ends. */
export async function captureLocation(page: Page, candidateName = 'Primary') {
  await openCandidate(page, candidateName);
  await getButton(page, 'Capture surveyed location').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();
  await expect(getField(page, candidateName)).toContainText('from planned');
}

export function getSyncBadge(page: Page) {
  return getButton(page, /(Synced .*|Not synced yet)$/);
}

/** On the Jobs tab. */
export function waitForPendingCount(page: Page, count: number) {
  return expect(getSyncBadge(page)).toContainText(new RegExp(`^${count} pending`));
}
