import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countSites } from '@/services/queries/sites';

/** Undefined while it loads. */
export function useSiteCount(search = ''): number | undefined {
  return useLocalQuery({
    key: ['siteCount', search],
    entities: ['site'],
    query: (db) => countSites(db, { search }),
    keepPrevious: true,
  }).data;
}
