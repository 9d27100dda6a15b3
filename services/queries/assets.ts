import { desc, eq, inArray, or } from 'drizzle-orm';
import type { ScannedLabel } from '@/domain/labels/label';
import type { Asset } from '@/domain/records/asset';
import { toComparisonKey } from '@/domain/records/fields';
import type { Db } from '@/services/database/local-database';
import { assets, wifiDetails } from '@/services/database/record-tables';
import { listRecords } from '@/services/database/records';

export async function listSiteAssets(db: Db, siteId: string): Promise<Asset[]> {
  const rows = await db
    .select({ asset: assets.data })
    .from(assets)
    .where(eq(assets.siteId, siteId))
    .orderBy(desc(eq(assets.status, 'active')), assets.make, assets.model, assets.serialKey);
  return rows.map(({ asset }) => asset);
}

export async function findAssetBySerial(db: Db, serial: string): Promise<Asset | null> {
  const [asset] = await listRecords(db, 'asset', 'serialKey', [toComparisonKey(serial)]);
  return asset ?? null;
}

async function findAssetByMac(db: Db, mac: string): Promise<Asset | null> {
  const wifiIds = db
    .select({ id: wifiDetails.id })
    .from(wifiDetails)
    .where(eq(wifiDetails.mac, mac));
  const [row, secondRow] = await db
    .select({ asset: assets.data })
    .from(assets)
    .where(or(eq(assets.mac, mac), inArray(assets.id, wifiIds)))
    .limit(2);
  return row && !secondRow ? row.asset : null;
}

/** A label without a serial still names an asset by its MAC, or if a user took it as the serial. */
export async function findAssetByLabel(
  db: Db,
  { serial, barcode = '', mac }: ScannedLabel,
): Promise<Asset | null> {
  const asset = await findAssetBySerial(db, serial ?? barcode);
  return asset ?? (mac && !serial ? findAssetByMac(db, mac) : null);
}
