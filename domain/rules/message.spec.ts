import { beforeEach, expect, it } from 'vitest';
import { buildCreateItem, buildUpdateItem } from '@/test/support/push-items';
import { createRuleScenario, type RuleScenario } from '@/test/support/rule-scenario';

let org: RuleScenario;

beforeEach(async () => {
  org = await createRuleScenario();
});

const buildMessageItem = (text: string) => buildCreateItem('message', { siteId: org.siteId, text });

it("notifies the site's assignees, job creators and earlier writers, but not the author", async () => {
  await org.pushItem(org.installer, buildMessageItem('Gate code?'));
  await org.pushItem(org.admin, buildMessageItem('4417'));
  const recipientIds = org
    .listRecords('notification')
    .filter(({ excerpt }) => excerpt === '4417')
    .map(({ userId }) => userId);
  expect(recipientIds).toEqual([org.surveyor.id, org.coordinator.id, org.installer.id]);
});

it('refuses a message with neither text nor photo', async () => {
  expect((await org.pushItem(org.surveyor, buildMessageItem(' '))).reason).toBe('invalid');
});

it('refuses to change a sent message', async () => {
  const item = buildMessageItem('On site');
  const results = await org.pushItems(org.surveyor, [
    item,
    buildUpdateItem('message', item.entityId, { text: 'Gone' }),
  ]);
  expect(results[1].reason).toBe('read_only');
});
