import { expect, it } from 'vitest';
import { createFakeOrg } from '@/test/fake/fake-org';
import { buildJobItem, buildUpdateItem } from '@/test/support/push-items';
import { countJobs, listJobs, listWithdrawnJobsWithDrafts } from '@/services/queries/jobs';

/** Besides these audits, the org has an assigned survey that is due on 2027-03-01. */
async function createJobDatabase() {
  const { phone, siteId, surveyor, pushFromOffice } = await createFakeOrg();
  const [cancelledJob, ...openJobs] = ['2027-01-01', '2027-04-01', '2027-02-01'].map((dueDate) =>
    buildJobItem(siteId, surveyor.id, { dueDate }),
  );
  await pushFromOffice(
    cancelledJob,
    ...openJobs,
    buildUpdateItem('job', cancelledJob.entityId, { status: 'cancelled' }),
  );
  await phone.sync();
  return phone.store.db;
}

it.each([
  [
    'sorts by status, then by due date',
    {},
    10,
    ['2027-02-01', '2027-03-01', '2027-04-01', '2027-01-01'],
  ],
  ['stops at the limit', {}, 2, ['2027-02-01', '2027-03-01']],
  ['filters by type', { type: 'cbrs_survey' }, 10, ['2027-03-01']],
  [
    'searches the site and the assignee together',
    { search: 'larimer surveyor' },
    1,
    ['2027-02-01'],
  ],
] as const)('listJobs %s', async (_, filter, limit, expectedDueDates) => {
  const items = await listJobs(await createJobDatabase(), filter, limit);
  expect(items.map(({ job }) => job.dueDate)).toEqual(expectedDueDates);
});

it('counts neither a job that is due today nor a cancelled one as overdue', async () => {
  expect(await countJobs(await createJobDatabase(), { overdueOn: '2027-03-01' })).toBe(1);
});

it.each(['cancelled', 'reassigned'])('lists a job with a draft once it is %s', async (change) => {
  const { phone, jobId, surveyor, coordinator, buildSurveyItem, backend, pushFromOffice } =
    await createFakeOrg();
  async function listJobIds() {
    await phone.sync();
    return (await listWithdrawnJobsWithDrafts(phone.store.db, surveyor.id, 10)).map(
      ({ job }) => job.id,
    );
  }
  await backend.storage.push(surveyor, [buildSurveyItem({})]);
  expect(await listJobIds()).toEqual([]);
  const payload = change === 'cancelled' ? { status: 'cancelled' } : { assigneeId: coordinator.id };
  await pushFromOffice(buildUpdateItem('job', jobId, payload));
  expect(await listJobIds()).toEqual([jobId]);
});
