import { count } from 'drizzle-orm';
import type { Site } from '@/domain/records/site';
import { sites } from '@/services/database/record-tables';
import type { Db } from '@/services/database/local-database';
import { matchesSearch } from '@/services/queries/text-search';

type SiteFilter = { readonly search?: string };

const SEARCH_COLUMNS = [sites.name, sites.code];

/** Sorted by code. */
export async function listSites(db: Db, { search }: SiteFilter, limit: number): Promise<Site[]> {
  const rows = await db
    .select({ site: sites.data })
    .from(sites)
    .where(matchesSearch(SEARCH_COLUMNS, search))
    .orderBy(sites.codeKey)
    .limit(limit);
  return rows.map(({ site }) => site);
}

export async function countSites(db: Db, { search }: SiteFilter = {}): Promise<number> {
  const [row] = await db
    .select({ rowCount: count() })
    .from(sites)
    .where(matchesSearch(SEARCH_COLUMNS, search));
  return row?.rowCount ?? 0;
}
