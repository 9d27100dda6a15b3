import { describe, expect, vi } from 'vitest';
import { RECORD_SCHEMAS } from '@/domain/records/entities';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import type { PullResponse } from '@/domain/sync/protocol';
import { pullChanges } from '@/server/sync/pull-changes';
import {
  SITE_POINT,
  buildCreateItem,
  buildSiteItem,
  buildUpdateItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { registerPushToken, seedPhoto } from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

function listIds({ changes }: PullResponse) {
  return Object.values(changes).flatMap((records) => records.map(({ id }) => id));
}

test('records of every entity are exactly as their schemas give them', async ({ org, site }) => {
  const { siteId, jobId, assetId } = site;
  await org.surveyor.seedItems([
    site.buildDraftItem({ status: 'submitted', ...SITE_POINT }),
    buildUpdateItem('asset', assetId, { mountHeightM: 0.1 + 0.2 }),
    buildWifiDetailItem(assetId),
    buildViolationItem(siteId),
    buildCreateItem('message', { siteId, text: 'Gate "B" \\ código 📡\n' }),
    buildCreateItem('jobAsset', { jobId, assetId, action: 'edited' }),
  ]);
  await seedPhoto(org.surveyor, 'asset', assetId);
  const { changes } = await org.surveyor.pullAll();
  for (const entity of ENTITY_NAMES) {
    expect(changes[entity], entity).not.toHaveLength(0);
    expect(changes[entity]).toStrictEqual(RECORD_SCHEMAS[entity].array().parse(changes[entity]));
  }
  expect(changes.asset[0].mountHeightM).toBe(0.1 + 0.2);
  expect(changes.message[0].text).toBe('Gate "B" \\ código 📡\n');
});

describe('cursor', () => {
  test('a sync with nothing new is empty, keeps its cursor and is under 1 KB', async ({ org }) => {
    const { cursor } = await org.surveyor.pullAll();
    const page = await org.surveyor.pullPage(cursor);
    expect(cursor).toMatch(/\.\d{6}Z$/);
    expect(page).toMatchObject({ cursor, hasMore: false });
    expect(listIds(page)).toEqual([]);
    expect(JSON.stringify(page).length).toBeLessThan(1024);
  });

  test('delivers an edit that was made before the cursor and pushed after it', async ({ org }) => {
    const { cursor } = await org.surveyor.pullAll();
    const item = { ...buildSiteItem(), updatedAt: '2020-01-06T09:00:00Z' };
    await org.coordinator.seedItems([item]);
    expect(listIds(await org.surveyor.pullAll(cursor))).toContain(item.entityId);
  });

  test('delivers a record that changes again while the pull runs', async ({
    server,
    org,
    site,
  }) => {
    const pool = server.database.$client;
    vi.spyOn(pool, 'query').mockImplementationOnce(async (clockQuery) => {
      const clock = await pool.query(clockQuery);
      await org.admin.seedItems([buildUpdateItem('asset', site.assetId, { model: 'SC-5000' })]);
      return clock;
    });
    const page = JSON.parse(await pullChanges(server.database, org.surveyor.user, 0n));
    expect(page.changes.asset).toMatchObject([{ id: site.assetId, model: 'SC-5000' }]);
    expect(listIds(await org.surveyor.pullAll(page.cursor))).toEqual([]);
  });

  test('pages deliver each record once', async ({ org }) => {
    const { cursor } = await org.surveyor.pullAll();
    for (const siteCount of [500, 500, 100]) {
      await org.coordinator.seedItems(Array.from({ length: siteCount }, () => buildSiteItem()));
    }
    expect(listIds(await org.surveyor.pullPage(cursor))).toHaveLength(2000);
    const ids = listIds(await org.surveyor.pullAll(cursor));
    expect([ids.length, new Set(ids).size]).toEqual([2200, 2200]);
  });

  test('a page of large records ends at its size limit', async ({ org, site }) => {
    const description = 'x'.repeat(10_000);
    await org.surveyor.seedItems(
      Array.from({ length: 300 }, () => buildViolationItem(site.siteId, { description })),
    );
    expect(JSON.stringify(await org.surveyor.pullPage()).length).toBeLessThan(2.1 * 1024 * 1024);
    expect((await org.surveyor.pullAll()).changes.violation).toHaveLength(300);
  });

  test.for([
    '2020-01-01T00:00:00Z',
    '2020-01-01T00:00Z',
    '2020-01-01',
    '2020-01-01T00:00:00+0200',
    '1969-01-01T00:00:00.123456789+05:30',
  ])('accepts since=%s', async (since, { org }) => {
    expect((await org.surveyor.get(`/sync?since=${since}`)).body.changes.org).toHaveLength(1);
  });

  test.for(['yesterday', '', '2027-02-30T00:00:00Z', '1799436100'])(
    'refuses since=%s',
    async (since, { org }) => {
      expect(await org.surveyor.get(`/sync?since=${since}`)).toMatchObject({
        status: 400,
        body: { error: 'invalid', message: expect.stringContaining('since') },
      });
    },
  );

  test("a cursor from the future is set back to the org's clock", async ({ org }) => {
    const { cursor } = await org.surveyor.pullAll();
    expect((await org.surveyor.pullPage('9999-01-01T00:00:00Z')).cursor).toBe(cursor);
  });
});

describe('audience', () => {
  test('a job reaches the office and its assignee only', async ({ org, site }) => {
    expect(listIds(await org.admin.pullAll())).toContain(site.jobId);
    expect(listIds(await org.surveyor.pullAll())).toContain(site.jobId);
    expect(listIds(await org.installer.pullAll())).not.toContain(site.jobId);
  });

  test('a draft and its photo reach others when it is submitted', async ({ org, site }) => {
    const draft = site.buildDraftItem();
    await org.surveyor.seedItems([draft]);
    const { photoId } = await seedPhoto(org.surveyor, 'survey', draft.entityId);
    const { changes, cursor } = await org.admin.pullAll();
    expect([...changes.surveyResponse, ...changes.photo]).toEqual([]);
    await org.surveyor.seedItems([
      buildUpdateItem('surveyResponse', draft.entityId, { status: 'submitted', ...SITE_POINT }),
    ]);
    expect(listIds(await org.admin.pullAll(cursor))).toEqual([draft.entityId, photoId]);
  });

  test('a push token reaches its owner, and an address also admins', async ({ org }) => {
    const { id, email } = org.surveyor;
    const pushToken = await registerPushToken(org.surveyor);
    expect(await org.surveyor.pullRecord('user', id)).toMatchObject({ email, pushToken });
    expect(await org.admin.pullRecord('user', id)).toMatchObject({ email, pushToken: null });
    expect(await org.coordinator.pullRecord('user', id)).toMatchObject({
      email: null,
      pushToken: null,
    });
  });

  test('nothing reaches another org', async ({ org, otherOrg, site }) => {
    expect(JSON.stringify(await otherOrg.admin.pullAll())).not.toMatch(
      new RegExp(`${org.id}|${site.siteId}`),
    );
  });
});

test('the epoch changes only for the user whose role changed', async ({ org }) => {
  const [surveyorPage, installerPage] = [
    await org.surveyor.pullPage(),
    await org.installer.pullPage(),
  ];
  await org.admin.seedItems([buildUpdateItem('user', org.surveyor.id, { role: 'coordinator' })]);
  expect((await org.surveyor.pullPage()).epoch).not.toBe(surveyorPage.epoch);
  expect((await org.installer.pullPage()).epoch).toBe(installerPage.epoch);
});

test('a page is compressed only when the client accepts it', async ({ org }) => {
  const getEncoding = async (accepted: string) =>
    (await org.surveyor.get('/sync', { 'accept-encoding': accepted })).headers.get(
      'content-encoding',
    );
  expect([await getEncoding('gzip'), await getEncoding('identity')]).toEqual(['gzip', null]);
});
