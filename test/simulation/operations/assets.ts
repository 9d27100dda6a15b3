import { buildCreate, buildUpdate } from '@/domain/sync/write';
import type { Operation, StepContext, Weighted } from '@/test/simulation/step-context';
import { buildWifiDetailItem } from '@/test/support/push-items';

const IS_ACTIVE = `status = 'active'`;
const SERIAL_COUNT = 8;
const WRITES_PER_NEW_SERIAL = 12;

/** From a small range that moves on during the episode, so that two phones often use the same one. */
export function chooseSerial(context: StepContext) {
  const firstSerial = Math.floor(context.ledger.savedWrites.length / WRITES_PER_NEW_SERIAL);
  return `${context.chooseValue(['SN', 'sn'])}-${firstSerial + context.chooseIndex(SERIAL_COUNT)}`;
}

function buildAsset(context: StepContext, siteId: string) {
  return context.buildCreate('asset', {
    model: context.createMarker(),
    make: 'Kestrel',
    type: 'cpe',
    serial: chooseSerial(context),
    siteId,
  });
}

function buildWifiDetail(context: StepContext, assetId: string) {
  const { ssid: _, ...fields } = buildWifiDetailItem(assetId).payload as Record<string, unknown>;
  return buildCreate('wifiDetail', assetId, { ssid: context.createMarker(), ...fields });
}

export const ASSET_OPERATIONS: Weighted<Operation> = {
  createAsset: [
    6,
    async (context) => [buildAsset(context, (await context.chooseRecord('site')).id)],
  ],
  installDevice: [
    2,
    async (context) => {
      const job = await context.chooseRecord('job');
      const asset = buildAsset(context, job.siteId);
      const jobAsset = context.buildCreate('jobAsset', {
        jobId: job.id,
        assetId: asset.entityId,
        action: 'added',
      });
      return [[asset, buildWifiDetail(context, asset.entityId), jobAsset]];
    },
  ],
  editAsset: [8, (context) => context.buildTextEdit('asset', 'model', IS_ACTIVE)],
  correctSerial: [
    2,
    async (context) => {
      const asset = await context.chooseRecord('asset', IS_ACTIVE);
      return [
        buildUpdate('asset', asset, {
          model: context.ledger.appendMarker(asset.model),
          serial: chooseSerial(context),
        }),
      ];
    },
  ],
  saveWifiDetail: [
    2,
    async (context) => [
      buildWifiDetail(context, (await context.chooseRecord('asset', IS_ACTIVE)).id),
    ],
  ],
  replaceAsset: [
    2,
    async (context) => {
      const asset = await context.chooseRecord('asset', IS_ACTIVE);
      const replacement = buildAsset(context, asset.siteId);
      return [
        [
          replacement,
          buildUpdate('asset', asset, { status: 'replaced', replacedById: replacement.entityId }),
        ],
      ];
    },
  ],
  decommissionAsset: [
    1,
    async (context) => [
      buildUpdate('asset', await context.chooseRecord('asset', IS_ACTIVE), {
        decommissionReason: context.createMarker(),
        status: 'decommissioned',
      }),
    ],
  ],
  createViolation: [
    3,
    async (context) => {
      const { id: siteId } = await context.chooseRecord('site');
      return [
        context.buildCreate('violation', {
          description: context.createMarker(),
          category: 'grounding',
          severity: 'high',
          siteId,
        }),
      ];
    },
  ],
  editViolation: [
    3,
    (context) => context.buildTextEdit('violation', 'description', 'voidReason is null'),
  ],
  voidViolation: [
    1,
    (context) => context.buildTextEdit('violation', 'voidReason', 'voidReason is null'),
  ],
};
