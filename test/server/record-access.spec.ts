import { randomInt } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import { ROLES } from '@/domain/records/user';
import { OPERATIONS } from '@/domain/sync/protocol';
import * as items from '@/test/support/push-items';
import { startTestServer } from '@/test/support/server';
import { CALLERS, createCallers, type Callers } from '@/test/support/server-callers';
import { seedSite, type SeededSite } from '@/test/support/server-scenario';

let callers: Callers;
let site: SeededSite;

beforeAll(async () => {
  const server = await startTestServer();
  callers = await createCallers(server);
  site = await seedSite(callers);
  return server.stop;
});

type Item = ReturnType<typeof items.buildItem>;

type EntityCase = {
  /** The roles that may run each operation. The surveyor owns the job, the draft and the photo. */
  roles: { create?: readonly string[]; update?: readonly string[]; delete?: readonly string[] };
  buildCreateItem?: () => Item | Promise<Item>;
  /** For an entity that no push item can create. */
  findExistingId?: () => string | Promise<string>;
  changes: object;
};

const OFFICE = ['coordinator', 'admin'];
const OWNER = ['surveyor'];

async function seedRecord(role: string, item: Item) {
  await callers[role].seedItems([item]);
  return item.entityId;
}

const ENTITIES: Record<EntityName, EntityCase> = {
  org: { roles: { update: ['admin'] }, findExistingId: () => callers.id, changes: { name: 'New' } },
  user: {
    roles: { update: ['admin'] },
    findExistingId: () => callers.surveyor.id,
    changes: { name: 'New' },
  },
  site: {
    roles: { create: OFFICE, update: OFFICE },
    buildCreateItem: items.buildSiteItem,
    changes: { name: 'New' },
  },
  candidate: {
    roles: { create: ROLES, update: ROLES },
    buildCreateItem: async () =>
      items.buildCandidateItem(await seedRecord('admin', items.buildSiteItem())),
    changes: { plannedLat: 40 },
  },
  job: {
    roles: { create: OFFICE, update: OFFICE },
    buildCreateItem: () => items.buildJobItem(site.siteId, callers.surveyor.id),
    changes: { notes: 'New' },
  },
  formTemplate: {
    roles: { create: ['admin'], update: ['admin'] },
    buildCreateItem: () =>
      items.buildCreateItem('formTemplate', {
        type: 'hmno_survey',
        version: randomInt(2, 2 ** 31),
        fields: [{ key: 'notes', label: 'Notes', kind: 'text' }],
      }),
    changes: {},
  },
  surveyResponse: {
    roles: { create: [...OWNER, ...OFFICE], update: OWNER, delete: OWNER },
    buildCreateItem: () => site.buildDraftItem(),
    changes: { values: {} },
  },
  asset: {
    roles: { create: ROLES, update: ROLES },
    buildCreateItem: () => items.buildAssetItem(site.siteId),
    changes: { make: 'New' },
  },
  wifiDetail: {
    roles: { create: ROLES, update: ROLES },
    buildCreateItem: async () =>
      items.buildWifiDetailItem(await seedRecord('admin', items.buildAssetItem(site.siteId))),
    changes: { ssid: 'New' },
  },
  violation: {
    roles: { create: ROLES, update: ROLES },
    buildCreateItem: () => items.buildViolationItem(site.siteId),
    changes: { severity: 'low' },
  },
  message: {
    roles: { create: ROLES },
    buildCreateItem: () => items.buildCreateItem('message', { siteId: site.siteId, text: 'Hi' }),
    changes: { text: 'New' },
  },
  photo: {
    roles: { create: OWNER, update: OWNER, delete: OWNER },
    buildCreateItem: async () =>
      items.buildPhotoItem('survey', await seedRecord('surveyor', site.buildDraftItem())),
    changes: { caption: 'New' },
  },
  jobAsset: {
    roles: { create: [...OWNER, ...OFFICE], update: [...OWNER, ...OFFICE] },
    buildCreateItem: () =>
      items.buildCreateItem('jobAsset', {
        jobId: site.jobId,
        assetId: site.assetId,
        action: 'confirmed',
      }),
    changes: { action: 'missing' },
  },
  notification: {
    roles: { update: OWNER },
    findExistingId: async () => (await callers.surveyor.pullAll()).changes.notification[0].id,
    changes: { read: true },
  },
  history: {
    roles: {},
    findExistingId: async () => (await callers.surveyor.pullAll()).changes.history[0].id,
    changes: { action: 'conflict' },
  },
};

async function buildCaseItem(entity: EntityName, op: string) {
  const { roles, buildCreateItem, findExistingId, changes } = ENTITIES[entity];
  const createItem = (await buildCreateItem?.()) ?? items.buildCreateItem(entity, changes);
  if (op === 'create') {
    return createItem;
  }
  const id = (await findExistingId?.()) ?? (await seedRecord(roles.create[0], createItem));
  return items.buildItem(entity, op, id, changes);
}

function getExpectedOutcome(entity: EntityName, op: string, caller: string) {
  if (caller === 'otherOrgAdmin' && op === 'create') {
    // A record without a parent is created in the caller's own org.
    const hasParent = entity !== 'site' && entity !== 'formTemplate';
    const creatorOutcome = hasParent ? 'not_found' : 'ok';
    return ENTITIES[entity].roles.create ? creatorOutcome : 'forbidden';
  }
  if (entity === 'message' && op === 'update' && OWNER.includes(caller)) {
    return 'read_only';
  }
  const outsiderOutcomes = {
    anonymous: 'unauthenticated',
    disabledAdmin: 'not_authorized',
    otherOrgAdmin: 'not_found',
  };
  return (
    outsiderOutcomes[caller] ?? (ENTITIES[entity].roles[op]?.includes(caller) ? 'ok' : 'forbidden')
  );
}

describe.for(ENTITY_NAMES)('%s', (entity) => {
  describe.for(OPERATIONS)('%s', (op) => {
    test.for(CALLERS)('as %s', async (caller) => {
      const item = await buildCaseItem(entity, op);
      const { cursor } = await callers.admin.pullPage('9999-01-01T00:00:00Z');
      const { body } = await callers[caller].post('/sync/push', { items: [item] });
      const [result] = body.results ?? [{ reason: body.error }];
      const outcome = result.reason ?? result.status;
      const hasOrgChanged = (await callers.admin.pullPage(cursor)).cursor !== cursor;
      expect(outcome).toBe(getExpectedOutcome(entity, op, caller));
      expect(hasOrgChanged).toBe(outcome === 'ok' && caller !== 'otherOrgAdmin');
      expect(result.server).toBeUndefined();
    });
  });
});
