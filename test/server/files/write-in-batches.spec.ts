import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { applyPush } from '@/domain/sync/apply-push';
import { parsePushEntry } from '@/domain/sync/parse-push';
import { writeInBatches } from '@/server/records/write-in-batches';
import { buildSiteItem } from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { createTestOrg } from '@/test/support/server-org';

const ONE_HOUR_MS = 3_600_000;

let server;
let org;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  org = await createTestOrg(server);
});
afterAll(() => server.stop());

function writeSite(writeBatch, code) {
  const entries = [parsePushEntry(buildSiteItem({ code }))];
  return writeBatch((context) =>
    applyPush(entries, new Map(), { ...context, actor: org.admin.user }),
  );
}

async function pullSiteCodes(cursor = undefined) {
  return (await org.surveyor.pullAll(cursor)).changes.site.map(({ code }) => code);
}

/** Writes two batches. Between those of the first attempt, another user pushes and pulls. */
async function writeAroundSync(expectedDurationMs) {
  let attemptCount = 0;
  let cursor;
  await writeInBatches(server.database, org.id, expectedDurationMs, async (_, writeBatch) => {
    attemptCount += 1;
    await writeSite(writeBatch, 'BATCH-1');
    if (attemptCount === 1) {
      await org.coordinator.seedItems([buildSiteItem({ code: 'PUSHED' })]);
      ({ cursor } = await org.surveyor.pullAll());
    }
    await writeSite(writeBatch, 'BATCH-2');
  });
  return { attemptCount, laterCodes: await pullSiteCodes(cursor) };
}

/** Resolves once a push of a site with `code` waits for a lock. */
async function startBlockedPush(code) {
  const result = org.coordinator.pushItem(buildSiteItem({ code }));
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.queryRows(query)).length > 0, 30_000);
  return { result };
}

describe('writeInBatches', () => {
  it('lets a phone sync meanwhile, and still reaches that phone', async () => {
    expect(await writeAroundSync(ONE_HOUR_MS)).toEqual({
      attemptCount: 1,
      laterCodes: ['BATCH-1', 'BATCH-2'],
    });
  });

  it('runs again when another write passes its reserved stamps', async () => {
    expect(await writeAroundSync(0)).toEqual({
      attemptCount: 2,
      laterCodes: ['BATCH-1', 'BATCH-2'],
    });
  });

  it('hides no later write behind its stamps', async () => {
    await writeAroundSync(ONE_HOUR_MS);
    const { cursor } = await org.surveyor.pullAll();
    await org.coordinator.seedItems([buildSiteItem({ code: 'LATER' })]);
    expect(await pullSiteCodes(cursor)).toEqual(['LATER']);
  });

  it('hides no later write from a client that passes its own clock as since', async () => {
    await writeAroundSync(ONE_HOUR_MS);
    const since = new Date().toISOString();
    await org.coordinator.seedItems([buildSiteItem({ code: 'LATER' })]);
    expect(await pullSiteCodes(since)).toContain('LATER');
  });

  it('stores no batch when a later one fails', async () => {
    const write = writeInBatches(server.database, org.id, ONE_HOUR_MS, async (_, writeBatch) => {
      await writeSite(writeBatch, 'BATCH-1');
      throw new Error('Batch 2 failed.');
    });
    await expect(write).rejects.toThrow('Batch 2 failed.');
    expect(await pullSiteCodes()).toEqual([]);
  });

  it('stores a code once when a push races it for that code', async () => {
    let blocked;
    await writeInBatches(server.database, org.id, ONE_HOUR_MS, async (_, writeBatch) => {
      await writeSite(writeBatch, 'RACED');
      blocked ??= await startBlockedPush('RACED');
    });
    await blocked.result;
    expect(await pullSiteCodes()).toEqual(['RACED']);
  });

  it('lets a push that it blocks finish before its own last batch', async () => {
    let blocked;
    const result = await writeInBatches(
      server.database,
      org.id,
      ONE_HOUR_MS,
      async (_, writeBatch) => {
        if (!blocked) {
          await writeSite(writeBatch, 'RACED');
          blocked = await startBlockedPush('RACED');
        }
        await writeSite(writeBatch, 'BATCH-2');
        return blocked.result;
      },
    );
    expect(result.status).toBe('ok');
  });
});
