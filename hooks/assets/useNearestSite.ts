import { checkGeofence, type GeofenceCheck } from '@/domain/geo/geofence';
import type { Site } from '@/domain/records/site';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useOrg } from '@/hooks/useOrg';
import { usePermission } from '@/hooks/usePermission';
import { findNearestSite } from '@/services/queries/nearest-site';

/** Asks for location access. Null without a position, or with no site in the area. */
export function useNearestSite(): (GeofenceCheck & { readonly site: Site }) | null {
  usePermission('location');
  const position = useRecentPosition();
  const org = useOrg();
  const { data: site } = useLocalQuery({
    key: ['nearestSite', position],
    entities: ['site'],
    query: async (db) => position && findNearestSite(db, position),
    keepPrevious: true,
  });
  return position && site && org ? { ...checkGeofence(position, site, org), site } : null;
}
