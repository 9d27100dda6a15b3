import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startJob } from '@/test/server/files/support/jobs';
import { buildCandidateItem, buildUpdateItem } from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

const RADIO = { fccId: '2AG32MBS3100', cbsdSerialNumber: 'R-1' };

let server;
let org;

beforeAll(async () => {
  server = await startTestServer();
  org = await createTestOrg(server);
  await org.admin.seedItems([buildUpdateItem('org', org.id, { sasUserId: 'front-range' })]);
});
afterAll(() => server.stop());

function getRegistration(job, query = '') {
  return org.coordinator.get(`/jobs/${job.id}/sas-registration.json${query}`);
}

describe('GET /jobs/:id/sas-registration.json', () => {
  it.each(['cbrs_survey', 'hmno_survey'])(
    'gives a request for each sector of a %s',
    async (type) => {
      const job = await startJob(org, type);
      await job.addSurvey(
        { ...RADIO, antennaGain__2: 9, sectorSerialNumber__2: 'R-2' },
        { repeatCounts: { antenna: 2 } },
      );
      await job.submitAndApprove();
      expect((await getRegistration(job)).body.registrationRequest).toMatchObject([
        { userId: 'front-range', cbsdSerialNumber: 'R-1', installationParam: { antennaGain: 16 } },
        { userId: 'front-range', cbsdSerialNumber: 'R-2', installationParam: { antennaGain: 9 } },
      ]);
    },
  );

  it('names each missing value', async () => {
    const job = await startJob(org, 'cbrs_survey');
    await job.addSurvey();
    await job.submitAndApprove();
    expect(await getRegistration(job)).toMatchObject({
      status: 422,
      body: {
        message: 'Missing for registration: FCC ID (fccId); Radio serial (cbsdSerialNumber).',
        missing: [{ name: 'fccId' }, { name: 'cbsdSerialNumber' }],
      },
    });
  });

  it('names the survey as missing after a failed visit', async () => {
    const job = await startJob(org, 'cbrs_survey');
    await job.submitAndApprove({ failedVisitReason: 'Gate locked' });
    expect((await getRegistration(job)).body.missing).toEqual([{ name: 'survey' }]);
  });

  it('ignores a survey that arrives after approval, as the export does', async () => {
    const job = await startJob(org, 'cbrs_survey');
    await job.addSurvey(RADIO);
    await job.submitAndApprove();
    await job.addSurvey({ ...RADIO, cbsdSerialNumber: 'R-LATE' });
    expect((await getRegistration(job)).body.registrationRequest).toMatchObject([RADIO]);
    expect(String((await org.admin.get('/exports/surveys.csv')).body)).not.toContain('R-LATE');
  });

  it('refuses a job that is not approved', async () => {
    const job = await startJob(org, 'cbrs_survey');
    await job.addSurvey(RADIO);
    expect(await getRegistration(job)).toMatchObject({
      status: 409,
      body: { error: 'not_approved' },
    });
  });

  describe('with two surveyed candidates', () => {
    let job;
    let alternate;

    beforeAll(async () => {
      job = await startJob(org, 'cbrs_survey');
      alternate = buildCandidateItem(job.siteId);
      await org.surveyor.seedItems([alternate]);
      await job.addSurvey(RADIO);
      await job.addSurvey(
        { ...RADIO, cbsdSerialNumber: 'R-A' },
        { candidateId: alternate.entityId },
      );
      await job.submitAndApprove();
    });

    it('registers only the primary', async () => {
      expect((await getRegistration(job)).body.registrationRequest).toMatchObject([
        { cbsdSerialNumber: 'R-1' },
      ]);
    });

    it('registers the requested candidate', async () => {
      const { body } = await getRegistration(job, `?candidateId=${alternate.entityId}`);
      expect(body.registrationRequest).toMatchObject([{ cbsdSerialNumber: 'R-A' }]);
    });
  });
});
