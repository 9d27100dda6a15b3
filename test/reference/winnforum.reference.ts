import Ajv from 'ajv-draft-04';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readReferenceFile } from '@/test/reference/reference-data';
import { startJob } from '@/test/server/files/support/jobs';
import { buildUpdateItem } from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

function readJson(relativePath) {
  return JSON.parse(readReferenceFile(`winnforum/${relativePath}`));
}

// The published schema misplaces one `additionalProperties`, and so fails its own meta-schema.
const validateRequest = new Ajv({ strict: false, validateSchema: false })
  .addSchema(readJson('schema/InstallationParam.schema.json'), 'file:InstallationParam.schema.json')
  .compile(readJson('schema/RegistrationRequest.schema.json'));

let server;
let org;

beforeAll(async () => {
  server = await startTestServer();
  org = await createTestOrg(server);
});
afterAll(() => server.stop());

async function registerDevice(device) {
  const { userId, airInterface, measCapability, installationParam, ...identifiers } = device;
  const { latitude, longitude, height, ...installation } = installationParam;
  await org.admin.seedItems([buildUpdateItem('org', org.id, { sasUserId: userId })]);
  const job = await startJob(org, 'cbrs_survey', {
    plannedLat: latitude + 0.0001,
    plannedLng: longitude,
  });
  await org.surveyor.seedItems([
    buildUpdateItem('candidate', job.primaryId, { surveyedLat: latitude, surveyedLng: longitude }),
  ]);
  await job.addSurvey({ ...identifiers, ...airInterface, ...installation, antennaHeight: height });
  await job.submitAndApprove();
  const body = await org.coordinator.requestBody('GET', `/jobs/${job.id}/sas-registration.json`);
  return body.registrationRequest;
}

describe.each([...'abcdefghij'])('WInnForum device_%s, entered as a survey,', (letter) => {
  const device = readJson(`devices/device_${letter}.json`);
  let requests;

  beforeAll(async () => {
    requests = await registerDevice(device);
  });

  it('comes back the same', () => {
    expect(requests).toEqual([device]);
  });

  it('passes the published schema', () => {
    validateRequest(requests[0]);
    expect(validateRequest.errors).toBeNull();
  });
});

it('applies the referenced installation schema', () => {
  const device = readJson('devices/device_a.json');
  expect(validateRequest({ ...device, installationParam: { antennaAzimuth: 360 } })).toBe(false);
});
