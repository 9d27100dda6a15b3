import { getDistanceM, getPlannedPoint, type Point } from '@/domain/geo/point';
import type { Org } from '@/domain/records/org';
import type { Site } from '@/domain/records/site';

export const MAX_GPS_ACCURACY_M = 50;
export const MIN_OVERRIDE_REASON_LENGTH = 10;

export type GeofenceCheck = {
  readonly distanceM: number;
  readonly radiusM: number;
  readonly isInside: boolean;
};

export function getGeofenceRadiusM(site: Site, org: Org): number {
  return site.geofenceRadiusM ?? org.geofenceRadiusM;
}

export function checkGeofence(position: Point, site: Site, org: Org): GeofenceCheck {
  const distanceM = getDistanceM(position, getPlannedPoint(site));
  const radiusM = getGeofenceRadiusM(site, org);
  return { distanceM, radiusM, isInside: distanceM <= radiusM };
}

export function isValidOverrideReason(reason: string | null): boolean {
  return reason !== null && reason.trim().length >= MIN_OVERRIDE_REASON_LENGTH;
}
