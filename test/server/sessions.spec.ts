import { SignJWT, decodeJwt } from 'jose';
import { describe, expect } from 'vitest';
import { userSchema } from '@/domain/records/user';
import { buildSiteItem, buildUpdateItem } from '@/test/support/push-items';
import { createApiClient, type ApiClient } from '@/test/support/server-client';
import { TEST_PASSWORD, addTestAccount, signIn } from '@/test/support/server-org';
import { getPushToken, registerPushToken } from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

function postLogin(client: ApiClient, email: string, password: string, address = '192.0.2.1') {
  return client.post('/auth/login', { email, password }, { 'x-forwarded-for': address });
}

function postRefresh(client: ApiClient, refreshToken: string) {
  return client.post('/auth/refresh', { refreshToken });
}

function failLogins(client: ApiClient, email: string, count: number, address?: string) {
  return Promise.all(
    Array.from({ length: count }, () => postLogin(client, email, 'wrong', address)),
  );
}

describe('login', () => {
  test('ignores case and stray spaces in the address', async ({ anonymous, org }) => {
    const { body } = await postLogin(
      anonymous,
      ` ${org.surveyor.email.toUpperCase()} `,
      TEST_PASSWORD,
    );
    expect(body.user).toEqual(userSchema.parse(org.surveyor.user));
  });

  test('answers a wrong address and a wrong password alike', async ({ anonymous, org }) => {
    const wrongAddress = await postLogin(anonymous, 'nobody@example.com', TEST_PASSWORD);
    const wrongPassword = await postLogin(anonymous, org.surveyor.email, 'wrong');
    expect([wrongAddress.status, wrongPassword.status]).toEqual([401, 401]);
    expect(wrongAddress.body).toEqual(wrongPassword.body);
  });

  test('reveals an unauthorized account only to its password', async ({
    server,
    anonymous,
    org,
  }) => {
    const { email } = await addTestAccount(server, org.id, 'surveyor', { authorized: false });
    expect((await postLogin(anonymous, email, 'wrong')).status).toBe(401);
    expect(await postLogin(anonymous, email, TEST_PASSWORD)).toMatchObject({
      status: 403,
      body: { error: 'not_authorized' },
    });
  });

  test('refuses even the right password after 10 failures', async ({ anonymous, org }) => {
    await failLogins(anonymous, org.surveyor.email, 10);
    const response = await postLogin(anonymous, org.surveyor.email, TEST_PASSWORD);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('answers at most 10 of many parallel guesses', async ({ anonymous, org }) => {
    const responses = await failLogins(anonymous, org.surveyor.email, 20);
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test('admits the rest of a crew behind the same address', async ({ anonymous, org }) => {
    await failLogins(anonymous, org.surveyor.email, 12);
    expect((await postLogin(anonymous, org.installer.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('admits the owner while another address is guessing', async ({ anonymous, org }) => {
    await failLogins(anonymous, org.surveyor.email, 12, '198.51.100.7');
    expect((await postLogin(anonymous, org.surveyor.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('lifts the limit when its window ends', async ({ server, anonymous, org }) => {
    await failLogins(anonymous, org.surveyor.email, 10);
    await server.queryRows('update rate_limit_counters set expires_at = now()');
    expect((await postLogin(anonymous, org.surveyor.email, TEST_PASSWORD)).status).toBe(200);
  });
});

describe('access tokens', () => {
  test.for([
    ['valid', '1 hour', undefined, 200],
    ['expired', '1 minute ago', undefined, 401],
    ['signed with another key', '1 hour', 'x'.repeat(64), 401],
  ])('checks a token that is %s', async ([, lifetime, secret, status], { server, org }) => {
    const token = await new SignJWT(decodeJwt(org.admin.accessToken))
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(lifetime)
      .sign(Buffer.from(secret ?? server.variables.TOKEN_SECRET));
    expect((await createApiClient(server.url, token).get('/sync')).status).toBe(status);
  });

  test('applies a role change to the next request', async ({ org }) => {
    await org.admin.seedItems([buildUpdateItem('user', org.coordinator.id, { role: 'surveyor' })]);
    expect(await org.coordinator.pushItem(buildSiteItem())).toMatchObject({ reason: 'forbidden' });
  });
});

describe('refresh', () => {
  test('accepts a token again when the reply was lost', async ({ anonymous, org }) => {
    await postRefresh(anonymous, org.surveyor.refreshToken);
    const { body } = await postRefresh(anonymous, org.surveyor.refreshToken);
    expect((await postRefresh(anonymous, body.refreshToken)).status).toBe(200);
  });

  test('keeps the first successor valid when the request is repeated', async ({
    anonymous,
    org,
  }) => {
    const { body } = await postRefresh(anonymous, org.surveyor.refreshToken);
    await postRefresh(anonymous, org.surveyor.refreshToken);
    expect((await postRefresh(anonymous, body.refreshToken)).status).toBe(200);
  });

  test('revokes a token once its successor is used', async ({ anonymous, org }) => {
    const { body } = await postRefresh(anonymous, org.surveyor.refreshToken);
    await postRefresh(anonymous, body.refreshToken);
    expect((await postRefresh(anonymous, org.surveyor.refreshToken)).status).toBe(401);
  });

  test('refuses an expired session', async ({ server, anonymous, org }) => {
    await server.queryRows('update sessions set expires_at = now() where user_id = $1', [
      org.surveyor.id,
    ]);
    expect((await postRefresh(anonymous, org.surveyor.refreshToken)).status).toBe(401);
  });

  test('refuses a disabled user', async ({ anonymous, org }) => {
    await org.admin.seedItems([buildUpdateItem('user', org.surveyor.id, { authorized: false })]);
    expect(await postRefresh(anonymous, org.surveyor.refreshToken)).toMatchObject({
      status: 403,
      body: { error: 'not_authorized' },
    });
  });

  test('stores only hashes of tokens', async ({ server, org }) => {
    const rows = await server.queryRows('select * from refresh_tokens');
    expect(JSON.stringify(rows)).not.toContain(org.surveyor.refreshToken);
  });
});

describe('logout', () => {
  test('revokes both tokens of that sign-in only', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const otherSignIn = await signIn(server.url, surveyor.email);
    await anonymous.post('/auth/logout', { refreshToken: surveyor.refreshToken });
    expect((await surveyor.get('/sync')).status).toBe(401);
    expect((await postRefresh(anonymous, surveyor.refreshToken)).status).toBe(401);
    expect((await otherSignIn.get('/sync')).status).toBe(200);
  });

  test('is safe to repeat', async ({ anonymous, org }) => {
    const body = { refreshToken: org.surveyor.refreshToken };
    expect((await anonymous.post('/auth/logout', body)).status).toBe(204);
    expect((await anonymous.post('/auth/logout', body)).status).toBe(204);
  });

  test('clears the push token that the sign-in registered', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    await registerPushToken(surveyor);
    await anonymous.post('/auth/logout', { refreshToken: surveyor.refreshToken });
    expect(await getPushToken(server, surveyor)).toBeNull();
  });

  test('keeps a token that another phone has registered since', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const pushToken = await registerPushToken(surveyor);
    const laterToken = await registerPushToken(await signIn(server.url, surveyor.email));
    await anonymous.post('/auth/logout', { refreshToken: surveyor.refreshToken, pushToken });
    expect(await getPushToken(server, surveyor)).toBe(laterToken);
  });

  test('keeps the token when it arrives after the next sign-in on that phone', async ({
    server,
    anonymous,
    org: { surveyor },
  }) => {
    const pushToken = await registerPushToken(surveyor);
    await registerPushToken(await signIn(server.url, surveyor.email), pushToken);
    await anonymous.post('/auth/logout', { refreshToken: surveyor.refreshToken, pushToken });
    expect(await getPushToken(server, surveyor)).toBe(pushToken);
  });
});
