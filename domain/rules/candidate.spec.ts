import { beforeEach, expect, it } from 'vitest';
import {
  buildCandidateItem,
  buildSiteItem,
  buildUpdateItem,
  groupItems,
} from '@/test/support/push-items';
import { createRuleScenario, type RuleScenario } from '@/test/support/rule-scenario';

let org: RuleScenario;

beforeEach(async () => {
  org = await createRuleScenario();
});

async function addAlternates(count: number) {
  const items = Array.from({ length: count }, () => buildCandidateItem(org.siteId));
  await org.pushItems(org.surveyor, items);
  return items.map(({ entityId }) => entityId);
}

function buildPromotion(alternateId: string, label: string) {
  return groupItems([
    buildUpdateItem('candidate', alternateId, { kind: 'primary' }),
    buildUpdateItem('candidate', org.primaryId, { kind: 'alternate', label }),
  ]);
}

const listLabels = () => org.listRecords('candidate').map(({ label }) => label);

it('adds no primary to a site whose primary follows in the same push', async () => {
  const siteItem = buildSiteItem();
  const primaryItem = buildCandidateItem(siteItem.entityId, { kind: 'primary', label: 'Primary' });
  await org.pushItems(org.coordinator, [siteItem, primaryItem]);
  const candidates = org
    .listRecords('candidate')
    .filter(({ siteId }) => siteId === siteItem.entityId);
  expect(candidates).toMatchObject([{ id: primaryItem.entityId }]);
});

it('moves the primary with its site', async () => {
  await org.pushItem(org.coordinator, buildUpdateItem('site', org.siteId, { plannedLat: 40 }));
  expect(org.getRecord('candidate', org.primaryId).plannedLat).toBe(40);
});

it('gives an alternate whose letter is taken the next free one', async () => {
  await addAlternates(2);
  expect(listLabels()).toEqual(['Primary', 'A', 'B']);
});

it('refuses a sixth alternate', async () => {
  await addAlternates(5);
  expect((await org.pushItem(org.surveyor, buildCandidateItem(org.siteId))).reason).toBe('limit');
});

it('refuses a second primary', async () => {
  const result = await org.pushItem(
    org.surveyor,
    buildCandidateItem(org.siteId, { kind: 'primary' }),
  );
  expect(result.problems).toMatchObject([{ code: 'one_primary' }]);
});

it('refuses to demote the only primary', async () => {
  const result = await org.pushItem(
    org.surveyor,
    buildUpdateItem('candidate', org.primaryId, { kind: 'alternate' }),
  );
  expect(result.problems).toMatchObject([{ code: 'one_primary' }]);
});

it('promotes an alternate of a full site', async () => {
  const alternateIds = await addAlternates(5);
  await org.pushItems(org.surveyor, buildPromotion(alternateIds[2], 'C'));
  expect(listLabels()).toEqual(['C', 'A', 'B', 'Primary', 'D', 'E']);
});

it('keeps one primary when two phones promote different alternates', async () => {
  const [firstId, secondId] = await addAlternates(2);
  await org.pushItems(org.coordinator, buildPromotion(firstId, 'A'));
  await org.pushItems(org.surveyor, buildPromotion(secondId, 'B'));
  expect(listLabels()).toEqual(['B', 'A', 'Primary']);
});

it('keeps one primary when one group promotes two alternates', async () => {
  const alternateIds = await addAlternates(2);
  const items = alternateIds.map((id) => buildUpdateItem('candidate', id, { kind: 'primary' }));
  await org.pushItems(org.surveyor, groupItems(items));
  expect(org.listRecords('candidate').filter(({ kind }) => kind === 'primary')).toHaveLength(1);
});

it.each(['c', 'Alternate C'])('reads the label %j as its letter', async (label) => {
  await org.pushItem(org.surveyor, buildCandidateItem(org.siteId, { label }));
  expect(listLabels()).toEqual(['Primary', 'C']);
});

it('keeps a whole-record capture that predates a promotion', async () => {
  const formerPrimary = org.getRecord('candidate', org.primaryId);
  const [alternateId] = await addAlternates(1);
  await org.pushItems(org.coordinator, buildPromotion(alternateId, 'A'));
  const capture = { ...formerPrimary, surveyedLat: 39.75, surveyedLng: -105 };
  await org.pushItem(org.surveyor, buildUpdateItem('candidate', org.primaryId, capture));
  expect(org.getRecord('candidate', org.primaryId)).toMatchObject({
    kind: 'alternate',
    surveyedLat: 39.75,
  });
});
