import { offsetPoint, type Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';
import { MAX_MERCATOR_LAT, toMercatorX, toMercatorY, wrapLng } from '@/domain/map/mercator';

/** An overview shows at least this far around its centre. */
export const OVERVIEW_RADIUS_M = 300;

const TILE_SIZE_PX = 256;
/** Leaves room for the markers at the edges and for the floating buttons. */
const DEFAULT_PADDING_FACTOR = 1.6;
const WORLD_REGION: Region = { lat: 20, lng: -60, latDelta: 100, lngDelta: 120 };

export type Size = { readonly width: number; readonly height: number };

/** A map view of `width` by `height` pixels, centred on the Mercator position `x`, `y`. */
export type Viewport = Size & {
  readonly x: number;
  readonly y: number;
  readonly worldSizePx: number;
};

/** The view of `size` that just contains `region`. */
export function toViewport({ lat, lng, latDelta, lngDelta }: Region, size: Size): Viewport {
  const { width, height } = size;
  const top = toMercatorY(lat + latDelta / 2);
  const bottom = toMercatorY(lat - latDelta / 2);
  const worldSizePx = Math.min((width * 360) / lngDelta, height / (bottom - top));
  return { width, height, x: toMercatorX(lng), y: (top + bottom) / 2, worldSizePx };
}

/** The fractional zoom level of the slippy-map tile scheme. */
export function getZoom({ worldSizePx }: Viewport): number {
  return Math.log2(worldSizePx / TILE_SIZE_PX);
}

/** The bounding box of `points`, across the antimeridian if that is narrower. */
function getBounds(points: readonly Point[]): Region {
  const [origin] = points;
  if (!origin) {
    return WORLD_REGION;
  }
  let [south, north, west, east] = [origin.lat, origin.lat, 0, 0];
  for (const { lat, lng } of points) {
    const lngOffset = wrapLng(lng - origin.lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lngOffset);
    east = Math.max(east, lngOffset);
  }
  return {
    lat: (south + north) / 2,
    lng: wrapLng(origin.lng + (west + east) / 2),
    latDelta: north - south,
    lngDelta: east - west,
  };
}

/** A padded region that shows all of `points`, and at least `minRadiusM` around their centre. */
export function fitRegion(
  points: readonly Point[],
  minRadiusM: number,
  paddingFactor = DEFAULT_PADDING_FACTOR,
): Region {
  const bounds = getBounds(points);
  const { lng } = bounds;
  const lat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, bounds.lat));
  const corner = offsetPoint({ lat, lng }, minRadiusM, minRadiusM);
  const latDelta = Math.max(bounds.latDelta, 2 * (corner.lat - lat)) * paddingFactor;
  const lngDelta = Math.max(bounds.lngDelta, 2 * (corner.lng - lng)) * paddingFactor;
  return {
    lat,
    lng,
    latDelta: Math.min(latDelta, 2 * (90 - Math.abs(lat))),
    // At a full 360° the west and east edges coincide, which Google Maps reads as no width.
    lngDelta: Math.min(lngDelta, 359),
  };
}
