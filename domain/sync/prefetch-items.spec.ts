import { expect, it } from 'vitest';
import { MemoryRecords } from '@/test/support/memory-records';
import {
  SITE_POINT,
  buildAssetItem,
  buildPhotoItem,
  buildUpdateItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { createRuleScenario } from '@/test/support/rule-scenario';

async function createVisit(jobType: string) {
  const storage = new MemoryRecords();
  const org = await createRuleScenario(jobType, storage);

  /** Pushes `items` between the job's Start and Submit. */
  async function countLoads(items: readonly object[]) {
    storage.loadCount = 0;
    await org.pushItems(org.surveyor, [
      buildUpdateItem('job', org.jobId, { status: 'in_progress' }),
      ...items,
      buildUpdateItem('job', org.jobId, { status: 'submitted', ...SITE_POINT }),
    ]);
    expect(org.getJob().status).toBe('submitted');
    return storage.loadCount;
  }
  return { org, countLoads };
}

const buildSubmitItem = (id: string) =>
  buildUpdateItem('surveyResponse', id, { status: 'submitted' });

it('reads twice for a push that creates and submits a survey with a photo', async () => {
  const { org, countLoads } = await createVisit('cbrs_survey');
  const draft = org.buildSurveyItem();
  const photo = buildPhotoItem('survey', draft.entityId);
  expect(await countLoads([draft, photo, buildSubmitItem(draft.entityId)])).toBe(2);
});

it('reads twice for a push that submits a stored draft with a photo', async () => {
  const { org, countLoads } = await createVisit('cbrs_survey');
  const draft = org.buildSurveyItem();
  await org.pushItems(org.surveyor, [draft, buildPhotoItem('survey', draft.entityId)]);
  expect(await countLoads([buildSubmitItem(draft.entityId)])).toBe(2);
});

it('reads twice for a push that completes a Wi-Fi install', async () => {
  const { org, countLoads } = await createVisit('wifi_install');
  const device = buildAssetItem(org.siteId, { type: 'cpe' });
  expect(await countLoads([device, buildWifiDetailItem(device.entityId)])).toBe(2);
});
