export type Point = { readonly lat: number; readonly lng: number };

const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toPoint(lat: number | null, lng: number | null): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getPlannedPoint(record: { plannedLat: number; plannedLng: number }): Point {
  return { lat: record.plannedLat, lng: record.plannedLng };
}

/** The haversine distance. */
export function getDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(from: Point, to: Point): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLng = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** A flat-earth offset, accurate over the few kilometres around a site. */
export function offsetPoint(origin: Point, eastM: number, northM: number): Point {
  return {
    lat: origin.lat + toDegrees(northM / EARTH_RADIUS_M),
    lng: origin.lng + toDegrees(eastM / (EARTH_RADIUS_M * Math.cos(toRadians(origin.lat)))),
  };
}

/** Decimal degrees to about 0.1 m, latitude first. */
export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
