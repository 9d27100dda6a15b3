import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery, type LocalQuery } from '@/hooks/useLocalQuery';
import { JOB_LIST_ENTITIES } from '@/services/queries/jobs';
import { findSiteDetail, type SiteDetail } from '@/services/queries/site-detail';

export function buildSiteDetailQuery(siteId: string): LocalQuery<SiteDetail | null> {
  return {
    key: ['siteDetail', siteId],
    entities: [...JOB_LIST_ENTITIES, 'candidate', 'surveyResponse'],
    query: (db) => findSiteDetail(db, siteId),
  };
}

export function useSiteDetail(siteId: string): UseQueryResult<SiteDetail | null> {
  return useLocalQuery(buildSiteDetailQuery(siteId));
}
