import { describe, expect } from 'vitest';
import {
  buildAssetItem,
  buildCandidateItem,
  buildJobItem,
  buildSiteItem,
  buildUpdateItem,
  buildViolationItem,
  groupItems,
} from '@/test/support/push-items';
import { getPushToken, holdLock, registerPushToken } from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

describe('receipts', () => {
  test('parallel repeats of a push have one effect', async ({ org, site }) => {
    const item = buildJobItem(site.siteId, org.installer.id);
    const results = await Promise.all(
      Array.from({ length: 6 }, () => org.coordinator.pushItem(item)),
    );
    expect(results).toEqual(Array(6).fill({ id: item.id, status: 'ok' }));
    expect((await org.installer.pullAll()).changes.notification).toHaveLength(1);
  });

  test('a repeated item gets its first rejection although it would now succeed', async ({
    org,
  }) => {
    const siteItem = buildSiteItem();
    const assetItem = buildAssetItem(siteItem.entityId);
    const firstResult = await org.surveyor.pushItem(assetItem);
    await org.coordinator.seedItems([siteItem]);
    expect(firstResult.reason).toBe('not_found');
    expect(await org.surveyor.pushItem(assetItem)).toEqual(firstResult);
  });

  test("one user's item id does not hide another's item", async ({ org }) => {
    const [first, second] = [buildSiteItem(), buildSiteItem()];
    await org.coordinator.seedItems([first]);
    await org.admin.seedItems([{ ...second, id: first.id }]);
    expect((await org.admin.pullAll()).changes.site).toHaveLength(2);
  });
});

describe('concurrent pushes', () => {
  test('are each judged as their own user', async ({ org }) => {
    const users = Array.from({ length: 10 }, (_, index) => (index % 2 ? org.surveyor : org.admin));
    const results = await Promise.all(users.map((user) => user.pushItem(buildSiteItem())));
    expect(results.map(({ status }) => status)).toEqual(
      users.map((user) => (user === org.admin ? 'ok' : 'rejected')),
    );
  });

  test('register a serial once', async ({ org, site }) => {
    const results = await Promise.all([
      org.surveyor.pushItem(buildAssetItem(site.siteId, { serial: 'sn-1' })),
      org.installer.pushItem(buildAssetItem(site.siteId, { serial: ' SN-1 ' })),
    ]);
    expect(results.map(({ status, reason }) => reason ?? status).sort()).toEqual([
      'duplicate_serial',
      'ok',
    ]);
  });

  test('of two orgs with the same record id leave it to one', async ({ server, org, otherOrg }) => {
    const item = buildSiteItem();
    const lock = await holdLock(server, 'lock table sites in share mode');
    const results = Promise.all([org.admin.pushItem(item), otherOrg.admin.pushItem(item)]);
    await lock.waitForBlocked(2);
    await lock.release();
    expect((await results).map(({ status, reason }) => reason ?? status).sort()).toEqual([
      'not_found',
      'ok',
    ]);
  });
});

describe('constraints', () => {
  test('allow a promotion, which passes through two primaries', async ({ org, site }) => {
    const alternate = buildCandidateItem(site.siteId);
    await org.surveyor.seedItems([alternate]);
    await org.surveyor.seedItems(
      groupItems([
        buildUpdateItem('candidate', alternate.entityId, { kind: 'primary', label: 'Primary' }),
        buildUpdateItem('candidate', site.candidateId, { kind: 'alternate', label: 'A' }),
      ]),
    );
    expect((await org.admin.pullRecord('candidate', alternate.entityId)).kind).toBe('primary');
  });

  test('allow two assets to swap serials in one push', async ({ org, site }) => {
    const [first, second] = ['A', 'B'].map((serial) => buildAssetItem(site.siteId, { serial }));
    await org.surveyor.seedItems([first, second]);
    await org.surveyor.seedItems([
      buildUpdateItem('asset', first.entityId, { serial: 'temporary' }),
      buildUpdateItem('asset', second.entityId, { serial: 'A' }),
      buildUpdateItem('asset', first.entityId, { serial: 'B' }),
    ]);
    expect((await org.admin.pullRecord('asset', first.entityId)).serial).toBe('B');
  });

  test.for([
    ['assets_serial_unique', `update assets set serial_key = 'SAME'`],
    ['candidates_one_primary', `update candidates set kind = 'primary', label = id::text`],
    ['candidates_label_unique', `update candidates set kind = 'alternate', label = 'A'`],
    ['assets_site_id_sites_id_fk', 'update assets set site_id = id'],
    ['assets_mount_height', 'update assets set mount_height_m = 151'],
  ])('include %s', async ([constraint, update], { server, org, site }) => {
    await org.surveyor.seedItems([buildAssetItem(site.siteId), buildCandidateItem(site.siteId)]);
    await expect(server.queryRows(`${update} where org_id = $1`, [org.id])).rejects.toMatchObject({
      constraint,
    });
  });
});

