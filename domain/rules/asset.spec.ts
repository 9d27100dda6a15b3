import { beforeEach, describe, expect, it } from 'vitest';
import {
  SITE_POINT,
  buildAssetItem,
  buildUpdateItem,
  buildWifiDetailItem,
  groupItems,
} from '@/test/support/push-items';
import { createRuleScenario, type RuleScenario } from '@/test/support/rule-scenario';

let org: RuleScenario;
let assetId: string;

beforeEach(async () => {
  org = await createRuleScenario();
  const item = buildAssetItem(org.siteId, { serial: 'KR-2419x', ...SITE_POINT });
  await org.pushItem(org.surveyor, item);
  assetId = item.entityId;
});

const updateAsset = (actor, payload: object) =>
  org.pushItem(actor, buildUpdateItem('asset', assetId, payload));

it('answers a serial that differs only in case and spaces with the existing asset', async () => {
  const result = await org.pushItem(
    org.installer,
    buildAssetItem(org.siteId, { serial: ' kr-2419X ' }),
  );
  expect(result).toMatchObject({ reason: 'duplicate_serial', server: { id: assetId } });
});

it('records who changed what', async () => {
  await updateAsset(org.installer, { mountHeightM: 6 });
  expect(org.listRecords('history')).toMatchObject([
    {
      actorId: org.installer.id,
      previousValues: { mountHeightM: null },
      values: { mountHeightM: 6 },
    },
  ]);
});

describe('replace', () => {
  function buildReplacement() {
    const createItem = buildAssetItem(org.siteId);
    const payload = { status: 'replaced', replacedById: createItem.entityId };
    return groupItems([buildUpdateItem('asset', assetId, payload), createItem]);
  }

  it('links the new asset back and copies the location', async () => {
    const items = buildReplacement();
    await org.pushItems(org.surveyor, items);
    expect(org.getRecord('asset', items[1].entityId)).toMatchObject({
      replacesId: assetId,
      ...SITE_POINT,
    });
  });

  it('refuses to replace an asset twice', async () => {
    await org.pushItems(org.surveyor, buildReplacement());
    const results = await org.pushItems(org.installer, buildReplacement());
    expect(results.map(({ reason }) => reason)).toEqual(['bad_transition', 'group_failed']);
  });

  it('refuses an asset as its own replacement', async () => {
    const result = await updateAsset(org.surveyor, { status: 'replaced', replacedById: assetId });
    expect(result.problems).toMatchObject([{ code: 'invalid_replacement' }]);
  });
});

describe('decommission', () => {
  const decommissionAsset = () =>
    updateAsset(org.surveyor, { status: 'decommissioned', decommissionReason: 'Water damage' });

  it('requires a reason', async () => {
    const result = await updateAsset(org.surveyor, { status: 'decommissioned' });
    expect(result.problems).toEqual([{ code: 'required', field: 'decommissionReason' }]);
  });

  it('makes the asset read-only', async () => {
    await decommissionAsset();
    expect((await updateAsset(org.admin, { make: 'Other' })).reason).toBe('read_only');
  });

  it('forbids a crew member to return the asset to service', async () => {
    await decommissionAsset();
    expect((await updateAsset(org.surveyor, { status: 'active' })).reason).toBe('forbidden');
  });

  it('lets a coordinator return the asset to service', async () => {
    await decommissionAsset();
    await updateAsset(org.coordinator, { status: 'active' });
    expect(org.getRecord('asset', assetId)).toMatchObject({
      status: 'active',
      decommissionReason: null,
    });
  });
});

describe('Wi-Fi details', () => {
  it.each([
    [{ mac: '12:34' }, 'invalid_mac'],
    [{ channel: 38 }, 'invalid_channel'],
    [{ band: '2.4', channel: 36 }, 'invalid_channel'],
    [{ ssid: 'ñ'.repeat(17) }, 'too_many_bytes'],
    [{ signalDbm: 55 }, 'too_large'],
  ])('refuses %j', async (fields, code) => {
    const result = await org.pushItem(org.installer, buildWifiDetailItem(assetId, fields));
    expect(result.problems).toMatchObject([{ code }]);
  });
});
