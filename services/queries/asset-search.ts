import { count, desc, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CatalogEntry } from '@/domain/assets/catalog';
import { normalizeGponSerial } from '@/domain/labels/gpon';
import type { Asset } from '@/domain/records/asset';
import type { Db } from '@/services/database/local-database';
import { assets, sites, wifiDetails } from '@/services/database/record-tables';
import { matchesSearch } from '@/services/queries/text-search';

const MAX_CATALOG_ENTRY_COUNT = 2000;
/** Fewer digits would match most MAC addresses. */
const MAC_FRAGMENT = /^[0-9A-F]{4,12}$/;
const SEARCH_COLUMNS = [assets.make, assets.model, assets.serialKey];
const ROW_ID = sql`${assets}.rowid`;

type AssetSearchResult = { readonly asset: Asset; readonly siteName: string | null };

function containsDigits(macColumn: SQLWrapper, digits: string): SQL {
  return sql`instr(replace(${macColumn}, ':', ''), ${digits}) > 0`;
}

/** Matches serial, make and model by words, and MAC addresses in any spelling. */
export function searchAssets(db: Db, search: string, limit: number): Promise<AssetSearchResult[]> {
  const digits = search.toUpperCase().replace(/[-:.\s]/g, '');
  const isMacFragment = MAC_FRAGMENT.test(digits);
  // Both subqueries scan an index, so only the matching records are read and decrypted.
  const matchingRowIds = db
    .select({ rowId: ROW_ID })
    .from(assets)
    .where(
      or(
        matchesSearch(SEARCH_COLUMNS, normalizeGponSerial(search.trim())),
        isMacFragment ? containsDigits(assets.mac, digits) : undefined,
      ),
    )
    .orderBy(...SEARCH_COLUMNS)
    .limit(limit);
  const wifiRowIds = db
    .select({ rowId: sql`(select rowid from asset where asset.id = wifiDetail.id)` })
    .from(wifiDetails)
    .where(containsDigits(wifiDetails.mac, digits))
    .orderBy(wifiDetails.mac)
    .limit(isMacFragment ? limit : 0);
  // With `or` in place of the union, SQLite would run each subquery twice.
  const isMatch = sql`${ROW_ID} in (select * from ${matchingRowIds} union all select * from ${wifiRowIds})`;
  return db
    .select({ asset: assets.data, siteName: sites.name })
    .from(assets)
    .leftJoin(sites, eq(sites.id, assets.siteId))
    .where(isMatch)
    .orderBy(...SEARCH_COLUMNS)
    .limit(limit);
}

/** The most used first. */
export function listCatalog(db: Db): Promise<CatalogEntry[]> {
  return db
    .select({ make: assets.make, model: assets.model, type: assets.type })
    .from(assets)
    .groupBy(assets.make, assets.model)
    .orderBy(desc(count()))
    .limit(MAX_CATALOG_ENTRY_COUNT);
}