describe('push tokens', () => {
  test('move to the last user of the phone', async ({ server, org }) => {
    const pushToken = await registerPushToken(org.surveyor);
    await registerPushToken(org.installer, pushToken);
    expect(await getPushToken(server, org.surveyor)).toBeNull();
    expect(await getPushToken(server, org.installer)).toBe(pushToken);
  });

  test('move between orgs, and the former user receives the change', async ({ org, otherOrg }) => {
    const pushToken = await registerPushToken(org.surveyor);
    const { cursor } = await org.surveyor.pullAll();
    await registerPushToken(otherOrg.surveyor, pushToken);
    expect((await org.surveyor.pullAll(cursor)).changes.user).toMatchObject([{ pushToken: null }]);
  });
});

test('the server records when it received a record', async ({ server, org }) => {
  const item = { ...buildSiteItem(), updatedAt: '2001-01-01T00:00:00Z' };
  const { serverTime } = await org.admin.pullPage();
  await org.admin.seedItems([item]);
  const [row] = await server.queryRows('select received_at from sites where id = $1', [
    item.entityId,
  ]);
  expect(row.received_at.getTime()).toBeGreaterThanOrEqual(Date.parse(serverTime));
});

describe("text with the syntax of PostgreSQL's arrays", () => {
  const TEXTS = ['NULL', '{a,"b"}', 'C:\\new\\', '\\u0041', 'line\nbreak\t\u0001', '"', '📡 ñ'];

  test('is stored unchanged in a text column', async ({ org, site }) => {
    await org.surveyor.seedItems(
      TEXTS.map((description) => buildViolationItem(site.siteId, { description })),
    );
    const { violation } = (await org.surveyor.pullAll()).changes;
    expect(violation.map(({ description }) => description)).toEqual(TEXTS);
  });

  test('is stored unchanged in a JSON column', async ({ org, site }) => {
    const item = buildViolationItem(site.siteId);
    await org.surveyor.seedItems([
      item,
      ...TEXTS.map((description) => buildUpdateItem('violation', item.entityId, { description })),
    ]);
    const { history } = (await org.surveyor.pullAll()).changes;
    const entries = history.filter(({ entityId }) => entityId === item.entityId);
    expect(entries.map(({ values }) => values.description)).toEqual(TEXTS);
  });
});

describe('a push that is written in several chunks', () => {
  const buildSiteItems = () => Array.from({ length: 250 }, () => buildSiteItem());

  test('keeps the last version of a record that changes in two of them', async ({ org }) => {
    const items = buildSiteItems();
    await org.admin.seedItems([
      ...items,
      buildUpdateItem('site', items[0].entityId, { name: 'New' }),
    ]);
    expect((await org.admin.pullRecord('site', items[0].entityId)).name).toBe('New');
  });

  test('loses only the item whose id another org takes meanwhile', async ({
    server,
    org,
    otherOrg,
  }) => {
    const item = buildSiteItem();
    const lock = await holdLock(server, 'lock table sites in share mode');
    const results = Promise.all(
      [org, otherOrg].map(({ admin }) => admin.pushItems([item, ...buildSiteItems()])),
    );
    await lock.waitForBlocked(2);
    await lock.release();
    expect((await results).flat().filter(({ status }) => status !== 'ok')).toMatchObject([
      { id: item.id, reason: 'not_found' },
    ]);
  });
});
