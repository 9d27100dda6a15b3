import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start-server';
import { createApiClient } from '@/test/support/server-client';
import { createServerEnvironment, type ServerEnvironment } from '@/test/support/server-environment';
import { createTestOrg, type TestOrg } from '@/test/support/server-org';

let environment: ServerEnvironment;
let org: TestOrg;

async function runWithServer<Result>(work: (url: string) => Promise<Result>) {
  const server = await startServer(readSettings(environment.variables));
  return work(server.url).finally(server.stop);
}

function readEpoch() {
  return runWithServer(
    async (url) => (await createApiClient(url, org.admin.accessToken).pullPage()).epoch,
  );
}

beforeAll(async () => {
  environment = await createServerEnvironment();
  org = await runWithServer((url) => createTestOrg({ url, database: environment.database }));
  return environment.dispose;
});

test('a restart and a vacuum keep the epoch', async () => {
  const epoch = await readEpoch();
  await environment.queryRows('vacuum analyze org_clocks');
  expect(await readEpoch()).toBe(epoch);
});

test('restoring a dump changes the epoch', async () => {
  const epoch = await readEpoch();
  const database = `--dbname=${environment.variables.DATABASE_URL}`;
  const dump = execFileSync('pg_dump', ['--format=custom', database]);
  execFileSync('pg_restore', ['--clean', '--single-transaction', database], { input: dump });
  expect(await readEpoch()).not.toBe(epoch);
});
