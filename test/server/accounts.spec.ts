import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildUpdateItem } from '@/test/support/push-items';
import type { TestServer } from '@/test/support/server';
import { createApiClient, type ApiClient } from '@/test/support/server-client';
import { TEST_PASSWORD, addTestUser, signIn } from '@/test/support/server-org';
import {
  getPushToken,
  registerPushToken,
  waitForMail,
  waitForRetry,
} from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

const NEW_PASSWORD = 'a new password';

function buildInvitation(fields = {}) {
  return { email: `${randomUUID()}@example.com`, name: 'Ana Ruiz', role: 'installer', ...fields };
}

function postReset(client: ApiClient, email: string, code: string, password = NEW_PASSWORD) {
  return client.post('/auth/reset-password', { email, code, password });
}

async function requestCode(server: TestServer, email: string, index = 0) {
  await createApiClient(server.url).post('/auth/forgot-password', { email });
  return (await waitForMail(server, email, index)).code;
}

describe('invitations', () => {
  test('the mailed code sets a password and signs in', async ({ server, anonymous, org }) => {
    const { email } = buildInvitation();
    await org.admin.post('/users/invite', buildInvitation({ email: ` ${email.toUpperCase()}` }));
    const { code } = await waitForMail(server, email);
    const { body } = await postReset(anonymous, email, `${code.slice(0, 4)} ${code.slice(4)}`);
    expect(body.user).toMatchObject({ email, orgId: org.id, role: 'installer', authorized: true });
    expect((await signIn(server.url, email, NEW_PASSWORD)).id).toBe(body.user.id);
  });

  test('inviting again updates the same user and replaces the code', async ({
    server,
    anonymous,
    org,
  }) => {
    const invitation = buildInvitation();
    const { body } = await org.admin.post('/users/invite', invitation);
    const firstMail = await waitForMail(server, invitation.email);
    await org.admin.post('/users/invite', { ...invitation, role: 'surveyor' });
    const secondMail = await waitForMail(server, invitation.email, 1);
    expect((await postReset(anonymous, invitation.email, firstMail.code)).status).toBe(400);
    expect((await postReset(anonymous, invitation.email, secondMail.code)).body.user).toMatchObject(
      { id: body.user.id, role: 'surveyor' },
    );
  });

  test('refuses a member who already has a password', async ({ org }) => {
    const response = await org.admin.post(
      '/users/invite',
      buildInvitation({ email: org.surveyor.email }),
    );
    expect(response).toMatchObject({ status: 409, body: { error: 'email_taken' } });
  });

  test('neither reveals nor changes an account in another org', async ({
    server,
    org,
    otherOrg,
  }) => {
    const { email } = otherOrg.surveyor;
    const response = await org.admin.post('/users/invite', buildInvitation({ email }));
    expect(response).toMatchObject({
      status: 200,
      body: { user: { orgId: org.id, name: 'Ana Ruiz' } },
    });
    expect((await waitForMail(server, email)).code).toBeUndefined();
    expect((await signIn(server.url, email)).user).toEqual(otherOrg.surveyor.user);
  });

  test('follows Accept-Language', async ({ server, org }) => {
    const invitation = buildInvitation();
    await org.admin.post('/users/invite', invitation, { 'accept-language': 'es-MX,en;q=0.5' });
    expect((await waitForMail(server, invitation.email)).subject).toBe(
      'Únete a Test org en Mastline',
    );
  });

  test('is accepted during a mail outage and delivered after it', async ({
    server,
    anonymous,
    org,
  }) => {
    const invitation = buildInvitation();
    await server.mail.stop();
    expect((await org.admin.post('/users/invite', invitation)).status).toBe(200);
    await waitForRetry(server, 'send_code');
    await server.mail.restart();
    const { code } = await waitForMail(server, invitation.email);
    expect((await postReset(anonymous, invitation.email, code)).status).toBe(200);
  });
});

