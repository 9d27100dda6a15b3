import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  SITE_POINT,
  buildItem,
  buildJobItem,
  buildPhotoItem,
  buildSiteItem,
  buildUpdateItem,
} from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';
import { CBRS_ANSWERS, HMNO_ANSWERS } from '@/test/support/survey-answers';

export function createJpeg(orientation = 1) {
  const create = { width: 80, height: 40, channels: 3, background: 'teal' } as const;
  return sharp({ create }).withMetadata({ orientation }).jpeg().toBuffer();
}

/** A new site with a job that the org's surveyor has started, and the steps of that job. */
export async function startJob(org: TestOrg, type: string, siteFields: object = {}) {
  const { surveyor, coordinator } = org;
  const site = buildSiteItem(siteFields);
  const job = buildJobItem(site.entityId, surveyor.id, { type });
  const [siteId, jobId] = [site.entityId, job.entityId];
  await coordinator.seedItems([site, job]);
  await surveyor.seedItems([buildUpdateItem('job', jobId, { status: 'in_progress' })]);
  const { changes } = await surveyor.pullAll();
  const primaryId = changes.candidate.find((candidate) => candidate.siteId === siteId).id;
  const template = changes.formTemplate.findLast((formTemplate) => formTemplate.type === type);
  const position = {
    lat: siteFields.plannedLat ?? SITE_POINT.lat,
    lng: siteFields.plannedLng ?? SITE_POINT.lng,
  };

  async function uploadPhoto({ entityId, payload }, jpeg?: Buffer) {
    const { parentType, parentId } = payload;
    await surveyor.uploadPhoto(
      { photoId: entityId, parentType, parentId },
      jpeg ?? (await createJpeg()),
    );
  }

  return {
    id: jobId,
    siteId,
    primaryId,
    async addPhoto(parentType: string, parentId: string, fields: object = {}, jpeg?: Buffer) {
      const photo = buildPhotoItem(parentType, parentId, fields);
      await surveyor.seedItems([photo]);
      await uploadPhoto(photo, jpeg);
    },
    /** Submits the required answers and photos, with `values` over them. Returns the survey's id. */
    async addSurvey(values: object = {}, fields: object = {}) {
      const surveyId = randomUUID();
      const photos = ['overviewPhoto', 'mountPhoto'].map((fieldKey) =>
        buildPhotoItem('survey', surveyId, { fieldKey }),
      );
      const survey = buildItem('surveyResponse', 'create', surveyId, {
        jobId,
        candidateId: primaryId,
        templateId: template.id,
        templateVersion: template.version,
        status: 'submitted',
        values: {
          ...(type === 'cbrs_survey' ? CBRS_ANSWERS : HMNO_ANSWERS),
          ...Object.fromEntries(photos.map((photo) => [photo.payload.fieldKey, [photo.entityId]])),
          ...values,
        },
        ...position,
        ...fields,
      });
      await surveyor.seedItems([survey, ...photos]);
      await Promise.all(photos.map((photo) => uploadPhoto(photo)));
      return surveyId;
    },
    async submitAndApprove(submission: object = {}) {
      await surveyor.seedItems([
        buildUpdateItem('job', jobId, { status: 'submitted', ...position, ...submission }),
      ]);
      await coordinator.seedItems([buildUpdateItem('job', jobId, { status: 'approved' })]);
    },
  };
}
