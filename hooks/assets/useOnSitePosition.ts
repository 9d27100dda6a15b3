import { checkGeofence } from '@/domain/geo/geofence';
import type { Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useOrg } from '@/hooks/useOrg';

/** Null outside the site's geofence, so that an asset entered at a desk is not geotagged there. */
export function useOnSitePosition(site: Site | null): Point | null {
  const position = useRecentPosition();
  const org = useOrg();
  return position && site && org && checkGeofence(position, site, org).isInside
    ? { lat: position.lat, lng: position.lng }
    : null;
}