describe('forgotten passwords', () => {
  test('the reply is the same for an address without an account', async ({ anonymous, org }) => {
    for (const email of [org.surveyor.email, 'nobody@example.com']) {
      expect((await anonymous.post('/auth/forgot-password', { email })).status).toBe(204);
      expect((await postReset(anonymous, email, 'wrong')).body.error).toBe('invalid_code');
    }
  });

  test('a code works once, also for parallel requests', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const code = await requestCode(server, surveyor.email);
    const responses = await Promise.all(
      [1, 2, 3].map(() => postReset(anonymous, surveyor.email, code)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('a code expires', async ({ server, anonymous, org: { surveyor } }) => {
    const code = await requestCode(server, surveyor.email);
    await server.queryRows(
      `update account_codes set expires_at = expires_at - interval '30 minutes'`,
    );
    expect((await postReset(anonymous, surveyor.email, code)).status).toBe(400);
  });

  test('a code is void after five wrong tries', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const code = await requestCode(server, surveyor.email);
    await Promise.all([1, 2, 3, 4, 5].map(() => postReset(anonymous, surveyor.email, 'wrong')));
    expect((await postReset(anonymous, surveyor.email, code)).status).toBe(400);
  });

  test('a short password does not use up the code', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const code = await requestCode(server, surveyor.email);
    const { body } = await postReset(anonymous, surveyor.email, code, 'short');
    expect(body.message).toBe('password: Use at least 8 characters.');
    expect((await postReset(anonymous, surveyor.email, code)).status).toBe(200);
  });

  test('no table holds the code', async ({ server, org }) => {
    const code = await requestCode(server, org.surveyor.email);
    const [{ contents }] = await server.queryRows(
      `select database_to_xml(false, false, '') as contents`,
    );
    expect(contents).toContain('account_codes');
    expect(contents).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('a reset ends every sign-in and its push token', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    await registerPushToken(surveyor);
    await postReset(anonymous, surveyor.email, await requestCode(server, surveyor.email));
    expect((await surveyor.get('/sync')).status).toBe(401);
    expect(await getPushToken(server, surveyor)).toBeNull();
  });

  test('an address can ask for five codes in a window', async ({ anonymous }) => {
    const body = { email: `${randomUUID()}@example.com` };
    await Promise.all([1, 2, 3, 4, 5].map(() => anonymous.post('/auth/forgot-password', body)));
    expect((await anonymous.post('/auth/forgot-password', body)).status).toBe(429);
  });
});

describe('changing a password', () => {
  const change = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  test('replaces the old one', async ({ server, org: { surveyor } }) => {
    await surveyor.post('/auth/change-password', change);
    await expect(signIn(server.url, surveyor.email)).rejects.toThrow('401');
    expect((await signIn(server.url, surveyor.email, NEW_PASSWORD)).id).toBe(surveyor.id);
  });

  test('ends only the other sign-ins', async ({ server, org: { surveyor } }) => {
    const otherSignIn = await signIn(server.url, surveyor.email);
    await surveyor.post('/auth/change-password', change);
    expect((await otherSignIn.get('/sync')).status).toBe(401);
    expect((await surveyor.get('/sync')).status).toBe(200);
  });

  test('requires the current one', async ({ org: { surveyor } }) => {
    const response = await surveyor.post('/auth/change-password', {
      ...change,
      currentPassword: 'wrong',
    });
    expect(response).toMatchObject({ status: 400, body: { error: 'wrong_password' } });
  });
});

test('two admins who disable each other at once leave one admin', async ({ server, org }) => {
  const admins = [org.admin, await addTestUser(server, org.id, 'admin')];
  await Promise.all(
    admins.map((admin, index) =>
      admin.post('/sync/push', {
        items: [buildUpdateItem('user', admins[1 - index].id, { authorized: false })],
      }),
    ),
  );
  const responses = await Promise.all(admins.map((admin) => admin.get('/sync')));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});
