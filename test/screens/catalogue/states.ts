import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { SEED_ACCOUNTS, SEED_PASSWORD } from '@/dev/seed/accounts';
import { SEED_SITES } from '@/dev/seed/sites';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import type { Changes } from '@/domain/sync/protocol';
import { createSite, returnToJobs } from '@/test/browser/support/jobs';
import { sendMessage } from '@/test/browser/support/messages';
import { getButton, submitSignIn } from '@/test/browser/support/phone';
import type { EntryGroup } from '@/test/screens/support/entry';

const OFFLINE = { isOffline: true };

async function signInUnauthorized(page: Page) {
  await submitSignIn(page, { email: SEED_ACCOUNTS.unauthorized.email, password: SEED_PASSWORD });
  await expect(page.getByRole('alert')).toBeVisible();
}

function waitForRetryButton(page: Page) {
  return expect(getButton(page, 'Try again')).toBeVisible();
}

/** The server knows the code, although this phone has not received its site. */
async function saveDuplicateSite(page: Page) {
  await createSite(page, SEED_SITES[0]);
  await returnToJobs(page);
  await getButton(page, /needs attention/).click();
}

export const SIGNED_OUT_GROUP: EntryGroup = {
  name: 'signed-out',
  account: null,
  entries: [
    { name: 'sign-in', link: '/sign-in' },
    { name: 'forgot-password', link: '/forgot-password' },
    { name: 'set-password', link: '/set-password' },
    { name: 'sign-in-refused', link: '/sign-in', steps: [signInUnauthorized] },
  ],
};

export const EMPTY_GROUP: EntryGroup = {
  name: 'empty',
  account: 'admin',
  editChanges: ({ org, user, formTemplate }) => ({
    ...(Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, []])) as Changes),
    org,
    user,
    formTemplate,
  }),
  entries: [
    { name: 'empty-jobs', link: '/' },
    { name: 'empty-map', link: '/map' },
    { name: 'empty-sites', link: '/sites' },
    { name: 'empty-inbox', link: '/inbox' },
    { name: 'empty-assets', link: '/asset/search' },
    { name: 'empty-overview', link: '/office' },
    { name: 'empty-queue', link: '/queue' },
    { name: 'loading', link: '/site/:assignedSite', device: { databaseMode: 'stalled' } },
    { name: 'error-record', link: '/asset/:radio' },
    {
      name: 'error-notification',
      link: `/notification?kind=message&refId=${randomUUID()}`,
      steps: [waitForRetryButton],
    },
    { name: 'error-link', link: '/missing' },
    { name: 'queue-attention', link: '/', steps: [saveDuplicateSite], endPath: '/queue' },
    { name: 'error-query', link: '/site/:cbrsSite', device: { databaseMode: 'failing' } },
  ],
};

export const OFFLINE_GROUP: EntryGroup = {
  name: 'offline',
  account: 'surveyor',
  entries: [
    {
      name: 'offline-messages',
      link: '/site/:hmnoSite?tab=messages',
      steps: [(page: Page) => sendMessage(page, 'No signal at the pole. I will sync tonight.')],
    },
    { name: 'offline-jobs', link: '/' },
    { name: 'offline-map', link: '/map' },
    { name: 'offline-site', link: '/site/:assignedSite' },
    { name: 'offline-site-assets', link: '/site/:assignedSite?tab=assets' },
    { name: 'offline-survey', link: '/survey/:cbrsDraft' },
    { name: 'offline-photo', link: '/photo/:photo' },
    { name: 'offline-queue', link: '/queue' },
    { name: 'offline-sign-out', link: '/profile', steps: ['Sign out'] },
  ].map((entry) => ({ ...entry, device: OFFLINE })),
};

export const LONG_NAME_GROUP: EntryGroup = {
  name: 'long-names',
  account: 'admin',
  editChanges: (changes) => ({
    ...changes,
    org: changes.org.map((org) => ({ ...org, name: `${org.name} Infrastructure Services` })),
    user: changes.user.map((user) => ({ ...user, name: `${user.name} de la Cruz-Wojciechowski` })),
    site: changes.site.map((site) => ({
      ...site,
      code: `${site.code}-SMALLCELL-PHASE2-REV3`,
      name: `${site.name}, north-east corner of the upper parking structure`,
    })),
    asset: changes.asset.map((asset) => ({
      ...asset,
      model: `${asset.model} outdoor dual-carrier with integrated antenna`,
      serial: asset.serial.repeat(4),
    })),
  }),
  entries: [
    { name: 'long-jobs', link: '/' },
    { name: 'long-profile', link: '/profile' },
    { name: 'long-site', link: '/site/:cbrsSite' },
    { name: 'long-asset', link: '/asset/:radio' },
    { name: 'long-assets', link: '/asset/search' },
    { name: 'long-overview', link: '/office' },
    { name: 'long-review', link: '/office/review/:submittedJob' },
    { name: 'long-people', link: '/admin/people' },
  ],
};
