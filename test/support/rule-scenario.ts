import { CBRS_TEMPLATE } from '@/domain/forms/built-in/templates';
import { createMemoryOrg } from '@/test/support/memory-org';
import type { MemoryRecords } from '@/test/support/memory-records';
import {
  SITE_POINT,
  buildCreateItem,
  buildJobItem,
  buildSiteItem,
  buildUpdateItem,
} from '@/test/support/push-items';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

export type RuleScenario = Awaited<ReturnType<typeof createRuleScenario>>;

/** An org in memory with one site, and one job of `jobType` assigned to its surveyor. */
export async function createRuleScenario(jobType = 'asset_audit', storage?: MemoryRecords) {
  const org = createMemoryOrg(storage);
  const template = org.insertRecord('formTemplate', CBRS_TEMPLATE);
  const siteItem = buildSiteItem();
  const jobItem = buildJobItem(siteItem.entityId, org.surveyor.id, { type: jobType });
  await org.pushItems(org.coordinator, [siteItem, jobItem]);
  const jobId = jobItem.entityId;
  const primaryId = org.listRecords('candidate')[0].id;
  return {
    ...org,
    siteId: siteItem.entityId,
    jobId,
    primaryId,
    getJob: () => org.getRecord('job', jobId),
    updateJob: (actor, payload: object) =>
      org.pushItem(actor, buildUpdateItem('job', jobId, payload)),
    buildSurveyItem: (fields: object = {}) =>
      buildCreateItem('surveyResponse', {
        jobId,
        candidateId: primaryId,
        templateId: template.id,
        templateVersion: 1,
        values: CBRS_ANSWERS,
        ...SITE_POINT,
        ...fields,
      }),
  };
}
