import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import {
  createJob,
  createSite,
  getRow,
  openJob,
  pickFromSheet,
  seedJob,
  returnToJobs,
  waitForPendingCount,
} from '@/test/browser/support/jobs';
import {
  chooseOption,
  getButton,
  getField,
  getInput,
  getText,
  openTab,
} from '@/test/browser/support/phone';
import { buildSiteItem, SITE_POINT } from '@/test/support/push-items';

test('acceptance check 2: a new job appears under Assigned, with its notification', async ({
  org,
  server,
  openPhone,
}) => {
  const phone = await openPhone(org.surveyor);
  const pullPushToken = async () =>
    (await org.surveyor.pullRecord('user', org.surveyor.id)).pushToken;
  await expect.poll(pullPushToken).not.toBeNull();
  const pushToken = await pullPushToken();

  const office = await openPhone(org.coordinator);
  await createSite(office, { code: 'DEN-0101', name: 'Union Station' });
  await createJob(office, { siteName: 'Union Station' });

  const findPush = () => server.push.messages.find(({ to }) => to === pushToken);
  await expect.poll(findPush).toMatchObject({ data: { kind: 'assignment' } });
  await phone.evaluate((data) => window.mastlineDevice.receivePush(data), findPush().data);
  await expect(phone.getByRole('heading', { name: 'Assigned', exact: true })).toBeVisible();
  await expect(getRow(phone, 'Union Station')).toContainText('DEN-0101 · CBRS survey');
  await getButton(phone, 'Notifications, 1 unread').click();
  await expect(getText(phone, 'New job assigned')).toBeVisible();
});

test('a new site takes pasted DMS coordinates, and a double tap saves it once', async ({
  org,
  openPhone,
}) => {
  const page = await openPhone(org.coordinator);
  await getButton(page, 'New site').click();
  await getInput(page, 'Site code').fill('DEN-0101');
  await getInput(page, 'Name').fill('Union Station');
  await getInput(page, 'Longitude').fill(`39°45'09"N 104°59'42"W`);
  await expect(getField(page, 'Latitude')).toContainText('Reads as 39.752500');
  await getInput(page, 'Geofence radius').fill('80');
  await getButton(page, 'Save').dblclick();
  await expect(getText(page, 'Site saved')).toBeVisible();
  await returnToJobs(page);
  await waitForPendingCount(page, 0);

  const { site, candidate } = (await org.coordinator.pullAll()).changes;
  const point = {
    plannedLat: expect.closeTo(SITE_POINT.lat, 6),
    plannedLng: expect.closeTo(SITE_POINT.lng, 6),
  };
  expect(site).toMatchObject([{ ...point, code: 'DEN-0101', geofenceRadiusM: 80 }]);
  expect(candidate).toMatchObject([{ ...point, kind: 'primary' }]);
});

test('the site editor shows each problem beside its field', async ({ org, openPhone }) => {
  await org.coordinator.seedItems([buildSiteItem({ code: 'DEN-0101' })]);
  const page = await openPhone(org.coordinator);
  await openTab(page, 'Sites');
  await getButton(page, 'New site').click();
  await getInput(page, 'Site code').fill('den-0101');
  await getInput(page, 'Name').fill('Union Station');
  await getInput(page, 'Latitude').fill('104.995');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Latitude')).toContainText('Must be 90 or less.');
  await expect(getField(page, 'Longitude')).toContainText('This is required.');

  await getButton(page, 'Use my position').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Site code')).toContainText('Another site already has the code');
});

test('a typed coordinate pair is split only when the field is left', async ({ org, openPhone }) => {
  const page = await openPhone(org.coordinator);
  await getButton(page, 'New site').click();
  await getInput(page, 'Latitude').pressSequentially('39.7525, -104.995');
  await getInput(page, 'Name').click();
  await expect(getInput(page, 'Latitude')).toHaveValue('39.7525');
  await expect(getInput(page, 'Longitude')).toHaveValue('-104.995');
});

test('a job needs an assignee, and a double tap saves it once', async ({ org, openPhone }) => {
  await org.coordinator.seedItems([buildSiteItem()]);
  const page = await openPhone(org.coordinator);
  await getButton(page, 'New job').click();
  await pickFromSheet(page, 'Site', 'Larimer rooftop');
  await chooseOption(page, 'Type', 'Asset audit');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Assignee')).toContainText('This is required.');

  await pickFromSheet(page, 'Assignee', 'Test installer');
  await getButton(page, 'Save').dblclick();
  await expect(getText(page, 'Job assigned')).toBeVisible();
  await returnToJobs(page);
  await waitForPendingCount(page, 0);
  expect((await org.installer.pullAll()).changes.job).toHaveLength(1);
});

test('the office reassigns a job and moves its due date', async ({ org, openPhone }) => {
  const { jobId } = await seedJob(org);
  const page = await openPhone(org.coordinator, { timezoneId: 'Pacific/Honolulu' });
  await openJob(page);
  await getButton(page, 'Edit or reassign').click();
  await pickFromSheet(page, 'Assignee', 'Test installer');
  await getButton(page, 'Due date: Mar 1, 2027').click();
  await page.locator('input[type=date]').fill('2099-04-01');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Due Apr 1, 2099')).toBeVisible();
  await expect
    .poll(() => org.installer.pullRecord('job', jobId))
    .toMatchObject({ assigneeId: org.installer.id, dueDate: '2099-04-01' });
});
