import type { Site } from '@/domain/records/site';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listSites } from '@/services/queries/sites';

export function useSiteList(search: string): ReturnType<typeof usePagedQuery<Site>> {
  return usePagedQuery({
    key: ['siteList', search],
    entities: ['site'],
    query: (db, limit) => listSites(db, { search }, limit),
  });
}
