import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startCluster, type Cluster } from '@/test/simulation/cluster';
import { runEpisode, type EpisodeOptions } from '@/test/simulation/episode';
import type { SimulatedPhone } from '@/test/simulation/simulated-phone';
import type { Violation } from '@/test/simulation/violation';

const MAX_EPISODE_COUNT = 30;

vi.setConfig({ testTimeout: 600_000, hookTimeout: 120_000 });

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterAll(() => cluster.stop());

it('keeps every invariant while five phones work through faults', async () => {
  const { operationNames, faultNames, violations } = await runEpisode(cluster, {
    seed: 1,
    stepCount: 250,
  });

  expect(violations).toEqual([]);
  expect(operationNames.length).toBeGreaterThan(400);
  expect(faultNames.length).toBeGreaterThan(40);
});

describe('the simulation catches', () => {
  async function findViolation(
    kind: Violation['kind'],
    preparePhone?: EpisodeOptions['preparePhone'],
  ) {
    for (let seed = 1; seed <= MAX_EPISODE_COUNT; seed += 1) {
      const { violations } = await runEpisode(cluster, { seed, stepCount: 120, preparePhone });
      const violation = violations.find((candidate) => candidate.kind === kind);
      if (violation) {
        return violation;
      }
    }
    return null;
  }

  it('a cursor that skips changes', async () => {
    function advanceCursors({ device: { services } }: SimulatedPhone) {
      const { httpAdapter } = services.network;
      vi.spyOn(services.network, 'httpAdapter').mockImplementation((request) => {
        const cursor = request.params?.since;
        const since = cursor && new Date(Date.parse(cursor) + 1000).toISOString();
        return httpAdapter(since ? { ...request, params: { since } } : request);
      });
    }

    expect(await findViolation('diverged', advanceCursors)).not.toBeNull();
  });

  it('a replay guard that forgets item ids', async () => {
    const { queryRows } = cluster.environment;
    await queryRows(
      `create function skip_row() returns trigger language plpgsql as 'begin return null; end'`,
    );
    await queryRows(
      'create trigger forget before insert on receipts for each row execute function skip_row()',
    );
    onTestFinished(async () => void (await queryRows('drop function skip_row cascade')));

    expect(await findViolation('repeated')).not.toBeNull();
  });

  it('an outbox item that is committed apart from its record', async () => {
    function commitItemsEarly(phone: SimulatedPhone) {
      const { database } = phone.device.services;
      const { open } = database;
      database.open = async (name, hexKey) => {
        const { execute, close } = await open(name, hexKey);
        return {
          close,
          async execute(sql, params) {
            const rows = await execute(sql, params);
            if (sql.includes('insert into "outbox"')) {
              await execute('COMMIT');
              await execute('BEGIN IMMEDIATE');
            }
            return rows;
          },
        };
      };
    }

    expect(await findViolation('unsaved', commitItemsEarly)).not.toBeNull();
  });
});
