import { expect, it } from 'vitest';
import { putRecords } from '@/services/database/records';
import {
  countApprovalsByWeek,
  countOpenViolations,
  listAssigneeLoads,
} from '@/services/queries/overview';
import { createFakeOrg } from '@/test/fake/fake-org';

/** The fake org's database, which has one assigned job due on 2027-03-01, with `records` added. */
async function createDatabase(entity: 'job' | 'violation', records: readonly object[]) {
  const { phone, jobId } = await createFakeOrg();
  const job = await phone.store.findRecord('job', jobId);
  const rows = records.map((fields, index) => ({ ...job, id: String(index), ...fields }));
  await phone.store.database.runTransaction((transaction) => putRecords(transaction, entity, rows));
  return phone.store.db;
}

it('counts an approval on a week boundary once, in the later week', async () => {
  const db = await createDatabase('job', [
    { status: 'approved', reviewedAt: '2027-03-08' },
    { status: 'returned', reviewedAt: '2027-03-08' },
  ]);
  const weeks = [
    { start: '2027-03-01', end: '2027-03-08' },
    { start: '2027-03-08', end: '2027-03-15' },
  ];
  expect(await countApprovalsByWeek(db, weeks)).toMatchObject([{ jobCount: 0 }, { jobCount: 1 }]);
});

it("counts a person's open jobs, and those due before today", async () => {
  const db = await createDatabase('job', [
    { status: 'returned', dueDate: '2027-02-28' },
    { status: 'submitted', dueDate: '2027-02-28' },
  ]);
  expect(await listAssigneeLoads(db, '2027-03-01')).toMatchObject([
    { openCount: 2, overdueCount: 1 },
  ]);
});

it('does not count a voided violation', async () => {
  const violation = { category: 'grounding', severity: 'high' };
  const db = await createDatabase('violation', [
    violation,
    { ...violation, voidReason: 'Mistake' },
  ]);
  expect(await countOpenViolations(db)).toEqual({ high: 1 });
});
