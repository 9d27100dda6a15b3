import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { MAX_PUSH_BYTES } from '@/domain/limits';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import { OPERATIONS } from '@/domain/sync/protocol';
import {
  buildCreateItem,
  buildItem,
  buildPhotoItem,
  buildSiteItem,
  buildViolationItem,
  buildWifiDetailItem,
} from '@/test/support/push-items';
import { buildPhotoForm } from '@/test/support/server-client';
import { createNoiseJpeg, seedPhoto } from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

const SEED = 20270108;

const EDGE_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '\\u0000',
    `'"{},`,
    'ß'.repeat(200),
    '\ufb03'.repeat(200),
    'x'.repeat(10_001),
  ],
  ...[
    0,
    -1,
    0.5,
    5e-324,
    1.7e308,
    2 ** 31,
    null,
    true,
    [],
    {},
    ['\0'],
    { '\0': 1 },
    { key: '\udfff' },
  ],
  ...['0000-01-01T00:00:00Z', '1000-01-01T00:00:00+23:59', '9999-12-31T23:59:59Z', '2027-02-30'],
  ...[
    'A',
    'primary',
    'alternate',
    'replaced',
    'decommissioned',
    'in_progress',
    'submitted',
    'constructor',
  ],
];
const anyValue = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ maxDepth: 2 }));

/** Writes that start from a stored record, so that most pass validation and reach the database. */
function createItemArbitrary(records: { entity: string; record: { id: string } }[]) {
  const fieldValue = fc.oneof(anyValue, fc.constantFrom(...records.map(({ record }) => record.id)));
  const envelopeKey = fc.constantFrom('id', 'entity', 'entityId', 'op', 'payload', 'updatedAt');
  return fc.constantFrom(...records).chain(({ entity, record }) =>
    fc
      .record({
        op: fc.constantFrom(...OPERATIONS),
        entityId: fc.oneof(fc.constant(record.id), fc.uuid()),
        base: fc.constantFrom(record, {}),
        fields: fc.dictionary(fc.constantFrom(...Object.keys(record)), fieldValue, { maxKeys: 2 }),
        groupId: fc.constantFrom(undefined, undefined, undefined, 'a', 'b'),
        envelope: fc.oneof(
          { arbitrary: fc.constant({}), weight: 5 },
          fc.dictionary(envelopeKey, anyValue, { maxKeys: 2 }),
        ),
      })
      .map(({ op, entityId, base, fields, groupId, envelope }) => ({
        ...buildItem(entity, op, entityId, { ...base, ...fields }),
        groupId,
        ...envelope,
      })),
  );
}

test('every push item gets a result, and every refusal a message', async ({ org, site }) => {
  const { siteId, jobId, assetId } = site;
  await org.surveyor.seedItems([
    site.buildDraftItem(),
    buildWifiDetailItem(assetId),
    buildViolationItem(siteId),
    buildPhotoItem('asset', assetId),
    buildCreateItem('message', { siteId, text: 'Hi' }),
    buildCreateItem('jobAsset', { jobId, assetId, action: 'edited' }),
  ]);
  const { changes } = await org.surveyor.pullAll();
  const records = ENTITY_NAMES.flatMap((entity) =>
    changes[entity].map((record) => ({ entity, record })),
  );
  // A write to the pushing users' own records could disable them.
  const targets = records.filter(
    ({ record }) => ![org.admin.id, org.surveyor.id].includes(record.id),
  );
  const item = fc.oneof({ arbitrary: createItemArbitrary(targets), weight: 20 }, anyValue);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('admin', 'surveyor'),
      fc.array(item, { minLength: 10, maxLength: 20 }),
      async (role, items) => {
        const results = await org[role].pushItems(items);
        expect(results).toHaveLength(items.length);
        expect(results.filter(({ status, message }) => status !== 'ok' && !message)).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 200, endOnFailure: true },
  );
});

test('no JSON body gives a 500', async ({ org }) => {
  const paths = [
    'login',
    'refresh',
    'logout',
    'forgot-password',
    'reset-password',
    'change-password',
  ].map((name) => `/auth/${name}`);
  const validBody = {
    email: 'ana@example.com',
    name: 'Ana',
    role: 'surveyor',
    code: '12345678',
    password: 'pass phrase',
    currentPassword: 'pass phrase',
    newPassword: 'pass phrase',
    refreshToken: 'token',
    pushToken: 'token',
    items: [],
  };
  const body = fc.oneof(
    anyValue,
    fc
      .dictionary(fc.constantFrom(...Object.keys(validBody)), anyValue, { maxKeys: 4 })
      .map((fields) => ({ ...validBody, ...fields })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...paths, '/users/invite', '/sync/push'),
      body,
      async (path, value) => {
        expect((await org.admin.post(path, JSON.stringify(value))).status).toBeLessThan(500);
      },
    ),
    { seed: SEED, numRuns: 300, endOnFailure: true },
  );
});

describe('a push', () => {
  test.for([
    ['broken JSON', '{"items":[', 400, 'JSON'],
    ['no items', {}, 400, 'items'],
    ['501 items', { items: Array(501).fill({}) }, 413, '500 items'],
    ['more than 5 MB', { items: ['x'.repeat(MAX_PUSH_BYTES)] }, 413, '5 MB'],
  ])('with %s is refused with the cause', async ([, body, status, cause], { org }) => {
    expect(await org.admin.post('/sync/push', body)).toMatchObject({
      status,
      body: { error: expect.any(String), message: expect.stringContaining(cause) },
    });
  });

  test.for([
    ['unpacks to more than 5 MB', gzipSync(' '.repeat(MAX_PUSH_BYTES * 4)), 413],
    ['is not the gzip that it claims to be', Buffer.from('{"items":[]}'), 400],
  ])('that %s is refused', async ([, body, status], { org }) => {
    expect((await org.admin.post('/sync/push', body, { 'content-encoding': 'gzip' })).status).toBe(
      status,
    );
  });

  test.for([
    ['a __proto__ key', '{"__proto__":{"isAdmin":true}}'],
    ['deep nesting', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ])('with %s in one item applies the other', async ([, json], { org }) => {
    const body = JSON.stringify({ items: [buildSiteItem({ name: 'VALUE' }), buildSiteItem()] });
    const { results } = (await org.admin.post('/sync/push', body.replace('"VALUE"', json))).body;
    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'ok' }]);
  });
});

describe('an upload', () => {
  test('that is not multipart is refused', async ({ org }) => {
    expect((await org.surveyor.post('/photos', {})).status).toBe(400);
  });

  test('that ends in mid-file is refused', async ({ org, site }) => {
    const upload = await seedPhoto(org.surveyor, 'asset', site.assetId);
    const encodedForm = new Response(buildPhotoForm(upload, await createNoiseJpeg()));
    const body = Buffer.from(await encodedForm.arrayBuffer()).subarray(0, 5000);
    expect(
      (await org.surveyor.post('/photos', body, Object.fromEntries(encodedForm.headers))).status,
    ).toBe(400);
  });
});

test.for(['/missing', '/photos/not-an-id', '/photos/%zz', '/photos/..%2f..%2fsecret'])(
  'GET %s gets an error in the usual form',
  async (path, { org }) => {
    const { status, body } = await org.admin.get(path);
    expect([400, 404]).toContain(status);
    expect(body).toEqual({ error: expect.any(String), message: expect.any(String) });
  },
);
