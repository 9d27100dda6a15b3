import { expect, type Page } from '@playwright/test';
import { getMap } from '@/test/browser/support/map';
import { chooseImportFile } from '@/test/browser/support/office';
import { getButton } from '@/test/browser/support/phone';
import type { EntryGroup } from '@/test/screens/support/entry';

const SITE_LIST = `Site ID,Name,Latitude,Longitude
DEN-0101,Larimer Square rooftop,39.7481,-104.9995
DEN-0201,Globeville substation,39.7812,-104.9821
DEN-0202,Ruby Hill mast,39.6851,-105.0046
DEN-0203,Berkeley Park pole,,
DEN-0204,City Park boathouse,39.7484,-104.9503`;

async function previewImport(page: Page) {
  await chooseImportFile(page, 'Phase 2.csv', SITE_LIST);
  await expect(getButton(page, 'Columns')).toBeVisible();
}

async function zoomIntoCenter(page: Page) {
  await getMap(page).press('+');
  await getMap(page).press('+');
  await getMap(page).blur();
}

export const OFFICE_GROUP: EntryGroup = {
  name: 'office',
  account: 'coordinator',
  entries: [
    { name: 'office-jobs', link: '/' },
    { name: 'map', link: '/map', steps: [zoomIntoCenter] },
    { name: 'office-sites', link: '/sites' },
    { name: 'office-site', link: '/site/:submittedSite' },
    { name: 'site-editor', link: '/office/site-editor?id=:assignedSite' },
    { name: 'job-editor', link: '/office/job-editor' },
    { name: 'job-assignee', link: '/office/job-editor', steps: [/^Assignee/] },
    { name: 'overview', link: '/office' },
    { name: 'overdue-jobs', link: '/office/jobs?list=overdue' },
    { name: 'open-violations', link: '/office/violations' },
    { name: 'review-queue', link: '/office/review' },
    { name: 'review', link: '/office/review/:submittedJob' },
    { name: 'review-return', link: '/office/review/:submittedJob', steps: ['Return'] },
    { name: 'review-hmno', link: '/office/review/:submittedHmnoJob' },
    { name: 'review-install', link: '/office/review/:submittedInstallJob' },
    { name: 'review-audit', link: '/office/review/:submittedAuditJob' },
    { name: 'package', link: '/office/review/:approvedJob', steps: ['Close-out package'] },
    { name: 'import', link: '/office/import' },
    { name: 'import-preview', link: '/office/import', steps: [previewImport] },
    { name: 'import-columns', link: '/office/import', steps: [previewImport, 'Columns'] },
    { name: 'assign', link: '/office/assign' },
    { name: 'assign-form', link: '/office/assign', steps: [/^Select all/, 'Continue'] },
    { name: 'reassign', link: '/office/reassign' },
    { name: 'export', link: '/office/export' },
  ],
};

export const ADMIN_GROUP: EntryGroup = {
  name: 'admin',
  account: 'admin',
  entries: [
    { name: 'admin-profile', link: '/profile' },
    { name: 'people', link: '/admin/people' },
    { name: 'person', link: '/admin/people/:user' },
    { name: 'invite', link: '/admin/people/invite' },
    { name: 'organization', link: '/admin/organization' },
    { name: 'forms', link: '/admin/forms' },
    { name: 'form', link: '/admin/forms/cbrs_survey', steps: [/^Access \d+ fields/] },
    { name: 'form-field', link: '/admin/forms/cbrs_survey/field?fieldKey=accessMethod' },
    { name: 'form-section', link: '/admin/forms/cbrs_survey/section?sectionKey=access' },
    {
      name: 'form-condition',
      link: '/admin/forms/cbrs_survey/section?sectionKey=radio',
      steps: ['Show it: Always'],
    },
    { name: 'form-preview', link: '/admin/forms/cbrs_survey/preview' },
  ],
};
