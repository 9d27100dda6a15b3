import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startCluster, type Cluster } from '@/test/simulation/cluster';
import { runEpisode, type PreparePhone } from '@/test/simulation/episode';
import { generateScripts, listActions } from '@/test/simulation/script';
import type { SimulatedPhone } from '@/test/simulation/simulated-phone';
import { NETWORK_FAULTS } from '@/test/support/phone-faults';

const TEST_TIMEOUT_MS = 600_000;

vi.setConfig({ testTimeout: TEST_TIMEOUT_MS, hookTimeout: 120_000 });

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterAll(() => cluster.stop());

it('keeps every invariant while five phones work through faults', async () => {
  const { operationNames, faultNames, violations } = await runEpisode(
    cluster,
    generateScripts(1, 250),
  );

  expect(violations).toEqual([]);
  expect(operationNames.length).toBeGreaterThan(400);
  expect(faultNames.length).toBeGreaterThan(40);
});

/** Runs `actionNames` on the admin's phone alone, so that the outcome does not depend on timing. */
async function listViolationKinds(actionNames: readonly string[], preparePhone?: PreparePhone) {
  const actions = listActions('admin');
  const script = ['sync', ...actionNames].map((name) => {
    const [, action] = actions[name];
    return { action, numbers: [0] };
  });
  const { violations } = await runEpisode(cluster, [script], preparePhone);
  return violations.map(({ kind }) => kind);
}

describe('a new record', () => {
  function advanceCursors({ device: { services } }: SimulatedPhone) {
    const { httpAdapter } = services.network;
    vi.spyOn(services.network, 'httpAdapter').mockImplementation((request) => {
      const cursor = request.params?.since;
      const since = cursor && new Date(Date.parse(cursor) + TEST_TIMEOUT_MS).toISOString();
      return httpAdapter(since ? { ...request, params: { since } } : request);
    });
  }

  it('breaks no invariant', async () => {
    expect(await listViolationKinds(['createAsset'])).toEqual([]);
  });

  it('reveals a cursor that skips changes', async () => {
    expect(await listViolationKinds(['createAsset'], advanceCursors)).toContain('diverged');
  });
});

describe('a repeated push', () => {
  const ACTION_NAMES = ['goOffline', 'createAsset', 'editAsset'];

  function repeatPushes({ device: { services } }: SimulatedPhone) {
    const { httpAdapter } = services.network;
    vi.spyOn(services.network, 'httpAdapter').mockImplementation((request) =>
      request.url === '/sync/push'
        ? NETWORK_FAULTS.repeatedRequest(request, httpAdapter)
        : httpAdapter(request),
    );
  }

  async function disableReceipts() {
    const { queryRows } = cluster.environment;
    await queryRows(
      `create function skip_row() returns trigger language plpgsql as 'begin return null; end'`,
    );
    await queryRows(
      'create trigger skip_receipt before insert on receipts for each row execute function skip_row()',
    );
    onTestFinished(async () => void (await queryRows('drop function skip_row cascade')));
  }

  it('breaks no invariant', async () => {
    expect(await listViolationKinds(ACTION_NAMES, repeatPushes)).toEqual([]);
  });

  it('reveals a replay guard that stores no item ids', async () => {
    await disableReceipts();

    expect(await listViolationKinds(ACTION_NAMES, repeatPushes)).toContain('repeated');
  });
});

describe('a crash between an outbox item and its record', () => {
  const ACTION_NAMES = ['goOffline', 'createAsset'];

  /** After each insert into the outbox, runs `statements` and kills the app. */
  function crashAfterInsert(statements: readonly string[]): PreparePhone {
    return (phone) => {
      const { database } = phone.device.services;
      const { open } = database;
      database.open = async (name, hexKey) => {
        const { execute, close } = await open(name, hexKey);
        return {
          close,
          async execute(sql, params) {
            const rows = await execute(sql, params);
            if (sql.includes('insert into "outbox"')) {
              for (const statement of statements) {
                await execute(statement);
              }
              phone.crashes.crashAfter(0);
            }
            return rows;
          },
        };
      };
    };
  }

  it('breaks no invariant', async () => {
    expect(await listViolationKinds(ACTION_NAMES, crashAfterInsert([]))).toEqual([]);
  });

  it('reveals an item that is committed by itself', async () => {
    expect(await listViolationKinds(ACTION_NAMES, crashAfterInsert(['COMMIT']))).toContain(
      'unsaved',
    );
  });
});
