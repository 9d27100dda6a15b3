import { randomUUID } from 'node:crypto';
import type { Visit } from '@/dev/seed/visit';
import { offsetPoint } from '@/domain/geo/point';
import { buildCreate } from '@/domain/sync/write';

const SITE_EQUIPMENT = [
  { type: 'radio', make: 'Kestrel', model: 'SC-4800', serialPrefix: 'KR2419X' },
  { type: 'antenna', make: 'Northwave', model: 'ANT-65-17', serialPrefix: 'NW2411' },
  { type: 'mount', make: 'Towerline', model: 'MNT-200', serialPrefix: 'TW-88410-' },
] as const;

/** Registers the equipment of an audit site, and returns the asset ids. */
export async function seedEquipment({
  siteIndex,
  siteId,
  crew,
  position,
  date,
}: Visit): Promise<string[]> {
  const writes = SITE_EQUIPMENT.map(({ serialPrefix, ...equipment }, index) =>
    buildCreate('asset', randomUUID(), {
      ...equipment,
      siteId,
      serial: `${serialPrefix}${1000 + siteIndex}`,
      mountHeightM: 12 + index,
      heightMethod: 'manual',
      ...offsetPoint(position, index * 6, 5),
    }),
  );
  await crew.pushWrites(writes, date);
  const assetIds = writes.map(({ entityId }) => entityId);
  const [radioId] = assetIds;
  if (radioId) {
    await crew.addPhoto(
      { parentType: 'asset', parentId: radioId, category: 'mount', ...position },
      date,
    );
  }
  return assetIds;
}

export function seedAudit(
  { siteIndex, jobId, crew, date }: Visit,
  assetIds: readonly string[],
): Promise<void> {
  const writes = assetIds.map((assetId, index) =>
    buildCreate('jobAsset', randomUUID(), {
      jobId,
      assetId,
      action: index === 1 && siteIndex < 16 ? 'missing' : 'confirmed',
    }),
  );
  return crew.pushWrites(writes, date);
}

export async function seedInstall({
  siteIndex,
  siteId,
  jobId,
  crew,
  position,
  date,
}: Visit): Promise<void> {
  const assetId = randomUUID();
  await crew.pushWrites(
    [
      buildCreate('asset', assetId, {
        siteId,
        type: 'cpe',
        make: 'Harbor',
        model: 'GW-710',
        serial: `HG24A${99_800 + siteIndex}`,
        ...position,
      }),
      buildCreate('wifiDetail', assetId, {
        ssid: 'FrontRange-5G',
        band: '5',
        channel: 44,
        mac: `00:00:5E:00:53:${10 + siteIndex}`,
        signalDbm: -48 - (siteIndex % 11),
        downMbps: 380 + siteIndex * 7,
        upMbps: 30 + (siteIndex % 9),
      }),
      buildCreate('jobAsset', randomUUID(), { jobId, assetId, action: 'added' }),
    ],
    date,
  );
  await crew.addPhoto(
    { parentType: 'install', parentId: jobId, category: 'equipment', ...position },
    date,
  );
}
