import { beforeEach, describe, expect, it } from 'vitest';
import {
  POINT_400_M_AWAY,
  SITE_POINT,
  buildAssetItem,
  buildJobItem,
  buildUpdateItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { createRuleScenario, type RuleScenario } from '@/test/support/rule-scenario';

const START = { status: 'in_progress' };
const SUBMIT = { status: 'submitted', ...SITE_POINT };

let org: RuleScenario;

async function startJob(jobType: string) {
  org = await createRuleScenario(jobType);
  await org.updateJob(org.surveyor, START);
}

beforeEach(() => startJob('asset_audit'));

describe('assignment', () => {
  it('notifies the assignee', () => {
    expect(org.listRecords('notification')).toMatchObject([
      { userId: org.surveyor.id, kind: 'assignment', refId: org.jobId },
    ]);
  });

  it('is forbidden to a crew member', async () => {
    const result = await org.pushItem(org.surveyor, buildJobItem(org.siteId, org.surveyor.id));
    expect(result.reason).toBe('forbidden');
  });

  it('refuses a disabled assignee', async () => {
    const { id } = org.insertUser('surveyor', { authorized: false });
    expect((await org.updateJob(org.coordinator, { assigneeId: id })).reason).toBe('invalid');
  });
});

describe('status moves', () => {
  it('refuses a move that skips a status', async () => {
    expect((await org.updateJob(org.coordinator, { status: 'approved' })).reason).toBe(
      'bad_transition',
    );
  });

  it('forbids the office to submit', async () => {
    expect((await org.updateJob(org.coordinator, SUBMIT)).reason).toBe('forbidden');
  });

  it('forbids the assignee to approve', async () => {
    await org.updateJob(org.surveyor, SUBMIT);
    expect((await org.updateJob(org.surveyor, { status: 'approved' })).reason).toBe('forbidden');
  });

  it('requires a note to return a job', async () => {
    await org.updateJob(org.surveyor, SUBMIT);
    const result = await org.updateJob(org.coordinator, { status: 'returned' });
    expect(result.problems).toEqual([{ code: 'required', field: 'reviewNote' }]);
  });

  it('refuses to cancel an approved job', async () => {
    await org.updateJob(org.surveyor, SUBMIT);
    await org.updateJob(org.coordinator, { status: 'approved' });
    expect((await org.updateJob(org.coordinator, { status: 'cancelled' })).reason).toBe(
      'bad_transition',
    );
  });

  it('accepts an offline Submit that is older than an edit of the due date', async () => {
    const offlineSubmit = buildUpdateItem('job', org.jobId, SUBMIT);
    await org.updateJob(org.coordinator, { dueDate: '2027-04-01' });
    await org.pushItem(org.surveyor, offlineSubmit);
    expect(org.getJob()).toMatchObject({ status: 'submitted', dueDate: '2027-04-01' });
  });

  it('ignores the outdated status in a whole-record edit', async () => {
    const queuedEdit = buildUpdateItem('job', org.jobId, {
      ...org.getJob(),
      dueDate: '2027-04-01',
    });
    await org.updateJob(org.surveyor, SUBMIT);
    await org.pushItem(org.coordinator, queuedEdit);
    expect(org.getJob()).toMatchObject({ status: 'submitted', dueDate: '2027-04-01' });
  });

  it('ignores an outdated review in a whole-record edit', async () => {
    const payload = { ...org.getJob(), status: 'returned', dueDate: '2027-04-01' };
    await org.updateJob(org.coordinator, payload);
    expect(org.getJob()).toMatchObject({ status: 'in_progress', dueDate: '2027-04-01' });
  });

  it('accepts a move sent as a whole record', async () => {
    await org.updateJob(org.surveyor, { ...org.getJob(), ...SUBMIT });
    expect(org.getJob().status).toBe('submitted');
  });

  it('judges a repeated whole-record move as a move', async () => {
    expect((await org.updateJob(org.surveyor, org.getJob())).reason).toBe('bad_transition');
  });

  it('answers a move on a cancelled job with a conflict', async () => {
    await org.updateJob(org.coordinator, { status: 'cancelled' });
    expect(await org.updateJob(org.surveyor, SUBMIT)).toMatchObject({
      status: 'conflict',
      server: { status: 'cancelled' },
    });
  });

  it("keeps a former assignee's Submit in history", async () => {
    await org.updateJob(org.coordinator, { assigneeId: org.installer.id });
    await org.updateJob(org.surveyor, { ...SUBMIT, failedVisitReason: 'Gate locked' });
    expect(org.listRecords('history').at(-1)).toMatchObject({
      action: 'conflict',
      values: { failedVisitReason: 'Gate locked' },
    });
  });
});

describe('geofence', () => {
  it('requires a position', async () => {
    const result = await org.updateJob(org.surveyor, { status: 'submitted' });
    expect(result.problems).toMatchObject([{ code: 'position_required' }]);
  });

  it('requires a reason of 10 characters outside the fence', async () => {
    const result = await org.updateJob(org.surveyor, {
      ...SUBMIT,
      ...POINT_400_M_AWAY,
      overrideReason: 'too short',
    });
    expect(result.problems).toMatchObject([{ code: 'override_reason_required' }]);
  });

  it('works out insideGeofence whatever the payload says', async () => {
    await org.updateJob(org.surveyor, {
      ...SUBMIT,
      ...POINT_400_M_AWAY,
      overrideReason: 'The road is closed',
      insideGeofence: true,
    });
    expect(org.getJob()).toMatchObject({
      insideGeofence: false,
      distanceM: expect.closeTo(400, 1),
    });
  });

  it('accepts and flags a Submit at the point from which the site has moved', async () => {
    await org.pushItem(
      org.coordinator,
      buildUpdateItem('site', org.siteId, { plannedLat: POINT_400_M_AWAY.lat }),
    );
    await org.updateJob(org.surveyor, SUBMIT);
    expect(org.getJob()).toMatchObject({
      status: 'submitted',
      insideGeofence: false,
      flags: ['site_moved'],
    });
  });

  it('requires a reason at a point from which the site moved before the job was created', async () => {
    await org.pushItem(
      org.coordinator,
      buildUpdateItem('site', org.siteId, { plannedLat: POINT_400_M_AWAY.lat }),
    );
    const jobItem = buildJobItem(org.siteId, org.surveyor.id);
    await org.pushItem(org.coordinator, jobItem);
    const moves = [START, SUBMIT].map((move) => buildUpdateItem('job', jobItem.entityId, move));
    const [, result] = await org.pushItems(org.surveyor, moves);
    expect(result.problems).toMatchObject([{ code: 'override_reason_required' }]);
  });

  it('does not reuse the position of a returned submission', async () => {
    await org.updateJob(org.surveyor, SUBMIT);
    await org.updateJob(org.coordinator, { status: 'returned', reviewNote: 'Check rack 2' });
    await org.updateJob(org.surveyor, START);
    expect((await org.updateJob(org.surveyor, { status: 'submitted' })).reason).toBe('invalid');
  });
});

describe('required work', () => {
  it('requires a submitted survey for a survey job', async () => {
    await startJob('cbrs_survey');
    await org.pushItem(org.surveyor, org.buildSurveyItem({ status: 'draft' }));
    expect((await org.updateJob(org.surveyor, SUBMIT)).problems).toEqual([
      { code: 'survey_required' },
    ]);
  });

  it('accepts a failed visit instead of a survey', async () => {
    await startJob('cbrs_survey');
    const result = await org.updateJob(org.surveyor, {
      ...SUBMIT,
      failedVisitReason: 'Gate locked',
    });
    expect(result.status).toBe('ok');
  });

  it('requires Wi-Fi details for an install', async () => {
    await startJob('wifi_install');
    await org.pushItem(org.surveyor, buildAssetItem(org.siteId, { type: 'cpe' }));
    expect((await org.updateJob(org.surveyor, SUBMIT)).problems).toEqual([
      { code: 'wifi_device_required' },
    ]);
  });

  it('accepts an install with a CPE that has Wi-Fi details', async () => {
    await startJob('wifi_install');
    const cpeItem = buildAssetItem(org.siteId, { type: 'cpe' });
    await org.pushItems(org.surveyor, [cpeItem, buildWifiDetailItem(cpeItem.entityId)]);
    expect((await org.updateJob(org.surveyor, SUBMIT)).status).toBe('ok');
  });
});
