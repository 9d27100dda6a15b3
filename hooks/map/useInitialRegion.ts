import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';
import { OVERVIEW_RADIUS_M, fitRegion } from '@/domain/map/viewport';
import { useSiteCount } from '@/hooks/sites/useSiteCount';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { listOpenJobPoints, listOutermostSitePoints } from '@/services/queries/map-sites';

/**
 * A map's first view: the user's open jobs, or else all sites, or else `position`. It is read on
 * mount, and again when the first sync completes or an org without sites gets a position.
 */
export function useInitialRegion(position: Point | null): UseQueryResult<Region> {
  const { store, user } = useSession();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const followsPosition = useSiteCount() === 0 && position !== null;
  return useQuery({
    queryKey: ['initialRegion', useId(), hasCompletedFirstSync, followsPosition],
    async queryFn() {
      const jobPoints = await listOpenJobPoints(store.db, user.id);
      const points = jobPoints.length > 0 ? jobPoints : await listOutermostSitePoints(store.db);
      return fitRegion(points.length === 0 && position ? [position] : points, OVERVIEW_RADIUS_M);
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
