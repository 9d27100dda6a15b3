import { SEED_ACCOUNTS, SEED_PASSWORD, type AccountName } from '@/dev/seed/accounts';
import { createSeedClient, type SeedClient } from '@/dev/seed/seed-client';
import { backdateNotifications } from '@/dev/seed/seed-notifications';
import { seedSite } from '@/dev/seed/seed-site';
import { SEED_SITES } from '@/dev/seed/sites';
import { JOB_TYPES, isSurveyJobType, type JobStatus } from '@/domain/records/job';
import { buildUpdate } from '@/domain/sync/write';
import { addUser } from '@/server/accounts/add-user';
import { createOrg } from '@/server/accounts/create-org';
import { openDatabase } from '@/server/database/connection';

/** Each status goes to four sites in a row, one for each job type. */
const STATUS_SEQUENCE: readonly JobStatus[] = [
  'assigned',
  'in_progress',
  'returned',
  'submitted',
  'approved',
  'assigned',
  'approved',
  'submitted',
  'approved',
  'cancelled',
];
const FIRST_SURVEYOR_SITE_COUNT = 20;

async function seedSites(serverUrl: string): Promise<void> {
  const signIn = (name: AccountName): Promise<SeedClient> =>
    createSeedClient(serverUrl, SEED_ACCOUNTS[name].email);
  const coordinator = await signIn('coordinator');
  const installer = await signIn('installer');
  const firstSurveyor = await signIn('surveyor');
  const secondSurveyor = await signIn('secondSurveyor');
  const templates = (await coordinator.pullChanges()).formTemplate;

  for (const [siteIndex, site] of SEED_SITES.entries()) {
    const type = JOB_TYPES[siteIndex % JOB_TYPES.length] ?? 'cbrs_survey';
    const surveyor = siteIndex < FIRST_SURVEYOR_SITE_COUNT ? firstSurveyor : secondSurveyor;
    await seedSite({
      site,
      siteIndex,
      type,
      status: STATUS_SEQUENCE[Math.floor(siteIndex / JOB_TYPES.length)] ?? 'assigned',
      template: templates.find((template) => template.type === type),
      coordinator,
      crew: isSurveyJobType(type) ? surveyor : installer,
    });
  }
}

/** Fills the empty database of a running server with a sample org. */
export async function seedOrg(serverUrl: string, databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, 2);
  try {
    const org = await createOrg(database, 'Front Range Wireless');
    for (const account of Object.values(SEED_ACCOUNTS)) {
      await addUser(database, { ...account, orgId: org.id, password: SEED_PASSWORD });
    }
    const admin = await createSeedClient(serverUrl, SEED_ACCOUNTS.admin.email);
    await admin.pushWrites([buildUpdate('org', org, { sasUserId: 'front-range' })], new Date());
    await seedSites(serverUrl);
    await backdateNotifications(database, org.id);
  } finally {
    await database.$client.end();
  }
}
