import { execFile } from 'node:child_process';
import { describe, expect } from 'vitest';
import { readSettings } from '@/server/settings';
import type { TestServer } from '@/test/support/server';
import { signIn } from '@/test/support/server-org';
import { REPOSITORY_ROOT } from '@/test/support/server-process';
import { test } from '@/test/support/server-test';

function runAdmin(server: TestServer, args: string[], input = '') {
  const options = { cwd: REPOSITORY_ROOT, env: { ...process.env, ...server.variables } };
  return new Promise<{ exitCode: number; lastLine: string; stderr: string }>((resolve) => {
    const child = execFile('npm', ['run', 'admin', '--', ...args], options, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, lastLine: stdout.trim().split('\n').at(-1), stderr }),
    );
    child.stdin.end(input);
  });
}

function buildAddUserArgs(orgId: string, email: string) {
  return ['add-user', '--org', orgId, '--email', email, '--name', 'Dana Cole', '--role', 'admin'];
}

describe('admin', () => {
  test('create-org and add-user give a first admin with the built-in templates', async ({
    server,
  }) => {
    const orgId = JSON.parse(
      (await runAdmin(server, ['create-org', '--name', 'Front Range'])).lastLine,
    ).id;
    const { lastLine } = await runAdmin(
      server,
      buildAddUserArgs(orgId, 'dana@example.com'),
      ' pass phrase \n',
    );
    const admin = await signIn(server.url, 'dana@example.com', ' pass phrase ');
    expect(JSON.parse(lastLine)).toEqual({ id: admin.id });
    expect((await admin.pullAll()).changes).toMatchObject({
      org: [{ id: orgId, name: 'Front Range', geofenceRadiusM: 150 }],
      formTemplate: [{ type: 'cbrs_survey' }, { type: 'hmno_survey' }],
    });
  });

  test('add-user --unauthorized creates a disabled account', async ({ server, org }) => {
    await runAdmin(
      server,
      [...buildAddUserArgs(org.id, 'lee@example.com'), '--unauthorized'],
      'pass phrase',
    );
    await expect(signIn(server.url, 'lee@example.com', 'pass phrase')).rejects.toThrow('403');
  });

  test('add-user refuses an address that has an account', async ({ server, org, otherOrg }) => {
    const result = await runAdmin(
      server,
      buildAddUserArgs(org.id, otherOrg.admin.email),
      'pass phrase',
    );
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('already has an account'),
    });
  });

  test('mark-restored changes the epoch', async ({ server, org }) => {
    const { epoch } = await org.surveyor.pullPage();
    await runAdmin(server, ['mark-restored']);
    expect((await org.surveyor.pullPage()).epoch).not.toBe(epoch);
  });
});

describe('settings', () => {
  test.for(['DATABASE_URL', 'TOKEN_SECRET', 'MEDIA_DIR', 'SMTP_URL', 'MAIL_FROM'])(
    'a missing %s is named',
    (name, { server }) => {
      expect(() => readSettings({ ...server.variables, [name]: '' })).toThrow(
        `${name} is not set.`,
      );
    },
  );

  test('a short secret is refused', ({ server }) => {
    expect(() => readSettings({ ...server.variables, TOKEN_SECRET: 'x'.repeat(31) })).toThrow(
      'TOKEN_SECRET must have 32 characters or more.',
    );
  });
});
