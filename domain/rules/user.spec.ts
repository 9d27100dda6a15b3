import { beforeEach, expect, it } from 'vitest';
import { createMemoryOrg } from '@/test/support/memory-org';
import { buildUpdateItem } from '@/test/support/push-items';

const PUSH_TOKEN = { pushToken: 'ExponentPushToken[abc]' };

let org: ReturnType<typeof createMemoryOrg>;

beforeEach(() => {
  org = createMemoryOrg();
});

const updateUser = (actor, user, payload: object) =>
  org.pushItem(actor, buildUpdateItem('user', user.id, payload));

it('forbids a user to change their own role along with their push token', async () => {
  const result = await updateUser(org.surveyor, org.surveyor, { ...PUSH_TOKEN, role: 'admin' });
  expect(result.reason).toBe('forbidden');
});

it("forbids an admin to set another user's push token", async () => {
  expect((await updateUser(org.admin, org.surveyor, PUSH_TOKEN)).reason).toBe('forbidden');
});

it('keeps push tokens out of history', async () => {
  await updateUser(org.surveyor, org.surveyor, PUSH_TOKEN);
  expect(org.listRecords('history')).toEqual([]);
});

it("applies an admin's queued change after a newer push token", async () => {
  const queuedItem = buildUpdateItem('user', org.surveyor.id, { authorized: false });
  await updateUser(org.surveyor, org.surveyor, PUSH_TOKEN);
  expect((await org.pushItem(org.admin, queuedItem)).status).toBe('ok');
});

it.each([{ role: 'surveyor' }, { authorized: false }])(
  'refuses %j for the last admin',
  async (payload) => {
    expect((await updateUser(org.admin, org.admin, payload)).problems).toEqual([
      { code: 'last_admin' },
    ]);
  },
);

it("accepts another user's unchanged whole record from an admin", async () => {
  expect((await updateUser(org.admin, org.surveyor, org.surveyor)).status).toBe('ok');
});
