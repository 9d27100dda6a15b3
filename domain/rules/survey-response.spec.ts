import { beforeEach, expect, it } from 'vitest';
import {
  buildCandidateItem,
  buildItem,
  buildPhotoItem,
  buildUpdateItem,
  groupItems,
} from '@/test/support/push-items';
import { createRuleScenario, type RuleScenario } from '@/test/support/rule-scenario';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

let org: RuleScenario;

beforeEach(async () => {
  org = await createRuleScenario('cbrs_survey');
});

async function createSurvey(fields: object) {
  const item = org.buildSurveyItem(fields);
  await org.pushItem(org.surveyor, item);
  return item.entityId;
}

it('accepts an incomplete draft', async () => {
  const result = await org.pushItem(org.surveyor, org.buildSurveyItem({ values: { rsrp: '-' } }));
  expect(result.status).toBe('ok');
});

it('refuses answers with too many values before it validates each', async () => {
  const item = org.buildSurveyItem({ values: { mountPhoto: Array(20_000).fill(0) } });
  expect(await org.pushItem(org.surveyor, item)).toMatchObject({
    reason: 'limit',
    message: 'values: The limit is 20,000 values.',
  });
});

it('refuses a draft with half of a position', async () => {
  const result = await org.pushItem(org.surveyor, org.buildSurveyItem({ lng: null }));
  expect(result.problems).toEqual([{ code: 'incomplete_position', field: 'lat' }]);
});

it('refuses a submission with a required answer missing', async () => {
  const item = org.buildSurveyItem({
    status: 'submitted',
    values: { ...CBRS_ANSWERS, verdict: null },
  });
  expect((await org.pushItem(org.surveyor, item)).problems).toEqual([
    { code: 'required', field: 'verdict' },
  ]);
});

it("forbids a survey for someone else's job", async () => {
  expect((await org.pushItem(org.installer, org.buildSurveyItem())).reason).toBe('forbidden');
});

it('accepts a survey for a job that was cancelled meanwhile', async () => {
  await org.updateJob(org.coordinator, { status: 'cancelled' });
  expect(
    (await org.pushItem(org.surveyor, org.buildSurveyItem({ status: 'submitted' }))).status,
  ).toBe('ok');
});

it("does not show another user's draft in a result", async () => {
  const draftId = await createSurvey({});
  const result = await org.pushItem(
    org.admin,
    buildUpdateItem('surveyResponse', draftId, { values: {} }),
  );
  expect(result).toEqual(expect.not.objectContaining({ server: expect.anything() }));
  expect(result.reason).toBe('forbidden');
});

it.each(['create', 'update', 'delete'])(
  'answers a %s of a submitted survey with a conflict',
  async (op) => {
    const surveyId = await createSurvey({ status: 'submitted' });
    const result = await org.pushItem(
      org.surveyor,
      buildItem('surveyResponse', op, surveyId, { values: {} }),
    );
    expect(result).toMatchObject({ status: 'conflict', server: { values: CBRS_ANSWERS } });
  },
);

it("deletes a draft's photos with it", async () => {
  const draftId = await createSurvey({});
  await org.pushItems(org.surveyor, [
    buildPhotoItem('survey', draftId),
    buildItem('surveyResponse', 'delete', draftId),
  ]);
  expect(org.listRecords('photo')).toMatchObject([{ deletedAt: expect.any(String) }]);
});

it("forbids adding a photo to another user's submitted survey", async () => {
  const surveyId = await createSurvey({ status: 'submitted' });
  expect((await org.pushItem(org.installer, buildPhotoItem('survey', surveyId))).reason).toBe(
    'forbidden',
  );
});

it('flags a survey of a primary that has become an alternate', async () => {
  const alternateItem = buildCandidateItem(org.siteId);
  await org.pushItems(org.coordinator, [
    alternateItem,
    ...groupItems([
      buildUpdateItem('candidate', org.primaryId, { kind: 'alternate' }),
      buildUpdateItem('candidate', alternateItem.entityId, { kind: 'primary' }),
    ]),
  ]);
  const surveyId = await createSurvey({ status: 'submitted', candidateKind: 'primary' });
  expect(org.getRecord('surveyResponse', surveyId).flags).toEqual(['primary_changed']);
});
