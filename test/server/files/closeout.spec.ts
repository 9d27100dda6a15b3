import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readZip } from '@/test/server/files/support/archives';
import { createJpeg, startJob } from '@/test/server/files/support/jobs';
import { listImageSizes, readPdfPages } from '@/test/server/files/support/pdf';
import {
  POINT_400_M_AWAY,
  SITE_POINT,
  buildAssetItem,
  buildCreateItem,
  buildPhotoItem,
  buildUpdateItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

let server;
let org;

beforeAll(async () => {
  server = await startTestServer();
  org = await createTestOrg(server);
  await org.admin.seedItems([buildUpdateItem('org', org.id, { units: 'imperial' })]);
});
afterAll(() => server.stop());

function downloadPackage(job, suffix) {
  return org.coordinator.requestBody('GET', `/jobs/${job.id}/closeout.${suffix}`);
}

async function readPdfText(job, query = '') {
  return (await readPdfPages(await downloadPackage(job, `pdf${query}`))).join(' ');
}

describe('the package of a survey', () => {
  let job;
  let pdfText;

  beforeAll(async () => {
    job = await startJob(org, 'cbrs_survey', { code: '../DEN "1"', name: 'Peña Łódź Nguyễn' });
    const surveyId = await job.addSurvey();
    await job.addSurvey({ notes: 'Private draft' }, { status: 'draft' });
    await job.addPhoto('survey', surveyId, {
      fieldKey: 'northPhoto',
      caption: 'Toward the stadium',
      takenAt: '2026-07-01T18:30:00Z',
      ...SITE_POINT,
    });
    await org.surveyor.seedItems([
      buildUpdateItem('candidate', job.primaryId, { surveyedLat: 39.7526, surveyedLng: -104.995 }),
      buildAssetItem(job.siteId, { serial: 'KS-0091' }),
      buildViolationItem(job.siteId),
      buildViolationItem(job.siteId, { description: 'Voided entry', voidReason: 'Wrong pole' }),
    ]);
    await job.submitAndApprove({ ...POINT_400_M_AWAY, overrideReason: 'Signal only at the road' });
    pdfText = await readPdfText(job);
  });

  it.each([
    ['accented names', 'Peña Łódź Nguyễn'],
    ['who submitted', 'Submitted by Test surveyor'],
    ['who approved', 'Approved by Test coordinator'],
    [
      'a geofence override',
      'Outside 1312 ft from the site Override reason Signal only at the road',
    ],
    ['the surveyed point and its offset', '39.752600, -104.995000 36 ft N'],
    ["heights in the org's units", 'Antenna center height 24 ft 11.2 in'],
    ['option labels', 'Technology LTE'],
    ['serials', 'KS-0091'],
    ['violations', 'Grounding High No bond'],
    [
      'captions with time and position',
      'View north Toward the stadium Jul 1, 2026, 18:30 UTC · 39.752500, -104.995000',
    ],
  ])('prints %s', (_, expected) => {
    expect(pdfText).toContain(expected);
  });

  it.each(['Private draft', 'Voided entry'])('omits the %s', (text) => {
    expect(pdfText).not.toContain(text);
  });

  it('numbers every page', async () => {
    const pages = await readPdfPages(await downloadPackage(job, 'pdf'));
    expect(pages).toEqual(
      pages.map((_, index) => expect.stringContaining(`Page ${index + 1} of ${pages.length}`)),
    );
  });

  it('prints times in the requested time zone', async () => {
    expect(await readPdfText(job, '?timeZone=America/Denver')).toContain('Jul 1, 2026, 12:30 MDT');
  });

  it('refuses an unknown time zone', async () => {
    expect((await org.coordinator.get(`/jobs/${job.id}/closeout.pdf?timeZone=Denver`)).status).toBe(
      400,
    );
  });

  it('holds the PDF, the data and the photos under safe names', async () => {
    expect(Object.keys(await readZip(await downloadPackage(job, 'zip')))).toEqual([
      'DEN-1-cbrs-survey-closeout.pdf',
      'data/job.json',
      'data/surveys.csv',
      'data/assets.csv',
      'data/violations.csv',
      'photos/DEN-1-001-Primary-survey-Overview-photo.jpg',
      'photos/DEN-1-002-Primary-survey-Mount-photo.jpg',
      'photos/DEN-1-003-Primary-survey-View-north.jpg',
    ]);
  });

  it('holds each photo unchanged, at the path that the data gives', async () => {
    const files = await readZip(await downloadPackage(job, 'zip'));
    const { photos } = JSON.parse(files['data/job.json']);
    expect(photos.map(({ file }) => files[file])).toEqual(Array(3).fill(await createJpeg()));
  });

  it('has a summary for showing progress', async () => {
    expect(await downloadPackage(job, 'json')).toEqual({
      photoCount: 3,
      missingPhotos: [],
      estimatedBytes: { pdf: expect.any(Number), zip: expect.any(Number) },
    });
  });

  it.each(['json', 'pdf', 'zip'])('is not found as %s by another org', async (extension) => {
    const { admin } = await createTestOrg(server);
    expect((await admin.get(`/jobs/${job.id}/closeout.${extension}`)).status).toBe(404);
  });
});

describe('the PDF', () => {
  it('prints the results of a Wi-Fi install', async () => {
    const job = await startJob(org, 'wifi_install');
    const asset = buildAssetItem(job.siteId, { type: 'cpe' });
    await org.surveyor.seedItems([asset, buildWifiDetailItem(asset.entityId)]);
    expect(await readPdfText(job)).toContain(
      'Harbor-5G 5 GHz · Channel 36 -55 dBm 240 Mbps 35 Mbps',
    );
  });

  it("prints an audit's last result for each asset", async () => {
    const job = await startJob(org, 'asset_audit');
    const asset = buildAssetItem(job.siteId);
    const results = ['missing', 'confirmed'].map((action) =>
      buildCreateItem('jobAsset', { jobId: job.id, assetId: asset.entityId, action }),
    );
    await org.surveyor.seedItems([asset, ...results]);
    expect(await readPdfText(job)).toContain('Assets confirmed 1 Assets missing 0');
  });

  it('prints the reason for a failed visit', async () => {
    const job = await startJob(org, 'hmno_survey');
    await job.submitAndApprove({ failedVisitReason: 'Gate locked' });
    expect(await readPdfText(job)).toContain('Why the visit failed Gate locked');
  });

  it('says that an open job is not approved', async () => {
    expect(await readPdfText(await startJob(org, 'asset_audit'))).toContain('Not yet approved');
  });

  it('continues a long answer over several pages', async () => {
    const job = await startJob(org, 'hmno_survey');
    await job.addSurvey({ notes: 'remark\n'.repeat(200) });
    expect((await readPdfText(job)).match(/remark/g)).toHaveLength(200);
  });

  it('turns a photo upright', async () => {
    const job = await startJob(org, 'wifi_install');
    await job.addPhoto('install', job.id, {}, await createJpeg(6));
    expect(listImageSizes(await downloadPackage(job, 'pdf'))).toEqual([{ width: 40, height: 80 }]);
  });
});

describe('a photo that has not arrived', () => {
  it.each(['pdf', 'zip'])('is named in place of the %s', async (extension) => {
    const job = await startJob(org, 'wifi_install');
    const photo = buildPhotoItem('install', job.id, { category: 'mount', caption: 'Hallway' });
    await org.surveyor.seedItems([photo]);
    expect(await org.coordinator.get(`/jobs/${job.id}/closeout.${extension}`)).toMatchObject({
      status: 409,
      body: {
        error: 'photos_missing',
        message: 'These photos have not arrived: Wi-Fi install: Mount “Hallway” (Test surveyor).',
        missingPhotos: [{ id: photo.entityId }],
      },
    });
  });

  it('is named when only the survey that lists it has arrived', async () => {
    const job = await startJob(org, 'cbrs_survey');
    await job.addSurvey({ labelPhoto: [randomUUID()] });
    expect((await downloadPackage(job, 'json')).missingPhotos).toMatchObject([
      { subject: 'Primary survey', label: 'Label photo' },
    ]);
  });

  it('is named when its stored file is gone', async () => {
    const otherOrg = await createTestOrg(server);
    const job = await startJob(otherOrg, 'wifi_install');
    await job.addPhoto('install', job.id);
    await rm(path.join(server.mediaDirectory, otherOrg.id), { recursive: true });
    expect((await otherOrg.admin.get(`/jobs/${job.id}/closeout.pdf`)).status).toBe(409);
  });

  it('is not awaited once it is voided', async () => {
    const job = await startJob(org, 'wifi_install');
    await org.surveyor.seedItems([buildPhotoItem('install', job.id, { voidReason: 'Blurred' })]);
    expect((await org.coordinator.get(`/jobs/${job.id}/closeout.pdf`)).status).toBe(200);
  });
});
